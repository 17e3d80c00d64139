/** The loading, error, offline and refused states of the screens that show payments. */
const { createKeyedCharge } = require('../support/api');
const {
  getButton,
  getVisibleText,
  openTab,
  simulatePhone,
} = require('../support/app');
const { createLink } = require('../support/checkout');
const { holdRequests, requestUnknownRecords } = require('../support/failures');
const { test } = require('../support/fixtures');
const { getRow, goOffline } = require('../support/links');
const { createMember } = require('../support/people');
const { urls } = require('../support/stack');

const goBack = (page, t) => getButton(page, t('actions.back')).click();

/** Captures the screen that `openScreen` opens while requests to `path` hang, then fail. */
async function captureFailedLoad({ page, capture, t }, name, path, openScreen) {
  const failRequests = await holdRequests(page, `${urls.api}${path}`);
  await openScreen();
  await capture(`${name}-loading`);
  failRequests();
  await getVisibleText(page, t('errors.title')).waitFor();
  await capture(`${name}-error`);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

test('failed transaction loads', async ({
  page,
  openApp,
  owner,
  capture,
  t,
}) => {
  const fixtures = { page, capture, t };
  await createKeyedCharge(owner);
  await openApp(owner);
  await getVisibleText(page, '100.00').waitFor();
  await captureFailedLoad(fixtures, 'transactions', '/transactions**', () =>
    openTab(page, t('tabs.Transactions')),
  );
  await getButton(page, t('actions.retry')).click();

  const openTransaction = () => getButton(page, /100\.00/).click();
  await captureFailedLoad(
    fixtures,
    'transaction',
    '/transactions/*',
    openTransaction,
  );
  await requestUnknownRecords(page, `${urls.api}/transactions/*`);
  await getButton(page, t('actions.retry')).click();
  await getVisibleText(page, t('errors.notFoundTitle')).waitFor();
  await capture('transaction-not-found');
  await goBack(page, t);

  await captureFailedLoad(fixtures, 'summary', '/transactions/summary*', () =>
    getButton(page, t('transactions:summary.title')).click(),
  );
});

test('transactions offline', async ({ page, openApp, owner, capture, t }) => {
  await createKeyedCharge(owner);
  await openApp(owner);
  await openTab(page, t('tabs.Transactions'));
  const rangeLabel = t('transactions:filters.changeRange', { range: '' });
  const rangeChip = getButton(page, new RegExp(`^${rangeLabel}`));
  await rangeChip.click();
  await getButton(page, t('transactions:ranges.yesterday')).click();
  await getVisibleText(page, t('transactions:emptyRange.title')).waitFor();
  await capture('transactions-empty-range');
  await getButton(page, t('transactions:emptyRange.action')).click();
  await getButton(page, /100\.00/).waitFor();

  await goOffline(page);
  await capture('transactions-offline');
  await getButton(page, /100\.00/).click();
  await capture('transaction-offline-uncached');
  await goBack(page, t);
  await rangeChip.click();
  await getButton(page, t('transactions:ranges.lastMonth')).click();
  await getVisibleText(page, t('offline.message')).waitFor();
  await capture('transactions-offline-uncached');
});

test('failed link loads', async ({ page, openApp, owner, capture, t }) => {
  const { title } = await createLink(owner);
  await openApp(owner, { isWebPageReachable: false });
  await openTab(page, t('tabs.LinksFull'));
  await captureFailedLoad({ page, capture, t }, 'link-detail', '/links/*', () =>
    getRow(page, title).click(),
  );
  await getButton(page, t('actions.retry')).click();
  await getButton(page, t('links:preview.action')).click();
  await getVisibleText(page, t('errors.title')).waitFor();
  await capture('link-preview-error');
  await goBack(page, t);

  await simulatePhone(page, { isOnline: false });
  await getRow(page, t('links:void.link.confirm')).scrollIntoViewIfNeeded();
  await capture('link-detail-offline');
});

test('failed payout loads', async ({ page, openApp, owner, capture, t }) => {
  const manager = await createMember(owner, {
    role: 'manager',
    allStores: true,
  });
  await openApp(manager);
  await openTab(page, t('tabs.More'));
  await captureFailedLoad({ page, capture, t }, 'payouts', '/payouts**', () =>
    getRow(page, t('payouts:title')).click(),
  );

  const { member } = await manager.get('/me');
  await owner.patch(`/members/${member.id}`, {
    role: 'staff',
    allStores: true,
  });
  await getButton(page, t('actions.retry')).click();
  await getVisibleText(page, t('errors.forbiddenTitle')).waitFor();
  await capture('payouts-forbidden');
});

test('interrupted refunds', async ({ page, openApp, owner, capture, t }) => {
  const { transaction } = await createKeyedCharge(owner);
  await openApp(owner);
  await openTab(page, t('tabs.Transactions'));
  await getButton(page, /100\.00/).click();
  await getButton(page, t('refunds:action')).click();
  await getButton(page, t('refunds:reasons.returned')).click();
  await simulatePhone(page, { isOnline: false });
  await capture('refund-offline');

  await simulatePhone(page, { isOnline: true });
  await page.route('**/transactions/*/refunds', route => route.abort());
  await getButton(page, /100\.00/).click();
  await getButton(page, t('refunds:confirm.action')).click();
  await getVisibleText(page, t('refunds:checking.title')).waitFor();
  await simulatePhone(page, { isOnline: false });
  await capture('refund-unconfirmed-offline');
  await goBack(page, t);
  await getRow(page, t('refunds:unconfirmed.title')).waitFor();
  await capture('transaction-refund-unconfirmed');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await owner.post(`/transactions/${transaction.id}/refunds`, {
    amountMinor: 10000,
  });
  await simulatePhone(page, { isOnline: true });
  await getRow(page, t('refunds:unconfirmed.title')).click();
  await getVisibleText(page, t('refunds:nothingLeft.title')).waitFor();
  await capture('refund-nothing-left');
});

test('a member without a store', async ({
  page,
  openApp,
  owner,
  capture,
  t,
}) => {
  await page.route(`${urls.api}/me`, async route => {
    const response = await route.fetch();
    const json = { ...(await response.json()), stores: [] };
    await route.fulfill({ response, json });
  });
  await openApp(owner);
  await getVisibleText(page, t('charge:noStore')).waitFor();
  await capture('charge-no-store');
});
