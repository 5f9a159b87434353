import { afterAll, beforeEach } from 'vitest';

import { startTestServer, type TestServer } from '../startTestServer';

/** Starts one server for the calling test file. Tests stay independent by using their own accounts. */
export async function useTestServer(): Promise<TestServer> {
  const server = await startTestServer();
  beforeEach(async () => {
    await server.database.deleteFrom('rateLimits').execute();
  });
  afterAll(() => server.close());
  return server;
}
