import type { EntityManager } from 'typeorm';
import { NIL as NIL_UUID } from 'uuid';
import { COLLECTION_NAMES, mapCollections, type KitchenChanges, type KitchenRowLists } from '../../../domain';
import { runPreparedQuery } from '../database/preparedQuery';
import { createHouseholdRequiredError } from '../households/access';
import { HOUSEHOLD_SQL } from '../households/readHousehold';
import type { Household } from '../households/schemas';
import type { ChangeListener } from './changeListener';
import type { Author } from './commitMutation';
import { buildRowListSql } from './rowQueries';

export interface Changes extends KitchenChanges {
  revision: number;
  isFullSnapshot: boolean;
  appliedMutationIds: string[];
  household?: Household;
}

/** A device has one mutation in flight, and learns of it from the response too, so the latest ids suffice. */
const MAX_APPLIED_MUTATION_ID_COUNT = 500;

export interface Cursor {
  since: number;
  /** The newest mutation that the device has received, or the nil UUID if there is none. */
  lastMutationId?: string;
}

// A cursor starts again from 0 if it is older than the retained tombstones, or if the database was restored
// from a backup that lacks it. A restored database reuses revisions, so the device must also agree on
// which mutation is the newest at its revision.
const CURSOR_SQL = `
  SELECT revision, CASE
    WHEN $2::bigint BETWEEN "oldestCursor" AND revision
      AND ($3::uuid IS NULL OR $3 = coalesce(
        (SELECT "mutationId" FROM mutation_records WHERE "householdId" = $1 AND revision <= $2
         ORDER BY revision DESC LIMIT 1),
        '${NIL_UUID}'))
    THEN $2::bigint ELSE 0 END AS since
  FROM households WHERE id = $1`;

// One statement reads the rows and the membership of the user `$4`, so a removed member receives no later change.
const CHANGES_SQL = `
  WITH effective_cursor AS MATERIALIZED (${CURSOR_SQL})
  SELECT row_to_json(changes)::text AS json FROM (
    SELECT revision, since = 0 AS "isFullSnapshot",
      (SELECT to_jsonb(household) - 'revision' FROM (${HOUSEHOLD_SQL}) household) AS household,
      ${COLLECTION_NAMES.map((collection) => buildRowListSql(collection, 'revision > since')).join(', ')},
      (SELECT coalesce(json_agg(json_build_object('collection', collection, 'id', id)), '[]')
       FROM tombstones WHERE "householdId" = $1 AND since > 0 AND revision > since) AS deletions,
      ARRAY(SELECT "mutationId" FROM mutation_records WHERE "householdId" = $1 AND revision > since
            ORDER BY revision DESC LIMIT ${MAX_APPLIED_MUTATION_ID_COUNT}) AS "appliedMutationIds"
    FROM effective_cursor WHERE EXISTS (SELECT FROM members WHERE "householdId" = $1 AND "userId" = $4)
  ) changes`;

/** Returns the JSON text of the `Changes` after the revision `since`, and waits up to `waitMs` if there are none. */
export async function pollChangesJson(
  manager: EntityManager,
  listener: ChangeListener,
  member: Author,
  { since, lastMutationId, waitMs }: Cursor & { waitMs: number },
): Promise<string> {
  const cursorValues = [member.householdId, since, lastMutationId ?? null];
  const subscription = await listener.subscribe(member.householdId);
  try {
    const [position] = await runPreparedQuery<{ revision: number; since: number }>(
      manager,
      CURSOR_SQL,
      cursorValues,
    );
    const isCurrent = position !== undefined && position.since === position.revision;
    if (isCurrent && !(await subscription.wait(waitMs))) return JSON.stringify(createEmptyChanges(since));
  } finally {
    subscription.unsubscribe();
  }

  const [changes] = await runPreparedQuery<{ json: string }>(manager, CHANGES_SQL, [
    ...cursorValues,
    member.id,
  ]);
  if (!changes) throw createHouseholdRequiredError();
  return changes.json;
}

function createEmptyChanges(revision: number): Changes {
  const rowLists = mapCollections<KitchenRowLists>(() => []);
  return { revision, isFullSnapshot: false, appliedMutationIds: [], deletions: [], ...rowLists };
}
