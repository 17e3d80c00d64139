import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ApiError } from '../../../src/api/ApiError';
import { apiClient } from '../../../src/api/client';
import { useRecentPayments } from '../../../src/api/payables';
import { LinkEditorScreen } from '../../../src/screens/Links/LinkEditorScreen';
import { PayableRow } from '../../../src/screens/Links/PayableRow';
import { usePaymentAlerts } from '../../../src/screens/Links/usePaymentAlerts';
import { renderWithProviders } from '../../support/renderWithProviders';

const LINK = {
  id: 'link-1',
  type: 'link',
  state: 'active',
  title: 'Peony bouquet',
  currency: 'AED',
  items: [{ name: 'Peony stems', qty: 2, unitMinor: 5000 }],
  subtotalMinor: 10000,
  amountMinor: 10500,
  discountType: 'none',
  discountValue: '0',
  taxPct: '5',
  tipsEnabled: false,
  shippingRequired: false,
  singleUse: true,
  note: '',
  storeId: 'store-1',
  expiresAt: null,
};

const get = jest.spyOn(apiClient, 'get');
const put = jest.spyOn(apiClient, 'put');

describe('the editor', () => {
  function openEditor(link, params) {
    get.mockResolvedValue(link);
    renderWithProviders(LinkEditorScreen, { params });
    return screen.findByLabelText('Title');
  }

  test('the total follows the quantity', async () => {
    await openEditor(LINK, { id: LINK.id });

    fireEvent.press(screen.getByLabelText('One more: Peony stems'));

    expect(await screen.findByText('AED 157.50')).toBeOnTheScreen();
  });

  test("the server's refusal appears beside its field and the edits stay", async () => {
    const fields = { expiresAt: 'Choose a later one.' };
    put.mockRejectedValue(new ApiError({ status: 422, fields }));
    fireEvent.changeText(await openEditor(LINK, { id: LINK.id }), 'Tulips');

    fireEvent.press(screen.getByLabelText('Save changes'));

    expect(await screen.findByText('Choose a later one.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tulips');
  });

  test('a duplicate drops an expiry that has passed', async () => {
    const link = { ...LINK, expiresAt: '2020-01-01T00:00:00Z' };

    await openEditor(link, { duplicateOfId: LINK.id });

    expect(screen.getByText('Never')).toBeOnTheScreen();
  });

  test('a duplicate of a shared charge keeps its total', async () => {
    const charge = { ...LINK, type: 'charge', title: '', items: [] };

    await openEditor(charge, { duplicateOfId: LINK.id });

    expect(screen.getByText('AED 105.00')).toBeOnTheScreen();
  });
});

describe('a row', () => {
  function renderRow(payable, payableActions) {
    renderWithProviders(() => (
      <GestureHandlerRootView>
        <PayableRow
          payable={payable}
          payableActions={payableActions}
          openRowRef={{ current: null }}
        />
      </GestureHandlerRootView>
    ));
    return screen.getByRole('button', { name: /Peony bouquet/ });
  }

  const INVOICE = { ...LINK, type: 'invoice', dueDate: '2099-01-01' };

  test.each([
    ['an active link', LINK, ['share', 'duplicate', 'void']],
    ['a paid link', { ...LINK, state: 'paid' }, ['duplicate']],
    ['a draft invoice', { ...INVOICE, state: 'draft' }, ['duplicate']],
    [
      'a recurring invoice',
      { ...INVOICE, state: 'sent', recurrence: 'monthly' },
      ['duplicate', 'void'],
    ],
  ])('of %s offers its accessibility actions', (_name, payable, expected) => {
    const { accessibilityActions } = renderRow(payable).props;

    expect(accessibilityActions.map(({ name }) => name)).toEqual(expected);
  });

  test('runs an accessibility action', () => {
    const voidPayable = jest.fn();

    fireEvent(renderRow(LINK, { voidPayable }), 'accessibilityAction', {
      nativeEvent: { actionName: 'void' },
    });

    expect(voidPayable).toHaveBeenCalledWith(LINK);
  });
});

describe('payment alerts', () => {
  const buildPayment = id => ({ ...LINK, id, payerName: 'Layla' });

  /** Returns `pollPayments(ids)`, which completes one more poll, and the adapter and navigation. */
  async function startAlerts(initialIds) {
    const alerts = {
      requestPermission: async () => true,
      showAlert: jest.fn(),
      subscribeToPresses: jest.fn(() => () => {}),
    };
    const rendered = {};
    function Host({ navigation }) {
      usePaymentAlerts();
      Object.assign(rendered, { navigation, query: useRecentPayments() });
      return null;
    }
    const respondWith = ids =>
      get.mockResolvedValue({ items: ids.map(buildPayment) });
    const waitForIds = ids =>
      waitFor(() => expect(rendered.query.data).toHaveLength(ids.length));
    respondWith(initialIds);
    renderWithProviders(Host, { adapters: { alerts } });
    await waitForIds(initialIds);

    async function pollPayments(ids) {
      respondWith(ids);
      await act(() => rendered.query.refetch());
      await waitForIds(ids);
    }
    return { alerts, pollPayments, navigation: rendered.navigation };
  }

  test('each payment after the start alerts once', async () => {
    const { alerts, pollPayments } = await startAlerts(['earlier']);

    await pollPayments(['first', 'earlier']);
    await pollPayments(['second', 'first', 'earlier']);

    expect(alerts.showAlert.mock.calls.map(([alert]) => alert.data)).toEqual([
      { transactionId: 'first' },
      { transactionId: 'second' },
    ]);
  });

  test('pressing an alert opens its transaction', async () => {
    const { alerts, navigation } = await startAlerts([]);
    const navigate = jest.spyOn(navigation, 'navigate').mockReturnValue();
    const [handlePress] = alerts.subscribeToPresses.mock.lastCall;

    handlePress({ transactionId: 'first' });

    expect(navigate).toHaveBeenCalledWith('TransactionDetail', { id: 'first' });
  });

  test("pressing another feature's alert opens nothing", async () => {
    const { alerts, navigation } = await startAlerts([]);
    const navigate = jest.spyOn(navigation, 'navigate').mockReturnValue();
    const [handlePress] = alerts.subscribeToPresses.mock.lastCall;

    handlePress({ chargeDraftId: 'draft-1' });

    expect(navigate).not.toHaveBeenCalled();
  });
});
