import { screen } from '@testing-library/react-native';

import { apiClient } from '../../../src/api/client';
import { RefundHistory } from '../../../src/screens/Refunds/RefundHistory';
import { renderWithProviders } from '../../support/renderWithProviders';
import { REFUND, TRANSACTION } from '../Transactions/fixtures';

jest.mock('../../../src/constants/layout', () => ({
  ...jest.requireActual('../../../src/constants/layout'),
  isRtl: true,
}));

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_ISOLATE = '\u2069';

test('in Arabic, the minus sign of a refund stays with its number', async () => {
  jest.spyOn(apiClient, 'get').mockResolvedValue({ items: [REFUND] });

  renderWithProviders(() => <RefundHistory transaction={TRANSACTION} />);

  expect(
    await screen.findByText(`${LEFT_TO_RIGHT_ISOLATE}−25.00${POP_ISOLATE}`),
  ).toBeVisible();
});
