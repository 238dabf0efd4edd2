import swagger from '@fastify/swagger';
import { FIELD_FAULTS } from '@cheap-eats/domain';
import type { FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.enum(FIELD_FAULTS)).optional(),
  })
  .meta({ id: 'Error', description: 'A refusal or a failure' });

export const noContent = { 204: z.undefined().describe('Done') };

/** Describes every route that is added after it. */
export async function serveOpenApi(server: FastifyInstance) {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Cheap Eats Map API', version: '1.0.0' },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform(route) {
      const response = {
        ...Object(route.schema?.response),
        default: errorSchema,
      };
      return jsonSchemaTransform({
        ...route,
        schema: { ...route.schema, response },
      });
    },
    transformObject: jsonSchemaTransformObject,
  });
  server.get('/openapi.json', { schema: { hide: true } }, () =>
    server.swagger(),
  );
}
