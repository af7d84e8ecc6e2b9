import type { FastifyRequest } from 'fastify';
import type { RoutePlugin } from '../../context';
import { requireOAuthClient } from '../../oauth/clients';
import { RequestEnvelopeSchema } from './envelopes';
import { createSkill } from './skill';
import { createRequestVerifier } from './verification';

export const alexaRoutes: RoutePlugin = async (app, context) => {
  const verifyRequest = createRequestVerifier(context);
  const answerRequest = createSkill(context);
  app.addHook('onRequest', async () => requireOAuthClient(context.config, 'alexa'));

  // The signature covers the exact bytes of the body.
  const rawBodies = new WeakMap<FastifyRequest, Buffer>();
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, rawBody, done) => {
    rawBodies.set(request, rawBody);
    parseJson(request, rawBody.toString(), done);
  });

  app.post(
    '/voice/alexa/skill',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Answer a signed Alexa request with a response envelope',
        body: RequestEnvelopeSchema,
      },
    },
    async (request) => {
      await verifyRequest(request, request.body, rawBodies.get(request) ?? Buffer.alloc(0));
      return answerRequest(request.body);
    },
  );
};
