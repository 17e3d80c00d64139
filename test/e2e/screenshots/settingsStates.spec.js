const { openMoreRow } = require('../support/account');
const {
  getButton,
  getField,
  getVisibleText,
  openTab,
  simulatePhone,
} = require('../support/app');
const { test } = require('../support/fixtures');
const { captureLoadStates } = require('../support/loadStates');

test('fees without data', async ({ page, owner, openApp, capture, t }) => {
  await openApp(owner);
  await openTab(page, t('tabs.More'));
  await captureLoadStates(
    { page, capture, t },
    {
      name: 'settings-fees',
      pathnames: ['/fees'],
      open: () => openMoreRow(page, t, t('settings:fees.title')),
    },
  );
});

test('deletion without its blockers', async ({
  page,
  owner,
  openApp,
  capture,
  t,
}) => {
  await page.route('**/merchant/deletion-blockers', route => route.abort());
  await openApp(owner);
  await openMoreRow(page, t, t('settings:deletion.title'));
  await getButton(page, t('actions.retry')).scrollIntoViewIfNeeded();
  await capture('deletion-error');
});

test('refused settings', async ({ page, owner, openApp, capture, t }) => {
  await openApp(owner);
  await openMoreRow(page, t, t('settings:profile.title'));
  await getField(page, t('settings:profile.taxNumber')).fill('12345');
  await getButton(page, t('actions.save')).click();
  await page.getByRole('alert').waitFor();
  await capture('settings-profile-invalid');

  await simulatePhone(page, { isOnline: false });
  await capture('settings-profile-offline');
  await getButton(page, t('actions.back')).click();
  await getVisibleText(page, t('discard.title')).waitFor();
  await capture('settings-discard');
});
