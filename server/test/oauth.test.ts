import { describe, expect, test } from 'vitest';
import { createToken } from '../src/ids';
import { assertClientsConfigured } from '../src/oauth/clients';
import { RELINK_TEXT } from '../src/voice/commands';
import { pruneVoiceData } from '../src/voice/pruning';
import { createOwner, listRowsContaining, readBody, useTestServer } from './helpers';
import {
  createAuthorizationCode,
  createAuthorizationUrl,
  createLinkCode,
  redeemAuthorizationCode,
  linkAccount,
  OAUTH_CLIENTS,
  requestToken,
  sendCommand,
  submitLinkCode,
  VOICE_SETTINGS,
} from './helpers/voice';

const server = useTestServer({ config: VOICE_SETTINGS });

const ADDED_TEXT = 'I added milk to your list.';
const addMilk = (token) => sendCommand(server, token, 'add', 'milk', 'alexa');
const refreshTokens = (refresh_token, platform = 'alexa') =>
  requestToken(server, platform, { grant_type: 'refresh_token', refresh_token });
const expireRows = (table) =>
  server.dataSource.query(
    `UPDATE ${table} SET "expiresAt" = now() - interval '1 second' WHERE "expiresAt" IS NOT NULL`,
  );

function expectOAuthError(response, error) {
  expect([response.statusCode, response.json().error]).toEqual([400, error]);
}

function expectCodeRefusal(response) {
  expect(response.statusCode).toBe(400);
  expect(response.body).toContain('That code is wrong, used or expired');
}

