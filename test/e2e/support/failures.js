/** Ways for a request to fail. Each lasts until `page.unrouteAll`. */
const { randomUUID } = require('node:crypto');

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;

/** Replaces the id in each matching URL, so that the server answers 404. */
function requestUnknownRecords(page, url) {
  return page.route(url, route =>
    route.continue({
      url: route.request().url().replace(UUID_PATTERN, randomUUID()),
    }),
  );
}

/** Holds matching requests, and returns a function that fails them and every later one. */
async function holdRequests(page, url) {
  let failRequests;
  const release = new Promise(resolve => (failRequests = resolve));
  await page.route(url, route => release.then(() => route.abort()));
  return failRequests;
}

module.exports = { holdRequests, requestUnknownRecords };
