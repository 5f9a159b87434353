import type { IncomingHttpHeaders } from 'node:http';
import { posix } from 'node:path';
import { Readable } from 'node:stream';

import { ApiError } from '@label-designer/api/errors';
import { formatEtagHeader, parseEtagHeader } from '@label-designer/api/etag';
import type { Precondition } from '@label-designer/api/files';
import { type } from 'arktype';
import type { FastifyPluginCallback } from 'fastify';

import { parseInput } from '../http/parseInput';
import type { FileService } from './FileService';

const querySchema = type({ prefix: 'string > 0', 'cursor?': /^[\w./-]*$/ });
const WILDCARD_OR_LIST_PATTERN = /[*,]/;

interface KeyRoute {
  Params: { '*': string };
}

export const fileRoutes: FastifyPluginCallback<{ files: FileService }> = (server, { files }, done) => {
  server.put<KeyRoute>('/files/*', async ({ userId, params, headers, raw }, reply) => {
    try {
      const etag = await files.putFile(userId, params['*'], {
        body: raw.iterator({ destroyOnReturn: false }),
        declaredSizeBytes: Number(headers['content-length'] ?? 0),
        precondition: parsePrecondition(headers),
      });
      reply.header('ETag', formatEtagHeader(etag));
      return { etag };
    } finally {
      // A client that is still sending a refused body reads the response only once the body is drained.
      raw.resume();
    }
  });

  server.get<KeyRoute>('/files/*', async ({ userId, params }, reply) => {
    const key = params['*'];
    const { etag, sizeBytes, body } = await files.getFile(userId, key);
    return reply
      .headers({
        ETag: formatEtagHeader(etag),
        'Content-Type': 'application/octet-stream',
        'Content-Length': sizeBytes,
        'Content-Disposition': `attachment; filename="${posix.basename(key)}"`,
      })
      .send(Readable.from(body, { objectMode: false }));
  });

  server.delete<KeyRoute>('/files/*', async ({ userId, params, headers }, reply) => {
    await files.deleteFile(userId, params['*'], parsePrecondition(headers));
    return reply.code(204).send();
  });

  server.get('/files', ({ userId, query }) => {
    const { prefix, cursor = '' } = parseInput(querySchema, query);
    return files.listFiles(userId, prefix, cursor);
  });

  server.delete('/files', async ({ userId, query }, reply) => {
    await files.deleteFiles(userId, parseInput(querySchema, query).prefix);
    return reply.code(204).send();
  });

  done();
};

/** An unsupported form is refused, because ignoring it would make the write unconditional. */
function parsePrecondition(headers: IncomingHttpHeaders): Precondition | undefined {
  const { 'if-match': ifMatch, 'if-none-match': ifNoneMatch } = headers;
  if (ifMatch === undefined) {
    if (ifNoneMatch === undefined) return undefined;
    if (ifNoneMatch === '*') return { ifAbsent: true };
  } else if (ifNoneMatch === undefined && !WILDCARD_OR_LIST_PATTERN.test(ifMatch)) {
    return { ifMatch: parseEtagHeader(ifMatch) };
  }
  throw new ApiError('invalid_request', 'Send either If-Match with one ETag, or If-None-Match: *');
}
