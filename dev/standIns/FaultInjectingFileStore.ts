import { ApiError } from '@label-designer/api/errors';
import { parseFileKey } from '@label-designer/api/fileKeys';
import type { FileEntry, Precondition } from '@label-designer/api/files';
import type { Design } from '@label-designer/app/src/features/designs/design/design';
import type { StubAuthClient } from '../../test/standIns/StubAuthClient';
import { InMemoryFileStore } from './InMemoryFileStore';

/** Accounts that sign in with the test password, and whose file requests go wrong. */
export const FILE_FAULT_EMAILS = { failing: 'failing@example.com', stalled: 'stalled@example.com' };
/** An account whose second device edits each design as soon as it is stored. */
export const TWO_DEVICES_EMAIL = 'two-devices@example.com';

function editDesign(body: Uint8Array): Uint8Array {
  const design = JSON.parse(new TextDecoder().decode(body)) as Design;
  const updatedAt = new Date(Date.parse(design.updatedAt) + 1).toISOString();
  const editedDesign = { ...design, updatedAt, params: { ...design.params, text: 'Desk 9' } };
  return new TextEncoder().encode(JSON.stringify(editedDesign));
}

/** Lets the states of a server that fails or never answers, and of a second device, be seen without a server. */
export class FaultInjectingFileStore extends InMemoryFileStore {
  private readonly failingIdToken: string;
  private readonly stalledIdToken: string;
  private readonly twoDevicesIdToken: string;

  constructor(authClient: StubAuthClient) {
    super((idToken) => authClient.getUserId(idToken));
    this.failingIdToken = authClient.createSession(FILE_FAULT_EMAILS.failing).idToken;
    this.stalledIdToken = authClient.createSession(FILE_FAULT_EMAILS.stalled).idToken;
    this.twoDevicesIdToken = authClient.createSession(TWO_DEVICES_EMAIL).idToken;
  }

  override async putFile(
    idToken: string,
    key: string,
    body: Uint8Array,
    precondition?: Precondition,
  ): Promise<string> {
    const etag = await (this.injectFault(idToken) ?? super.putFile(idToken, key, body, precondition));
    if (idToken === this.twoDevicesIdToken && parseFileKey(key)?.kind === 'designs') {
      await super.putFile(idToken, key, editDesign(body));
    }
    return etag;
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
