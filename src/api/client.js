import axios from 'axios';

import i18n from '../i18n';
import { ApiError, convertAxiosError } from './ApiError';
import { clearSession, getSession, saveSession } from './session';

const REQUEST_TIMEOUT_MS = 15000;
const UPLOAD_TIMEOUT_MS = 120000;

/** Resolves with the response body and rejects with an ApiError. */
export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});

let pendingRefresh = null;

function buildHeaders() {
  const session = getSession();
  return {
    'Accept-Language': i18n.language,
    ...(session && { Authorization: `Bearer ${session.accessToken}` }),
  };
}

async function rotateTokens({ id, refreshToken }) {
  try {
    const tokens = await apiClient.post(
      '/auth/refresh',
      { refreshToken },
      { isAfterRefresh: true },
    );
    if (getSession()?.id === id) {
      await saveSession(tokens, id);
    }
  } finally {
    pendingRefresh = null;
  }
}

/** Concurrent callers share one refresh request. */
function refreshSession() {
  pendingRefresh ??= rotateTokens(getSession());
  return pendingRefresh;
}

async function recoverFromError(error) {
  const { config, response } = error;
  const session = getSession();
  if (response?.status !== 401 || !session || config.sessionId !== session.id) {
    throw convertAxiosError(error);
  }
  if (config.isAfterRefresh) {
    await clearSession();
    throw convertAxiosError(error);
  }
  if (config.headers.Authorization === buildHeaders().Authorization) {
    await refreshSession();
  }
  return apiClient.request({ ...config, isAfterRefresh: true });
}

apiClient.interceptors.request.use(config => {
  config.sessionId = getSession()?.id;
  config.headers.set(buildHeaders());
  return config;
});
apiClient.interceptors.response.use(
  response => response.data,
  recoverFromError,
);

export function buildIdempotencyConfig(idempotencyKey) {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}

/** Sends a PickedFile as the multipart field `file`. `onProgress` receives 0 to 1. */
export function uploadFile(url, file, { method = 'post', onProgress } = {}) {
  const data = new FormData();
  data.append('file', file);
  return apiClient.request({
    url,
    method,
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  });
}

/** Downloads the API path `url` through the `share` adapter and opens the share sheet. */
export async function shareApiFile(share, { url, params, fileName, mimeType }) {
  // The native download bypasses the interceptors, so this request renews an expired token.
  await apiClient.get('/me');
  try {
    await share.shareDownload({
      url: apiClient.getUri({ url, params }),
      headers: buildHeaders(),
      fileName,
      mimeType,
    });
  } catch (error) {
    throw new ApiError({
      status: error.status,
      code: 'download',
      message: i18n.t('errors.download'),
    });
  }
}
