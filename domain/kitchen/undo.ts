import { roundQuantity } from '../quantities';
import { serializeContributions } from './contributions';
import type { Kitchen } from './kitchen';
import { getQuantityIn, NO_AMOUNT, type OptionalAmount } from './listAmounts';
import type { DeleteOperation, Mutation, RestoreOperation } from './operations';
import type { Contribution, ListItem, PantryItem, PlanEntry, Row } from './rows';

/** A value before the undone mutation, directly after it, and now. */
interface States<Value> {
  before: Value;
  after: Value;
  current: Value;
}

interface UndoRules<UndoneRow> {
  /** Returns what remains of `current` without the creation of `created`, or null if nothing does. */
  revertCreation(created: UndoneRow, current: UndoneRow): UndoneRow | null;
  revertUpdate(states: States<UndoneRow>): UndoneRow;
}

const PANTRY_RULES: UndoRules<PantryItem> = {
  revertCreation: (created, current) =>
    isMerged(created, current)
      ? { ...current, ...subtractChange({ before: NO_AMOUNT, after: created, current }) }
      : null,
  revertUpdate: (states) => ({ ...revertFields(states), ...revertAmount(states) }),
};

const LIST_RULES: UndoRules<ListItem> = {
  revertCreation: (created, current) =>
    isMerged(created, current)
      ? {
          ...current,
          ...subtractChange({ before: NO_AMOUNT, after: created, current }),
          contributions: excludeContributions(current.contributions, created.contributions),
        }
      : null,
  revertUpdate: (states) => ({
    ...revertFields(states),
    ...revertAmount(states),
    contributions: revertContributions(states),
  }),
};

const PLAN_RULES: UndoRules<PlanEntry> = {
  revertCreation: (created, current) => (current.recipeId === created.recipeId ? null : current),
  revertUpdate: revertFields,
};

/**
 * Returns the mutations that take the change from `before` to `after` out of the pantry, list and plan of
 * `current`. Whatever has been added, edited or deleted since `after` is kept.
 */
export function createUndoMutations({ before, after, current }: States<Kitchen>): Mutation[] {
  const pantry = { before: before.pantry, after: after.pantry, current: current.pantry };
  const list = { before: before.list, after: after.list, current: current.list };
  const plan = { before: before.plan, after: after.plan, current: current.plan };

  const laterMeals = [...plan.current.values()].filter(({ id }) => !plan.after.has(id));
  const planOperations = createUndoOperations(plan, PLAN_RULES).filter(
    (operation) => operation.type === 'delete' || !isSlotOccupied(laterMeals, operation),
  );
  const mutations: Mutation[] = [
    { collection: 'pantry', operations: createUndoOperations(pantry, PANTRY_RULES) },
    { collection: 'list', operations: createUndoOperations(list, LIST_RULES) },
    { collection: 'plan', operations: planOperations },
  ];
  return mutations.filter(({ operations }) => operations.length > 0);
}

function createUndoOperations<UndoneRow extends Row>(
  { before, after, current }: States<ReadonlyMap<string, UndoneRow>>,
  rules: UndoRules<UndoneRow>,
): (DeleteOperation | RestoreOperation<UndoneRow>)[] {
  const rowsByMergedId = new Map(
    [...current.values()].flatMap((row) => row.mergedIds.map((id) => [id, row])),
  );
  const operations: (DeleteOperation | RestoreOperation<UndoneRow>)[] = [];

  for (const created of [...after.values()].filter(({ id }) => !before.has(id))) {
    const currentRow = current.get(created.id) ?? rowsByMergedId.get(created.id);
    if (!currentRow) continue;
    const remainder = rules.revertCreation(created, currentRow);
    operations.push(remainder ? toRestoreOperation(remainder) : { type: 'delete', id: currentRow.id });
  }

  for (const beforeRow of [...before.values()].filter((row) => after.get(row.id) !== row)) {
    const afterRow = after.get(beforeRow.id);
    const currentRow = current.get(beforeRow.id);
    if (!afterRow && !currentRow) operations.push(toRestoreOperation(beforeRow));
    // An unchanged version means that the server refused or skipped the write.
    if (afterRow && currentRow && currentRow.version !== beforeRow.version) {
      const reverted = rules.revertUpdate({ before: beforeRow, after: afterRow, current: currentRow });
      operations.push(toRestoreOperation(reverted));
    }
  }
  return operations;
}

/** True if `created` has merged into another row, or another row into it. */
function isMerged(created: Row, current: Row): boolean {
  return current.id !== created.id || current.mergedIds.length > created.mergedIds.length;
}

function isSlotOccupied(meals: PlanEntry[], { fields }: RestoreOperation<PlanEntry>): boolean {
  return meals.some(({ date, slot }) => date === fields.date && slot === fields.slot);
}

/** Reverts each field that still has its value of `after`. */
function revertFields<UndoneRow extends Row>({ before, after, current }: States<UndoneRow>): UndoneRow {
  const reverted = { ...current };
  for (const name of Object.keys(before) as (keyof UndoneRow)[]) {
    if (current[name] === after[name]) reverted[name] = before[name];
  }
  return reverted;
}

function revertAmount<Item extends OptionalAmount>(states: States<Item>): Pick<Item, 'quantity' | 'unit'> {
  const { before, after, current } = states;
  if (current.quantity === after.quantity && current.unit === after.unit) {
    return { quantity: before.quantity, unit: before.unit };
  }
  return { quantity: current.quantity, unit: current.unit, ...subtractChange(states) };
}

/** Returns the quantity of `current` without the change from `before` to `after`, or null unless it is positive. */
function subtractChange({ before, after, current }: States<OptionalAmount>): { quantity: number } | null {
  if (current.quantity === null || current.unit === null) return null;
  const change = getQuantityIn(current.unit, after) - getQuantityIn(current.unit, before);
  const quantity = roundQuantity(current.quantity - change);
  return quantity > 0 ? { quantity } : null;
}

function revertContributions({ before, after, current }: States<ListItem>): Contribution[] {
  const additions = excludeContributions(after.contributions, before.contributions);
  const removals = excludeContributions(before.contributions, after.contributions);
  return [...excludeContributions(current.contributions, [...additions, ...removals]), ...removals];
}

function excludeContributions(contributions: Contribution[], excluded: Contribution[]): Contribution[] {
  const excludedKeys = new Set(excluded.map((contribution) => serializeContributions([contribution])));
  return contributions.filter((contribution) => !excludedKeys.has(serializeContributions([contribution])));
}

function toRestoreOperation<UndoneRow extends Row>(row: UndoneRow & { normalizedName?: string }) {
  const { id, version, updatedAt, updatedBy, mergedIds, normalizedName, ...fields } = row;
  return { type: 'restore', id, fields } as RestoreOperation<UndoneRow>;
}
