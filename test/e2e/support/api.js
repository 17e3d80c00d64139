/** Arranges a flow's starting state through the real API and the sandbox processor. */
const { randomUUID } = require('node:crypto');

const { readEmailedCode } = require('./inbox');
const { urls } = require('./stack');

const CARDS = {
  visa: '4242424242424242',
  challenge: '4000000000003220',
  declined: '4000000000000002',
};

async function sendJson(method, url, body, headers) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}

function createEmail(prefix = 'owner') {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in by the emailed code, and returns `{email, tokens, get, post, put, patch, delete}`. */
async function signInByApi(email = createEmail()) {
  await sendJson('POST', `${urls.api}/auth/request-code`, { email });
  const tokens = await sendJson('POST', `${urls.api}/auth/verify`, {
    email,
    code: await readEmailedCode(email),
  });
  const user = { email, tokens };
  for (const method of ['get', 'post', 'put', 'patch', 'delete']) {
    user[method] = (path, body) =>
      sendJson(method.toUpperCase(), `${urls.api}${path}`, body, {
        Authorization: `Bearer ${tokens.accessToken}`,
        'Idempotency-Key': randomUUID(),
      });
  }
  return user;
}

async function setProcessorStatus(owner, status) {
  const { url } = await owner.post('/merchant/processor/connect');
  const accountId = url.split('/').pop();
  await sendJson(
    'PUT',
    `${urls.sandbox}/sandbox/accounts/${accountId}/status`,
    {
      status,
    },
  );
  await owner.post('/merchant/processor/sync');
}

/** Returns the signed-in owner of a new business that can take payments. */
async function createOwner(merchantFields) {
  const owner = await signInByApi();
  await owner.post('/merchant', {
    name: 'Bloom & Bay',
    country: 'AE',
    defaultTaxPct: '5',
    storeName: 'Jumeirah',
    ownerName: 'Hind',
    ...merchantFields,
  });
  await setProcessorStatus(owner, 'enabled');
  return owner;
}

async function createPaymentToken(number = CARDS.visa) {
  const cvc = number.startsWith('37') ? '1234' : '123';
  const { token } = await sendJson(
    'POST',
    `${urls.sandbox}/v1/tokens`,
    { number, expiry_month: 12, expiry_year: 2099, cvc },
    { Authorization: 'Bearer pk_sandbox' },
  );
  return token;
}

/** Takes a keyed payment as `user` and returns the charge. */
async function createKeyedCharge(user, { cardNumber, ...fields } = {}) {
  return user.post('/charges', {
    amountMinor: 10000,
    currency: 'AED',
    method: 'keyed',
    paymentToken: await createPaymentToken(cardNumber),
    ...fields,
  });
}

module.exports = {
  CARDS,
  createEmail,
  createKeyedCharge,
  createOwner,
  createPaymentToken,
  sendJson,
  setProcessorStatus,
  signInByApi,
};
