import type { Kitchen } from './kitchen';
import type { Mutation, PatchOperation, RestoreOperation, RetractOperation, RowChange } from './operations';
import { toStoredFields } from './patches';
import { createRefunds, type IdentifiedMutation } from './refunds';
import {
  createRetraction,
  getListRemoval,
  getPantryRemoval,
  getPlanRemoval,
  type RemovalGetter,
} from './retractions';
import type { Row } from './rows';

/** A value before the undone mutation and directly after it. */
interface States<Value> {
  before: Value;
  after: Value;
}

type UndoOperation<UndoneRow extends Row> =
  PatchOperation<UndoneRow> | RetractOperation<UndoneRow> | RestoreOperation<UndoneRow>;

/** A value of one of these fields means nothing without the other's. */
const PAIRED_FIELDS = new Map([
  ['quantity', 'unit'],
  ['unit', 'quantity'],
  ['date', 'slot'],
  ['slot', 'date'],
]);

/**
 * Returns the mutations that revert what `undone` changed in the pantry, list and plan. They are relative,
 * so they keep every other change, including those that this device has not received.
 */
export function createUndoMutations(
  undone: IdentifiedMutation[],
  { before, after }: States<Kitchen>,
): Mutation[] {
  const undoneOperations = undone.flatMap<Mutation['operations'][number]>(
    ({ mutation }) => mutation.operations,
  );
  const subtractedIds = new Set(
    undoneOperations.flatMap(({ type, id }) => {
      if (type === 'contribute') return [...before.list.keys()];
      return type === 'retract' ? [id] : [];
    }),
  );
  const pantry = { before: before.pantry, after: after.pantry };
  const list = { before: before.list, after: after.list };
  const plan = { before: before.plan, after: after.plan };

  const refunds = undone.flatMap((mutation) => createRefunds(mutation, before.pantry));
  const refundedIds = new Set(refunds.map(({ id }) => id));
  const otherPantryOperations = createUndoOperations(pantry, getPantryRemoval, subtractedIds).filter(
    ({ id }) => !refundedIds.has(id),
  );

  const mutations: Mutation[] = [
    { collection: 'pantry', operations: [...refunds, ...otherPantryOperations] },
    { collection: 'list', operations: createUndoOperations(list, getListRemoval, subtractedIds) },
    { collection: 'plan', operations: createUndoOperations(plan, getPlanRemoval, subtractedIds) },
  ];
  return mutations.filter(({ operations }) => operations.length > 0);
}

function createUndoOperations<UndoneRow extends Row>(
  { before, after }: States<ReadonlyMap<string, UndoneRow>>,
  getRemoval: RemovalGetter<UndoneRow>,
  subtractedIds: ReadonlySet<string>,
): UndoOperation<UndoneRow>[] {
  const operations: UndoOperation<UndoneRow>[] = [];
  for (const afterRow of after.values()) {
    const beforeRow = before.get(afterRow.id);
    if (!beforeRow) operations.push(createRetraction(afterRow, getRemoval));
    else if (beforeRow !== afterRow) operations.push(revertUpdate({ before: beforeRow, after: afterRow }));
  }

  for (const deleted of [...before.values()].filter(({ id }) => !after.has(id))) {
    const { id, version } = deleted;
    const isSubtracted = subtractedIds.has(id);
    // After a subtraction the server may have another member's part of the row, under this id or another.
    if (isSubtracted) {
      const { from, to } = getRemoval(deleted);
      operations.push({ type: 'patch', id, from: to, to: from, unlessVersion: version });
    }
    const fields = toStoredFields(deleted);
    operations.push({ type: 'restore', id, fields, onlyIfAbsent: true, canMerge: isSubtracted });
  }
  return operations;
}

function revertUpdate<UndoneRow extends Row>({ before, after }: States<UndoneRow>): UndoOperation<UndoneRow> {
  const change = diffRows(after, before);
  const [id, ...mergedIds] = after.mergedIds.filter((mergedId) => !before.mergedIds.includes(mergedId));
  // An addition is addressed by its own id, because the server may have merged it into another row or none.
  if (id !== undefined) return { type: 'retract', id, mergedIds, ...change };
  return { type: 'patch', id: before.id, ...change, unlessVersion: before.version };
}

function diffRows<ChangedRow extends Row>(from: ChangedRow, to: ChangedRow): RowChange<ChangedRow> {
  const isChanged = (name?: string) => from[name as keyof ChangedRow] !== to[name as keyof ChangedRow];
  const pickChanged = (row: ChangedRow) =>
    Object.fromEntries(
      Object.entries(toStoredFields(row)).filter(([name]) => [name, PAIRED_FIELDS.get(name)].some(isChanged)),
    );
  return { from: pickChanged(from), to: pickChanged(to) } as RowChange<ChangedRow>;
}
