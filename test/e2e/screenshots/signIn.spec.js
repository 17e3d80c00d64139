const { createEmail } = require('../support/api');
const {
  getButton,
  getField,
  getVisibleText,
  simulatePhone,
} = require('../support/app');
const { test } = require('../support/fixtures');

test('sign-in', async ({ page, openApp, capture, t }) => {
  await openApp();
  await getButton(page, t('auth:sendCode')).waitFor();
  await capture('sign-in');

  await getField(page, t('auth:email')).fill('hind');
  await getButton(page, t('auth:sendCode')).click();
  await capture('sign-in-invalid');

  await getField(page, t('auth:email')).fill(createEmail('hind'));
  await getButton(page, t('auth:sendCode')).click();
  await getField(page, t('codeInput')).waitFor();
  await capture('sign-in-code');
  await getField(page, t('codeInput')).fill('123456');
  await page.getByRole('alert').waitFor();
  await capture('sign-in-wrong-code');

  await getButton(page, t('actions.back')).click();
  await simulatePhone(page, { isOnline: false });
  await page.route('**/auth/request-code', route => route.abort());
  await getButton(page, t('auth:sendCode')).click();
  await getVisibleText(page, t('errors.network')).waitFor();
  await capture('sign-in-offline');
});
