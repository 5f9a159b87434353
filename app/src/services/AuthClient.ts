import type { CodeRequest, Credentials, Session } from '@label-designer/api/auth';

/** The account calls of the server. Every failure is an `ApiError`. */
export interface AuthClient {
  /** Emails a verification code. Calling it again resends the code. */
  signUp(credentials: Credentials): Promise<void>;
  /** Rejects with `invalid_code`. */
  verifyEmail(request: CodeRequest): Promise<Session>;
  /** Rejects with `invalid_credentials` or `unconfirmed`. */
  logIn(credentials: Credentials): Promise<Session>;
  /** Rejects with `unauthorized` or `account_deleted` if the session has ended. */
  refreshSession(refreshToken: string): Promise<Session>;
  /** Emails a reset code if the account exists. */
  requestPasswordReset(email: string): Promise<void>;
  /** Rejects with `invalid_code`. Ends every other session of the user. */
  resetPassword(request: CodeRequest): Promise<Session>;
  logOut(refreshToken: string): Promise<void>;
  deleteAccount(idToken: string): Promise<void>;
}
