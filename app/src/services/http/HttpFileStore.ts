import { ApiError, hasErrorCode, isTransientError } from '@label-designer/api/errors';
import { formatEtagHeader, parseEtagHeader } from '@label-designer/api/etag';
import {
  assertWithinSizeLimit,
  type FileEntry,
  fileListSchema,
  type Precondition,
} from '@label-designer/api/files';
import { parseValidFileKey } from '@label-designer/api/fileKeys';
import { backOff } from 'exponential-backoff';

import type { FileStore, StoredFile } from '../FileStore';
import { type HttpRequest, type HttpResponse, parseJsonBody, sendRequest } from './sendRequest';

const MAX_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 1000;

/** Every call is idempotent on the server, so a request whose response was lost can be repeated. */
export class HttpFileStore implements FileStore {
  constructor(private readonly serverUrl: string) {}

  async putFile(
    idToken: string,
    key: string,
    body: Uint8Array,
    precondition?: Precondition,
  ): Promise<string> {
    assertWithinSizeLimit(parseValidFileKey(key).kind, body.length);
    const headers = { 'Content-Type': 'application/octet-stream', ...getPreconditionHeaders(precondition) };
    return getEtag(
      await sendWithRetries({ method: 'PUT', url: this.getFileUrl(key), idToken, headers, body }),
    );
  }

  async getFile(idToken: string, key: string): Promise<StoredFile | null> {
    try {
      const response = await sendWithRetries({ method: 'GET', url: this.getFileUrl(key), idToken });
      return { body: response.body, etag: getEtag(response) };
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) return null;
      throw error;
    }
  }

  async listFiles(idToken: string, prefix: string): Promise<FileEntry[]> {
    const files: FileEntry[] = [];
    let cursor: string | null = null;
    do {
      const url = this.getQueryUrl(cursor === null ? { prefix } : { prefix, cursor });
      const page = parseJsonBody(await sendWithRetries({ method: 'GET', url, idToken }), fileListSchema);
      files.push(...page.files);
      cursor = page.nextCursor;
    } while (cursor !== null);
    return files;
  }

  async deleteFile(idToken: string, key: string, precondition?: Precondition): Promise<void> {
    const headers = getPreconditionHeaders(precondition);
    await sendWithRetries({ method: 'DELETE', url: this.getFileUrl(key), idToken, headers });
  }

  async deleteFiles(idToken: string, prefix: string): Promise<void> {
    await sendWithRetries({ method: 'DELETE', url: this.getQueryUrl({ prefix }), idToken });
  }

  /** A valid key needs no escaping, and an invalid one such as `../account` must not become a path. */
  private getFileUrl(key: string): string {
    parseValidFileKey(key);
    return `${this.serverUrl}/files/${key}`;
  }

  private getQueryUrl(query: Record<string, string>): string {
    return `${this.serverUrl}/files?${new URLSearchParams(query).toString()}`;
  }
}

function sendWithRetries(request: HttpRequest): Promise<HttpResponse> {
  return backOff(() => sendRequest(request), {
    numOfAttempts: 1 + MAX_RETRY_COUNT,
    startingDelay: FIRST_RETRY_DELAY_MS,
    retry: isTransientError,
  });
}

function getPreconditionHeaders(precondition: Precondition | undefined): Record<string, string> {
  if (!precondition) return {};
  return 'ifMatch' in precondition
    ? { 'If-Match': formatEtagHeader(precondition.ifMatch) }
    : { 'If-None-Match': '*' };
}

function getEtag(response: HttpResponse): string {
  const header = response.headers.get('ETag');
  if (header === null) throw new ApiError('unavailable', 'The response has no ETag header');
  return parseEtagHeader(header);
}
