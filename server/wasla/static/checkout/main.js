/** Runs a payment: get a token, start the attempt, and follow it until its outcome is known. */
import {
  RETRY_DELAY_MS,
  createIdempotencyKey,
  postUntilAnswered,
  sendRequest,
  waitFor,
} from './api.js';
import { setUpCardFields, tokenizeCard } from './cardFields.js';
import { form, settings, showChecking, showMessage, texts } from './dom.js';
import {
  clearDraft,
  readPayerDetails,
  saveDraft,
  setUpForm,
  showFieldErrors,
  validateFields,
} from './form.js';
import { runChallenge, tokenizeWallet } from './sheet.js';
import { updateTipTotal, fetchQuote, watchTip } from './tips.js';

const LIVE_STATES = ['pending', 'requires_auth'];
// After these the page no longer matches the server, which renders the current state.
const STALE_PAGE_STATUSES = [403, 404, 409];
const RECONFIRMATION_CODES = ['total_changed', 'page_changed'];

const payButton = document.getElementById('pay');
const walletButtons = [...form.querySelectorAll('.wallet')];
let isBusy = false;

async function updateButtons() {
  for (const button of [payButton, ...walletButtons]) {
    button.disabled = isBusy || settings.isPreview;
  }
  const label = await updateTipTotal();
  payButton.querySelector('span').textContent = isBusy
    ? texts.processing
    : label;
}

/** Never resolves, so that the buttons stay disabled until the new page arrives. */
function reloadPage() {
  location.reload();
  return new Promise(() => {});
}

async function waitForOutcome(firstResponse) {
  let response = firstResponse;
  while (LIVE_STATES.includes(response.body.state)) {
    if (response.body.state === 'requires_auth') {
      response = await runChallenge(response.body);
    } else {
      showChecking();
      await waitFor(RETRY_DELAY_MS);
      response = await postUntilAnswered(
        `/attempts/${response.body.id}/refresh`,
        showChecking,
      );
    }
  }
  return response;
}

async function followAttempt(firstResponse) {
  const { status, body } = await waitForOutcome(firstResponse);
  if (status === 200 && body.state !== 'failed') {
    clearDraft();
    await reloadPage();
  }
  if (STALE_PAGE_STATUSES.includes(status)) {
    saveDraft(RECONFIRMATION_CODES.includes(body.code) ? body.message : null);
    await reloadPage();
  }
  showChecking(false);
  if (!showFieldErrors(body.fields)) {
    showMessage('failure', body.message);
  }
}

/** Pays with the wallet of `walletButton`, or without one by card. */
async function pay(walletButton) {
  showMessage('failure', null);
  showMessage('reload-notice', null);
  const quote = await fetchQuote();
  if (!quote) {
    form.elements.tipAmount.focus();
    return;
  }
  if (!validateFields()) {
    return;
  }
  const details = readPayerDetails();
  const result = walletButton
    ? await tokenizeWallet(
        walletButton.value,
        walletButton.textContent,
        quote.amountMinor,
      )
    : await tokenizeCard();
  if (result.type !== 'token') {
    showMessage('failure', result.type === 'error' ? texts.offline : null);
    return;
  }
  const response = await postUntilAnswered('/attempts', showChecking, {
    headers: { 'Idempotency-Key': createIdempotencyKey() },
    body: {
      ...details,
      email: details.email ?? (result.email || null),
      paymentToken: result.token,
      isWallet: Boolean(walletButton),
      displayedAmountMinor: settings.amountMinor,
      displayedCurrency: settings.currency,
      tipMinor: quote.tipMinor,
    },
  });
  await followAttempt(response);
}

async function runExclusively(action) {
  if (isBusy || settings.isPreview) {
    return;
  }
  const focusedElement = document.activeElement;
  isBusy = true;
  updateButtons();
  await action();
  isBusy = false;
  updateButtons();
  // Disabling a button drops its focus.
  if (document.activeElement === document.body) {
    focusedElement.focus({ preventScroll: true });
  }
}

function showWallets(wallets) {
  for (const button of walletButtons) {
    button.hidden = !wallets.includes(button.value);
  }
  document.getElementById('wallets').hidden = walletButtons.every(
    button => button.hidden,
  );
}

setUpForm();
setUpCardFields({ onReady: showWallets, onSubmit: () => runExclusively(pay) });
watchTip(updateButtons);
updateButtons();
form.addEventListener('submit', event => {
  event.preventDefault();
  runExclusively(pay);
});
for (const button of walletButtons) {
  button.addEventListener('click', () => runExclusively(() => pay(button)));
}
if (!settings.isPreview) {
  sendRequest('POST', '/opened');
}
if (settings.attempt) {
  runExclusively(() => followAttempt({ status: 200, body: settings.attempt }));
}
