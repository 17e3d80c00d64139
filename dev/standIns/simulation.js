/** The simulated state of the phone, which the preview's panel and the browser flows change. */
let simulation = {
  isOnline: true,
  isContactsAccessGranted: true,
  isCameraAccessGranted: true,
  isTapToPaySupported: true,
  isNfcEnabled: true,
  // 'succeeded', 'failed', 'requires_auth', 'read_failed', 'timed_out' or 'unreachable'.
  cardEntryOutcome: 'succeeded',
  cardEntryDelayMs: 1200,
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
