const fs = require('node:fs');
const path = require('node:path');
const playwright = require('@playwright/test');
const i18next = require('i18next');

const { createOwner } = require('./api');

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

function createTranslator(language) {
  const directory = path.join(ROOT_DIRECTORY, 'src/i18n', language);
  const namespaces = fs
    .readdirSync(directory)
    .filter(name => name.endsWith('.json'))
    .map(name => [path.parse(name).name, require(path.join(directory, name))]);
  const instance = i18next.createInstance();
  instance.init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaces) },
    defaultNS: 'common',
    interpolation: { escapeValue: false },
  });
  return instance.t;
}

function seedBrowser({ language, session, simulation }) {
  window.initialSimulation = simulation;
  if (
    window === window.top &&
    !localStorage.getItem('wasla.preview.language')
  ) {
    localStorage.setItem('wasla.preview.language', language);
    if (session) {
      localStorage.setItem('wasla.preview.session', JSON.stringify(session));
    }
  }
}

const test = playwright.test.extend({
  language: ['en', { option: true }],

  /** The app's text in the project's language: `t('auth:email')`. */
  t: ({ language }, provide) => provide(createTranslator(language)),

  /** The owner of a new business, so that no two flows share data. */
  owner: async ({}, provide) => provide(await createOwner()),

  /** Opens the app, signed in as `user` if given. An uncaught error in it fails the test. */
  async openApp({ page, language }, provide) {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await provide(async (user, simulation = {}) => {
      const session = user && { ...user.tokens, id: user.email };
      await page.addInitScript(seedBrowser, { language, session, simulation });
      await page.goto('/');
    });
    playwright.expect(pageErrors).toEqual([]);
  },

  /** Saves `build/screenshots/<language>/<name>.png`, of the app or of `targetPage`. */
  capture: ({ page, language }, provide) =>
    provide(async (name, targetPage = page, options = {}) => {
      // Lets sheets and images settle.
      await targetPage.waitForTimeout(400);
      const directory = path.join(
        ROOT_DIRECTORY,
        'build/screenshots',
        language,
      );
      await targetPage.screenshot({
        path: path.join(directory, `${name}.png`),
        ...options,
      });
    }),
});

module.exports = { test, expect: playwright.expect };
