import type { AuthClient } from '../AuthClient';
import type { FileStore } from '../FileStore';
import { HttpAuthClient } from './HttpAuthClient';
import { HttpFileStore } from './HttpFileStore';

/** `serverUrl` has no trailing slash. */
export function createServerClients(serverUrl: string): { authClient: AuthClient; fileStore: FileStore } {
  return { authClient: new HttpAuthClient(serverUrl), fileStore: new HttpFileStore(serverUrl) };
}
