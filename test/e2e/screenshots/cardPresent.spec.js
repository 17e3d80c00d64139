const { CARDS } = require('../support/api');
const { getButton, getVisibleText, simulatePhone } = require('../support/app');
const {
  chargeCard,
  getCardField,
  getTapHeading,
  startTap,
  switchAppAndReturn,
} = require('../support/cardPresent');
const {
  getStatusHeading,
  startCharge,
  submitCard,
} = require('../support/charge');
const { test } = require('../support/fixtures');

const SMALL_SCREEN = { width: 360, height: 640 };

test('key card', async ({ page, openApp, owner, capture, t }) => {
  await openApp(owner);
  await startCharge(page, t, '240', 'keyed');
  await getCardField(page, t, 'number').waitFor();
  await capture('card-empty');

  await chargeCard(page, t, { number: '378282246310006', expiry: '0120' });
  await capture('card-invalid');

  await simulatePhone(page, { cardEntryOutcome: 'unreachable' });
  await chargeCard(page, t, {
    number: CARDS.challenge,
    expiry: '0849',
    cvc: '123',
  });
  await capture('card-unreachable');

  await simulatePhone(page, { isOnline: false });
  await capture('card-offline');

  await simulatePhone(page, {
    isOnline: true,
    cardEntryOutcome: 'succeeded',
    tokenizationDelayMs: 3000,
  });
  await chargeCard(page, t, {});
  await capture('card-submitting');

  await page.frameLocator('iframe').getByRole('heading').waitFor();
  await capture('card-challenge');
});

test('a challenge that fails to load', async ({
  page,
  openApp,
  owner,
  capture,
  t,
}) => {
  await openApp(owner, { isWebPageReachable: false });
  await startCharge(page, t, '240', 'keyed');
  await submitCard(page, t, CARDS.challenge);
  await getVisibleText(page, t('cardPresent:challenge.failedTitle')).waitFor();
  await capture('card-challenge-error');
});

test('scan card', async ({ page, openApp, owner, capture, t }) => {
  await openApp(owner, {
    scannedCardText: 'SANDBOX BANK\n4242 4242 •••• ••••\nVALID THRU 12/34',
  });
  await startCharge(page, t, '240', 'scanned');
  await getButton(page, t('cardPresent:scan.torchOn')).waitFor();
  await capture('scan');

  await getButton(page, t('cardPresent:scan.torchOn')).click();
  await capture('scan-torch');

  await simulatePhone(page, { scannedCardText: `${CARDS.visa}\n12/34` });
  await getCardField(page, t, 'cvc').waitFor();
  await capture('scan-read');

  await simulatePhone(page, { scannedCardText: CARDS.visa });
  await getButton(page, t('cardPresent:scan.again')).click();
  await getVisibleText(
    page,
    t('cardPresent:scan.scannedWithoutExpiry.title'),
  ).waitFor();
  await capture('scan-read-without-expiry');

  await simulatePhone(page, {
    scannedCardText: '',
    isCameraAccessGranted: false,
  });
  await getButton(page, t('cardPresent:scan.again')).click();
  await getButton(page, t('cardPresent:scan.enterManually')).click();
  await getButton(page, t('cardPresent:scan.title')).click();
  await capture('scan-denied');

  await simulatePhone(page, { isCameraAvailable: false });
  await getButton(page, t('cardPresent:scan.title')).click();
  await capture('scan-unavailable');
});

test('Tap to Pay', async ({ page, openApp, owner, capture, t }) => {
  async function captureStatus(status) {
    await getTapHeading(page, t, status).waitFor();
    await capture(`tap-${status.replace('_', '-')}`);
  }
  await openApp(owner, { cardEntryDelayMs: 4000, tokenizationDelayMs: 60000 });
  await startTap(page, t);
  for (const status of ['preparing', 'ready', 'reading', 'processing']) {
    await captureStatus(status);
  }
  await switchAppAndReturn(page);
  await captureStatus('cancelled');

  await simulatePhone(page, { cardEntryDelayMs: 10, tokenizationDelayMs: 0 });
  for (const cardEntryOutcome of [
    'refused',
    'read_failed',
    'timed_out',
    'unreachable',
  ]) {
    await simulatePhone(page, { cardEntryOutcome });
    await getButton(page, t('actions.retry')).click();
    await captureStatus(cardEntryOutcome);
  }

  for (const [status, changes] of Object.entries({
    offline: { isOnline: false },
    nfc_off: { isOnline: true, isNfcEnabled: false },
    unsupported: { isTapToPaySupported: false },
  })) {
    await simulatePhone(page, changes);
    await switchAppAndReturn(page);
    await captureStatus(status);
  }
});

/** The method sheet offers Tap to Pay only in USD, so another currency needs a stored payment. */
function changeStoredPaymentCurrency(page, currency) {
  return page.addInitScript(code => {
    for (const [key, text] of Object.entries(localStorage)) {
      if (key.includes('wasla.payments.')) {
        localStorage.setItem(key, text.replaceAll('"USD"', `"${code}"`));
      }
    }
  }, currency);
}

test('Tap to Pay in AED', async ({ page, openApp, owner, capture, t }) => {
  await openApp(owner, { cardEntryDelayMs: 10 });
  await page.route('**/charges', route => route.abort());
  await startTap(page, t);
  await getStatusHeading(page, t, 'checking').waitFor();
  await changeStoredPaymentCurrency(page, 'AED');
  await page.reload();
  await page.unrouteAll();
  await getStatusHeading(page, t, 'refused').waitFor();
  await capture('tap-refused-by-server');
  await getButton(page, t('actions.retry')).click();
  await getTapHeading(page, t, 'currency').waitFor();
  await capture('tap-currency');
});

test('a large amount on a small screen', async ({
  page,
  openApp,
  owner,
  capture,
  t,
}) => {
  await page.setViewportSize(SMALL_SCREEN);
  await openApp(owner, {
    cardEntryDelayMs: 10,
    cardEntryOutcome: 'read_failed',
    scannedCardText: '',
  });
  await startTap(page, t, '9500000');
  await getTapHeading(page, t, 'read_failed').waitFor();
  await capture('tap-small');

  await getButton(page, t('actions.close')).click();
  await startCharge(page, t, '', 'scanned');
  await capture('scan-small');

  await simulatePhone(page, { scannedCardText: '6205500000000000004\n12/34' });
  await getCardField(page, t, 'cvc').waitFor();
  await capture('card-small');
});
