import type { FastifyInstance } from 'fastify';
import { Type } from 'typebox';
import type { AppContext } from '../src/context';
import { requireMember } from '../src/households/access';
import { advanceRevision } from '../src/households/revisions';

/** Adds `POST /dev/age-invite`, which makes the caller's invite code `hours` older, for the end-to-end tests. */
export function exposeInviteAging(app: FastifyInstance, { dataSource }: AppContext): void {
  app.post<{ Body: { hours: number } }>(
    '/dev/age-invite',
    { schema: { body: Type.Object({ hours: Type.Integer() }) } },
    async (request, reply) => {
      const { householdId } = requireMember(request);
      await dataSource.transaction(async (manager) => {
        await advanceRevision(manager, householdId);
        await manager.query(
          'UPDATE households SET "inviteExpiresAt" = "inviteExpiresAt" - make_interval(hours => $2) WHERE id = $1',
          [householdId, request.body.hours],
        );
      });
      return reply.code(204).send();
    },
  );
}
