import { focusManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { createCharge, getCharge } from '../../../src/api/charges';
import { PaymentWatcher } from '../../../src/screens/Charge/tracking/PaymentWatcher';
import { usePaymentTracker } from '../../../src/screens/Charge/tracking/usePayments';
import {
  OWNER_ACCOUNT,
  renderWithProviders,
} from '../../support/renderWithProviders';
import { buildCharge } from './factories';
import {
  advanceTime,
  DRAFT,
  QR_ATTEMPT,
  resetEnvironment,
} from './trackerSupport';

jest.mock('../../../src/api/charges');

let tracker;
let alerts;
let view;

function TestScreen() {
  tracker = usePaymentTracker();
  return <PaymentWatcher />;
}

beforeEach(async () => {
  await resetEnvironment();
  focusManager.setFocused(true);
  createCharge.mockResolvedValue(buildCharge());
  getCharge.mockResolvedValue(buildCharge('succeeded', { method: 'qr' }));
  alerts = {
    showAlert: jest.fn().mockResolvedValue(),
    subscribeToPresses: () => () => {},
  };
  // Trackers are kept by member, so each test gets its own.
  const member = { id: expect.getState().currentTestName };
  view = renderWithProviders(TestScreen, {
    account: { ...OWNER_ACCOUNT, member },
    adapters: { alerts },
  });
  await act(() => tracker.startAttempt(QR_ATTEMPT));
});

test.each([
  ['in the background', () => focusManager.setFocused(false)],
  ['offline', () => onlineManager.setOnline(false)],
  ['after sign-out', () => view.unmount()],
])('polling stops %s', async (_name, interrupt) => {
  interrupt();

  await act(() => advanceTime(10000));

  expect(getCharge).not.toHaveBeenCalled();
});

test('a payment that arrives off screen raises one alert', async () => {
  await act(() => advanceTime(10000));

  expect(alerts.showAlert.mock.calls).toMatchObject([
    [{ title: 'Payment received', body: 'AED\u00A0252.00' }],
  ]);
});

test('a payment that arrives on screen raises no alert', async () => {
  tracker.viewPayment(DRAFT.id);

  await act(() => advanceTime(10000));

  expect(tracker.payments[DRAFT.id].knownStatus).toBe('paid');
  expect(alerts.showAlert).not.toHaveBeenCalled();
});
