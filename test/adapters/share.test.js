import { downloadFile, exists, unlink } from '@dr.pogodin/react-native-fs';
import { TurboModuleRegistry } from 'react-native';

import { share } from '../../src/adapters/share';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));
// The library's JavaScript runs, because it decides whether a dismissal rejects.
jest.mock('react-native-share', () => {
  require('react-native').NativeModules.RNShare = {
    getConstants: () => ({}),
    open: jest.fn(),
  };
  return jest.requireActual('react-native-share');
});
require('react-native-share');

const openNativeSheet = TurboModuleRegistry.get('RNShare').open;
const DOWNLOAD = {
  url: 'https://api.example.com/attachments/1',
  headers: { Authorization: 'Bearer token' },
  fileName: 'quote.pdf',
  mimeType: 'application/pdf',
};

beforeEach(() => {
  jest.clearAllMocks();
  openNativeSheet.mockResolvedValue({ success: true });
  downloadFile.mockReturnValue({
    promise: Promise.resolve({ statusCode: 200 }),
  });
});

test('shares text with its title as the email subject', async () => {
  await share.shareText({ title: 'Flowers', message: 'Pay here' });

  expect(openNativeSheet.mock.lastCall[0]).toMatchObject({
    subject: 'Flowers',
    message: 'Pay here',
  });
});

test.each([
  ['shareText', { title: 'Flowers', message: 'Pay here' }],
  ['shareDownload', DOWNLOAD],
])('%s resolves when the sheet is dismissed', async (method, content) => {
  openNativeSheet.mockResolvedValue({ success: false });

  await expect(share[method](content)).resolves.toBeUndefined();
});

test('downloads with the headers', async () => {
  await share.shareDownload(DOWNLOAD);

  expect(downloadFile.mock.lastCall[0]).toMatchObject({
    fromUrl: DOWNLOAD.url,
    headers: DOWNLOAD.headers,
  });
});

test.each([
  ['عرض سعر #2.pdf', '/cache/downloads/عرض سعر #2.pdf'],
  ['../INV/1.pdf', '/cache/downloads/..-INV-1.pdf'],
])('shares %s from %s', async (fileName, filePath) => {
  await share.shareDownload({ ...DOWNLOAD, fileName });

  const [url] = openNativeSheet.mock.lastCall[0].urls;
  expect(downloadFile.mock.lastCall[0].toFile).toBe(filePath);
  expect(decodeURIComponent(new URL(url).pathname)).toBe(filePath);
});

test('removes the previous download', async () => {
  exists.mockResolvedValueOnce(true);

  await share.shareDownload(DOWNLOAD);

  expect(unlink).toHaveBeenCalledWith('/cache/downloads');
});

test('rejects with the status of a refused download and shares nothing', async () => {
  downloadFile.mockReturnValue({
    promise: Promise.resolve({ statusCode: 404 }),
  });

  await expect(share.shareDownload(DOWNLOAD)).rejects.toMatchObject({
    status: 404,
  });
  expect(openNativeSheet).not.toHaveBeenCalled();
});
