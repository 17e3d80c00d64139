/** The simulated state of the phone, which the preview's panel and the browser flows change. */
let simulation = {
  isOnline: true,
  isContactsAccessGranted: true,
  isCameraAccessGranted: true,
  isTapToPaySupported: true,
  isNfcEnabled: true,
  // 'succeeded', 'failed', 'requires_auth', 'read_failed', 'timed_out' or 'unreachable'.
  cardEntryOutcome: 'succeeded',
  // Paces the steps of a tap.
  cardEntryDelayMs: 1200,
  tokenizationDelayMs: 0,
  // null for a plastic card, 'apple_pay' or 'google_pay'.
  tappedWallet: null,
  // What the simulated camera reads; null while no card is in view.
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
