const { createKeyedCharge, createOwner } = require('../support/api');
const {
  LABELS,
  createLink,
  expectPaymentSuccess,
  fillCard,
  localizeUrl,
  pressPay,
} = require('../support/checkout');
const { visitPageStates } = require('../support/checkoutStates');
const { test } = require('../support/fixtures');
const { urls } = require('../support/stack');

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

/** Captures the whole page at both sizes. Chromium paints no frame outside the viewport. */
async function captureBothSizes(page, capture, name) {
  const phoneViewport = page.viewportSize();
  const viewportsByName = {
    [name]: phoneViewport,
    [`${name}-desktop`]: DESKTOP_VIEWPORT,
  };
  for (const [fileName, viewport] of Object.entries(viewportsByName)) {
    await page.setViewportSize(viewport);
    if (!(await page.locator('#sheet').isVisible())) {
      const height = await page.evaluate(
        () => document.documentElement.scrollHeight,
      );
      await page.setViewportSize({ ...viewport, height });
    }
    await capture(fileName, page, {
      scale: viewport === phoneViewport ? 'device' : 'css',
    });
  }
  await page.setViewportSize(phoneViewport);
}

async function uploadDrawnLogo(page, owner) {
  await page.setContent(
    '<svg width="128" height="128"><circle cx="64" cy="64" r="44" fill="#7A1F3D"/><circle cx="64" cy="64" r="18" fill="#F0DCAB"/></svg>',
  );
  const buffer = await page.locator('svg').screenshot();
  await page.request.put(`${urls.api}/merchant/logo`, {
    headers: { Authorization: `Bearer ${owner.tokens.accessToken}` },
    multipart: { file: { name: 'logo.png', mimeType: 'image/png', buffer } },
    failOnStatusCode: true,
  });
}

test('every state of the public pages', async ({ page, language, capture }) => {
  await visitPageStates(page, language, state =>
    captureBothSizes(page, capture, `checkout-${state}`),
  );
});

test('the Saudi tax receipt of a keyed charge, with a logo', async ({
  page,
  language,
  capture,
}) => {
  const owner = await createOwner({ name: 'Najd Roastery', country: 'SA' });
  await owner.patch('/merchant', {
    brandColor: '#7A1F3D',
    address: 'Olaya Street, Riyadh',
    taxNumber: '310122393500003',
  });
  await uploadDrawnLogo(page, owner);
  const { transaction } = await createKeyedCharge(owner, {
    currency: 'USD',
    taxPct: '15',
    tipMinor: 500,
  });
  const { url } = await owner.get(`/transactions/${transaction.id}/receipts`);
  await page.goto(localizeUrl(url, language));
  await capture('checkout-receipt-saudi', page, { fullPage: true });
});

test('long names, a large amount and a light colour', async ({
  page,
  language,
  capture,
}) => {
  const name = 'Al Noor International Flowers and Event Decorations Trading';
  const owner = await createOwner({ name });
  await owner.patch('/merchant', {
    brandColor: '#F5D76E',
    taxNumber: '100123456700003',
    address: 'Warehouse 14, Al Quoz Industrial Area 3, Dubai',
  });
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
  await page.goto(localizeUrl(link.url, language));
  await page.locator('summary').click();
  await page.getByRole('radio', { name: '10%' }).check();
  await fillCard(page, '6205500000000000004');
  await captureBothSizes(page, capture, 'checkout-long-form');
  await page.getByLabel(LABELS.name).fill(name);
  await pressPay(page);
  await expectPaymentSuccess(page);
  await captureBothSizes(page, capture, 'checkout-long-success');
  await page.locator('a[href*="/r/"]').click();
  await page.waitForURL(/\/r\//);
  await captureBothSizes(page, capture, 'checkout-long-receipt');
});
