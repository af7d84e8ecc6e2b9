import type { EntityManager } from 'typeorm';
import { NIL as NIL_UUID } from 'uuid';
import { COLLECTION_NAMES, mapCollections, type KitchenChanges, type KitchenRowLists } from '../../../domain';
import { createHouseholdRequiredError, hasMember } from '../households/access';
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

const CHANGES_SQL = `
  WITH household AS MATERIALIZED (${CURSOR_SQL})
  SELECT revision, since = 0 AS "isFullSnapshot",
    ${COLLECTION_NAMES.map((collection) => buildRowListSql(collection, 'revision > since')).join(', ')},
    (SELECT coalesce(json_agg(json_build_object('collection', collection, 'id', id)), '[]')
     FROM tombstones WHERE "householdId" = $1 AND since > 0 AND revision > since) AS deletions,
    ARRAY(SELECT "mutationId"::text FROM mutation_records WHERE "householdId" = $1 AND revision > since
          ORDER BY revision DESC LIMIT ${MAX_APPLIED_MUTATION_ID_COUNT}) AS "appliedMutationIds"
  FROM household`;

/** Returns the changes after the revision `since`, and waits up to `waitMs` if there are none yet. */
export async function pollChanges(
  manager: EntityManager,
  listener: ChangeListener,
  member: Author,
  { waitMs, ...cursor }: Cursor & { waitMs: number },
): Promise<Changes> {
  const subscription = await listener.subscribe(member.householdId);
  try {
    const [position] = await manager.query<{ revision: number; since: number }[]>(
      CURSOR_SQL,
      toParameters(member, cursor),
    );
    const isCurrent = position !== undefined && position.since === position.revision;
    const hasChanged = !isCurrent || (await subscription.wait(waitMs));
    return hasChanged ? await readChanges(manager, member, cursor) : createEmptyChanges(cursor.since);
  } finally {
    subscription.unsubscribe();
  }
}

function toParameters({ householdId }: Author, { since, lastMutationId }: Cursor): unknown[] {
  return [householdId, since, lastMutationId ?? null];
}

async function readChanges(manager: EntityManager, member: Author, cursor: Cursor): Promise<Changes> {
  const [changes] = await manager.query<Changes[]>(CHANGES_SQL, toParameters(member, cursor));
  // Membership is checked after the rows are read, so a removed member never receives a later change.
  const household = await readHousehold(manager, member.householdId);
  if (!changes || !hasMember(household, member.id)) throw createHouseholdRequiredError();
  return { ...changes, household };
}

function createEmptyChanges(revision: number): Changes {
  const rowLists = mapCollections<KitchenRowLists>(() => []);
  return { revision, isFullSnapshot: false, appliedMutationIds: [], deletions: [], ...rowLists };
}
