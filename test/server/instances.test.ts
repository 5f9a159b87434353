import { getDesignKey } from '@label-designer/api/fileKeys';
import { connectDatabase } from '@label-designer/server/database/database';
import { migrateDatabase } from '@label-designer/server/migrations/migrateDatabase';
import { expect, onTestFinished, test } from 'vitest';

import { createTemporaryDatabase } from '../../dev/server/createTemporaryDatabase';
import { TEST_PASSWORD as password } from '../standIns/StubAuthClient';
import { createUniqueEmail } from './startTestServer';
import { countStatuses, runInParallel } from './support/ApiCaller';
import { useTestServer } from './support/useTestServer';

const server = await useTestServer();
const apis = [server.api, (await server.startInstance()).api];
const [firstApi, secondApi] = apis;

test("two instances serve one user's session interchangeably", async () => {
  const email = createUniqueEmail();
  await firstApi.postJson('/auth/signup', { email, password });
  const code = await server.waitForCode(email);
  const { json: session } = await secondApi.postJson('/auth/verify', { email, password, code });
  const path = `/files/${getDesignKey(session.userId, 'sign')}`;
  await firstApi.call('PUT', path, { ...session, body: 'Desk 4' });
  const { json: refreshedSession } = await firstApi.postJson('/auth/refresh', session);

  expect(String((await secondApi.call('GET', path, refreshedSession)).bytes)).toBe('Desk 4');
});

test('a logout on one instance ends the session on the other', async () => {
  const session = await server.createAccount();
  await secondApi.postJson('/auth/logout', session);

  expect((await firstApi.call('GET', `/files/${getDesignKey(session.userId, 'sign')}`, session)).status).toBe(
    401,
  );
});

test('two instances share the rate limits', async () => {
  const { email } = await server.createAccount();
  const responses = await runInParallel(14, (index) =>
    apis[index % 2].postJson('/auth/login', { email, password: 'wrong' }),
  );

  expect(countStatuses(responses)).toEqual({ 401: 10, 429: 4 });
});

test('two instances accept one of several writes with one precondition', async () => {
  const { userId, idToken } = await server.createAccount();
  const path = `/files/${getDesignKey(userId, 'sign')}`;
  const responses = await runInParallel(10, (index) =>
    apis[index % 2].call('PUT', path, { idToken, headers: { 'If-None-Match': '*' }, body: `edit ${index}` }),
  );

  expect(countStatuses(responses)).toEqual({ 200: 1, 412: 9 });
});

test('instances that start together migrate an empty database', async () => {
  const temporaryDatabase = await createTemporaryDatabase();
  const database = connectDatabase(temporaryDatabase.url);
  onTestFinished(async () => {
    await database.destroy();
    await temporaryDatabase.drop();
  });
  await runInParallel(3, () => migrateDatabase(temporaryDatabase.url));

  expect(await database.selectFrom('users').select('id').execute()).toEqual([]);
});
