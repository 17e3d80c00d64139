import { act, screen } from '@testing-library/react-native';

import { ApiError } from '../../../src/api/ApiError';
import { apiClient } from '../../../src/api/client';
import { TransactionRow } from '../../../src/components/TransactionRow';
import { TransactionDetailScreen } from '../../../src/screens/Transactions/TransactionDetailScreen';
import { TransactionsScreen } from '../../../src/screens/Transactions/TransactionsScreen';
import {
  OWNER_ACCOUNT,
  renderWithProviders,
} from '../../support/renderWithProviders';
import { REFUND, TRANSACTION } from './fixtures';

/** Answers each GET from `responses` by path, and any other with an empty list. */
function mockApi(responses) {
  jest.spyOn(apiClient, 'get').mockImplementation(async url => {
    if (responses[url] instanceof Error) {
      throw responses[url];
    }
    return responses[url] ?? { items: [], nextCursor: null };
  });
}

/** Each screen starts further queries once its first one has data. */
async function settleQueries() {
  for (let round = 0; round < 3; round++) {
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
}

function renderDetail({ transaction, refunds = [], receipts = [], account }) {
  mockApi({
    '/transactions/transaction-1': { ...TRANSACTION, ...transaction },
    '/transactions/transaction-1/refunds': { items: refunds },
    '/transactions/transaction-1/receipts': { items: receipts },
  });
  renderWithProviders(TransactionDetailScreen, {
    account,
    params: { id: TRANSACTION.id },
  });
  return settleQueries();
}

beforeEach(() => jest.useFakeTimers());

test('failed totals show an error and no zero', async () => {
  mockApi({ '/transactions/totals': new ApiError({ status: 500 }) });

  renderWithProviders(TransactionsScreen);
  await settleQueries();

  expect(screen.getByText("We couldn't load your totals.")).toBeVisible();
  expect(screen.queryByText(/0\.00/)).toBeNull();
});

test('a member without the refunds permission cannot refund', async () => {
  await renderDetail({ account: { ...OWNER_ACCOUNT, permissions: [] } });

  expect(screen.getByRole('button', { name: 'Send receipt' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();
});

test('a pending refund shows as pending', async () => {
  await renderDetail({ refunds: [{ ...REFUND, state: 'pending' }] });

  expect(screen.getByText('Item returned')).toBeVisible();
  expect(screen.getByText('Pending')).toBeVisible();
});

test('a failed receipt offers to resend', async () => {
  const receipt = { id: '1', toEmail: 'layla@example.com', status: 'failed' };

  await renderDetail({ receipts: [receipt] });

  expect(screen.getByText(/check the address and resend/)).toBeVisible();
});

test.each([
  [{ isLate: true }, 'This payment arrived late'],
  [{ isLate: true, isDuplicate: true }, 'This was paid twice'],
  [
    { state: 'failed', capturedAt: null, failureCode: 'card_declined' },
    'The bank declined this card. Try another card.',
  ],
])('the outcome %j is explained', async (transaction, expected) => {
  await renderDetail({ transaction });

  expect(screen.getByText(expected)).toBeVisible();
});

test("a row does not truncate the card's last 4 digits", () => {
  const card = { cardBrand: 'mastercard', last4: '4444', title: '' };

  renderWithProviders(() => (
    <TransactionRow transaction={{ ...TRANSACTION, ...card }} />
  ));

  expect(screen.getByText(/Mastercard 4444/)).not.toHaveProp('numberOfLines');
});
