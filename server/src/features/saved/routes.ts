import { restaurantIdSchema } from '@cheap-eats/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { noContent } from '../../http/openApi.ts';
import { requireSession, type SignedInOptions } from '../auth/index.ts';
import { applySaveChange, readSavedState } from './savedPlaces.ts';
import { savedPlaceSchema, savedStateSchema, stampSchema } from './schemas.ts';

const placeParams = z.object({ restaurantId: restaurantIdSchema });

export const savedRoutes: FastifyPluginAsyncZod<SignedInOptions> = async (
  server,
  options,
) => {
  const { db } = options;
  requireSession(server, options);

  server.get('/saved', {
    schema: {
      summary: 'The saved places, newest first',
      response: { 200: z.array(savedPlaceSchema) },
    },
    handler: async ({ caller }) => (await readSavedState(db, caller)).saves,
  });

  server.get('/saved/state', {
    schema: {
      summary: "Saves, removals and the server's time, for stamping changes",
      response: { 200: savedStateSchema },
    },
    handler: ({ caller }) => readSavedState(db, caller),
  });

  server.put('/saved/:restaurantId', {
    schema: {
      summary: 'Save a place, unless it was removed later. Safe to repeat',
      params: placeParams,
      body: z.object({ savedAt: stampSchema }),
      response: noContent,
    },
    async handler({ caller, params, body }, reply) {
      const change = { saved: true, at: body.savedAt };
      await applySaveChange(db, caller, params.restaurantId, change);
      return reply.status(204).send();
    },
  });

  server.delete('/saved/:restaurantId', {
    schema: {
      summary: 'Remove a save, unless it was made later. Safe to repeat',
      params: placeParams,
      querystring: z.object({ at: stampSchema }),
      response: noContent,
    },
    async handler({ caller, params, query }, reply) {
      const change = { saved: false, at: query.at };
      await applySaveChange(db, caller, params.restaurantId, change);
      return reply.status(204).send();
    },
  });
};
