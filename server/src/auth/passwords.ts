import { createHmac } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

const WORKER_IDLE_TIMEOUT_MS = 60_000;

// One hash takes hundreds of milliseconds of CPU time, which must not block the event loop.
const workerPool = new Piscina({
  filename: new URL('./passwordWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: Math.ceil(availableParallelism() / 2),
  idleTimeout: WORKER_IDLE_TIMEOUT_MS,
});

/**
 * bcrypt ignores everything after 72 bytes, so it receives a fixed-length digest of the password.
 * NFKC makes the digest independent of how a keyboard composes accented letters.
 */
function digestPassword(password: string): string {
  return createHmac('sha256', 'sorrel-password').update(password.normalize('NFKC')).digest('base64');
}

export function hashPassword(password: string, cost: number): Promise<string> {
  return workerPool.run({ secret: digestPassword(password), cost }, { name: 'hashSecret' });
}

/** If `hash` is null, returns false after the same work, so the response time reveals nothing. */
export async function verifyPassword(password: string, hash: string | null, cost: number): Promise<boolean> {
  if (hash === null) {
    await hashPassword(password, cost);
    return false;
  }
  return workerPool.run({ secret: digestPassword(password), hash }, { name: 'compareSecret' });
}
