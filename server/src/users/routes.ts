import type { RoutePlugin } from '../context';
import { UserSchema } from './schemas';

export const userRoutes: RoutePlugin = async (app) => {
  app.get(
    '/me',
    { schema: { summary: 'Get the signed-in user', response: { 200: UserSchema } } },
    async (request) => request.user,
  );
};
