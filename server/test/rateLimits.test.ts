import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { LIMITS } from '../../domain';
import { getAddressKey, pruneRateLimits } from '../src/http/rateLimits';
import {
  addMember,
  createClient,
  createEmail,
  createOwner,
  expectError,
  signUp,
  startTestServer,
  TEST_PASSWORD,
  useTestServer,
} from './helpers';

const config = { RATE_LIMIT_MULTIPLIER: 1 };
const server = useTestServer({ config });

const logIn = (email, password, { target = server, ...options } = {}) =>
  createClient(target).inject({
    method: 'POST',
    url: '/auth/login',
    payload: { email, password },
    ...options,
  });
const runInParallel = (count, send) => Promise.all(Array.from({ length: count }, (_, index) => send(index)));
const countRateLimited = (responses) =>
  responses.filter((response) => response.json().code === 'rate_limited').length;

async function startSecondServer(overrides = {}) {
  const secondServer = await startTestServer(server.config.DATABASE_URL, {
    config: { ...config, ...overrides },
  });
  onTestFinished(secondServer.close);
  return secondServer;
}

beforeEach(async () => {
  await server.dataSource.query('DELETE FROM rate_limits');
});

test('parallel logins through two servers share one limit', async () => {
  const targets = [server, await startSecondServer()];
  const email = createEmail();

  const responses = await runInParallel(30, (index) => logIn(email, 'guess', { target: targets[index % 2] }));

  expect(countRateLimited(responses)).toBe(20);
});

test('a limited login is refused even with the correct password and states the delay', async () => {
  const { email } = await signUp(server);
  await runInParallel(10, () => logIn(email, 'guess'));

  const response = await logIn(email, TEST_PASSWORD);

  expectError(response, 429, 'rate_limited');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(800);
});

test('guesses from one address do not lock the account for another', async () => {
  const { email } = await signUp(server);
  await runInParallel(110, () => logIn(email, 'guess', { remoteAddress: '192.0.2.1' }));

  expect((await logIn(email, TEST_PASSWORD)).statusCode).toBe(200);
});

test('guesses from many addresses reach the limit of the account', async () => {
  const email = createEmail();

  const responses = await runInParallel(105, (index) =>
    logIn(email, 'guess', { remoteAddress: `192.0.2.${index}` }),
  );

  expect(countRateLimited(responses)).toBe(5);
});

test.each([
  [undefined, 2],
  ['127.0.0.1', 0],
])(
  'with TRUSTED_PROXIES=%s, %i of 12 logins with distinct X-Forwarded-For are limited',
  async (proxies, expectedCount) => {
    const target = await startSecondServer({ TRUSTED_PROXIES: proxies });
    const email = createEmail();

    const responses = await runInParallel(12, (index) =>
      logIn(email, 'guess', { target, headers: { 'x-forwarded-for': `192.0.2.${index}` } }),
    );

    expect(countRateLimited(responses)).toBe(expectedCount);
  },
);

test.each([
  ['/auth/signup', () => ({ email: createEmail(), password: TEST_PASSWORD, displayName: 'Mia' }), 60],
  ['/auth/phone/request', () => ({ phone: '+12025550100' }), 10],
  ['/auth/phone/verify', () => ({ phone: '+12025550101', code: '000000' }), 120],
  ['/auth/password-reset/request', () => ({ email: 'mia@example.com' }), 10],
  ['/auth/password-reset/request', () => ({ email: createEmail() }), 60],
  [
    '/auth/password-reset/confirm',
    () => ({ email: createEmail(), code: '000000', password: TEST_PASSWORD }),
    120,
  ],
])('%s is limited', async (url, createBody, limit) => {
  const responses = await runInParallel(limit + 2, () => createClient(server).post(url, createBody()));

  expect(countRateLimited(responses)).toBe(2);
});

test('guessing invite codes is limited', async () => {
  const user = await signUp(server);

  const responses = await runInParallel(15, () => user.post('/households/join', { code: '000000' }));

  expect(countRateLimited(responses)).toBe(5);
});

test('a full household behind one address can sign up, join and mistype passwords', async () => {
  const owner = await createOwner(server);
  const members = await runInParallel(LIMITS.householdMembers - 1, () => addMember(server, owner.household));

  for (const { email } of [owner, ...members]) {
    await runInParallel(4, () => logIn(email, 'typo'));
    expect((await logIn(email, TEST_PASSWORD)).statusCode).toBe(200);
  }
});

test('pruning deletes only expired counters', async () => {
  await server.dataSource.query(`INSERT INTO rate_limits VALUES ('expired', 1, $1), ('current', 1, $2)`, [
    Date.now() - 1,
    Date.now() + 600_000,
  ]);

  await pruneRateLimits(server.dataSource);

  expect(await server.dataSource.query('SELECT key FROM rate_limits')).toEqual([{ key: 'current' }]);
});

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
])('%s and %s share a counter: %s', (firstIp, secondIp, expected) => {
  expect(getAddressKey({ ip: firstIp }) === getAddressKey({ ip: secondIp })).toBe(expected);
});
