import { ApiError } from '@label-designer/api/errors';
import { computeEtag } from '@label-designer/api/etag';
import { assertOwnedPrefix, getFilePrefix, parseOwnedFileKey } from '@label-designer/api/fileKeys';
import {
  assertPrecondition,
  assertWithinSizeLimit,
  type FileList,
  type Precondition,
} from '@label-designer/api/files';
import { expressionBuilder } from 'kysely';

import type { Clock } from '../clock';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import { type Content, ContentStore, deleteContent } from './ContentStore';
import { assertWithinQuota, changeUsage, runWithUserLock } from './usage';

export const PAGE_SIZE = 1000;

/** Sorts after every character of a valid key. */
const KEY_UPPER_BOUND = '~';
const EMPTY_BODY_ETAG = computeEtag(new Uint8Array());

export interface Upload {
  body: AsyncIterable<Buffer>;
  /** The Content-Length, or 0 if the request has none. */
  declaredSizeBytes: number;
  precondition: Precondition | undefined;
}

export interface Download {
  etag: string;
  sizeBytes: number;
  body: AsyncIterable<Buffer>;
}

/** Every method throws `forbidden` or `invalid_key` unless its key or prefix belongs to `userId`. */
export class FileService {
  private readonly contents: ContentStore;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    this.contents = new ContentStore(database, clock);
  }

  /** Returns the ETag. The bytes are stored first, and one short transaction then makes them the file. */
  async putFile(
    userId: string,
    key: string,
    { body, declaredSizeBytes, precondition }: Upload,
  ): Promise<string> {
    const { kind } = parseOwnedFileKey(key, userId);
    assertWithinSizeLimit(kind, declaredSizeBytes);
    await this.assertUploadFits(userId, key, declaredSizeBytes);

    const content = await this.contents.writeContent(userId, kind, body);
    try {
      await runWithUserLock(this.database, userId, (transaction) =>
        this.commitContent(transaction, userId, key, content, precondition),
      );
    } catch (error) {
      // After any other error the commit may have succeeded, so the chunks are left to `deleteExpiredRows`.
      if (error instanceof ApiError) await deleteContent(this.database, content.contentId);
      throw error;
    }
    return content.etag;
  }

  async getFile(userId: string, key: string): Promise<Download> {
    parseOwnedFileKey(key, userId);
    // One snapshot gives the row and its first chunk, so a small file is readable during its replacement.
    const file = await this.database
      .selectFrom('files')
      .leftJoin('fileChunks', (join) =>
        join.onRef('fileChunks.contentId', '=', 'files.contentId').on('chunkIndex', '=', 0),
      )
      .select(['files.contentId', 'etag', 'sizeBytes', 'data'])
      .where('files.userId', '=', userId)
      .where('key', '=', key)
      .executeTakeFirst();
    if (!file?.contentId) throw new ApiError('not_found', 'No file has this key');
    const { contentId, etag, sizeBytes, data } = file;
    const body = this.contents.readContent({ contentId, etag, sizeBytes }, data ?? Buffer.alloc(0));
    return { etag, sizeBytes, body };
  }

  /** Returns one page of the files and tombstones whose keys follow `cursor`. */
  async listFiles(userId: string, prefix: string, cursor: string): Promise<FileList> {
    assertOwnedPrefix(prefix, userId);
    const rows = await this.database
      .selectFrom('files')
      .select(['key', 'etag', 'sizeBytes', 'updatedAt', 'contentId'])
      .where(matchPrefix(userId, prefix))
      .where('key', '>', cursor)
      .orderBy('key')
      .limit(PAGE_SIZE + 1)
      .execute();
    const files = rows.slice(0, PAGE_SIZE).map(({ key, etag, sizeBytes, updatedAt, contentId }) => ({
      key,
      etag,
      sizeBytes,
      updatedAt: updatedAt.toISOString(),
      deleted: contentId === null,
    }));
    return { files, nextCursor: rows.length > PAGE_SIZE ? files[PAGE_SIZE - 1].key : null };
  }

  async deleteFile(userId: string, key: string, precondition: Precondition | undefined): Promise<void> {
    const { kind } = parseOwnedFileKey(key, userId);
    await runWithUserLock(this.database, userId, async (transaction) => {
      const file = await findFile(transaction, userId, key);
      if (file?.contentId) {
        assertPrecondition(precondition, file.etag);
        await this.deleteMatchingFiles(transaction, userId, key);
      } else if (!file && kind === 'designs') {
        // The design's first upload may still be on its way, and must not bring the design back.
        const tombstone = { etag: EMPTY_BODY_ETAG, sizeBytes: 0, contentId: null };
        await changeUsage(transaction, userId, { usedBytes: 0, fileCount: 1 });
        await this.upsertFile(transaction, userId, key, tombstone);
      }
    });
  }

  async deleteFiles(userId: string, prefix: string): Promise<void> {
    assertOwnedPrefix(prefix, userId);
    await runWithUserLock(this.database, userId, (transaction) =>
      this.deleteMatchingFiles(transaction, userId, prefix),
    );
  }

  /** Refuses an upload before its body is read. `commitContent` makes the binding check. */
  private async assertUploadFits(userId: string, key: string, sizeBytes: number): Promise<void> {
    const user = await this.database
      .selectFrom('users')
      .leftJoin('files', (join) => join.onRef('files.userId', '=', 'users.id').on('key', '=', key))
      .select(['usedBytes', 'fileCount', 'files.sizeBytes as replacedBytes'])
      .where('id', '=', userId)
      .executeTakeFirst();
    if (user)
      assertWithinQuota({ ...user, usedBytes: user.usedBytes + sizeBytes - (user.replacedBytes ?? 0) });
  }

  private async commitContent(
    transaction: Database,
    userId: string,
    key: string,
    content: Content,
    precondition: Precondition | undefined,
  ): Promise<void> {
    const file = await findFile(transaction, userId, key);
    if (file?.contentId === null) throw new ApiError('gone', 'The design was deleted');
    if (file?.etag === content.etag) return deleteContent(transaction, content.contentId);
    assertPrecondition(precondition, file?.etag);

    await changeUsage(transaction, userId, {
      usedBytes: content.sizeBytes - (file?.sizeBytes ?? 0),
      fileCount: file ? 0 : 1,
    });
    await this.upsertFile(transaction, userId, key, content);
    if (file?.contentId) await deleteContent(transaction, file.contentId);
  }

  private async upsertFile(
    transaction: Database,
    userId: string,
    key: string,
    version: Pick<Tables['files'], 'contentId' | 'etag' | 'sizeBytes'>,
  ): Promise<void> {
    const columns = { ...version, updatedAt: this.clock.getCurrentDate() };
    await transaction
      .insertInto('files')
      .values({ userId, key, ...columns })
      .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet(columns))
      .execute();
  }

  /** Designs become tombstones. A whole key matches only itself, as no valid key is the start of another. */
  private async deleteMatchingFiles(transaction: Database, userId: string, prefix: string): Promise<void> {
    const isMatch = matchPrefix(userId, prefix).and('contentId', 'is not', null);
    const matchingFiles = transaction.selectFrom('files').where(isMatch);
    const { freedBytes } = await matchingFiles
      .select(({ fn }) => fn.sum<string | null>('sizeBytes').as('freedBytes'))
      .executeTakeFirstOrThrow();
    await transaction
      .deleteFrom('fileChunks')
      .where('contentId', 'in', matchingFiles.select('contentId'))
      .execute();
    await transaction
      .updateTable('files')
      .set({ contentId: null, sizeBytes: 0, updatedAt: this.clock.getCurrentDate() })
      .where(isMatch)
      .where(matchPrefix(userId, getFilePrefix(userId, 'designs')))
      .execute();
    const { numDeletedRows } = await transaction.deleteFrom('files').where(isMatch).executeTakeFirstOrThrow();
    await changeUsage(transaction, userId, {
      usedBytes: -Number(freedBytes),
      fileCount: -Number(numDeletedRows),
    });
  }
}

function findFile(database: Database, userId: string, key: string) {
  return database
    .selectFrom('files')
    .select(['contentId', 'etag', 'sizeBytes'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst();
}

/** A range of the primary key, so its cost does not depend on other users' rows. */
function matchPrefix(userId: string, prefix: string) {
  const row = expressionBuilder<Tables, 'files'>();
  return row('userId', '=', userId)
    .and('key', '>=', prefix)
    .and('key', '<', prefix + KEY_UPPER_BOUND);
}
