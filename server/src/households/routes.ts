import { Type } from 'typebox';
import type { RoutePlugin } from '../context';
import { createRateLimiter, getAddressKey } from '../http/rateLimits';
import { NoContentSchema } from '../http/schemas';
import { requireMember } from './access';
import {
  deleteHousehold,
  leaveHousehold,
  regenerateInvite,
  removeMember,
  transferOwnership,
  updateSettings,
} from './management';
import { createHousehold, joinHousehold } from './membership';
import { readHousehold } from './readHousehold';
import {
  ConfirmationSchema,
  HouseholdSchema,
  HouseholdSettingsSchema,
  JoinSchema,
  MemberReferenceSchema,
} from './schemas';

export const householdRoutes: RoutePlugin = async (app, context) => {
  const { dataSource } = context;
  const joinByUser = createRateLimiter(context, { name: 'join-user', points: 10, durationSeconds: 900 });
  const joinByAddress = createRateLimiter(context, {
    name: 'join-address',
    points: 120,
    durationSeconds: 3600,
  });
  const response = { 200: HouseholdSchema };

  app.post(
    '/households',
    { schema: { summary: 'Create a household', body: HouseholdSettingsSchema, response } },
    (request) => createHousehold(dataSource, request.user.id, request.body),
  );

  app.post(
    '/households/join',
    { schema: { summary: 'Join a household by its invite code', body: JoinSchema, response } },
    async (request) => {
      await joinByUser.consume(request.user.id);
      await joinByAddress.consume(getAddressKey(request));
      return joinHousehold(dataSource, request.user.id, request.body.code);
    },
  );

  app.get('/household', { schema: { summary: "Get the user's household", response } }, (request) =>
    readHousehold(dataSource.manager, requireMember(request).householdId),
  );

  app.patch(
    '/household',
    {
      schema: {
        summary: 'Change the name or time zone',
        body: Type.Partial(HouseholdSettingsSchema),
        response,
      },
    },
    (request) =>
      dataSource.transaction((manager) => updateSettings(manager, requireMember(request), request.body)),
  );

  app.post(
    '/household/invite',
    { schema: { summary: 'Replace the invite code (owner)', response } },
    (request) => dataSource.transaction((manager) => regenerateInvite(manager, requireMember(request))),
  );

  app.delete(
    '/household/members/:userId',
    { schema: { summary: 'Remove a member (owner)', params: MemberReferenceSchema, response } },
    (request) =>
      dataSource.transaction((manager) =>
        removeMember(manager, requireMember(request), request.params.userId),
      ),
  );

  app.put(
    '/household/owner',
    { schema: { summary: 'Transfer ownership (owner)', body: MemberReferenceSchema, response } },
    (request) =>
      dataSource.transaction((manager) =>
        transferOwnership(manager, requireMember(request), request.body.userId),
      ),
  );

  app.post(
    '/household/leave',
    { schema: { summary: 'Leave the household', response: { 204: NoContentSchema } } },
    async (request, reply) => {
      await dataSource.transaction((manager) => leaveHousehold(manager, requireMember(request)));
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/household',
    {
      schema: {
        summary: 'Delete the household and its data (owner)',
        body: ConfirmationSchema,
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await dataSource.transaction((manager) =>
        deleteHousehold(manager, requireMember(request), request.body.confirmation),
      );
      return reply.code(204).send(null);
    },
  );
};
