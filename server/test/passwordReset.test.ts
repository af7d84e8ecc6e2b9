import { expect, test, vi } from 'vitest';
import { RELINK_TEXT } from '../src/voice/commands';
import {
  createClient,
  createEmail,
  expectError,
  readBody,
  signUp,
  TEST_PASSWORD,
  useTestServer,
} from './helpers';
import {
  createLinkCode,
  createVoiceToken,
  sendCommand,
  submitLinkCode,
  VOICE_SETTINGS,
} from './helpers/voice';

const server = useTestServer({ config: VOICE_SETTINGS });
const NEW_PASSWORD = 'a new password';

const postRequest = (email) => createClient(server).post('/auth/password-reset/request', { email });
const postConfirm = (email, code) =>
  createClient(server).post('/auth/password-reset/confirm', { email, code, password: NEW_PASSWORD });
const logIn = (email, password) => createClient(server).post('/auth/login', { email, password });

async function requestCode(email) {
  readBody(await postRequest(email));
  return server.gateways.mailer.findLastCode(email);
}

test('a reset replaces the password', async () => {
  const { email } = await signUp(server);

  readBody(await postConfirm(email, await requestCode(email)));

  expect((await logIn(email, NEW_PASSWORD)).statusCode).toBe(200);
  expectError(await logIn(email, TEST_PASSWORD), 401, 'invalid_credentials');
});

test('a reset ends the other sessions and starts a new one', async () => {
  const user = await signUp(server);

  const { token } = readBody(await postConfirm(user.email, await requestCode(user.email)));

  expectError(await user.get('/me'), 401, 'unauthorized');
  expect(readBody(await createClient(server, token).get('/me')).id).toBe(user.id);
});

test('a reset revokes the voice links', async () => {
  const user = await signUp(server);
  const voiceToken = await createVoiceToken(user);

  readBody(await postConfirm(user.email, await requestCode(user.email)));

  expect(await sendCommand(server, voiceToken, 'add', 'milk')).toBe(RELINK_TEXT);
});

test('a reset invalidates an unused link code', async () => {
  const user = await signUp(server);
  const linkCode = await createLinkCode(user);

  readBody(await postConfirm(user.email, await requestCode(user.email)));

  expect((await submitLinkCode(server, linkCode)).statusCode).toBe(400);
});

test('a code cannot be used twice', async () => {
  const { email } = await signUp(server);
  const code = await requestCode(email);
  await postConfirm(email, code);

  expectError(await postConfirm(email, code), 400, 'invalid_code');
});

test('an incorrect code keeps the password', async () => {
  const { email } = await signUp(server);
  const code = await requestCode(email);

  expectError(await postConfirm(email, code === '000000' ? '000001' : '000000'), 400, 'invalid_code');
  expect((await logIn(email, TEST_PASSWORD)).statusCode).toBe(200);
});

test('every step responds alike for a known and an unknown email', async () => {
  async function collectResponses(email) {
    const responses = [
      await postRequest(email),
      await postRequest(email),
      await postConfirm(email, 'abcdef'),
    ];
    return responses.map(({ statusCode, body }) => ({ statusCode, body }));
  }
  const { email } = await signUp(server);

  expect(await collectResponses(createEmail())).toEqual(await collectResponses(email));
});

test('no email goes to an unknown address', async () => {
  expect(await requestCode(createEmail())).toBeUndefined();
});

test('an SMTP failure does not change the response', async () => {
  const { email } = await signUp(server);
  vi.spyOn(server.gateways.mailer, 'send').mockRejectedValueOnce(new Error('Simulated SMTP failure'));

  expect((await postRequest(email)).statusCode).toBe(200);
});
