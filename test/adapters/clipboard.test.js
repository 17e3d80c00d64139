import Clipboard from '@react-native-clipboard/clipboard';

import { clipboard } from '../../src/adapters/clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test('copies text', () => {
  clipboard.copyText('https://pay.example.com/p/1');

  expect(Clipboard.setString).toHaveBeenCalledWith(
    'https://pay.example.com/p/1',
  );
});
