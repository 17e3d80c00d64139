import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

const CONNECTION_TIMEOUT_MS = 15000;
// The server may take a while to start a large export.
const READ_TIMEOUT_MS = 60000;

/**
 * Downloads `url` into the cache and returns its file URL. The file stays until the next download,
 * because an app that receives it may read it after the share sheet has closed.
 */
export async function downloadToCache({ url, headers, fileName }) {
  const directory = `${CachesDirectoryPath}/downloads`;
  if (await exists(directory)) {
    await unlink(directory);
  }
  await mkdir(directory);

  const safeFileName = fileName.replace(/[/\\:]/g, '-');
  const { statusCode } = await downloadFile({
    fromUrl: url,
    toFile: `${directory}/${safeFileName}`,
    headers,
    cacheable: false,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    readTimeout: READ_TIMEOUT_MS,
  }).promise;
  if (statusCode !== 200) {
    const error = new Error(`Download of ${fileName} returned ${statusCode}`);
    throw Object.assign(error, { status: statusCode });
  }
  return `file://${directory}/${encodeURIComponent(safeFileName)}`;
}
