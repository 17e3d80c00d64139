const REQUEST_TIMEOUT_MS = 15000;
export const RETRY_DELAY_MS = 2000;

export function waitFor(delayMs) {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/**
 * Calls an endpoint under this page's path, with its query string and language.
 * Returns `{status, body}`; the status is 0 when no response arrived.
 */
export async function sendRequest(method, path, { query, headers, body } = {}) {
  const parameters = new URLSearchParams({
    ...Object.fromEntries(new URLSearchParams(location.search)),
    lang: document.documentElement.lang,
    ...query,
  });
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(`${location.pathname}${path}?${parameters}`, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
      signal: controller.signal,
    });
    return {
      status: response.status,
      body: response.status === 204 ? {} : await response.json(),
    };
  } catch {
    return { status: 0, body: {} };
  }
}

/** Repeats a POST while its outcome is unknown, calling `onRetry` before each repeat. */
export async function postUntilAnswered(path, onRetry, options) {
  for (;;) {
    const response = await sendRequest('POST', path, options);
    const { status, body } = response;
    if (status !== 0 && status < 500 && body.code !== 'request_in_progress') {
      return response;
    }
    onRetry();
    await waitFor(RETRY_DELAY_MS);
  }
}

export function createIdempotencyKey() {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}
