import { ApiError } from '@label-designer/api/errors';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { InMemoryKeyValueStore } from '../../../../dev/standIns/InMemoryKeyValueStore';
import { InMemoryTokenStore } from '../../../../dev/standIns/InMemoryTokenStore';
import { seedSignedInUser } from '../../../../test/standIns/seedSignedInUser';
import { StubAuthClient, TEST_EMAILS } from '../../../../test/standIns/StubAuthClient';
import { SessionStore } from './SessionStore';

const MINUTE_MS = 60_000;
const SIGNED_OUT = { code: 'signed_out' };

/** A store as it is after a restart: it has a user and a refresh token, but no ID token. */
async function createRestartedStore() {
  const services = {
    authClient: new StubAuthClient(),
    tokenStore: new InMemoryTokenStore(),
    keyValueStore: new InMemoryKeyValueStore(),
  };
  const session = await seedSignedInUser(services);
  const refreshSpy = vi.spyOn(services.authClient, 'refreshSession');
  return {
    ...services,
    services,
    session,
    userId: session.userId,
    refreshSpy,
    store: new SessionStore(services),
  };
}

const returnToken = async (idToken: string) => idToken;

afterEach(() => vi.useRealTimers());

describe('start', () => {
  test('is signed in without a request', async () => {
    const { store, userId, refreshSpy } = await createRestartedStore();

    expect(store.user).toEqual({ userId, email: TEST_EMAILS.maker });
    expect(refreshSpy).not.toHaveBeenCalled();
  });

  test('is a guest if the stored user is corrupt', async () => {
    const { services, keyValueStore } = await createRestartedStore();
    keyValueStore.setString(keyValueStore.listKeys()[0], '{"userId":');

    expect(new SessionStore(services).user).toBeNull();
  });

  test('opens the version 1 record', async () => {
    const { services, keyValueStore } = await createRestartedStore();
    keyValueStore.setString('session.v1.user', '{"userId":"3f2c","email":"anna@example.com"}');

    expect(new SessionStore(services).user).toEqual({ userId: '3f2c', email: 'anna@example.com' });
  });
});

describe('refresh', () => {
  test('concurrent requests share one', async () => {
    const { store, userId, refreshSpy } = await createRestartedStore();
    await Promise.all([1, 2, 3].map(() => store.authorize(userId, returnToken)));

    expect(refreshSpy).toHaveBeenCalledOnce();
  });

  test('concurrent refused requests share one', async () => {
    const { store, userId, session, refreshSpy } = await createRestartedStore();
    await store.signIn({ ...session, idToken: 'stale' });
    const refuseStaleToken = async (idToken: string) => {
      if (idToken === 'stale') throw new ApiError('unauthorized', 'expired');
      return idToken;
    };

    const idTokens = await Promise.all([1, 2].map(() => store.authorize(userId, refuseStaleToken)));

    expect(idTokens).toEqual([session.idToken, session.idToken]);
    expect(refreshSpy).toHaveBeenCalledOnce();
  });

  test.each([
    [13, 0],
    [14, 1],
  ])('a token aged %i minutes causes %i', async (minuteCount, expectedCount) => {
    const { store, userId, session, refreshSpy } = await createRestartedStore();
    await store.signIn(session);
    vi.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
    await store.authorize(userId, returnToken);

    expect(refreshSpy).toHaveBeenCalledTimes(expectedCount);
  });

  test('stores the rotated token', async () => {
    const { store, userId, session, refreshSpy, tokenStore } = await createRestartedStore();
    refreshSpy.mockResolvedValue({ ...session, refreshToken: 'rotated' });
    await store.authorize(userId, returnToken);

    expect(await tokenStore.getRefreshToken()).toBe('rotated');
  });

  test.each(['network', 'timeout', 'unavailable', 'rate_limited'] as const)(
    'that fails with %s leaves the user signed in',
    async (code) => {
      const { store, userId, session, refreshSpy } = await createRestartedStore();
      refreshSpy.mockRejectedValueOnce(new ApiError(code, 'failed'));

      await expect(store.authorize(userId, returnToken)).rejects.toMatchObject({ code });
      expect(await store.authorize(userId, returnToken)).toBe(session.idToken);
    },
  );
});

