import { toBase64 } from '@exodus/bytes/base64.js';

export function toPngSource(pngBytes: Uint8Array): { uri: string } {
  return { uri: `data:image/png;base64,${toBase64(pngBytes)}` };
}
