import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database/tables.ts';

export const healthRoutes: FastifyPluginAsyncZod<{ db: Db }> = async (
  server,
  { db },
) => {
  server.get(
    '/health',
    {
      schema: {
        summary: 'Whether this process can reach the database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const };
    },
  );
};
