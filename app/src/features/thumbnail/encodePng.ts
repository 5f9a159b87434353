import type { Task } from '@label-designer/generator/task/task';
import { concatBytes } from '@noble/hashes/utils.js';
import crc32 from 'crc-32';
import { strToU8, Zlib } from 'fflate';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
/** Bit depth 8, colour type RGBA, then the default compression, filter and interlace methods. */
const RGBA_FORMAT = Uint8Array.of(8, 6, 0, 0, 0);
const NO_ROW_FILTER = Uint8Array.of(0);

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function createChunk(type: string, data: Uint8Array): Uint8Array {
  const body = concatBytes(strToU8(type), data);
  return concatBytes(encodeUint32(data.length), body, encodeUint32(crc32.buf(body)));
}

/** Encodes RGBA `pixels` row by row. PNG libraries compress in one call, which would freeze the screen on Hermes. */
export function* encodePng(pixels: Uint8ClampedArray, width: number, height: number): Task<Uint8Array> {
  const chunks = [
    SIGNATURE,
    createChunk('IHDR', concatBytes(encodeUint32(width), encodeUint32(height), RGBA_FORMAT)),
  ];
  const compressor = new Zlib({ level: 1 }, (data) => chunks.push(createChunk('IDAT', data)));
  const rowLength = 4 * width;
  for (let y = 0; y < height; y++) {
    yield;
    const row = new Uint8Array(pixels.buffer, pixels.byteOffset + y * rowLength, rowLength);
    compressor.push(concatBytes(NO_ROW_FILTER, row), y === height - 1);
  }
  return concatBytes(...chunks, createChunk('IEND', new Uint8Array()));
}
