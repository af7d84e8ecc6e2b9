import { getBearerToken } from '../../auth/authentication';
import type { RoutePlugin } from '../../context';
import { ApiError } from '../../http/errors';
import { OAUTH_SCOPE, requireOAuthClient } from '../../oauth/clients';
import { createCommandLimiter, RELINK_TEXT, runCommand } from '../commands';
import { authenticateLink } from '../links';
import { serveMcpRequest } from './mcpServer';

const MCP_PATH = '/voice/google/mcp';
const METADATA_PATH = `/.well-known/oauth-protected-resource${MCP_PATH}`;

export const googleRoutes: RoutePlugin = async (app, context) => {
  const { config, dataSource } = context;
  const limiter = createCommandLimiter(context);
  app.addHook('onRequest', async () => requireOAuthClient(config, 'google'));

  app.get(
    METADATA_PATH,
    { config: { isPublic: true }, schema: { summary: 'Protected resource metadata (RFC 9728)' } },
    async () => ({
      resource: `${config.PUBLIC_URL}${MCP_PATH}`,
      resource_name: 'Sorrel',
      authorization_servers: [config.PUBLIC_URL],
      scopes_supported: [OAUTH_SCOPE],
      bearer_methods_supported: ['header'],
    }),
  );

  app.post(
    MCP_PATH,
    {
      config: { isPublic: true },
      schema: { summary: 'MCP over Streamable HTTP. The bearer token is a voice token.' },
    },
    async (request, reply) => {
      const link = await authenticateLink(dataSource.manager, 'google', getBearerToken(request));
      if (!link) {
        throw new ApiError(401, 'unauthorized', RELINK_TEXT, {
          'www-authenticate': `Bearer resource_metadata="${config.PUBLIC_URL}${METADATA_PATH}"`,
        });
      }
      // A batch would run many commands for one request of the rate limit. MCP dropped batches in 2025-06-18.
      if (Array.isArray(request.body))
        throw new ApiError(400, 'invalid_request', 'body must be one JSON-RPC message.');

      await limiter.consume(link.userId);
      await serveMcpRequest(request, reply, (command) => runCommand(dataSource.manager, link, command));
    },
  );

  app.route({
    method: ['GET', 'DELETE'],
    url: MCP_PATH,
    config: { isPublic: true },
    schema: { hide: true },
    handler() {
      throw new ApiError(405, 'method_not_allowed', 'The MCP server has no event stream or sessions.', {
        allow: 'POST',
      });
    },
  });
};
