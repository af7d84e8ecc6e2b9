import type { FastifyInstance } from 'fastify';

/**
 * Closes each busy connection with its response once shutdown has begun. Fastify closes only the idle
 * ones, so a busy keep-alive connection would delay shutdown until its keep-alive timeout.
 */
export function registerConnectionDraining(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}
