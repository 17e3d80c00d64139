const { createEmail } = require('../support/api');
const { getButton, getField } = require('../support/app');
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
  await getField(page, t('codeInput')).fill('123456');
  await page.getByRole('alert').waitFor();
  await capture('sign-in-wrong-code');
});
