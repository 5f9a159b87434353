import { createHmac, timingSafeEqual } from 'node:crypto';

/** Each use has its own message space, so a signature for one is worthless for another. */
type SignatureUse = 'idTokenKey' | 'refreshToken' | 'code' | 'rateLimit';

/** HMAC-SHA-256 under `TOKEN_SECRET`. */
export class Signer {
  constructor(private readonly secret: string) {}

  sign(use: SignatureUse, ...fields: string[]): string {
    return createHmac('sha256', this.secret)
      .update(JSON.stringify([use, ...fields]))
      .digest('base64url');
  }
}

export function areSignaturesEqual(first: string, second: string): boolean {
  const [firstBytes, secondBytes] = [Buffer.from(first), Buffer.from(second)];
  return firstBytes.length === secondBytes.length && timingSafeEqual(firstBytes, secondBytes);
}
