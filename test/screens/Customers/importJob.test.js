import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../../src/api/ApiError';
import { apiClient } from '../../../src/api/client';
import { CustomersScreen } from '../../../src/screens/Customers/CustomersScreen';
import { ImportScreen } from '../../../src/screens/Customers/Import/ImportScreen';
import { renderWithProviders } from '../../support/renderWithProviders';

const FILE = { uri: 'file:///customers.csv', name: 'customers.csv', size: 80 };
const REPORT = {
  addedCount: 3,
  mergedCount: 0,
  skippedRows: [{ rowNumber: 3, name: '', reason: 'The name is missing.' }],
};

const Stack = createNativeStackNavigator();

function CustomersStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Customers" component={CustomersScreen} />
      <Stack.Screen name="CustomerImport" component={ImportScreen} />
    </Stack.Navigator>
  );
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Starts an import, leaves its screen, and returns `{resolve, reject}` of the upload. */
async function leaveDuringImport() {
  const upload = {};
  jest.spyOn(apiClient, 'get').mockResolvedValue({ items: [] });
  jest
    .spyOn(apiClient, 'request')
    .mockReturnValue(
      new Promise((resolve, reject) =>
        Object.assign(upload, { resolve, reject }),
      ),
    );
  renderWithProviders(CustomersStack, {
    adapters: { documentPicker: { pickFiles: async () => [FILE] } },
  });
  await pressButton('Import customers');
  await pressButton(/From a CSV file/);
  await pressButton('Back');
  return upload;
}

afterEach(() => jest.restoreAllMocks());

test('the customer list leads back to a running import', async () => {
  await leaveDuringImport();

  await pressButton(/Importing customers/);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('the report of an import that finished after leaving is available', async () => {
  const upload = await leaveDuringImport();
  upload.resolve(REPORT);

  await pressButton(/Your import report is ready/);

  expect(screen.getByText('1 row skipped')).toBeOnTheScreen();
});

test('the reason of an import that failed after leaving is available', async () => {
  const upload = await leaveDuringImport();
  upload.reject(
    new ApiError({ status: 422, code: 'not_utf8', message: 'Not UTF-8.' }),
  );

  await pressButton(/The import didn't finish/);

  expect(screen.getByText('Not UTF-8.')).toBeOnTheScreen();
});

test('a report that was seen is not offered again', async () => {
  const upload = await leaveDuringImport();
  upload.resolve(REPORT);
  await pressButton(/Your import report is ready/);

  await pressButton('Done');
  await pressButton('Import customers');

  expect(screen.getByText('From a CSV file')).toBeOnTheScreen();
});
