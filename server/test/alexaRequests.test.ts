import { describe, expect, test } from 'vitest';
import interactionModel from '../alexa/interactionModels/custom/en-US.json';
import { RELINK_TEXT } from '../src/voice/commands';
import { translateIntent } from '../src/voice/alexa/intents';
import { createFakeCertificateGateway } from './fakes/alexaCertificates';
import { createOwner, expectError, readBody, useTestServer } from './helpers';
import { createEnvelope, createIntentRequest, sendEnvelope } from './helpers/alexa';
import { readItems } from './helpers/kitchen';
import { createVoiceToken, VOICE_SETTINGS } from './helpers/voice';

const alexaCertificates = createFakeCertificateGateway();
const server = useTestServer({ config: VOICE_SETTINGS, gateways: { alexaCertificates } });

const LAUNCH_REQUEST = { type: 'LaunchRequest' };
const createLaunchEnvelope = (overrides = {}) =>
  createEnvelope(undefined, { ...LAUNCH_REQUEST, ...overrides });
const expectRefusal = (response) => expectError(response, 400, 'invalid_alexa_request');

async function createLinkedOwner() {
  const owner = await createOwner(server);
  return { owner, token: await createVoiceToken(owner, 'alexa') };
}

describe('verification', () => {
  test('refuses a signature that does not match the body', async () => {
    expectRefusal(await sendEnvelope(server, createLaunchEnvelope(), { 'signature-256': 'AAAA' }));
  });

  test("refuses another skill's request", async () => {
    expectRefusal(
      await sendEnvelope(server, createEnvelope(undefined, LAUNCH_REQUEST, 'amzn1.ask.skill.other')),
    );
  });

  test.each([-160, 160])('refuses a timestamp that is %i s from now', async (offsetSeconds) => {
    const timestamp = new Date(Date.now() + offsetSeconds * 1000).toISOString();

    expectRefusal(await sendEnvelope(server, createLaunchEnvelope({ timestamp })));
  });

  test('refuses an unparsable timestamp', async () => {
    expectRefusal(await sendEnvelope(server, createLaunchEnvelope({ timestamp: 'now' })));
  });

  test.each([
    'http://s3.amazonaws.com/echo.api/cert.pem',
    'https://certificates.test/echo.api/cert.pem',
    'https://s3.amazonaws.com:563/echo.api/cert.pem',
    'https://s3.amazonaws.com/EcHo.aPi/cert.pem',
    'https://s3.amazonaws.com/echo.api/../other/cert.pem',
    '',
  ])('refuses the certificate URL "%s" without a download', async (signaturecertchainurl) => {
    const downloadCount = alexaCertificates.downloadedUrls.length;

    expectRefusal(await sendEnvelope(server, createLaunchEnvelope(), { signaturecertchainurl }));
    expect(alexaCertificates.downloadedUrls).toHaveLength(downloadCount);
  });

  test('downloads a chain once, from its normalized URL', async () => {
    const headers = { signaturecertchainurl: 'HTTPS://S3.amazonaws.com:443/echo.api/../echo.api/new.pem' };

    readBody(await sendEnvelope(server, createLaunchEnvelope(), headers));
    readBody(await sendEnvelope(server, createLaunchEnvelope(), headers));

    const urls = alexaCertificates.downloadedUrls.filter((url) => url.endsWith('new.pem'));
    expect(urls).toEqual(['https://s3.amazonaws.com/echo.api/new.pem']);
  });
});

test.each([undefined, 'unknown'])('answers the token %s with the re-link prompt and card', async (token) => {
  const envelope = createEnvelope(token, createIntentRequest('AddItemIntent', { item: 'milk' }));

  expect(readBody(await sendEnvelope(server, envelope)).response).toEqual({
    outputSpeech: { type: 'PlainText', text: RELINK_TEXT },
    card: { type: 'LinkAccount' },
    shouldEndSession: true,
  });
});

test('keeps the session open after a launch', async () => {
  const { token } = await createLinkedOwner();

  const { response } = readBody(await sendEnvelope(server, createEnvelope(token, LAUNCH_REQUEST)));

  expect(response).toMatchObject({
    outputSpeech: { text: expect.stringContaining('Welcome') },
    shouldEndSession: false,
  });
});

test('answers the end of a session with an empty response', async () => {
  const envelope = createEnvelope(undefined, { type: 'SessionEndedRequest', reason: 'USER_INITIATED' });

  expect(readBody(await sendEnvelope(server, envelope))).toEqual({ version: '1.0', response: {} });
});

test('asks for the item if the slot is empty', async () => {
  const { token } = await createLinkedOwner();
  const envelope = createEnvelope(token, createIntentRequest('AddItemIntent', { item: undefined }));

  expect(readBody(await sendEnvelope(server, envelope)).response.outputSpeech.text).toContain(
    'What shall I add?',
  );
});

test('applies concurrent retries of a request id once and answers them alike', async () => {
  const { owner, token } = await createLinkedOwner();
  const envelope = createEnvelope(token, createIntentRequest('AddItemIntent', { item: 'two lemons' }));

  const responses = await Promise.all([1, 2, 3].map(() => sendEnvelope(server, envelope)));

  expect(responses.map((response) => readBody(response).response.outputSpeech.text)).toEqual(
    Array(3).fill('I added 2 lemons to your list.'),
  );
  expect(await readItems(owner, '/list')).toMatchObject([{ name: 'lemons', quantity: 2, source: 'voice' }]);
});

test('answers a retried removal as it did the first time', async () => {
  const { token } = await createLinkedOwner();
  await sendEnvelope(server, createEnvelope(token, createIntentRequest('AddItemIntent', { item: 'milk' })));
  const envelope = createEnvelope(token, createIntentRequest('RemoveItemIntent', { item: 'milk' }));
  await sendEnvelope(server, envelope);

  const { response } = readBody(await sendEnvelope(server, envelope));

  expect(response.outputSpeech.text).toBe('I removed milk from your list.');
});

test('handles every intent of the interaction model', () => {
  const fallback = translateIntent({ name: 'UnknownIntent' }, true);

  const unhandledIntents = interactionModel.interactionModel.languageModel.intents.filter(
    ({ name }) => JSON.stringify(translateIntent({ name }, true)) === JSON.stringify(fallback),
  );

  expect(unhandledIntents.map(({ name }) => name)).toEqual(['AMAZON.FallbackIntent']);
});
