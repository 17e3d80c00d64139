export const CARD_ENTRY_OUTCOMES = [
  'succeeded',
  'failed',
  'requires_auth',
  'refused',
  'read_failed',
  'timed_out',
  'unreachable',
];

/** The simulated state of the phone, which the preview's panel and the browser flows change. */
let simulation = {
  isOnline: true,
  isWebPageReachable: true,
  isContactsAccessGranted: true,
  isCameraAccessGranted: true,
  isCameraAvailable: true,
  isTapToPaySupported: true,
  isNfcEnabled: true,
  cardEntryOutcome: 'succeeded',
  // Paces the steps of a tap.
  cardEntryDelayMs: 1200,
  tokenizationDelayMs: 0,
  // null for a plastic card, 'apple_pay' or 'google_pay'.
  tappedWallet: null,
  // What the simulated camera reads.
  scannedCardText: 'SANDBOX BANK\n4242 4242 4242 4242\nVALID THRU 12/34',
  ...global.initialSimulation,
};
const listeners = new Set();

export function getSimulation() {
  return simulation;
}

export function updateSimulation(changes) {
  simulation = { ...simulation, ...changes };
  listeners.forEach(listener => listener());
}

export function subscribeToSimulation(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
