/** The HTTP status of each `code` in the server's `{code, message}` error responses. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_key: 400,
  invalid_code: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  account_deleted: 401,
  unconfirmed: 403,
  forbidden: 403,
  not_found: 404,
  gone: 410,
  precondition_failed: 412,
  file_too_large: 413,
  body_too_large: 413,
  quota_exceeded: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ServerErrorCode = keyof typeof ERROR_STATUSES;

/** `signed_out`: the user on whose behalf the request was made is no longer signed in. */
type ClientErrorCode = 'network' | 'timeout' | 'signed_out';

export type ApiErrorCode = ServerErrorCode | ClientErrorCode;

export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function isServerErrorCode(code: string): code is ServerErrorCode {
  return Object.hasOwn(ERROR_STATUSES, code);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'timeout', 'internal_error', 'unavailable', 'rate_limited');
}
