const { getButton, getVisibleText } = require('../support/app');
const { chargeCard, getCardField } = require('../support/cardPresent');
const { getStatusHeading, startCharge } = require('../support/charge');
const { passChallenge } = require('../support/checkout');
const { expect, test } = require('../support/fixtures');
const { urls } = require('../support/stack');

const CHALLENGE_CARD = '4000000000003220';
const APPROVED_CARDS = {
  4242424242424242: 'visa',
  5555555555554444: 'mastercard',
  378282246310005: 'amex',
  6011111111111117: 'discover',
  3566002020360505: 'jcb',
  6200000000000005: 'unionpay',
  '6205500000000000004': 'unionpay',
  4464040000000007: 'mada',
  [CHALLENGE_CARD]: 'visa',
};
const DECLINED_CARDS = {
  4000000000000002: 'card_declined',
  4000000000009995: 'insufficient_funds',
  4000000000000069: 'expired_card',
  4000000000000127: 'incorrect_cvc',
};
// Matches the CVC as a value of its own, not as part of an id or a timestamp.
const CVC_PATTERN = /(?<![\w.-])7373?(?![\w-])/;

/** Returns an array that collects each storage write, API request and console message. */
async function recordOutput(page) {
  const records = [];
  await page.exposeFunction('recordWrite', text => records.push(text));
  await page.addInitScript(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      window.recordWrite(`storage ${key} ${value}`);
      setItem.call(this, key, value);
    };
  });
  page.on('console', message => records.push(`console ${message.text()}`));
  page.on('request', request => {
    if (request.url().startsWith(urls.api)) {
      const headers = JSON.stringify(request.headers());
      records.push(`request ${request.url()} ${headers} ${request.postData()}`);
    }
  });
  return records;
}

test('acceptance 11: with the camera denied, Scan card opens manual entry with an explanation', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await openApp(owner, { isCameraAccessGranted: false });

  await startCharge(page, t, '40', 'scanned');

  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await chargeCard(page, t, {
    number: '4242424242424242',
    expiry: '1249',
    cvc: '737',
  });
  await expect(getStatusHeading(page, t, 'paid')).toBeVisible();
  expect((await owner.get('/transactions')).items).toMatchObject([
    { method: 'keyed', state: 'succeeded' },
  ]);
});

test('a scanned card pays once the customer adds the CVC', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  const scannedCardText =
    'GULF BANK\n5555 5555\n5555 4444\nFROM 11/24 THRU O8/49';
  await openApp(owner, { scannedCardText });
  await startCharge(page, t, '40', 'scanned');
  await expect(getCardField(page, t, 'expiry')).toHaveValue('08/49');

  await chargeCard(page, t, { cvc: '737' });

  await expect(getStatusHeading(page, t, 'paid')).toBeVisible();
  expect((await owner.get('/transactions')).items).toMatchObject([
    { method: 'scanned', cardBrand: 'mastercard', last4: '4444' },
  ]);
});

test('no sandbox card leaves its number or CVC in storage, logs or a request to the API', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  test.slow();
  const records = await recordOutput(page);
  await openApp(owner);

  await startCharge(page, t, '1', 'keyed');
  for (const [number, failureCode] of Object.entries(DECLINED_CARDS)) {
    await chargeCard(page, t, { number, expiry: '1249', cvc: '737' });
    await expect(getVisibleText(page, failureCode)).toBeVisible();
    await getButton(page, 'Try another card').click();
  }
  for (const [index, [number, brand]] of Object.entries(
    APPROVED_CARDS,
  ).entries()) {
    if (index > 0) {
      await getButton(page, 'New charge').click();
      await startCharge(page, t, '1', 'keyed');
    }
    await chargeCard(page, t, {
      number,
      expiry: '1249',
      cvc: brand === 'amex' ? '7373' : '737',
    });
    if (number === CHALLENGE_CARD) {
      await passChallenge(page.frameLocator('iframe'), 'code');
    }
    await expect(getStatusHeading(page, t, 'paid')).toBeVisible();
    await expect(getVisibleText(page, t(`cardBrands.${brand}`))).toBeVisible();
  }

  const numbers = Object.keys({ ...APPROVED_CARDS, ...DECLINED_CARDS });
  const hasCardData = record =>
    CVC_PATTERN.test(record) ||
    numbers.some(number => record.replace(/\s/g, '').includes(number));
  // The tokens show that the recording covers the payments.
  expect(records).toContainEqual(expect.stringMatching(/^storage .*tok_/));
  expect(records).toContainEqual(expect.stringMatching(/^request .*tok_/));
  expect(records.filter(hasCardData)).toEqual([]);
});
