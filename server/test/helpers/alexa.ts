import { randomUUID, sign } from 'node:crypto';
import { SIGNER } from '../fakes/alexaCertificates';
import { VOICE_SETTINGS } from './voice';

export function createIntentRequest(name: string, slotValues = {}) {
  const slots = Object.entries(slotValues).map(([slotName, value]) => [slotName, { name: slotName, value }]);
  return { type: 'IntentRequest', intent: { name, slots: Object.fromEntries(slots) } };
}

export function createEnvelope(accessToken, request, applicationId = VOICE_SETTINGS.ALEXA_SKILL_ID) {
  const identity = {
    application: { applicationId },
    user: { userId: 'amzn1.ask.account.test', accessToken },
  };
  return {
    version: '1.0',
    session: { new: true, sessionId: `amzn1.echo-api.session.${randomUUID()}`, ...identity },
    context: { System: identity },
    request: {
      requestId: `amzn1.echo-api.request.${randomUUID()}`,
      timestamp: new Date().toISOString(),
      locale: 'en-GB',
      ...request,
    },
  };
}

/** The body is indented, so a signature check of re-serialized JSON would fail. */
export function sendEnvelope(server, envelope, headers = {}) {
  const payload = JSON.stringify(envelope, null, 1);
  return server.app.inject({
    method: 'POST',
    url: '/voice/alexa/skill',
    payload,
    headers: {
      'content-type': 'application/json; charset=utf-8',
      signaturecertchainurl: 'https://s3.amazonaws.com/echo.api/echo-api-cert.pem',
      'signature-256': sign('RSA-SHA256', Buffer.from(payload), SIGNER.privateKey).toString('base64'),
      ...headers,
    },
  });
}
