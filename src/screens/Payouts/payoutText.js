import i18n from '../../i18n';

export const PAYOUT_STATE_TONES = {
  pending: 'warning',
  in_transit: 'info',
  paid: 'success',
  failed: 'error',
};

/** Returns why a failed payout did not arrive. */
export function describeFailure({ failureCode }) {
  return i18n.t([`payouts:failures.${failureCode}`, 'payouts:failures.other']);
}

/** Returns when `payout` arrives or arrived. A negative payout is taken from the bank account. */
export function describeArrival(payout, dates) {
  const date = dates.formatWeekdayDate(payout.expectedAt);
  if (payout.state === 'failed') {
    return i18n.t('payouts:arrival.failed', { date });
  }
  const direction = payout.amountMinor < 0 ? 'debit' : 'credit';
  const tense = payout.state === 'paid' ? 'past' : 'future';
  return i18n.t(`payouts:arrival.${direction}.${tense}`, { date });
}
