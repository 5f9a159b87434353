import { LRUCache } from 'lru-cache';
import { create } from 'qrcode/lib/core/qrcode';

export interface QrMatrix {
  /** The number of modules on each side, without the quiet zone. */
  size: number;
  /** One byte for each module, 1 if it is dark, row by row from the top left. */
  data: Uint8Array;
}

/** With the `u` flag, this matches only unpaired surrogates, which have no UTF-8 encoding. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

const matrixCache = new LRUCache<string, QrMatrix>({
  max: 64,
  memoMethod: (payload) =>
    create(payload.replace(LONE_SURROGATE, '\uFFFD'), { errorCorrectionLevel: 'M' }).modules,
});

/** Encodes `payload`, which must pass `validateQrParams`, at error correction level M. */
export function encodeQrMatrix(payload: string): QrMatrix {
  return matrixCache.memo(payload);
}
