import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../../src/api/ApiError';
import { apiClient } from '../../../src/api/client';
import { CustomerDetailScreen } from '../../../src/screens/Customers/CustomerDetailScreen';
import { renderWithProviders } from '../../support/renderWithProviders';

const LISTED_CUSTOMER = {
  id: 'customer-1',
  name: 'Layla Haddad',
  phone: '+971501234567',
  displayPhone: '+971 50 123 4567',
  source: 'manual',
  createdAt: '2027-01-10T08:00:00+00:00',
};

function renderWithError(fields) {
  jest.spyOn(apiClient, 'get').mockRejectedValue(new ApiError(fields));
  renderWithProviders(CustomerDetailScreen, {
    params: { id: LISTED_CUSTOMER.id, listedCustomer: LISTED_CUSTOMER },
  });
}

afterEach(() => jest.restoreAllMocks());

test('without a connection a listed customer can be called, and no total shows', async () => {
  renderWithError({ code: 'network', message: 'No connection.' });

  await screen.findByText("Lifetime paid isn't available right now");

  expect(screen.getByRole('button', { name: /Call/ })).toBeEnabled();
});

test('a listed customer whom the server no longer has is hidden', async () => {
  renderWithError({ status: 404, code: 'not_found', message: 'Not found.' });

  await screen.findByText("This isn't available");

  expect(screen.queryByText('Layla Haddad')).toBeNull();
});

test('Try again loads the lifetime total with the transactions', async () => {
  renderWithError({ code: 'network', message: 'No connection.' });
  const retryButton = await screen.findByText('Try again');
  const lifetimePaid = { amountMinor: 25200, currency: 'AED', paymentCount: 0 };
  apiClient.get.mockImplementation(async url =>
    url === '/transactions'
      ? { items: [] }
      : { ...LISTED_CUSTOMER, lifetimePaid },
  );

  fireEvent.press(retryButton);

  expect(await screen.findByText(/252\.00/)).toBeOnTheScreen();
});
