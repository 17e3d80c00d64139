import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';

import { alerts } from '../../src/adapters/alerts';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const DATA = { transactionId: 'transaction-1' };

function emitEvent(registration, type) {
  const [handleEvent] = notifee[registration].mock.lastCall;
  return handleEvent({ type, detail: { notification: { data: DATA } } });
}

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('the status %s permits alerts: %s', async (status, expected) => {
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await alerts.requestPermission()).toBe(expected);
});

test('shows an alert that opens the app, on the payments channel', async () => {
  const alert = { id: '1', title: 'Paid', body: 'AED 50.00', data: DATA };

  await alerts.showAlert(alert);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...alert,
    android: { channelId: 'payments', pressAction: { id: 'default' } },
  });
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a press from %s',
  async registration => {
    const listener = jest.fn();
    alerts.subscribeToPresses(listener);

    await emitEvent(registration, EventType.PRESS);

    expect(listener.mock.calls).toEqual([[DATA]]);
  },
);

test('does not report a dismissal', async () => {
  const listener = jest.fn();
  alerts.subscribeToPresses(listener);

  await emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('reports nothing after unsubscribing', async () => {
  const listener = jest.fn();
  const unsubscribe = alerts.subscribeToPresses(listener);

  unsubscribe();
  await emitEvent('onForegroundEvent', EventType.PRESS);

  expect(listener).not.toHaveBeenCalled();
});
