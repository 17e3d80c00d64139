import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createRefundStorage } from '../../src/api/refundStorage';
import { Button } from '../../src/components/Button';
import { useEraseLocalData } from '../../src/hooks/useEraseLocalData';
import { renderWithProviders } from '../support/renderWithProviders';

jest.mock('../../src/api/auth', () => ({ signOut: jest.fn() }));

function EraseButton() {
  return <Button title="Erase" onPress={useEraseLocalData()} />;
}

test("deleting an account removes only that member's refund requests", async () => {
  const request = { idempotencyKey: 'key', body: { amountMinor: 700 } };
  await createRefundStorage('member-1', 'transaction-1').saveRequest(request);
  await createRefundStorage('member-2', 'transaction-1').saveRequest(request);
  renderWithProviders(EraseButton);

  fireEvent.press(screen.getByText('Erase'));

  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toEqual([
      'wasla.refunds.member-2.transaction-1',
    ]),
  );
});
