import type { CodeRequest, Credentials, Session } from '@label-designer/api/auth';
import { ApiError } from '@label-designer/api/errors';

import type { Clock } from '../clock';
import type { Database } from '../database/database';
import type { CodePurpose } from '../database/tables';
import type { MailQueue } from '../mail/MailQueue';
import { createAlreadyRegisteredMessage, createCodeMessage } from '../mail/messages';
import type { CodeService } from './CodeService';
import { hashPassword, verifyPassword } from './passwords';
import type { RateLimiter } from './RateLimiter';
import type { SessionService } from './SessionService';

interface AccountDependencies {
  database: Database;
  clock: Clock;
  codes: CodeService;
  sessions: SessionService;
  rateLimiter: RateLimiter;
  mailQueue: MailQueue;
}

/** Emails arrive normalised. Every transaction locks the user's row first, which rules out deadlocks. */
export class AccountService {
  constructor(private readonly dependencies: AccountDependencies) {}

  /** Only the email tells a registered address from a new one. */
  async signUp({ email, password }: Credentials): Promise<void> {
    const { database, clock, codes, mailQueue } = this.dependencies;
    if (!(await this.reserveEmail('verify', email))) return;

    const signUp = { passwordHash: await hashPassword(password), signedUpAt: clock.getCurrentDate() };
    const message = await database.transaction().execute(async (transaction) => {
      const unconfirmedUser = await transaction
        .insertInto('users')
        .values({ email, ...signUp })
        .onConflict((conflict) =>
          conflict.column('email').doUpdateSet(signUp).where('users.isConfirmed', '=', false),
        )
        .returning(['id as userId', 'email'])
        .executeTakeFirst();
      if (!unconfirmedUser) return createAlreadyRegisteredMessage(email);
      return createCodeMessage(
        email,
        'verify',
        await codes.createCode(transaction, 'verify', unconfirmedUser),
      );
    });
    mailQueue.enqueueMessage('verify', message);
  }

  async requestPasswordReset(email: string): Promise<void> {
    const { database, codes, mailQueue } = this.dependencies;
    if (!(await this.reserveEmail('reset', email))) return;

    const code = await database.transaction().execute(async (transaction) => {
      const user = await transaction
        .selectFrom('users')
        .select(['id as userId', 'email'])
        .where('email', '=', email)
        .forShare()
        .executeTakeFirst();
      return user && codes.createCode(transaction, 'reset', user);
    });
    if (code) mailQueue.enqueueMessage('reset', createCodeMessage(email, 'reset', code));
  }

  /**
   * A code of either purpose proves ownership of the email. The password sent with it replaces the stored
   * one, which whoever signed up first may have chosen, and all earlier sessions end.
   */
  async signInWithCode(purpose: CodePurpose, { email, code, password }: CodeRequest): Promise<Session> {
    const { database, codes, sessions, rateLimiter } = this.dependencies;
    const matchedCode = await codes.matchCode(purpose, email, code);
    const { userId } = matchedCode;
    const passwordHash = await hashPassword(password);
    await rateLimiter.reset('failedLoginsPerEmail', email);
    // No code is outstanding after this, so a request within the interval must not be dropped.
    await rateLimiter.reset('codeInterval', getCodeSubject(purpose, email));

    return database.transaction().execute(async (transaction) => {
      await transaction
        .updateTable('users')
        .set({ passwordHash, isConfirmed: true })
        .where('id', '=', userId)
        .execute();
      await codes.redeemCode(transaction, matchedCode);
      await transaction.deleteFrom('sessions').where('userId', '=', userId).execute();
      return sessions.createSession(transaction, { userId, email });
    });
  }

  async logIn({ email, password }: Credentials): Promise<Session> {
    const { database, sessions, rateLimiter } = this.dependencies;
    // Counted as a failure until the password proves right, so that parallel guesses gain nothing.
    await rateLimiter.consume('failedLoginsPerEmail', email);
    const user = await database
      .selectFrom('users')
      .select(['id', 'passwordHash', 'isConfirmed'])
      .where('email', '=', email)
      .executeTakeFirst();
    const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
    if (!user || !isPasswordCorrect) throw createInvalidCredentialsError();
    await rateLimiter.refund('failedLoginsPerEmail', email);
    if (!user.isConfirmed) throw new ApiError('unconfirmed', 'The email has not been confirmed with a code');

    return database.transaction().execute(async (transaction) => {
      // A reset or a deletion may have finished while the password was being verified.
      await transaction
        .selectFrom('users')
        .select('id')
        .where('id', '=', user.id)
        .where('passwordHash', '=', user.passwordHash)
        .forShare()
        .executeTakeFirstOrThrow(createInvalidCredentialsError);
      return sessions.createSession(transaction, { userId: user.id, email });
    });
  }

  /** One statement: the user's sessions, codes, files and chunks go by cascade. */
  async deleteAccount(userId: string): Promise<void> {
    await this.dependencies.database.deleteFrom('users').where('id', '=', userId).execute();
  }

  /**
   * Returns false within the interval after the previous email, whose code stays valid. Throws
   * `rate_limited` past the daily cap. Unknown addresses are counted like registered ones.
   */
  private async reserveEmail(purpose: CodePurpose, email: string): Promise<boolean> {
    const { rateLimiter } = this.dependencies;
    const subject = getCodeSubject(purpose, email);
    if (!(await rateLimiter.tryConsume('codeInterval', subject))) return false;
    try {
      await rateLimiter.consume('codesPerDay', subject);
    } catch (error) {
      await rateLimiter.reset('codeInterval', subject);
      throw error;
    }
    return true;
  }
}

function getCodeSubject(purpose: CodePurpose, email: string): string {
  return `${purpose}:${email}`;
}

function createInvalidCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'Wrong email or password');
}
