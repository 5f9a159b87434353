import type { FastifyInstance } from 'fastify';

/** Leaves the request bodies of `scope` unread in `request.raw`, whatever their Content-Type. */
export function disableBodyParsing(scope: FastifyInstance): void {
  scope.addHook('onRequest', (request, _reply, done) => {
    // Fastify refuses a malformed Content-Type before it looks for a parser.
    delete request.raw.headers['content-type'];
    done();
  });
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _payload, done) => done(null));
}
