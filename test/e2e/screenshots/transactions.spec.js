const { CARDS, createKeyedCharge } = require('../support/api');
const {
  getButton,
  getField,
  getVisibleText,
  openTab,
  simulatePhone,
} = require('../support/app');
const { payOnPage } = require('../support/checkout');
const { test } = require('../support/fixtures');

const SMALL_PHONE = { width: 360, height: 640 };
const LONG_NAME = 'Abdulrahman bin Mohammed Al Maktoum Events and Weddings LLC';

const goBack = (page, t) => getButton(page, t('actions.back')).click();

async function scrollBy(page, distance) {
  await page.mouse.move(180, 420);
  await page.mouse.wheel(0, distance);
}

async function createLinkPayment(owner, context) {
  const link = await owner.post('/links', {
    title: 'Peony bouquet',
    currency: 'AED',
    items: [
      { name: 'Peony stems', qty: 2, unitMinor: 5000 },
      { name: 'Gift wrap', qty: 1, unitMinor: 2000 },
    ],
    discountType: 'pct',
    discountValue: '10',
    taxPct: '5',
    shippingRequired: true,
  });
  const payerPage = await context.newPage();
  await payOnPage(payerPage, link.url, { email: 'layla@example.com' });
  await payerPage.close();
}

/** The API cannot backdate payments, so the chart's earlier days are added to the response. */
async function addEarlierDays(route) {
  const totals = await (await route.fetch()).json();
  const [today] = totals.days;
  const earlierDays = Array.from({ length: 29 }, (_, index) => ({
    date: new Date(Date.parse(today.date) - (29 - index) * 86400000)
      .toISOString()
      .slice(0, 10),
    netMinor: Math.round((today.netMinor * (4 + ((index * 5) % 8))) / 10),
  }));
  await route.fulfill({ json: { ...totals, days: [...earlierDays, today] } });
}

test('list and summary', async ({ page, owner, openApp, capture, t }) => {
  const store = await owner.post('/stores', { name: 'Marina' });
  await openApp(owner);
  await openTab(page, t('tabs.Transactions'));
  await getButton(page, t('transactions:empty.action')).waitFor();
  await capture('transactions-empty');
  await getButton(page, t('transactions:summary.title')).click();
  await getVisibleText(page, t('transactions:summary.emptyTitle')).waitFor();
  await capture('summary-empty');

  for (const name of ['Sara Nasser', 'عمر صالح', 'Layla Haddad']) {
    const customer = await owner.post('/customers', {
      name,
      email: `customer${name.length}@example.com`,
    });
    await createKeyedCharge(owner, {
      amountMinor: name.length * 2000,
      customerId: customer.id,
      taxPct: '5',
      tipMinor: 500,
    });
  }
  await createKeyedCharge(owner, { cardNumber: CARDS.declined });
  const { transaction } = await createKeyedCharge(owner, {
    amountMinor: 8500,
    currency: 'USD',
    method: 'tap',
    storeId: store.id,
  });
  await owner.post(`/transactions/${transaction.id}/refunds`, {
    amountMinor: 2500,
  });
  await page.route('**/transactions/totals?from=*', addEarlierDays);
  await goBack(page, t);
  await getButton(page, /85\.00/).waitFor();
  await capture('transactions');
  const rangeLabel = t('transactions:filters.changeRange', { range: '' });
  await getButton(page, new RegExp(`^${rangeLabel}`)).click();
  await getButton(page, t('transactions:ranges.custom')).click();
  await capture('transactions-dates');
  await getButton(page, t('transactions:ranges.last30Days')).click();
  await page.waitForTimeout(500);
  await capture('transactions-30-days');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await getButton(page, t('transactions:summary.title')).click();
  await getVisibleText(page, t('transactions:summary.stores')).waitFor();
  await capture('summary');
  await scrollBy(page, 2000);
  await capture('summary-groups');
  await goBack(page, t);

  await getButton(page, t('transactions:filters.title')).click();
  await getButton(page, t('transactionStates.succeeded')).click();
  await capture('transactions-filters');
  await getButton(page, t('transactions:filters.showResults')).click();
  await getButton(page, t('actions.search')).click();
  await page.getByRole('searchbox').fill('layla');
  await getButton(page, /Sara Nasser/).waitFor({ state: 'hidden' });
  await capture('transactions-search');
  await page.getByRole('searchbox').fill('zebra');
  await getVisibleText(page, t('noResults.title')).waitFor();
  await capture('transactions-no-results');
});

