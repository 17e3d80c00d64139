const {
  enterEmailedCode,
  openMoreRow,
  submitConnectPage,
} = require('../support/account');
const { createEmail, setProcessorStatus } = require('../support/api');
const {
  getButton,
  getField,
  getVisibleText,
  openTab,
} = require('../support/app');
const { expect, test } = require('../support/fixtures');

const CHARGE_BUTTON_NAME = /^Charge AED/;

test('acceptance 1: a new user onboards, connects the processor and can charge', async ({
  page,
  openApp,
  t,
}) => {
  const email = createEmail();
  await openApp();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Email me a code').click();
  await enterEmailedCode(page, t, email);

  await getField(page, 'Business name').fill('Bloom & Bay');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Create my business').click();
  await submitConnectPage(page);

  await getButton(page, '5').click();
  await expect(getButton(page, CHARGE_BUTTON_NAME)).toBeEnabled();
  await expect(getVisibleText(page, 'Finish account setup')).toHaveCount(0);
  for (const [tab, emptyTitle] of [
    ['Links', t('links:empty.all.title')],
    ['Transactions', t('transactions:empty.title')],
    ['Customers', t('customers:empty.title')],
  ]) {
    await openTab(page, tab);
    await expect(getVisibleText(page, emptyTitle)).toBeVisible();
  }
});

test('Charge is blocked until the owner finishes account setup', async ({
  page,
  owner,
  openApp,
}) => {
  await setProcessorStatus(owner, 'restricted');
  await openApp(owner);
  await getButton(page, '5').click();
  await expect(getButton(page, CHARGE_BUTTON_NAME)).toBeDisabled();

  await getButton(page, /Finish account setup/).click();
  await submitConnectPage(page);

  await expect(getButton(page, CHARGE_BUTTON_NAME)).toBeEnabled();
});

test('the owner changes the bank account with an emailed code', async ({
  page,
  owner,
  openApp,
  t,
}) => {
  await openApp(owner);
  await openMoreRow(page, t, 'Bank account');
  await getButton(page, 'Add bank account').click();
  await getField(page, 'IBAN').fill('AE07 0331 2345 6789 0123 457');
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText("isn't valid");

  await getField(page, 'IBAN').fill('AE07 0331 2345 6789 0123 456');
  await getButton(page, 'Continue').click();
  await enterEmailedCode(page, t, owner.email);
  await getButton(page, 'Save bank account').click();

  await expect(getButton(page, 'Change bank account')).toBeVisible();
  await expect(getVisibleText(page, '•••• 3456')).toBeVisible();
});

test('the owner exports the transactions and deletes the business', async ({
  page,
  owner,
  openApp,
  t,
}) => {
  await openApp(owner);
  await openMoreRow(page, t, 'Delete account');
  const download = page.waitForEvent('download');
  await getButton(page, 'Export transactions').click();
  expect((await download).suggestedFilename()).toBe('transactions.csv');

  await getButton(page, 'Email me a code').click();
  await enterEmailedCode(page, t, owner.email);
  await getButton(page, 'Delete everything').click();

  await expect(getField(page, 'Email')).toBeVisible();
  await expect(owner.get('/me')).rejects.toThrow('returned 401');
});
