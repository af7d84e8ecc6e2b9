import type { FastifyInstance } from 'fastify';

const PRUNE_INTERVAL_MS = 3_600_000;

/** Runs `prune` when the app starts listening and then hourly. Every process runs it, so it must be idempotent. */
export function schedulePruning(app: FastifyInstance, name: string, prune: () => Promise<unknown>): void {
  let timer: NodeJS.Timeout | undefined;
  let currentRun: Promise<unknown> | undefined;

  function startRun() {
    currentRun = prune().catch((error: unknown) => app.log.error({ err: error }, `Pruning ${name} failed`));
  }

  app.addHook('onListen', async () => {
    startRun();
    timer = setInterval(startRun, PRUNE_INTERVAL_MS).unref();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await currentRun;
  });
}
