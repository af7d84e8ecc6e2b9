import { Type } from 'typebox';
import type { RoutePlugin } from '../context';
import { ApiError } from './errors';

export const healthRoutes: RoutePlugin = async (app, { dataSource }) => {
  app.get(
    '/health',
    {
      config: { isPublic: true },
      schema: { summary: 'Check the database', response: { 200: Type.Object({ status: Type.String() }) } },
    },
    async () => {
      await dataSource.query('SELECT 1').catch((cause: unknown) => {
        throw new ApiError(503, 'database_unavailable', 'The database does not respond.', {}, { cause });
      });
      return { status: 'ok' };
    },
  );
};
