import { Type } from 'typebox';
import type { RoutePlugin } from '../context';
import { ApiError } from '../http/errors';
import { assertClientsConfigured, OAUTH_SCOPE } from './clients';
import { createGrantServer, GRANT_TYPES } from './grants';
import { pageRoutes } from './pageRoutes';

export const oauthRoutes: RoutePlugin = async (app, context) => {
  const { config } = context;
  assertClientsConfigured(config);
  const grantServer = createGrantServer(context);
  await app.register(pageRoutes, context);

  app.get(
    '/.well-known/oauth-authorization-server',
    { config: { isPublic: true }, schema: { summary: 'Authorization server metadata (RFC 8414)' } },
    async () => {
      if (!config.PUBLIC_URL) throw new ApiError(404, 'not_found', 'PUBLIC_URL is not configured.');
      return {
        issuer: config.PUBLIC_URL,
        authorization_endpoint: `${config.PUBLIC_URL}/oauth/authorize`,
        token_endpoint: `${config.PUBLIC_URL}/oauth/token`,
        response_types_supported: ['code'],
        grant_types_supported: GRANT_TYPES,
        code_challenge_methods_supported: ['S256'],
        token_endpoint_auth_methods_supported: ['client_secret_basic', 'client_secret_post'],
        scopes_supported: [OAUTH_SCOPE],
      };
    },
  );

  app.post(
    '/oauth/token',
    {
      config: { isPublic: true },
      attachValidation: true,
      schema: {
        summary: 'Exchange an authorization code or a refresh token (RFC 6749)',
        consumes: ['application/x-www-form-urlencoded'],
        body: Type.Record(Type.String(), Type.String()),
      },
    },
    async (request, reply) => {
      if (request.validationError) {
        return reply.code(400).send({
          error: 'invalid_request',
          error_description: 'body must be a form without repeated parameters.',
        });
      }
      const { status, headers, body } = await grantServer.exchangeGrant(request, request.body);
      return reply.code(status).headers(headers).send(body);
    },
  );
};