describe('expiry', () => {
  test('follows a rejected refresh', async () => {
    const { store, userId, authClient } = await createRestartedStore();
    authClient.revokeSessions();

    await expect(store.authorize(userId, returnToken)).rejects.toMatchObject(SIGNED_OUT);
    expect(store).toMatchObject({
      user: null,
      expiry: { email: TEST_EMAILS.maker, isAccountDeleted: false },
    });
  });

  test('follows a 403 that one refresh does not cure', async () => {
    const { store, userId } = await createRestartedStore();
    const request = vi.fn().mockRejectedValue(new ApiError('forbidden', 'refused'));

    await expect(store.authorize(userId, request)).rejects.toMatchObject(SIGNED_OUT);
    expect(request).toHaveBeenCalledTimes(2);
    expect(store.user).toBeNull();
  });

  test('does not follow a request that outlasts its token', async () => {
    const { store, userId } = await createRestartedStore();
    const slowRequest = async () => {
      vi.setSystemTime(Date.now() + 16 * MINUTE_MS);
      throw new ApiError('unauthorized', 'expired');
    };

    await expect(store.authorize(userId, slowRequest)).rejects.toMatchObject({ code: 'unauthorized' });
    expect(store.user).not.toBeNull();
  });
});

describe('a change of user', () => {
  test("refuses the first user's later requests", async () => {
    const { store, userId, authClient } = await createRestartedStore();
    await store.signIn(authClient.createSession(TEST_EMAILS.second));

    await expect(store.authorize(userId, returnToken)).rejects.toMatchObject(SIGNED_OUT);
  });

  test("does not repeat the first user's refused request with the second's token", async () => {
    const { store, userId, authClient } = await createRestartedStore();
    const request = vi.fn(async () => {
      await store.signIn(authClient.createSession(TEST_EMAILS.second));
      throw new ApiError('unauthorized', 'expired');
    });

    await expect(store.authorize(userId, request)).rejects.toMatchObject(SIGNED_OUT);
    expect(request).toHaveBeenCalledOnce();
    expect(store.user?.email).toBe(TEST_EMAILS.second);
  });

  test("discards the first user's refresh in progress", async () => {
    const { store, userId, session, authClient, refreshSpy, tokenStore } = await createRestartedStore();
    const secondSession = authClient.createSession(TEST_EMAILS.second);
    refreshSpy.mockImplementation(() => store.signIn(secondSession).then(() => session));

    await expect(store.authorize(userId, returnToken)).rejects.toMatchObject(SIGNED_OUT);
    expect(await tokenStore.getRefreshToken()).toBe(secondSession.refreshToken);
  });

  test("in another browser tab never lends this tab that user's token", async () => {
    const { store, userId, services } = await createRestartedStore();
    await seedSignedInUser(services, TEST_EMAILS.second);

    await expect(store.authorize(userId, returnToken)).rejects.toMatchObject(SIGNED_OUT);
    expect(new SessionStore(services).user?.email).toBe(TEST_EMAILS.second);
  });
});

describe('loadStoredUser', () => {
  test('follows a sign-out in another browser tab', async () => {
    const { store, services } = await createRestartedStore();
    await new SessionStore(services).signOut();
    store.loadStoredUser();

    expect(store).toMatchObject({ user: null, expiry: null });
  });

  test('follows a sign-in in another browser tab', async () => {
    const { store, services } = await createRestartedStore();
    await seedSignedInUser(services, TEST_EMAILS.second);
    store.loadStoredUser();

    expect(store.user?.email).toBe(TEST_EMAILS.second);
  });

  test('keeps the expiry of a session that has ended', async () => {
    const { store, userId, authClient } = await createRestartedStore();
    authClient.revokeSessions();
    await store.authorize(userId, returnToken).catch(() => undefined);
    store.loadStoredUser();

    expect(store.expiry).toMatchObject({ email: TEST_EMAILS.maker });
  });
});

describe('sign-out', () => {
  test('ends the session on the server', async () => {
    const { store, session, authClient } = await createRestartedStore();
    const logOutSpy = vi.spyOn(authClient, 'logOut');
    await store.signOut();

    expect(logOutSpy).toHaveBeenCalledWith(session.refreshToken);
  });

  test('removes the session from the device while offline', async () => {
    const { store, authClient, tokenStore, keyValueStore } = await createRestartedStore();
    vi.spyOn(authClient, 'logOut').mockRejectedValue(new ApiError('network', 'offline'));
    await store.signOut();

    expect(store).toMatchObject({ user: null, expiry: null });
    expect(await tokenStore.getRefreshToken()).toBeNull();
    expect(keyValueStore.listKeys()).toEqual([]);
  });
});

test('a deletion whose first response was lost finishes when repeated', async () => {
  const { store, session, authClient } = await createRestartedStore();
  await authClient.deleteAccount(session.idToken);
  await store.deleteAccount();

  expect(store).toMatchObject({ user: null, expiry: null });
});

test('a sign-in that cannot be stored leaves a guest', async () => {
  const { store, session, tokenStore } = await createRestartedStore();
  await store.signOut();
  vi.spyOn(tokenStore, 'setRefreshToken').mockRejectedValue(new Error('The keychain is unavailable'));

  await expect(store.signIn(session)).rejects.toThrow('keychain');
  expect(store.user).toBeNull();
});
