import type { EntityManager } from 'typeorm';
import { COLLECTION_NAMES, mapCollections, type KitchenChanges, type KitchenRowLists } from '../../../domain';
import { createHouseholdRequiredError } from '../households/access';
import { readHousehold } from '../households/readHousehold';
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

// A cursor that is older than the retained tombstones, or ahead of a restored database, starts again from 0.
const CHANGES_SQL = `
  SELECT revision, since = 0 AS "isFullSnapshot",
    ${COLLECTION_NAMES.map((collection) => buildRowListSql(collection, 'revision > since')).join(', ')},
    (SELECT coalesce(json_agg(json_build_object('collection', collection, 'id', id)), '[]')
     FROM tombstones WHERE "householdId" = $1 AND since > 0 AND revision > since) AS deletions,
    ARRAY(SELECT "mutationId"::text FROM mutation_records WHERE "householdId" = $1 AND revision > since
          ORDER BY revision DESC LIMIT ${MAX_APPLIED_MUTATION_ID_COUNT}) AS "appliedMutationIds"
  FROM (
    SELECT revision, CASE WHEN $2::bigint BETWEEN "oldestCursor" AND revision THEN $2::bigint ELSE 0 END AS since
    FROM households WHERE id = $1
  ) household`;

/** Returns the changes after the revision `since`, and waits up to `waitMs` if there are none yet. */
export async function pollChanges(
  manager: EntityManager,
  listener: ChangeListener,
  member: Author,
  { since, waitMs }: { since: number; waitMs: number },
): Promise<Changes> {
  const subscription = await listener.subscribe(member.householdId);
  try {
    const [household] = await manager.query<{ revision: number }[]>(
      'SELECT revision FROM households WHERE id = $1',
      [member.householdId],
    );
    const hasChanged = household?.revision !== since || (await subscription.wait(waitMs));
    return hasChanged ? await readChanges(manager, member, since) : createEmptyChanges(since);
  } finally {
    subscription.unsubscribe();
  }
}

async function readChanges(manager: EntityManager, member: Author, since: number): Promise<Changes> {
  const [changes] = await manager.query<Changes[]>(CHANGES_SQL, [member.householdId, since]);
  // Membership is checked after the rows are read, so a removed member never receives a later change.
  const household = await readHousehold(manager, member.householdId);
  if (!changes || !household.members.some(({ id }) => id === member.id)) throw createHouseholdRequiredError();
  return { ...changes, household };
}

function createEmptyChanges(revision: number): Changes {
  const rowLists = mapCollections<KitchenRowLists>(() => []);
  return { revision, isFullSnapshot: false, appliedMutationIds: [], deletions: [], ...rowLists };
}
