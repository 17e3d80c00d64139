const os = require('node:os');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const which = require('which');

const { portOffset, urls } = require('./test/e2e/support/stack');

// Workers inherit the variable, so every process of a run uses one new directory.
process.env.E2E_DATA_DIR ??= path.join(os.tmpdir(), `wasla-e2e-${Date.now()}`);

const stackOptions = {
  env: { PORT_OFFSET: String(portOffset), DATA_DIR: process.env.E2E_DATA_DIR },
  gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
  timeout: 600000,
};

function defineScreenshotProject(language) {
  return {
    name: `screenshots-${language}`,
    testDir: 'test/e2e/screenshots',
    timeout: 240000,
    use: { language, deviceScaleFactor: 2 },
  };
}

module.exports = defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    baseURL: urls.preview,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: which.sync('chromium') },
  },
  projects: [
    { name: 'flows', testDir: 'test/e2e/flows' },
    { name: 'benchmarks', testDir: 'test/e2e/benchmarks', workers: 1 },
    defineScreenshotProject('en'),
    defineScreenshotProject('ar'),
  ],
  webServer: [
    {
      ...stackOptions,
      command: 'node dev/scripts/startDev.js --server-only --no-seed',
      wait: { stdout: /Wasla is running/ },
    },
    {
      ...stackOptions,
      command: 'node dev/scripts/servePreviewBuild.js',
      url: urls.preview,
    },
  ],
});
