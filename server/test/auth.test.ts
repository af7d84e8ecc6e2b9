import { describe, expect, test } from 'vitest';
import { pruneSessions } from '../src/auth/sessions';
import {
  createClient,
  createEmail,
  expectError,
  readBody,
  signUp,
  TEST_PASSWORD,
  useTestServer,
} from './helpers';

const server = useTestServer();

const postSignUp = (fields) =>
  createClient(server).post('/auth/signup', {
    email: createEmail(),
    password: TEST_PASSWORD,
    displayName: 'Mia',
    ...fields,
  });
const logIn = (email, password = TEST_PASSWORD) =>
  createClient(server).post('/auth/login', { email, password });
const setSessionExpiry = (userId, interval) =>
  server.dataSource.query('UPDATE sessions SET "expiresAt" = now() + $2::interval WHERE "userId" = $1', [
    userId,
    interval,
  ]);
const listSessions = (userId) =>
  server.dataSource.query('SELECT * FROM sessions WHERE "userId" = $1', [userId]);

describe('sign-up', () => {
  test('returns a token that authenticates the new user', async () => {
    const { token, user } = readBody(await postSignUp({ displayName: '  Mia   Lund ' }));

    expect(user).toMatchObject({ displayName: 'Mia Lund', householdId: null, unitSystem: null });
    expect(readBody(await createClient(server, token).get('/me'))).toEqual(user);
  });

  test('stores neither the password nor the token', async () => {
    const user = await signUp(server);

    const [row] = await server.dataSource.query(
      'SELECT * FROM users JOIN sessions ON "userId" = id WHERE id = $1',
      [user.id],
    );

    expect(row.passwordHash).toMatch(/^\$2b\$/);
    expect(JSON.stringify(row)).not.toContain(TEST_PASSWORD);
    expect(JSON.stringify(row)).not.toContain(user.token);
  });

  test('creates one account when requests for one email race', async () => {
    const email = createEmail();

    const responses = await Promise.all([postSignUp({ email }), postSignUp({ email: email.toUpperCase() })]);

    const [created, refused] = responses.toSorted((first, second) => first.statusCode - second.statusCode);
    expect(created.statusCode).toBe(200);
    expectError(refused, 409, 'email_taken');
  });

  test.each(['mia', 'mia@example', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the email %j',
    async (email) => {
      expectError(await postSignUp({ email }), 400, 'invalid_email');
    },
  );

  test.each([{ password: 'short' }, { displayName: '   ' }, { displayName: 'x'.repeat(41) }])(
    'refuses %j',
    async (fields) => {
      expectError(await postSignUp(fields), 400, 'invalid_request');
    },
  );
});

describe('login', () => {
  test('ignores the case of the email and the spaces around it', async () => {
    const user = await signUp(server);

    expect(readBody(await logIn(` ${user.email.toUpperCase()} `)).user.id).toBe(user.id);
  });

  test('responds alike to an incorrect password and an unknown email', async () => {
    const user = await signUp(server);

    const incorrectPassword = await logIn(user.email, 'incorrect password');
    const unknownEmail = await logIn(createEmail());

    expectError(incorrectPassword, 401, 'invalid_credentials');
    expect([unknownEmail.statusCode, unknownEmail.body]).toEqual([401, incorrectPassword.body]);
  });

  test('distinguishes passwords that differ only after byte 72', async () => {
    const prefix = 'x'.repeat(72);
    const { user } = readBody(await postSignUp({ password: `${prefix}a` }));

    expectError(await logIn(user.email, `${prefix}b`), 401, 'invalid_credentials');
    expect((await logIn(user.email, `${prefix}a`)).statusCode).toBe(200);
  });

  test('accepts a password in another Unicode normalization form', async () => {
    const { user } = readBody(await postSignUp({ password: 'crème brûlée'.normalize('NFC') }));

    expect((await logIn(user.email, 'crème brûlée'.normalize('NFD'))).statusCode).toBe(200);
  });
});

describe('sessions', () => {
  test('logout ends only the current session', async () => {
    const user = await signUp(server);
    const otherDevice = createClient(server, readBody(await logIn(user.email)).token);

    expect((await user.post('/auth/logout')).statusCode).toBe(204);

    expectError(await user.get('/me'), 401, 'unauthorized');
    expect((await otherDevice.get('/me')).statusCode).toBe(200);
  });

  test('an expired session is refused', async () => {
    const user = await signUp(server);
    await setSessionExpiry(user.id, '-1 second');

    expectError(await user.get('/me'), 401, 'unauthorized');
  });

  test('a request extends the session', async () => {
    const user = await signUp(server);
    await setSessionExpiry(user.id, '1 day');

    await user.get('/me');

    const [session] = await listSessions(user.id);
    expect((session.expiresAt - Date.now()) / 86_400_000).toBeCloseTo(180, 0);
  });

  test('pruning deletes only expired sessions', async () => {
    const [expiredUser, activeUser] = await Promise.all([signUp(server), signUp(server)]);
    await setSessionExpiry(expiredUser.id, '-1 second');

    await pruneSessions(server.dataSource);

    expect(await listSessions(expiredUser.id)).toHaveLength(0);
    expect(await listSessions(activeUser.id)).toHaveLength(1);
  });
});

describe('optional methods', () => {
  const unconfiguredServer = useTestServer({ gateways: { sms: null, mailer: null } });

  test('are offered when their gateways are configured', async () => {
    expect(readBody(await createClient(server).get('/auth/methods'))).toEqual({
      phone: true,
      passwordReset: true,
    });
  });

  test('are not offered without gateways', async () => {
    const methods = readBody(await createClient(unconfiguredServer).get('/auth/methods'));

    expect(methods).toEqual({ phone: false, passwordReset: false });
  });

  test.each([
    ['/auth/phone/request', { phone: '+12025550100' }],
    ['/auth/password-reset/request', { email: 'mia@example.com' }],
  ])('%s is refused without its gateway', async (url, body) => {
    expectError(await createClient(unconfiguredServer).post(url, body), 404, 'method_unavailable');
  });
});
