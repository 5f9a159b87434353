import { describe, expect, test } from 'vitest';

import { TEST_PASSWORD } from '../standIns/StubAuthClient';
import { createUniqueEmail } from './startTestServer';
import { countStatuses, runInParallel } from './support/ApiCaller';
import { useTestServer } from './support/useTestServer';

const server = await useTestServer();
const { api, clock } = server;

function logIn(email: string, password = TEST_PASSWORD) {
  return api.postJson('/auth/login', { email, password });
}

async function resetPassword(email: string, password: string) {
  await api.postJson('/auth/forgot', { email });
  return api.postJson('/auth/reset', { email, password, code: await server.waitForCode(email) });
}

describe('login', () => {
  test('a wrong password and an unknown email get the same 401', async () => {
    const { email } = await server.createAccount();
    const wrongPassword = await logIn(email, 'wrong');
    const unknownEmail = await logIn(createUniqueEmail());

    expect(wrongPassword).toMatchObject({ status: 401, json: { code: 'invalid_credentials' } });
    expect(unknownEmail).toMatchObject({ status: 401, json: wrongPassword.json });
  });

  test('an unconfirmed account is revealed only by its password', async () => {
    const email = createUniqueEmail();
    await api.postJson('/auth/signup', { email, password: TEST_PASSWORD });

    expect(await logIn(email)).toMatchObject({ status: 403, json: { code: 'unconfirmed' } });
    expect((await logIn(email, 'wrong')).status).toBe(401);
  });
});

describe('password reset', () => {
  test('replaces the password', async () => {
    const { email } = await server.createAccount();
    await resetPassword(email, 'a new password');

    expect((await logIn(email)).status).toBe(401);
    expect((await logIn(email, 'a new password')).status).toBe(200);
  });

  test('ends every other session', async () => {
    const earlierSession = await server.createAccount();
    const { json: newSession } = await resetPassword(earlierSession.email, 'a new password');

    expect((await api.postJson('/auth/refresh', earlierSession)).status).toBe(401);
    expect((await api.postJson('/auth/refresh', newSession)).status).toBe(200);
  });

  test('confirms an unconfirmed account', async () => {
    const email = createUniqueEmail();
    await api.postJson('/auth/signup', { email, password: TEST_PASSWORD });
    await server.waitForCode(email);
    await resetPassword(email, 'a new password');

    expect((await logIn(email, 'a new password')).status).toBe(200);
  });
});

describe('the limit per email', () => {
  test('ten of 14 parallel wrong passwords are checked', async () => {
    const { email } = await server.createAccount();

    expect(countStatuses(await runInParallel(14, () => logIn(email, 'wrong')))).toEqual({ 401: 10, 429: 4 });
  });

  test('ten failures block the right password until 15 minutes have passed', async () => {
    const { email } = await server.createAccount();
    await runInParallel(10, () => logIn(email, 'wrong'));
    clock.advanceSeconds(14 * 60);
    const blockedLogin = await logIn(email);
    clock.advanceSeconds(60);

    expect(blockedLogin).toMatchObject({ status: 429, json: { code: 'rate_limited' } });
    expect(blockedLogin.headers.get('Retry-After')).toBe('60');
    expect((await logIn(email)).status).toBe(200);
  });

  test('successful logins do not count', async () => {
    const { email } = await server.createAccount();
    await runInParallel(10, () => logIn(email));

    expect((await logIn(email)).status).toBe(200);
  });

  test('a password reset lifts the block', async () => {
    const { email } = await server.createAccount();
    await runInParallel(10, () => logIn(email, 'wrong'));
    await resetPassword(email, 'a new password');

    expect((await logIn(email, 'a new password')).status).toBe(200);
  });
});

describe('the limit per address', () => {
  function callFrom(caller: typeof api, forwardedAddress: string) {
    return caller.postJson('/auth/logout', { refreshToken: '' }, { 'X-Forwarded-For': forwardedAddress });
  }

  test('allows 300 auth calls a minute, and ignores X-Forwarded-For by default', async () => {
    const responses = [];
    for (let batch = 0; batch < 31; batch++) {
      responses.push(...(await runInParallel(10, (index) => callFrom(api, `192.0.2.${index}`))));
    }
    clock.advanceSeconds(60);

    expect(countStatuses(responses)).toEqual({ 204: 300, 429: 10 });
    expect((await callFrom(api, '192.0.2.1')).status).toBe(204);
  });

  test('counts each forwarded address apart behind a trusted proxy', async () => {
    const instance = await server.startInstance({}, { trustProxy: ['127.0.0.1'] });
    for (let batch = 0; batch < 30; batch++)
      await runInParallel(10, () => callFrom(instance.api, '192.0.2.1'));

    expect((await callFrom(instance.api, '192.0.2.1')).status).toBe(429);
    expect((await callFrom(instance.api, '192.0.2.2')).status).toBe(204);
  });
});
