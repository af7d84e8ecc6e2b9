import { createHash } from 'node:crypto';
import { createVoiceSettings } from '../../dev/voiceSettings';
import { createToken } from '../../src/ids';
import { createClient, readBody } from './clients';
import { readItems } from './kitchen';

export const VOICE_SETTINGS = createVoiceSettings('https://sorrel.test');

export const OAUTH_CLIENTS = {
  alexa: { secret: VOICE_SETTINGS.ALEXA_CLIENT_SECRET, redirectUri: VOICE_SETTINGS.ALEXA_REDIRECT_URIS },
  google: { secret: VOICE_SETTINGS.GOOGLE_CLIENT_SECRET, redirectUri: VOICE_SETTINGS.GOOGLE_REDIRECT_URIS },
};

const CODE_VERIFIER = createToken();

export async function createVoiceToken(user, platform = 'siri'): Promise<string> {
  return readBody(await user.post('/voice-links', { platform })).token;
}

export async function sendCommand(server, token, intent, item, platform = 'siri'): Promise<string> {
  return readBody(await createClient(server, token).post(`/voice/${platform}`, { intent, item })).text;
}

export async function listItemNames(user): Promise<string[]> {
  return (await readItems(user, '/list')).map(({ name }) => name).sort();
}

export async function createLinkCode(user, platform = 'alexa'): Promise<string> {
  return readBody(await user.post('/voice-links/codes', { platform })).code;
}

/** Omits the parameters whose value is undefined. */
function encodeForm(parameters: object): string {
  return new URLSearchParams(
    Object.entries(parameters).filter(([, value]) => value !== undefined),
  ).toString();
}

function postForm(server, url, parameters, headers = {}) {
  return server.app.inject({
    method: 'POST',
    url,
    headers: { 'content-type': 'application/x-www-form-urlencoded', ...headers },
    payload: encodeForm(parameters),
  });
}

export function createAuthorizationUrl(platform = 'alexa', overrides = {}): string {
  return `/oauth/authorize?${encodeForm({
    client_id: platform,
    redirect_uri: OAUTH_CLIENTS[platform].redirectUri,
    response_type: 'code',
    state: 'platform state&=',
    code_challenge: createHash('sha256').update(CODE_VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
    ...overrides,
  })}`;
}

export function submitLinkCode(server, code, url = createAuthorizationUrl()) {
  return postForm(server, url, { code });
}

export async function createAuthorizationCode(server, user, platform = 'alexa'): Promise<string> {
  const response = await submitLinkCode(
    server,
    await createLinkCode(user, platform),
    createAuthorizationUrl(platform),
  );
  return new URL(response.headers.location).searchParams.get('code');
}

export function requestToken(server, platform, parameters, headers = {}) {
  const credentials = { client_id: platform, client_secret: OAUTH_CLIENTS[platform].secret };
  return postForm(server, '/oauth/token', { ...credentials, ...parameters }, headers);
}

export function redeemAuthorizationCode(server, code, overrides = {}, platform = 'alexa') {
  return requestToken(server, platform, {
    grant_type: 'authorization_code',
    code,
    redirect_uri: OAUTH_CLIENTS[platform].redirectUri,
    code_verifier: CODE_VERIFIER,
    ...overrides,
  });
}

/** Runs the whole OAuth flow and returns the token response. */
export async function linkAccount(server, user, platform = 'alexa') {
  return readBody(
    await redeemAuthorizationCode(
      server,
      await createAuthorizationCode(server, user, platform),
      {},
      platform,
    ),
  );
}
