import { onlineManager } from '@tanstack/react-query';

import i18n from '../../../i18n';
import { buildRequest, sendNextRequest } from './paymentRequests';
import {
  getPaymentStatus,
  isCardMethod,
  isUnknownStatus,
  isUnresolved,
  needsAttention,
} from './paymentStatus';
import { createPaymentStorage } from './paymentStorage';
import { getPollDelay } from './pollDelay';

const NEW_ATTEMPT = {
  attemptAction: null,
  charge: null,
  refusal: null,
  isCardUnused: false,
  retryCount: 0,
  knownStatus: null,
  isSeen: true,
};
const NEW_SALE = { chargeId: null, isUrlExposed: false, viewerCount: 0 };

function buildLocalRefusal(messageKey) {
  const refusal = { message: i18n.t(messageKey), isOutcomeKnown: true };
  return { request: null, refusal };
}

/**
 * Follows one member's payments to their true outcome, whichever screen is open. A request is
 * stored before it is sent, and repeated with its idempotency key until the outcome is known.
 */
export class PaymentTracker {
  /** @type {Object<string, import('./paymentStatus').Payment>} By draft id, replaced on each change. */
  payments = {};
  isActive = false;
  timers = new Map();
  busyKeys = new Set();
  listeners = new Set();

  constructor(memberId) {
    this.storage = createPaymentStorage(memberId);
  }

  /** `listener` receives the changed payment and its previous value. */
  subscribe = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Polls and retries run only while active. */
  setActive(isActive) {
    this.isActive = isActive;
    Object.keys(this.payments).forEach(id => this.scheduleRequest(id, 0));
  }

  /** Loads the payments that an earlier process left unresolved, and returns them. */
  async restorePayments() {
    const storedPayments = await this.storage.loadPayments();
    const restoredPayments = storedPayments
      .filter(({ draft }) => !this.payments[draft.id])
      .map(stored => ({
        ...NEW_SALE,
        ...NEW_ATTEMPT,
        ...stored,
        retryCount: 1,
      }));
    for (const payment of restoredPayments) {
      this.commitChanges(payment.draft.id, payment, 0);
    }
    return restoredPayments;
  }

  /** Starts an attempt to pay `draft`. A repeated `idempotencyKey` is ignored. */
  async startAttempt(attempt) {
    const { draft, method, idempotencyKey } = attempt;
    const previous = this.payments[draft.id];
    if (previous && !this.acceptsAttempt(previous, attempt)) {
      return;
    }

    const { chargeId, isUrlExposed, viewerCount } = previous ?? NEW_SALE;
    const payment = {
      ...NEW_ATTEMPT,
      ...{ draft, method, idempotencyKey, chargeId, isUrlExposed, viewerCount },
      request: buildRequest(attempt, chargeId),
    };
    if (!onlineManager.isOnline()) {
      const refusal = buildLocalRefusal('offline.required');
      this.commitChanges(draft.id, { ...payment, ...refusal });
      return;
    }

    // The busy key holds back every request until the write has finished.
    this.busyKeys.add(idempotencyKey);
    this.applyChanges(draft.id, payment);
    try {
      await this.storage.savePayment(payment);
    } catch {
      this.commitChanges(draft.id, buildLocalRefusal('charge:storageFailed'));
      return;
    } finally {
      this.busyKeys.delete(idempotencyKey);
    }
    await this.sendRequest(draft.id);
  }

  /** Queues `attemptAction`, 'confirm' or 'cancel', for the attempt that is under way. */
  finishAttempt(id, attemptAction) {
    this.commitChanges(id, { attemptAction });
  }

  /** Marks the payment as on screen until the returned function is called. */
  viewPayment(id) {
    const changeViewerCount = difference =>
      this.commitChanges(id, {
        viewerCount: this.payments[id].viewerCount + difference,
        isSeen: true,
      });
    changeViewerCount(1);
    return () => changeViewerCount(-1);
  }

  acceptsAttempt(previous, { method, idempotencyKey }) {
    if (previous.idempotencyKey === idempotencyKey) {
      return false;
    }
    const isPaid = getPaymentStatus(previous) === 'paid';
    if (isPaid && isCardMethod(method)) {
      this.applyChanges(previous.draft.id, { isCardUnused: true });
    }
    const hasUnansweredCard = previous.request && isCardMethod(previous.method);
    return !isPaid && !hasUnansweredCard;
  }

  async sendRequest(id) {
    const payment = this.payments[id];
    const { idempotencyKey } = payment;
    if (this.busyKeys.has(idempotencyKey)) {
      return;
    }
    this.busyKeys.add(idempotencyKey);
    const changes = await sendNextRequest(payment);
    this.busyKeys.delete(idempotencyKey);
    // The answer is outdated if another attempt has started meanwhile.
    if (this.payments[id].idempotencyKey === idempotencyKey) {
      this.commitChanges(id, changes);
    }
  }

  /** Sets the timer for the next request, if one is needed. `delayMs` overrides the poll delay. */
  scheduleRequest(id, delayMs) {
    clearTimeout(this.timers.get(id));
    const pollDelayMs = getPollDelay(this.payments[id]);
    if (this.isActive && pollDelayMs !== null) {
      const sendRequest = () => this.sendRequest(id);
      this.timers.set(id, setTimeout(sendRequest, delayMs ?? pollDelayMs));
    }
  }

  applyChanges(id, changes) {
    const previous = this.payments[id];
    const payment = { ...previous, ...changes };
    const status = getPaymentStatus(payment);
    if (!isUnknownStatus(status) && status !== payment.knownStatus) {
      payment.knownStatus = status;
      payment.isSeen = payment.viewerCount > 0;
    }
    this.payments = { ...this.payments, [id]: payment };
    this.listeners.forEach(listener => listener(payment, previous));
  }

  /** Applies `changes`, mirrors the payment in storage and schedules its next request. */
  commitChanges(id, changes, delayMs) {
    this.applyChanges(id, changes);
    const payment = this.payments[id];
    const write =
      isUnresolved(payment) || needsAttention(payment)
        ? this.storage.savePayment(payment)
        : this.storage.removePayment(payment);
    // After a failed write, the next start replays the older record and gets the same outcome.
    write.catch(console.warn);
    this.scheduleRequest(id, delayMs);
  }
}
