import { DAY_SECONDS } from '@label-designer/server/clock';
import { describe, expect, test } from 'vitest';

import { TEST_PASSWORD as password } from '../standIns/StubAuthClient';
import { createUniqueEmail } from './startTestServer';
import { countStatuses, runInParallel } from './support/ApiCaller';
import { useTestServer } from './support/useTestServer';

const server = await useTestServer();
const { api, database, clock } = server;
const INVALID_CODE = { status: 400, json: { code: 'invalid_code' } };

function createWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

function findStoredCode(email: string) {
  return database
    .selectFrom('codes')
    .innerJoin('users', 'users.id', 'codes.userId')
    .selectAll('codes')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
}

describe.each([
  { requestPath: '/auth/signup', redeemPath: '/auth/verify', createEmail: async () => createUniqueEmail() },
  {
    requestPath: '/auth/forgot',
    redeemPath: '/auth/reset',
    createEmail: async () => (await server.createAccount()).email,
  },
])('a code for $redeemPath', ({ requestPath, redeemPath, createEmail }) => {
  const requestCode = (email: string) => api.postJson(requestPath, { email, password });
  const redeemCode = (email: string, code: string) => api.postJson(redeemPath, { email, code, password });

  async function receiveCode() {
    const email = await createEmail();
    await requestCode(email);
    return { email, code: await server.waitForCode(email) };
  }

  test('works once', async () => {
    const { email, code } = await receiveCode();

    expect((await redeemCode(email, code)).status).toBe(200);
    expect(await redeemCode(email, code)).toMatchObject(INVALID_CODE);
  });

  test('works once among parallel correct attempts', async () => {
    const { email, code } = await receiveCode();

    expect(countStatuses(await runInParallel(8, () => redeemCode(email, code)))).toEqual({ 200: 1, 400: 7 });
  });

  test.each([
    [599, 200],
    [600, 400],
  ])('entered after %i s gets %i', async (seconds, expectedStatus) => {
    const { email, code } = await receiveCode();
    clock.advanceSeconds(seconds);

    expect((await redeemCode(email, code)).status).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('entered after %i wrong attempts gets %i', async (attemptCount, expectedStatus) => {
    const { email, code } = await receiveCode();
    await runInParallel(attemptCount, () => redeemCode(email, createWrongCode(code)));

    expect((await redeemCode(email, code)).status).toBe(expectedStatus);
  });

  test('is compared with only five of 30 parallel attempts', async () => {
    const { email, code } = await receiveCode();
    await runInParallel(30, () => redeemCode(email, createWrongCode(code)));

    expect((await findStoredCode(email)).attemptCount).toBe(5);
  });

  test('is stored only as an HMAC', async () => {
    const { email, code } = await receiveCode();
    const storedCode = await findStoredCode(email);

    expect(storedCode.codeHmac).toMatch(/^[\w-]{43}$/);
    expect(Object.values(storedCode)).not.toContain(code);
  });

  test('is worthless under another TOKEN_SECRET', async () => {
    const { email, code } = await receiveCode();
    const instance = await server.startInstance({}, { tokenSecret: 'another-secret'.repeat(3) });

    expect(await instance.api.postJson(redeemPath, { email, code, password })).toMatchObject(INVALID_CODE);
  });

  test('is not replaced within 60 s', async () => {
    const { email, code } = await receiveCode();
    clock.advanceSeconds(59);

    expect((await requestCode(email)).status).toBe(202);
    expect((await redeemCode(email, code)).status).toBe(200);
  });

  test('is replaced by a new one after 60 s', async () => {
    const { email, code } = await receiveCode();
    await runInParallel(5, () => redeemCode(email, createWrongCode(code)));
    clock.advanceSeconds(60);
    await requestCode(email);

    expect((await redeemCode(email, await server.waitForCode(email))).status).toBe(200);
  });

  test('is sent ten times a day at most', async () => {
    const email = await createEmail();
    const responses = [];
    for (let index = 0; index < 11; index++) {
      responses.push(await requestCode(email));
      clock.advanceSeconds(60);
    }

    expect(countStatuses(responses)).toEqual({ 202: 10, 429: 1 });
    expect(responses[10].headers.get('Retry-After')).toBe(String(DAY_SECONDS - 600));
  });
});

test('a verification code does not reset a password', async () => {
  const email = createUniqueEmail();
  await api.postJson('/auth/signup', { email, password });
  const code = await server.waitForCode(email);

  expect(await api.postJson('/auth/reset', { email, code, password })).toMatchObject(INVALID_CODE);
});

test('/auth/forgot answers 202 and sends nothing for an unknown email', async () => {
  const sentMessages = [];
  const mailer = { sendMail: async (message) => void sentMessages.push(message) };
  const instance = await server.startInstance({ mailer });

  expect((await instance.api.postJson('/auth/forgot', { email: createUniqueEmail() })).status).toBe(202);
  expect(sentMessages).toEqual([]);
});

test('the daily cap applies to an unknown email too, so it reveals no account', async () => {
  const email = createUniqueEmail();
  const responses = [];
  for (let index = 0; index < 11; index++) {
    responses.push(await api.postJson('/auth/forgot', { email }));
    clock.advanceSeconds(60);
  }

  expect(countStatuses(responses)).toEqual({ 202: 10, 429: 1 });
});
