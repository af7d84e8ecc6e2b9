import { getWeekStart, type CalendarDate } from '../dates';
import { toMemberId, type KitchenDraft } from './draft';
import type {
  CreateOperation,
  NewPlanFields,
  OperationResult,
  PlanFields,
  PlanOperation,
  RestoreOperation,
  UpdateOperation,
} from './operations';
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

export function applyPlanOperation(draft: KitchenDraft, operation: PlanOperation): OperationResult {
  switch (operation.type) {
    case 'create':
      return addPlanEntry(draft, operation);
    case 'update':
      return updatePlanEntry(draft, operation);
    case 'delete': {
      const entry = draft.plan.findRow(operation.id);
      if (entry) assertEditable(draft, entry.date);
      return draft.plan.delete(operation.id);
    }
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

function restorePlanEntry(draft: KitchenDraft, { id, fields }: RestoreOperation<PlanEntry>): OperationResult {
  const current = draft.plan.findRow(id);
  if (current) assertEditable(draft, current.date);
  assertEditable(draft, fields.date);
  assertRecipeExists(draft, fields.recipeId);

  const occupant = findOccupant(draft, { id: current?.id ?? id, ...fields });
  if (occupant && current) draft.plan.update(occupant, { date: current.date, slot: current.slot });
  else if (occupant) draft.plan.delete(occupant.id);
  draft.plan.put(id, { ...fields, createdBy: toMemberId(draft, fields.createdBy) });
  return { id };
}
