/** Steps in the invoice editor, and invoices arranged through the API. */
const { expect } = require('@playwright/test');

const { createEmail } = require('./api');
const { getButton, openTab } = require('./app');

const PDF_CONTENT = Buffer.from('%PDF-1.7\n%%EOF\n');

function buildPdf(name, sizeBytes = 240 * 1024) {
  const buffer = Buffer.concat([PDF_CONTENT], sizeBytes);
  return { name, mimeType: 'application/pdf', buffer };
}

function createCustomer(owner, name = 'Marina Hotel', fields) {
  const email = createEmail('accounts');
  return owner.post('/customers', { name, email, ...fields });
}

/** Creates a draft whose total is AED 3,675.00 unless `fields` change it. */
function createDraft(owner, customer, fields) {
  return owner.post('/invoices', {
    customerId: customer.id,
    items: [
      { name: 'Lobby arrangement', qty: 4, unitMinor: 75000 },
      { name: 'Delivery and set-up', qty: 1, unitMinor: 50000 },
    ],
    taxPct: '5',
    ...fields,
  });
}

async function createSentInvoice(owner, customer, fields) {
  const draft = await createDraft(owner, customer, fields);
  return owner.post(`/invoices/${draft.id}/send`);
}

async function openNewInvoice(page, t) {
  await openTab(page, t('tabs.LinksFull'));
  await getButton(page, t('links:create.action')).first().click();
  await getButton(page, new RegExp(t('links:create.invoiceHint'))).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function chooseCustomer(page, t, name) {
  await getButton(
    page,
    new RegExp(t('invoices:editor.chooseCustomer')),
  ).click();
  await getButton(page.getByRole('dialog'), new RegExp(name)).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function attachFiles(page, t, files) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, t('invoices:attachments.addFile')).click();
  await (await chooser).setFiles(files);
}

module.exports = {
  attachFiles,
  buildPdf,
  chooseCustomer,
  createCustomer,
  createDraft,
  createSentInvoice,
  openNewInvoice,
};
