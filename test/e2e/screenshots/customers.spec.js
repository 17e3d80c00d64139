const { createKeyedCharge } = require('../support/api');
const {
  getButton,
  getField,
  getVisibleText,
  openTab,
  simulatePhone,
} = require('../support/app');
const { test } = require('../support/fixtures');
const { captureLoadStates } = require('../support/loadStates');
const { chooseFile, getCustomerFilePath } = require('../support/people');

const LONG_NAME = 'Al Noor International Events and Hospitality Management LLC';

function getRow(page, text) {
  return page.getByRole('button', { name: text });
}

test('customers', async ({ page, openApp, owner, capture, t }) => {
  await openApp(owner);
  await openTab(page, t('tabs.Customers'));
  await getButton(page, t('customers:add')).waitFor();
  await capture('customers-empty');

  const layla = await owner.post('/customers', {
    name: 'Layla Haddad',
    email: 'layla@example.com',
    phone: '0501234567',
    notes: 'Prefers peonies. Leave with reception before 5 PM.',
  });
  const company = await owner.post('/customers', {
    name: LONG_NAME,
    email: 'accounts.payable.department@alnoor-international.example.com',
    address: 'Office 1204, Marina Plaza, Dubai',
    taxNumber: '100123456700003',
  });
  await owner.post('/customers', { name: 'سارة ناصر', phone: '0559876543' });
  await owner.post('/customers', { name: 'Yusuf Karim' });
  await createKeyedCharge(owner, { customerId: layla.id, amountMinor: 25200 });
  await createKeyedCharge(owner, { customerId: layla.id, currency: 'USD' });
  await createKeyedCharge(owner, {
    customerId: company.id,
    amountMinor: 999999999,
  });

  await getButton(page, t('customers:add')).click();
  await capture('customer-new');
  await getField(page, t('customers:fields.name')).fill('Omar Saleh');
  await getField(page, t('customers:fields.email')).fill(layla.email);
  await getButton(page, t('actions.save')).click();
  await page.getByRole('alert').waitFor();
  await capture('customer-duplicate-email');
  await getField(page, t('customers:fields.email')).fill('omar@example.com');
  await getButton(page, t('actions.save')).click();
  await getVisibleText(page, t('customers:detail.noPaymentsMessage')).waitFor();
  await getVisibleText(page, t('customers:saved')).waitFor({ state: 'hidden' });
  await capture('customer-no-payments');

  await getButton(page, t('actions.back')).click();
  await getRow(page, layla.name).waitFor();
  await capture('customers');
  await getRow(page, layla.name).click();
  await getVisibleText(page, '252.00').waitFor();
  await capture('customer');

  await getButton(page, t('customers:edit')).click();
  await capture('customer-edit');
  await getButton(page, t('customers:delete.action')).click();
  await capture('customer-delete');
  await getButton(page, t('actions.cancel')).click();
  await simulatePhone(page, { isOnline: false });
  await capture('customer-edit-offline');
  await simulatePhone(page, { isOnline: true });
  await getButton(page, t('actions.back')).click();
  await getButton(page, t('actions.back')).click();

  await page.setViewportSize({ width: 360, height: 640 });
  await getRow(page, LONG_NAME).click();
  await getVisibleText(page, company.taxNumber).waitFor();
  await capture('customer-small');
  await getButton(page, t('actions.back')).click();
  await page.getByRole('searchbox').fill('Noura');
  await getVisibleText(page, t('customers:noMatches')).waitFor();
  await capture('customers-no-matches-small');
});

test('customer and store pickers', async ({
  page,
  openApp,
  owner,
  capture,
  t,
}) => {
  await owner.post('/stores', { name: 'Marina Mall' });
  await owner.post('/customers', { name: 'سارة ناصر', phone: '0559876543' });
  await owner.post('/customers', {
    name: 'Layla Haddad',
    email: 'layla@example.com',
  });
  await openApp(owner);
  await getButton(page, t('charge:changeStore', { name: 'Jumeirah' })).click();
  await capture('store-picker');
  await page.getByRole('radio', { name: 'Marina Mall' }).click();

  await openTab(page, t('tabs.Customers'));
  await getRow(page, 'Layla Haddad').click();
  await getButton(page, t('customers:detail.charge')).click();
  await getButton(page, 'Layla Haddad').click();
  await getVisibleText(page, '+971 55 987 6543').last().waitFor();
  await capture('customer-picker');

  await getField(page, t('customers:search')).fill('Noura');
  await getVisibleText(page, t('customers:picker.empty')).waitFor();
  await capture('customer-picker-no-matches');
  await getButton(page.getByRole('dialog'), t('customers:new')).click();
  await capture('customer-picker-new');
  await getButton(page, t('customers:picker.save')).click();
  await getButton(page, 'Noura').waitFor();
});

