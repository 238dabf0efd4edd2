import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { resolve } from 'node:path';
import { z } from 'zod';
import { notFound } from '../../http/HttpError.ts';
import { PACK_FILE, versionFolder } from '../publishing/dataFolder.ts';
import { LIST_FORMATS } from '../publishing/listFormats.ts';
import { sendJson } from './sendJson.ts';
import { followStorefront } from './storefront.ts';

const params = z.object({ id: z.string() });

/** Served from published files alone, so they work while the database is away. */
export const cityRoutes: FastifyPluginAsyncZod<{ dataDir: string }> = async (
  app,
  options,
) => {
  const dataDir = resolve(options.dataDir);
  const storefront = followStorefront(dataDir);
  await app.register(fastifyStatic, { serve: false });

  async function findCity(id: string) {
    const city = (await storefront()).cities.get(id);
    if (!city) {
      throw notFound('city');
    }
    return city;
  }

  app.get(
    '/cities',
    { schema: { summary: 'List every city, published or not' } },
    async (request, reply) =>
      sendJson(request, reply, (await storefront()).cityList),
  );

  app.get(
    '/cities/:id/restaurants',
    {
      schema: {
        summary: "List a city's restaurants",
        params,
        querystring: z.object({
          format: z.enum(LIST_FORMATS).default('records'),
        }),
      },
    },
    async (request, reply) => {
      const city = await findCity(request.params.id);
      return sendJson(request, reply, city[request.query.format]);
    },
  );

  app.get(
    '/cities/:id/pack',
    {
      schema: {
        summary: "Download a city's pack",
        params,
        querystring: z.object({ version: z.coerce.number().int().optional() }),
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      const city = await findCity(id);
      const { version = city.version } = request.query;
      if (version < 1 || version > city.version) {
        throw notFound('pack');
      }
      const immutable = request.query.version !== undefined;
      return reply.sendFile(PACK_FILE, versionFolder(dataDir, id, version), {
        immutable,
        maxAge: immutable ? '1y' : 0,
      });
    },
  );
};
