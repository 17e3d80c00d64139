import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '../../../src/api/ApiError';
import { apiClient } from '../../../src/api/client';
import { InvoiceEditorScreen } from '../../../src/screens/Invoices/editor/InvoiceEditorScreen';
import {
  OWNER_ACCOUNT,
  renderWithProviders,
} from '../../support/renderWithProviders';

const mockNavigation = { goBack: jest.fn() };
jest.mock('@react-navigation/native', () => {
  const actual = jest.requireActual('@react-navigation/native');
  return {
    ...actual,
    useNavigation: () => ({ ...actual.useNavigation(), ...mockNavigation }),
  };
});

const DRAFT = {
  id: 'invoice-1',
  state: 'draft',
  title: '',
  customerId: 'customer-1',
  recipientName: 'Marina Hotel',
  recipientEmail: 'accounts@example.com',
  storeId: 'store-1',
  currency: 'AED',
  items: [{ name: 'Lobby flowers', qty: 1, unitMinor: 350000 }],
  discountType: 'none',
  discountValue: '0',
  taxPct: '5',
  tipsEnabled: false,
  shippingRequired: false,
  note: '',
  issueDate: '2099-01-10',
  dueDate: '2099-01-24',
  recurrence: 'none',
  recurrenceEnd: null,
  recurrenceCount: null,
  remindersOn: true,
  language: 'en',
  attachments: [],
};
const FILE = {
  uri: 'file:///quote.pdf',
  name: 'quote.pdf',
  type: 'application/pdf',
  size: 2048,
};
const NETWORK_ERROR = new ApiError({
  code: 'network',
  message: 'No connection.',
});

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function renderEditor(account = OWNER_ACCOUNT) {
  const merchant = { ...account.merchant, reminderOffsets: [-3, 0, 7] };
  renderWithProviders(InvoiceEditorScreen, {
    account: { ...account, merchant },
    adapters: { documentPicker: { pickFiles: async () => [FILE] } },
    params: { id: DRAFT.id },
  });
  await act(async () => {});
}

async function attachFile() {
  await pressButton('Attach a file');
  await screen.findByText('quote.pdf');
}

async function pressSendAndConfirm() {
  await pressButton('Send');
  await pressButton('Send invoice');
}

beforeEach(() => {
  jest.restoreAllMocks();
  mockNavigation.goBack.mockClear();
  jest.spyOn(apiClient, 'get').mockResolvedValue(DRAFT);
  jest.spyOn(apiClient, 'put').mockResolvedValue(DRAFT);
  jest
    .spyOn(apiClient, 'post')
    .mockResolvedValue({ ...DRAFT, state: 'sent', number: 'INV-0001' });
  jest.spyOn(apiClient, 'request');
});

test('a refused file shows its reason, and the draft is saved but not sent', async () => {
  apiClient.request.mockRejectedValue(
    new ApiError({
      status: 422,
      code: 'file_type_mismatch',
      message: 'This file is really a PNG.',
    }),
  );
  await renderEditor();
  await attachFile();

  await pressSendAndConfirm();

  expect(await screen.findByText('This file is really a PNG.')).toBeTruthy();
  expect(apiClient.put).toHaveBeenCalledTimes(1);
  expect(apiClient.post).not.toHaveBeenCalled();
});

test('an upload shows its progress', async () => {
  apiClient.request.mockImplementation(({ onUploadProgress }) => {
    onUploadProgress({ progress: 0.4 });
    return new Promise(() => {});
  });
  await renderEditor();
  await attachFile();

  await pressButton('Save draft');

  expect(
    await screen.findByRole('progressbar', { value: { now: 40 } }),
  ).toBeTruthy();
});

test('an interrupted upload is retried with the same id', async () => {
  apiClient.request.mockRejectedValue(NETWORK_ERROR);
  await renderEditor();
  await attachFile();
  await pressButton('Save draft');

  await pressButton('Upload quote.pdf again');

  await waitFor(() => expect(apiClient.request).toHaveBeenCalledTimes(2));
  const [[first], [second]] = apiClient.request.mock.calls;
  expect(second.url).toBe(first.url);
  await screen.findByText('No connection.');
});

test('a draft that was sent meanwhile returns to its detail without a second send', async () => {
  apiClient.put.mockRejectedValue(
    new ApiError({ status: 409, code: 'not_a_draft', message: 'Sent.' }),
  );
  await renderEditor();

  await pressSendAndConfirm();

  await waitFor(() => expect(mockNavigation.goBack).toHaveBeenCalled());
  expect(apiClient.post).not.toHaveBeenCalled();
});

test('staff see that they have no access', async () => {
  await renderEditor({ ...OWNER_ACCOUNT, permissions: [] });

  expect(await screen.findByText("You don't have access")).toBeTruthy();
});
