/** The states of an invoice's public page. */
const { expect } = require('@playwright/test');

const { createEmail } = require('./api');
const { fillCard, localizeUrl, pressPay } = require('./checkout');
const { urls } = require('./stack');

const DAY_MS = 24 * 60 * 60 * 1000;
const ATTACHMENT_SIZES = {
  'عرض سعر.pdf': 240 * 1024,
  'Floor plan of the main hall with the stage and forty tables.pdf':
    1600 * 1024,
};

function getPastDate(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString().slice(0, 10);
}

async function attachPdfs(page, owner, draft) {
  for (const [name, sizeBytes] of Object.entries(ATTACHMENT_SIZES)) {
    const buffer = Buffer.concat([Buffer.from('%PDF-1.7\n')], sizeBytes);
    await page.request.post(`${urls.api}/invoices/${draft.id}/attachments`, {
      headers: { Authorization: `Bearer ${owner.tokens.accessToken}` },
      multipart: { file: { name, mimeType: 'application/pdf', buffer } },
      failOnStatusCode: true,
    });
  }
}

async function visitInvoiceStates({
  page,
  language,
  owner,
  document,
  note,
  visit,
}) {
  const customer = await owner.post('/customers', {
    name: 'Marina Hotel',
    email: createEmail('hotel'),
  });
  const fields = { items: document.items, customerId: customer.id };

  const overdue = await owner.post('/invoices', {
    ...fields,
    issueDate: getPastDate(17),
    dueDate: getPastDate(3),
  });
  await attachPdfs(page, owner, overdue);
  await owner.post(`/invoices/${overdue.id}/send`);
  await page.goto(localizeUrl(overdue.url, language));
  await expect(page.locator('.notice.warning:visible')).toBeVisible();
  await fillCard(page);
  await visit('invoice-overdue-with-attachments');

  await owner.post(`/invoices/${overdue.id}/mark-paid`, { method: 'cash' });
  await page.reload();
  await visit('invoice-paid');

  const draft = await owner.post('/invoices', { ...fields, note });
  await owner.post(`/invoices/${draft.id}/send`);
  await page.goto(localizeUrl(draft.url, language));
  await fillCard(page);
  await visit('invoice');

  await page.route(/\/attempts\?/, route => route.abort());
  await pressPay(page);
  await expect(page.locator('#checking')).toBeVisible();
  await visit('checking');

  await page.unroute(/\/attempts\?/);
  await expect(page.locator('.status-icon.success')).toBeVisible();
  await visit('invoice-success');
}

module.exports = { visitInvoiceStates };
