const { CARDS, setProcessorStatus } = require('../support/api');
const { getButton, getVisibleText, openTab } = require('../support/app');
const { createLink, payOnPage } = require('../support/checkout');
const { test } = require('../support/fixtures');
const {
  addItem,
  fillBouquetLink,
  fillSheetField,
  getRow,
  getSheet,
  goOffline,
  goOnline,
  openLinkEditor,
  submitSheet,
  swipeRow,
} = require('../support/links');
const { urls } = require('../support/stack');

const SAMPLES = {
  en: {
    title: 'Peony bouquet',
    firstItem: 'Peony stems',
    secondItem: 'Gift wrap',
    workshop: 'Flower workshop',
    orchids: 'Orchid box',
    tulips: 'Spring tulips',
    roses: 'Birthday roses',
    hotel: 'Marina Hotel',
    note: 'Leave with reception before 5 PM.',
    publicNote: 'Thank you! We deliver between 2 and 5 PM.',
    longName: 'Grand ballroom wedding arrangement with imported white peonies',
  },
  ar: {
    title: 'باقة فاوانيا',
    firstItem: 'أغصان فاوانيا',
    secondItem: 'تغليف هدايا',
    workshop: 'ورشة تنسيق الزهور',
    orchids: 'صندوق أوركيد',
    tulips: 'توليب الربيع',
    roses: 'ورد عيد ميلاد',
    hotel: 'فندق المارينا',
    note: 'يُسلَّم إلى الاستقبال قبل الخامسة مساءً.',
    publicNote: 'شكرًا لك! نوصّل بين الثانية والخامسة مساءً.',
    longName:
      'تنسيق زهور قاعة الأفراح الكبرى بأزهار الفاوانيا البيضاء المستوردة',
  },
};

const buildItems = (name, unitMinor) => [{ name, qty: 1, unitMinor }];

function createPlainLink(owner, title, unitMinor, fields) {
  const items = buildItems(title, unitMinor);
  return createLink(owner, { title, items, discountType: 'none', ...fields });
}

async function closeSheet(page, t) {
  await getButton(page, t('actions.close')).click();
  await getSheet(page).waitFor({ state: 'detached' });
}

test('link editor', async ({ page, openApp, owner, capture, t, language }) => {
  const samples = SAMPLES[language];
  await openApp(owner);
  await openTab(page, t('tabs.LinksFull'));
  await getButton(page, t('links:empty.all.action')).waitFor();
  await capture('links-empty');
  await getButton(page, t('links:empty.all.action')).click();
  await capture('links-create');
  await closeSheet(page, t);

  await openLinkEditor(page, t);
  await getButton(page, t('links:editor.saveAndShare')).click();
  await capture('link-editor-invalid');
  await fillBouquetLink(page, t, samples);
  await getRow(page, samples.firstItem).first().click();
  await capture('link-editor-item');
  await closeSheet(page, t);
  await page.getByRole('switch', { name: t('documents:askForTip') }).click();
  await capture('link-editor');

  for (const [name, titleKey] of Object.entries({
    discount: 'documents:discount.title',
    tax: 'documents:tax.title',
    expiry: 'links:expiry.title',
    note: 'documents:customerNote.title',
  })) {
    await getRow(page, t(titleKey)).click();
    await capture(`link-editor-${name}`);
    await closeSheet(page, t);
  }

  await getButton(page, t('links:preview.action')).click();
  await page.frameLocator('iframe').getByText(samples.title).waitFor();
  await capture('link-preview');
  await getButton(page, t('actions.back')).click();

  await getButton(page, t('links:editor.saveAndShare')).click();
  await getVisibleText(page, t('links:detail.noPayments')).waitFor();
  await capture('link-detail');
  await getButton(page, t('notes:add')).click();
  await fillSheetField(page, t('notes:field'), samples.note);
  await capture('note-add');
  await submitSheet(page, t('notes:save'));
  const voidRow = getRow(page, t('links:void.link.confirm'));
  await voidRow.scrollIntoViewIfNeeded();
  await capture('link-detail-end');
  await voidRow.click();
  await capture('link-void-confirm');
  await getButton(
    page.getByRole('alertdialog'),
    t('links:void.link.confirm'),
  ).click();
  await getVisibleText(page, t('links:detail.void')).scrollIntoViewIfNeeded();
  await capture('link-detail-void');
});

