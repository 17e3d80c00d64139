import http from 'node:http';

import { apiClient } from '../../src/api/client';
import { getSession, restoreSession } from '../../src/api/session';

// The React Native build of axios needs XMLHttpRequest, which Node lacks.
jest.mock('axios', () =>
  jest.requireActual('../../node_modules/axios/dist/node/axios.cjs'),
);

let server;
let refreshStatus;
let refreshCount;
let storedSession;

function respond(request, response) {
  const send = (status, body) => {
    response.writeHead(status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(body));
  };
  if (request.url === '/auth/refresh') {
    refreshCount += 1;
    const tokens = { accessToken: 'new', refreshToken: 'next' };
    send(
      refreshStatus,
      refreshStatus === 200 ? tokens : { code: 'refused', message: 'No.' },
    );
  } else if (request.url === '/slow') {
    request.resume();
  } else if (request.headers.authorization === 'Bearer new') {
    send(200, { url: request.url });
  } else {
    send(401, { code: 'unauthorized', message: 'Sign in again.' });
  }
}

beforeAll(async () => {
  server = http.createServer(respond);
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  apiClient.defaults.baseURL = `http://127.0.0.1:${server.address().port}`;
  apiClient.defaults.adapter = 'http';
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

beforeEach(() => {
  refreshStatus = 200;
  refreshCount = 0;
  storedSession = JSON.stringify({
    id: 'session',
    accessToken: 'old',
    refreshToken: 'first',
  });
  return restoreSession({
    load: async () => storedSession,
    save: async value => (storedSession = value),
    clear: async () => (storedSession = null),
  });
});

test('concurrent 401 responses share one refresh and are all retried', async () => {
  const bodies = await Promise.all(
    ['/a', '/b', '/c'].map(url => apiClient.get(url)),
  );

  expect(bodies).toEqual([{ url: '/a' }, { url: '/b' }, { url: '/c' }]);
  expect(refreshCount).toBe(1);
});

test('rotated tokens are stored', async () => {
  await apiClient.get('/a');

  expect(JSON.parse(storedSession).refreshToken).toBe('next');
});

test('a refused refresh ends the session', async () => {
  refreshStatus = 401;

  await expect(apiClient.get('/a')).rejects.toMatchObject({ status: 401 });

  expect([getSession(), storedSession]).toEqual([null, null]);
});

test('a refresh that fails on the server keeps the session', async () => {
  refreshStatus = 503;

  await expect(apiClient.get('/a')).rejects.toMatchObject({
    isOutcomeUnknown: true,
  });

  expect(getSession().refreshToken).toBe('first');
});

test('a timeout has an unknown outcome and asks for a retry', async () => {
  await expect(apiClient.get('/slow', { timeout: 50 })).rejects.toMatchObject({
    isOutcomeUnknown: true,
    message: 'That took too long. Try again.',
  });
});