test('small phone and failures', async ({
  page,
  owner,
  openApp,
  capture,
  t,
}) => {
  const customer = await owner.post('/customers', {
    name: LONG_NAME,
    email: 'events@example.com',
  });
  for (const amountMinor of [1500, 2500, 3500, 4500]) {
    await createKeyedCharge(owner, { amountMinor });
  }
  const { transaction } = await createKeyedCharge(owner, {
    amountMinor: 999999999,
    cardNumber: '5555555555554444',
    customerId: customer.id,
  });
  await owner.post(`/transactions/${transaction.id}/refunds`, {
    amountMinor: 123456789,
  });
  await page.setViewportSize(SMALL_PHONE);
  await page.route('**/transactions/totals*', route => route.abort());
  await openApp(owner);
  await openTab(page, t('tabs.Transactions'));
  await getVisibleText(page, t('transactions:totals.failed')).waitFor();
  await capture('transactions-totals-failed');

  await page.unrouteAll();
  await getButton(page, t('actions.retry')).click();
  await getVisibleText(page, t('transactions:totals.gross')).waitFor();
  await capture('transactions-small');
  await scrollBy(page, 330);
  await capture('transactions-small-scrolled');
  await getButton(page, /9,999,999\.99/).click();
  await getVisibleText(page, t('refunds:netAfterRefunds')).waitFor();
  await capture('transaction-small');
  await goBack(page, t);
  await getButton(page, t('transactions:summary.title')).click();
  await getVisibleText(page, t('transactions:summary.stores')).waitFor();
  await scrollBy(page, 2000);
  await capture('summary-small');
});

test('detail, receipts and refunds', async ({
  page,
  context,
  owner,
  openApp,
  capture,
  t,
}) => {
  await createLinkPayment(owner, context);
  await createKeyedCharge(owner, {
    amountMinor: 42000,
    cardNumber: CARDS.declined,
  });
  await createKeyedCharge(owner, {
    amountMinor: 9500,
    cardNumber: CARDS.challenge,
  });
  await openApp(owner);
  await openTab(page, t('tabs.Transactions'));
  for (const [name, amount] of [
    ['failed', /420\.00/],
    ['verifying', /95\.00/],
  ]) {
    await getButton(page, amount).click();
    await getVisibleText(page, t('transactions:detail.takenBy')).waitFor();
    await capture(`transaction-${name}`);
    await goBack(page, t);
  }

  await getButton(page, /113\.40/).click();
  await getVisibleText(page, /110\.41/).waitFor();
  await capture('transaction');
  await scrollBy(page, 2000);
  await capture('transaction-receipts');
  await getButton(page, t('receipts:sendToAnother')).click();
  await getButton(page, t('receipts:sendByEmail')).click();
  await capture('receipt-invalid-email');
  await getField(page, t('receipts:email')).fill('office@example.com');
  await getButton(page, t('receipts:sendByEmail')).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await capture('receipt-queued');
  await page.waitForTimeout(2500);

  await getButton(page, t('refunds:action')).click();
  await page.getByRole('radio', { name: t('refunds:partial') }).waitFor();
  await capture('refund');
  await page.getByRole('radio', { name: t('refunds:partial') }).click();
  await getField(page, t('refunds:amount')).fill('200');
  await getButton(page, t('refunds:action')).click();
  await capture('refund-invalid');
  await getField(page, t('refunds:amount')).fill('25');
  await getButton(page, t('refunds:reasons.returned')).click();
  await getButton(page, /25\.00/).click();
  await capture('refund-confirm');

  await page.route('**/transactions/*/refunds', route => route.abort());
  await getButton(page, t('refunds:confirm.action')).click();
  await getVisibleText(page, t('refunds:checking.title')).waitFor();
  await capture('refund-checking');
  await getButton(page, t('actions.retry')).waitFor();
  await capture('refund-unconfirmed');
  await page.unrouteAll();
  await getButton(page, t('actions.retry')).click();
  await getVisibleText(page, t('refunds:netAfterRefunds')).waitFor();
  await scrollBy(page, -2000);
  await capture('transaction-refunded');
  await simulatePhone(page, { isOnline: false });
  await page.waitForTimeout(2500);
  await capture('transaction-offline');
});

/** Rewrites responses, for outcomes that need a race or a failing mail server. */
function changeResponse(page, url, change) {
  return page.route(url, async route =>
    route.fulfill({ json: change(await (await route.fetch()).json()) }),
  );
}

test('rare outcomes', async ({ page, owner, openApp, capture, t }) => {
  const { transaction } = await createKeyedCharge(owner);
  const path = `/transactions/${transaction.id}`;
  await owner.post(`${path}/refunds`, {
    amountMinor: 2500,
    reason: 'returned',
  });
  await owner.post(`${path}/receipts`, { toEmail: 'layla@example.com' });
  const changeItems = fields => list => ({
    ...list,
    items: list.items.map(item => ({ ...item, ...fields })),
  });
  await changeResponse(
    page,
    `**${path}/refunds*`,
    changeItems({ state: 'pending' }),
  );
  await changeResponse(
    page,
    `**${path}/receipts`,
    changeItems({ status: 'failed' }),
  );
  await openApp(owner);
  await openTab(page, t('tabs.Transactions'));

  for (const [name, fields] of Object.entries({
    duplicate: { isDuplicate: true },
    late: { isLate: true, netMinor: null },
  })) {
    await changeResponse(page, `**${path}`, detail => ({
      ...detail,
      state: 'succeeded',
      refundedMinor: 0,
      ...fields,
    }));
    await getButton(page, /100\.00/).click();
    await getVisibleText(
      page,
      t(`transactions:banners.${name}.title`),
    ).waitFor();
    await capture(`transaction-${name}`);
    await goBack(page, t);
  }
  await getButton(page, /100\.00/).click();
  await getVisibleText(page, t('receipts:failedHint')).waitFor();
  await scrollBy(page, 2000);
  await capture('receipt-failed');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
