import type { AuthClient } from './AuthClient';
import type { BlobStore } from './BlobStore';
import type { FileDelivery } from './FileDelivery';
import type { FilePicker } from './FilePicker';
import type { FileStore } from './FileStore';
import type { FontFileReader } from './FontFileReader';
import type { KeyValueStore } from './KeyValueStore';
import type { NetworkStatus } from './NetworkStatus';
import type { RenderSurface } from './RenderSurface';
import type { TokenStore } from './TokenStore';

/** Everything that the app needs from its platform and its server. Each entry point supplies its own. */
export interface Services {
  authClient: AuthClient;
  blobStore: BlobStore;
  /** Returns a random UUID. */
  createId: () => string;
  fileDelivery: FileDelivery;
  filePicker: FilePicker;
  fileStore: FileStore;
  fontFiles: FontFileReader;
  keyValueStore: KeyValueStore;
  networkStatus: NetworkStatus;
  RenderSurface: RenderSurface;
  tokenStore: TokenStore;
}
