import { I18nManager, Linking } from 'react-native';
import RNRestart from 'react-native-restart';

import { device } from '../../src/adapters/device';
import { setPlatform } from '../support/setPlatform';

jest.mock('react-native-restart', () => ({ restart: jest.fn() }));
jest.useFakeTimers();

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test.each([
  ['ar', true],
  ['en', false],
])("the language %s overrides the phone's direction", (language, isRtl) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  device.restartInLanguage(language);

  expect(allowRtl).toHaveBeenCalledWith(isRtl);
  expect(forceRtl).toHaveBeenCalledWith(isRtl);
});

test('restarts only after a delay', () => {
  device.restartInLanguage('ar');
  expect(RNRestart.restart).not.toHaveBeenCalled();

  jest.runAllTimers();

  expect(RNRestart.restart).toHaveBeenCalledTimes(1);
});

test("opens Android's NFC page", () => {
  setPlatform('android');

  device.openSettings('nfc');

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.NFC_SETTINGS',
  );
});

test.each([
  ['android', undefined],
  ['ios', 'nfc'],
])("opens the app's settings on %s for the page %s", (os, page) => {
  setPlatform(os);

  device.openSettings(page);

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
