const { createEmail, createOwner } = require('../support/api');
const { createLink, fillCard, payOnPage } = require('../support/checkout');
const {
  createSampleBusiness,
  localizeUrl,
  visitPageStates,
} = require('../support/checkoutStates');
const { test } = require('../support/fixtures');
const { waitForEmail } = require('../support/inbox');

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

test('every state of the public pages', async ({ page, language, capture }) => {
  const phoneViewport = page.viewportSize();
  await visitPageStates(page, language, async state => {
    const options = { fullPage: !(await page.locator('#sheet').isVisible()) };
    await capture(`checkout-${state}`, page, options);
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await capture(`checkout-${state}-desktop`, page, {
      ...options,
      scale: 'css',
    });
    await page.setViewportSize(phoneViewport);
  });
});

test('a small phone with long names, a large amount and a light colour', async ({
  page,
  language,
  capture,
}) => {
  const name = 'Al Noor International Flowers and Event Decorations Trading';
  const owner = await createOwner({ name });
  await owner.patch('/merchant', { brandColor: '#F5D76E' });
  const link = await createLink(owner, {
    title: 'Wedding hall arrangements for the main stage and 40 tables',
    items: [
      {
        name: 'White orchid and garden rose centrepiece with crystal stand',
        unitMinor: 999999999,
      },
    ],
    discountType: 'none',
    discountValue: '0',
    taxPct: '0',
    tipsEnabled: true,
  });
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto(localizeUrl(link.url, language));
  await page.locator('summary').click();
  await fillCard(page, '6205500000000000004');
  await capture('checkout-small-phone', page, { fullPage: true });
});

test('the emails about a payment', async ({ page, language, capture }) => {
  const { owner, document, note } = await createSampleBusiness(language);
  const link = await createLink(owner, { ...document, note });
  const email = createEmail('layla');
  await payOnPage(page, localizeUrl(link.url, language), {
    email,
    name: 'Layla Haddad',
  });
  const emailsByName = {
    receipt: await waitForEmail(email, /./),
    paid: await waitForEmail(owner.email, /113\.40/),
  };
  await page.goto('about:blank');
  for (const [name, { html }] of Object.entries(emailsByName)) {
    await page.setContent(html);
    await capture(`email-${name}`, page, { fullPage: true });
  }
});
