import { sendRequest } from './api.js';

const POLL_INTERVAL_MS = 3000;

setInterval(async () => {
  const { body } = await sendRequest('GET', '/state');
  if (body.state && body.state !== 'busy') {
    location.reload();
  }
}, POLL_INTERVAL_MS);
