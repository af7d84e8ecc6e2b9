import type { FastifyServerOptions } from 'fastify';
import type { Config } from '../config';

/** Logs only listed fields: query strings carry OAuth codes, and database errors carry query parameters. */
export function createLoggerOptions(config: Config): FastifyServerOptions['logger'] {
  return {
    level: config.LOG_LEVEL,
    serializers: {
      req: (request) => ({ method: request.method, path: request.url.split('?')[0], ip: request.ip }),
      err: (error) => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack ?? '',
      }),
    },
  };
}
