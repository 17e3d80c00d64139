import {
  cancelAttempt,
  confirmAttempt,
  createAttempt,
  createCharge,
  getCharge,
} from '../../../src/api/charges';
import { isCommitted } from '../../../src/screens/Charge/tracking/paymentStatus';
import { buildCharge } from './factories';
import {
  advanceTime,
  buildApiError,
  CARD_ATTEMPT,
  createTracker,
  DRAFT,
  getStatus,
  QR_ATTEMPT,
  resetEnvironment,
  TIMEOUT,
} from './trackerSupport';

jest.mock('../../../src/api/charges');

const PAID_BY_QR = buildCharge('succeeded', { method: 'qr' });

let tracker;
const getPayment = () => tracker.payments[DRAFT.id];

/** Starts `attempt` on screen, with `charge` as every answer. Returns the function that leaves. */
async function showPayment(attempt, charge) {
  createCharge.mockResolvedValue(charge);
  getCharge.mockResolvedValue(charge);
  const started = tracker.startAttempt(attempt);
  const leaveScreen = tracker.viewPayment(DRAFT.id);
  await started;
  return leaveScreen;
}

beforeEach(async () => {
  await resetEnvironment();
  tracker = createTracker();
});

describe('a QR code', () => {
  let leaveScreen;
  beforeEach(async () => {
    leaveScreen = await showPayment(QR_ATTEMPT, buildCharge());
  });

  test('on screen, shows the payment within a second', async () => {
    getCharge.mockResolvedValue(PAID_BY_QR);

    await advanceTime(1000);

    expect(getStatus(tracker)).toBe('paid');
  });

  test("stays up after the customer's decline", async () => {
    getCharge.mockResolvedValue(buildCharge('failed', { method: 'qr' }));

    await advanceTime(1000);

    expect(getStatus(tracker)).toBe('waiting');
  });

  test('stays up while polls fail', async () => {
    getCharge.mockRejectedValue(TIMEOUT);

    await advanceTime(60000);

    expect(getStatus(tracker)).toBe('waiting');
  });

  test('is not polled in the background', async () => {
    tracker.setActive(false);

    await advanceTime(60000);

    expect(getCharge).not.toHaveBeenCalled();
  });

  test('is polled at once on return to the foreground', async () => {
    tracker.setActive(false);

    tracker.setActive(true);
    await advanceTime(0);

    expect(getCharge).toHaveBeenCalledTimes(1);
  });

  test('is still followed after its screen has closed', async () => {
    leaveScreen();
    getCharge.mockResolvedValue(PAID_BY_QR);

    await advanceTime(3000);

    expect(getPayment()).toMatchObject({ knownStatus: 'paid', isSeen: false });
  });

  test('is no longer polled once it has expired', async () => {
    getCharge.mockResolvedValue({ ...buildCharge(), state: 'expired' });

    await advanceTime(60000);

    expect(getCharge).toHaveBeenCalledTimes(1);
  });

  test('is followed past its expiry while the customer is paying', async () => {
    const paying = buildCharge('requires_auth', { method: 'qr' });
    getCharge.mockResolvedValueOnce({ ...paying, state: 'expired' });
    getCharge.mockResolvedValue(PAID_BY_QR);

    await advanceTime(2000);

    expect(getStatus(tracker)).toBe('paid');
  });

  test.each([
    [null, false],
    ['2027-01-10T05:41:00Z', true],
  ])('opened at %s has isCommitted %s', async (openedAt, expected) => {
    getCharge.mockResolvedValue({ ...buildCharge(), openedAt });

    await advanceTime(1000);

    expect(isCommitted(getPayment())).toBe(expected);
  });
});

