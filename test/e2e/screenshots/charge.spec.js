const {
  CARDS,
  createKeyedCharge,
  createOwner,
  setProcessorStatus,
} = require('../support/api');
const {
  getButton,
  getField,
  getVisibleText,
  simulatePhone,
} = require('../support/app');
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
const { fillSheetField } = require('../support/links');

const LONG_NAME = 'Al Noor International Flowers, Gifts and Event Decorations';

const closeTopView = (page, t) =>
  getButton(page, t('actions.close')).last().click();

/** Changes `fields` in every answer to a poll of the charge. */
function overrideCharge(page, fields) {
  return page.route('**/charges/*', async route => {
    const response = await route.fetch();
    const json = { ...(await response.json()), ...fields };
    await route.fulfill({ response, json });
  });
}

test('keypad and methods', async ({ page, openApp, owner, capture, t }) => {
  await createKeyedCharge(owner, { amountMinor: 428050 });
  await owner.post('/stores', { name: 'Al Barsha' });
  await openApp(owner);
  await page.getByText('4,280.50').waitFor();
  await capture('charge-empty');
  await typeAmount(page, t, '240');
  await capture('charge-keypad');
  await getButton(page, t('charge:changeStore', { name: 'Jumeirah' })).click();
  await capture('charge-stores');
  await closeTopView(page, t);
  await getButton(page, t('charge:changeCurrency', { code: 'AED' })).click();
  await capture('charge-currencies');
  await getField(page, t('currencyPicker.search')).fill('zzz');
  await capture('charge-currencies-no-results');
  await closeTopView(page, t);
  await openMethodSheet(page, t);
  await waitForQuote(page);
  await capture('charge-methods');
  await closeTopView(page, t);

  await getButton(page, t('charge:note.title')).click();
  await fillSheetField(page, t('charge:note.title'), 'Wedding bouquet');
  await capture('charge-note');
  await getButton(page, t('actions.done')).click();
  await getButton(page, t('breakdown.tip')).click();
  await getButton(page, t('charge:tip.add')).click();
  await capture('charge-tip-invalid');
  await page.getByRole('radio', { name: '10%' }).click();
  await selectCurrency(page, t, 'USD');
  await capture('charge-options');
  await openMethodSheet(page, t);
  await waitForQuote(page);
  await capture('charge-methods-usd');
  await closeTopView(page, t);

  await selectCurrency(page, t, 'SAR');
  await page.route('**/quotes', route => route.abort());
  await openMethodSheet(page, t);
  await capture('charge-methods-loading');
  await page.getByText(t('charge:quote.failed')).waitFor();
  await capture('charge-methods-failed');
  await page.unrouteAll();
  await page.getByText(t('charge:quote.failed')).click();
  await waitForQuote(page);
  await capture('charge-methods-sar');
  await closeTopView(page, t);
  await simulatePhone(page, { isOnline: false });
  await capture('charge-offline');
});

test('QR code and link', async ({
  page,
  context,
  openApp,
  owner,
  capture,
  t,
}) => {
  await openApp(owner);
  await startCharge(page, t, '240', 'qr');
  const url = await scanQrCode(page, t);
  await capture('charge-qr');
  await overrideCharge(page, { state: 'expired' });
  await getStatusHeading(page, t, 'expired').waitFor();
  await capture('charge-qr-expired');
  await page.unrouteAll();
  await getButton(page, t('charge:qr.renew')).click();

  const customerPage = await context.newPage();
  await payOnPage(customerPage, url, { cardNumber: CARDS.declined });
  await page.getByText(t('charge:live.canRetry')).waitFor();
  await capture('charge-qr-declined');
  await payOnPage(customerPage, url, { cardNumber: CARDS.challenge });
  await page.getByText(t('charge:statuses.paying')).waitFor();
  await capture('charge-qr-paying');
  await getButton(page, t('charge:otherMethod')).click();
  await chooseMethod(page, t, 'keyed');
  await submitCard(page, t, CARDS.visa);
  await getStatusHeading(page, t, 'blocked').waitFor();
  await capture('charge-blocked');
  await getButton(page, t('charge:progress.cancelOther')).click();
  await getStatusHeading(page, t, 'failed').waitFor();
  await capture('charge-other-attempt-failed');

  await getButton(page, t('charge:otherMethod')).click();
  await chooseMethod(page, t, 'link');
  await page.getByText(t('charge:link.title')).waitFor();
  await capture('charge-link');
  await getButton(page, t('charge:otherMethod')).click();
  await chooseMethod(page, t, 'keyed');
  await payOnPage(customerPage, url);
  await submitCard(page, t, CARDS.visa);
  await page.getByText(t('charge:result.alreadyPaid')).waitFor();
  await capture('charge-already-paid');
});

