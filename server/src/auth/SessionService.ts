import type { Session, User } from '@label-designer/api/auth';
import { ApiError } from '@label-designer/api/errors';

import { addSeconds, type Clock, DAY_SECONDS } from '../clock';
import type { Database } from '../database/database';
import type { RefreshClaims, TokenCodec } from './TokenCodec';

export const SESSION_IDLE_TIMEOUT_SECONDS = 180 * DAY_SECONDS;

export class SessionService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly tokens: TokenCodec,
  ) {}

  /** Runs in the caller's `transaction`, which holds the lock on the user's row. */
  async createSession(transaction: Database, { userId, email }: User): Promise<Session> {
    const { sessionId, refreshCounter } = await transaction
      .insertInto('sessions')
      .values({ userId, refreshedAt: this.clock.getCurrentDate() })
      .returning(['id as sessionId', 'refreshCounter'])
      .executeTakeFirstOrThrow();
    return this.issueTokens({ userId, sessionId, refreshCounter }, email);
  }

  /** Returns the id of the user whose live session `idToken` belongs to. */
  async authenticate(idToken: string): Promise<string> {
    const claims = await this.tokens.verifyIdToken(idToken);
    if (!claims) throw new ApiError('unauthorized', 'The bearer token is missing, invalid or expired');
    const session = await this.database
      .selectFrom('sessions')
      .select('userId')
      .where('id', '=', claims.sessionId)
      .executeTakeFirst();
    if (!session) throw await this.createEndedSessionError(claims.userId);
    return session.userId;
  }

  /**
   * The current token rotates. The previous one returns the current one, because its response may have
   * been lost. Any other token of the session is a replay, and ends the session.
   */
  async refreshSession(refreshToken: string): Promise<Session> {
    const claims = this.tokens.verifyRefreshToken(refreshToken);
    if (!claims) throw new ApiError('unauthorized', 'refreshToken is not valid');

    const now = this.clock.getCurrentDate();
    const refreshCounter = claims.refreshCounter + 1;
    const user = await this.database
      .updateTable('sessions')
      .from('users')
      .set({ refreshCounter, refreshedAt: now })
      .whereRef('users.id', '=', 'sessions.userId')
      .where('sessions.id', '=', claims.sessionId)
      .where('refreshCounter', 'in', [claims.refreshCounter, refreshCounter])
      .where('refreshedAt', '>', addSeconds(now, -SESSION_IDLE_TIMEOUT_SECONDS))
      .returning('users.email')
      .executeTakeFirst();
    if (user) return this.issueTokens({ ...claims, refreshCounter }, user.email);

    await this.deleteSession(claims.sessionId);
    throw await this.createEndedSessionError(claims.userId);
  }

  async endSession(refreshToken: string): Promise<void> {
    const claims = this.tokens.verifyRefreshToken(refreshToken);
    if (claims) await this.deleteSession(claims.sessionId);
  }

  private async deleteSession(sessionId: string): Promise<void> {
    await this.database.deleteFrom('sessions').where('id', '=', sessionId).execute();
  }

  private async issueTokens(claims: RefreshClaims, email: string): Promise<Session> {
    return {
      userId: claims.userId,
      email,
      refreshToken: this.tokens.createRefreshToken(claims),
      ...(await this.tokens.createIdToken(claims)),
    };
  }

  /** `account_deleted` lets an app whose deletion response was lost finish the deletion locally. */
  private async createEndedSessionError(userId: string): Promise<ApiError> {
    const user = await this.database
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .executeTakeFirst();
    return user
      ? new ApiError('unauthorized', 'The session has ended')
      : new ApiError('account_deleted', 'The account was deleted');
  }
}
