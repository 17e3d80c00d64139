import * as Keychain from 'react-native-keychain';

import { secureStorage } from '../../src/adapters/secureStorage';

jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {};
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
  };
});

beforeEach(() => {
  const items = new Map();
  Keychain.getGenericPassword.mockImplementation(
    async ({ service }) => items.get(service) ?? false,
  );
  Keychain.resetGenericPassword.mockImplementation(async ({ service }) =>
    items.delete(service),
  );
  Keychain.setGenericPassword.mockImplementation(
    async (username, password, { service }) => {
      items.set(service, { username, password });
      return { service };
    },
  );
});

test('loads what it saved', async () => {
  await secureStorage.save('tokens');

  expect(await secureStorage.load()).toBe('tokens');
});

test('loads null after clearing', async () => {
  await secureStorage.save('tokens');

  await secureStorage.clear();

  expect(await secureStorage.load()).toBeNull();
});

test('keeps the item on this device only', async () => {
  await secureStorage.save('tokens');

  expect(Keychain.setGenericPassword.mock.lastCall[2].accessible).toMatch(
    /ThisDeviceOnly$/,
  );
});

test('rejects when the keychain stores nothing', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(secureStorage.save('tokens')).rejects.toThrow('did not store');
});
