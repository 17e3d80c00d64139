const path = require('node:path');

const {
  enterEmailedCode,
  getConnectPage,
  openMoreRow,
  submitConnectPage,
} = require('../support/account');
const {
  createEmail,
  createKeyedCharge,
  createOwner,
  sendJson,
  signInByApi,
} = require('../support/api');
const {
  getButton,
  getField,
  getVisibleText,
  openTab,
  simulatePhone,
} = require('../support/app');
const { expect, test } = require('../support/fixtures');
const { urls } = require('../support/stack');

const LOGO_PATH = path.resolve(__dirname, '../../../server/dev/demo/logo.png');
const SMALL_PHONE = { width: 360, height: 640 };

async function pickLogo(page, t) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('settings:logo.add')).click();
  await (await fileChooser).setFiles(LOGO_PATH);
  await getButton(page, t('settings:logo.remove')).waitFor();
}

const goBack = (page, t) => getButton(page, t('actions.back')).click();

test('onboarding', async ({ page, openApp, capture, language, t }) => {
  await openApp(await signInByApi());
  await getButton(page, t('actions.continue')).click();
  await capture('onboarding-invalid');
  await getField(page, t('settings:profile.name')).fill('Bloom & Bay');
  await page.getByRole('radio', { name: t('settings:countries.SA') }).click();
  await pickLogo(page, t);
  await capture('onboarding-business');

  await getButton(page, t('actions.continue')).click();
  await getField(page, t('settings:profile.taxNumber')).fill('12345');
  await getButton(page, t('onboarding:create')).click();
  await page.getByRole('alert').waitFor();
  await capture('onboarding-money');

  await simulatePhone(page, { isOnline: false });
  await capture('onboarding-offline');
  await simulatePhone(page, { isOnline: true });

  await page.route('**/processor/connect', route => route.abort());
  await getField(page, t('settings:profile.taxNumber')).fill('310122393500003');
  await getButton(page, t('onboarding:create')).click();
  await getVisibleText(page, t('onboarding:connect.failedTitle')).waitFor();
  await capture('connect-failed');
  await page.unrouteAll();
  await getButton(page, t('actions.retry')).click();
  await getConnectPage(page).locator('#iban').waitFor();
  await capture('connect-page');

  for (const status of ['pending', 'restricted']) {
    await submitConnectPage(page, status);
    const action = getButton(page, t(`onboarding:processor.${status}.action`));
    await action.waitFor();
    await capture(`connect-${status}`);
    await action.click();
  }
  await getButton(page, t('onboarding:connect.later')).click();
  await openTab(page, t('tabs.More'));
  await capture('more-setup-unfinished');

  await page.goto(`${urls.api}/processor/return?lang=${language}`);
  await capture('connect-return-page');
});

test('settings', async ({ page, owner, openApp, capture, t }) => {
  await openApp(owner);
  await openTab(page, t('tabs.More'));
  await capture('more');

  await openMoreRow(page, t, t('settings:branding.title'));
  await pickLogo(page, t);
  await page
    .getByRole('radio', { name: t('settings:branding.colors.forest') })
    .click();
  await capture('settings-branding');
  await getButton(page, t('actions.save')).click();
  await getVisibleText(page, t('settings:saved'), { exact: true }).waitFor();
  await getVisibleText(page, t('settings:saved'), { exact: true }).waitFor({
    state: 'hidden',
  });

  for (const [name, titleKey] of Object.entries({
    profile: 'settings:profile.title',
    tax: 'settings:tax.title',
    reminders: 'settings:reminders.title',
    fees: 'settings:fees.title',
    processor: 'onboarding:processor.title',
  })) {
    await openMoreRow(page, t, t(titleKey));
    await capture(`settings-${name}`);
    await goBack(page, t);
  }
  for (const name of ['name', 'language']) {
    await openMoreRow(page, t, t(`settings:you.${name}`));
    await capture(`settings-${name}`);
    await getButton(page, t('actions.close')).click();
  }

  await openMoreRow(page, t, t('settings:deletion.title'));
  await getVisibleText(page, t('settings:deletion.nothingPending')).waitFor();
  await capture('deletion');
  await getButton(page, t('auth:sendCode')).click();
  await enterEmailedCode(page, t, owner.email);
  await capture('deletion-code');
});

test('More for staff', async ({ page, openApp, capture, t }) => {
  const owner = await createOwner({
    name: 'Al Noor International Flowers, Gifts and Event Styling L.L.C.',
  });
  const email = createEmail('staff');
  await owner.post('/members', { email, role: 'staff', allStores: true });
  await page.setViewportSize(SMALL_PHONE);
  await openApp(await signInByApi(email));
  await openTab(page, t('tabs.More'));
  await capture('more-staff-small');

  for (const [name, titleKey] of Object.entries({
    'sign-out': 'actions.signOut',
    leave: 'settings:leave.action',
    'delete-login': 'settings:deletion.title',
  })) {
    await openMoreRow(page, t, t(titleKey));
    await capture(`more-${name}`);
    await getButton(page, t('actions.cancel')).click();
  }
  await simulatePhone(page, { isOnline: false });
  await capture('more-offline');
});

