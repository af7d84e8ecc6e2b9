import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { ErrorSchema } from './schemas';

/** Collects the route schemas for `app.swagger()`, adding the error response and the security requirement. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sorrel API', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: {
        ...schema,
        security: route.config?.isPublic ? [] : [{ session: [] }],
        response: { default: ErrorSchema, ...(schema?.response as object | undefined) },
      },
    }),
  });
}
