import { getDesignKey, getUserPrefix } from '@label-designer/api/fileKeys';
import { DAY_SECONDS } from '@label-designer/server/clock';
import { describe, expect, test } from 'vitest';

import { TEST_PASSWORD as password } from '../standIns/StubAuthClient';
import { runInParallel } from './support/ApiCaller';
import { useTestServer } from './support/useTestServer';

const server = await useTestServer();
const { api, database, clock } = server;

function refreshSession({ refreshToken }) {
  return api.postJson('/auth/refresh', { refreshToken });
}

function listFiles({ userId, idToken }) {
  return api.call('GET', `/files?prefix=${getUserPrefix(userId)}`, { idToken });
}

describe('ID token', () => {
  test.each([
    [15 * 60 - 1, 200],
    [15 * 60, 401],
  ])('used after %i s gets %i', async (seconds, expectedStatus) => {
    const session = await server.createAccount();
    clock.advanceSeconds(seconds);

    expect((await listFiles(session)).status).toBe(expectedStatus);
  });

  test('stops working at logout', async () => {
    const session = await server.createAccount();

    expect((await api.postJson('/auth/logout', session)).status).toBe(204);
    expect(await listFiles(session)).toMatchObject({ status: 401, json: { code: 'unauthorized' } });
  });

  test('signed under another TOKEN_SECRET is refused', async () => {
    const { email } = await server.createAccount();
    const instance = await server.startInstance({}, { tokenSecret: 'another-secret'.repeat(3) });
    const { json: session } = await instance.api.postJson('/auth/login', { email, password });

    expect((await listFiles(session)).status).toBe(401);
  });

  test('cannot be replaced by the refresh token', async () => {
    const session = await server.createAccount();

    expect((await listFiles({ ...session, idToken: session.refreshToken })).status).toBe(401);
  });
});

describe('refresh token', () => {
  test('rotates, and returns a working ID token', async () => {
    const session = await server.createAccount();
    clock.advanceSeconds(DAY_SECONDS);
    const { json: nextSession } = await refreshSession(session);

    expect(nextSession.refreshToken).not.toBe(session.refreshToken);
    expect((await listFiles(nextSession)).status).toBe(200);
  });

  test('the previous token returns the current one', async () => {
    const session = await server.createAccount();
    const { json: lostSession } = await refreshSession(session);

    expect((await refreshSession(session)).json.refreshToken).toBe(lostSession.refreshToken);
  });

  test('parallel refreshes return the same token', async () => {
    const session = await server.createAccount();
    const responses = await runInParallel(10, () => refreshSession(session));

    expect([...new Set(responses.map(({ json }) => json.refreshToken))]).toEqual([expect.any(String)]);
  });

  test('an older token ends the session', async () => {
    const first = await server.createAccount();
    const { json: second } = await refreshSession(first);
    const { json: third } = await refreshSession(second);

    expect((await refreshSession(first)).status).toBe(401);
    expect((await refreshSession(third)).status).toBe(401);
  });

  test('an altered token is refused, and leaves the session alive', async () => {
    const session = await server.createAccount();

    expect((await refreshSession({ refreshToken: session.refreshToken.replace('.0.', '.7.') })).status).toBe(
      401,
    );
    expect((await refreshSession(session)).status).toBe(200);
  });

  test('expires after 180 days without use', async () => {
    const session = await server.createAccount();
    clock.advanceSeconds(180 * DAY_SECONDS);

    expect((await refreshSession(session)).status).toBe(401);
  });

  test('is not stored', async () => {
    const { userId, refreshToken } = await server.createAccount();
    const rows = await database.selectFrom('sessions').selectAll().where('userId', '=', userId).execute();

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(refreshToken.split('.').at(-1));
  });

  test('logout leaves the sessions of other devices alive', async () => {
    const phoneSession = await server.createAccount();
    const { json: tabletSession } = await api.postJson('/auth/login', {
      email: phoneSession.email,
      password,
    });
    await api.postJson('/auth/logout', phoneSession);

    expect((await refreshSession(tabletSession)).status).toBe(200);
  });
});

describe('account deletion', () => {
  async function countUserRows(userId: string) {
    const tables = ['sessions', 'codes', 'files', 'fileChunks'] as const;
    const queries = tables.map((table) =>
      database.selectFrom(table).select('userId').where('userId', '=', userId),
    );
    return (await Promise.all(queries.map((query) => query.execute()))).map((rows) => rows.length);
  }

  async function createAccountWithData() {
    const session = await server.createAccount();
    await api.call('PUT', `/files/${getDesignKey(session.userId, 'sign')}`, { ...session, body: '{}' });
    await api.postJson('/auth/forgot', session);
    return session;
  }

  test("removes all the user's rows and no others", async () => {
    const [session, otherSession] = [await createAccountWithData(), await createAccountWithData()];

    expect((await api.call('DELETE', '/account', session)).status).toBe(204);
    expect(await countUserRows(session.userId)).toEqual([0, 0, 0, 0]);
    expect(await countUserRows(otherSession.userId)).toEqual([1, 1, 1, 1]);
  });

  test('makes the credentials fail', async () => {
    const session = await server.createAccount();
    await api.call('DELETE', '/account', session);

    expect((await api.postJson('/auth/login', { email: session.email, password })).status).toBe(401);
  });

  test('is reported to the holder of an earlier token', async () => {
    const session = await server.createAccount();
    await api.call('DELETE', '/account', session);

    expect(await listFiles(session)).toMatchObject({ status: 401, json: { code: 'account_deleted' } });
    expect(await refreshSession(session)).toMatchObject({ status: 401, json: { code: 'account_deleted' } });
  });

  test('needs a token', async () => {
    expect((await api.call('DELETE', '/account')).status).toBe(401);
  });
});

test('logs hold no password, code or token', async () => {
  const session = await server.createAccount();
  await listFiles(session);
  await api.postJson('/auth/forgot', session);
  const code = await server.waitForCode(session.email);
  await api.postJson('/auth/reset', { email: session.email, password, code });
  await refreshSession(session);
  const malformedBody = `{"password":"${password}"`;
  await api.call('POST', '/auth/login', {
    headers: { 'Content-Type': 'application/json' },
    body: malformedBody,
  });

  const log = server.logLines.join('');
  expect(log).toContain('/auth/reset');
  for (const secret of [password, session.idToken, session.refreshToken]) expect(log).not.toContain(secret);
  expect(log).not.toMatch(new RegExp(`["' ]${code}["' ]`));
});
