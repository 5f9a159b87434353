import type { Task } from '@label-designer/generator/task/task';
import { concatBytes } from '@noble/hashes/utils.js';
import { Zlib } from 'fflate';
import { createPngChunk, encodeUint32 } from './pngChunk';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
/** Bit depth 8, colour type RGBA, then the default compression, filter and interlace methods. */
const RGBA_FORMAT = Uint8Array.of(8, 6, 0, 0, 0);
const NO_ROW_FILTER = Uint8Array.of(0);

/** Encodes RGBA `pixels` row by row. PNG libraries compress in one call, which would freeze the screen on Hermes. */
export function* encodePng(pixels: Uint8ClampedArray, width: number, height: number): Task<Uint8Array> {
  const chunks = [
    SIGNATURE,
    createPngChunk('IHDR', concatBytes(encodeUint32(width), encodeUint32(height), RGBA_FORMAT)),
  ];
  const compressor = new Zlib({ level: 1 }, (data) => chunks.push(createPngChunk('IDAT', data)));
  const rowLength = 4 * width;
  for (let y = 0; y < height; y++) {
    yield;
    const row = new Uint8Array(pixels.buffer, pixels.byteOffset + y * rowLength, rowLength);
    compressor.push(concatBytes(NO_ROW_FILTER, row), y === height - 1);
  }
  return concatBytes(...chunks, createPngChunk('IEND', new Uint8Array()));
}
