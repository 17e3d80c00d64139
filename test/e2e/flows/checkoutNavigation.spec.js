const { CARDS } = require('../support/api');
const {
  LABELS,
  createLink,
  expectPaymentSuccess,
  fillCard,
  getCardFrame,
  getSheetFrame,
  passChallenge,
  payOnPage,
  pressPay,
} = require('../support/checkout');
const { expect, test } = require('../support/fixtures');

test('a card is typed in one go and paid with Enter', async ({
  page,
  owner,
}) => {
  await page.goto((await createLink(owner)).url);
  await expect(page.locator('#card-frame')).toHaveAttribute('data-ready');
  await getCardFrame(page).getByLabel(LABELS.cardNumber).click();

  await page.keyboard.type(`${CARDS.visa}1249123`);
  await page.keyboard.press('Enter');

  await expectPaymentSuccess(page);
});

test('choosing another tip focuses its amount', async ({ page, owner }) => {
  await page.goto((await createLink(owner, { tipsEnabled: true })).url);
  await expect(page.getByRole('button', { name: LABELS.pay })).toBeEnabled();

  await page.getByRole('radio', { name: 'Other' }).click();

  await expect(page.getByLabel('Tip in AED')).toBeFocused();
});

test('going back from the receipt shows the result', async ({
  page,
  owner,
}) => {
  const link = await createLink(owner, { singleUse: false });
  await payOnPage(page, link.url, { cardNumber: CARDS.challenge });
  await passChallenge(getSheetFrame(page));
  await page.getByRole('link', { name: 'View receipt' }).click();
  await page.waitForURL(/\/r\//);

  await page.goBack();

  await expectPaymentSuccess(page);
});

test('going back to an earlier form after paying shows the result', async ({
  page,
  owner,
}) => {
  await page.goto((await createLink(owner, { singleUse: false })).url);
  await page.getByRole('link', { name: 'العربية' }).click();
  await page.waitForURL(/lang=ar/);
  await fillCard(page);
  await pressPay(page);
  await expectPaymentSuccess(page);

  await page.goBack();

  await expect(
    page.getByRole('heading', { name: 'Payment successful' }),
  ).toBeVisible();
});

test('leaving during a challenge and returning resumes it', async ({
  page,
  owner,
}) => {
  const link = await createLink(owner);
  await payOnPage(page, link.url, { cardNumber: CARDS.challenge });

  await page.goBack();
  await page.goForward();
  await passChallenge(getSheetFrame(page));

  await expectPaymentSuccess(page);
});
