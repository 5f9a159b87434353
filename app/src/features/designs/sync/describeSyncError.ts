import { ApiError, isTransientError } from '@label-designer/api/errors';

/** Names the cause of a failed request or write, in the user's words. */
export function describeSyncError(error: unknown): string {
  if (!(error instanceof ApiError)) return 'This device’s storage is full or unavailable';
  if (error.code === 'quota_exceeded') return 'Your online storage is full';
  if (error.code === 'file_too_large') return 'Too large to upload';
  if (error.code === 'signed_out') return 'You have been signed out';
  return isTransientError(error) ? 'Can’t reach the server' : 'The server refused the request';
}
