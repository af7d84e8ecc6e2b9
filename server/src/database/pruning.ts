import type { FastifyInstance } from 'fastify';
import type { EntityManager, EntitySchema } from 'typeorm';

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

/** Deletes the household's rows of `entity` except the `maxRowCount` with the latest `updatedAt`. */
export async function deleteOldestRows<Row extends { householdId: string; updatedAt: Date }>(
  manager: EntityManager,
  entity: EntitySchema<Row>,
  householdId: string,
  maxRowCount: number,
): Promise<void> {
  const { tableName, primaryColumns } = manager.getRepository(entity).metadata;
  const key = primaryColumns.map(({ databaseName }) => `"${databaseName}"`).join(', ');
  await manager.query(
    `DELETE FROM ${tableName} WHERE (${key}) IN (
       SELECT ${key} FROM ${tableName} WHERE "householdId" = $1 ORDER BY "updatedAt" DESC OFFSET $2
     )`,
    [householdId, maxRowCount],
  );
}
