import { getWeekStart, type CalendarDate } from '../dates';
import { toMemberId, type KitchenDraft } from './draft';
import type {
  CreateOperation,
  NewPlanFields,
  OperationResult,
  PatchOperation,
  PlanFields,
  PlanOperation,
  RestoreOperation,
  RetractOperation,
  StoredFields,
  UpdateOperation,
} from './operations';
import { findPatchedRow, patchFields } from './patches';
import { assertRecipeExists } from './recipeOperations';
import { MutationRefusedError } from './refusal';
import type { KeySelector } from './rowIndex';
import type { PlanEntry } from './rows';

const MAX_DEFAULT_SERVINGS = 8;
const NO_BASE_VERSION = 0;

const selectDate: KeySelector<PlanEntry> = (entry) => [entry.date];

export function getDefaultServings(memberCount: number): number {
  return Math.min(Math.max(memberCount, 1), MAX_DEFAULT_SERVINGS);
}

export function isInPastWeek(date: CalendarDate, today: CalendarDate): boolean {
  return date < getWeekStart(today);
}

/** `operations` are all those of the mutation. */
export function applyPlanOperation(
  draft: KitchenDraft,
  operation: PlanOperation,
  operations: PlanOperation[],
): OperationResult {
  switch (operation.type) {
    case 'create':
      return addPlanEntry(draft, operation);
    case 'update':
      return updatePlanEntry(draft, operation);
    case 'delete':
      return deletePlanEntry(draft, operation.id);
    case 'patch':
      return patchPlanEntry(draft, operation, operations);
    case 'retract':
      return retractPlanEntry(draft, operation);
    case 'restore':
      return restorePlanEntry(draft, operation);
  }
}

function assertEditable({ context }: KitchenDraft, date: CalendarDate): void {
  if (isInPastWeek(date, context.today)) {
    throw new MutationRefusedError(
      'past_week_read_only',
      `date ${date} is before the week of ${context.today}`,
    );
  }
}

function findOccupant(draft: KitchenDraft, { id, date, slot }: Pick<PlanEntry, 'id' | 'date' | 'slot'>) {
  return draft.plan.listByKey(selectDate, date).find((entry) => entry.slot === slot && entry.id !== id);
}

function addPlanEntry(draft: KitchenDraft, { id, fields }: CreateOperation<NewPlanFields>): OperationResult {
  const duplicate = draft.plan.findRow(id);
  if (duplicate) return { id: duplicate.id };

  const { date, slot, recipeId } = fields;
  assertEditable(draft, date);
  assertRecipeExists(draft, recipeId);
  const meal = {
    recipeId,
    servings: fields.servings ?? getDefaultServings(draft.context.memberNames.size),
    cooked: fields.cooked ?? false,
    createdBy: draft.context.userId,
  };

  const occupant = findOccupant(draft, { id, date, slot });
  if (!occupant) return { id: draft.plan.put(id, { date, slot, ...meal }).id };
  if (!fields.onlyIfEmpty) draft.plan.merge(occupant, id, meal);
  return draft.plan.describeOverwrite(occupant, NO_BASE_VERSION);
}

/** Moving a meal to an occupied slot swaps the two meals. */
function updatePlanEntry(draft: KitchenDraft, operation: UpdateOperation<PlanFields>): OperationResult {
  const entry = draft.plan.requireRow(operation.id);
  const updated = draft.plan.update(entry, operation.fields);
  assertEditable(draft, entry.date);
  assertEditable(draft, updated.date);
  if (updated.recipeId !== entry.recipeId) assertRecipeExists(draft, updated.recipeId);

  const occupant = findOccupant(draft, updated);
  if (occupant) draft.plan.update(occupant, { date: entry.date, slot: entry.slot });
  return draft.plan.describeOverwrite(entry, operation.baseVersion);
}

function deletePlanEntry(draft: KitchenDraft, id: string): OperationResult {
  const entry = draft.plan.findRow(id);
  if (entry) assertEditable(draft, entry.date);
  return draft.plan.delete(id);
}

/** The meal moves only from the slot of `from`, and only to a slot that is empty or that `operations` vacate. */
function patchPlanEntry(
  draft: KitchenDraft,
  operation: PatchOperation<PlanEntry>,
  operations: PlanOperation[],
): OperationResult {
  const entry = findPatchedRow(draft.plan, operation);
  if (!entry) return { id: operation.id };

  const fields = patchFields(entry, operation);
  const { date, slot } = { ...entry, ...operation.from };
  const occupant = findOccupant(draft, { id: entry.id, ...fields });
  const isMovable =
    date === entry.date &&
    slot === entry.slot &&
    (!occupant || operations.some(({ id }) => id === occupant.id));
  return writePlanEntry(draft, entry, isMovable ? fields : { ...fields, date: entry.date, slot: entry.slot });
}

/** A meal that has been replaced since is kept. One that replaced another gives way to the meal of `to`. */
function retractPlanEntry(draft: KitchenDraft, operation: RetractOperation<PlanEntry>): OperationResult {
  const { id, from, to } = operation;
  const entry = draft.plan.findRow(id);
  if (!entry || (from.recipeId ?? entry.recipeId) !== entry.recipeId) return { id };

  const hasEarlierMeal = entry.id !== id && (from.recipeId === undefined || to.recipeId !== undefined);
  return hasEarlierMeal
    ? writePlanEntry(draft, entry, patchFields(entry, operation))
    : deletePlanEntry(draft, id);
}

function writePlanEntry(
  draft: KitchenDraft,
  entry: PlanEntry,
  fields: StoredFields<PlanEntry>,
): OperationResult {
  const checkedFields = { ...fields, createdBy: toMemberId(draft, fields.createdBy) };
  return updatePlanEntry(draft, {
    type: 'update',
    id: entry.id,
    baseVersion: entry.version,
    fields: checkedFields,
  });
}

function restorePlanEntry(draft: KitchenDraft, operation: RestoreOperation<PlanEntry>): OperationResult {
  const { id, fields, onlyIfAbsent } = operation;
  const current = draft.plan.findRow(id);
  const occupant = findOccupant(draft, { id: current?.id ?? id, ...fields });
  if (onlyIfAbsent && (current || occupant)) return { id };

  if (current) assertEditable(draft, current.date);
  assertEditable(draft, fields.date);
  assertRecipeExists(draft, fields.recipeId);

  if (occupant && current) draft.plan.update(occupant, { date: current.date, slot: current.slot });
  else if (occupant) draft.plan.delete(occupant.id);
  draft.plan.put(id, { ...fields, createdBy: toMemberId(draft, fields.createdBy) });
  return { id };
}
