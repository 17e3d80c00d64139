import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiClient } from '../../../src/api/client';
import { AppText } from '../../../src/components/AppText';
import { ChargeScreen } from '../../../src/screens/Charge/ChargeScreen';
import {
  OWNER_ACCOUNT,
  renderWithProviders,
} from '../../support/renderWithProviders';

// Every part of the screen draws text, so the calls of AppText show which parts rendered.
jest.mock('../../../src/components/AppText', () => {
  const actual = jest.requireActual('../../../src/components/AppText');
  return { ...actual, AppText: jest.fn(actual.AppText) };
});

const getButton = name => screen.getByRole('button', { name });
const getChargeButton = () => getButton(/^Charge/);

function pressKeys(keys) {
  for (const key of keys) {
    fireEvent.press(getButton(key === '.' ? 'Decimal point' : key));
  }
}

async function renderScreen(merchantFields, params) {
  const merchant = { ...OWNER_ACCOUNT.merchant, ...merchantFields };
  renderWithProviders(ChargeScreen, {
    account: { ...OWNER_ACCOUNT, merchant },
    params,
  });
  await screen.findByText(/4,280.50|Couldn't load/);
}

beforeEach(() => {
  onlineManager.setOnline(true);
  jest
    .spyOn(apiClient, 'get')
    .mockResolvedValue({ grossMinor: 428050, currency: 'AED' });
});

test('a key press re-renders only the amount and the button', async () => {
  await renderScreen();
  pressKeys('24');
  AppText.mockClear();

  pressKeys('0');

  expect(AppText.mock.calls.map(([{ children }]) => children)).toEqual([
    ['240', expect.anything()],
    '+ 12.00 VAT',
    'Charge AED\u00A0252.00',
  ]);
});

test('the keypad takes three decimals of KWD', async () => {
  await renderScreen({ settlementCurrency: 'KWD', defaultTaxPct: '0' });

  pressKeys('18.600');

  expect(getButton('Charge KWD 18.600')).toBeEnabled();
});

test('the decimal key is disabled for JPY', async () => {
  await renderScreen({ settlementCurrency: 'JPY' });

  expect(getButton('Decimal point')).toBeDisabled();
});

test('a digit past the limit is ignored, and the limit is named', async () => {
  await renderScreen({ defaultTaxPct: '0' });

  pressKeys('1000000000');

  expect(getButton('Charge AED 100,000,000.00')).toBeEnabled();
  expect(
    screen.getByText('The most you can charge is AED 999,999,999.99.'),
  ).toBeVisible();
});

test('a total that tax takes past the limit cannot be charged', async () => {
  await renderScreen();

  pressKeys('999999999');

  expect(getChargeButton()).toBeDisabled();
});

test('zero cannot be charged', async () => {
  await renderScreen();

  pressKeys('0.00');

  expect(getChargeButton()).toBeDisabled();
});

test('an unfinished account setup blocks charging', async () => {
  await renderScreen({ processorStatus: 'pending' });

  pressKeys('5');

  expect(getChargeButton()).toBeDisabled();
  expect(screen.getByText('Finish account setup')).toBeVisible();
});

test('offline, charging is disabled with the reason', async () => {
  await renderScreen();
  pressKeys('5');

  act(() => onlineManager.setOnline(false));

  expect(getChargeButton()).toBeDisabled();
  expect(screen.getByText(/Connect to take a payment/)).toBeVisible();
});

test("today's total does not show as zero when it fails to load", async () => {
  apiClient.get.mockRejectedValue(new Error('Network Error'));

  await renderScreen();

  expect(getButton(/Couldn't load/)).toBeVisible();
  expect(screen.queryByText('AED 0.00')).toBeNull();
});

test('the customer param presets the customer', async () => {
  await renderScreen({}, { customer: { id: 'customer-1', name: 'Layla' } });

  expect(getButton('Layla')).toBeSelected();
});