test('bank account', async ({ page, owner, openApp, capture, t }) => {
  await openApp(owner);
  await openMoreRow(page, t, t('payouts:title'));
  await getVisibleText(page, t('payouts:empty.title')).waitFor();
  await capture('payouts-empty');
  await getButton(page, t('actions.back')).click();
  await getButton(page, t('payouts:bank.title')).click();
  await getVisibleText(page, t('payouts:bank.emptyMessage')).waitFor();
  await capture('bank-empty');

  await getButton(page, t('payouts:bank.add')).click();
  await getButton(page, t('payouts:bank.formats.swift')).click();
  await capture('bank-editor-swift');
  await getButton(page, t('payouts:bank.formats.iban')).click();
  await getField(page, t('payouts:bank.iban')).fill('AE07 0331');
  await getButton(page, t('actions.continue')).click();
  await page.getByRole('alert').waitFor();
  await capture('bank-editor-invalid');

  await getField(page, t('payouts:bank.iban')).fill('AE070331234567890123456');
  await getButton(page, t('actions.continue')).click();
  await enterEmailedCode(page, t, owner.email);
  await capture('bank-code');
  await getButton(page, t('payouts:bank.confirm')).click();
  await getButton(page, t('payouts:bank.change')).waitFor();
  await capture('bank-account');
});

/** Takes three payments and a refund, and returns the payout that covers them. */
async function createPayout(owner) {
  const { transaction } = await createKeyedCharge(owner, {
    amountMinor: 950000000,
  });
  await createKeyedCharge(owner, { amountMinor: 8500, currency: 'USD' });
  await createKeyedCharge(owner, { amountMinor: 42000, currency: 'SAR' });
  await owner.post(`/transactions/${transaction.id}/refunds`, {
    amountMinor: 18000,
    reason: 'returned',
  });
  await sendJson('POST', `${urls.sandbox}/sandbox/settle`);
  await expect
    .poll(() => owner.get('/merchant/deletion-blockers'))
    .toMatchObject({ awaitingPayoutCount: 0, unpaidPayoutCount: 1 });
  return (await owner.get('/payouts')).items[0];
}

/** Later states take days at the sandbox, so the responses get one payout in each of them. */
async function addEarlierPayouts(page, payout) {
  const earlierPayouts = [
    { state: 'in_transit', amountMinor: 418260 },
    { state: 'paid', amountMinor: -18000 },
    { state: 'failed', amountMinor: 236415, failureCode: 'account_closed' },
    { state: 'paid', amountMinor: 507930 },
  ].map((fields, index) => {
    const date = new Date(payout.expectedAt);
    date.setUTCDate(date.getUTCDate() - index - 1);
    const expectedAt = date.toISOString().slice(0, 10);
    return { ...payout, ...fields, id: `earlier-${index}`, expectedAt };
  });
  const changesByPath = {
    '/payouts': { items: [payout, ...earlierPayouts] },
    '/payouts/summary': {
      nextPayout: earlierPayouts[0],
      upcomingMinor: payout.amountMinor + earlierPayouts[0].amountMinor,
      failedCount: 1,
    },
    [`/payouts/${payout.id}`]: {
      payout: { ...payout, state: 'failed', failureCode: 'account_closed' },
    },
  };
  await page.route(
    url => url.pathname in changesByPath,
    async route => {
      const response = await route.fetch();
      const changes = changesByPath[new URL(response.url()).pathname];
      const json = { ...(await response.json()), ...changes };
      await route.fulfill({ response, json });
    },
  );
}

test('payouts', async ({ page, owner, openApp, capture, t }) => {
  const payout = await createPayout(owner);
  const row = page.getByRole('button', { name: t('payouts:states.pending') });
  await openApp(owner);
  await openMoreRow(page, t, t('payouts:title'));
  await row.click();
  await getVisibleText(page, t('payouts:detail.fees')).waitFor();
  await capture('payout-detail');
  await goBack(page, t);
  await goBack(page, t);

  await openMoreRow(page, t, t('settings:deletion.title'));
  await getVisibleText(page, t('settings:deletion.pendingTitle')).waitFor();
  await capture('deletion-blocked');
  await goBack(page, t);

  await addEarlierPayouts(page, payout);
  await openMoreRow(page, t, t('payouts:title'));
  await getVisibleText(page, t('payouts:failed.title')).waitFor();
  await capture('payouts');
  await page.setViewportSize(SMALL_PHONE);
  await capture('payouts-small');
  await row.click();
  await getVisibleText(page, t('payouts:detail.fees')).waitFor();
  await capture('payout-failed-small');
});
