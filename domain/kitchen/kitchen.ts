import { COLLECTION_NAMES, type CollectionName, type KitchenRows } from './rows';

/** Everything that a household shares, as rows by id. An unchanged row or collection keeps its identity. */
export type Kitchen = { readonly [Name in CollectionName]: ReadonlyMap<string, KitchenRows[Name]> };

export type KitchenRowLists = { [Name in CollectionName]: KitchenRows[Name][] };

export interface Deletion {
  collection: CollectionName;
  id: string;
}

export interface KitchenChanges extends KitchenRowLists {
  deletions: Deletion[];
}

/** Builds an object with one property per collection. The caller's `Result` type relates each key to its value. */
export function mapCollections<Result extends Record<CollectionName, unknown>>(
  getValue: (name: CollectionName) => unknown,
): Result {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getValue(name)])) as Result;
}

export function createKitchen(rowLists: Partial<KitchenRowLists> = {}): Kitchen {
  return mapCollections<Kitchen>((name) => new Map(rowLists[name]?.map((row) => [row.id, row] as const)));
}

/** Applies deletions before rows, because a row that was deleted and then restored appears in both. */
export function applyKitchenChanges(kitchen: Kitchen, changes: KitchenChanges): Kitchen {
  return mapCollections<Kitchen>((name) => {
    const deletions = changes.deletions.filter((deletion) => deletion.collection === name);
    if (deletions.length === 0 && changes[name].length === 0) return kitchen[name];

    const rows = new Map<string, KitchenRows[CollectionName]>(kitchen[name]);
    deletions.forEach(({ id }) => rows.delete(id));
    changes[name].forEach((row) => rows.set(row.id, row));
    return rows;
  });
}

/** Returns the changes that turn `before` into `after`. Rows are compared by identity. */
export function diffKitchens(before: Kitchen, after: Kitchen): KitchenChanges {
  const rowLists = mapCollections<KitchenRowLists>((name) =>
    before[name] === after[name]
      ? []
      : [...after[name].values()].filter((row) => before[name].get(row.id) !== row),
  );
  const deletions = COLLECTION_NAMES.filter((name) => before[name] !== after[name]).flatMap((collection) =>
    [...before[collection].keys()]
      .filter((id) => !after[collection].has(id))
      .map((id) => ({ collection, id })),
  );
  return { ...rowLists, deletions };
}