test('customer import', async ({ page, openApp, owner, capture, t }) => {
  await openApp(owner, { isContactsAccessGranted: false });
  await openTab(page, t('tabs.Customers'));
  await getButton(page, t('customers:import.title')).click();
  await capture('import');

  await getRow(page, t('customers:import.contacts')).click();
  await getButton(page, t('customers:contacts.useCsv')).waitFor();
  await capture('import-contacts-denied');
  await getButton(page, t('actions.back')).click();

  await simulatePhone(page, { isContactsAccessGranted: true });
  await getRow(page, t('customers:import.contacts')).click();
  await page.getByRole('checkbox').first().click();
  await capture('import-contacts');
  await page.getByRole('searchbox').fill('Noura');
  await getVisibleText(page, t('noResults.title')).waitFor();
  await capture('import-contacts-no-matches');
  await getButton(page, t('actions.back')).click();

  const fileRow = getRow(page, t('customers:import.csv'));
  await chooseFile(page, fileRow, {
    name: 'customers.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('name,email\nZoë,zoe@example.com', 'latin1'),
  });
  await getVisibleText(page, t('customers:import.refused')).waitFor();
  await capture('import-refused');

  const heldRoute = new Promise(resolve =>
    page.route('**/customers/import', resolve, { times: 1 }),
  );
  await chooseFile(page, fileRow, getCustomerFilePath('missing-name.csv'));
  await capture('import-progress');
  await getButton(page, t('actions.back')).click();
  await capture('customers-import-running');
  await (await heldRoute).abort();
  await getRow(page, t('customers:job.failed.message')).waitFor();
  await capture('customers-import-failed');
  await getRow(page, t('customers:job.failed.message')).click();
  await getRow(page, t('customers:import.interrupted')).waitFor();
  await capture('import-interrupted');

  const heldRetry = new Promise(resolve =>
    page.route('**/customers/import', resolve, { times: 1 }),
  );
  await getRow(page, t('customers:import.interrupted')).click();
  await getButton(page, t('actions.back')).click();
  await (await heldRetry).continue();
  await getRow(page, t('customers:job.finished.title')).waitFor();
  await capture('customers-import-finished');
  await getRow(page, t('customers:job.finished.title')).click();
  await getButton(page, t('actions.done')).waitFor();
  await capture('import-report');

  await getButton(page, t('customers:report.restart')).click();
  await chooseFile(page, fileRow, {
    name: 'customers.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(`name,email\n${LONG_NAME},accounts\n,zoe@example.com`),
  });
  await getVisibleText(page, t('customers:report.nothingTitle')).waitFor();
  await capture('import-report-nothing');
  await getButton(page, t('customers:report.restart')).click();
  await simulatePhone(page, { isOnline: false });
  await capture('import-offline');
});

test('customers without data', async ({ page, openApp, owner, capture, t }) => {
  const layla = await owner.post('/customers', {
    name: 'Layla Haddad',
    phone: '0501234567',
  });
  const omar = await owner.post('/customers', { name: 'Omar Saleh' });
  await openApp(owner);
  await page.getByRole('tab', { name: t('tabs.Customers') }).waitFor();
  await captureLoadStates(
    { page, capture, t },
    {
      name: 'customers',
      pathnames: ['/customers'],
      open: () => openTab(page, t('tabs.Customers')),
    },
  );
  await getRow(page, layla.name).waitFor();
  await captureLoadStates(
    { page, capture, t },
    {
      name: 'customer',
      pathnames: [`/customers/${layla.id}`, '/transactions'],
      open: () => getRow(page, layla.name).click(),
    },
  );
  await getButton(page, t('actions.back')).click();

  await page.route(
    `**/customers/${omar.id}`,
    async route => {
      await owner.delete(`/customers/${omar.id}`);
      await route.continue();
    },
    { times: 1 },
  );
  await getRow(page, omar.name).click();
  await getVisibleText(page, t('errors.notFoundTitle')).waitFor();
  await capture('customer-not-found');
});

test('customer picker without data', async ({
  page,
  openApp,
  owner,
  capture,
  t,
}) => {
  await openApp(owner);
  const customerChip = getButton(page, t('charge:customer'));
  await customerChip.waitFor();
  await captureLoadStates(
    { page, capture, t },
    {
      name: 'customer-picker',
      pathnames: ['/customers'],
      open: () => customerChip.click(),
    },
  );
  await getVisibleText(page, t('customers:empty.title')).waitFor();
  await capture('customer-picker-empty');
});
