import { Type } from 'typebox';
import type { RoutePlugin } from '../context';
import { schedulePruning } from '../database/pruning';
import { requireMember } from '../households/access';
import { ApiError } from '../http/errors';
import { createRateLimiter } from '../http/rateLimits';
import { NoContentSchema, RecipeIdSchema } from '../http/schemas';
import { listCurrentCommands, pruneCommands, refreshCommands } from './commandStatus';
import type { ApplianceLinkRow } from './entities';
import { createLink, deleteLink, findLink, refreshAppliances, type LinkState } from './links';
import { AppliancesSchema, CommandRequestSchema, CommandSchema, LinkRequestSchema } from './schemas';
import { sendCommand } from './sendCommand';
import { loadApplianceSettings } from './settings';

function describeLink({ accountRef }: ApplianceLinkRow, { status, appliances }: LinkState) {
  const items = appliances.map((appliance) => ({ ...appliance, online: appliance.status !== 'offline' }));
  return { link: { accountRef, status }, items };
}

export const applianceRoutes: RoutePlugin = async (app, appContext) => {
  const { dataSource } = appContext;
  const context = { ...appContext, settings: loadApplianceSettings(appContext.config) };
  const isEnabled = context.settings !== null;
  const linkLimiter = createRateLimiter(context, {
    name: 'appliance-link',
    points: 10,
    durationSeconds: 600,
  });
  const readLimiter = createRateLimiter(context, {
    name: 'appliance-read',
    points: 600,
    durationSeconds: 60,
  });
  const sendLimiter = createRateLimiter(context, { name: 'appliance-send', points: 10, durationSeconds: 60 });
  schedulePruning(app, 'appliance commands', () => pruneCommands(dataSource));

  app.get(
    '/appliances',
    {
      schema: {
        summary: "Read the household's link and the current state of its ovens",
        response: { 200: AppliancesSchema },
      },
    },
    async (request) => {
      const link = await findLink(context, requireMember(request).householdId);
      if (!link) return { isEnabled, link: null, items: [] };
      await readLimiter.consume(link.householdId);
      return { isEnabled, ...describeLink(link, await refreshAppliances(context, link)) };
    },
  );

  app.put(
    '/appliance-link',
    {
      schema: {
        summary: "Link the household's Home Assistant, replacing an earlier link",
        body: LinkRequestSchema,
        response: { 200: AppliancesSchema },
      },
    },
    async (request) => {
      const member = requireMember(request);
      await linkLimiter.consume(member.id);
      const { link, state } = await createLink(context, member, request.body);
      return { isEnabled, ...describeLink(link, state) };
    },
  );

  app.delete(
    '/appliance-link',
    {
      schema: {
        summary: 'Delete the link with its token, ovens and commands',
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await deleteLink(context, requireMember(request).householdId);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/appliance-commands',
    {
      schema: {
        summary: 'Start an oven with the setting of a recipe step, at most once per id',
        body: CommandRequestSchema,
        response: { 200: CommandSchema },
      },
    },
    async (request) => {
      const link = await findLink(context, requireMember(request).householdId);
      if (!link) throw new ApiError(404, 'appliance_not_found', 'The household has no appliance link.');
      await sendLimiter.consume(link.householdId);
      return sendCommand(context, link, request.body);
    },
  );

  app.get(
    '/appliance-commands',
    {
      schema: {
        summary: "List the current command of each of a recipe's steps",
        querystring: Type.Object({ recipeId: RecipeIdSchema }),
        response: { 200: Type.Object({ items: Type.Array(CommandSchema) }) },
      },
    },
    async (request) => {
      const link = await findLink(context, requireMember(request).householdId);
      if (!link) return { items: [] };
      await readLimiter.consume(link.householdId);
      await refreshCommands(context, link);
      return { items: await listCurrentCommands(dataSource, link.id, request.query.recipeId) };
    },
  );
};
