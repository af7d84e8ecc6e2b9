import { readFile } from 'node:fs/promises';
import type { FastifyError } from 'fastify';
import { Type, type Static } from 'typebox';
import type { Config } from '../config';
import type { RoutePlugin } from '../context';
import { ApiError, convertToApiError } from '../http/errors';
import { createRateLimiter, getAddressKey } from '../http/rateLimits';
import { StringEnum } from '../http/schemas';
import { resolveServerPath } from '../paths';
import { consumeLinkCode } from '../voice/linkCodes';
import { findOAuthClient } from './clients';
import { createGrantServer } from './grants';
import { PAGE_HEADERS, renderErrorPage, renderLinkForm } from './linkPage';

const ASSET_CONTENT_TYPES = new Map([
  ['page.css', 'text/css; charset=utf-8'],
  ['sorrel-leaf.svg', 'image/svg+xml'],
  ['Fraunces-Bold.ttf', 'font/ttf'],
  ['PlusJakartaSans-Regular.ttf', 'font/ttf'],
  ['PlusJakartaSans-Bold.ttf', 'font/ttf'],
]);

// Checked before the form is shown, so a malformed request never consumes the user's code.
const AuthorizationQuerySchema = Type.Object({
  client_id: Type.String(),
  redirect_uri: Type.String(),
  response_type: StringEnum(['code']),
  code_challenge: Type.String({
    pattern: '^[\\w-]{43}$',
    examples: ['E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM'],
  }),
  code_challenge_method: StringEnum(['S256']),
  state: Type.Optional(Type.String({ pattern: '^[ -~]*$' })),
});

/** Returns what the form needs. Refuses an unregistered client or redirect URI, to which nothing may redirect. */
function prepareForm(config: Config, query: Static<typeof AuthorizationQuerySchema>) {
  const client = findOAuthClient(config, query.client_id);
  if (!client) throw new ApiError(400, 'invalid_client', 'client_id is not a configured client.');
  if (!client.redirectUris.includes(query.redirect_uri)) {
    throw new ApiError(400, 'invalid_client', 'redirect_uri is not registered for the client.');
  }
  const cancelUrl = new URL(query.redirect_uri);
  cancelUrl.searchParams.set('error', 'access_denied');
  if (query.state) cancelUrl.searchParams.set('state', query.state);
  return { platform: client.id, cancelUrl: cancelUrl.href };
}

export const pageRoutes: RoutePlugin = async (app, context) => {
  const { config, dataSource } = context;
  const grantServer = createGrantServer(context);
  const limiter = createRateLimiter(context, { name: 'link-code-address', points: 40, durationSeconds: 900 });

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { statusCode, message } = convertToApiError(error);
    if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
    reply.code(statusCode).headers(PAGE_HEADERS).send(renderErrorPage(message));
  });

  app.get(
    '/oauth/authorize',
    {
      config: { isPublic: true },
      schema: { summary: 'Show the linking page', querystring: AuthorizationQuerySchema },
    },
    async ({ query }, reply) => reply.headers(PAGE_HEADERS).send(renderLinkForm(prepareForm(config, query))),
  );

  app.post(
    '/oauth/authorize',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Exchange a link code for a redirect with an authorization code',
        querystring: AuthorizationQuerySchema,
        body: Type.Object({ code: Type.String({ maxLength: 100 }) }),
      },
    },
    async (request, reply) => {
      const form = { ...prepareForm(config, request.query), typedCode: request.body.code };
      reply.headers(PAGE_HEADERS);
      try {
        await limiter.consume(getAddressKey(request));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        return reply
          .code(429)
          .headers(error.headers)
          .send(renderLinkForm({ ...form, error: 'rate_limited' }));
      }

      const userId = await consumeLinkCode(dataSource.manager, form.platform, form.typedCode);
      if (userId === null) return reply.code(400).send(renderLinkForm({ ...form, error: 'invalid_code' }));

      const { client_id, redirect_uri, response_type, code_challenge, state = '' } = request.query;
      const query = { client_id, redirect_uri, response_type, code_challenge, state };
      return reply.redirect(await grantServer.authorizeUser(userId, query), 303);
    },
  );

  for (const [fileName, contentType] of ASSET_CONTENT_TYPES) {
    app.get(
      `/oauth/assets/${fileName}`,
      { config: { isPublic: true }, schema: { hide: true } },
      async (_request, reply) => {
        const content = await readFile(resolveServerPath(`seed/link-page/${fileName}`));
        return reply.type(contentType).header('cache-control', 'public, max-age=3600').send(content);
      },
    );
  }
};