test('card results', async ({ page, openApp, owner, capture, t }) => {
  await openApp(owner);
  await startCharge(page, t, '240', 'keyed');
  await submitCard(page, t, CARDS.declined);
  await getStatusHeading(page, t, 'failed').waitFor();
  await capture('charge-declined');
  await getButton(page, t('charge:result.otherCard')).click();
  await submitCard(page, t, CARDS.visa);
  await getStatusHeading(page, t, 'paid').waitFor();
  await capture('charge-result-pending');
  await expect(page.getByText(t('pending'))).toHaveCount(0);
  await capture('charge-result');

  await getButton(page, t('charge:newCharge')).click();
  await startCharge(page, t, '85', 'keyed');
  await setProcessorStatus(owner, 'restricted');
  await submitCard(page, t, CARDS.visa);
  await getStatusHeading(page, t, 'refused').waitFor();
  await getButton(page, t('actions.retry')).waitFor({ state: 'hidden' });
  await capture('charge-refused');
  await getButton(page, t('charge:result.backToKeypad')).click();
  await getVisibleText(page, t('setup.title')).waitFor();
  await capture('charge-setup');
});

test('void and unavailable', async ({ page, openApp, owner, capture, t }) => {
  await openApp(owner);
  await page.route('**/charges', route => route.abort());
  await startCharge(page, t, '240', 'qr');
  await page.getByText(t('charge:progress.preparingSlowly.title')).waitFor();
  await capture('charge-qr-slow');
  await page.unrouteAll();
  await scanQrCode(page, t);
  await simulatePhone(page, { isOnline: false });
  await capture('charge-qr-offline');
  await overrideCharge(page, { state: 'void' });
  await simulatePhone(page, { isOnline: true });
  await getStatusHeading(page, t, 'void').waitFor();
  await capture('charge-void');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await getButton(page, t('charge:result.backToKeypad')).click();
  await startCharge(page, t, '85', 'qr');
  await scanQrCode(page, t);
  await requestUnknownRecords(page, '**/charges/*');
  await getStatusHeading(page, t, 'unavailable').waitFor();
  await capture('charge-unavailable');
});

test('recovery', async ({ page, openApp, owner, capture, t }) => {
  await openApp(owner);
  let releaseRequest;
  const release = new Promise(resolve => (releaseRequest = resolve));
  await page.route('**/charges', route => release.then(() => route.abort()));
  await startCharge(page, t, '85', 'keyed');
  await submitCard(page, t, CARDS.visa);
  await getStatusHeading(page, t, 'sending').waitFor();
  await capture('charge-in-progress');
  releaseRequest();
  await getStatusHeading(page, t, 'checking').waitFor();
  await capture('charge-checking');
  await simulatePhone(page, { isOnline: false });
  await capture('charge-checking-offline');
  await simulatePhone(page, { isOnline: true });
  await getButton(page, t('charge:progress.leave')).click();
  await capture('charge-unattended');

  await dropChargeResponses(page);
  await startCharge(page, t, '12', 'keyed');
  await submitCard(page, t, CARDS.declined);
  await getButton(page, t('charge:progress.leave')).click();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByText(t('charge:unattended.count', { count: 2 })).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByText(t('charge:statuses.paid')).waitFor();
  await capture('charge-unattended-list');
});

test('small phone', async ({ page, openApp, capture, t }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const owner = await createOwner({ name: LONG_NAME, storeName: LONG_NAME });
  await createKeyedCharge(owner, { amountMinor: 999999999 });
  await openApp(owner);
  await startCharge(page, t, '9523809.51', 'qr');
  await scanQrCode(page, t);
  await capture('charge-small-qr');
  await closeTopView(page, t);
  await capture('charge-small-keypad');
  await openMethodSheet(page, t);
  await waitForQuote(page);
  await capture('charge-small-methods');
  await chooseMethod(page, t, 'keyed');
  await submitCard(page, t, CARDS.visa);
  await getStatusHeading(page, t, 'paid').waitFor();
  await capture('charge-small-result');

  await getButton(page, t('charge:newCharge')).click();
  await setProcessorStatus(owner, 'pending');
  await page.route('**/transactions/totals*', route => route.abort());
  await page.reload();
  await typeAmount(page, t, '9999999999');
  await page.getByText(t('charge:todayUnavailable')).waitFor();
  await capture('charge-small-limit');
});
