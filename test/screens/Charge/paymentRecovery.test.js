import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { createCharge, getCharge } from '../../../src/api/charges';
import { needsAttention } from '../../../src/screens/Charge/tracking/paymentStatus';
import { buildCharge, buildDraft } from './factories';
import {
  advanceTime,
  buildApiError,
  CARD_ATTEMPT,
  createTracker,
  DRAFT,
  getStatus,
  QR_ATTEMPT,
  readStorage,
  resetEnvironment,
  restartTracker,
  TIMEOUT,
} from './trackerSupport';

jest.mock('../../../src/api/charges');

let tracker;

beforeEach(async () => {
  await resetEnvironment();
  tracker = createTracker();
});

describe('before sending', () => {
  test('the request and its key are stored', async () => {
    let storedText;
    createCharge.mockImplementation(async () => {
      storedText = await readStorage();
      return buildCharge('succeeded');
    });

    await tracker.startAttempt(CARD_ATTEMPT);

    expect(JSON.parse(storedText)).toMatchObject({
      version: 1,
      payment: {
        idempotencyKey: 'card-key',
        request: { body: { amountMinor: 24000, paymentToken: 'tok_1' } },
      },
    });
  });

  test('a slow write holds back the request', async () => {
    jest
      .spyOn(AsyncStorage, 'setItem')
      .mockReturnValueOnce(new Promise(() => {}));

    tracker.startAttempt(CARD_ATTEMPT);
    tracker.viewPayment(DRAFT.id);
    await advanceTime(10000);

    expect(createCharge).not.toHaveBeenCalled();
  });

  test('a failed write refuses the payment', async () => {
    jest
      .spyOn(AsyncStorage, 'setItem')
      .mockRejectedValueOnce(new Error('Disk full'));

    await tracker.startAttempt(CARD_ATTEMPT);
    await advanceTime(10000);

    expect(getStatus(tracker)).toBe('refused');
    expect(createCharge).not.toHaveBeenCalled();
  });

  test('an attempt made offline is refused, not queued', async () => {
    onlineManager.setOnline(false);

    await tracker.startAttempt(CARD_ATTEMPT);
    onlineManager.setOnline(true);
    await advanceTime(10000);

    expect(getStatus(tracker)).toBe('refused');
    expect(createCharge).not.toHaveBeenCalled();
  });
});

describe('an unknown outcome', () => {
  test.each([
    ['a timeout', TIMEOUT],
    ['a server error', buildApiError(500, 'server_error')],
    ['a request in progress', buildApiError(409, 'request_in_progress')],
    ['a rate limit', buildApiError(429, 'rate_limited')],
    ['an ended session', buildApiError(401, 'unauthorized')],
    ["a proxy's error page", buildApiError(403, 'server')],
  ])('%s is "checking", not a failure', async (_name, error) => {
    createCharge.mockRejectedValue(error);

    await tracker.startAttempt(CARD_ATTEMPT);
    await advanceTime(600000);

    expect(getStatus(tracker)).toBe('checking');
  });

  test.each([
    ['succeeded', 'paid'],
    ['failed', 'failed'],
  ])('a retry that finds it %s ends as %s', async (state, expected) => {
    createCharge.mockRejectedValueOnce(TIMEOUT);
    createCharge.mockResolvedValue(buildCharge(state));

    await tracker.startAttempt(CARD_ATTEMPT);
    await advanceTime(1000);

    expect(getStatus(tracker)).toBe(expected);
  });

  test('a pending transaction repeats the same request and key', async () => {
    createCharge.mockResolvedValueOnce(buildCharge('pending'));
    createCharge.mockResolvedValue(buildCharge('succeeded'));

    await tracker.startAttempt(CARD_ATTEMPT);
    await advanceTime(10000);

    const [firstCall, ...retries] = createCharge.mock.calls;
    expect(retries).toEqual([firstCall]);
  });

  test('another card cannot replace it', async () => {
    createCharge.mockRejectedValue(TIMEOUT);
    await tracker.startAttempt(CARD_ATTEMPT);

    await tracker.startAttempt({ ...CARD_ATTEMPT, idempotencyKey: 'second' });
    await advanceTime(10000);

    const keys = createCharge.mock.calls.map(([, key]) => key);
    expect(new Set(keys)).toEqual(new Set(['card-key']));
  });

  test.each([
    [422, 'amount_too_large', 'refused'],
    [403, 'processor_not_enabled', 'refused'],
    [403, 'forbidden', 'unavailable'],
    [404, 'not_found', 'unavailable'],
    [422, 'idempotency_key_reused', 'unavailable'],
  ])('a retry answered %i %s is %s', async (status, code, expected) => {
    createCharge.mockRejectedValueOnce(TIMEOUT);
    createCharge.mockRejectedValue(buildApiError(status, code));

    await tracker.startAttempt(CARD_ATTEMPT);
    await advanceTime(1000);

    expect(getStatus(tracker)).toBe(expected);
  });
});

