import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AppContext } from '../context';
import { ApiError } from '../http/errors';
import type { User } from '../users/schemas';
import { findSessionUser } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in user. Not set on a public route. */
    user: User;
  }
  interface FastifyContextConfig {
    /** Exempts the route from session authentication. */
    isPublic?: boolean;
  }
}

export function getBearerToken(request: FastifyRequest): string | null {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? null;
}

/** Requires a session on every route that does not set `config.isPublic`, before the body is read. */
export function registerAuthentication(app: FastifyInstance, { dataSource }: AppContext): void {
  app.decorateRequest('user');
  // preParsing runs after every onRequest hook, so a 401 response includes the headers that those set.
  app.addHook('preParsing', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;

    const token = getBearerToken(request);
    const user = token === null ? null : await findSessionUser(dataSource.manager, token);
    if (!user) {
      throw new ApiError(401, 'unauthorized', 'The session token is missing, unknown or expired.', {
        'www-authenticate': 'Bearer',
      });
    }
    request.user = user;
  });
}
