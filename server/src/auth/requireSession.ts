import type { FastifyInstance } from 'fastify';

import type { SessionService } from './SessionService';

declare module 'fastify' {
  interface FastifyRequest {
    /** The authenticated user. It is set only in a scope that calls `requireSession`. */
    userId: string;
  }
}

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Rejects each request to `scope` that lacks the ID token of a live session, before its body is read. */
export function requireSession(scope: FastifyInstance, sessions: SessionService): void {
  scope.decorateRequest('userId', '');
  scope.addHook('onRequest', async (request) => {
    const idToken = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1] ?? '';
    request.userId = await sessions.authenticate(idToken);
  });
}
