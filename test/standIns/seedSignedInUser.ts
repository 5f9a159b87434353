import type { Session } from '@label-designer/api/auth';
import { SessionStore } from '@label-designer/app/src/features/auth/SessionStore';
import type { KeyValueStore } from '@label-designer/app/src/services/KeyValueStore';
import type { TokenStore } from '@label-designer/app/src/services/TokenStore';

import { type StubAuthClient, TEST_EMAILS } from './StubAuthClient';

interface SessionServices {
  authClient: StubAuthClient;
  tokenStore: TokenStore;
  keyValueStore: KeyValueStore;
}

/** Stores a session in `services`, so that an app created on them starts signed in. */
export async function seedSignedInUser(
  services: SessionServices,
  email = TEST_EMAILS.maker,
): Promise<Session> {
  const session = services.authClient.createSession(email);
  await new SessionStore(services).signIn(session);
  return session;
}
