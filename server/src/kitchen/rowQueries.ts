import type { EntityManager } from 'typeorm';
import {
  COLLECTION_NAMES,
  createKitchen,
  type CollectionName,
  type Kitchen,
  type KitchenChanges,
  type KitchenRowLists,
  type Row,
} from '../../../domain';
import { runPreparedQuery } from '../database/preparedQuery';
import { buildIsoTimestampSql } from '../database/timestamps';
import { COLLECTION_ENTITIES } from './entities';

/** Which rows of each collection to read: all, or those that have one of the ids or absorbed it in a merge. */
export type RowSelection = Partial<Record<CollectionName, 'all' | string[]>>;

interface Stamp {
  householdId: string;
  revision: number;
}

// Devices compare timestamps as strings.
const UPDATED_AT_SQL = `${buildIsoTimestampSql('updatedAt')} AS "updatedAt"`;

/** The rows of the other collections never merge, so the primary key alone finds them. */
const MERGING_COLLECTIONS = new Set<CollectionName>(['pantry', 'list', 'plan']);

function describeTable(collection: CollectionName) {
  const { tableName, columns } = COLLECTION_ENTITIES[collection].options;
  const rowColumns = Object.keys(columns)
    .filter((column) => column !== 'householdId' && column !== 'revision')
    .map((column) => `"${column}"`);
  const selectList = rowColumns.map((column) => (column === '"updatedAt"' ? UPDATED_AT_SQL : column));
  return { tableName, rowColumns, selectList };
}

/**
 * Returns an SQL expression for the JSON array of the rows of `collection` that satisfy `condition`, in the
 * household `$1`. Several of them in one statement read one consistent snapshot in one round trip.
 */
export function buildRowListSql(collection: CollectionName, condition: string): string {
  const { tableName, selectList } = describeTable(collection);
  return `(SELECT coalesce(json_agg(selected), '[]') FROM (
    SELECT ${selectList.join(', ')} FROM ${tableName} WHERE "householdId" = $1 AND ${condition}
  ) selected) AS "${collection}"`;
}

/** Returns the JSON text of an array of every row of `collection`, each with its `householdId`. */
export async function readCollectionJson(
  manager: EntityManager,
  householdId: string,
  collection: CollectionName,
): Promise<string> {
  const { tableName, selectList } = describeTable(collection);
  const [row] = await runPreparedQuery<{ json: string | null }>(
    manager,
    `SELECT json_agg(selected)::text AS json
     FROM (SELECT "householdId", ${selectList.join(', ')} FROM ${tableName} WHERE "householdId" = $1) selected`,
    [householdId],
  );
  return row?.json ?? '[]';
}

/** Reads the selected rows of a household. The other collections of the result are empty. */
export async function readKitchen(
  manager: EntityManager,
  householdId: string,
  selection: RowSelection,
): Promise<Kitchen> {
  const parameters: unknown[] = [householdId];
  const expressions = COLLECTION_NAMES.flatMap((collection) => {
    const selected = selection[collection];
    if (selected === undefined) return [];
    if (selected === 'all') return buildRowListSql(collection, 'true');
    const ids = `$${parameters.push(selected)}::text[]`;
    const mergeCondition = MERGING_COLLECTIONS.has(collection) ? `OR "mergedIds" && ${ids}` : '';
    return buildRowListSql(collection, `(id = ANY(${ids}) ${mergeCondition})`);
  });
  const [rowLists] = await runPreparedQuery<Partial<KitchenRowLists>>(
    manager,
    `SELECT ${expressions.join(', ')}`,
    parameters,
  );
  return createKitchen(rowLists);
}

/** Stores `changes`, stamping every row and tombstone with `revision`. */
export async function writeKitchenChanges(
  manager: EntityManager,
  stamp: Stamp,
  changes: KitchenChanges,
): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    const deletedIds = changes.deletions
      .filter((deletion) => deletion.collection === collection)
      .map(({ id }) => id);
    if (deletedIds.length > 0) await deleteRows(manager, stamp, collection, deletedIds);
    if (changes[collection].length > 0) await upsertRows(manager, stamp, collection, changes[collection]);
  }
}

async function deleteRows(
  manager: EntityManager,
  { householdId, revision }: Stamp,
  collection: CollectionName,
  ids: string[],
): Promise<void> {
  await runPreparedQuery(
    manager,
    `WITH deleted AS (
       DELETE FROM ${describeTable(collection).tableName} WHERE "householdId" = $1 AND id = ANY($4) RETURNING id
     )
     INSERT INTO tombstones ("householdId", revision, collection, id, "deletedAt")
     SELECT $1, $2, $3, id, now() FROM deleted
     ON CONFLICT ("householdId", collection, id) DO UPDATE SET revision = $2, "deletedAt" = now()`,
    [householdId, revision, collection, ids],
  );
}

/** The rows are one JSON parameter: a statement takes at most 65,535, fewer than a large mutation has values. */
async function upsertRows(
  manager: EntityManager,
  { householdId, revision }: Stamp,
  collection: CollectionName,
  rows: Row[],
): Promise<void> {
  const { tableName, rowColumns } = describeTable(collection);
  const columnList = rowColumns.join(', ');
  const assignments = rowColumns.map((column) => `${column} = excluded.${column}`).join(', ');
  await runPreparedQuery(
    manager,
    `INSERT INTO ${tableName} ("householdId", revision, ${columnList})
     SELECT $1, $2, ${columnList} FROM jsonb_populate_recordset(NULL::${tableName}, $3)
     ON CONFLICT ("householdId", id) DO UPDATE SET revision = $2, ${assignments}`,
    [householdId, revision, JSON.stringify(rows)],
  );
}
