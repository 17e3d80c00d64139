import { fireEvent, screen } from '@testing-library/react-native';

import { apiClient } from '../../../src/api/client';
import { ImportScreen } from '../../../src/screens/Customers/Import/ImportScreen';
import { renderWithProviders } from '../../support/renderWithProviders';

const CONTACTS = Array.from({ length: 5000 }, (_, index) => ({
  id: String(index),
  name: `Contact ${index}`,
  emails: [`contact${index}@example.com`],
  phones: [],
}));

async function openContactPicker() {
  const contacts = {
    requestPermission: async () => true,
    listContacts: async () => CONTACTS,
  };
  renderWithProviders(ImportScreen, { adapters: { contacts } });
  fireEvent.press(screen.getByText('From contacts'));
  await screen.findByText('5000 contacts');
}

afterEach(() => jest.restoreAllMocks());

test('thousands of contacts mount under 40 rows', async () => {
  await openContactPicker();

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(40);
});

test('the report adds up every batch of contacts', async () => {
  jest.spyOn(apiClient, 'post').mockImplementation(async (_url, body) => ({
    addedCount: body.contacts.length - 1,
    mergedCount: 0,
    skippedRows: [{ rowNumber: 1, name: body.contacts[0].name, reason: 'Bad' }],
  }));
  await openContactPicker();

  fireEvent.press(screen.getByText('Select all'));
  fireEvent.press(screen.getByText('Import 5000 contacts'));

  expect(await screen.findByText('4975 customers added')).toBeOnTheScreen();
  expect(screen.getByText('25 contacts skipped')).toBeOnTheScreen();
});

test('a selection survives a search that hides it', async () => {
  await openContactPicker();
  fireEvent.press(screen.getByText('Contact 0'));

  fireEvent.changeText(screen.getByLabelText('Search contacts'), '4999');
  fireEvent.press(await screen.findByText('Contact 4999'));

  expect(screen.getByText('Import 2 contacts')).toBeOnTheScreen();
});
