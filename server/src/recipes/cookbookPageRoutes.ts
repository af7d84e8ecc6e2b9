import { Type } from 'typebox';
import type { RoutePlugin } from '../context';
import { requireMember } from '../households/access';
import { IMAGE_UPLOAD_ROUTE, readImageUpload } from '../http/imageUpload';
import { createRateLimiter } from '../http/rateLimits';

export const cookbookPageRoutes: RoutePlugin = async (app, context) => {
  const scanLimiter = createRateLimiter(context, { name: 'page-scan', points: 60, durationSeconds: 3600 });

  app.post(
    '/cookbook-pages/read',
    {
      ...IMAGE_UPLOAD_ROUTE,
      schema: {
        ...IMAGE_UPLOAD_ROUTE.schema,
        summary: 'Read the text of a photographed cookbook page',
        response: {
          200: Type.Object({
            text: Type.String({ description: 'The lines in reading order; empty if none was recognized.' }),
          }),
        },
      },
    },
    async (request) => {
      await scanLimiter.consume(requireMember(request).id);
      const lines = await context.gateways.receiptReader.readPage(await readImageUpload(request));
      return { text: lines.join('\n') };
    },
  );
};
