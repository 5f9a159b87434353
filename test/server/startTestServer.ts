import { randomUUID } from 'node:crypto';

import type { Session } from '@label-designer/api/auth';
import { createServer, type ServerDependencies } from '@label-designer/server/createServer';
import { connectDatabase } from '@label-designer/server/database/database';
import { SmtpMailer } from '@label-designer/server/mail/SmtpMailer';
import { migrateDatabase } from '@label-designer/server/migrations/migrateDatabase';
import { vi } from 'vitest';

import { createTemporaryDatabase } from '../../dev/server/createTemporaryDatabase';
import { TEST_PASSWORD } from '../standIns/StubAuthClient';
import { ApiCaller } from './support/ApiCaller';
import { ManualClock } from './support/ManualClock';
import { type ReceivedMail, SmtpListener } from './support/SmtpListener';

const MAIL_TIMEOUT_MS = 30_000;
/** Test files run in parallel, and together must stay below PostgreSQL's default of 100 connections. */
const POOL_SIZE = 4;
const TEST_SETTINGS = {
  tokenSecret: 'test-token-secret-0123456789-0123456789',
  trustProxy: false,
  corsOrigins: [/^http:\/\/(localhost|127\.0\.0\.1):\d+$/],
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** The real server on loopback, with its own temporary database and SMTP listener. */
export async function startTestServer() {
  const temporaryDatabase = await createTemporaryDatabase();
  await migrateDatabase(temporaryDatabase.url);
  const smtp = new SmtpListener();
  await smtp.start();
  const clock = new ManualClock();
  const logLines: string[] = [];
  const instances: { close(): Promise<void> }[] = [];

  /** Starts an instance with its own connection pool on the shared database. */
  async function startInstance(overrides: Partial<ServerDependencies> = {}, settings = {}) {
    const database = overrides.database ?? connectDatabase(temporaryDatabase.url, { poolSize: POOL_SIZE });
    const server = await createServer({
      database,
      mailer: new SmtpMailer(smtp.url, 'Label Designer <accounts@example.com>'),
      clock,
      settings: { ...TEST_SETTINGS, ...settings },
      logger: { level: 'trace', stream: { write: (line) => logLines.push(line) } },
      ...overrides,
    });
    const api = new ApiCaller(await server.listen({ port: 0, host: '127.0.0.1' }));
    const instance = { api, database, close: () => server.close().then(() => database.destroy()) };
    instances.push(instance);
    return instance;
  }

  const { api, database } = await startInstance();

  /** Removes and returns the oldest unread message to `email`. */
  function waitForMail(email: string): Promise<ReceivedMail> {
    return vi.waitFor(
      () => {
        const index = smtp.messages.findIndex(({ recipients }) => recipients.includes(email));
        if (index < 0) throw new Error(`No message to ${email} has arrived`);
        return smtp.messages.splice(index, 1)[0];
      },
      { timeout: MAIL_TIMEOUT_MS, interval: 10 },
    );
  }

  async function waitForCode(email: string): Promise<string> {
    const code = /^Subject: (\d{6}) /m.exec((await waitForMail(email)).source)?.[1];
    if (!code) throw new Error(`The message to ${email} holds no code`);
    return code;
  }

  async function createAccount(email = createUniqueEmail(), password = TEST_PASSWORD): Promise<Session> {
    await api.postJson('/auth/signup', { email, password });
    return (await api.postJson('/auth/verify', { email, password, code: await waitForCode(email) })).json;
  }

  async function close(): Promise<void> {
    await Promise.all(instances.map((instance) => instance.close()));
    await smtp.stop();
    await temporaryDatabase.drop();
  }

  return {
    url: api.url,
    databaseUrl: temporaryDatabase.url,
    api,
    database,
    smtp,
    clock,
    logLines,
    startInstance,
    waitForMail,
    waitForCode,
    createAccount,
    close,
  };
}
