const { createOwner } = require('../support/api');
const {
  getButton,
  getVisibleText,
  openTab,
  simulatePhone,
} = require('../support/app');
const { payOnPage } = require('../support/checkout');
const { expect, test } = require('../support/fixtures');
const { waitForEmail } = require('../support/inbox');
const {
  attachFiles,
  buildPdf,
  chooseCustomer,
  createCustomer,
  createDraft,
  createSentInvoice,
  openNewInvoice,
} = require('../support/invoices');
const { addItem } = require('../support/links');
const { urls } = require('../support/stack');

const DAY_MS = 24 * 60 * 60 * 1000;
const TALL_HEIGHT = 1700;
const LONG_NAME =
  'Al Futtaim Hospitality and Facilities Management Company LLC';

const getDate = dayCount =>
  new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
const pressRow = (page, text) =>
  getButton(page, new RegExp(`^${text}`)).click();

async function uploadPdf(owner, invoice, name) {
  const body = new FormData();
  body.append('file', new Blob([buildPdf(name).buffer]), name);
  await fetch(`${urls.api}/invoices/${invoice.id}/attachments`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${owner.tokens.accessToken}` },
    body,
  });
}

async function openInvoice(page, t, rowPattern) {
  await page.reload();
  await openTab(page, t('tabs.LinksFull'));
  await getButton(page, rowPattern).first().click();
  await getVisibleText(page, t('invoices:detail.facts')).waitFor();
}

test('invoice editor', async ({
  page,
  viewport,
  openApp,
  owner,
  capture,
  t,
}) => {
  await createCustomer(owner);
  await openApp(owner);
  await openNewInvoice(page, t);
  await capture('invoice-editor-empty');
  await getButton(page, t('invoices:send.action')).click();
  await capture('invoice-editor-invalid');

  await chooseCustomer(page, t, 'Marina Hotel');
  await addItem(page, t, { name: 'Lobby arrangement', price: '3000' });
  await addItem(page, t, { name: 'توصيل وتركيب', price: '500' });
  await pressRow(page, t('invoices:dates.due'));
  await capture('invoice-due-date');
  await page.getByRole('radio').nth(4).click();
  await pressRow(page, t('invoices:repeat.title'));
  await getButton(page, t('invoices:recurrence.monthly')).click();
  await getVisibleText(
    page,
    t('invoices:invoiceCount', { count: 12 }),
  ).waitFor();
  await capture('invoice-repeat');
  await getButton(page, t('invoices:repeat.endTypes.date')).click();
  await capture('invoice-repeat-end-date');
  await getButton(page, t('actions.apply')).click();
  await capture('invoice-editor');

  await attachFiles(page, t, [
    buildPdf('عرض سعر.pdf'),
    buildPdf('Floor plan.png'),
    buildPdf('Contract.pdf'),
    buildPdf('Catalogue.pdf', 11 * 1024 * 1024),
  ]);
  await getVisibleText(
    page,
    t('invoices:attachments.hint'),
  ).scrollIntoViewIfNeeded();
  await capture('invoice-attachments');
  let uploadCount = 0;
  await page.route('**/attachments?*', async route => {
    uploadCount += 1;
    if (uploadCount === 3) {
      await capture('invoice-attachments-uploading');
      return route.abort();
    }
    return route.continue();
  });
  await getButton(page, t('invoices:editor.save')).click();
  const retryButton = getButton(
    page,
    t('invoices:attachments.retry', { name: 'Contract.pdf' }),
  );
  await retryButton.waitFor();
  await capture('invoice-attachments-failed');
  await getButton(
    page,
    t('invoices:attachments.remove', { name: 'Floor plan.png' }),
  ).click();
  await retryButton.click();
  await getVisibleText(page, t('invoices:editor.saved'), {
    exact: true,
  }).waitFor();

  await simulatePhone(page, { isOnline: false });
  await page.setViewportSize({ ...viewport, height: TALL_HEIGHT });
  await capture('invoice-editor-offline');
  await page.setViewportSize(viewport);
  await simulatePhone(page, { isOnline: true });
  await getButton(page, t('invoices:send.start')).click();
  await capture('invoice-send-confirmation');
  await getButton(
    page.getByRole('alertdialog'),
    t('invoices:send.start'),
  ).click();
  await getVisibleText(page, 'INV-0001').first().waitFor();
  await capture('invoice-series');
  await getButton(page, /INV-0001/).click();
  await expect(getVisibleText(page, 'Contract.pdf')).toHaveCount(1);
  await capture('invoice-series-child');
});

test('invoice detail', async ({
  page,
  context,
  viewport,
  openApp,
  owner,
  capture,
  t,
}) => {
  const hotel = await createCustomer(owner);
  const draft = await createDraft(owner, hotel, {
    note: 'Thank you for your order.',
  });
  await uploadPdf(owner, draft, 'عرض سعر.pdf');
  await createSentInvoice(owner, await createCustomer(owner, 'نور للفعاليات'), {
    currency: 'USD',
    issueDate: getDate(-17),
    dueDate: getDate(-3),
  });
  await createSentInvoice(owner, await createCustomer(owner, 'Creek Offices'), {
    recurrence: 'monthly',
    recurrenceCount: 12,
    issueDate: getDate(-40),
    dueDate: getDate(-10),
  });
  await createSentInvoice(owner, await createCustomer(owner, LONG_NAME), {
    items: [{ name: LONG_NAME, unitMinor: 999999999 }],
    taxPct: '0',
  });
  await openApp(owner);
  await openTab(page, t('tabs.LinksFull'));
  await getVisibleText(page, t('invoices:totals.indicative')).waitFor();
  await capture('invoice-list');

  await openInvoice(page, t, /Marina Hotel/);
  await capture('invoice-draft');
  await getButton(page, t('links:preview.action')).click();
  await page.frameLocator('iframe').first().getByText('عرض سعر.pdf').waitFor();
  await capture('invoice-preview');
  await getButton(page, t('actions.back')).last().click();
  await getButton(page, t('invoices:send.action')).click();
  await getButton(page, t('invoices:send.confirm')).click();
  await getButton(page, t('invoices:markPaid.action')).waitFor();
  await capture('invoice-sent');
  const payerPage = await context.newPage();
  await payOnPage(payerPage, draft.url);
  await payerPage.close();
  await page.setViewportSize({ ...viewport, height: TALL_HEIGHT });
  await getVisibleText(page, t('invoices:detail.payments')).waitFor();
  await capture('invoice-paid');

  await openInvoice(page, t, /نور للفعاليات/);
  await capture('invoice-overdue');
  await page.setViewportSize(viewport);
  await getButton(page, t('invoices:markPaid.action')).click();
  await capture('invoice-mark-paid');
  await page.getByRole('dialog').getByRole('button').last().click();
  await getVisibleText(
    page,
    t('invoices:timeline.paid_by_bank_transfer'),
  ).waitFor();
  await capture('invoice-marked-paid');
  await getButton(page, t('invoices:markUnpaid.action')).click();
  await capture('invoice-mark-unpaid');
  await getButton(
    page.getByRole('alertdialog'),
    t('invoices:markUnpaid.action'),
  ).click();
  await getButton(page, t('invoices:markPaid.action')).waitFor();
  await getButton(page, t('invoices:resend.action')).scrollIntoViewIfNeeded();
  await capture('invoice-marked-unpaid');

  await page.setViewportSize({ width: 360, height: 640 });
  await openInvoice(page, t, /Al Futtaim/);
  await capture('invoice-long-small');
  await simulatePhone(page, { isOnline: false });
  await capture('invoice-offline-small');
  await simulatePhone(page, { isOnline: true });
  await getButton(page, t('invoices:detail.void')).click();
  await capture('invoice-void-confirmation');
  await getButton(
    page.getByRole('alertdialog'),
    t('links:void.invoice.confirm'),
  ).click();
  await getVisibleText(page, t('invoices:timeline.voided'), {
    exact: true,
  }).waitFor();
  await capture('invoice-void');
  await getButton(page, t('invoices:detail.duplicate')).click();
  await getButton(page, t('invoices:editor.save')).waitFor();
  await capture('invoice-duplicate-small');
});

test('invoice page and email', async ({ page, capture, language }) => {
  const owner = await createOwner();
  await owner.patch('/merchant', {
    taxNumber: '100123456700003',
    address: 'Al Wasl Road, Dubai',
  });
  const customer = await createCustomer(owner, 'Marina Hotel', {
    taxNumber: '100765432100003',
    address: 'Dubai Marina',
  });
  const draft = await createDraft(owner, customer, {
    language,
    note: 'Thank you for your order.',
  });
  await uploadPdf(owner, draft, 'عرض سعر.pdf');
  await owner.post(`/invoices/${draft.id}/send`);
  const longInvoice = await createSentInvoice(owner, customer, {
    language,
    issueDate: getDate(-17),
    dueDate: getDate(-3),
    items: Array.from({ length: 60 }, (_, index) => ({
      name:
        index % 2 ? `فلتر زيت ${2000 + index}` : `Rose stem no. ${index + 1}`,
      qty: index + 1,
      unitMinor: 1250,
    })),
  });
  const fullPage = { fullPage: true };

  await page.goto(`${draft.url}?lang=${language}`);
  await capture('invoice-page', page, fullPage);
  await page.goto(`${longInvoice.url}?lang=${language}`);
  await page.locator('summary').click();
  await capture('invoice-page-60-lines', page, fullPage);
  await page.goto('about:blank');
  await page.setContent((await waitForEmail(customer.email, /INV-0001/)).html);
  await capture('invoice-email', page, fullPage);
  await page.setContent((await waitForEmail(customer.email, /INV-0002/)).html);
  await capture('invoice-email-60-lines', page, fullPage);
});
