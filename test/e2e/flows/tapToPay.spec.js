const { getButton, readPhone, simulatePhone } = require('../support/app');
const {
  chooseTapToPay,
  getTapHeading,
  openUsdMethodSheet,
  startTap,
  switchAppAndReturn,
} = require('../support/cardPresent');
const {
  getStatusHeading,
  openMethodSheet,
  selectCurrency,
  typeAmount,
} = require('../support/charge');
const { passChallenge } = require('../support/checkout');
const { expect, test } = require('../support/fixtures');

const FAST_READER = { cardEntryDelayMs: 10 };

async function listTransactions(user) {
  const { items } = await user.get('/transactions');
  return Promise.all(items.map(({ id }) => user.get(`/transactions/${id}`)));
}

test('a card and both phone wallets pay by tap', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await openApp(owner, FAST_READER);

  for (const tappedWallet of [null, 'apple_pay', 'google_pay']) {
    await simulatePhone(page, { tappedWallet });
    await startTap(page, t, '8');
    await expect(getStatusHeading(page, t, 'paid')).toBeVisible();
    await getButton(page, 'New charge').click();
  }

  expect(await listTransactions(owner)).toMatchObject(
    ['google_pay', 'apple_pay', null].map(wallet => ({
      state: 'succeeded',
      method: 'tap',
      currency: 'USD',
      wallet,
    })),
  );
});

test('a declined tap says why', async ({ page, openApp, owner, t }) => {
  await openApp(owner, { ...FAST_READER, cardEntryOutcome: 'failed' });

  await startTap(page, t);

  await expect(page.getByText('The bank declined this card')).toBeVisible();
});

test('a tap that needs 3-D Secure pays after the challenge', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await openApp(owner, { ...FAST_READER, cardEntryOutcome: 'requires_auth' });
  await startTap(page, t);

  await passChallenge(page.frameLocator('iframe'), 'biometric');

  await expect(getStatusHeading(page, t, 'paid')).toBeVisible();
});

test('cancelled and failed taps charge nothing, and a retry pays once', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await openApp(owner, { cardEntryDelayMs: 60000 });
  await startTap(page, t);
  await getTapHeading(page, t, 'preparing').waitFor();
  await switchAppAndReturn(page);
  await expect(getTapHeading(page, t, 'cancelled')).toBeVisible();

  for (const cardEntryOutcome of ['read_failed', 'timed_out', 'unreachable']) {
    await simulatePhone(page, { ...FAST_READER, cardEntryOutcome });
    await getButton(page, 'Try again').click();
    await expect(getTapHeading(page, t, cardEntryOutcome)).toBeVisible();
  }
  await simulatePhone(page, { cardEntryOutcome: 'succeeded' });
  await getButton(page, 'Try again').click();

  await expect(getStatusHeading(page, t, 'paid')).toBeVisible();
  expect(await listTransactions(owner)).toHaveLength(1);
});

test('with NFC off, Tap to Pay leads to Settings and resumes on return', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await openApp(owner, { ...FAST_READER, isNfcEnabled: false });
  await startTap(page, t);
  await expect(getTapHeading(page, t, 'nfc_off')).toBeVisible();

  await getButton(page, 'Open settings').click();
  await simulatePhone(page, { isNfcEnabled: true });
  await switchAppAndReturn(page);

  await expect(getStatusHeading(page, t, 'paid')).toBeVisible();
  expect((await readPhone(page)).settingsOpenCount).toBe(1);
});

test('a phone that turns out to be unsupported offers a QR code', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await openApp(owner);
  const sheet = await openUsdMethodSheet(page, t);
  await getButton(sheet, 'Tap to Pay').waitFor();
  await simulatePhone(page, { isTapToPaySupported: false });
  await chooseTapToPay(page, t);
  await expect(getTapHeading(page, t, 'unsupported')).toBeVisible();

  await getButton(page, 'Show a QR code instead').click();

  await expect(
    page.getByRole('img', { name: t('charge:qr.code') }),
  ).toBeVisible();
});

for (const [currency, isTapToPaySupported] of [
  ['USD', false],
  ['EUR', true],
]) {
  const phone = isTapToPaySupported ? 'a supported' : 'an unsupported';
  test(`Tap to Pay is not offered for ${currency} on ${phone} phone`, async ({
    page,
    openApp,
    owner,
    t,
  }) => {
    await openApp(owner, { isTapToPaySupported });
    await selectCurrency(page, t, currency);
    await typeAmount(page, t, '8');

    const sheet = await openMethodSheet(page, t);

    await expect(sheet).toContainText('Fee (0.50%');
    await expect(getButton(sheet, 'Tap to Pay')).toHaveCount(0);
  });
}
