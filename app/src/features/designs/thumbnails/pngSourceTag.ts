import { concatBytes } from '@noble/hashes/utils.js';
import crc32 from 'crc-32';

/** The last chunk of every PNG file. */
const END_CHUNK_LENGTH = 12;
const CHUNK_TYPE_LENGTH = 4;

/**
 * Writes `tag` into `png` as a "Source" text chunk. A design has one thumbnail key on the server, so the
 * tag is how a reader tells whether the picture shows the version that it holds.
 */
export function addSourceTag(png: Uint8Array, tag: string): Uint8Array {
  const endChunkStart = png.length - END_CHUNK_LENGTH;
  return concatBytes(png.subarray(0, endChunkStart), createSourceChunk(tag), png.subarray(endChunkStart));
}

export function hasSourceTag(png: Uint8Array, tag: string): boolean {
  const chunk = createSourceChunk(tag);
  const chunkStart = png.length - END_CHUNK_LENGTH - chunk.length;
  return chunk.every((byte, index) => png[chunkStart + index] === byte);
}

function createSourceChunk(tag: string): Uint8Array {
  const typeAndData = new TextEncoder().encode(`tEXtSource\0${tag}`);
  const dataLength = typeAndData.length - CHUNK_TYPE_LENGTH;
  return concatBytes(encodeUint32(dataLength), typeAndData, encodeUint32(crc32.buf(typeAndData)));
}

function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}
