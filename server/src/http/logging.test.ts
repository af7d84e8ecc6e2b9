import Fastify from 'fastify';
import { QueryFailedError } from 'typeorm';
import { expect, test } from 'vitest';
import { handleError } from './errors';
import { createLoggerOptions } from './logging';

test('the log of a failed request omits its token, query string, body and SQL parameters', async () => {
  let log = '';
  const stream = { write: (line) => (log += line) };
  const app = Fastify({ logger: { ...createLoggerOptions({ LOG_LEVEL: 'debug' }), stream } });
  app.setErrorHandler(handleError);
  app.post('/login', async () => {
    throw new QueryFailedError('SELECT $1', ['secret-parameter'], new Error('deadlock detected'));
  });

  await app.inject({
    method: 'POST',
    url: '/login?code=secret-code',
    headers: { authorization: 'Bearer secret-token' },
    payload: { password: 'secret-password' },
  });

  expect(log).toContain('deadlock detected');
  expect(log).not.toContain('secret-');
});
