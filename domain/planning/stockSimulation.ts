import type { CalendarDate } from '../dates';
import { NEGLIGIBLE_SHARE, type StockItem } from '../recipes';
import type { ProfiledIngredient, RecipeProfile } from './recipeProfile';
import { compareSlots, type PlanSlot } from './slots';

export interface SimulatedMeal extends PlanSlot {
  profile: RecipeProfile;
  servings: number;
}

export interface MealSupply {
  /** The share of each pantry item that the meal takes; 0 if the amount cannot be converted. */
  draws: { item: StockItem; share: number }[];
  /** The ingredients that the remaining stock does not cover. */
  purchases: ProfiledIngredient[];
}

/** What a set of meals takes from the pantry and adds to the shopping. */
export interface StockUsage {
  sharesByItem: Map<StockItem, number>;
  purchasedFoodKeys: Set<string>;
}

/** Returns how the stock that `usage` leaves, and that has not expired by `date`, supplies one more meal. */
export function supplyMeal(
  usage: StockUsage,
  profile: RecipeProfile,
  servings: number,
  date: CalendarDate,
): MealSupply {
  const supply: MealSupply = { draws: [], purchases: [] };
  for (const ingredient of profile.ingredients) {
    let uncoveredShare = 1;
    for (const { item, sharePerServing } of ingredient.sources) {
      const remainingShare = 1 - (usage.sharesByItem.get(item) ?? 0);
      if (remainingShare < NEGLIGIBLE_SHARE || (item.expiresOn !== null && item.expiresOn < date)) continue;
      const requiredShare = (sharePerServing ?? 0) * servings * uncoveredShare;
      const share = Math.min(requiredShare, remainingShare);
      supply.draws.push({ item, share });
      uncoveredShare *= share === requiredShare ? 0 : 1 - share / requiredShare;
      if (uncoveredShare < NEGLIGIBLE_SHARE) break;
    }
    if (uncoveredShare >= NEGLIGIBLE_SHARE) supply.purchases.push(ingredient);
  }
  return supply;
}

/** Cooks `meals` in chronological order. Returns their total usage and each meal's supply, in that order. */
export function simulateMeals(meals: readonly SimulatedMeal[]) {
  const usage: StockUsage = { sharesByItem: new Map(), purchasedFoodKeys: new Set() };
  const suppliedMeals = [...meals].sort(compareSlots).map((meal) => {
    const supply = supplyMeal(usage, meal.profile, meal.servings, meal.date);
    const firstUsedItems = supply.draws
      .map(({ item }) => item)
      .filter((item) => !usage.sharesByItem.has(item));
    for (const { item, share } of supply.draws) {
      usage.sharesByItem.set(item, (usage.sharesByItem.get(item) ?? 0) + share);
    }
    for (const { foodKey } of supply.purchases) usage.purchasedFoodKeys.add(foodKey);
    return { meal, supply, firstUsedItems: [...new Set(firstUsedItems)] };
  });
  return { usage, suppliedMeals };
}
