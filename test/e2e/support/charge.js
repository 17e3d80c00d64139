/** Steps on the Charge tab and the payment screens. `t` is the fixture of that name. */
const jsQR = require('jsqr');
const { PNG } = require('pngjs');

const { getButton, getField } = require('./app');

async function typeAmount(page, t, keys) {
  for (const key of keys) {
    const name = key === '.' ? t('charge:keypad.decimalPoint') : key;
    await getButton(page, name).click();
  }
}

async function selectCurrency(page, t, code) {
  const label = t('charge:changeCurrency', { code: '' });
  await page.getByRole('button', { name: label }).click();
  await getField(page, t('currencyPicker.search')).fill(code);
  await page.getByRole('radio', { name: code }).first().click();
}

/** Presses the Charge button and returns the method sheet. */
async function openMethodSheet(page, t) {
  await getButton(page, new RegExp(`^${t('charge:charge')} .*\\d`)).click();
  return page.getByRole('dialog', { name: t('charge:methodSheet.title') });
}

/** Waits until the open method sheet has its fees. */
function waitForQuote(page) {
  return page.getByRole('dialog').getByText('0.50%').waitFor();
}

/** Chooses 'qr', 'link', 'keyed' or 'scanned' in the open method sheet. */
function chooseMethod(page, t, method) {
  const name = t(`charge:methodSheet.${method}.title`);
  return getButton(page.getByRole('dialog'), name).click();
}

async function startCharge(page, t, keys, method) {
  await typeAmount(page, t, keys);
  await openMethodSheet(page, t);
  await chooseMethod(page, t, method);
}

async function submitCard(page, t, cardNumber) {
  await getField(page, t('cardPresent:card.number')).fill(cardNumber);
  await getField(page, t('cardPresent:card.expiry')).fill('1249');
  await page.getByLabel(t('cardPresent:card.cvc'), { exact: true }).fill('123');
  const label = t('cardPresent:card.charge', { amount: '' });
  await page.getByRole('button', { name: label }).click();
}

/** Returns the URL that a camera would read from the screen. */
async function scanQrCode(page, t) {
  await page.getByRole('img', { name: t('charge:qr.code') }).waitFor();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height).data;
}

function getStatusHeading(page, t, status) {
  return page.getByRole('heading', { name: t(`charge:statuses.${status}`) });
}

/** Lets each `POST /charges` reach the server and drops its response, until `unroute`. */
function dropChargeResponses(page) {
  return page.route('**/charges', async route => {
    await route.fetch();
    await route.abort();
  });
}

module.exports = {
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
};
