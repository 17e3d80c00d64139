const {
  getButton,
  getField,
  getVisibleText,
  openTab,
  readPhone,
} = require('../support/app');
const { createLink, payOnPage } = require('../support/checkout');
const { expect, test } = require('../support/fixtures');
const {
  addItem,
  fillBouquetLink,
  getRow,
  goOffline,
  goOnline,
  openLinkEditor,
  submitSheet,
  swipeRow,
} = require('../support/links');
const { urls } = require('../support/stack');

async function waitForSharedUrl(page) {
  await expect.poll(async () => (await readPhone(page)).shares).toHaveLength(1);
  const [{ message }] = (await readPhone(page)).shares;
  return message.split('\n').pop();
}

async function dropResponse(route) {
  await route.fetch();
  await route.abort();
}

async function listLinks(user) {
  return (await user.get('/links')).items;
}

test('acceptance 2: a link with two items, a discount and tax totals AED 113.40 and opens the share sheet', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await openApp(owner);
  await openLinkEditor(page, t);
  await fillBouquetLink(page, t);
  await expect(getVisibleText(page, 'AED 113.40')).toBeVisible();

  await getButton(page, 'Save & share').click();

  const url = await waitForSharedUrl(page);
  expect(await listLinks(owner)).toMatchObject([{ url, amountMinor: 11340 }]);
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
});

test('acceptance 3: a paid link shows its transaction with a fee of 0.57 + 1.00 and the network cost', async ({
  page,
  context,
  openApp,
  owner,
}) => {
  const link = await createLink(owner);
  await openApp(owner);
  await openTab(page, 'Links & Invoices');
  await getRow(page, 'Peony bouquet').click();
  await expect(getVisibleText(page, 'No payments yet')).toBeVisible();

  await payOnPage(await context.newPage(), link.url, {
    email: 'layla@example.com',
  });

  await expect(getVisibleText(page, '1 payment')).toBeVisible();
  expect(await listLinks(owner)).toMatchObject([{ state: 'paid' }]);
  await getRow(page, /layla/i).click();
  await expect(getVisibleText(page, 'Fee (0.57 + 1.00)')).toBeVisible();
  await expect(
    getVisibleText(page, 'Network cost').locator('../..'),
  ).toHaveText(/−\d+\.\d\d$/);
  await expect
    .poll(async () => (await readPhone(page)).alerts)
    .toMatchObject([{ title: 'You got paid AED\u00A0113.40' }]);
});

test('acceptance 10: offline, lists come from the cache, charging is disabled and a draft link syncs once', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await createLink(owner);
  await openApp(owner);
  await openTab(page, 'Links & Invoices');
  await page.waitForFunction(() =>
    localStorage.getItem('wasla.queryCache')?.includes('Peony bouquet'),
  );
  await goOffline(page);
  await page.reload();

  await getButton(page, '5').click();
  await expect(getButton(page, /^Charge /)).toBeDisabled();
  await openTab(page, 'Links & Invoices');
  await expect(getRow(page, 'Peony bouquet')).toBeVisible();
  await expect(
    page.getByRole('alert').filter({ hasText: /Offline$/ }),
  ).toBeVisible();

  await openLinkEditor(page, t);
  await addItem(page, t, { name: 'Birthday roses', price: '200' });
  await getButton(page, 'Save draft').click();
  await expect(getRow(page, 'Birthday roses')).toBeVisible();
  await page.reload();
  await openTab(page, 'Links & Invoices');
  await expect(getRow(page, 'Birthday roses')).toContainText(
    'Syncs when online',
  );

  await goOnline(page);

  await expect(getRow(page, /Birthday roses.*Active/)).toBeVisible();
  await expect(getRow(page, 'Birthday roses')).toHaveCount(1);
  expect(await listLinks(owner)).toMatchObject([
    { title: 'Birthday roses', state: 'active', amountMinor: 21000 },
    { title: 'Peony bouquet' },
  ]);
  expect((await readPhone(page)).shares).toEqual([]);
});

test('a save whose response is lost ends as one link', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await openApp(owner);
  await openLinkEditor(page, t);
  await addItem(page, t, { name: 'Birthday roses', price: '200' });
  await page.route(`${urls.api}/links`, dropResponse, { times: 1 });

  await getButton(page, 'Save & share').click();

  await expect(getVisibleText(page, 'Your draft has synced')).toBeVisible();
  await expect(getRow(page, 'Birthday roses')).toHaveCount(1);
  expect(await listLinks(owner)).toHaveLength(1);
});

test('an edit of a draft reaches the link that its lost request created', async ({
  page,
  openApp,
  owner,
  t,
}) => {
  await openApp(owner);
  await openLinkEditor(page, t);
  await addItem(page, t, { name: 'Birthday roses', price: '200' });
  await page.route(`${urls.api}/links`, dropResponse);
  await getButton(page, 'Save & share').click();
  await getRow(page, /Birthday roses.*Draft/).click();
  await goOffline(page);
  await getButton(page, 'One more: Birthday roses').click();
  await getButton(page, 'Save draft').click();
  await expect(getRow(page, /AED 420.00.*Draft/)).toBeVisible();

  await page.unroute(`${urls.api}/links`);
  await goOnline(page);

  await expect(getRow(page, /AED 420.00.*Active/)).toBeVisible();
  expect(await listLinks(owner)).toMatchObject([{ amountMinor: 42000 }]);
});

test('a swipe voids a link after a confirmation', async ({
  page,
  openApp,
  owner,
}) => {
  await createLink(owner);
  await openApp(owner);
  await openTab(page, 'Links & Invoices');

  await swipeRow(page, 'Peony bouquet');
  await getButton(page, 'Void').click();
  await getButton(page, 'Void link').click();

  await expect(getRow(page, 'Peony bouquet')).toContainText('Void');
  expect(await listLinks(owner)).toMatchObject([{ state: 'void' }]);
});

test('a note on a link shows its author and makes the link searchable', async ({
  page,
  openApp,
  owner,
}) => {
  await createLink(owner);
  await createLink(owner, { title: 'Orchid box' });
  await openApp(owner);
  await openTab(page, 'Links & Invoices');
  await getRow(page, 'Peony bouquet').click();

  await getButton(page, 'Add note').click();
  await getField(page, 'Note').fill('Leave with reception');
  await submitSheet(page, 'Save note');

  await expect(getVisibleText(page, /^Hind · /)).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').fill('reception');
  await expect(getRow(page, 'Orchid box')).toHaveCount(0);
  await expect(getRow(page, 'Peony bouquet')).toBeVisible();
});

test.describe('in Arabic', () => {
  test.use({ language: 'ar', locale: 'ar-AE' });

  test('a link is created with Arabic-Indic digits, shared and paid', async ({
    page,
    context,
    openApp,
    owner,
    t,
  }) => {
    await openApp(owner);
    await openLinkEditor(page, t);
    await addItem(page, t, { name: 'باقة ورد', price: '١٢٫٥٠', qty: '٢' });
    await getButton(page, 'حفظ ومشاركة').click();
    const payerPage = await context.newPage();

    await payOnPage(payerPage, await waitForSharedUrl(page));

    await expect(payerPage.getByText('تم الدفع بنجاح').first()).toBeVisible();
    await expect(getVisibleText(page, 'دفعة واحدة')).toBeVisible();
    expect(await listLinks(owner)).toMatchObject([
      { title: 'باقة ورد', state: 'paid', paymentTotalMinor: 2625 },
    ]);
  });
});
