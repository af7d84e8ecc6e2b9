import { finished } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './errors';

interface UploadLimitOptions {
  /** The error code of a refusal. */
  code: string;
  maxCount: number;
  /** Keeps one user's slow uploads from refusing everyone else's. */
  maxCountPerUser: number;
}

/**
 * Returns a `preHandler` hook that refuses an upload beyond the limits before its body is read. An upload counts
 * until its response is sent or its connection closes.
 */
export function createUploadLimit({ code, maxCount, maxCountPerUser }: UploadLimitOptions) {
  const uploads = new Set<{ userId: string }>();

  return async ({ user }: Pick<FastifyRequest, 'user'>, reply: Pick<FastifyReply, 'raw'>): Promise<void> => {
    const userUploadCount = [...uploads].filter(({ userId }) => userId === user.id).length;
    if (uploads.size >= maxCount || userUploadCount >= maxCountPerUser) {
      const message = `At most ${maxCount} uploads run at once, and ${maxCountPerUser} per user.`;
      throw new ApiError(503, code, message, { 'retry-after': '30' });
    }
    const upload = { userId: user.id };
    uploads.add(upload);
    finished(reply.raw, () => uploads.delete(upload));
  };
}
