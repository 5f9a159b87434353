import { createSecretKey, type KeyObject } from 'node:crypto';

import { ID_TOKEN_LIFETIME_SECONDS } from '@label-designer/api/auth';
import { jwtVerify, SignJWT } from 'jose';

import { addSeconds, type Clock } from '../clock';
import { areSignaturesEqual, type Signer } from './Signer';

const ID_TOKEN_ALGORITHM = 'HS256';

export interface SessionClaims {
  userId: string;
  sessionId: string;
}

export interface RefreshClaims extends SessionClaims {
  refreshCounter: number;
}

/** Signs and verifies tokens. Whether their session still exists is for `SessionService` to check. */
export class TokenCodec {
  private readonly idTokenKey: KeyObject;

  constructor(
    private readonly signer: Signer,
    private readonly clock: Clock,
  ) {
    this.idTokenKey = createSecretKey(signer.sign('idTokenKey'), 'base64url');
  }

  async createIdToken({ userId, sessionId }: SessionClaims): Promise<{ idToken: string; expiresAt: string }> {
    const expiryDate = addSeconds(this.clock.getCurrentDate(), ID_TOKEN_LIFETIME_SECONDS);
    const idToken = await new SignJWT({ sub: userId, sid: sessionId })
      .setProtectedHeader({ alg: ID_TOKEN_ALGORITHM })
      .setExpirationTime(expiryDate)
      .sign(this.idTokenKey);
    return { idToken, expiresAt: expiryDate.toISOString() };
  }

  /** Returns null for a forged, malformed or expired token. */
  async verifyIdToken(idToken: string): Promise<SessionClaims | null> {
    try {
      const { payload } = await jwtVerify<{ sub: string; sid: string }>(idToken, this.idTokenKey, {
        algorithms: [ID_TOKEN_ALGORITHM],
        currentDate: this.clock.getCurrentDate(),
      });
      return { userId: payload.sub, sessionId: payload.sid };
    } catch {
      return null;
    }
  }

  createRefreshToken({ userId, sessionId, refreshCounter }: RefreshClaims): string {
    const fields = [userId, sessionId, String(refreshCounter)];
    return [...fields, this.signer.sign('refreshToken', ...fields)].join('.');
  }

  /** Returns null for a forged or malformed token. */
  verifyRefreshToken(refreshToken: string): RefreshClaims | null {
    const [userId, sessionId, counter] = refreshToken.split('.');
    const claims = { userId, sessionId, refreshCounter: Number(counter) };
    return areSignaturesEqual(refreshToken, this.createRefreshToken(claims)) ? claims : null;
  }
}
