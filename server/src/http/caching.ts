import type { FastifyInstance } from 'fastify';

/**
 * Makes `no-store` the default, which a route can replace. iOS otherwise writes every GET response to a disk
 * cache that outlives sign-out.
 */
export function registerDefaultCacheControl(app: FastifyInstance): void {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
}
