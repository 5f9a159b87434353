import type { DesignRepository } from '../storage/DesignRepository';
import type { ThumbnailStore } from '../thumbnails/ThumbnailStore';
import type { UserFiles } from './UserFiles';

/**
 * What a sync pass works on. The user can save, rename or delete during any `await`, so sync reads a
 * record again after each request and writes it before the next.
 */
export interface SyncContext {
  repository: DesignRepository;
  files: UserFiles;
  thumbnails: ThumbnailStore;
}
