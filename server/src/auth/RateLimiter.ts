import { CODE_INTERVAL_SECONDS } from '@label-designer/api/auth';
import { ApiError } from '@label-designer/api/errors';
import { sql } from 'kysely';

import { addSeconds, type Clock, DAY_SECONDS, MINUTE_SECONDS } from '../clock';
import type { Database } from '../database/database';
import type { Signer } from './Signer';

const LIMITS = {
  authCallsPerAddress: { maxCount: 300, windowSeconds: MINUTE_SECONDS },
  failedLoginsPerEmail: { maxCount: 10, windowSeconds: 15 * MINUTE_SECONDS },
  codeInterval: { maxCount: 1, windowSeconds: CODE_INTERVAL_SECONDS },
  codesPerDay: { maxCount: 10, windowSeconds: DAY_SECONDS },
};

type LimitName = keyof typeof LIMITS;

/** Fixed-window counters in the database, shared by all instances. Subjects are stored only as HMACs. */
export class RateLimiter {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly signer: Signer,
  ) {}

  /** Counts one event atomically. Returns false, and counts nothing, if the window is full. */
  async tryConsume(limitName: LimitName, subject: string): Promise<boolean> {
    const { maxCount, windowSeconds } = LIMITS[limitName];
    const now = this.clock.getCurrentDate();
    const expiresAt = addSeconds(now, windowSeconds);
    const isExpired = sql<boolean>`rate_limits.expires_at <= ${now}`;
    const counter = await this.database
      .insertInto('rateLimits')
      .values({ key: this.getKey(limitName, subject), count: 1, expiresAt })
      .onConflict((conflict) =>
        conflict
          .column('key')
          .doUpdateSet({
            count: sql`case when ${isExpired} then 1 else rate_limits.count + 1 end`,
            expiresAt: sql`case when ${isExpired} then ${expiresAt} else rate_limits.expires_at end`,
          })
          .where(sql<boolean>`${isExpired} or rate_limits.count < ${maxCount}`),
      )
      .returning('count')
      .executeTakeFirst();
    return counter !== undefined;
  }

  /** Counts one event, or throws `rate_limited` with the time left in the window. */
  async consume(limitName: LimitName, subject: string): Promise<void> {
    if (await this.tryConsume(limitName, subject)) return;
    const counter = await this.database
      .selectFrom('rateLimits')
      .select('expiresAt')
      .where('key', '=', this.getKey(limitName, subject))
      .executeTakeFirst();
    const remainingMs = counter ? counter.expiresAt.getTime() - this.clock.getCurrentDate().getTime() : 0;
    const retryAfterSeconds = Math.max(1, Math.ceil(remainingMs / 1000));
    throw new ApiError(
      'rate_limited',
      `Too many requests: retry in ${retryAfterSeconds} s`,
      retryAfterSeconds,
    );
  }

  /** Takes back one counted event. */
  async refund(limitName: LimitName, subject: string): Promise<void> {
    await this.database
      .updateTable('rateLimits')
      .set((row) => ({ count: row('count', '-', 1) }))
      .where('key', '=', this.getKey(limitName, subject))
      .where('count', '>', 0)
      .execute();
  }

  async reset(limitName: LimitName, subject: string): Promise<void> {
    await this.database.deleteFrom('rateLimits').where('key', '=', this.getKey(limitName, subject)).execute();
  }

  private getKey(limitName: LimitName, subject: string): string {
    return this.signer.sign('rateLimit', limitName, subject);
  }
}
