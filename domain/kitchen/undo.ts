import type { Kitchen } from './kitchen';
import type { DeleteOperation, Mutation, RestoreOperation } from './operations';
import type { Row } from './rows';

/** Returns the mutations that revert the pantry, list and plan of `after` to those of `before`. */
export function createUndoMutations(before: Kitchen, after: Kitchen): Mutation[] {
  const mutations: Mutation[] = [
    { collection: 'pantry', operations: createUndoOperations(before.pantry, after.pantry) },
    { collection: 'list', operations: createUndoOperations(before.list, after.list) },
    { collection: 'plan', operations: createUndoOperations(before.plan, after.plan) },
  ];
  return mutations.filter(({ operations }) => operations.length > 0);
}

function createUndoOperations<UndoneRow extends Row>(
  before: ReadonlyMap<string, UndoneRow>,
  after: ReadonlyMap<string, UndoneRow>,
): (DeleteOperation | RestoreOperation<UndoneRow>)[] {
  const createdIds = [...after.keys()].filter((id) => !before.has(id));
  const overwrittenRows = [...before.values()].filter((row) => after.get(row.id) !== row);
  return [
    ...createdIds.map((id) => ({ type: 'delete' as const, id })),
    ...overwrittenRows.map(toRestoreOperation),
  ];
}

function toRestoreOperation<UndoneRow extends Row>(row: UndoneRow & { normalizedName?: string }) {
  const { id, version, updatedAt, updatedBy, mergedIds, normalizedName, ...fields } = row;
  return { type: 'restore', id, fields } as RestoreOperation<UndoneRow>;
}
