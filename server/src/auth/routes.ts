import type { RoutePlugin } from '../context';
import { logIn, signUp } from './emailAccounts';
import { CredentialsSchema, SessionSchema, SignUpSchema } from './schemas';

export const authRoutes: RoutePlugin = async (app, context) => {
  app.post(
    '/auth/signup',
    {
      config: { isPublic: true },
      schema: { summary: 'Create an account', body: SignUpSchema, response: { 200: SessionSchema } },
    },
    (request) => signUp(context, request.body),
  );

  app.post(
    '/auth/login',
    {
      config: { isPublic: true },
      schema: { summary: 'Sign in by email', body: CredentialsSchema, response: { 200: SessionSchema } },
    },
    (request) => logIn(context, request.body),
  );
};
