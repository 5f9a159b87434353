import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

/** Replaces Expo's `TextDecoder`, which accepts only UTF-8. fontkit needs other encodings on import. */
export function installTextDecoder(): void {
  globalThis.TextDecoder = TextDecoder;
}
