const {
  getButton,
  getField,
  getVisibleText,
  openTab,
} = require('../support/app');
const {
  getStatusHeading,
  scanQrCode,
  startCharge,
} = require('../support/charge');
const { payOnPage } = require('../support/checkout');
const { test } = require('../support/fixtures');
const { addItem, submitSheet } = require('../support/links');
const { createMember } = require('../support/people');

test("a driver's day", async ({
  page,
  context,
  openApp,
  owner,
  capture,
  t,
}) => {
  const { stores } = await owner.get('/me');
  const storeIds = [stores[0].id];
  await openApp(await createMember(owner, { role: 'staff', storeIds }));
  await startCharge(page, t, '145', 'qr');
  await payOnPage(await context.newPage(), await scanQrCode(page, t));
  await getStatusHeading(page, t, 'paid').waitFor();
  await capture('driver-result');
  await getButton(page, t('charge:result.addNote')).click();
  await getField(page, t('notes:field')).fill('Villa 12');
  await submitSheet(page, t('notes:save'));
  await getButton(page, t('charge:newCharge')).click();

  await getButton(page, /152\.25/).click();
  await getVisibleText(page, t('transactions:summary.inGross')).waitFor();
  await capture('driver-summary');
  await getButton(page, t('actions.back')).click();

  await openTab(page, t('tabs.Transactions'));
  await getButton(page, /152\.25/).click();
  await getVisibleText(page, 'Villa 12').waitFor();
  await capture('driver-transaction');
  await getButton(page, t('actions.back')).click();

  await openTab(page, t('tabs.LinksFull'));
  await getButton(page, t('links:empty.link.action')).waitFor();
  await capture('driver-links-empty');
  await getButton(page, t('links:empty.link.action')).click();
  await addItem(page, t, { name: 'Delivery', price: '35' });
  await getButton(page, t('links:editor.saveAndShare')).click();
  await getVisibleText(page, t('links:detail.noPayments')).waitFor();
  await getButton(page, t('actions.back')).click();
  await capture('driver-links');
});
