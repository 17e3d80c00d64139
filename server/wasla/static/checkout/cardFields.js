/** The processor's card fields. The card stays in their frame; this page receives a token. */
import { waitFor } from './api.js';
import { settings } from './dom.js';

const TOKEN_TIMEOUT_MS = 15000;
const frame = document.getElementById('card-frame');
let resolveTokenization;

export function buildFrameUrl(path, query) {
  const parameters = new URLSearchParams({ origin: location.origin, ...query });
  return `${settings.processorUrl}${path}?${settings.frameQuery}&${parameters}`;
}

export function listenToFrame(sourceFrame, listener, signal) {
  addEventListener(
    'message',
    ({ source, origin, data }) => {
      if (
        source === sourceFrame.contentWindow &&
        origin === settings.processorOrigin &&
        data?.type
      ) {
        listener(data);
      }
    },
    { signal },
  );
}

function loadFrame() {
  frame.src = buildFrameUrl('/card-fields');
}

export function setUpCardFields({ onReady, onSubmit }) {
  listenToFrame(frame, message => {
    switch (message.type) {
      case 'ready':
        frame.dataset.ready = '';
        onReady(message.wallets);
        break;
      case 'resize':
        frame.style.height = `${message.height}px`;
        break;
      case 'submit':
        onSubmit();
        break;
      default:
        resolveTokenization?.(message);
    }
  });
  loadFrame();
}

/** Resolves with the frame's "token", "invalid" or "error" message. */
export async function tokenizeCard() {
  if (!('ready' in frame.dataset)) {
    loadFrame();
    return { type: 'error' };
  }
  const answer = new Promise(resolve => {
    resolveTokenization = resolve;
  });
  frame.contentWindow.postMessage(
    { type: 'tokenize' },
    settings.processorOrigin,
  );
  const message = await Promise.race([answer, waitFor(TOKEN_TIMEOUT_MS)]);
  if (message?.type === 'invalid') {
    frame.scrollIntoView({ block: 'center' });
  }
  return message ?? { type: 'error' };
}
