import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import App from '../App';
import { CACHE_STORAGE_KEY } from '../src/api/queryCache';
import { clearSession, saveSession } from '../src/api/session';
import { RootNavigator } from '../src/navigation/RootNavigator';

jest.mock('../src/navigation/RootNavigator', () => ({
  RootNavigator: jest.fn(),
}));

const WRITE_THROTTLE_MS = 1000;
const fetchCustomerName = jest.fn();
const neverResolve = () => new Promise(() => {});

function CustomerName() {
  const { data, refetch } = useQuery({
    queryKey: ['customer'],
    queryFn: fetchCustomerName,
  });
  return (
    <Text onPress={() => refetch()}>
      {data === undefined ? 'Loading' : data.trim()}
    </Text>
  );
}

const advanceTime = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const flushWrites = () => advanceTime(2 * WRITE_THROTTLE_MS);
const readStoredCache = async () =>
  (await AsyncStorage.getItem(CACHE_STORAGE_KEY)) ?? '';

async function startApp(sessionId = 'session-1') {
  const adapters = {
    network: { subscribe: () => () => {} },
    secureStorage: {
      load: async () => JSON.stringify({ id: sessionId }),
      save: async () => {},
      clear: async () => {},
    },
  };
  render(<App apiUrl="" adapters={adapters} />);
  await advanceTime(0);
  await advanceTime(10);
}

/** Leaves the cache of 'session-1' in storage, and makes later requests hang. */
async function storeCacheAndQuit() {
  await startApp();
  await flushWrites();
  screen.unmount();
  fetchCustomerName.mockImplementation(neverResolve);
}

beforeAll(() => jest.useFakeTimers());

beforeEach(async () => {
  await AsyncStorage.clear();
  fetchCustomerName.mockResolvedValue('Layla');
  RootNavigator.mockImplementation(
    ({ isSignedIn }) => isSignedIn && <CustomerName />,
  );
});

afterEach(flushWrites);

describe('the stored query cache', () => {
  test('is shown again after a restart', async () => {
    await storeCacheAndQuit();

    await startApp();

    expect(screen.getByText('Layla')).toBeVisible();
  });

  test('is not shown to another session', async () => {
    await storeCacheAndQuit();

    await startApp('session-2');

    expect(screen.getByText('Loading')).toBeVisible();
  });

  test('is deleted at sign-out', async () => {
    await startApp();
    await flushWrites();
    expect(await readStoredCache()).toContain('Layla');

    await act(clearSession);

    expect(await readStoredCache()).not.toContain('Layla');
  });

  test('is not stored by a throttled write that is due after sign-out', async () => {
    await startApp();
    fetchCustomerName.mockResolvedValue('Omar');
    fireEvent.press(screen.getByText('Layla'));
    await advanceTime(10);
    expect(screen.getByText('Omar')).toBeVisible();
    expect(await readStoredCache()).not.toContain('Omar');

    await act(clearSession);
    await flushWrites();

    expect(await readStoredCache()).not.toMatch(/Layla|Omar/);
  });

  test('is not stored after a sign-out that precedes its first write', async () => {
    await startApp();
    await act(() => saveSession({}, 'session-2'));
    await advanceTime(10);
    expect(screen.getByText('Layla')).toBeVisible();
    expect(await readStoredCache()).toBe('');

    await act(clearSession);
    await flushWrites();

    expect(await readStoredCache()).not.toContain('Layla');
  });

  test('is not shown to a user who signs in right after a sign-out', async () => {
    await startApp();
    fetchCustomerName.mockImplementation(neverResolve);

    await act(clearSession);
    await act(() => saveSession({}, 'session-2'));
    await flushWrites();

    expect(screen.getByText('Loading')).toBeVisible();
  });
});

describe('after a response causes a render error', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    fetchCustomerName.mockResolvedValue(null);
    await startApp();
    await flushWrites();
  });

  afterEach(() => console.error.mockRestore());

  test('the recovery screen replaces the app', () => {
    expect(screen.getByRole('heading')).toHaveTextContent(
      'Something went wrong',
    );
  });

  test('its button starts the app without the cached response', async () => {
    fetchCustomerName.mockResolvedValue('Layla');

    fireEvent.press(screen.getByRole('button'));
    await advanceTime(0);
    await advanceTime(10);

    expect(screen.getByText('Layla')).toBeVisible();
  });
});
