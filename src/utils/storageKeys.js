/** AsyncStorage keys of the records that outlive a sign-out. */

export const getPaymentKeyPrefix = memberId => `wasla.payments.${memberId}.`;

export const getChargeStoreKey = memberId => `wasla.chargeStore.${memberId}`;

// The same refund must not be entered again after the next sign-in, whoever signs in.
export const getRefundRequestKey = transactionId =>
  `wasla.refundRequest.${transactionId}`;