describe('switching from a QR code to a card', () => {
  beforeEach(() => showPayment(QR_ATTEMPT, buildCharge()));

  test('pays the same charge', async () => {
    createAttempt.mockResolvedValue(buildCharge('succeeded'));

    await tracker.startAttempt(CARD_ATTEMPT);

    expect(createCharge).toHaveBeenCalledTimes(1);
    expect(createAttempt.mock.calls).toEqual([
      ['charge-1', { method: 'keyed', paymentToken: 'tok_1' }, 'card-key'],
    ]);
  });

  test('keeps following the code after the card is declined', async () => {
    createAttempt.mockResolvedValue(buildCharge('failed'));
    await tracker.startAttempt(CARD_ATTEMPT);
    getCharge.mockResolvedValue(PAID_BY_QR);

    await advanceTime(1000);

    expect(getStatus(tracker)).toBe('paid');
  });

  test('waits behind a payment in progress, without its challenge', async () => {
    createAttempt.mockRejectedValue(buildApiError(409, 'payment_in_progress'));
    getCharge.mockResolvedValue(buildCharge('requires_auth', { method: 'qr' }));

    await tracker.startAttempt(CARD_ATTEMPT);
    await advanceTime(5000);

    expect(getStatus(tracker)).toBe('blocked');
    expect(createAttempt).toHaveBeenCalledTimes(1);
  });

  test('shows an earlier payment as paid, and the card as unused', async () => {
    createAttempt.mockRejectedValue(buildApiError(409, 'already_paid'));
    getCharge.mockResolvedValue(PAID_BY_QR);

    await tracker.startAttempt(CARD_ATTEMPT);
    await advanceTime(0);

    expect(getPayment()).toMatchObject({
      knownStatus: 'paid',
      isCardUnused: true,
    });
  });

  test('sends no card once the payment is known', async () => {
    getCharge.mockResolvedValue(PAID_BY_QR);
    await advanceTime(1000);

    await tracker.startAttempt(CARD_ATTEMPT);

    expect(createAttempt).not.toHaveBeenCalled();
  });

  test('ignores a poll that was sent before the switch', async () => {
    let resolvePoll;
    getCharge.mockReturnValue(new Promise(resolve => (resolvePoll = resolve)));
    await advanceTime(1000);
    createAttempt.mockRejectedValue(TIMEOUT);
    await tracker.startAttempt(CARD_ATTEMPT);

    resolvePoll(buildCharge());
    await advanceTime(0);

    expect(getStatus(tracker)).toBe('checking');
  });
});

describe('a 3-D Secure challenge', () => {
  beforeEach(() => showPayment(CARD_ATTEMPT, buildCharge('requires_auth')));

  test('that was passed is confirmed', async () => {
    confirmAttempt.mockResolvedValue(buildCharge('succeeded'));

    tracker.finishAttempt(DRAFT.id, 'confirm');
    await advanceTime(0);

    expect(getStatus(tracker)).toBe('paid');
  });

  test('that was abandoned is cancelled', async () => {
    confirmAttempt.mockResolvedValue(buildCharge('requires_auth'));
    cancelAttempt.mockResolvedValue(buildCharge('failed'));

    tracker.finishAttempt(DRAFT.id, 'confirm');
    await advanceTime(0);

    expect(getStatus(tracker)).toBe('failed');
  });

  test('whose cancellation got no answer is "checking"', async () => {
    cancelAttempt.mockRejectedValue(TIMEOUT);

    tracker.finishAttempt(DRAFT.id, 'cancel');
    await advanceTime(10000);

    expect(getStatus(tracker)).toBe('checking');
  });

  test('that was captured before its cancellation is paid', async () => {
    cancelAttempt.mockResolvedValue(buildCharge('succeeded'));

    tracker.finishAttempt(DRAFT.id, 'cancel');
    await advanceTime(0);

    expect(getStatus(tracker)).toBe('paid');
  });
});

test('a paid charge is polled until its network cost arrives', async () => {
  await showPayment(CARD_ATTEMPT, buildCharge('succeeded'));
  getCharge.mockResolvedValueOnce(buildCharge('succeeded'));
  getCharge.mockResolvedValue(
    buildCharge('succeeded', { networkCostMinor: 315 }),
  );

  await advanceTime(60000);

  expect(getCharge).toHaveBeenCalledTimes(2);
});

test('an attempt that is started twice is sent once', async () => {
  await showPayment(CARD_ATTEMPT, buildCharge('failed'));

  await tracker.startAttempt(CARD_ATTEMPT);

  expect(createAttempt).not.toHaveBeenCalled();
});
