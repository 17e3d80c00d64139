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

const DEFAULT_VIEWPORT = '390x844';

function parseViewport(text) {
  const match = /^([1-9]\d*)x([1-9]\d*)$/.exec(text);
  if (!match) {
    throw new Error(
      `SCREENSHOT_VIEWPORT must be <width>x<height>, such as 360x640; got "${text}".`,
    );
  }
  return { width: Number(match[1]), height: Number(match[2]) };
}

function defineScreenshotProject(language) {
  return {
    name: `screenshots-${language}`,
    testDir: 'test/e2e/screenshots',
    timeout: 240000,
    use: {
      language,
      deviceScaleFactor: 2,
      viewport: parseViewport(
        process.env.SCREENSHOT_VIEWPORT || DEFAULT_VIEWPORT,
      ),
    },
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
    viewport: parseViewport(DEFAULT_VIEWPORT),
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
