import { StubAuthClient } from '../../test/standIns/StubAuthClient';
import { FaultInjectingFileStore } from '../standIns/FaultInjectingFileStore';

/** In-memory replacements for the server. */
export function createStandInServices() {
  const authClient = new StubAuthClient();
  return {
    authClient,
    fileStore: new FaultInjectingFileStore(authClient),
  };
}
