/**
 * One sale, as entered on the keypad. Every attempt with the same `id` pays the same charge.
 *
 * @typedef {object} Draft
 * @property {string} id
 * @property {number} amountMinor Before tax and tip.
 * @property {number} totalMinor
 * @property {string} currency
 * @property {string} taxPct
 * @property {number} tipMinor
 * @property {string} note
 * @property {?string} customerId
 * @property {string} storeId
 */

/**
 * A sale and its latest attempt.
 *
 * @typedef {object} Payment
 * @property {Draft} draft
 * @property {'qr'|'link'|'tap'|'keyed'|'scanned'} method
 * @property {string} idempotencyKey
 * @property {?{chargeId: ?string, body: object}} request Resent until its outcome is known.
 * @property {?('confirm'|'cancel')} attemptAction To be sent for the attempt that is under way.
 * @property {?string} chargeId
 * @property {?import('../../../api/charges').Charge} charge The server's latest answer.
 * @property {?{message: string, isOutcomeKnown: boolean}} refusal
 * @property {boolean} isCardUnused Another attempt came first, so this card was not charged.
 * @property {boolean} isUrlExposed A customer may have the address of the payment page.
 * @property {number} retryCount Consecutive requests that left the outcome unknown.
 * @property {?PaymentStatus} knownStatus The last status other than `sending` and `checking`.
 * @property {boolean} isSeen Whether `knownStatus` has been on screen.
 * @property {number} viewerCount
 */

/**
 * `blocked` is a card that waits behind another attempt. `unavailable` is a charge whose outcome
 * the server no longer shows to this member.
 *
 * @typedef {'sending'|'checking'|'challenge'|'blocked'|'waiting'|'paying'|'expired'|'void'|'paid'|'failed'|'refused'|'unavailable'} PaymentStatus
 */

const CARD_METHODS = ['tap', 'keyed', 'scanned'];
const LIVE_TRANSACTION_STATES = ['pending', 'requires_auth'];
const UNKNOWN_STATUSES = ['sending', 'checking'];
const LIVE_STATUSES = ['challenge', 'blocked', 'paying'];
const RESULT_STATUSES = ['paid', 'failed', 'refused', 'unavailable'];

export const isCardMethod = method => CARD_METHODS.includes(method);
export const isUnknownStatus = status => UNKNOWN_STATUSES.includes(status);
export const isResultStatus = status => RESULT_STATUSES.includes(status);

const isLive = transaction =>
  LIVE_TRANSACTION_STATES.includes(transaction?.state);

function getPageStatus({ state, transaction }) {
  if (isLive(transaction)) {
    return 'paying';
  }
  return state === 'active' ? 'waiting' : state;
}

function getCardStatus({ charge: { transaction }, isCardUnused }) {
  if (!isLive(transaction)) {
    return 'failed';
  }
  if (isCardUnused || !isCardMethod(transaction.method)) {
    return 'blocked';
  }
  return transaction.state === 'requires_auth' ? 'challenge' : 'checking';
}

/** @type {(payment: Payment) => PaymentStatus} */
export function getPaymentStatus(payment) {
  const { charge, refusal } = payment;
  if (charge?.transaction?.capturedAt) {
    return 'paid';
  }
  if (refusal) {
    return refusal.isOutcomeKnown ? 'refused' : 'unavailable';
  }
  if (payment.request || payment.attemptAction || !charge) {
    return payment.retryCount > 0 ? 'checking' : 'sending';
  }
  return isCardMethod(payment.method)
    ? getCardStatus(payment)
    : getPageStatus(charge);
}

/** Whether a card or a customer's attempt is waiting for its outcome. */
function isUnderWay(payment) {
  const status = getPaymentStatus(payment);
  return isUnknownStatus(status)
    ? isCardMethod(payment.method)
    : LIVE_STATUSES.includes(status);
}

/** Whether a customer can still pay by a QR code. A shared link, which never expires, is excluded. */
function hasPayableQrCode(payment) {
  const { charge, isUrlExposed } = payment;
  if (!isUrlExposed || getPaymentStatus(payment) === 'unavailable') {
    return false;
  }
  return !charge || (charge.state === 'active' && charge.expiresAt !== null);
}

/** Whether money can still move, so that the payment is followed after its screen has closed. */
export function isUnresolved(payment) {
  return isUnderWay(payment) || hasPayableQrCode(payment);
}

/** Whether the Charge tab must point the merchant to the payment. */
export function needsAttention(payment) {
  const isPageOpened =
    hasPayableQrCode(payment) && Boolean(payment.charge?.openedAt);
  const hasUnseenResult =
    !payment.isSeen && isResultStatus(payment.knownStatus);
  return isUnderWay(payment) || isPageOpened || hasUnseenResult;
}

/** Whether the sale belongs to a customer by now, so that the keypad must not offer it again. */
export function isCommitted(payment) {
  return (
    needsAttention(payment) ||
    ['paid', 'void', 'unavailable'].includes(getPaymentStatus(payment)) ||
    payment.charge?.expiresAt === null
  );
}
