import { Type } from 'typebox';
import type { RoutePlugin } from '../src/context';
import { StringEnum } from '../src/http/schemas';
import { createToken, hashToken } from '../src/ids';
import { findOAuthClient } from '../src/oauth/clients';
import { OAUTH_PLATFORMS, type OAuthPlatform } from '../src/voice/platforms';

const PlatformParamsSchema = Type.Object({ platform: StringEnum(OAUTH_PLATFORMS) });

/** Plays Alexa's and Google's side of account linking. Open `/dev/assistants/<platform>` in a browser. */
export const fakeAssistantRoutes: RoutePlugin = async (app, { config }) => {
  const codeVerifier = createToken();
  const getRedirectUri = (platform: OAuthPlatform) =>
    `${config.PUBLIC_URL}/dev/assistants/${platform}/callback`;

  app.get(
    '/dev/assistants/:platform',
    { config: { isPublic: true }, schema: { params: PlatformParamsSchema } },
    async ({ params: { platform } }, reply) => {
      const query = new URLSearchParams({
        client_id: platform,
        redirect_uri: getRedirectUri(platform),
        response_type: 'code',
        code_challenge: hashToken(codeVerifier),
        code_challenge_method: 'S256',
      });
      return reply.redirect(`/oauth/authorize?${query}`);
    },
  );

  app.get(
    '/dev/assistants/:platform/callback',
    {
      config: { isPublic: true },
      schema: {
        params: PlatformParamsSchema,
        querystring: Type.Object({ code: Type.Optional(Type.String()) }),
      },
    },
    async ({ params: { platform }, query: { code } }) => {
      if (code === undefined) return 'Linking was cancelled.';
      const form = new URLSearchParams({
        grant_type: 'authorization_code',
        client_id: platform,
        client_secret: findOAuthClient(config, platform)?.secret ?? '',
        redirect_uri: getRedirectUri(platform),
        code,
        code_verifier: codeVerifier,
      });
      const response = await app.inject({
        method: 'POST',
        url: '/oauth/token',
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        payload: form.toString(),
      });
      return response.statusCode === 200
        ? `Linked. Access token: ${response.json().access_token}`
        : response.body;
    },
  );
};
