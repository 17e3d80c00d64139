/** Steps on the customer's page and the sandbox processor's frames, in either language. */
const { expect } = require('@playwright/test');

const { CARDS } = require('./api');

const LABELS = {
  email: /^(Email for your receipt|البريد الإلكتروني للإيصال)/,
  name: /^(Full name|الاسم الكامل)/,
  street: /^(Street and building|الشارع والمبنى)/,
  city: /^(City|المدينة)/,
  cardNumber: /^(Card number|رقم البطاقة)$/,
  expiry: /^(Expiry date|تاريخ الانتهاء)$/,
  cvc: /^(Security code|رمز الأمان)$/,
  pay: /^(Pay|ادفع) .*\d/,
  payAgain: /^(Make another payment|إجراء دفعة أخرى)$/,
  success: /^(Payment successful|تم الدفع بنجاح)$/,
  confirmWallet: /^(Confirm payment|تأكيد الدفع)$/,
  codeMethod: /^(Code|رمز)$/,
  passwordMethod: /^(Password|كلمة مرور)$/,
  biometricMethod: /^(Biometric|بصمة)$/,
  code: /^(One-time code|رمز التحقق)$/,
  password: /^(Bank password|كلمة مرور البنك)$/,
  verify: /^(Verify|تحقّق)$/,
  approve: /^(Approve|موافقة)$/,
  cancel: /^(Cancel|إلغاء)$/,
};
const CHALLENGE_SECRETS = { code: '123456', password: 'sandbox' };

/** Creates a link whose total is AED 113.40 unless `fields` change it. */
function createLink(user, fields) {
  return user.post('/links', {
    title: 'Peony bouquet',
    currency: 'AED',
    items: [
      { name: 'Peony stems', qty: 2, unitMinor: 5000 },
      { name: 'Gift wrap', qty: 1, unitMinor: 2000 },
    ],
    discountType: 'pct',
    discountValue: '10',
    taxPct: '5',
    ...fields,
  });
}

function localizeUrl(url, language) {
  return `${url}?lang=${language}`;
}

function getCardFrame(page) {
  return page.frameLocator('#card-frame');
}

/** The frame of the customer's page that holds a wallet sheet or the 3-D Secure challenge. */
function getSheetFrame(page) {
  return page.frameLocator('#sheet iframe');
}

async function fillCard(page, cardNumber = CARDS.visa) {
  const frame = getCardFrame(page);
  await expect(page.locator('#card-frame')).toHaveAttribute('data-ready');
  await frame.getByLabel(LABELS.cardNumber).fill(cardNumber);
  await frame.getByLabel(LABELS.expiry).fill('1249');
  await frame
    .getByLabel(LABELS.cvc)
    .fill(cardNumber.startsWith('37') ? '1234' : '123');
}

async function fillShippingAddress(page) {
  await page.getByLabel(LABELS.name).fill('Layla Haddad');
  await page.getByLabel(LABELS.street).fill('Villa 12, Al Wasl Road');
  await page.getByLabel(LABELS.city).fill('Dubai');
}

function pressPay(page) {
  return page.getByRole('button', { name: LABELS.pay }).click();
}

function expectPaymentSuccess(page) {
  return expect(
    page.getByRole('heading', { name: LABELS.success }),
  ).toBeVisible();
}

/**
 * Opens `url` and pays by card. With the default card, or any other that needs no challenge, it
 * returns once the page shows the outcome; with `CARDS.challenge`, once the challenge is open.
 */
async function payOnPage(page, url, { cardNumber, email, name } = {}) {
  await page.goto(url);
  const payAgainLink = page.getByRole('link', { name: LABELS.payAgain });
  if (await payAgainLink.isVisible()) {
    await payAgainLink.click();
  }
  await fillCard(page, cardNumber);
  if (await page.getByLabel(LABELS.street).isVisible()) {
    await fillShippingAddress(page);
  }
  if (name) {
    await page.getByLabel(LABELS.name).fill(name);
  }
  if (email) {
    await page.getByLabel(LABELS.email).fill(email);
  }
  await pressPay(page);
  const outcome = page
    .getByRole('heading', { name: LABELS.success })
    .or(page.locator('#failure:visible, #sheet[open]'));
  await expect(outcome).toBeVisible();
}

/** `scope` is the page or frame locator that shows the challenge. */
async function passChallenge(scope, method = 'code') {
  await scope.getByRole('radio', { name: LABELS[`${method}Method`] }).check();
  if (method === 'biometric') {
    await scope.getByRole('button', { name: LABELS.approve }).click();
    return;
  }
  await scope.getByLabel(LABELS[method]).fill(CHALLENGE_SECRETS[method]);
  await scope.getByRole('button', { name: LABELS.verify }).click();
}

function cancelChallenge(scope) {
  return scope.getByRole('button', { name: LABELS.cancel }).click();
}

module.exports = {
  LABELS,
  cancelChallenge,
  createLink,
  expectPaymentSuccess,
  fillCard,
  fillShippingAddress,
  getCardFrame,
  getSheetFrame,
  localizeUrl,
  passChallenge,
  payOnPage,
  pressPay,
};