test('links list', async ({
  page,
  context,
  openApp,
  owner,
  capture,
  t,
  language,
}) => {
  const samples = SAMPLES[language];
  const expiresAt = new Date(Date.now() + 3000).toISOString();
  await createPlainLink(owner, samples.tulips, 9000, { expiresAt });
  const orchids = await createPlainLink(owner, samples.orchids, 18000, {
    note: samples.publicNote,
    internalNote: samples.note,
  });
  const workshop = await createPlainLink(owner, samples.workshop, 35000, {
    singleUse: false,
  });
  const customer = await owner.post('/customers', {
    name: samples.hotel,
    email: 'accounts@example.com',
  });
  const invoice = await owner.post('/invoices', {
    customerId: customer.id,
    items: buildItems(samples.firstItem, 367500),
  });
  await owner.post(`/invoices/${invoice.id}/send`);
  await createLink(owner, { title: samples.title });
  const payerPage = await context.newPage();
  await payOnPage(payerPage, orchids.url, { email: 'omar@example.com' });
  await payOnPage(payerPage, workshop.url, { email: 'layla@example.com' });
  await payOnPage(payerPage, workshop.url, { email: 'sara@example.com' });
  await payOnPage(payerPage, workshop.url, { cardNumber: CARDS.declined });
  await payerPage.close();
  await page.waitForTimeout(Math.max(0, Date.parse(expiresAt) - Date.now()));

  await openApp(owner);
  await openTab(page, t('tabs.LinksFull'));
  await getRow(page, samples.title).waitFor();
  await capture('links');
  await swipeRow(page, samples.title, language);
  await capture('links-swipe');
  await getButton(page, t('links:filters.anyState')).click();
  await capture('links-state-filter');
  await closeSheet(page, t);

  for (const [name, title] of Object.entries({
    paid: samples.orchids,
    expired: samples.tulips,
    'multi-use': samples.workshop,
  })) {
    await getRow(page, title).click();
    await getButton(page, t('notes:add')).waitFor();
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    await capture(`link-detail-${name}`);
    await getButton(page, t('actions.back')).click();
  }

  await page.getByRole('searchbox').fill('zzz');
  await getVisibleText(page, t('noResults.title')).waitFor();
  await capture('links-no-results');
});

test('link drafts', async ({ page, openApp, owner, capture, t, language }) => {
  const samples = SAMPLES[language];
  await createLink(owner, { title: samples.title });
  await openApp(owner);
  await openTab(page, t('tabs.LinksFull'));
  await getRow(page, samples.title).waitFor();
  await goOffline(page);
  await openLinkEditor(page, t);
  await addItem(page, t, { name: samples.roses, price: '200' });
  await capture('link-editor-offline');
  await getButton(page, t('links:editor.saveDraft')).click();
  await getVisibleText(page, t('documents:drafts.savedOffline')).waitFor();
  await getVisibleText(page, t('documents:drafts.savedOffline')).waitFor({
    state: 'hidden',
  });
  await capture('links-offline');

  await setProcessorStatus(owner, 'restricted');
  await goOnline(page);
  await getVisibleText(page, t('links:draft.refused')).waitFor();
  await getVisibleText(page, t('setup.title')).first().waitFor();
  await capture('links-draft-refused');
  await getRow(page, samples.roses).click();
  await capture('link-editor-refused-draft');
});

test('links that fail to load', async ({
  page,
  openApp,
  owner,
  capture,
  t,
}) => {
  await page.route(`${urls.api}/payables`, route => route.abort());
  await openApp(owner);
  await openTab(page, t('tabs.LinksFull'));
  await capture('links-loading');
  await getButton(page, t('actions.retry')).waitFor();
  await capture('links-error');
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('long link', async ({ page, openApp, owner, capture, t, language }) => {
    const { longName } = SAMPLES[language];
    await createPlainLink(owner, longName, 999999999, { taxPct: '0' });
    await openApp(owner);
    await openTab(page, t('tabs.LinksFull'));
    await getRow(page, longName).waitFor();
    await capture('links-small');
    await getRow(page, longName).click();
    await capture('link-detail-small');
    await getRow(page, t('links:editor.editTitle')).click();
    await capture('link-editor-small');
  });
});
