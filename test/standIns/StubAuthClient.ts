import {
  type CodeRequest,
  type Credentials,
  ID_TOKEN_LIFETIME_SECONDS,
  normalizeEmail,
  type Session,
} from '@label-designer/api/auth';
import { ApiError } from '@label-designer/api/errors';
import type { AuthClient } from '@label-designer/app/src/services/AuthClient';

export const TEST_PASSWORD = 'correct horse';
export const TEST_CODE = '123456';
export const TEST_EMAILS = {
  maker: 'maker@example.com',
  second: 'second@example.com',
  unconfirmed: 'unconfirmed@example.com',
  timeout: 'timeout@example.com',
  offline: 'offline@example.com',
  rateLimited: 'rate-limited@example.com',
  unavailable: 'unavailable@example.com',
  /** Requests for this email never settle. */
  pending: 'pending@example.com',
};

const ERRORS_BY_EMAIL = new Map([
  [TEST_EMAILS.timeout, new ApiError('timeout', 'The request timed out after 10 s')],
  [TEST_EMAILS.offline, new ApiError('network', 'The request failed')],
  [TEST_EMAILS.rateLimited, new ApiError('rate_limited', 'Too many requests', 15 * 60)],
  [TEST_EMAILS.unavailable, new ApiError('unavailable', 'The database is unavailable')],
]);

interface Account {
  password: string;
  isConfirmed: boolean;
  isRevoked?: boolean;
}

/** An AuthClient with fixed tokens and a fixed code. Each of `TEST_EMAILS` produces one outcome. */
export class StubAuthClient implements AuthClient {
  private readonly accounts = new Map<string, Account>([
    [TEST_EMAILS.maker, { password: TEST_PASSWORD, isConfirmed: true }],
    [TEST_EMAILS.second, { password: TEST_PASSWORD, isConfirmed: true }],
    [TEST_EMAILS.unconfirmed, { password: TEST_PASSWORD, isConfirmed: false }],
  ]);

  async signUp({ email, password }: Credentials): Promise<void> {
    const account = await this.findAccount(email);
    if (!account?.isConfirmed) this.accounts.set(normalizeEmail(email), { password, isConfirmed: false });
  }

  async verifyEmail({ email, code, password }: CodeRequest): Promise<Session> {
    const account = await this.findAccount(email);
    if (!account || account.isConfirmed || code !== TEST_CODE) throw createInvalidCodeError();
    return this.createSession(email, password);
  }

  async logIn({ email, password }: Credentials): Promise<Session> {
    const account = await this.findAccount(email);
    if (account?.password !== password) throw new ApiError('invalid_credentials', 'Wrong email or password');
    if (!account.isConfirmed) throw new ApiError('unconfirmed', 'The email is not confirmed');
    return this.createSession(email, password);
  }

  async refreshSession(refreshToken: string): Promise<Session> {
    const email = refreshToken.replace('refresh-token:', '');
    const account = await this.findAccount(email);
    if (!account) throw new ApiError('account_deleted', 'The account was deleted');
    if (account.isRevoked) throw new ApiError('unauthorized', 'The session has ended');
    return this.createSession(email, account.password);
  }

  async requestPasswordReset(email: string): Promise<void> {
    await this.findAccount(email);
  }

  async resetPassword({ email, code, password }: CodeRequest): Promise<Session> {
    const account = await this.findAccount(email);
    if (!account || code !== TEST_CODE) throw createInvalidCodeError();
    return this.createSession(email, password);
  }

  logOut(): Promise<void> {
    return Promise.resolve();
  }

  deleteAccount(idToken: string): Promise<void> {
    if (!this.getUserId(idToken))
      return Promise.reject(new ApiError('unauthorized', 'The session has ended'));
    this.accounts.delete(getTokenEmail(idToken));
    return Promise.resolve();
  }

  /** Confirms the account of `email`, creating it if it is absent, and returns its fixed tokens. */
  createSession(email: string, password = TEST_PASSWORD): Session {
    const normalizedEmail = normalizeEmail(email);
    this.accounts.set(normalizedEmail, { password, isConfirmed: true });
    return {
      userId: deriveUserId(normalizedEmail),
      email: normalizedEmail,
      idToken: `id-token:${normalizedEmail}`,
      refreshToken: `refresh-token:${normalizedEmail}`,
      expiresAt: new Date(Date.now() + ID_TOKEN_LIFETIME_SECONDS * 1000).toISOString(),
    };
  }

  /** Returns undefined unless `idToken` belongs to a live session. */
  getUserId(idToken: string): string | undefined {
    const email = getTokenEmail(idToken);
    const account = this.accounts.get(email);
    return account?.isConfirmed && !account.isRevoked ? deriveUserId(email) : undefined;
  }

  /** Makes every token invalid until its user signs in again. */
  revokeSessions(): void {
    for (const account of this.accounts.values()) account.isRevoked = true;
  }

  private findAccount(email: string): Promise<Account | undefined> {
    const normalizedEmail = normalizeEmail(email);
    if (normalizedEmail === TEST_EMAILS.pending) return new Promise(() => undefined);
    const error = ERRORS_BY_EMAIL.get(normalizedEmail);
    return error ? Promise.reject(error) : Promise.resolve(this.accounts.get(normalizedEmail));
  }
}

function deriveUserId(email: string): string {
  return email.replace(/\W/g, '-').slice(0, 64);
}

function getTokenEmail(idToken: string): string {
  return idToken.replace('id-token:', '');
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'The code is wrong or has expired');
}
