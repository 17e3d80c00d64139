const { getButton, getVisibleText } = require('../support/app');
const { expect, test } = require('../support/fixtures');
const { urls } = require('../support/stack');

test('recovery', async ({ page, openApp, owner, capture, t }) => {
  // The Charge tab throws when it renders an account whose `stores` is null.
  await page.route(`${urls.api}/me`, async route => {
    const response = await route.fetch();
    const json = { ...(await response.json()), stores: null };
    await route.fulfill({ response, json });
  });
  await openApp(owner);
  await getVisibleText(page, t('recovery.message')).waitFor();
  await capture('recovery');

  await page.unroute(`${urls.api}/me`);
  await getButton(page, t('recovery.action')).click();
  await expect(getVisibleText(page, 'Bloom & Bay')).toBeVisible();
});
