import type { EntityManager } from 'typeorm';

const RETENTION_DAYS = 90;

/** Deletes old tombstones and mutation records. A device that would need them gets a full snapshot instead. */
export async function pruneSyncRecords(manager: EntityManager): Promise<void> {
  await manager.query(
    `WITH pruned AS (
       DELETE FROM tombstones WHERE "deletedAt" < now() - make_interval(days => $1) RETURNING "householdId", revision
     )
     UPDATE households SET "oldestCursor" = greatest("oldestCursor", newest.revision)
     FROM (SELECT "householdId", max(revision) AS revision FROM pruned GROUP BY "householdId") newest
     WHERE households.id = newest."householdId"`,
    [RETENTION_DAYS],
  );
  await manager.query('DELETE FROM mutation_records WHERE "createdAt" < now() - make_interval(days => $1)', [
    RETENTION_DAYS,
  ]);
}
