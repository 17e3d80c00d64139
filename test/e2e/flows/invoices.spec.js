const { createEmail } = require('../support/api');
const {
  getButton,
  getField,
  getVisibleText,
  openTab,
  simulatePhone,
} = require('../support/app');
const { expectPaymentSuccess, payOnPage } = require('../support/checkout');
const { expect, test } = require('../support/fixtures');
const { waitForEmail } = require('../support/inbox');
const {
  attachFiles,
  buildPdf,
  chooseCustomer,
  createCustomer,
  openNewInvoice,
} = require('../support/invoices');
const { addItem } = require('../support/links');

test('acceptance 7: an invoice is sent from the app and paid from its email, which cancels its reminders', async ({
  page,
  context,
  openApp,
  owner,
  t,
}) => {
  const email = createEmail('accounts');
  await openApp(owner);
  await openNewInvoice(page, t);
  await getButton(page, /Choose a customer/).click();
  await getButton(page, 'New customer').click();
  await getField(page, 'Name').fill('Marina Hotel');
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Save and choose').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await addItem(page, t, { name: 'Lobby flowers', price: '3500' });
  await getButton(page, /^Due date/).click();
  await page.getByRole('radio', { name: /^Next day/ }).click();
  await attachFiles(page, t, buildPdf('عرض سعر.pdf'));
  await getButton(page, 'Send').click();
  await getButton(page, 'Send invoice').click();
  await expect(page.getByRole('heading', { name: 'INV-0001' })).toBeVisible();
  await expect(getVisibleText(page, 'Scheduled')).toHaveCount(2);

  const { html } = await waitForEmail(email, /INV-0001/);
  const payerPage = await context.newPage();
  await payerPage.setContent(html);
  const url = await payerPage
    .getByRole('link', { name: 'View and pay' })
    .getAttribute('href');
  await payOnPage(payerPage, url);
  await expectPaymentSuccess(payerPage);
  const download = payerPage.waitForEvent('download');
  await payerPage.getByRole('link', { name: 'عرض سعر.pdf' }).click();
  expect((await download).suggestedFilename()).toBe('عرض سعر.pdf');

  await page.bringToFront();
  await expect(getVisibleText(page, 'Paid online')).toBeVisible();
  await expect(getVisibleText(page, 'Viewed by the customer')).toBeVisible();
  await expect(getVisibleText(page, 'Cancelled')).toHaveCount(2);
});

test("a customer's Invoice shortcut asks for their missing email in one tap", async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await owner.post('/customers', { name: 'Omar Saleh', phone: '0501234567' });
  await openApp(owner);
  await openTab(page, 'Customers');
  await getButton(page, /Omar Saleh/).click();
  await getButton(page, 'Invoice').click();

  await getButton(page, /No email yet/).click();
  await getField(page, 'Email').fill('omar@example.com');
  await getButton(page, t('customers:picker.save')).click();

  await expect(getButton(page, /Omar Saleh.*omar@example\.com/)).toBeVisible();
});

test('an invoice drafted offline syncs as one unsent draft', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await createCustomer(owner);
  await openApp(owner);
  await openNewInvoice(page, t);
  await chooseCustomer(page, t, 'Marina Hotel');
  await simulatePhone(page, { isOnline: false });
  await addItem(page, t, { name: 'Lobby flowers', price: '3500' });
  await expect(getButton(page, 'Send')).toBeDisabled();
  await getButton(page, 'Save draft').click();
  await expect(getVisibleText(page, t('links:draft.waiting'))).toBeVisible();

  await simulatePhone(page, { isOnline: true });

  await expect
    .poll(async () => (await owner.get('/invoices')).items)
    .toMatchObject([{ state: 'draft', amountMinor: 367500 }]);
});
