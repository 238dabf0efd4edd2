import {
  mealFieldsSchema,
  noteSchema,
  restaurantIdSchema,
} from '@cheap-eats/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { noContent } from '../../http/openApi.ts';
import {
  requireSession,
  requireUserId,
  type SignedInOptions,
} from '../auth/index.ts';
import { readBadges, readStreak } from './achievements.ts';
import { addMeal, deleteMeal, editMeal } from './mealChanges.ts';
import { listMeals } from './mealLogs.ts';
import {
  badgeSchema,
  mealLogSchema,
  streakSchema,
  uuidSchema,
} from './schemas.ts';

const mealParams = z.object({ id: uuidSchema });

export const mealRoutes: FastifyPluginAsyncZod<SignedInOptions> = async (
  server,
  options,
) => {
  const { db, clock } = options;
  const mealFields = mealFieldsSchema(() => clock.now());
  requireSession(server, options);

  server.get('/meals', {
    schema: {
      summary: 'The meal log, newest first',
      response: { 200: z.array(mealLogSchema) },
    },
    handler: async ({ caller }) =>
      listMeals(db, await requireUserId(db, caller)),
  });

  server.post('/meals', {
    schema: {
      summary: 'Log a meal. A repeat of its id adds nothing and answers 200',
      body: mealFields.extend({
        id: uuidSchema,
        restaurantId: restaurantIdSchema,
        note: noteSchema.default(''),
      }),
      response: { 200: mealLogSchema, 201: mealLogSchema },
    },
    async handler({ caller, body }, reply) {
      const { isRepeat, log } = await addMeal(db, caller, body);
      return reply.status(isRepeat ? 200 : 201).send(log);
    },
  });

  server.patch('/meals/:id', {
    schema: {
      summary: 'Edit a meal. A repeat of its editId changes nothing',
      params: mealParams,
      body: mealFields.extend({ editId: uuidSchema }).partial(),
      response: { 200: mealLogSchema },
    },
    handler: ({ caller, params, body }) =>
      editMeal(db, caller, params.id, body),
  });

  server.delete('/meals/:id', {
    schema: {
      summary: 'Delete a meal for good. Safe to repeat',
      params: mealParams,
      response: noContent,
    },
    async handler({ caller, params }, reply) {
      await deleteMeal(db, caller, params.id);
      return reply.status(204).send();
    },
  });

  server.get('/streak', {
    schema: {
      summary: 'The streak, in Japan time',
      response: { 200: streakSchema },
    },
    handler: async ({ caller }) =>
      readStreak(db, await requireUserId(db, caller), caller.now),
  });

  server.get('/badges', {
    schema: {
      summary: 'All four badges, earned or not',
      response: { 200: z.array(badgeSchema) },
    },
    handler: async ({ caller }) =>
      readBadges(db, await requireUserId(db, caller)),
  });
};
