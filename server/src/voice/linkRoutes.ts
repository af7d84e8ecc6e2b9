import { Type } from 'typebox';
import type { RoutePlugin } from '../context';
import { ApiError } from '../http/errors';
import { createRateLimiter } from '../http/rateLimits';
import { NoContentSchema, Nullable, StringEnum, TimestampSchema } from '../http/schemas';
import { createToken } from '../ids';
import { findOAuthClient } from '../oauth/clients';
import { issueLinkCode, LINK_CODE_LIFETIME_SECONDS } from './linkCodes';
import { createLink, listActiveLinks, revokeLink } from './links';
import { OAUTH_PLATFORMS, VOICE_PLATFORMS } from './platforms';

const PlatformSchema = StringEnum(VOICE_PLATFORMS);

const PlatformStateSchema = Type.Object({
  platform: PlatformSchema,
  isConfigured: Type.Boolean({ description: 'False if the operator has not set up the platform.' }),
  linkedAt: Nullable(TimestampSchema),
  lastUsedAt: Nullable(TimestampSchema),
});

export const linkRoutes: RoutePlugin = async (app, context) => {
  const { config, dataSource } = context;
  const limiter = createRateLimiter(context, { name: 'voice-link-user', points: 30, durationSeconds: 3600 });

  app.get(
    '/voice-links',
    {
      schema: {
        summary: "List the voice platforms and the user's link to each",
        response: { 200: Type.Object({ items: Type.Array(PlatformStateSchema) }) },
      },
    },
    async ({ user }) => {
      const links = await listActiveLinks(dataSource.manager, user.id);
      const items = VOICE_PLATFORMS.map((platform) => {
        const link = links.find((candidate) => candidate.platform === platform);
        return {
          platform,
          isConfigured: platform === 'siri' || findOAuthClient(config, platform) !== null,
          linkedAt: link?.linkedAt ?? null,
          lastUsedAt: link?.lastUsedAt ?? null,
        };
      });
      return { items };
    },
  );

  app.post(
    '/voice-links',
    {
      schema: {
        summary: "Create a voice token, replacing the user's link to the platform",
        body: Type.Object({ platform: PlatformSchema }),
        response: { 200: Type.Object({ platform: PlatformSchema, token: Type.String() }) },
      },
    },
    async ({ user, body: { platform } }) => {
      await limiter.consume(user.id);
      const token = createToken();
      await createLink(dataSource.manager, user.id, platform, [{ token, kind: 'access', expiresAt: null }]);
      return { platform, token };
    },
  );

  app.post(
    '/voice-links/codes',
    {
      schema: {
        summary: 'Create the single-use code that the user enters on the linking page',
        body: Type.Object({ platform: StringEnum(OAUTH_PLATFORMS) }),
        response: { 200: Type.Object({ code: Type.String(), expiresInSeconds: Type.Integer() }) },
      },
    },
    async ({ user, body: { platform } }) => {
      if (!findOAuthClient(config, platform)) {
        throw new ApiError(409, 'platform_not_configured', `The server has no OAuth client for ${platform}.`);
      }
      await limiter.consume(user.id);
      const code = await issueLinkCode(dataSource.manager, user.id, platform);
      return { code, expiresInSeconds: LINK_CODE_LIFETIME_SECONDS };
    },
  );

  app.delete(
    '/voice-links/:platform',
    {
      schema: {
        summary: "Revoke the user's link to a platform",
        params: Type.Object({ platform: PlatformSchema }),
        response: { 204: NoContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await revokeLink(dataSource.manager, user.id, params.platform);
      return reply.code(204).send(null);
    },
  );
};
