import { ApiError } from '@label-designer/api/errors';
import { MAX_USER_BYTES } from '@label-designer/api/files';

import type { Database } from '../database/database';

/** Bounds empty files and tombstones, which the byte quota does not. */
export const MAX_USER_FILE_COUNT = 100_000;

export interface Usage {
  usedBytes: number;
  fileCount: number;
}

/** Runs `write` in a transaction that holds the user's row lock, so one user's writes are serialised. */
export function runWithUserLock<Result>(
  database: Database,
  userId: string,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new ApiError('account_deleted', 'The account was deleted'));
    return write(transaction);
  });
}

/** Throws `quota_exceeded`, which rolls `transaction` back, if `change` takes the user past a limit. */
export async function changeUsage(transaction: Database, userId: string, change: Usage): Promise<void> {
  const usage = await transaction
    .updateTable('users')
    .set((row) => ({
      usedBytes: row('usedBytes', '+', change.usedBytes),
      fileCount: row('fileCount', '+', change.fileCount),
    }))
    .where('id', '=', userId)
    .returning(['usedBytes', 'fileCount'])
    .executeTakeFirstOrThrow();
  assertWithinQuota(usage);
}

export function assertWithinQuota({ usedBytes, fileCount }: Usage): void {
  if (usedBytes > MAX_USER_BYTES) {
    throw new ApiError('quota_exceeded', `A user may store at most ${MAX_USER_BYTES} bytes`);
  }
  if (fileCount > MAX_USER_FILE_COUNT) {
    throw new ApiError(
      'quota_exceeded',
      `A user may store at most ${MAX_USER_FILE_COUNT} files and tombstones`,
    );
  }
}
