import type { Readable } from 'node:stream';
import type { RoutePlugin } from '../../context';
import { requireMember } from '../../households/access';
import { createRateLimiter } from '../../http/rateLimits';
import { BinaryResponse } from '../../http/schemas';
import { generateExportFiles } from './exportFiles';
import { streamZip } from './streamZip';

const ZipSchema = BinaryResponse<Readable>('application/zip', 'The archive');

export const exportRoutes: RoutePlugin = async (app, context) => {
  const exportLimiter = createRateLimiter(context, { name: 'export', points: 20, durationSeconds: 3600 });

  app.get(
    '/export',
    { schema: { summary: "Download the household's data as a zip", response: { 200: ZipSchema } } },
    async (request, reply) => {
      const member = requireMember(request);
      await exportLimiter.consume(member.id);
      return reply
        .type('application/zip')
        .headers({
          'content-disposition': 'attachment; filename="sorrel-export.zip"',
          'cache-control': 'no-store',
        })
        .send(streamZip(generateExportFiles(context.dataSource.manager, member.householdId)));
    },
  );
};
