import { type } from 'arktype';

import { ApiError } from './errors';
import type { FileKind } from './fileKeys';

const MEBIBYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 32 * MEBIBYTE;
export const MAX_DESIGN_BYTES = 2 * MEBIBYTE;
export const MAX_USER_BYTES = 1024 * MEBIBYTE;

export const fileEntrySchema = type({
  key: 'string',
  etag: 'string',
  sizeBytes: 'number',
  updatedAt: 'string',
  deleted: 'boolean',
});
export const fileListSchema = type({ files: fileEntrySchema.array(), nextCursor: 'string | null' });

export type FileEntry = typeof fileEntrySchema.infer;
export type FileList = typeof fileListSchema.infer;

/** The `If-Match: "etag"` or `If-None-Match: *` header of a write. */
export type Precondition = { ifMatch: string } | { ifAbsent: true };

export function assertWithinSizeLimit(kind: FileKind, sizeBytes: number): void {
  const maxSizeBytes = kind === 'designs' ? MAX_DESIGN_BYTES : MAX_FILE_BYTES;
  if (sizeBytes > maxSizeBytes) {
    throw new ApiError('file_too_large', `A file in ${kind}/ must be at most ${maxSizeBytes} bytes`);
  }
}

/** `currentEtag` is undefined if the key is absent. */
export function assertPrecondition(
  precondition: Precondition | undefined,
  currentEtag: string | undefined,
): void {
  if (!precondition) return;
  const expectedEtag = 'ifMatch' in precondition ? precondition.ifMatch : undefined;
  if (currentEtag !== expectedEtag) {
    throw new ApiError('precondition_failed', 'The stored file does not meet the precondition');
  }
}
