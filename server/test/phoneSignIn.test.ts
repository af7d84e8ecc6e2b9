import { beforeEach, expect, test, vi } from 'vitest';
import { pruneCodes } from '../src/auth/verificationCodes';
import { createClient, expectError, readBody, useTestServer } from './helpers';

const server = useTestServer();
const PHONE = '+12025550100';

const postRequest = (body: object = { phone: PHONE }) =>
  createClient(server).post('/auth/phone/request', body);
const postVerify = (code, fields: object = { displayName: 'Ana' }) =>
  createClient(server).post('/auth/phone/verify', { phone: PHONE, code, ...fields });
const backdateCodes = (interval) =>
  server.dataSource.query('UPDATE verification_codes SET "createdAt" = now() - $1::interval', [interval]);
const listCodes = () => server.dataSource.query('SELECT * FROM verification_codes');

async function requestCode() {
  readBody(await postRequest());
  return server.gateways.sms.findLastCode(PHONE);
}

function guessInParallel(correctCode, guessCount) {
  const incorrectCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: guessCount }, () => postVerify(incorrectCode)));
}

beforeEach(async () => {
  await server.dataSource.query('DELETE FROM verification_codes; DELETE FROM users');
});

test('the first sign-in creates the account', async () => {
  const { user } = readBody(await postVerify(await requestCode()));

  expect(user).toMatchObject({ displayName: 'Ana', phone: PHONE, email: null });
});

test('a code request returns the number formatted for display', async () => {
  expect(readBody(await postRequest()).formattedPhone).toBe('+1 202 555 0100');
});

test('a later sign-in needs no name and returns the same account', async () => {
  const { user } = readBody(await postVerify(await requestCode()));

  expect(readBody(await postVerify(await requestCode(), {})).user).toEqual(user);
});

test('the code stays valid while a new user is asked for a name, even on the last attempt', async () => {
  const code = await requestCode();
  await guessInParallel(code, 4);

  expectError(await postVerify(code, {}), 400, 'display_name_required');
  expect((await postVerify(code)).statusCode).toBe(200);
});

test.each([
  [{ phone: '(202) 555-0100', region: 'US' }, PHONE],
  [{ phone: ' +1 202-555-0100 ', region: 'DE' }, PHONE],
  [{ phone: '07700 900123', region: 'gb' }, '+447700900123'],
  [{ phone: '+44 7700 900123', region: '419' }, '+447700900123'],
])('normalizes %j', async (body, expectedPhone) => {
  expect(readBody(await postRequest(body)).phone).toBe(expectedPhone);
});

test.each([{ phone: '123', region: 'US' }, { phone: '2025550100' }, { phone: '' }])(
  'refuses %j',
  async (body) => {
    expectError(await postRequest(body), 400, 'invalid_phone');
  },
);

test('the code is stored as a hash', async () => {
  await requestCode();

  expect(await listCodes()).toMatchObject([{ codeHash: expect.stringMatching(/^\$2b\$/) }]);
});

test('a code signs in once, even when two requests race', async () => {
  const code = await requestCode();

  const responses = await Promise.all([postVerify(code), postVerify(code)]);

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400]);
});

test.each([
  ['9 minutes', 200],
  ['10 minutes', 400],
])('a code that is %s old gives status %i', async (age, expectedStatus) => {
  const code = await requestCode();
  await backdateCodes(age);

  expect((await postVerify(code)).statusCode).toBe(expectedStatus);
});

test('five incorrect guesses invalidate the code', async () => {
  const code = await requestCode();
  await guessInParallel(code, 5);

  expectError(await postVerify(code), 400, 'invalid_code');
});

test('only five of 30 parallel guesses are compared', async () => {
  await guessInParallel(await requestCode(), 30);

  expect(await listCodes()).toMatchObject([{ attemptCount: 5 }]);
});

test('a second request within the resend delay is refused and keeps the first code', async () => {
  const code = await requestCode();

  expectError(await postRequest(), 429, 'resend_too_soon');
  expect((await postVerify(code)).statusCode).toBe(200);
});

test('a request after the resend delay gives a code with new attempts', async () => {
  await guessInParallel(await requestCode(), 5);
  await backdateCodes('30 seconds');

  expect((await postVerify(await requestCode())).statusCode).toBe(200);
});

test('a failed delivery is reported and can be retried at once', async () => {
  vi.spyOn(server.gateways.sms, 'send').mockRejectedValueOnce(new Error('Simulated gateway failure'));

  expectError(await postRequest(), 502, 'delivery_failed');
  expect((await postRequest()).statusCode).toBe(200);
});

test('pruning deletes only expired codes', async () => {
  await postRequest({ phone: '+12025550101' });
  await backdateCodes('10 minutes');
  await requestCode();

  await pruneCodes(server.dataSource);

  expect(await listCodes()).toMatchObject([{ recipient: PHONE }]);
});
