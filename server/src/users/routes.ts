import { Type } from 'typebox';
import type { RoutePlugin } from '../context';
import { ConfirmationSchema } from '../households/schemas';
import { NoContentSchema } from '../http/schemas';
import { deleteUser, applyProfileChanges } from './accounts';
import { ProfileChangesSchema, UserSchema } from './schemas';

export const userRoutes: RoutePlugin = async (app, { dataSource }) => {
  app.get(
    '/me',
    { schema: { summary: 'Get the signed-in user', response: { 200: UserSchema } } },
    async (request) => request.user,
  );

  app.patch(
    '/me',
    { schema: { summary: 'Change the profile', body: ProfileChangesSchema, response: { 200: UserSchema } } },
    (request) => applyProfileChanges(dataSource, request.user.id, request.body),
  );

  app.delete(
    '/me',
    {
      schema: {
        summary: "Delete the account and, with confirmation, an owner's household",
        body: Type.Partial(ConfirmationSchema),
        response: { 204: NoContentSchema },
      },
      // Only an owner needs to send a body.
      preValidation: async (request) => {
        request.body ??= {};
      },
    },
    async (request, reply) => {
      await deleteUser(dataSource, request.user.id, request.body.confirmation ?? '');
      return reply.code(204).send(null);
    },
  );
};
