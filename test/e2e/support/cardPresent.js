/** Steps on the Key card, Scan card and Tap to Pay screens. `t` is the fixture of that name. */
const { getButton } = require('./app');
const { openMethodSheet, selectCurrency, typeAmount } = require('./charge');

function getCardField(page, t, name) {
  return page.getByLabel(t(`cardPresent:card.${name}`), { exact: true });
}

/** Fills any of `number`, `expiry` and `cvc`, and presses Charge. */
async function chargeCard(page, t, fields) {
  for (const [name, text] of Object.entries(fields)) {
    await getCardField(page, t, name).fill(text);
  }
  const label = t('cardPresent:card.charge', { amount: '' });
  await page.getByRole('button', { name: label }).click();
}

async function openUsdMethodSheet(page, t, keys = '85') {
  await selectCurrency(page, t, 'USD');
  await typeAmount(page, t, keys);
  return openMethodSheet(page, t);
}

function chooseTapToPay(page, t) {
  return getButton(page.getByRole('dialog'), t('methods.tap')).click();
}

async function startTap(page, t, keys) {
  await openUsdMethodSheet(page, t, keys);
  await chooseTapToPay(page, t);
}

function getTapHeading(page, t, status) {
  const name = t(`cardPresent:tap.${status}.title`);
  return page.getByRole('heading', { name, exact: true });
}

/** Sends the app to the background and brings it back, as a visit to Settings does. */
async function switchAppAndReturn(page) {
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}

module.exports = {
  chargeCard,
  chooseTapToPay,
  getCardField,
  getTapHeading,
  openUsdMethodSheet,
  startTap,
  switchAppAndReturn,
};
