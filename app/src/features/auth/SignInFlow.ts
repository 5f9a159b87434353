import { CODE_INTERVAL_SECONDS, normalizeEmail } from '@label-designer/api/auth';
import { hasErrorCode } from '@label-designer/api/errors';
import { action, makeObservable, observableRef } from 'mobx';

import type { AuthClient } from '../../services/AuthClient';
import type { SessionExpiry, SessionStore } from './SessionStore';

/** What the Sign-in screens share while they are open. Each request rejects with an `ApiError`. */
export class SignInFlow {
  /** The expiry that opened Sign-in, if one did. */
  readonly expiry: SessionExpiry | null;
  email: string;
  password = '';
  /** When another code can be requested, in epoch milliseconds. Null until the first one is requested. */
  resendTime: number | null = null;

  constructor(
    private readonly authClient: AuthClient,
    private readonly session: SessionStore,
  ) {
    this.expiry = session.expiry;
    this.email = this.expiry && !this.expiry.isAccountDeleted ? this.expiry.email : '';
    makeObservable<this, 'startResendInterval'>(this, {
      email: observableRef,
      password: observableRef,
      resendTime: observableRef,
      setEmail: action,
      setPassword: action,
      startResendInterval: action,
    });
  }

  get normalizedEmail(): string {
    return normalizeEmail(this.email);
  }

  setEmail(email: string): void {
    this.email = email;
  }

  setPassword(password: string): void {
    this.password = password;
  }

  /** An unconfirmed account is sent a new code, since its first one has probably expired. */
  async logIn(): Promise<'signedIn' | 'codeSent'> {
    try {
      await this.session.signIn(await this.authClient.logIn(this.getCredentials()));
      return 'signedIn';
    } catch (error) {
      if (!hasErrorCode(error, 'unconfirmed')) throw error;
    }
    await this.sendVerificationCode();
    return 'codeSent';
  }

  async sendVerificationCode(): Promise<void> {
    await this.authClient.signUp(this.getCredentials());
    this.startResendInterval();
  }

  async verifyEmail(code: string): Promise<void> {
    await this.session.signIn(await this.authClient.verifyEmail({ ...this.getCredentials(), code }));
  }

  async sendResetCode(): Promise<void> {
    await this.authClient.requestPasswordReset(this.normalizedEmail);
    this.startResendInterval();
  }

  async resetPassword(code: string, password: string): Promise<void> {
    await this.session.signIn(
      await this.authClient.resetPassword({ email: this.normalizedEmail, code, password }),
    );
  }

  private getCredentials() {
    return { email: this.normalizedEmail, password: this.password };
  }

  private startResendInterval(): void {
    this.resendTime = Date.now() + CODE_INTERVAL_SECONDS * 1000;
  }
}
