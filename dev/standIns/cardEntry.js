import { cardEntry as processorCardEntry } from '../../src/adapters/cardEntry';
import { getSimulation } from './simulation';

/** The sandbox processor decides a payment's result by the card number. */
const TAPPED_CARD_NUMBERS = {
  succeeded: '4242424242424242',
  failed: '4000000000000002',
  requires_auth: '4000000000003220',
  // It fails the Luhn check, so the sandbox issues no token.
  refused: '4242424242424241',
};

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
function waitUnlessAborted(delayMs, signal) {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, signal?.aborted ? 0 : delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

async function getTapToPayAvailability() {
  const { isTapToPaySupported, isNfcEnabled } = getSimulation();
  if (!isTapToPaySupported) {
    return 'unsupported';
  }
  return isNfcEnabled ? 'available' : 'nfc_off';
}

async function tokenizeCard(request) {
  await waitUnlessAborted(getSimulation().tokenizationDelayMs, request.signal);
  if (request.signal?.aborted) {
    return { outcome: 'cancelled' };
  }
  return getSimulation().cardEntryOutcome === 'unreachable'
    ? { outcome: 'unreachable' }
    : processorCardEntry.tokenizeCard(request);
}

async function collectTap({ processor, signal, onProgress }) {
  const { cardEntryOutcome, cardEntryDelayMs, tappedWallet } = getSimulation();
  const steps = [
    { status: 'ready', delayMs: cardEntryDelayMs / 2 },
    { status: 'reading', delayMs: cardEntryDelayMs * 2, failure: 'timed_out' },
    { status: 'processing', delayMs: cardEntryDelayMs, failure: 'read_failed' },
  ];
  for (const { status, delayMs, failure } of steps) {
    await waitUnlessAborted(delayMs, signal);
    if (signal.aborted) {
      return { outcome: 'cancelled' };
    }
    if (cardEntryOutcome === failure) {
      return { outcome: failure };
    }
    onProgress(status);
  }
  const card = {
    number: TAPPED_CARD_NUMBERS[cardEntryOutcome],
    expiryMonth: 12,
    expiryYear: new Date().getFullYear() + 3,
    cvc: '123',
    wallet: tappedWallet,
  };
  return tokenizeCard({ processor, card, signal });
}

/**
 * Simulates the contactless reader, and gets real tokens from the sandbox processor.
 * @type {import('../../src/adapters/cardEntry').CardEntry}
 */
export const cardEntry = {
  ...processorCardEntry,
  getTapToPayAvailability,
  tokenizeCard,
  collectTap,
};
