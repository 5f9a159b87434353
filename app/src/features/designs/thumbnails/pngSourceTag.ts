import { concatBytes } from '@noble/hashes/utils.js';
import { createPngChunk } from '../../thumbnail/pngChunk';

/** The last chunk of every PNG file. */
const END_CHUNK_LENGTH = 12;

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
  return createPngChunk('tEXt', new TextEncoder().encode(`Source\0${tag}`));
}
