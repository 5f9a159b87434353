import { getDesignKey } from '@label-designer/api/fileKeys';
import { connectDatabase } from '@label-designer/server/database/database';
import { sql } from 'kysely';
import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { replaceDatabaseName } from '../../dev/server/localPostgres';
import { TEST_PASSWORD as password } from '../standIns/StubAuthClient';
import { createUniqueEmail } from './startTestServer';
import { DatabaseProxy } from './support/DatabaseProxy';
import { useTestServer } from './support/useTestServer';

const UNAVAILABLE = { status: 503, json: { code: 'unavailable' } };

const server = await useTestServer();
const { api } = server;

describe('with the database down', () => {
  const databaseName = new URL(server.databaseUrl).pathname.slice(1);
  const maintenanceDatabase = connectDatabase(replaceDatabaseName(server.databaseUrl, 'postgres'));

  /** Affects only this file's temporary database. */
  async function stopDatabase() {
    await sql`alter database ${sql.id(databaseName)} allow_connections false`.execute(maintenanceDatabase);
    await sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = ${databaseName} and usename = current_user`.execute(maintenanceDatabase);
  }

  async function startDatabase() {
    await sql`alter database ${sql.id(databaseName)} allow_connections true`.execute(maintenanceDatabase);
  }

  afterEach(startDatabase);
  afterAll(() => maintenanceDatabase.destroy());

  test('every kind of route answers 503, never 401', async () => {
    const session = await server.createAccount();
    await stopDatabase();

    expect(await api.call('GET', '/health')).toMatchObject(UNAVAILABLE);
    expect(await api.postJson('/auth/refresh', session)).toMatchObject(UNAVAILABLE);
    expect(await api.call('GET', `/files/${getDesignKey(session.userId, 'a')}`, session)).toMatchObject(
      UNAVAILABLE,
    );
  });

  test('the server recovers without a restart', async () => {
    const session = await server.createAccount();
    await stopDatabase();
    await api.call('GET', '/health');
    await startDatabase();

    expect((await api.call('GET', '/health')).status).toBe(200);
    expect((await api.postJson('/auth/refresh', session)).status).toBe(200);
  });

  test('a connection lost inside a transaction fails only that transaction', async () => {
    const transaction = server.database.transaction().execute(async (connection) => {
      await stopDatabase();
      await sql`select 1`.execute(connection);
    });
    await expect(transaction).rejects.toThrow();
    await startDatabase();

    expect((await api.call('GET', '/health')).status).toBe(200);
  });
});

describe('with a database that keeps its connections open but does not answer', () => {
  /** The instance has one connection, so a request can succeed only if the stalled one has been replaced. */
  async function startStalledInstance() {
    const proxy = new DatabaseProxy(server.databaseUrl);
    const database = connectDatabase(await proxy.start(), { poolSize: 1, checkoutTimeoutMs: 2000 });
    const instance = await server.startInstance({ database });
    onTestFinished(() => proxy.stop());
    await instance.api.call('GET', '/health');
    proxy.isStalled = true;
    return { proxy, api: instance.api };
  }

  test('/health answers 503', async () => {
    const { api } = await startStalledInstance();

    expect(await api.call('GET', '/health')).toMatchObject(UNAVAILABLE);
  });

  test('a request answers 503', async () => {
    const { api } = await startStalledInstance();

    expect(await api.postJson('/auth/logout', { refreshToken: '' })).toMatchObject(UNAVAILABLE);
  });

  test('the server recovers on a new connection', async () => {
    const { proxy, api } = await startStalledInstance();
    await api.call('GET', '/health');
    proxy.isStalled = false;

    expect((await api.call('GET', '/health')).status).toBe(200);
  });
});

describe('with SMTP down', () => {
  test('sign-up answers 202, and the code arrives once SMTP is back', async () => {
    const email = createUniqueEmail();
    await server.smtp.stop();
    const response = await api.postJson('/auth/signup', { email, password });
    await vi.waitFor(() => expect(server.logLines.join('')).toContain('Sending an email failed'), 30_000);
    await server.smtp.start();
    const code = await server.waitForCode(email);

    expect(response.status).toBe(202);
    expect((await api.postJson('/auth/verify', { email, password, code })).status).toBe(200);
  });

  test('a response does not wait for the mailer', async () => {
    let finishSending = () => {};
    const sending = new Promise<void>((resolve) => (finishSending = resolve));
    const instance = await server.startInstance({ mailer: { sendMail: () => sending } });
    const response = await instance.api.postJson('/auth/signup', { email: createUniqueEmail(), password });
    finishSending();

    expect(response.status).toBe(202);
  });
});
