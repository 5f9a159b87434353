import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

/** The SHA-256 of `body` in lower-case hex. Only HTTP headers put quotes around it. */
export function computeEtag(body: Uint8Array): string {
  return bytesToHex(sha256(body));
}

export function formatEtagHeader(etag: string): string {
  return `"${etag}"`;
}

/** Also removes the `W/` that a compressing proxy adds. */
export function parseEtagHeader(header: string): string {
  return header.replace(/^(?:W\/)?"(.*)"$/, '$1');
}
