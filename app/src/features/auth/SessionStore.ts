import { ID_TOKEN_LIFETIME_SECONDS, type Session, type User, userSchema } from '@label-designer/api/auth';
import { ApiError, hasErrorCode } from '@label-designer/api/errors';
import { type } from 'arktype';
import { action, computed, makeObservable, observableRef } from 'mobx';

import type { AuthClient } from '../../services/AuthClient';
import type { KeyValueStore } from '../../services/KeyValueStore';
import type { TokenStore } from '../../services/TokenStore';

const USER_KEY = 'session.v1.user';
/** An ID token is replaced a minute early, so that an upload does not start with one about to expire. */
const ID_TOKEN_REUSE_MS = (ID_TOKEN_LIFETIME_SECONDS - 60) * 1000;

const storedUserSchema = type('string.json.parse').to(userSchema);

interface SessionDependencies {
  authClient: AuthClient;
  tokenStore: TokenStore;
  keyValueStore: KeyValueStore;
}

interface IdToken {
  value: string;
  receivedTime: number;
}

/** The state of one sign-in. Its identity tells a late response whether its sign-in is still current. */
interface SignIn {
  readonly user: User;
  idToken?: IdToken;
  pendingRefresh?: Promise<IdToken>;
  /** This device asked for the account's deletion, so finding the account gone is no expiry. */
  isDeletionRequested?: boolean;
}

export interface SessionExpiry {
  email: string;
  isAccountDeleted: boolean;
}

export class SessionStore {
  /** Set when the server ends the session, until the next sign-in or `dismissExpiry`. */
  expiry: SessionExpiry | null = null;
  private currentSignIn: SignIn | null = null;

  constructor(private readonly dependencies: SessionDependencies) {
    makeObservable<this, 'currentSignIn' | 'setState'>(this, {
      expiry: observableRef,
      currentSignIn: observableRef,
      user: computed,
      setState: action,
      dismissExpiry: action,
    });
    this.loadStoredUser();
  }

  get user(): User | null {
    return this.currentSignIn?.user ?? null;
  }

  /** Switches to the user in storage, whom another browser tab may have signed in or out. */
  loadStoredUser(): void {
    const storedUser = storedUserSchema(this.dependencies.keyValueStore.getString(USER_KEY));
    const user = storedUser instanceof type.errors ? null : storedUser;
    if (user?.userId !== this.user?.userId) this.setState(user && { user }, null);
  }

  /** Rejects, and leaves the user a guest, if the session cannot be stored on the device. */
  async signIn({ userId, email, idToken, refreshToken }: Session): Promise<void> {
    const user = { userId, email };
    await this.dependencies.tokenStore.setRefreshToken(refreshToken);
    this.dependencies.keyValueStore.setString(USER_KEY, JSON.stringify(user));
    this.setState({ user, idToken: { value: idToken, receivedTime: Date.now() } }, null);
  }

  /** Takes effect on the device at once. The server is told if it can be reached. */
  signOut(): Promise<void> {
    return this.endSession(null);
  }

  /** Deletes the account on the server, then signs out. */
  async deleteAccount(): Promise<void> {
    const signIn = this.currentSignIn;
    if (!signIn) throw createSignedOutError();
    signIn.isDeletionRequested = true;
    try {
      await this.authorize(signIn.user.userId, (idToken) =>
        this.dependencies.authClient.deleteAccount(idToken),
      );
    } catch (error) {
      if (!hasErrorCode(error, 'account_deleted')) throw error;
    }
    if (signIn === this.currentSignIn) await this.signOut();
  }

  dismissExpiry(): void {
    this.expiry = null;
  }

