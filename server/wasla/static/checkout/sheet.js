/** The modal sheet that shows the processor's wallet or 3-D Secure page above the form. */
import { RETRY_DELAY_MS, postUntilAnswered, waitFor } from './api.js';
import { buildFrameUrl, listenToFrame } from './cardFields.js';
import { settings, showChecking, texts } from './dom.js';

const dialog = document.getElementById('sheet');
dialog.querySelector('button').addEventListener('click', () => dialog.close());

function waitForEvent(target, type) {
  return new Promise(resolve =>
    target.addEventListener(type, resolve, { once: true }),
  );
}

/** Returns the sheet's `frame`, and `closed`, which resolves once it has closed. */
function openSheet(title, url) {
  const frame = Object.assign(document.createElement('iframe'), {
    title,
    src: url,
  });
  dialog.querySelector('h2').textContent = title;
  dialog.append(frame);
  dialog.showModal();
  return {
    frame,
    closed: waitForEvent(dialog, 'close').then(() => frame.remove()),
  };
}

/** Resolves with the wallet's "token" or "error" message, or with "cancel". */
export async function tokenizeWallet(wallet, walletName, amountMinor) {
  const url = buildFrameUrl(`/wallets/${wallet}`, {
    amount_minor: amountMinor,
    currency: settings.currency,
    merchant: settings.merchantName,
  });
  const { frame, closed } = openSheet(walletName, url);
  const controller = new AbortController();
  let result = { type: 'cancel' };
  listenToFrame(
    frame,
    message => {
      result = message;
      dialog.close();
    },
    controller.signal,
  );
  await closed;
  controller.abort();
  return result;
}

/**
 * Shows the challenge, and returns the server's response once the attempt has left it.
 * Closing the sheet cancels the attempt.
 */
export async function runChallenge({ id, challengeUrl }) {
  const { frame, closed } = openSheet(texts.challenge, challengeUrl);
  let response;
  do {
    // The frame loads our return page when the challenge ends; polling covers a failed load.
    await Promise.race([
      closed,
      waitForEvent(frame, 'load'),
      waitFor(RETRY_DELAY_MS),
    ]);
    const action = dialog.open ? 'refresh' : 'cancel';
    response = await postUntilAnswered(
      `/attempts/${id}/${action}`,
      showChecking,
    );
  } while (response.body.state === 'requires_auth');
  dialog.close();
  await closed;
  return response;
}
