import { describe, expect, test } from 'vitest';

import { TEST_PASSWORD as password } from '../standIns/StubAuthClient';
import { createUniqueEmail } from './startTestServer';
import { useTestServer } from './support/useTestServer';

const server = await useTestServer();
const { api, database, clock } = server;

describe('sign-up', () => {
  test('the emailed code returns a session', async () => {
    const email = createUniqueEmail();
    const signUp = await api.postJson('/auth/signup', { email, password });
    const verify = await api.postJson('/auth/verify', {
      email,
      password,
      code: await server.waitForCode(email),
    });

    expect([signUp.status, verify.status]).toEqual([202, 200]);
    expect(verify.json).toEqual({
      userId: expect.any(String),
      email,
      idToken: expect.any(String),
      refreshToken: expect.any(String),
      expiresAt: new Date(clock.getCurrentDate().getTime() + 15 * 60_000).toISOString(),
    });
  });

  test('a confirmed email gets an "already registered" message and no code', async () => {
    const { email } = await server.createAccount();
    clock.advanceSeconds(60);
    const response = await api.postJson('/auth/signup', { email, password: 'another password' });
    const { source } = await server.waitForMail(email);

    expect(response.status).toBe(202);
    expect(source).toContain('already registered');
    expect(source).not.toMatch(/^\d{6}\s*$/m);
  });

  test('signing up with a confirmed email keeps its password', async () => {
    const { email } = await server.createAccount();
    clock.advanceSeconds(60);
    await api.postJson('/auth/signup', { email, password: 'another password' });

    expect((await api.postJson('/auth/login', { email, password })).status).toBe(200);
  });

  test('the email of a deleted account can be registered again at once', async () => {
    const session = await server.createAccount();
    await api.call('DELETE', '/account', session);

    expect((await server.createAccount(session.email)).userId).not.toBe(session.userId);
  });

  test('verification stores the password that it carries, not that of the sign-up', async () => {
    const email = createUniqueEmail();
    await api.postJson('/auth/signup', { email, password: 'chosen by someone else' });
    await api.postJson('/auth/verify', { email, password, code: await server.waitForCode(email) });

    expect((await api.postJson('/auth/login', { email, password: 'chosen by someone else' })).status).toBe(
      401,
    );
    expect((await api.postJson('/auth/login', { email, password })).status).toBe(200);
  });

  test('emails are trimmed and compared without case', async () => {
    const { userId } = await server.createAccount("o'brien+labels@example.com");
    const login = await api.postJson('/auth/login', { email: " O'Brien+Labels@Example.COM\n", password });

    expect(login.json.userId).toBe(userId);
  });

  test('passwords are stored as salted Argon2id hashes with m = 19 MiB, t = 2, p = 1', async () => {
    const userIds = [(await server.createAccount()).userId, (await server.createAccount()).userId];
    const users = await database
      .selectFrom('users')
      .select('passwordHash')
      .where('id', 'in', userIds)
      .execute();

    expect(users[0].passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    expect(users[0].passwordHash).not.toBe(users[1].passwordHash);
  });

  test.each([
    ['7 characters', 'x'.repeat(7), 400],
    ['8 characters', 'x'.repeat(8), 202],
    ['256 characters', 'x'.repeat(256), 202],
    ['257 characters', 'x'.repeat(257), 400],
    ['4 emoji', '🔑'.repeat(4), 400],
    ['256 emoji', '🔑'.repeat(256), 202],
  ])('a password of %s', async (_name, password, expectedStatus) => {
    const response = await api.postJson('/auth/signup', { email: createUniqueEmail(), password });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('malformed requests', () => {
  test.each([
    'maker',
    'maker@example',
    'one@example.com, two@example.com',
    'maker@example.com\r\nBcc: other@example.com',
    'ma\u0000ker@example.com',
    `${'x'.repeat(250)}@example.com`,
  ])('the email %j is refused', async (email) => {
    const response = await api.postJson('/auth/signup', { email, password });

    expect(response).toMatchObject({
      status: 400,
      json: { code: 'invalid_request', message: 'email must be an email address' },
    });
  });

  test.each(['text/plain', 'application/x-www-form-urlencoded'])(
    'a body sent as %s is told the expected type',
    async (contentType) => {
      const response = await api.postJson('/auth/signup', {}, { 'Content-Type': contentType });

      expect(response).toMatchObject({
        status: 400,
        json: { message: 'Content-Type must be application/json' },
      });
    },
  );

  const paths = ['signup', 'verify', 'login', 'refresh', 'forgot', 'reset', 'logout'].map(
    (name) => `/auth/${name}`,
  );
  test.each(paths)('%s answers 400 with a code to each malformed body', async (path) => {
    const headers = { 'Content-Type': 'application/json' };
    for (const body of [
      '',
      '{',
      'null',
      '[]',
      '{}',
      '{"email":1,"password":{},"code":[],"refreshToken":2}',
    ]) {
      const response = await api.call('POST', path, { headers, body });
      expect(response, body).toMatchObject({ status: 400, json: { code: 'invalid_request' } });
    }
  });

  test('an oversized JSON body gets 413', async () => {
    const response = await api.postJson('/auth/login', {
      email: 'maker@example.com',
      password: 'x'.repeat(20_000),
    });

    expect(response).toMatchObject({ status: 413, json: { code: 'body_too_large' } });
  });

  test('an unknown route gets 404 with a code', async () => {
    expect(await api.call('GET', '/unknown')).toMatchObject({ status: 404, json: { code: 'not_found' } });
  });
});
