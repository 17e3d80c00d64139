const fs = require('node:fs');
const path = require('node:path');
const { AxeBuilder } = require('@axe-core/playwright');

const {
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  runPython,
} = require('../../../dev/scripts/python');
const { expect, test } = require('../support/fixtures');
const { urls } = require('../support/stack');

const DESKTOP_VIEWPORT = { width: 800, height: 600 };
const IMAGE_PATHS = {
  '**/logos/**': 'dev/demo/logo.png',
  '**/static/icon.png': 'wasla/static/icon.png',
};

/** The samples' business exists only while they are written, so no server has its logo. */
async function serveImages(page) {
  for (const [pattern, imagePath] of Object.entries(IMAGE_PATHS)) {
    await page.route(pattern, route =>
      route.fulfill({ path: path.join(SERVER_DIRECTORY, imagePath) }),
    );
  }
}

function listFiles(directory, extension) {
  return fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith(extension))
    .map(fileName => ({
      name: path.basename(fileName, extension).replaceAll('_', '-'),
      filePath: path.join(directory, fileName),
    }));
}

test('emails, PDFs and the pages after a fault', async ({
  page,
  language,
  capture,
}, testInfo) => {
  const directory = testInfo.outputPath('samples');
  runPython('-m', 'dev.samples', directory, language);
  await serveImages(page);
  const phoneViewport = page.viewportSize();

  for (const { name, filePath } of listFiles(directory, '.html')) {
    await page.setViewportSize(phoneViewport);
    await page.setContent(fs.readFileSync(filePath, 'utf8'));
    await capture(`email-${name}`, page, { fullPage: true });
    expect(
      await page.evaluate(() => document.documentElement.scrollWidth),
    ).toBe(phoneViewport.width);
    if (name === 'receipt') {
      await page.setViewportSize(DESKTOP_VIEWPORT);
      await capture('email-receipt-desktop', page, { fullPage: true });
    }
  }
  await page.setViewportSize(phoneViewport);
  for (const { name, filePath } of listFiles(`${directory}/pages`, '.html')) {
    // At the API's address, the page finds its fonts.
    const url = `${urls.api}/p/${name}`;
    await page.route(url, route => route.fulfill({ path: filePath }));
    await page.goto(url);
    await capture(`checkout-${name}`, page, { fullPage: true });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }
  for (const { name, filePath } of listFiles(directory, '.pdf')) {
    fs.copyFileSync(
      filePath,
      path.join(ROOT_DIRECTORY, 'build/screenshots', language, `${name}.pdf`),
    );
  }
});
