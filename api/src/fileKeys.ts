import { ApiError } from './errors';

export type FileKind = 'designs' | 'thumbs' | 'exports';
export type ExportExtension = 'stl' | '3mf' | 'zip';

export interface FileKey {
  userId: string;
  kind: FileKind;
  /** The design id, or the job id of an export. */
  id: string;
}

const EXTENSIONS: Record<FileKind, string[]> = {
  designs: ['json'],
  thumbs: ['png'],
  exports: ['stl', '3mf', 'zip'] satisfies ExportExtension[],
};
const KEY_PATTERN = /^users\/([\w-]{1,64})\/(designs|thumbs|exports)\/([\w-]{1,64})\.(\w+)$/;
const PREFIX_PATTERN = /^users\/([\w-]{1,64})\/[\w./-]{0,80}$/;

export function getUserPrefix(userId: string): string {
  return `users/${userId}/`;
}

export function getFilePrefix(userId: string, kind: FileKind): string {
  return `${getUserPrefix(userId)}${kind}/`;
}

export function getDesignKey(userId: string, designId: string): string {
  return `${getFilePrefix(userId, 'designs')}${designId}.json`;
}

export function getThumbnailKey(userId: string, designId: string): string {
  return `${getFilePrefix(userId, 'thumbs')}${designId}.png`;
}

export function getExportKey(userId: string, jobId: string, extension: ExportExtension): string {
  return `${getFilePrefix(userId, 'exports')}${jobId}.${extension}`;
}

/** Returns null unless `key` names a design, a thumbnail or an export. */
export function parseFileKey(key: string): FileKey | null {
  const match = KEY_PATTERN.exec(key);
  if (!match) return null;
  const [, userId, kindName, id, extension] = match;
  const kind = kindName as FileKind;
  return EXTENSIONS[kind].includes(extension) ? { userId, kind, id } : null;
}

/** Throws `invalid_key` unless `key` names a design, a thumbnail or an export. */
export function parseValidFileKey(key: string): FileKey {
  const fileKey = parseFileKey(key);
  if (!fileKey) throw new ApiError('invalid_key', 'key must name a design, a thumbnail or an export');
  return fileKey;
}

/** Throws `invalid_key` or `forbidden` unless `key` is a valid key of `userId`. */
export function parseOwnedFileKey(key: string, userId: string): FileKey {
  const fileKey = parseValidFileKey(key);
  if (fileKey.userId !== userId) throw new ApiError('forbidden', 'key belongs to another user');
  return fileKey;
}

/** Throws `invalid_key` or `forbidden` unless `prefix` can match only keys of `userId`. */
export function assertOwnedPrefix(prefix: string, userId: string): void {
  if (!prefix.startsWith(getUserPrefix(userId))) {
    throw new ApiError('forbidden', `prefix must start with ${getUserPrefix(userId)}`);
  }
  if (!PREFIX_PATTERN.test(prefix) || prefix.includes('..')) {
    throw new ApiError('invalid_key', 'prefix must be the start of a valid key');
  }
}
