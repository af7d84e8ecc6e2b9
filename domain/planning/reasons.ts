import { findFood } from '../catalog';
import { compareByExpiry } from '../recipes';
import { createPlanningContext, type PlanningContext, type PlanningRequest } from './planningContext';
import type { PlanSlot } from './slots';
import { simulateMeals } from './stockSimulation';

export type PickReason =
  /** The meal is the first to use these soon-expiring pantry items, soonest first. */
  | { kind: 'expiring'; itemNames: string[] }
  | { kind: 'stocked' }
  | { kind: 'saved' }
  /** The meal needs something that is bought for `otherMeal` too. */
  | { kind: 'shared'; ingredientName: string; otherMeal: PlanSlot }
  | { kind: 'pantry'; itemNames: string[] }
  | { kind: 'variety' };

export interface ExplainedMeal extends PlanSlot {
  reason: PickReason;
}

type SuppliedMeal = ReturnType<typeof simulateMeals>['suppliedMeals'][number];

/** Returns the strongest reason for each upcoming meal of `request.meals`, up to the end of the week. */
export function explainMeals(request: PlanningRequest): ExplainedMeal[] {
  const context = createPlanningContext(request);
  const { suppliedMeals } = simulateMeals(context.plannedMeals.filter(({ isUpcoming }) => isUpcoming));
  return suppliedMeals.map((supplied) => {
    const { date, slot } = supplied.meal;
    const otherMeals = suppliedMeals.filter(
      (other) => other !== supplied && other.meal.date >= request.weekStart,
    );
    return { date, slot, reason: findReason(context, supplied, otherMeals) };
  });
}

function findReason(
  context: PlanningContext,
  { meal, supply, firstUsedItems }: SuppliedMeal,
  otherMeals: readonly SuppliedMeal[],
): PickReason {
  const expiringItems = firstUsedItems.filter((item) => context.getItemsExpiringFrom(meal.date).has(item));
  if (expiringItems.length > 0) {
    return { kind: 'expiring', itemNames: expiringItems.sort(compareByExpiry).map(({ name }) => name) };
  }
  if (supply.purchases.length === 0) return { kind: 'stocked' };
  if (context.savedRecipeIds.has(meal.profile.recipe.id)) return { kind: 'saved' };

  const itemNames = [...new Set(supply.draws.map(({ item }) => item.name))].filter(isWorthNaming);
  if (itemNames.length > 1) return { kind: 'pantry', itemNames };

  for (const { name, foodKey } of supply.purchases.filter((purchase) => isWorthNaming(purchase.name))) {
    const other = otherMeals.find((candidate) =>
      candidate.supply.purchases.some((purchase) => purchase.foodKey === foodKey),
    )?.meal;
    if (other)
      return { kind: 'shared', ingredientName: name, otherMeal: { date: other.date, slot: other.slot } };
  }
  return itemNames.length > 0 ? { kind: 'pantry', itemNames } : { kind: 'variety' };
}

function isWorthNaming(name: string): boolean {
  return findFood(name)?.category !== 'spices';
}
