import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { LIMITS } from '../../domain';
import { createClient, expectError, readBody, signUp, useTestServer } from './helpers';

const server = useTestServer({ config: { LOG_LEVEL: 'silent' } });

async function patchProfile(payload, contentType = 'application/json') {
  const user = await signUp(server);
  return user.inject({ method: 'PATCH', url: '/me', payload, headers: { 'content-type': contentType } });
}

function failNextQuery(message) {
  const spy = vi.spyOn(server.dataSource, 'createQueryRunner').mockImplementationOnce(() => {
    throw new Error(message);
  });
  onTestFinished(() => spy.mockRestore());
}

describe('health', () => {
  test('succeeds when the database responds', async () => {
    expect(readBody(await createClient(server).get('/health'))).toEqual({ status: 'ok' });
  });

  test('fails when the database does not respond', async () => {
    failNextQuery('Connection terminated');

    expectError(await createClient(server).get('/health'), 503, 'database_unavailable');
  });
});

test('a response is not cacheable by default', async () => {
  const user = await signUp(server);

  expect((await user.get('/me')).headers['cache-control']).toBe('no-store');
});

describe('invalid input', () => {
  test.each([
    ['a NUL', '{"displayName":"a\\u0000b"}'],
    ['an unpaired surrogate', '{"displayName":"a\\ud83d"}'],
    ['a NUL in a nested key', '{"extra":[{"\\u0000":1}]}'],
    ['a number for a string', '{"displayName":5}'],
    ['null for a string', '{"displayName":null}'],
    ['a __proto__ key', '{"__proto__":{"displayName":"x"}}'],
    ['malformed JSON', '{"displayName":'],
    ['100,000 nested arrays', `${'['.repeat(100_000)}${']'.repeat(100_000)}`],
  ])('a body with %s gives 400', async (_, payload) => {
    expectError(await patchProfile(payload), 400, 'invalid_request');
  });

  test.each(['/health?text=%00', '/health/%E0%A4%A'])('the URL %s gives 400', async (url) => {
    expectError(await createClient(server).get(url), 400, 'invalid_request');
  });

  test('a body over the limit gives 413', async () => {
    const payload = JSON.stringify({ displayName: 'x'.repeat(LIMITS.jsonBodyBytes) });

    expectError(await patchProfile(payload), 413, 'payload_too_large');
  });

  test('an unknown media type gives 415', async () => {
    expectError(await patchProfile('<name/>', 'application/xml'), 415, 'unsupported_media_type');
  });

  test('an unknown path gives 404', async () => {
    expectError(await createClient(server).get('/unknown'), 404, 'not_found');
  });
});

test('emoji and SQL syntax are stored as text', async () => {
  const displayName = "🥕 '); DROP TABLE users;--";

  expect(readBody(await patchProfile(JSON.stringify({ displayName }))).displayName).toBe(displayName);
});

test('an unexpected error does not reach the client', async () => {
  const user = await signUp(server);
  failNextQuery('relation "sessions" does not exist');

  const response = await user.get('/me');

  expect([response.statusCode, response.json()]).toEqual([
    500,
    { code: 'internal_error', message: 'Internal server error.' },
  ]);
});
