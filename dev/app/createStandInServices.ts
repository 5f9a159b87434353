import { StubAuthClient } from '../../test/standIns/StubAuthClient';
import { InMemoryFileStore } from '../standIns/InMemoryFileStore';
import { InMemoryTokenStore } from '../standIns/InMemoryTokenStore';

/** In-memory replacements for the server and for the token that it issues. */
export function createStandInServices() {
  const authClient = new StubAuthClient();
  return {
    authClient,
    fileStore: new InMemoryFileStore((idToken) => authClient.getUserId(idToken)),
    tokenStore: new InMemoryTokenStore(),
  };
}
