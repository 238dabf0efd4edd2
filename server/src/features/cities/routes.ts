import { cityListSchema } from '@cheap-eats/domain';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { resolve } from 'node:path';
import { z } from 'zod';
import { notFound } from '../../http/HttpError.ts';
import { PACK_FILE, versionFolder } from '../publishing/dataFolder.ts';
import { LIST_FORMATS } from '../publishing/listFormats.ts';
import { restaurantSchema } from './schemas.ts';
import { sendJson } from './sendJson.ts';
import { followStorefront, type Storefront } from './storefront.ts';

declare module '@fastify/static' {
  // It hands these to @fastify/send, but its own type leaves this one out.
  interface SendOptions {
    highWaterMark?: number;
  }
}

// The app asks for a pack in pieces of this size, so each takes one read.
const PACK_READ_BYTES = 512 * 1024;

const params = z.object({ id: z.string() });

function findCity({ cities }: Storefront, id: string) {
  const city = cities.get(id);
  if (!city) {
    throw notFound('city');
  }
  return city;
}

/** Served from published files alone, so they work while the database is away. */
export const cityRoutes: FastifyPluginAsyncZod<{ dataDir: string }> = async (
  server,
  options,
) => {
  const dataDir = resolve(options.dataDir);
  const storefront = followStorefront(dataDir);
  await server.register(fastifyStatic, { serve: false });

  server.get('/cities', {
    schema: {
      summary: 'List every city, published or not',
      response: { 200: cityListSchema },
    },
    handler: async (request, reply) =>
      sendJson(request, reply, (await storefront()).cityList),
  });

  server.get('/cities/:id/restaurants', {
    schema: {
      summary: "List a city's restaurants",
      params,
      querystring: z.object({
        format: z.enum(LIST_FORMATS).default('records'),
      }),
      response: {
        200: z
          .array(restaurantSchema)
          .describe('For `columns`, see docs/column-format.md'),
      },
    },
    async handler(request, reply) {
      const city = findCity(await storefront(), request.params.id);
      return sendJson(request, reply, city[request.query.format]);
    },
  });

  server.get('/cities/:id/pack', {
    schema: {
      summary: "Download a city's pack, whole or by Range",
      params,
      querystring: z.object({ version: z.coerce.number().int().optional() }),
      response: {
        200: {
          description: 'See docs/packs.md',
          content: { 'application/zip': { schema: z.unknown() } },
        },
      },
    },
    async handler(request, reply) {
      const { id } = request.params;
      const city = findCity(await storefront(), id);
      const { version = city.version } = request.query;
      if (version < 1 || version > city.version) {
        throw notFound('pack');
      }
      const immutable = request.query.version !== undefined;
      return reply.sendFile(PACK_FILE, versionFolder(dataDir, id, version), {
        immutable,
        maxAge: immutable ? '1y' : 0,
        highWaterMark: PACK_READ_BYTES,
      });
    },
  });
};
