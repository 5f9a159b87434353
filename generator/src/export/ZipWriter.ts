import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { Task } from '../task/task';

/** Higher levels take up to three times as long on Hermes, for files that are about a fifth smaller. */
const COMPRESSION_LEVEL = 1;

/** Bytes for each step of a task: a few milliseconds on Hermes. */
const COMPRESSED_STEP_BYTES = 8 * 1024;
const STORED_STEP_BYTES = 64 * 1024;

/** A fixed time, so that the same design always gives the same bytes. ZIP stores local time. */
const MODIFICATION_TIME = new Date(2000, 0, 1);

/** Builds a ZIP archive one file at a time, keeping only the compressed bytes. */
export class ZipWriter {
  private readonly outputChunks: Uint8Array[] = [];

  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.outputChunks.push(chunk);
  });

  /** Adds a file without compression, for content that is already compressed. */
  addStoredFile(path: string, bytes: Uint8Array): Task<void> {
    return this.addEntry(new ZipPassThrough(path), splitBytes(bytes, STORED_STEP_BYTES));
  }

  addCompressedFile(path: string, bytes: Uint8Array): Task<void> {
    return this.addEntry(createDeflateEntry(path), splitBytes(bytes, COMPRESSED_STEP_BYTES));
  }

  /** Adds a compressed UTF-8 file, taking one step for each of `textChunks`. */
  addTextFile(path: string, textChunks: Iterable<string>): Task<void> {
    return this.addEntry(createDeflateEntry(path), encodeChunks(textChunks));
  }

  finish(): Uint8Array {
    this.zip.end();
    const archive = new Uint8Array(this.outputChunks.reduce((total, chunk) => total + chunk.length, 0));
    let offset = 0;
    for (const chunk of this.outputChunks) {
      archive.set(chunk, offset);
      offset += chunk.length;
    }
    return archive;
  }

  private *addEntry(entry: ZipPassThrough | ZipDeflate, chunks: Iterable<Uint8Array>): Task<void> {
    entry.mtime = MODIFICATION_TIME;
    this.zip.add(entry);
    for (const chunk of chunks) {
      entry.push(chunk);
      yield;
    }
    entry.push(new Uint8Array(0), true);
  }
}

function createDeflateEntry(path: string): ZipDeflate {
  return new ZipDeflate(path, { level: COMPRESSION_LEVEL });
}

function* splitBytes(bytes: Uint8Array, chunkLength: number): Iterable<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += chunkLength) {
    yield bytes.subarray(offset, offset + chunkLength);
  }
}

function* encodeChunks(textChunks: Iterable<string>): Iterable<Uint8Array> {
  for (const text of textChunks) yield strToU8(text);
}
