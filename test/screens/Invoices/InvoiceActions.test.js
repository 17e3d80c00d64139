import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { apiClient } from '../../../src/api/client';
import { InvoiceFooter } from '../../../src/screens/Invoices/detail/InvoiceActions';
import { renderWithProviders } from '../../support/renderWithProviders';

const MARKED_INVOICE = {
  id: 'invoice-1',
  number: 'INV-0001',
  state: 'paid',
  manualPaymentMethod: 'cash',
  recurrence: 'none',
  recipientEmail: 'accounts@example.com',
  amountMinor: 367500,
  currency: 'AED',
};

function renderFooter(invoice) {
  renderWithProviders(() => <InvoiceFooter invoice={invoice} />);
}

async function answerMarkUnpaid(answer) {
  fireEvent.press(screen.getByRole('button', { name: 'Mark as unpaid' }));
  const dialog = within(screen.UNSAFE_getByProps({ role: 'alertdialog' }));
  await act(async () => fireEvent.press(dialog.getByText(answer)));
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.spyOn(apiClient, 'post').mockResolvedValue(MARKED_INVOICE);
});

test('an invoice that was marked as paid can be marked as unpaid', async () => {
  renderFooter(MARKED_INVOICE);

  await answerMarkUnpaid('Mark as unpaid');

  expect(apiClient.post.mock.calls).toEqual([
    ['/invoices/invoice-1/mark-unpaid'],
  ]);
});

test('cancelling the confirmation leaves the invoice paid', async () => {
  renderFooter(MARKED_INVOICE);

  await answerMarkUnpaid('Cancel');

  expect(apiClient.post).not.toHaveBeenCalled();
});

test('an invoice that was paid online does not offer Mark as unpaid', () => {
  renderFooter({ ...MARKED_INVOICE, manualPaymentMethod: null });

  expect(screen.queryByText('Mark as unpaid')).toBeNull();
});

test('a running series offers Stop series in the footer', () => {
  renderFooter({
    ...MARKED_INVOICE,
    state: 'sent',
    manualPaymentMethod: null,
    recurrence: 'monthly',
    nextIssueDate: '2027-02-10',
  });

  expect(screen.getByRole('button', { name: 'Stop series' })).toBeEnabled();
});