describe('after a restart', () => {
  test('an unanswered request is repeated with its key', async () => {
    createCharge.mockRejectedValueOnce(TIMEOUT);
    createCharge.mockResolvedValue(buildCharge('succeeded'));
    await tracker.startAttempt(CARD_ATTEMPT);

    const restarted = await restartTracker(tracker);
    await advanceTime(0);

    expect(createCharge.mock.calls[1]).toEqual(createCharge.mock.calls[0]);
    expect(getStatus(restarted)).toBe('paid');
  });

  test('a second sale has not overwritten the first', async () => {
    createCharge.mockRejectedValue(TIMEOUT);
    await tracker.startAttempt(CARD_ATTEMPT);
    await tracker.startAttempt({
      ...CARD_ATTEMPT,
      draft: buildDraft({ id: 'draft-2' }),
      idempotencyKey: 'second',
    });

    const restarted = await restartTracker(tracker);

    expect(Object.keys(restarted.payments)).toEqual(['draft-1', 'draft-2']);
  });

  test("another member's payment is not resumed", async () => {
    createCharge.mockRejectedValue(TIMEOUT);
    await tracker.startAttempt(CARD_ATTEMPT);

    const restarted = await restartTracker(tracker, 'member-2');

    expect(restarted.payments).toEqual({});
  });

  test('a QR code that was paid meanwhile needs attention', async () => {
    createCharge.mockResolvedValue(buildCharge());
    getCharge.mockResolvedValue(buildCharge('succeeded', { method: 'qr' }));
    await tracker.startAttempt(QR_ATTEMPT);

    const restarted = await restartTracker(tracker);
    await advanceTime(0);

    expect(getStatus(restarted)).toBe('paid');
    expect(needsAttention(restarted.payments[DRAFT.id])).toBe(true);
  });

  test.each(['{"version":2,"payment":{}}', '{"vers'])(
    'the unreadable record %s is skipped and kept',
    async text => {
      await AsyncStorage.setItem('wasla.payments.member-1.draft-9', text);

      const restarted = await restartTracker(tracker);

      expect(restarted.payments).toEqual({});
      expect(await readStorage()).toBe(text);
    },
  );
});

describe('storage', () => {
  test('a result is kept, without the token or the card, until it is seen', async () => {
    createCharge.mockResolvedValue(buildCharge('succeeded'));

    await tracker.startAttempt(CARD_ATTEMPT);

    expect(await readStorage()).toContain('"knownStatus":"paid"');
    expect(await readStorage()).not.toMatch(/tok_1|4242/);
  });

  test('a result that was seen is removed', async () => {
    createCharge.mockResolvedValue(buildCharge('succeeded'));
    await tracker.startAttempt(CARD_ATTEMPT);

    tracker.viewPayment(DRAFT.id);

    expect(await readStorage()).toBe('');
  });
});
