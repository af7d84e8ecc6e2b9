import { Type } from 'typebox';
import { getBearerToken } from '../auth/authentication';
import type { RoutePlugin } from '../context';
import { schedulePruning } from '../database/pruning';
import { StringEnum } from '../http/schemas';
import { alexaRoutes } from './alexa/routes';
import { createCommandLimiter, MAX_SPOKEN_TEXT_LENGTH, RELINK_TEXT, runCommand } from './commands';
import { googleRoutes } from './google/routes';
import { linkRoutes } from './linkRoutes';
import { authenticateLink } from './links';
import { VOICE_PLATFORMS } from './platforms';
import { pruneVoiceData } from './pruning';

export const voiceRoutes: RoutePlugin = async (app, context) => {
  const { dataSource } = context;
  const limiter = createCommandLimiter(context);
  schedulePruning(app, 'voice data', () => pruneVoiceData(dataSource));
  for (const plugin of [linkRoutes, alexaRoutes, googleRoutes]) await app.register(plugin, context);

  app.post(
    '/voice/:platform',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Add or remove list items. The bearer token is a voice token.',
        params: Type.Object({ platform: StringEnum(VOICE_PLATFORMS) }),
        body: Type.Object({
          intent: StringEnum(['add', 'remove']),
          item: Type.String({ maxLength: MAX_SPOKEN_TEXT_LENGTH }),
        }),
        response: { 200: Type.Object({ text: Type.String() }) },
      },
    },
    async (request) => {
      const link = await authenticateLink(
        dataSource.manager,
        request.params.platform,
        getBearerToken(request),
      );
      // The status is 200 so that a Siri shortcut shows the prompt.
      if (!link) return { text: RELINK_TEXT };

      await limiter.consume(link.userId);
      return { text: await runCommand(dataSource.manager, link, request.body) };
    },
  );
};
