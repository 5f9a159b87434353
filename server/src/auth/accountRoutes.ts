import type { FastifyPluginCallback } from 'fastify';

import type { AccountService } from './AccountService';

export const accountRoutes: FastifyPluginCallback<{ accounts: AccountService }> = (
  server,
  { accounts },
  done,
) => {
  server.delete('/account', async ({ userId }, reply) => {
    await accounts.deleteAccount(userId);
    return reply.code(204).send();
  });

  done();
};
