import { act, fireEvent, screen } from '@testing-library/react-native';

import { showValidationToast } from '../../../src/components/Toast';
import { MemberEditorScreen } from '../../../src/screens/Team/MemberEditorScreen';
import {
  OWNER_ACCOUNT,
  renderWithProviders,
} from '../../support/renderWithProviders';

jest.mock('../../../src/components/Toast');

test('an invitation without a store shows the reason as a toast', async () => {
  const stores = [...OWNER_ACCOUNT.stores, { id: 'store-2', name: 'Marina' }];
  renderWithProviders(MemberEditorScreen, {
    account: { ...OWNER_ACCOUNT, stores },
  });
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Email'), 'rashid@example.com'),
  );

  await act(async () => fireEvent.press(screen.getByText('Send invitation')));

  expect(showValidationToast).toHaveBeenCalledWith(
    'Choose at least one store.',
  );
});
