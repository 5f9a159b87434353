interface CallOptions {
  idToken?: string;
  headers?: Record<string, string>;
  body?: BodyInit;
}

/** Plain HTTP calls to one instance, without the app's validation and retries. */
export class ApiCaller {
  constructor(readonly url: string) {}

  async call(method: string, path: string, { idToken, headers, body }: CallOptions = {}) {
    const response = await fetch(`${this.url}${path}`, {
      method,
      headers: { ...(idToken && { Authorization: `Bearer ${idToken}` }), ...headers },
      body,
      ...(body instanceof ReadableStream && { duplex: 'half' }),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    const json = isJson ? JSON.parse(bytes.toString()) : undefined;
    return { status: response.status, headers: response.headers, bytes, json };
  }

  postJson(path: string, json: unknown, headers: Record<string, string> = {}) {
    return this.call('POST', path, {
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(json),
    });
  }
}

/** The number of `responses` with each status. */
export function countStatuses(responses: { status: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export function runInParallel<Result>(
  count: number,
  run: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}
