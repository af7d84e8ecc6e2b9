import type { RoutePlugin } from '../context';
import { createHousehold, joinHousehold } from './membership';
import { HouseholdSchema, HouseholdSettingsSchema, JoinSchema } from './schemas';

export const householdRoutes: RoutePlugin = async (app, { dataSource }) => {
  const response = { 200: HouseholdSchema };

  app.post(
    '/households',
    { schema: { summary: 'Create a household', body: HouseholdSettingsSchema, response } },
    (request) => createHousehold(dataSource, request.user.id, request.body),
  );

  app.post(
    '/households/join',
    { schema: { summary: 'Join a household by its invite code', body: JoinSchema, response } },
    (request) => joinHousehold(dataSource, request.user.id, request.body.code),
  );
};
