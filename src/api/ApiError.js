import i18n from '../i18n';

/** A failed request. `message` is text for the user; `status` is null without a response. */
export class ApiError extends Error {
  constructor({ status = null, code, message, fields }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  /** The server may have applied the request, so retry it with the same idempotency key. */
  get isOutcomeUnknown() {
    return (
      this.status === null ||
      this.status >= 500 ||
      this.status === 408 ||
      this.code === 'request_in_progress'
    );
  }
}

export function convertAxiosError({ response, code }) {
  if (response?.data?.code) {
    return new ApiError({ status: response.status, ...response.data });
  }
  const isTimeout = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
  const transportCode = isTimeout ? 'timeout' : 'network';
  const errorCode = response ? 'server' : transportCode;
  return new ApiError({
    status: response?.status,
    code: errorCode,
    message: i18n.t(`errors.${errorCode}`),
  });
}
