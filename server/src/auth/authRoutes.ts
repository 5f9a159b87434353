import {
  codeRequestSchema,
  forgotRequestSchema,
  loginRequestSchema,
  refreshRequestSchema,
  signUpRequestSchema,
} from '@label-designer/api/auth';
import type { FastifyPluginCallback } from 'fastify';

import { parseInput } from '../http/parseInput';
import type { AccountService } from './AccountService';
import type { RateLimiter } from './RateLimiter';
import type { SessionService } from './SessionService';

interface AuthRouteOptions {
  accounts: AccountService;
  sessions: SessionService;
  rateLimiter: RateLimiter;
}

export const authRoutes: FastifyPluginCallback<AuthRouteOptions> = (server, options, done) => {
  const { accounts, sessions, rateLimiter } = options;
  server.addHook('onRequest', (request) => rateLimiter.consume('authCallsPerAddress', request.ip));

  server.post('/auth/signup', async ({ body }, reply) => {
    await accounts.signUp(parseInput(signUpRequestSchema, body));
    return reply.code(202).send({});
  });

  server.post('/auth/verify', ({ body }) =>
    accounts.signInWithCode('verify', parseInput(codeRequestSchema, body)),
  );

  server.post('/auth/login', ({ body }) => accounts.logIn(parseInput(loginRequestSchema, body)));

  server.post('/auth/refresh', ({ body }) =>
    sessions.refreshSession(parseInput(refreshRequestSchema, body).refreshToken),
  );

  server.post('/auth/forgot', async ({ body }, reply) => {
    await accounts.requestPasswordReset(parseInput(forgotRequestSchema, body).email);
    return reply.code(202).send({});
  });

  server.post('/auth/reset', ({ body }) =>
    accounts.signInWithCode('reset', parseInput(codeRequestSchema, body)),
  );

  server.post('/auth/logout', async ({ body }, reply) => {
    await sessions.endSession(parseInput(refreshRequestSchema, body).refreshToken);
    return reply.code(204).send();
  });

  done();
};
