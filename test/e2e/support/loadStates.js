const { getButton, getVisibleText, simulatePhone } = require('./app');
const { urls } = require('./stack');

/**
 * Captures `<name>-offline`, `<name>-loading` and `<name>-error` of the screen that `open` shows,
 * whose requests to the API's `pathnames` must not be cached yet. It then presses Try again.
 */
async function captureLoadStates(
  { page, capture, t },
  { name, pathnames, open },
) {
  const isTarget = url =>
    url.origin === urls.api && pathnames.includes(url.pathname);
  let failRequests;
  const failure = new Promise(resolve => {
    failRequests = resolve;
  });
  await page.route(isTarget, route => failure.then(() => route.abort()));

  await simulatePhone(page, { isOnline: false });
  await open();
  await getVisibleText(page, t('offline.message')).last().waitFor();
  await capture(`${name}-offline`);

  await simulatePhone(page, { isOnline: true });
  await page
    .getByRole('progressbar', { name: t('loading') })
    .last()
    .waitFor();
  await capture(`${name}-loading`);

  failRequests();
  const retryButton = getButton(page, t('actions.retry')).last();
  await retryButton.waitFor();
  await capture(`${name}-error`);

  await page.unroute(isTarget);
  await retryButton.click();
}

module.exports = { captureLoadStates };
