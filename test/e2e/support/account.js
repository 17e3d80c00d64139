/** Steps for onboarding, the processor's connect page and confirmation codes. */
const { getField, openTab } = require('./app');
const { readEmailedCode } = require('./inbox');

function getConnectPage(page) {
  return page.frameLocator('iframe[src*="/connect/"]');
}

/** Submits the sandbox's form. `outcome` is the processor status that it simulates. */
async function submitConnectPage(page, outcome = 'enabled') {
  const frame = getConnectPage(page);
  await frame.locator(`input[value="${outcome}"]`).check();
  const testIbanButton = frame.locator('#use-test-iban');
  if (await testIbanButton.isVisible()) {
    await testIbanButton.click();
  }
  await frame.locator('form > button').click();
}

/** Types the latest code that was emailed to `email`, once the screen asks for it. */
async function enterEmailedCode(page, t, email) {
  const field = getField(page, t('codeInput'));
  await field.waitFor();
  await field.fill(await readEmailedCode(email));
}

/** Opens the More tab, then its row `title`. */
async function openMoreRow(page, t, title) {
  await openTab(page, t('tabs.More'));
  await page.getByRole('button', { name: title }).click();
}

module.exports = {
  enterEmailedCode,
  getConnectPage,
  openMoreRow,
  submitConnectPage,
};
