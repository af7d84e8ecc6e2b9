import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance } from 'fastify';
import { LIMITS } from '../../domain';
import { applianceRoutes } from './appliances/routes';
import { registerAuthentication } from './auth/authentication';
import { authRoutes } from './auth/routes';
import type { AppContext, RoutePlugin } from './context';
import { feedbackRoutes } from './feedback/routes';
import { householdRoutes } from './households/routes';
import { registerDefaultCacheControl } from './http/caching';
import { handleError, handleNotFound } from './http/errors';
import { healthRoutes } from './http/healthRoutes';
import { createLoggerOptions } from './http/logging';
import { registerOpenApi } from './http/openApi';
import { registerConnectionDraining } from './http/shutdown';
import { registerValidation } from './http/validation';
import { kitchenRoutes } from './kitchen/routes';
import { oauthRoutes } from './oauth/routes';
import { photoRoutes } from './photos/routes';
import { productRoutes } from './products/routes';
import { receiptRoutes } from './receipts/routes';
import { cookbookPageRoutes } from './recipes/cookbookPageRoutes';
import { libraryRoutes } from './recipes/routes';
import { exportRoutes } from './transfer/export/routes';
import { importRoutes } from './transfer/import/routes';
import { userRoutes } from './users/routes';
import { voiceRoutes } from './voice/routes';

const ROUTE_PLUGINS: RoutePlugin[] = [
  healthRoutes,
  // Accounts
  authRoutes,
  userRoutes,
  householdRoutes,
  feedbackRoutes,
  // Kitchen
  kitchenRoutes,
  // Recipe library
  libraryRoutes,
  // Products
  productRoutes,
  // Receipts
  receiptRoutes,
  // Own recipes
  cookbookPageRoutes,
  photoRoutes,
  importRoutes,
  exportRoutes,
  // Voice
  voiceRoutes,
  oauthRoutes,
  // Ovens
  applianceRoutes,
];

const REQUEST_TIMEOUT_MS = 300_000;

/** Builds the API. It runs no query before the first request, and it does not close the data source. */
export async function buildApp(context: AppContext): Promise<FastifyInstance> {
  const app = Fastify({
    logger: createLoggerOptions(context.config),
    trustProxy: context.config.TRUSTED_PROXIES ?? false,
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  registerConnectionDraining(app);
  registerDefaultCacheControl(app);
  registerValidation(app);
  registerAuthentication(app, context);
  await registerOpenApi(app);
  await app.register(formbody);
  await app.register(multipart, { limits: { fileSize: LIMITS.imageBytes, files: 1, parts: 10 } });

  for (const plugin of ROUTE_PLUGINS) await app.register(plugin, context);
  return app;
}
