const { CARDS, createEmail } = require('../support/api');
const {
  LABELS,
  cancelChallenge,
  createLink,
  expectPaymentSuccess,
  fillCard,
  fillShippingAddress,
  getCardFrame,
  getSheetFrame,
  passChallenge,
  payOnPage,
  pressPay,
} = require('../support/checkout');
const { expect, test } = require('../support/fixtures');
const { waitForEmail } = require('../support/inbox');

/** Returns the link's transactions, oldest first. */
async function listTransactions(owner, link) {
  const { items } = await owner.get(`/transactions?sourceId=${link.id}`);
  return items.reverse();
}

async function listStates(owner, link) {
  return (await listTransactions(owner, link)).map(({ state }) => state);
}

test('a customer pays by card with a tip and a shipping address, and gets a receipt', async ({
  page,
  owner,
}) => {
  const link = await createLink(owner, {
    tipsEnabled: true,
    shippingRequired: true,
  });
  const email = createEmail('payer');
  const consoleErrors = [];
  page.on(
    'console',
    message => message.type() === 'error' && consoleErrors.push(message.text()),
  );
  await page.goto(link.url);

  await page.getByRole('radio', { name: '10%' }).check();
  await expect(
    page.getByRole('button', { name: 'Pay AED 124.20' }),
  ).toBeVisible();
  await page.getByRole('radio', { name: 'Other' }).check();
  await page.getByLabel('Tip in AED').fill('١٢٫٥٠');
  await fillShippingAddress(page);
  await page.getByLabel(LABELS.email).fill(email);
  await fillCard(page);
  await page.getByRole('button', { name: 'Pay AED 125.90' }).click();

  await expectPaymentSuccess(page);
  expect(await listTransactions(owner, link)).toMatchObject([
    { amountMinor: 12590, payerName: 'Layla Haddad' },
  ]);
  expect((await waitForEmail(email, /receipt/)).text).toContain('Tip: 12.50');
  expect(consoleErrors).toEqual([]);
});

test('the card fields accept Arabic-Indic digits and explain a wrong number', async ({
  page,
  owner,
}) => {
  await page.goto((await createLink(owner)).url);
  const frame = getCardFrame(page);

  await fillCard(page, '٤٢٤٢٤٢٤٢٤٢٤٢٤٢٤١');
  await pressPay(page);

  await expect(frame.getByLabel(LABELS.cardNumber)).toHaveValue(
    '4242 4242 4242 4241',
  );
  await expect(frame.getByText('Visa')).toBeVisible();
  await expect(frame.getByText('Check the card number.')).toBeVisible();
});

test('after a decline only the card number is typed again', async ({
  page,
  owner,
}) => {
  const link = await createLink(owner);
  await payOnPage(page, link.url, {
    cardNumber: CARDS.declined,
    name: 'Layla Haddad',
  });
  await expect(page.getByText('Your bank declined this card')).toBeVisible();

  await getCardFrame(page).getByLabel(LABELS.cardNumber).fill(CARDS.visa);
  await pressPay(page);

  await expectPaymentSuccess(page);
  expect(await listTransactions(owner, link)).toMatchObject([
    { state: 'failed' },
    { state: 'succeeded', payerName: 'Layla Haddad' },
  ]);
});

test('a cancelled challenge fails the attempt, and a passed one pays', async ({
  page,
  owner,
}) => {
  const link = await createLink(owner);
  await payOnPage(page, link.url, { cardNumber: CARDS.challenge });

  await cancelChallenge(getSheetFrame(page));
  await expect(page.getByText("You haven't been charged")).toBeVisible();
  await pressPay(page);
  await passChallenge(getSheetFrame(page), 'password');

  await expectPaymentSuccess(page);
  expect(await listTransactions(owner, link)).toMatchObject([
    { failureCode: 'authentication_failed' },
    { state: 'succeeded' },
  ]);
});

test('a reload resumes the challenge and then keeps the result', async ({
  page,
  owner,
}) => {
  const link = await createLink(owner);
  await payOnPage(page, link.url, { cardNumber: CARDS.challenge });

  await page.reload();
  await passChallenge(getSheetFrame(page), 'biometric');
  await expectPaymentSuccess(page);
  await page.reload();

  await expectPaymentSuccess(page);
  expect(await listStates(owner, link)).toEqual(['succeeded']);
});

test('closing the challenge after a reload restarts with the typed details', async ({
  page,
  owner,
}) => {
  const link = await createLink(owner);
  await payOnPage(page, link.url, {
    cardNumber: CARDS.challenge,
    name: 'Layla Haddad',
  });

  await page.reload();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByText("You haven't been charged")).toBeVisible();
  await expect(page.getByLabel(LABELS.name)).toHaveValue('Layla Haddad');
  expect(await listStates(owner, link)).toEqual(['failed']);
});

test('a lost response shows "Checking" and charges once', async ({
  page,
  owner,
}) => {
  const link = await createLink(owner, { singleUse: false });
  await page.route(
    /\/attempts\?/,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.goto(link.url);
  await fillCard(page);

  await pressPay(page);

  await expect(page.getByText('Checking your payment…')).toBeVisible();
  await expectPaymentSuccess(page);
  expect(await listStates(owner, link)).toEqual(['succeeded']);
});

test('a page with an old total asks again before it charges', async ({
  page,
  owner,
}) => {
  const link = await createLink(owner);
  await page.goto(link.url);
  await fillCard(page);
  await owner.put(`/links/${link.id}`, {
    title: link.title,
    currency: 'AED',
    taxPct: '0',
    items: [{ name: 'Orchid', unitMinor: 20000 }],
  });

  await pressPay(page);

  await expect(page.getByText('The total has changed')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Pay AED 200.00' }),
  ).toBeVisible();
  expect(await listStates(owner, link)).toEqual([]);
});

for (const walletName of ['Apple Pay', 'Google Pay']) {
  test(`a customer pays with ${walletName}`, async ({ page, owner }) => {
    const link = await createLink(owner);
    await page.goto(link.url);

    await page.getByRole('button', { name: walletName }).click();
    await getSheetFrame(page)
      .getByRole('button', { name: LABELS.confirmWallet })
      .click();

    await expect(
      page.getByText(`${walletName} · Visa •••• 4242`),
    ).toBeVisible();
    expect(await listTransactions(owner, link)).toMatchObject([
      { method: 'wallet', state: 'succeeded' },
    ]);
  });
}
