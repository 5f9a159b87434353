import type { FastifyInstance } from 'fastify';

export function addResponseHeaders(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });

  server.addHook('onSend', (_request, reply, payload, done) => {
    reply.headers({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    // A kept-alive connection would delay the shutdown until its idle timeout.
    if (isClosing) reply.header('Connection', 'close');
    done(null, payload);
  });
}
