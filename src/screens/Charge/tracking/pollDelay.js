import { getPaymentStatus, isUnresolved } from './paymentStatus';

// With two round trips, this keeps a customer's payment within 1.5 s of its Result.
const ON_SCREEN_DELAY_MS = 600;
const OFF_SCREEN_DELAY_MS = 3000;
const NETWORK_COST_DELAY_MS = 2000;
const RETRY_STEP_MS = 1000;
const MAX_RETRY_DELAY_MS = 5000;

/** Returns the milliseconds until the next request for `payment`, or null if it needs none. */
export function getPollDelay(payment) {
  const { charge, retryCount } = payment;
  const status = getPaymentStatus(payment);
  const isOnScreen = payment.viewerCount > 0;

  if (status === 'paid') {
    const isCostPending = charge.transaction.networkCostMinor === null;
    return isOnScreen && isCostPending ? NETWORK_COST_DELAY_MS : null;
  }
  const hasWork = ['sending', 'checking', 'waiting'].includes(status);
  if (!isUnresolved(payment) && !(isOnScreen && hasWork)) {
    return null;
  }
  if (retryCount > 0) {
    return Math.min(retryCount * RETRY_STEP_MS, MAX_RETRY_DELAY_MS);
  }
  if (status === 'sending') {
    return 0;
  }
  return isOnScreen ? ON_SCREEN_DELAY_MS : OFF_SCREEN_DELAY_MS;
}
