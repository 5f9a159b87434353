import { concatBytes } from '@noble/hashes/utils.js';
import crc32 from 'crc-32';

export function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

export function createPngChunk(type: string, data: Uint8Array): Uint8Array {
  const body = concatBytes(new TextEncoder().encode(type), data);
  return concatBytes(encodeUint32(data.length), body, encodeUint32(crc32.buf(body)));
}
