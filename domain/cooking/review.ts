import { isInPastWeek, type PlanEntry } from '../kitchen';
import type { CalendarDate } from '../dates';
import { roundQuantity, type Unit } from '../quantities';
import type { Deduction, StockItem } from '../recipes';

/** The precision of a proposed deduction. Densities and piece weights do not justify a finer one. */
const DEDUCTION_STEPS: Record<Unit, number> = { pcs: 0.05, pack: 0.05, g: 1, ml: 1, kg: 0.001, l: 0.001 };

/** Returns what is left of the item after `deduction` is rounded down, or null if the user has to say. */
export function proposeRemainingQuantity({ item, quantity, remainingQuantity }: Deduction<StockItem>) {
  if (quantity === null || remainingQuantity === 0) return remainingQuantity;
  const step = DEDUCTION_STEPS[item.unit];
  const roundedQuantity = Math.floor(roundQuantity(quantity / step)) * step;
  return roundedQuantity > 0 ? roundQuantity(item.quantity - roundedQuantity) : remainingQuantity;
}

/**
 * Returns the plan entry that cooking `recipeId` completes: the entry `planEntryId`, or without one, today's
 * entry for the recipe. An entry that is cooked, read-only or now holds another recipe is never returned.
 */
export function findEntryToMarkCooked(
  entries: readonly PlanEntry[],
  { recipeId, planEntryId }: { recipeId: string; planEntryId?: string },
  today: CalendarDate,
): PlanEntry | undefined {
  return entries
    .filter((entry) => entry.recipeId === recipeId && !entry.cooked && !isInPastWeek(entry.date, today))
    .find((entry) => (planEntryId ? entry.id === planEntryId : entry.date === today));
}