describe('linking page', () => {
  test('has a content security policy', async () => {
    const response = await server.app.inject(createAuthorizationUrl());

    expect(response.body).toContain('<h1>Link Alexa</h1>');
    expect(response.headers['content-security-policy']).toMatch(/default-src 'none'.*frame-ancestors 'none'/);
  });

  test('redirects to the client with the unchanged state', async () => {
    const response = await submitLinkCode(server, await createLinkCode(await createOwner(server)));

    const { origin, pathname, searchParams } = new URL(response.headers.location);
    expect(origin + pathname).toBe(OAUTH_CLIENTS.alexa.redirectUri);
    expect(searchParams.get('state')).toBe('platform state&=');
  });

  test('ignores the case and the separators of a code', async () => {
    const code = await createLinkCode(await createOwner(server));

    const response = await submitLinkCode(server, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());

    expect(response.statusCode).toBe(303);
  });

  test('shows a typed code as text', async () => {
    const response = await submitLinkCode(server, '"><b>code');

    expect(response.body).toContain('value="&quot;&gt;&lt;b&gt;code"');
  });

  test('accepts a code once among concurrent requests', async () => {
    const code = await createLinkCode(await createOwner(server));

    const responses = await Promise.all([1, 2, 3].map(() => submitLinkCode(server, code)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([303, 400, 400]);
  });

  test('refuses an expired code', async () => {
    const code = await createLinkCode(await createOwner(server));
    await expireRows('voice_link_codes');

    expectCodeRefusal(await submitLinkCode(server, code));
  });

  test("refuses another platform's code", async () => {
    expectCodeRefusal(
      await submitLinkCode(server, await createLinkCode(await createOwner(server), 'google')),
    );
  });

  test.each([
    ['an unknown client', { client_id: 'other' }],
    ['an unregistered redirect URI', { redirect_uri: `${OAUTH_CLIENTS.alexa.redirectUri}/other` }],
    ['the implicit grant', { response_type: 'token' }],
    ['no PKCE challenge', { code_challenge: undefined }],
    ['a plain PKCE challenge', { code_challenge_method: 'plain' }],
  ])('shows an error page and keeps the code for %s', async (_fault, overrides) => {
    const code = await createLinkCode(await createOwner(server));

    const response = await submitLinkCode(server, code, createAuthorizationUrl('alexa', overrides));

    expect(response.statusCode).toBe(400);
    expect(response.body).toContain('<h1>Linking didn&#39;t work</h1>');
    expect((await submitLinkCode(server, code)).statusCode).toBe(303);
  });
});

describe('code exchange', () => {
  const createCode = async () => createAuthorizationCode(server, await createOwner(server));

  test('returns a bearer token that lasts at least an hour', async () => {
    const tokens = readBody(await redeemAuthorizationCode(server, await createCode()));

    expect(tokens.token_type).toBe('Bearer');
    expect(tokens.expires_in).toBeGreaterThanOrEqual(3600);
  });

  test('forbids caching of the response', async () => {
    const response = await redeemAuthorizationCode(server, await createCode());

    expect(response.headers['cache-control']).toBe('no-store');
  });

  test.each([
    ['a wrong secret', { client_secret: 'wrong' }, 'invalid_client'],
    ['no secret', { client_secret: undefined }, 'invalid_client'],
    ['another client', { client_id: 'google', client_secret: OAUTH_CLIENTS.google.secret }, 'invalid_grant'],
    ['a wrong verifier', { code_verifier: createToken() }, 'invalid_grant'],
    ['no verifier', { code_verifier: undefined }, 'invalid_grant'],
    ['another redirect URI', { redirect_uri: OAUTH_CLIENTS.google.redirectUri }, 'invalid_request'],
    ['another grant type', { grant_type: 'client_credentials' }, 'unauthorized_client'],
  ])('refuses %s', async (_fault, overrides, error) => {
    expectOAuthError(await redeemAuthorizationCode(server, await createCode(), overrides), error);
  });

  test('refuses a used code', async () => {
    const code = await createCode();
    readBody(await redeemAuthorizationCode(server, code));

    expectOAuthError(await redeemAuthorizationCode(server, code), 'invalid_grant');
  });

  test('refuses an expired code', async () => {
    const code = await createCode();
    await expireRows('oauth_authorization_codes');

    expectOAuthError(await redeemAuthorizationCode(server, code), 'invalid_grant');
  });

  test('refuses a code from before an unlink', async () => {
    const owner = await createOwner(server);
    const code = await createAuthorizationCode(server, owner);
    await owner.delete('/voice-links/alexa');

    expectOAuthError(await redeemAuthorizationCode(server, code), 'invalid_grant');
  });
});

describe('tokens', () => {
  test('an expired access token gets the re-link prompt', async () => {
    const { access_token } = await linkAccount(server, await createOwner(server));
    await expireRows('voice_tokens');

    expect(await addMilk(access_token)).toBe(RELINK_TEXT);
  });

  test('a refresh returns a working access token', async () => {
    const { refresh_token } = await linkAccount(server, await createOwner(server));

    const { access_token } = readBody(await refreshTokens(refresh_token));

    expect(await addMilk(access_token)).toBe(ADDED_TEXT);
  });

  test('a refresh can be repeated', async () => {
    const { refresh_token } = await linkAccount(server, await createOwner(server));
    readBody(await refreshTokens(refresh_token));

    expect(readBody(await refreshTokens(refresh_token)).refresh_token).toBe(refresh_token);
  });

  test('a refresh accepts HTTP Basic credentials', async () => {
    const { refresh_token } = await linkAccount(server, await createOwner(server));
    const parameters = {
      grant_type: 'refresh_token',
      refresh_token,
      client_id: undefined,
      client_secret: undefined,
    };
    const authorization = `Basic ${btoa(`alexa:${OAUTH_CLIENTS.alexa.secret}`)}`;

    expect((await requestToken(server, 'alexa', parameters, { authorization })).statusCode).toBe(200);
  });

  test('a refresh token is not an access token', async () => {
    const { refresh_token } = await linkAccount(server, await createOwner(server));

    expect(await addMilk(refresh_token)).toBe(RELINK_TEXT);
  });

  test('another client cannot use the refresh token', async () => {
    const { refresh_token } = await linkAccount(server, await createOwner(server));

    expectOAuthError(await refreshTokens(refresh_token, 'google'), 'invalid_grant');
  });

  test.each([
    ['unlinking', (owner) => owner.delete('/voice-links/alexa')],
    ['linking again', (owner) => linkAccount(server, owner)],
    ['deleting the account', (owner) => owner.delete('/me', { confirmation: 'Home' })],
  ])('%s revokes both tokens', async (_action, revoke) => {
    const owner = await createOwner(server);
    const { access_token, refresh_token } = await linkAccount(server, owner);

    await revoke(owner);

    expect(await addMilk(access_token)).toBe(RELINK_TEXT);
    expectOAuthError(await refreshTokens(refresh_token), 'invalid_grant');
  });

  test('no code or token is stored in clear', async () => {
    const owner = await createOwner(server);
    const { access_token, refresh_token } = await linkAccount(server, owner);
    const codes = [await createAuthorizationCode(server, owner), await createLinkCode(owner)];

    expect(await listRowsContaining(server, [access_token, refresh_token, ...codes])).toEqual([]);
  });

  test('pruning deletes expired rows and keeps the link', async () => {
    const owner = await createOwner(server);
    const { refresh_token } = await linkAccount(server, owner);
    await createAuthorizationCode(server, owner);
    await createLinkCode(owner);
    const tables = ['voice_tokens', 'voice_link_codes', 'oauth_authorization_codes'];
    for (const table of tables) await expireRows(table);

    await pruneVoiceData(server.dataSource);

    for (const table of tables) {
      expect(await server.dataSource.query(`SELECT * FROM ${table} WHERE "expiresAt" IS NOT NULL`)).toEqual(
        [],
      );
    }
    readBody(await refreshTokens(refresh_token));
  });
});

test('a partly configured platform stops the start and names the missing variables', () => {
  expect(() => assertClientsConfigured({ ALEXA_SKILL_ID: 'skill' })).toThrow(
    'alexa also needs ALEXA_CLIENT_SECRET, ALEXA_REDIRECT_URIS, PUBLIC_URL',
  );
});
