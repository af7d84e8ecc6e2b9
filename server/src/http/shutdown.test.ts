import { once } from 'node:events';
import { Agent, get } from 'node:http';
import Fastify from 'fastify';
import { expect, test, vi } from 'vitest';
import { registerConnectionDraining } from './shutdown';

test('a request that is open at shutdown completes and closes its connection', async () => {
  const app = Fastify();
  registerConnectionDraining(app);
  let closing;
  app.get('/', async () => {
    closing = app.close();
    await vi.waitFor(() => expect(app.server.listening).toBe(false));
    return 'done';
  });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });

  const [response] = await once(get(origin, { agent: new Agent({ keepAlive: true }) }), 'response');
  response.resume();

  expect([response.statusCode, response.headers.connection]).toEqual([200, 'close']);
  await closing;
});
