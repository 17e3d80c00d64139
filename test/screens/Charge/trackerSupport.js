/** Test files that import this module mock `src/api/charges`. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '../../../src/api/ApiError';
import * as chargesApi from '../../../src/api/charges';
import { getPaymentStatus } from '../../../src/screens/Charge/tracking/paymentStatus';
import { PaymentTracker } from '../../../src/screens/Charge/tracking/PaymentTracker';
import { buildDraft } from './factories';

export const TIMEOUT = new ApiError({ code: 'timeout', message: 'Too long.' });
export const DRAFT = buildDraft();
export const CARD_ATTEMPT = {
  draft: DRAFT,
  method: 'keyed',
  paymentToken: 'tok_1',
  idempotencyKey: 'card-key',
};
export const QR_ATTEMPT = {
  draft: DRAFT,
  method: 'qr',
  idempotencyKey: 'qr-key',
};

export async function resetEnvironment() {
  jest.useFakeTimers();
  jest.clearAllTimers();
  Object.values(chargesApi)
    .filter(jest.isMockFunction)
    .forEach(mock => mock.mockReset());
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
}

export function createTracker(memberId = 'member-1') {
  const tracker = new PaymentTracker(memberId);
  tracker.setActive(true);
  return tracker;
}

/** Stops `tracker` as a killed process would, and returns the next process's tracker. */
export async function restartTracker(tracker, memberId) {
  tracker.setActive(false);
  const nextTracker = createTracker(memberId);
  await nextTracker.restorePayments();
  return nextTracker;
}

export const buildApiError = (status, code) =>
  new ApiError({ status, code, message: `Refused: ${code}` });

export const getStatus = (tracker, draftId = DRAFT.id) =>
  getPaymentStatus(tracker.payments[draftId]);

export const advanceTime = milliseconds =>
  jest.advanceTimersByTimeAsync(milliseconds);

export async function readStorage() {
  const entries = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  return Object.values(entries).join();
}
