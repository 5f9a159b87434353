import { ApiError, ERROR_STATUSES, isServerErrorCode } from '@label-designer/api/errors';
import { type } from 'arktype';

const TIMEOUT_SECONDS = 10;
/** The slowest connection that a large body is given time for. */
const MIN_BYTES_PER_SECOND = 32 * 1024;

const errorBodySchema = type('string.json.parse').to({ code: 'string', message: 'string' });

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  idToken?: string;
  headers?: Record<string, string>;
  body?: Uint8Array;
}

export interface HttpResponse {
  headers: Headers;
  body: Uint8Array;
}

/** Sends `request` once and reads the whole response. Every failure is an `ApiError`. */
export async function sendRequest(request: HttpRequest): Promise<HttpResponse> {
  const { method, url, idToken, body } = request;
  const headers = idToken ? { ...request.headers, Authorization: `Bearer ${idToken}` } : request.headers;
  const controller = new AbortController();
  const { signal } = controller;

  const response = await awaitTransfer(
    fetch(url, { method, headers, body: body as Uint8Array<ArrayBuffer> | undefined, signal }),
    body?.length ?? 0,
    controller,
  );
  const responseSizeBytes = Number(response.headers.get('Content-Length'));
  const responseBody = new Uint8Array(
    await awaitTransfer(response.arrayBuffer(), responseSizeBytes, controller),
  );

  if (!response.ok) throw createResponseError(response, responseBody);
  // A captive portal or a misplaced web page answers 200 to anything, which must not pass for a deletion.
  if (method === 'DELETE' && response.status !== 204) {
    throw new ApiError('unavailable', `DELETE returned status ${response.status}, not 204`);
  }
  return { headers: response.headers, body: responseBody };
}

/** Throws `unavailable` for a body that is not the server's, such as the page of a captive portal. */
export function parseJsonBody<Value>(
  response: HttpResponse,
  schema: (json: unknown) => Value | type.errors,
): Value {
  const json = type('string.json.parse')(new TextDecoder().decode(response.body));
  const value = json instanceof type.errors ? json : schema(json);
  if (value instanceof type.errors)
    throw new ApiError('unavailable', 'The response body has an unknown format');
  return value;
}

/** Awaits `transfer`, and aborts `controller` if it takes longer than `sizeBytes` justifies. */
function awaitTransfer<Result>(
  transfer: Promise<Result>,
  sizeBytes: number,
  controller: AbortController,
): Promise<Result> {
  const timeoutSeconds = TIMEOUT_SECONDS + Math.floor(sizeBytes / MIN_BYTES_PER_SECOND);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ApiError('timeout', `The request timed out after ${timeoutSeconds} s`));
      controller.abort();
    }, timeoutSeconds * 1000);
    transfer
      .then(resolve, (error) => reject(new ApiError('network', `The request failed: ${String(error)}`)))
      .finally(() => clearTimeout(timer));
  });
}

/** A response without one of the server's codes comes from a proxy, so it never ends a session. */
function createResponseError(response: Response, body: Uint8Array): ApiError {
  const errorBody = errorBodySchema(new TextDecoder().decode(body));
  if (errorBody instanceof type.errors || !isServerErrorCode(errorBody.code)) {
    // A proxy's size limit is not an outage: it must fail this file alone, without retries.
    const code = response.status === ERROR_STATUSES.file_too_large ? 'file_too_large' : 'unavailable';
    return new ApiError(code, `Status ${response.status} came without a known error code`);
  }
  const retryAfterSeconds = Number(response.headers.get('Retry-After')) || undefined;
  return new ApiError(errorBody.code, errorBody.message, retryAfterSeconds);
}