  /**
   * Runs `request` with an ID token of `userId`, and once more with a new token if the server refuses it.
   * Rejects with `signed_out` if that user is not signed in, or if the server ends the session, and with
   * `account_deleted` if the account no longer exists.
   */
  async authorize<Result>(userId: string, request: (idToken: string) => Promise<Result>): Promise<Result> {
    const signIn = this.currentSignIn;
    if (signIn?.user.userId !== userId) throw createSignedOutError();

    const idToken = await this.getIdToken(signIn);
    try {
      return await request(idToken.value);
    } catch (error) {
      if (!isRejection(error)) throw error;
    }

    if (signIn.idToken === idToken) signIn.idToken = undefined;
    const refreshedIdToken = await this.getIdToken(signIn);
    try {
      return await request(refreshedIdToken.value);
    } catch (error) {
      // A token that aged out during a slow or suspended request says nothing about its session.
      throw isRejection(error) && isFresh(refreshedIdToken) ? this.expireSignIn(signIn, error) : error;
    }
  }

  private async getIdToken(signIn: SignIn): Promise<IdToken> {
    this.assertCurrent(signIn);
    if (signIn.idToken && isFresh(signIn.idToken)) return signIn.idToken;
    signIn.pendingRefresh ??= this.refreshIdToken(signIn).finally(() => (signIn.pendingRefresh = undefined));
    return signIn.pendingRefresh;
  }

  private async refreshIdToken(signIn: SignIn): Promise<IdToken> {
    const { authClient, tokenStore } = this.dependencies;
    // Read on every refresh, because another browser tab may have rotated the token.
    const refreshToken = await tokenStore.getRefreshToken();
    this.assertCurrent(signIn);
    if (refreshToken === null) throw this.expireSignIn(signIn);

    const session = await authClient.refreshSession(refreshToken).catch((error: unknown) => {
      throw isRejection(error) ? this.expireSignIn(signIn, error) : error;
    });
    this.assertCurrent(signIn);
    if (session.userId !== signIn.user.userId) {
      // Another browser tab signed in as someone else. The stored session is that tab's, so it stays.
      this.setState(null, { email: signIn.user.email, isAccountDeleted: false });
      throw createSignedOutError();
    }

    await tokenStore.setRefreshToken(session.refreshToken);
    this.assertCurrent(signIn);
    signIn.idToken = { value: session.idToken, receivedTime: Date.now() };
    return signIn.idToken;
  }

  /** Ends `signIn` after the server's `rejection`. Returns the error for the requests that it interrupts. */
  private expireSignIn(signIn: SignIn, rejection?: unknown): unknown {
    const isAccountDeleted = hasErrorCode(rejection, 'account_deleted');
    const expiry =
      isAccountDeleted && signIn.isDeletionRequested ? null : { email: signIn.user.email, isAccountDeleted };
    if (signIn === this.currentSignIn) void this.endSession(expiry);
    return isAccountDeleted ? rejection : createSignedOutError();
  }

  /** Never rejects: without the stored user, a refresh token that is left behind is never read again. */
  private async endSession(expiry: SessionExpiry | null): Promise<void> {
    const { authClient, tokenStore, keyValueStore } = this.dependencies;
    this.setState(null, expiry);
    try {
      keyValueStore.remove(USER_KEY);
      const refreshToken = await tokenStore.getRefreshToken();
      if (refreshToken !== null) authClient.logOut(refreshToken).catch(() => undefined);
      await tokenStore.removeRefreshToken();
    } catch (error) {
      console.warn('Removing the stored session failed', error);
    }
  }

  private assertCurrent(signIn: SignIn): void {
    if (signIn !== this.currentSignIn) throw createSignedOutError();
  }

  private setState(signIn: SignIn | null, expiry: SessionExpiry | null): void {
    this.currentSignIn = signIn;
    this.expiry = expiry;
  }
}

/** The age of a token, unlike its `expiresAt`, does not depend on the phone's clock being right. */
function isFresh(idToken: IdToken): boolean {
  return Date.now() - idToken.receivedTime < ID_TOKEN_REUSE_MS;
}

function isRejection(error: unknown): boolean {
  return hasErrorCode(error, 'unauthorized', 'forbidden', 'account_deleted');
}

function createSignedOutError(): ApiError {
  return new ApiError('signed_out', 'The user who began this request is not signed in');
}
