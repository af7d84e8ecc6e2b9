import type { FastifyInstance } from 'fastify';
import { Type } from 'typebox';
import { ApiError } from '../src/http/errors';
import type { FakeGateways } from './fakeGateways';

/** Prints each fake SMS and email, and adds `GET /dev/codes?recipient=` for the end-to-end tests. */
export function exposeMessages(app: FastifyInstance, { sms, mailer }: FakeGateways): void {
  sms.onMessage = ({ to, text }) => console.log(`SMS to ${to}: ${text}`);
  mailer.onMessage = ({ to, subject, text }) => console.log(`Email to ${to}: ${subject}\n${text}`);

  app.get<{ Querystring: { recipient: string } }>(
    '/dev/codes',
    { config: { isPublic: true }, schema: { querystring: Type.Object({ recipient: Type.String() }) } },
    async ({ query: { recipient } }) => {
      const code = sms.findLastCode(recipient) ?? mailer.findLastCode(recipient);
      if (!code) throw new ApiError(404, 'not_found', 'No code was sent to recipient.');
      return { code };
    },
  );
}
