/**
 * Adds what the phone's Hermes has and Hermes 0.12 lacks. A program for `runOnHermes` imports this
 * module first, because libraries use these globals while they load.
 */
import { fromBase64 } from '@exodus/bytes/base64.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js';

function getItemAt(this: ArrayLike<unknown>, index: number): unknown {
  return this[index < 0 ? this.length + index : index];
}

Object.assign(globalThis, {
  TextDecoder,
  TextEncoder,
  atob: (text: string) => latin1toString(fromBase64(text)),
  performance: { now: Date.now },
});
for (const prototype of [Array.prototype, String.prototype, Object.getPrototypeOf(Uint8Array.prototype)]) {
  Object.defineProperty(prototype, 'at', { value: getItemAt, writable: true, configurable: true });
}
