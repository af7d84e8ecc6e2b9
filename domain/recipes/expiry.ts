import { createPantryIndex } from '../catalog';
import { countDaysBetween, type CalendarDate } from '../dates';
import { isReadyToCook, type MatchableRecipe, type RankedRecipe } from './ranking';

const RED_DAYS = 2;
const AMBER_DAYS = 5;

export type ExpiryLevel = 'expired' | 'today' | 'red' | 'amber' | 'fine';

export interface ExpiryAssessment {
  level: ExpiryLevel;
  /** Negative once expired. */
  daysLeft: number;
}

interface PerishableItem {
  name: string;
  quantity: number;
  expiresOn: CalendarDate | null;
}

export interface UseItUpSuggestion<RecipeType, Item> extends RankedRecipe<RecipeType> {
  /** The soon-expiring items that the recipe uses, soonest first. Never empty. */
  items: Item[];
}

export function assessExpiry(expiresOn: CalendarDate, today: CalendarDate): ExpiryAssessment {
  const daysLeft = countDaysBetween(today, expiresOn);
  if (daysLeft < 0) return { level: 'expired', daysLeft };
  if (daysLeft === 0) return { level: 'today', daysLeft };
  if (daysLeft <= RED_DAYS) return { level: 'red', daysLeft };
  return { level: daysLeft <= AMBER_DAYS ? 'amber' : 'fine', daysLeft };
}

/** Orders by expiry date, earliest first; items without one, and missing items, come last. */
export function compareByExpiry(
  first: Pick<PerishableItem, 'expiresOn'> | undefined,
  second: Pick<PerishableItem, 'expiresOn'> | undefined,
): number {
  const firstDate = first?.expiresOn ?? '9999-12-31';
  const secondDate = second?.expiresOn ?? '9999-12-31';
  return Number(firstDate > secondDate) - Number(firstDate < secondDate);
}

/** Returns the items that expire from `today` to five days later, soonest first. */
export function listExpiringItems<Item extends PerishableItem>(
  pantryItems: readonly Item[],
  today: CalendarDate,
): Item[] {
  return pantryItems
    .filter(({ expiresOn }) => {
      const level = expiresOn && assessExpiry(expiresOn, today).level;
      return level === 'today' || level === 'red' || level === 'amber';
    })
    .sort(compareByExpiry);
}

/**
 * Returns the recipes that use soon-expiring items, best first: by the soonest expiry, then ready to cook,
 * then by such items used minus ingredients missing, then in the order of `rankedRecipes`. A recipe is left out
 * if the only stock of one of its ingredients has expired.
 */
export function listUseItUpSuggestions<RecipeType extends MatchableRecipe, Item extends PerishableItem>(
  rankedRecipes: readonly RankedRecipe<RecipeType>[],
  pantryItems: readonly Item[],
  today: CalendarDate,
): UseItUpSuggestion<RecipeType, Item>[] {
  const expiringItems = new Set(listExpiringItems(pantryItems, today));
  if (expiringItems.size === 0) return [];
  const pantryIndex = createPantryIndex(pantryItems);
  const isExpired = ({ expiresOn }: Item) => expiresOn !== null && expiresOn < today;

  return rankedRecipes
    .flatMap((ranked) => {
      const stocks = ranked.recipe.ingredients.map(({ name }) => pantryIndex.findMatches(name));
      if (stocks.some((stock) => stock.length > 0 && stock.every(isExpired))) return [];
      const items = new Set(stocks.flat().filter((item) => expiringItems.has(item)));
      return items.size > 0 ? [{ ...ranked, items: [...items].sort(compareByExpiry) }] : [];
    })
    .sort(
      (first, second) =>
        compareByExpiry(first.items[0], second.items[0]) ||
        Number(isReadyToCook(second.match)) - Number(isReadyToCook(first.match)) ||
        second.items.length - second.match.missingCount - (first.items.length - first.match.missingCount),
    );
}

export function suggestUseItUp<RecipeType extends MatchableRecipe, Item extends PerishableItem>(
  rankedRecipes: readonly RankedRecipe<RecipeType>[],
  pantryItems: readonly Item[],
  today: CalendarDate,
): UseItUpSuggestion<RecipeType, Item> | null {
  return listUseItUpSuggestions(rankedRecipes, pantryItems, today)[0] ?? null;
}
