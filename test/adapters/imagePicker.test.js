import { launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from '../../src/adapters/imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

test('returns the image with a registered MIME type', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [
      {
        uri: 'file:///a.jpg',
        fileName: 'a.jpg',
        type: 'image/jpg',
        fileSize: 12,
      },
    ],
  });

  expect(await imagePicker.pickImage()).toEqual({
    uri: 'file:///a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
    size: 12,
  });
});

test('returns null when cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImage()).toBeNull();
});

test('rejects when access is denied', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(imagePicker.pickImage()).rejects.toThrow('permission');
});
