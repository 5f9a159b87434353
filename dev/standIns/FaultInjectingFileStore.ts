import { ApiError } from '@label-designer/api/errors';
import type { FileEntry, Precondition } from '@label-designer/api/files';
import type { StubAuthClient } from '../../test/standIns/StubAuthClient';
import { InMemoryFileStore } from './InMemoryFileStore';

/** Accounts that sign in with the test password, and whose file requests go wrong. */
export const FILE_FAULT_EMAILS = { failing: 'failing@example.com', stalled: 'stalled@example.com' };

/** Lets the states of a server that fails or never answers be seen without a server. */
export class FaultInjectingFileStore extends InMemoryFileStore {
  private readonly failingIdToken: string;
  private readonly stalledIdToken: string;

  constructor(authClient: StubAuthClient) {
    super((idToken) => authClient.getUserId(idToken));
    this.failingIdToken = authClient.createSession(FILE_FAULT_EMAILS.failing).idToken;
    this.stalledIdToken = authClient.createSession(FILE_FAULT_EMAILS.stalled).idToken;
  }

  override putFile(
    idToken: string,
    key: string,
    body: Uint8Array,
    precondition?: Precondition,
  ): Promise<string> {
    return this.injectFault(idToken) ?? super.putFile(idToken, key, body, precondition);
  }

  override listFiles(idToken: string, prefix: string): Promise<FileEntry[]> {
    return this.injectFault(idToken) ?? super.listFiles(idToken, prefix);
  }

  override deleteFiles(idToken: string, prefix: string): Promise<void> {
    return this.injectFault(idToken) ?? super.deleteFiles(idToken, prefix);
  }

  private injectFault(idToken: string): Promise<never> | null {
    if (idToken === this.stalledIdToken) return new Promise(() => undefined);
    return idToken === this.failingIdToken
      ? Promise.reject(new ApiError('unavailable', 'The database is down'))
      : null;
  }
}
