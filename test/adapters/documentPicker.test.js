import { pick } from '@react-native-documents/picker';

import { documentPicker } from '../../src/adapters/documentPicker';

jest.mock('@react-native-documents/picker', () => {
  require('react-native').NativeModules.RNDocumentPicker = {};
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    pick: jest.fn(),
  };
});

const FILE = {
  uri: 'file:///quote.pdf',
  name: 'quote.pdf',
  type: 'application/pdf',
  size: 12,
};
const pickCsv = () => documentPicker.pickFiles({ kind: 'csv' });

test('returns the picked files', async () => {
  pick.mockResolvedValue([{ ...FILE, nativeType: 'com.adobe.pdf' }]);

  expect(await documentPicker.pickFiles({ kind: 'attachment' })).toEqual([
    FILE,
  ]);
});

test('offers only the attachment types that the server accepts', async () => {
  pick.mockResolvedValue([]);

  await documentPicker.pickFiles({ kind: 'attachment', allowMultiple: true });

  expect(pick).toHaveBeenLastCalledWith({
    type: [
      'com.adobe.pdf',
      'public.jpeg',
      'public.png',
      'org.webmproject.webp',
    ],
    allowMultiSelection: true,
  });
});

test('fills in metadata that the provider omits', async () => {
  pick.mockResolvedValue([
    { uri: 'content://1', name: null, type: null, size: null },
  ]);

  expect(await pickCsv()).toEqual([
    {
      uri: 'content://1',
      name: 'file',
      type: 'application/octet-stream',
      size: 0,
    },
  ]);
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
  'returns no files on %s',
  async code => {
    pick.mockRejectedValue({ code });

    expect(await pickCsv()).toEqual([]);
  },
);

test('rejects on any other error', async () => {
  pick.mockRejectedValue(new Error('No provider'));

  await expect(pickCsv()).rejects.toThrow('No provider');
});
