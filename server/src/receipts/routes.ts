import type { RoutePlugin } from '../context';
import { requireMember } from '../households/access';
import { IMAGE_UPLOAD_ROUTE, readImageUpload } from '../http/imageUpload';
import { createRateLimiter } from '../http/rateLimits';
import { NoContentSchema } from '../http/schemas';
import { readCorrectedNames, saveCorrections } from './corrections';
import { createParserQueue } from './parserQueue';
import { CorrectionsSchema, ParsedReceiptSchema } from './schemas';

export const receiptRoutes: RoutePlugin = async (app, context) => {
  const { dataSource, gateways } = context;
  const scanLimiter = createRateLimiter(context, { name: 'receipt-scan', points: 60, durationSeconds: 3600 });
  const parserQueue = createParserQueue();
  app.addHook('onClose', async () => {
    gateways.receiptReader.close();
    parserQueue.close();
  });

  app.post(
    '/receipts/parse',
    {
      ...IMAGE_UPLOAD_ROUTE,
      schema: {
        ...IMAGE_UPLOAD_ROUTE.schema,
        summary: 'Read the products from a photo of a receipt',
        response: { 200: ParsedReceiptSchema },
      },
    },
    async (request) => {
      const member = requireMember(request);
      await scanLimiter.consume(member.id);
      const image = await readImageUpload(request);
      const [recognizedLines, correctedNames] = await Promise.all([
        gateways.receiptReader.read(image),
        readCorrectedNames(dataSource.manager, member.householdId),
        // An empty request starts the parser's process while the engine reads.
        parserQueue.enqueueRequest({ recognizedLines: [] }),
      ]);
      return { lines: await parserQueue.enqueueRequest({ recognizedLines, correctedNames }) };
    },
  );

  app.put(
    '/receipts/corrections',
    {
      schema: {
        summary: "Remember the household's names for printed texts",
        body: CorrectionsSchema,
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await saveCorrections(dataSource.manager, requireMember(request).householdId, request.body.corrections);
      return reply.code(204).send(null);
    },
  );
};
