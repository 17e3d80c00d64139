/** Walks the public pages through each of their states, for screenshots and accessibility checks. */
const { expect } = require('@playwright/test');

const {
  CARDS,
  createEmail,
  createOwner,
  setProcessorStatus,
} = require('./api');
const {
  LABELS,
  createLink,
  expectPaymentSuccess,
  fillCard,
  getSheetFrame,
  localizeUrl,
  passChallenge,
  payOnPage,
  pressPay,
} = require('./checkout');
const { visitInvoiceStates } = require('./checkoutInvoiceStates');
const { urls } = require('./stack');

const SAMPLES = {
  en: {
    merchant: 'Bloom & Bay',
    title: 'Peony bouquet',
    items: ['Peony stems', 'Gift wrap'],
    note: 'We deliver between 4 and 6 pm.\nCall us to change the time.',
  },
  ar: {
    merchant: 'ورد الخليج',
    title: 'باقة فاوانيا',
    items: ['أغصان فاوانيا', 'تغليف هدية'],
    note: 'نوصّل بين 4 و6 مساءً.\nاتصل بنا لتغيير الموعد.',
  },
};

/** Returns the owner of a branded, VAT-registered business, and sample fields for its documents. */
async function createSampleBusiness(language) {
  const { merchant, title, items, note } = SAMPLES[language];
  const owner = await createOwner({ name: merchant });
  await owner.patch('/merchant', {
    brandColor: '#24594A',
    address: 'Al Wasl Road, Dubai',
    taxNumber: '100123456700003',
  });
  await owner.patch('/me', { language });
  const document = {
    title,
    items: [
      { name: items[0], qty: 2, unitMinor: 5000 },
      { name: items[1], qty: 1, unitMinor: 2000 },
    ],
  };
  return { owner, document, note };
}

async function visitPaymentStates({ page, language, owner, document, visit }) {
  const link = await createLink(owner, { ...document, tipsEnabled: true });
  const url = localizeUrl(link.url, language);
  const sheet = getSheetFrame(page);

  await page.goto(url);
  await fillCard(page);
  await visit('form');

  await page.getByRole('button', { name: 'Apple Pay' }).click();
  await sheet.getByRole('button', { name: LABELS.confirmWallet }).waitFor();
  await visit('wallet');

  await payOnPage(page, url, {
    cardNumber: CARDS.declined,
    email: createEmail('layla'),
  });
  await visit('declined');

  await fillCard(page, CARDS.challenge);
  await pressPay(page);
  await sheet.getByLabel(LABELS.code).waitFor();
  await visit('challenge');

  const cookies = await page.context().cookies();
  await page.context().clearCookies();
  await page.reload();
  await visit('busy');

  await page.context().addCookies(cookies);
  await page.reload();
  await passChallenge(sheet);
  await expectPaymentSuccess(page);
  await visit('success');

  const [transaction] = (await owner.get(`/transactions?sourceId=${link.id}`))
    .items;
  await owner.post(`/transactions/${transaction.id}/refunds`, {
    amountMinor: 2500,
    reason: 'returned',
  });
  await page.locator('a[href*="/r/"]').click();
  await page.waitForURL(/\/r\//);
  await visit('receipt');

  await owner.post(`/transactions/${transaction.id}/refunds`, {});
  await page.reload();
  await visit('receipt-refunded');

  await page.context().clearCookies();
  await page.goto(url);
  await visit('paid');

  await page.goto(
    localizeUrl(`${link.url}/attempts/${transaction.id}/return`, language),
  );
  await visit('challenge-return');
}

async function visitFormVariants({
  page,
  language,
  owner,
  document,
  note,
  visit,
}) {
  const link = await createLink(owner, {
    ...document,
    note,
    tipsEnabled: true,
    shippingRequired: true,
  });
  await page.goto(localizeUrl(link.url, language));
  await page.locator('summary').click();
  await page.locator('[value=other]').check();
  await pressPay(page);
  await expect(page.locator('#name-error')).toBeVisible();
  await visit('shipping-errors');

  await page.goto(`${localizeUrl(link.url, language)}&preview=1`);
  await visit('preview');

  const editedLink = await createLink(owner, document);
  await page.goto(localizeUrl(editedLink.url, language));
  await fillCard(page);
  await owner.put(`/links/${editedLink.id}`, { ...document, currency: 'AED' });
  await pressPay(page);
  await expect(page.locator('#reload-notice')).toBeVisible();
  await fillCard(page);
  await visit('total-changed');

  await page.route(/\/v1\/tokens/, route => route.abort(), { times: 1 });
  await pressPay(page);
  await expect(page.locator('#failure')).toBeVisible();
  await visit('offline');

  const multiUseLink = await createLink(owner, {
    ...document,
    singleUse: false,
  });
  await payOnPage(page, localizeUrl(multiUseLink.url, language));
  await visit('success-multi-use');

  const charge = await owner.post('/charges', {
    amountMinor: 24000,
    currency: 'AED',
    taxPct: '5',
    method: 'qr',
  });
  await page.goto(localizeUrl(charge.url, language));
  await fillCard(page);
  await visit('qr-charge');
}

async function visitClosedStates(
  { page, language, owner, visit },
  expiringLink,
) {
  const voidLink = await createLink(owner);
  const openLink = await createLink(owner);
  await owner.post(`/links/${voidLink.id}/void`);
  await setProcessorStatus(owner, 'restricted');
  const urlsByState = {
    void: voidLink.url,
    unavailable: openLink.url,
    'not-found': `${openLink.url}x`,
    'processor-return': `${urls.api}/processor/return`,
  };
  for (const [state, url] of Object.entries(urlsByState)) {
    await page.goto(localizeUrl(url, language));
    await visit(state);
  }
  await expect
    .poll(() => Date.now())
    .toBeGreaterThan(Date.parse(expiringLink.expiresAt));
  await page.goto(localizeUrl(expiringLink.url, language));
  await visit('expired');
}

/** Calls `visit(name)` while `page` shows each state. */
async function visitPageStates(page, language, visit) {
  const context = {
    page,
    language,
    visit,
    ...(await createSampleBusiness(language)),
  };
  const expiringLink = await createLink(context.owner, {
    expiresAt: new Date(Date.now() + 8000),
  });
  await visitPaymentStates(context);
  await visitFormVariants(context);
  await visitInvoiceStates(context);
  await visitClosedStates(context, expiringLink);
}

module.exports = { visitPageStates };
