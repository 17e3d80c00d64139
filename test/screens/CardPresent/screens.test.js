import { useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { AppState, View } from 'react-native';

import { ChallengeSheet } from '../../../src/screens/CardPresent/ChallengeSheet';
import { KeyCardScreen } from '../../../src/screens/CardPresent/KeyCardScreen';
import { ScanCardScreen } from '../../../src/screens/CardPresent/ScanCardScreen';
import { TapToPayScreen } from '../../../src/screens/CardPresent/TapToPayScreen';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: jest.fn(),
}));

const DRAFT = { amountMinor: 8500, totalMinor: 8500, currency: 'USD' };
const COLLECTED = { outcome: 'collected', paymentToken: 'tok_1' };
const navigation = { replace: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  useNavigation.mockReturnValue(navigation);
  act(() => onlineManager.setOnline(true));
});

async function renderScreen(Component, adapters, draft = DRAFT) {
  renderWithProviders(
    ({ route }) => <Component route={route} navigation={navigation} />,
    { adapters, params: { draft } },
  );
  await act(async () => {});
}

const pressButton = name =>
  act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });

const changeAppState = appState =>
  act(async () => {
    for (const [, listener] of [...AppState.addEventListener.mock.calls]) {
      listener(appState);
    }
  });

/** Returns a CardEntry call that stays pending until its signal is aborted. */
function createPendingCall() {
  return jest.fn(
    ({ signal }) =>
      new Promise(resolve =>
        signal.addEventListener('abort', () =>
          resolve({ outcome: 'cancelled' }),
        ),
      ),
  );
}

