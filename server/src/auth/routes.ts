import type { RoutePlugin } from '../context';
import { schedulePruning } from '../database/pruning';
import { getAddressKey, pruneRateLimits } from '../http/rateLimits';
import { NoContentSchema } from '../http/schemas';
import { getBearerToken } from './authentication';
import { codeRoutes } from './codeRoutes';
import { logIn, parseEmail, signUp } from './emailAccounts';
import { createAuthLimiters } from './limiters';
import { CredentialsSchema, MethodsSchema, SessionSchema, SignUpSchema } from './schemas';
import { endSession, pruneSessions } from './sessions';
import { pruneCodes } from './verificationCodes';

export const authRoutes: RoutePlugin = async (app, context) => {
  const { dataSource, gateways } = context;
  const limiters = createAuthLimiters(context);

  schedulePruning(app, 'sessions', () => pruneSessions(dataSource));
  schedulePruning(app, 'verification codes', () => pruneCodes(dataSource));
  schedulePruning(app, 'rate limits', () => pruneRateLimits(dataSource));

  app.get(
    '/auth/methods',
    {
      config: { isPublic: true },
      schema: { summary: 'List the configured optional methods', response: { 200: MethodsSchema } },
    },
    async () => ({ phone: gateways.sms !== null, passwordReset: gateways.mailer !== null }),
  );

  app.post(
    '/auth/signup',
    {
      config: { isPublic: true },
      schema: { summary: 'Create an account', body: SignUpSchema, response: { 200: SessionSchema } },
    },
    async (request) => {
      await limiters.signUpByAddress.consume(getAddressKey(request));
      return signUp(context, request.body);
    },
  );

  app.post(
    '/auth/login',
    {
      config: { isPublic: true },
      schema: { summary: 'Sign in by email', body: CredentialsSchema, response: { 200: SessionSchema } },
    },
    async (request) => {
      const address = getAddressKey(request);
      const email = parseEmail(request.body.email);
      const emailAndAddress = `${email} ${address}`;
      await limiters.logInByAddress.consume(address);
      await limiters.logInByEmailAndAddress.consume(emailAndAddress);
      await limiters.logInByEmail.consume(email);

      const session = await logIn(context, request.body);
      await limiters.logInByEmailAndAddress.reset(emailAndAddress);
      return session;
    },
  );

  app.post(
    '/auth/logout',
    { schema: { summary: 'End this session', response: { 204: NoContentSchema } } },
    async (request, reply) => {
      const token = getBearerToken(request);
      if (token) await endSession(dataSource.manager, token);
      return reply.code(204).send(null);
    },
  );

  await app.register(codeRoutes, context);
};
