import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '../../src/api/ApiError';
import { apiClient } from '../../src/api/client';
import { sendRefundRequest } from '../../src/api/refunds';

const buildRequest = (idempotencyKey, amountMinor = 2500) => ({
  idempotencyKey,
  body: { amountMinor, reason: 'returned' },
});

let post;

function listSentKeys() {
  return post.mock.calls.map(
    ([, , config]) => config.headers['Idempotency-Key'],
  );
}

async function sendFailingRequest(request, errorFields) {
  const error = new ApiError(errorFields);
  post.mockRejectedValueOnce(error);
  await expect(sendRefundRequest('transaction-1', request)).rejects.toBe(error);
}

beforeEach(async () => {
  jest.restoreAllMocks();
  await AsyncStorage.clear();
  post = jest.spyOn(apiClient, 'post').mockResolvedValue({ id: 'refund-1' });
});

test.each([
  { code: 'timeout' },
  { status: 503, code: 'server' },
  { status: 409, code: 'request_in_progress' },
  { status: 401, code: 'unauthorized' },
  { status: 429, code: 'rate_limited' },
])('after $code, the first key and amount are sent again', async fields => {
  await sendFailingRequest(buildRequest('first'), fields);

  await sendRefundRequest('transaction-1', buildRequest('second', 9900));

  expect(post.mock.calls[1]).toEqual(post.mock.calls[0]);
});

test('after a refusal, the next refund has its own key', async () => {
  await sendFailingRequest(buildRequest('first'), { status: 422 });

  await sendRefundRequest('transaction-1', buildRequest('second'));

  expect(listSentKeys()).toEqual(['first', 'second']);
});

test('after an answer, the next refund has its own key', async () => {
  await sendRefundRequest('transaction-1', buildRequest('first'));

  await sendRefundRequest('transaction-1', buildRequest('second'));

  expect(listSentKeys()).toEqual(['first', 'second']);
});

test('an unanswered refund does not affect another transaction', async () => {
  await sendFailingRequest(buildRequest('first'), { code: 'timeout' });

  await sendRefundRequest('transaction-2', buildRequest('second'));

  expect(listSentKeys()).toEqual(['first', 'second']);
});

test('a refund whose key cannot be stored is not sent', async () => {
  jest
    .spyOn(AsyncStorage, 'setItem')
    .mockRejectedValueOnce(new Error('Disk full'));

  await expect(
    sendRefundRequest('transaction-1', buildRequest('first')),
  ).rejects.toThrow('Disk full');

  expect(post).not.toHaveBeenCalled();
});
