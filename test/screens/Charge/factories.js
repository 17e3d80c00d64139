export function buildDraft(fields) {
  return {
    id: 'draft-1',
    amountMinor: 24000,
    totalMinor: 25200,
    currency: 'AED',
    taxPct: '5',
    tipMinor: 0,
    note: '',
    customerId: null,
    storeId: 'store-1',
    ...fields,
  };
}

/** Returns a charge whose latest attempt is in `transactionState`, or that has no attempt. */
export function buildCharge(transactionState, transactionFields) {
  const isPaid = transactionState === 'succeeded';
  const transaction = {
    id: 'transaction-1',
    state: transactionState,
    method: 'keyed',
    last4: '4242',
    capturedAt: isPaid ? '2027-01-10T05:41:00Z' : null,
    networkCostMinor: null,
    netMinor: null,
    ...transactionFields,
  };
  return {
    id: 'charge-1',
    url: 'https://pay.example.com/p/token',
    state: isPaid ? 'paid' : 'active',
    expiresAt: '2027-01-10T05:56:00Z',
    openedAt: null,
    transaction: transactionState ? transaction : null,
  };
}
