import { SESSION_IDLE_TIMEOUT_SECONDS } from '../auth/SessionService';
import { addSeconds, DAY_SECONDS } from '../clock';
import type { Database } from './database';

const UNCONFIRMED_USER_LIFETIME_SECONDS = 7 * DAY_SECONDS;
/** Far longer than any upload, so that only the chunks of an interrupted one are this old and unused. */
const UNUSED_CHUNK_LIFETIME_SECONDS = DAY_SECONDS;

/** Reclaims rows that no request can use. Several instances may run it at once. */
export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('rateLimits').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('codes').where('expiresAt', '<=', now).execute();
  await database
    .deleteFrom('sessions')
    .where('refreshedAt', '<=', addSeconds(now, -SESSION_IDLE_TIMEOUT_SECONDS))
    .execute();
  await database
    .deleteFrom('users')
    .where('isConfirmed', '=', false)
    .where('signedUpAt', '<=', addSeconds(now, -UNCONFIRMED_USER_LIFETIME_SECONDS))
    .execute();
  await database
    .deleteFrom('fileChunks')
    .where('createdAt', '<=', addSeconds(now, -UNUSED_CHUNK_LIFETIME_SECONDS))
    .where((chunk) =>
      chunk.not(
        chunk.exists(
          chunk.selectFrom('files').select('key').whereRef('files.contentId', '=', 'fileChunks.contentId'),
        ),
      ),
    )
    .execute();
}
