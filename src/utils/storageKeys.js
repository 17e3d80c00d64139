/** AsyncStorage keys of the records that outlive a sign-out. */

export const getPaymentKeyPrefix = memberId => `wasla.payments.${memberId}.`;

export const getChargeStoreKey = memberId => `wasla.chargeStore.${memberId}`;

export const getRefundKeyPrefix = memberId => `wasla.refunds.${memberId}.`;

/** The key of a refund request that has no format version and names no member. */
export const getLegacyRefundKey = transactionId =>
  `wasla.refundRequest.${transactionId}`;