describe('Key card', () => {
  async function submitCard(tokenizeCard, fields) {
    await renderScreen(KeyCardScreen, { cardEntry: { tokenizeCard } });
    const values = {
      'Card number': '4242424242424242',
      Expiry: '1299',
      CVC: '123',
      ...fields,
    };
    for (const [label, text] of Object.entries(values)) {
      await act(async () =>
        fireEvent.changeText(screen.getByLabelText(label), text),
      );
    }
    await pressButton('Charge USD 85.00');
  }

  test('opens Payment with the token and no card data', async () => {
    await submitCard(async () => COLLECTED);

    expect(navigation.replace.mock.calls).toEqual([
      ['Payment', { draft: DRAFT, method: 'keyed', paymentToken: 'tok_1' }],
    ]);
  });

  test('sends Arabic-Indic and Persian input as Latin digits', async () => {
    const tokenizeCard = jest.fn(async () => COLLECTED);

    await submitCard(tokenizeCard, {
      'Card number': '٤٢٤٢'.repeat(4),
      Expiry: '۱۲۹۹',
      CVC: '١٢٣',
    });

    expect(tokenizeCard.mock.calls[0][0].card).toEqual({
      number: '4242424242424242',
      expiryMonth: 12,
      expiryYear: 2099,
      cvc: '123',
    });
  });

  test.each([
    [{ 'Card number': '' }, 'Enter the card number.'],
    [
      { 'Card number': '4242424242424241' },
      "That number isn't right. Check each digit.",
    ],
    [{ Expiry: '1399' }, 'Enter the month and year on the card.'],
    [{ Expiry: '0120' }, 'This card has expired.'],
    [{ 'Card number': '378282246310005' }, 'Enter the 4-digit code.'],
  ])('refuses %j without calling the processor', async (fields, message) => {
    const tokenizeCard = jest.fn();

    await submitCard(tokenizeCard, fields);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(tokenizeCard).not.toHaveBeenCalled();
  });

  test("shows the processor's refusal beside its field", async () => {
    await submitCard(async () => ({
      outcome: 'refused',
      code: 'unsupported_card',
    }));

    expect(screen.getByRole('alert')).toHaveTextContent(/isn't accepted/);
  });

  test('keeps the card when the processor is unreachable', async () => {
    await submitCard(async () => ({ outcome: 'unreachable' }));

    expect(
      screen.getByText(/couldn't reach your card processor/),
    ).toBeVisible();
    expect(screen.getByLabelText('CVC')).toHaveDisplayValue('123');
  });

  test('ignores a second press while tokenizing', async () => {
    const tokenizeCard = createPendingCall();
    await submitCard(tokenizeCard);

    // fireEvent would call Button's own onPress prop and skip its loading check.
    await userEvent.press(screen.getByRole('button', { name: /^Charge/ }));

    expect(tokenizeCard).toHaveBeenCalledTimes(1);
  });

  test('leaving the screen aborts tokenization', async () => {
    const tokenizeCard = createPendingCall();
    await submitCard(tokenizeCard);

    screen.unmount();

    expect(tokenizeCard.mock.calls[0][0].signal.aborted).toBe(true);
  });

  test('cannot charge while offline', async () => {
    onlineManager.setOnline(false);

    await renderScreen(KeyCardScreen, {});

    expect(screen.getByRole('button', { name: /^Charge/ })).toBeDisabled();
  });
});

describe('Tap to Pay', () => {
  async function renderTap(collectTap, draft) {
    const getTapToPayAvailability = async () => 'available';
    await renderScreen(
      TapToPayScreen,
      { cardEntry: { getTapToPayAvailability, collectTap } },
      draft,
    );
  }

  test('refuses another currency without starting the reader', async () => {
    const collectTap = jest.fn();

    await renderTap(collectTap, { ...DRAFT, currency: 'AED' });

    expect(screen.getByText('Tap to Pay works in USD only')).toBeVisible();
    expect(collectTap).not.toHaveBeenCalled();
  });

  test("says that a refused card can't be used, and starts no payment", async () => {
    await renderTap(async () => ({ outcome: 'refused' }));

    expect(screen.getByText("This card can't be used")).toBeVisible();
    expect(navigation.replace).not.toHaveBeenCalled();
  });

  test('reads another card after a refused one', async () => {
    const collectTap = jest.fn(async () => COLLECTED);
    collectTap.mockResolvedValueOnce({ outcome: 'refused' });
    await renderTap(collectTap);

    await pressButton('Try again');

    expect(navigation.replace.mock.calls).toEqual([
      ['Payment', { draft: DRAFT, method: 'tap', paymentToken: 'tok_1' }],
    ]);
  });

  test('stops the reader when the app goes to the background', async () => {
    await renderTap(createPendingCall());

    await changeAppState('background');

    expect(screen.getByText('Tap cancelled')).toBeVisible();
  });

  test('stops the reader when the phone goes offline', async () => {
    const collectTap = createPendingCall();
    await renderTap(collectTap);

    await act(async () => onlineManager.setOnline(false));

    expect(collectTap.mock.calls[0][0].signal.aborted).toBe(true);
  });

  test('a token that arrives after leaving starts no payment', async () => {
    let resolveTap;
    await renderTap(() => new Promise(resolve => (resolveTap = resolve)));

    screen.unmount();
    await act(async () => resolveTap(COLLECTED));

    expect(navigation.replace).not.toHaveBeenCalled();
  });
});

test('Scan card falls back to typing when the camera fails to start', async () => {
  const cardCamera = {
    requestAccess: async () => 'granted',
    CameraView: props => <View testID="camera" {...props} />,
  };
  await renderScreen(ScanCardScreen, { cardCamera });

  fireEvent(screen.getByTestId('camera'), 'error');

  expect(screen.getByText("The camera isn't available")).toBeVisible();
});

describe('ChallengeSheet', () => {
  const onFinish = jest.fn();

  beforeEach(() =>
    renderScreen(() => <ChallengeSheet onFinish={onFinish} />, {
      cardEntry: { ChallengePage: props => <View testID="page" {...props} /> },
    }),
  );

  test("finishes as 'completed' when the page returns", () => {
    fireEvent(screen.getByTestId('page'), 'return');

    expect(onFinish.mock.calls).toEqual([['completed']]);
  });

  test("finishes as 'cancelled' on Cancel", async () => {
    await pressButton('Cancel');

    expect(onFinish.mock.calls).toEqual([['cancelled']]);
  });

  test("finishes as 'unknown' on a request for the result after a load error", async () => {
    fireEvent(screen.getByTestId('page'), 'error');

    await pressButton(/Check the payment/);

    expect(onFinish.mock.calls).toEqual([['unknown']]);
  });

  test('loads the page again on a retry', async () => {
    fireEvent(screen.getByTestId('page'), 'error');

    await pressButton('Try again');

    expect(screen.getByTestId('page')).toBeOnTheScreen();
  });
});
