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
  await expect(
    sendRefundRequest('member-1', 'transaction-1', request),
  ).rejects.toBe(error);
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

  await sendRefundRequest(
    'member-1',
    'transaction-1',
    buildRequest('second', 9900),
  );

  expect(post.mock.calls[1]).toEqual(post.mock.calls[0]);
});

test('after a refusal, the next refund has its own key', async () => {
  await sendFailingRequest(buildRequest('first'), { status: 422 });

  await sendRefundRequest('member-1', 'transaction-1', buildRequest('second'));

  expect(listSentKeys()).toEqual(['first', 'second']);
});

test('after an answer, the next refund has its own key', async () => {
  await sendRefundRequest('member-1', 'transaction-1', buildRequest('first'));

  await sendRefundRequest('member-1', 'transaction-1', buildRequest('second'));

  expect(listSentKeys()).toEqual(['first', 'second']);
});

test('an unanswered refund does not affect another transaction', async () => {
  await sendFailingRequest(buildRequest('first'), { code: 'timeout' });

  await sendRefundRequest('member-1', 'transaction-2', buildRequest('second'));

  expect(listSentKeys()).toEqual(['first', 'second']);
});

test('a refund whose key cannot be stored is not sent', async () => {
  jest
    .spyOn(AsyncStorage, 'setItem')
    .mockRejectedValueOnce(new Error('Disk full'));

  await expect(
    sendRefundRequest('member-1', 'transaction-1', buildRequest('first')),
  ).rejects.toThrow('Disk full');

  expect(post).not.toHaveBeenCalled();
});

test("a member's unanswered refund is not sent for another member", async () => {
  await sendFailingRequest(buildRequest('first'), { code: 'timeout' });

  await sendRefundRequest('member-2', 'transaction-1', buildRequest('second'));
  await sendRefundRequest('member-1', 'transaction-1', buildRequest('third'));

  expect(listSentKeys()).toEqual(['first', 'second', 'first']);
});

describe('a request stored in the legacy format', () => {
  beforeEach(() =>
    AsyncStorage.setItem(
      'wasla.refundRequest.transaction-1',
      '{"idempotencyKey":"legacy","body":{"amountMinor":700,"reason":"returned"}}',
    ),
  );

  test('is resumed with its key and amount', async () => {
    await sendRefundRequest('member-1', 'transaction-1', buildRequest('new'));

    expect(listSentKeys()).toEqual(['legacy']);
    expect(post.mock.calls[0][1].amountMinor).toBe(700);
  });

  test('moves to the member who sends it', async () => {
    await sendFailingRequest(buildRequest('new'), { code: 'timeout' });

    expect(await AsyncStorage.getAllKeys()).toEqual([
      'wasla.refunds.member-1.transaction-1',
    ]);
  });

  test('is removed once it is answered', async () => {
    await sendRefundRequest('member-1', 'transaction-1', buildRequest('new'));

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
