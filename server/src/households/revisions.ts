import type { EntityManager } from 'typeorm';
import { runPreparedQuery } from '../database/preparedQuery';
import { createHouseholdRequiredError } from './access';

/** The PostgreSQL notification channel. The payload is the id of the household that changed. */
export const HOUSEHOLD_CHANGES_CHANNEL = 'household_changes';

/** Locks the household's row until the transaction of `manager` ends, which serializes changes to its data. */
export async function lockHousehold(manager: EntityManager, householdId: string): Promise<void> {
  await manager.query('SELECT FROM households WHERE id = $1 FOR NO KEY UPDATE', [householdId]);
}

/**
 * Increments and returns the household's revision. The row stays locked until the transaction of
 * `manager` ends, so revisions commit in order, and listeners are notified at the commit.
 */
export async function advanceRevision(manager: EntityManager, householdId: string): Promise<number> {
  const [row] = await runPreparedQuery<{ revision: number }>(
    manager,
    `WITH updated AS (UPDATE households SET revision = revision + 1 WHERE id = $1 RETURNING id, revision)
     SELECT revision, pg_notify($2, id::text) FROM updated`,
    [householdId, HOUSEHOLD_CHANGES_CHANNEL],
  );
  if (!row) throw createHouseholdRequiredError();
  return row.revision;
}
