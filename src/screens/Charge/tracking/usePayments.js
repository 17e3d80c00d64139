import { useSyncExternalStore } from 'react';

import { useAccount } from '../../../api/account';
import { needsAttention } from './paymentStatus';
import { PaymentTracker } from './PaymentTracker';

const trackersByMemberId = new Map();

export function usePaymentTracker() {
  const memberId = useAccount().member.id;
  if (!trackersByMemberId.has(memberId)) {
    trackersByMemberId.set(memberId, new PaymentTracker(memberId));
  }
  return trackersByMemberId.get(memberId);
}

/** @returns {import('./paymentStatus').Payment | undefined} */
export function usePayment(draftId) {
  const tracker = usePaymentTracker();
  return useSyncExternalStore(
    tracker.subscribe,
    () => tracker.payments[draftId],
  );
}

/** Returns the payments that are off screen and need the merchant's attention, oldest first. */
export function useUnattendedPayments() {
  const tracker = usePaymentTracker();
  const payments = useSyncExternalStore(
    tracker.subscribe,
    () => tracker.payments,
  );
  return Object.values(payments).filter(
    payment => payment.viewerCount === 0 && needsAttention(payment),
  );
}
