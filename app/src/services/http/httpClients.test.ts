import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createServerClients } from './createServerClients';

const { authClient, fileStore } = createServerClients('https://api.example.com');
const CREDENTIALS = { email: 'maker@example.com', password: 'correct horse' };
const KEY = 'users/maker/exports/job.stl';
const BODY = new Uint8Array(4);

const fetchMock = vi.fn();
const respondNever = () => new Promise(() => undefined);
const respondWithError =
  (status: number, code: string, headers = {}) =>
  async () =>
    Response.json({ code, message: code }, { status, headers });

/** Runs every timer, and returns the outcome of `call` with the time that it took. */
async function runToCompletion(call: Promise<unknown>) {
  const startTime = Date.now();
  const outcome = call
    .then(
      (result) => ({ result }),
      (error) => ({ error }),
    )
    .then((settled) => ({ ...settled, seconds: (Date.now() - startTime) / 1000 }));
  await vi.runAllTimersAsync();
  return outcome;
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('fetch', fetchMock.mockReset());
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

describe('HttpAuthClient', () => {
  test('aborts a request after 10 s', async () => {
    fetchMock.mockImplementation(respondNever);

    expect(await runToCompletion(authClient.logIn(CREDENTIALS))).toMatchObject({
      error: { code: 'timeout' },
      seconds: 10,
    });
    expect(fetchMock.mock.calls[0][1].signal.aborted).toBe(true);
  });

  test('times out on a response body that stalls', async () => {
    fetchMock.mockResolvedValue(new Response(new ReadableStream()));

    expect(await runToCompletion(authClient.logIn(CREDENTIALS))).toMatchObject({
      error: { code: 'timeout' },
    });
  });

  test('reports the Retry-After of a 429', async () => {
    fetchMock.mockImplementation(respondWithError(429, 'rate_limited', { 'Retry-After': '90' }));

    await expect(authClient.logIn(CREDENTIALS)).rejects.toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: 90,
    });
  });

  test.each([200, 401, 403, 502])(
    "does not take a proxy's page with status %i for a rejection",
    async (status) => {
      fetchMock.mockResolvedValue(new Response('<html>Log in to the Wi-Fi</html>', { status }));

      await expect(authClient.refreshSession('token')).rejects.toMatchObject({ code: 'unavailable' });
    },
  );

  test("does not take a proxy's page for a deleted account", async () => {
    fetchMock.mockResolvedValue(new Response('<html>Log in to the Wi-Fi</html>'));

    await expect(authClient.deleteAccount('token')).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('HttpFileStore', () => {
  test.each([
    ['unavailable', respondWithError(503, 'unavailable')],
    ['internal_error', respondWithError(500, 'internal_error')],
    ['network', () => Promise.reject(new TypeError('fetch failed'))],
  ])('retries %s three times, after 1, 2 and 4 s', async (code, respond) => {
    fetchMock.mockImplementation(respond);

    expect(await runToCompletion(fileStore.putFile('token', KEY, BODY))).toMatchObject({
      error: { code },
      seconds: 7,
    });
    expect(fetchMock).toHaveBeenCalledTimes(4);
  });

  test('succeeds on a retry after a timeout', async () => {
    fetchMock
      .mockImplementationOnce(respondNever)
      .mockResolvedValue(new Response('', { headers: { ETag: '"abc"' } }));

    expect(await runToCompletion(fileStore.putFile('token', KEY, BODY))).toEqual({
      result: 'abc',
      seconds: 11,
    });
  });

  test('does not retry a refusal', async () => {
    fetchMock.mockImplementation(respondWithError(412, 'precondition_failed'));
    await runToCompletion(fileStore.putFile('token', KEY, BODY));

    expect(fetchMock).toHaveBeenCalledOnce();
  });

  test("reports a proxy's size limit as a file that is too large", async () => {
    fetchMock.mockImplementation(async () => new Response('<html>Too large</html>', { status: 413 }));

    expect(await runToCompletion(fileStore.putFile('token', KEY, BODY))).toMatchObject({
      error: { code: 'file_too_large' },
    });
  });

  test('gives a 25 MB upload ten minutes', async () => {
    const response = new Response('', { headers: { ETag: '"abc"' } });
    fetchMock.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 600_000, response)));

    expect(await runToCompletion(fileStore.putFile('token', KEY, new Uint8Array(25e6)))).toEqual({
      result: 'abc',
      seconds: 600,
    });
  });

  test('reads an ETag that a compressing proxy made weak', async () => {
    fetchMock.mockResolvedValue(new Response(BODY, { headers: { ETag: 'W/"abc"' } }));

    expect(await fileStore.getFile('token', KEY)).toEqual({ body: BODY, etag: 'abc' });
  });
});
