import { Platform } from 'react-native';

/** Sets `Platform.OS` until `jest.restoreAllMocks`. */
export function setPlatform(os) {
  jest.replaceProperty(Platform, 'OS', os);
}
