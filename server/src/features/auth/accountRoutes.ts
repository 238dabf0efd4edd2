import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { noContent } from '../../http/openApi.ts';
import type { AuthOptions } from './AuthOptions.ts';
import { deleteAccount } from './deleteAccount.ts';
import { requireSession } from './requireSession.ts';
import { endSession } from './sessions.ts';

export const accountRoutes: FastifyPluginAsyncZod<AuthOptions> = async (
  server,
  options,
) => {
  requireSession(server, options);

  server.delete('/auth/session', {
    schema: { summary: 'Sign out on this phone', response: noContent },
    async handler({ caller }, reply) {
      await endSession(options.db, caller);
      return reply.status(204).send();
    },
  });

  server.delete('/account', {
    schema: {
      summary: 'Delete the account with its saves, meals, badges and sessions',
      response: noContent,
    },
    async handler({ caller, log }, reply) {
      await deleteAccount(options, caller, log);
      return reply.status(204).send();
    },
  });
};
