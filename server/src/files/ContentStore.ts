import { createHash, randomUUID } from 'node:crypto';

import type { FileKind } from '@label-designer/api/fileKeys';
import { assertWithinSizeLimit } from '@label-designer/api/files';
import pLimit from 'p-limit';

import type { Clock } from '../clock';
import type { Database } from '../database/database';

const CHUNK_BYTES = 512 * 1024;
/** Well below the size of the pool, so that large transfers leave connections for other requests. */
const MAX_BULK_QUERY_COUNT = 3;

/** The immutable bytes of one upload. They are invisible until a row of `files` refers to them. */
export interface Content {
  contentId: string;
  etag: string;
  sizeBytes: number;
}

/**
 * Stores bodies as rows of about `CHUNK_BYTES`, one statement each. A transfer therefore holds one chunk
 * in memory, and holds no connection or lock while it waits for a slow client.
 */
export class ContentStore {
  private readonly runBulkQuery = pLimit(MAX_BULK_QUERY_COUNT);

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Throws `file_too_large` as soon as `body` passes the limit of `kind`. A failure leaves no chunk. */
  async writeContent(userId: string, kind: FileKind, body: AsyncIterable<Buffer>): Promise<Content> {
    const contentId = randomUUID();
    const hash = createHash('sha256');
    let sizeBytes = 0;
    let chunkIndex = 0;
    try {
      for await (const data of groupIntoChunks(body)) {
        sizeBytes += data.length;
        assertWithinSizeLimit(kind, sizeBytes);
        hash.update(data);
        const createdAt = this.clock.getCurrentDate();
        const insert = this.database
          .insertInto('fileChunks')
          .values({ contentId, chunkIndex, userId, data, createdAt });
        await (sizeBytes < CHUNK_BYTES ? insert.execute() : this.runBulkQuery(() => insert.execute()));
        chunkIndex++;
      }
    } catch (error) {
      await deleteContent(this.database, contentId);
      throw error;
    }
    return { contentId, etag: hash.digest('hex'), sizeBytes };
  }

  /** Throws if the content is deleted during the read, so that a reader never gets a mix of versions. */
  async *readContent({ contentId, sizeBytes }: Content, firstChunk: Buffer): AsyncGenerator<Buffer> {
    yield firstChunk;
    let readBytes = firstChunk.length;
    for (let chunkIndex = 1; readBytes < sizeBytes; chunkIndex++) {
      const select = this.database
        .selectFrom('fileChunks')
        .select('data')
        .where('contentId', '=', contentId)
        .where('chunkIndex', '=', chunkIndex);
      const { data } = await this.runBulkQuery(() =>
        select.executeTakeFirstOrThrow(
          () => new Error(`Content ${contentId} was deleted during its download`),
        ),
      );
      readBytes += data.length;
      yield data;
    }
  }
}

export async function deleteContent(database: Database, contentId: string): Promise<void> {
  await database.deleteFrom('fileChunks').where('contentId', '=', contentId).execute();
}

async function* groupIntoChunks(body: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let buffers: Buffer[] = [];
  let bufferedBytes = 0;
  for await (const buffer of body) {
    buffers.push(buffer);
    bufferedBytes += buffer.length;
    if (bufferedBytes >= CHUNK_BYTES) {
      yield Buffer.concat(buffers);
      buffers = [];
      bufferedBytes = 0;
    }
  }
  if (bufferedBytes > 0) yield Buffer.concat(buffers);
}
