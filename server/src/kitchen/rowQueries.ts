import { In, type EntityManager } from 'typeorm';
import {
  COLLECTION_NAMES,
  createKitchen,
  type CollectionName,
  type Kitchen,
  type KitchenChanges,
  type KitchenRowLists,
} from '../../../domain';
import { COLLECTION_ENTITIES, TombstoneEntity } from './entities';

/** Which rows of each collection to read: all, or those that have one of the ids or absorbed it in a merge. */
export type RowSelection = Partial<Record<CollectionName, 'all' | string[]>>;

/**
 * Returns an SQL expression for the JSON array of the rows of `collection` that satisfy `condition`, in the
 * household `$1`. Several of them in one statement read one consistent snapshot in one round trip.
 */
export function buildRowListSql(collection: CollectionName, condition: string): string {
  const { tableName, columns } = COLLECTION_ENTITIES[collection].options;
  const columnList = Object.keys(columns)
    .filter((column) => column !== 'householdId' && column !== 'revision')
    .map((column) => `"${column}"`)
    .join(', ');
  return `(SELECT coalesce(json_agg(selected), '[]') FROM (
    SELECT ${columnList} FROM ${tableName} WHERE "householdId" = $1 AND ${condition}
  ) selected) AS "${collection}"`;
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
    return buildRowListSql(collection, `(id = ANY(${ids}) OR "mergedIds" && ${ids})`);
  });
  const [rowLists] = await manager.query<Partial<KitchenRowLists>[]>(
    `SELECT ${expressions.join(', ')}`,
    parameters,
  );
  return createKitchen(rowLists);
}

/** Stores `changes`, stamping every row and tombstone with `revision`. */
export async function writeKitchenChanges(
  manager: EntityManager,
  { householdId, revision }: { householdId: string; revision: number },
  changes: KitchenChanges,
): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    const entity = COLLECTION_ENTITIES[collection];
    const deletions = changes.deletions.filter((deletion) => deletion.collection === collection);
    if (deletions.length > 0) {
      await manager.delete(entity, { householdId, id: In(deletions.map(({ id }) => id)) });
      const tombstones = deletions.map((deletion) => ({
        ...deletion,
        householdId,
        revision,
        deletedAt: new Date(),
      }));
      await manager.upsert(TombstoneEntity, tombstones, ['householdId', 'collection', 'id']);
    }
    if (changes[collection].length > 0) {
      const rows = changes[collection].map((row) => ({ ...row, householdId, revision }));
      await manager.upsert(entity, rows, ['householdId', 'id']);
    }
  }
}
