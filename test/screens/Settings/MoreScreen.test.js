import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiClient } from '../../../src/api/client';
import { restoreSession } from '../../../src/api/session';
import { transactionKeys } from '../../../src/api/transactions';
import { deleteUserDrafts, saveDraft } from '../../../src/drafts/draftStorage';
import { MoreScreen } from '../../../src/screens/Settings/MoreScreen';
import {
  OWNER_ACCOUNT,
  renderWithProviders,
} from '../../support/renderWithProviders';

jest.useFakeTimers();

const RESTRICTED_ROWS = [
  'Payouts',
  'Bank account',
  'Card processor',
  'Team',
  'Business profile',
  'Leave business',
];

async function renderMore({
  permissions = OWNER_ACCOUNT.permissions,
  adapters,
  cachedQueries,
} = {}) {
  const merchant = { ...OWNER_ACCOUNT.merchant, reminderOffsets: [0] };
  const account = { ...OWNER_ACCOUNT, merchant, permissions };
  jest.spyOn(apiClient, 'get').mockResolvedValue(account);
  renderWithProviders(MoreScreen, { account, adapters, cachedQueries });
  // Lets the queries for the account and the stored drafts resolve.
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(async () => {
  onlineManager.setOnline(true);
  await deleteUserDrafts(OWNER_ACCOUNT.userId);
});

test.each([
  [
    'an owner',
    OWNER_ACCOUNT.permissions,
    ['Payouts', 'Bank account', 'Card processor', 'Team', 'Business profile'],
  ],
  [
    'a store manager',
    ['team', 'business_settings'],
    ['Team', 'Business profile', 'Leave business'],
  ],
  ['a staff member', [], ['Leave business']],
])('%s sees only their rows', async (_role, permissions, expectedRows) => {
  await renderMore({ permissions });

  expect(RESTRICTED_ROWS.filter(title => screen.queryByText(title))).toEqual(
    expectedRows,
  );
});

test('signing out warns about an unsynced draft', async () => {
  await saveDraft(OWNER_ACCOUNT.userId, { id: 'draft-1', type: 'link' });
  await renderMore();

  fireEvent.press(screen.getByText('Sign out'));

  expect(screen.getByText(/1 draft on this phone hasn't/)).toBeOnTheScreen();
});

test('the language can be changed offline', async () => {
  const device = { restartInLanguage: jest.fn() };
  onlineManager.setOnline(false);
  await renderMore({ adapters: { device } });

  fireEvent.press(screen.getByText('Language'));
  fireEvent.press(await screen.findByText('العربية'));

  expect(device.restartInLanguage).toHaveBeenCalledWith('ar');
});

describe("the member's records on the phone", () => {
  const OWN_KEYS = [
    'wasla.payments.member-1.payment-1',
    'wasla.chargeStore.member-1',
    'wasla.refundRequest.transaction-1',
  ];
  const OTHER_MEMBER_KEYS = [
    'wasla.payments.member-2.payment-2',
    'wasla.chargeStore.member-2',
    'wasla.refundRequest.transaction-2',
  ];

  async function confirmAction(rowTitle, confirmLabel) {
    fireEvent.press(screen.getByText(rowTitle));
    fireEvent.press(screen.getByLabelText(confirmLabel));
    await act(() => jest.advanceTimersByTimeAsync(100));
  }

  beforeEach(async () => {
    for (const key of [...OWN_KEYS, ...OTHER_MEMBER_KEYS]) {
      await AsyncStorage.setItem(key, '{}');
    }
    await saveDraft(OWNER_ACCOUNT.userId, { id: 'draft-1', type: 'link' });
    await restoreSession({ load: async () => '{}', clear: async () => {} });
    jest.spyOn(apiClient, 'post').mockResolvedValue(null);
    jest.spyOn(apiClient, 'delete').mockResolvedValue(null);
    await renderMore({
      permissions: ['refunds'],
      cachedQueries: [[transactionKeys.detail('transaction-1'), {}]],
    });
  });

  test('outlive a sign-out, except for drafts', async () => {
    await confirmAction('Sign out', 'Sign out');

    expect(await AsyncStorage.getAllKeys()).toEqual([
      ...OWN_KEYS,
      ...OTHER_MEMBER_KEYS,
    ]);
  });

  test('are deleted with the account', async () => {
    await confirmAction('Delete account', 'Delete');

    expect(await AsyncStorage.getAllKeys()).toEqual(OTHER_MEMBER_KEYS);
  });
});
