import {
  cancelAttempt,
  confirmAttempt,
  createAttempt,
  createCharge,
  getCharge,
} from '../../../api/charges';
import { isCardMethod } from './paymentStatus';

const REFUSAL_STATUSES = [400, 403, 404, 409, 422];
const OTHER_ATTEMPT_CODES = ['payment_in_progress', 'already_paid'];

/** Returns the request that creates the charge, or with `chargeId` pays it another way. */
export function buildRequest({ draft, method, paymentToken }, chargeId) {
  const attempt = { method, ...(paymentToken && { paymentToken }) };
  if (chargeId) {
    return { chargeId, body: attempt };
  }
  const { amountMinor, currency, taxPct, tipMinor, note, customerId, storeId } =
    draft;
  const pricing = { amountMinor, currency, taxPct, tipMinor };
  return {
    chargeId: null,
    body: { ...attempt, ...pricing, note, customerId, storeId },
  };
}

async function fetchCharge(payment) {
  const { request, idempotencyKey, attemptAction, chargeId } = payment;
  if (request) {
    return request.chargeId
      ? createAttempt(request.chargeId, request.body, idempotencyKey)
      : createCharge(request.body, idempotencyKey);
  }
  if (attemptAction === 'confirm') {
    const charge = await confirmAttempt(chargeId);
    // The sheet has closed, so a challenge that is still open was abandoned.
    const isAbandoned = charge.transaction?.state === 'requires_auth';
    return isAbandoned ? cancelAttempt(chargeId) : charge;
  }
  return attemptAction === 'cancel'
    ? cancelAttempt(chargeId)
    : getCharge(chargeId);
}

function convertCharge(payment, charge) {
  const isCard = isCardMethod(payment.method);
  // Only a repeat of the same request makes the server resubmit a pending transaction.
  const mustResend =
    isCard && payment.request && charge.transaction?.state === 'pending';
  return {
    charge,
    chargeId: charge.id,
    request: mustResend ? payment.request : null,
    retryCount: mustResend ? payment.retryCount + 1 : 0,
    isUrlExposed: payment.isUrlExposed || !isCard,
    ...(payment.attemptAction && { attemptAction: null }),
  };
}

/** A 401, a 429 or a proxy's error page says nothing about an earlier copy of the request. */
function isRefusal(error) {
  return (
    REFUSAL_STATUSES.includes(error.status) &&
    error.code !== 'server' &&
    !error.isOutcomeUnknown
  );
}

/** Whether `error` precedes the server's lookup of the idempotency key, or contradicts it. */
function isOutcomeHidden({ status, code }) {
  return (
    status === 404 ||
    (status === 403 && code !== 'processor_not_enabled') ||
    code === 'idempotency_key_reused'
  );
}

function convertError(payment, error) {
  const retryCount = payment.retryCount + 1;
  if (!isRefusal(error)) {
    return { retryCount };
  }
  if (OTHER_ATTEMPT_CODES.includes(error.code)) {
    return { request: null, charge: null, isCardUnused: true };
  }
  const isOutcomeKnown = !isOutcomeHidden(error);
  if (isOutcomeKnown && !payment.request) {
    // A refused confirm or cancel leaves the attempt as it was; the next poll shows its state.
    return { attemptAction: null, retryCount };
  }
  return {
    request: null,
    attemptAction: null,
    refusal: { message: error.message, isOutcomeKnown },
  };
}

/** Sends the request that `payment` needs next, and resolves with the changes to apply to it. */
export function sendNextRequest(payment) {
  return fetchCharge(payment).then(
    charge => convertCharge(payment, charge),
    error => convertError(payment, error),
  );
}
