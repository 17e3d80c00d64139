import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiClient } from '../../../src/api/client';
import { DeliveryFailureBanner } from '../../../src/screens/Invoices/detail/DeliveryFailureBanner';
import { renderWithProviders } from '../../support/renderWithProviders';

const FAILED_EMAIL = { toEmail: 'typo@example.com', emailStatus: 'failed' };
const INVOICE = {
  id: 'invoice-1',
  state: 'sent',
  customerId: null,
  recipientEmail: 'typo@example.com',
  timeline: [FAILED_EMAIL],
};

function renderBanner(changes) {
  renderWithProviders(() => (
    <DeliveryFailureBanner invoice={{ ...INVOICE, ...changes }} />
  ));
}

afterEach(() => jest.restoreAllMocks());

test('a refused email is reported', () => {
  renderBanner();

  expect(screen.getByText("The email didn't arrive")).toBeOnTheScreen();
});

test('after the address is corrected the banner resends the invoice', async () => {
  jest.spyOn(apiClient, 'post').mockResolvedValue(INVOICE);
  renderBanner({ recipientEmail: 'accounts@example.com' });

  fireEvent.press(screen.getByText('Send it to the new address'));
  await act(async () => fireEvent.press(screen.getByText('Resend')));

  expect(apiClient.post).toHaveBeenCalledWith('/invoices/invoice-1/resend');
});

test('a later email that was accepted removes the banner', () => {
  renderBanner({
    timeline: [FAILED_EMAIL, { ...FAILED_EMAIL, emailStatus: 'sent' }],
  });

  expect(screen.queryByText("The email didn't arrive")).toBeNull();
});
