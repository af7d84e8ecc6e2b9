import { createHash } from 'node:crypto';

const HASH_LENGTH = 16;

/** Returns a short hexadecimal hash of `content`, for ETags and cache-busting URLs. */
export function hashContent(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex').slice(0, HASH_LENGTH);
}
