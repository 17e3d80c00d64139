const {
  CARDS,
  createKeyedCharge,
  createOwner,
  setProcessorStatus,
} = require('../support/api');
const { getButton, getVisibleText, readPhone } = require('../support/app');
const {
  chooseMethod,
  dropChargeResponses,
  getStatusHeading,
  openMethodSheet,
  scanQrCode,
  selectCurrency,
  startCharge,
  submitCard,
  typeAmount,
  waitForQuote,
} = require('../support/charge');
const { payOnPage } = require('../support/checkout');
const { requestUnknownRecords } = require('../support/failures');
const { expect, test } = require('../support/fixtures');

async function listTransactions(user) {
  return (await user.get('/transactions')).items;
}

test('acceptance 4: a 100 EUR charge shows 0.50 + 0.25 and no FX fee', async ({
  page,
  openApp,
  t,
}) => {
  await openApp(await createOwner({ defaultTaxPct: '0' }));
  await selectCurrency(page, t, 'EUR');
  await typeAmount(page, t, '100');

  const sheet = await openMethodSheet(page, t);

  await expect(sheet).toContainText('EUR 100.00');
  await expect(sheet).toContainText('Fee (0.50% + EUR 0.25)0.50 + 0.25');
  await expect(sheet).not.toContainText('FX fee');
});

test('acceptance 5: SAR hides Tap to Pay and shows the 1% FX fee', async ({
  page,
  openApp,
  t,
}) => {
  await openApp(await createOwner({ defaultTaxPct: '0' }));
  await selectCurrency(page, t, 'USD');
  await typeAmount(page, t, '100');
  const sheet = await openMethodSheet(page, t);
  await expect(getButton(sheet, 'Tap to Pay')).toBeVisible();
  await getButton(page, 'Close').click();

  await selectCurrency(page, t, 'SAR');
  await openMethodSheet(page, t);

  await expect(sheet).toContainText('FX fee (1%)1.00');
  await expect(getButton(sheet, 'Tap to Pay')).toHaveCount(0);
});

test('acceptance 6: cancelling a 3DS challenge fails with authentication_failed', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await openApp(owner);
  await startCharge(page, t, '9', 'keyed');
  await submitCard(page, t, CARDS.challenge);

  await getButton(page, 'Cancel').click();

  await expect(getStatusHeading(page, t, 'failed')).toBeVisible();
  await expect(page.getByText('authentication_failed')).toBeVisible();
  expect(await listTransactions(owner)).toMatchObject([
    { state: 'failed', failureCode: 'authentication_failed' },
  ]);
});

test('a customer scans the QR code and pays, and the app shows the result', async ({
  page,
  context,
  openApp,
  owner,
  t,
}) => {
  await openApp(owner);
  await startCharge(page, t, '240', 'qr');

  await payOnPage(await context.newPage(), await scanQrCode(page, t));

  await expect(getStatusHeading(page, t, 'paid')).toBeVisible();
  await expect(page.getByText('Fee (1.26 + 1.00)')).toBeVisible();
  await getButton(page, 'New charge').click();
  await expect(getButton(page, 'Charge')).toBeDisabled();
  await expect(getVisibleText(page, 'AED 252.00')).toBeVisible();
});

test('a QR code paid after its screen has closed raises an alert that leads to the result', async ({
  page,
  context,
  openApp,
  owner,
  t,
}) => {
  await openApp(owner);
  await startCharge(page, t, '20', 'qr');
  const url = await scanQrCode(page, t);
  await getButton(page, 'Close').last().click();

  await payOnPage(await context.newPage(), url);

  await getButton(page, /Payment received · AED 21.00/).click();
  await expect(getStatusHeading(page, t, 'paid')).toBeVisible();
  expect((await readPhone(page)).alerts).toMatchObject([
    { title: 'Payment received', body: 'AED\u00A021.00' },
  ]);
});

test('after a decline, another card pays the same charge', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await openApp(owner);
  await startCharge(page, t, '9', 'keyed');
  await submitCard(page, t, CARDS.declined);
  await expect(page.getByText('The bank declined this card.')).toBeVisible();

  await getButton(page, 'Try another card').click();
  await submitCard(page, t, CARDS.visa);

  await expect(getStatusHeading(page, t, 'paid')).toBeVisible();
  const [paid, declined] = await listTransactions(owner);
  expect(paid).toMatchObject({ state: 'succeeded', amountMinor: 945 });
  expect(declined).toMatchObject({ state: 'failed', sourceId: paid.sourceId });
});

test('a QR code switched to a shared link stays the same charge', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await openApp(owner);
  await startCharge(page, t, '20', 'qr');
  const url = await scanQrCode(page, t);

  await getButton(page, 'Other method').click();
  await chooseMethod(page, t, 'link');

  await expect(page.getByText('Your link is ready')).toBeVisible();
  expect((await readPhone(page)).shares).toMatchObject([
    { message: `Pay AED\u00A021.00 to Bloom & Bay: ${url}` },
  ]);
});

test('a restart after a dropped response ends in one payment', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await openApp(owner);
  await dropChargeResponses(page);
  await startCharge(page, t, '9', 'keyed');
  await submitCard(page, t, CARDS.visa);
  await expect(getStatusHeading(page, t, 'checking')).toBeVisible();

  await page.reload();
  await expect(getStatusHeading(page, t, 'checking')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await expect(getStatusHeading(page, t, 'paid')).toBeVisible();
  expect(await listTransactions(owner)).toMatchObject([{ state: 'succeeded' }]);
});

test('the methods stay in place while the fees load', async ({
  page,
  openApp,
  t,
}) => {
  await openApp(await createOwner({ country: 'SA' }));
  let releaseQuote;
  const release = new Promise(resolve => (releaseQuote = resolve));
  await page.route('**/quotes', route => release.then(() => route.continue()));
  await typeAmount(page, t, '100');
  const sheet = await openMethodSheet(page, t);
  await expect(sheet.getByRole('progressbar')).toBeVisible();
  const { height } = await sheet.boundingBox();

  releaseQuote();
  await waitForQuote(page);

  expect((await sheet.boundingBox()).height).toBeCloseTo(height, 0);
});

test('a charge refused for account setup leads to the setup instead of a retry', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await openApp(owner);
  await startCharge(page, t, '9', 'keyed');
  await setProcessorStatus(owner, 'restricted');

  await submitCard(page, t, CARDS.visa);

  await expect(getStatusHeading(page, t, 'refused')).toBeVisible();
  await expect(getButton(page, /Finish account setup/)).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeHidden();
});

test('an unavailable result leads to Transactions', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await openApp(owner);
  await requestUnknownRecords(page, '**/charges/*');
  await startCharge(page, t, '9', 'qr');

  await getButton(page, 'Open Transactions').click();

  await expect(getVisibleText(page, 'No transactions yet')).toBeVisible();
});

test("today's total opens the sales summary", async ({
  page,
  openApp,
  owner,
}) => {
  await createKeyedCharge(owner);
  await openApp(owner);

  await getButton(page, /Today.*AED 100\.00/).click();

  await expect(getVisibleText(page, 'Included in gross')).toBeVisible();
});
