const fs = require('node:fs/promises');

const { CARDS, createEmail, createKeyedCharge } = require('../support/api');
const {
  getButton,
  getField,
  getVisibleText,
  openTab,
  readPhone,
} = require('../support/app');
const { expect, test } = require('../support/fixtures');
const { waitForEmail } = require('../support/inbox');

const REFUNDS_URL = '**/transactions/*/refunds';

async function openTransaction(page, amountPattern) {
  await openTab(page, 'Transactions');
  await getButton(page, amountPattern).click();
}

async function enterPartialRefund(page, amount) {
  await getButton(page, 'Refund').click();
  await page.getByRole('radio', { name: 'Part of it' }).click();
  await getField(page, 'Amount to refund').fill(amount);
  await getButton(page, 'Item returned').click();
  await getButton(page, /^Refund( AED.*)?$/).click();
}

test('a filter changes the list, its totals and its export', async ({
  page,
  owner,
  openApp,
}) => {
  await createKeyedCharge(owner, { amountMinor: 40000, currency: 'USD' });
  await createKeyedCharge(owner, { currency: 'SAR', method: 'scanned' });
  await createKeyedCharge(owner, { cardNumber: CARDS.declined });
  await openApp(owner);
  await openTab(page, 'Transactions');
  await expect(getVisibleText(page, '1,566.93', { exact: true })).toBeVisible();

  await getButton(page, 'Filters').click();
  await getButton(page.getByRole('dialog'), 'Scanned card').click();
  await getButton(page, 'Show results').click();

  await expect(getVisibleText(page, '97.93', { exact: true })).toBeVisible();
  await expect(getButton(page, /SAR 100\.00/)).toBeVisible();
  await expect(getButton(page, /USD 400\.00/)).toBeHidden();

  const download = page.waitForEvent('download');
  await getButton(page, 'Export CSV').click();
  const csv = await fs.readFile(await (await download).path(), 'utf8');
  expect(csv.trim().split('\r\n').slice(1)).toEqual([
    expect.stringMatching(/Scanned card.*,SAR,100\.00,.*,AED,97\.93,/),
  ]);
});

test('a partial refund is recorded, and more than the rest is refused', async ({
  page,
  owner,
  openApp,
}) => {
  await createKeyedCharge(owner);
  await openApp(owner);
  await openTransaction(page, /AED 100\.00/);

  await enterPartialRefund(page, '50');
  await expect(page.getByRole('alertdialog')).toContainText(
    /Refund AED\s50\.00\?.*Fees aren't returned/,
  );
  await getButton(page, 'Yes, refund').click();
  await expect(getVisibleText(page, 'Part refunded')).toBeVisible();
  await expect(getVisibleText(page, '−50.00')).toBeVisible();

  await enterPartialRefund(page, '50.01');
  await expect(page.getByRole('alert')).toHaveText(
    'You can refund up to AED 50.00.',
  );
});

test('a refund whose response was lost is not repeated after a restart', async ({
  page,
  owner,
  openApp,
}) => {
  const { transaction } = await createKeyedCharge(owner);
  await page.route(REFUNDS_URL, async route => {
    if (route.request().method() !== 'POST') {
      return route.fallback();
    }
    await route.fetch();
    return route.abort();
  });
  await openApp(owner);
  await openTransaction(page, /AED 100\.00/);
  await enterPartialRefund(page, '25');
  await getButton(page, 'Yes, refund').click();
  await expect(getVisibleText(page, 'Checking…')).toBeVisible();

  await page.reload();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await openTransaction(page, /AED 100\.00/);
  await getButton(page, /Refund not confirmed yet/).click();

  await expect(getVisibleText(page, 'Refunded AED 25.00')).toBeVisible();
  await expect(getButton(page, /Refund not confirmed yet/)).toBeHidden();
  const refunds = await owner.get(`/transactions/${transaction.id}/refunds`);
  expect(refunds.items.map(refund => refund.amountMinor)).toEqual([2500]);
});

test('a receipt reaches the inbox and can be shared as a link', async ({
  page,
  owner,
  openApp,
}) => {
  const payerEmail = createEmail('payer');
  await createKeyedCharge(owner);
  await openApp(owner);
  await openTransaction(page, /AED 100\.00/);

  await getButton(page, 'Send receipt').click();
  await getField(page, "Customer's email").fill(payerEmail);
  await getButton(page, 'Send by email').click();

  const email = await waitForEmail(payerEmail, /receipt/i);
  expect(email.text).toContain('AED 100.00');
  await expect(getVisibleText(page, 'Sent', { exact: true })).toBeVisible();

  await getButton(page, 'Share receipt').click();
  const [share] = (await readPhone(page)).shares;
  const receiptPage = await page.request.get(share.message.match(/http\S+/)[0]);
  expect(await receiptPage.text()).toContain('100.00');
});

test('the sales summary opens on the dates chosen in the list', async ({
  page,
  owner,
  openApp,
}) => {
  await createKeyedCharge(owner);
  await openApp(owner);
  await openTab(page, 'Transactions');
  await getButton(page, /7 days/).click();
  await getButton(page, 'Yesterday').click();

  await getButton(page, 'Sales summary').click();

  await expect(
    getVisibleText(page, 'No payments on these dates'),
  ).toBeVisible();
});

test('a refund stored in the legacy format resumes from the transaction', async ({
  page,
  owner,
  openApp,
}) => {
  const { transaction } = await createKeyedCharge(owner);
  await page.addInitScript(id => {
    localStorage.setItem(
      `wasla.refundRequest.${id}`,
      JSON.stringify({
        idempotencyKey: id,
        body: { amountMinor: 700, reason: 'returned' },
      }),
    );
  }, transaction.id);
  await openApp(owner);
  await openTransaction(page, /100\.00/);

  await getButton(page, /Refund not confirmed yet/).click();

  await expect(getVisibleText(page, 'Net after refunds')).toBeVisible();
  const refunds = await owner.get(`/transactions/${transaction.id}/refunds`);
  expect(refunds.items).toMatchObject([{ amountMinor: 700 }]);
});
