import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiClient } from '../../../src/api/client';
import { CustomerEditorScreen } from '../../../src/screens/Customers/CustomerEditorScreen';
import { renderWithProviders } from '../../support/renderWithProviders';

const ROUTE = { params: { customer: { id: 'customer-1', name: 'Layla' } } };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['CustomerDetail', 2],
  ['InvoiceDetail', 1],
])(
  'deleting a customer opened from %s closes %i screens',
  async (name, screenCount) => {
    jest.spyOn(apiClient, 'delete').mockResolvedValue();
    const navigation = {
      getState: () => ({ routes: [{ name }, { name: 'CustomerEditor' }] }),
      pop: jest.fn(),
    };
    renderWithProviders(() => (
      <CustomerEditorScreen navigation={navigation} route={ROUTE} />
    ));

    fireEvent.press(screen.getByText('Delete customer'));
    await act(async () => fireEvent.press(screen.getByText('Delete')));

    expect(navigation.pop).toHaveBeenCalledWith(screenCount);
  },
);
