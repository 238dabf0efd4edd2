import { japanDate, reportSchema } from '@cheap-eats/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { HOUR_MS, type Clock } from '../../clock.ts';
import type { Db } from '../../database/tables.ts';
import { invalidFields } from '../../http/HttpError.ts';
import { noContent } from '../../http/openApi.ts';
import { clientNetwork, type Limit, type Limiter } from '../limits/index.ts';
import { fileReport } from './reports.ts';

const REPORTS_BY_NETWORK: Limit = {
  name: 'reports',
  max: 20,
  windowMs: HOUR_MS,
};

interface Options {
  db: Db;
  clock: Clock;
  limiter: Limiter;
}

export const reportRoutes: FastifyPluginAsyncZod<Options> = async (
  app,
  { db, clock, limiter },
) => {
  app.post(
    '/reports',
    {
      schema: {
        summary: 'Tell the operator of a wrong price, wrong hours or a closure',
        body: reportSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      const hit = await limiter.take(
        REPORTS_BY_NETWORK,
        clientNetwork(request),
      );
      // Only the day is kept: a time could be matched with a proxy's log.
      const outcome = await fileReport(
        db,
        request.body,
        japanDate(clock.now()),
      );
      if (outcome === 'unknownPlace') {
        throw invalidFields({ restaurantId: 'restaurant_unknown' });
      }
      if (outcome === 'repeat') {
        await hit.refund();
      }
      return reply.code(204).send();
    },
  );
};
