const {
  createEmail,
  createKeyedCharge,
  signInByApi,
} = require('../support/api');
const {
  getButton,
  getField,
  getVisibleText,
  openTab,
} = require('../support/app');
const { expect, test } = require('../support/fixtures');
const { readEmailedCode, waitForEmail } = require('../support/inbox');
const { chooseFile, getCustomerFilePath } = require('../support/people');

const MISSING_NAME_FILE = getCustomerFilePath('missing-name.csv');

async function openImport(page) {
  await openTab(page, 'Customers');
  await getButton(page, 'Import customers').click();
}

async function switchUser(page, email) {
  await page.evaluate(() => localStorage.removeItem('wasla.preview.session'));
  await page.reload();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Email me a code').click();
  await getField(page, '6-digit code').waitFor();
  await getField(page, '6-digit code').fill(await readEmailedCode(email));
}

test('acceptance 9: invited staff see only their own transactions, and no Team', async ({
  page,
  openApp,
  owner,
}) => {
  const [storeA] = (await owner.get('/me')).stores;
  const storeB = await owner.post('/stores', { name: 'Marina' });
  await createKeyedCharge(owner, { amountMinor: 11100, storeId: storeA.id });
  await createKeyedCharge(owner, { amountMinor: 22200, storeId: storeB.id });
  const email = createEmail('staff');

  await openApp(owner);
  await openTab(page, 'More');
  await getButton(page, /Team/).click();
  await getButton(page, 'Invite a member').click();
  await getField(page, 'Email').fill(email);
  await page.getByRole('checkbox', { name: storeA.name }).click();
  await getButton(page, 'Send invitation').click();
  await expect(getVisibleText(page, 'Invited', { exact: true })).toBeVisible();
  await waitForEmail(email, /Join Bloom & Bay/);
  await createKeyedCharge(await signInByApi(email), { amountMinor: 33300 });

  await switchUser(page, email);
  await openTab(page, 'Transactions');

  await expect(getButton(page, /AED 333\.00/)).toBeVisible();
  await expect(page.getByText(/111\.00|222\.00|666\.00/)).toHaveCount(0);
  await openTab(page, 'More');
  await expect(getButton(page, /Sign out/)).toBeVisible();
  await expect(getButton(page, /Team/)).toHaveCount(0);
});

test('acceptance 12: a CSV row without a name is skipped and reported', async ({
  page,
  openApp,
  owner,
}) => {
  await openApp(owner);
  await openImport(page);

  await chooseFile(page, getButton(page, /From a CSV file/), MISSING_NAME_FILE);

  for (const text of ['1 row skipped', 'Row 3', 'The name is missing.']) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
  await getButton(page, 'Done').click();
  await expect(getButton(page, /Layla|Sara|Yusuf/)).toHaveCount(3);
});

test('only the selected contacts are imported', async ({
  page,
  openApp,
  owner,
}) => {
  await openApp(owner);
  await openImport(page);

  await getButton(page, /From contacts/).click();
  await page.getByRole('checkbox', { name: /Omar Saleh/ }).click();
  await getButton(page, 'Import 1 contact').click();

  await expect(getVisibleText(page, '1 customer added')).toBeVisible();
  expect((await owner.get('/customers')).items).toMatchObject([
    { name: 'Omar Saleh', phone: '+966512345678' },
  ]);
});

test('denied contacts access offers a CSV file and settings', async ({
  page,
  openApp,
  owner,
}) => {
  await openApp(owner, { isContactsAccessGranted: false });
  await openImport(page);

  await getButton(page, /From contacts/).click();

  await expect(getButton(page, 'Open settings')).toBeVisible();
  await chooseFile(
    page,
    getButton(page, 'Import a CSV file'),
    MISSING_NAME_FILE,
  );
  await expect(getVisibleText(page, '3 customers added')).toBeVisible();
});

test('a customer is added, then deleted after confirmation', async ({
  page,
  openApp,
  owner,
}) => {
  await openApp(owner);
  await openTab(page, 'Customers');
  await getButton(page, 'Add customer').click();
  await getField(page, 'Name').fill('Layla Haddad');
  await getField(page, 'Phone').fill('٠٥٠١٢٣٤٥٦٧');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /\+971 50 123 4567.*Call/)).toBeVisible();

  await getButton(page, 'Edit customer').click();
  await getButton(page, 'Delete customer').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();

  await expect(getVisibleText(page, 'No customers yet')).toBeVisible();
});
