import { createPantryIndex, type PantryIndex } from '../catalog';
import type { CalendarDate } from '../dates';
import { roundQuantity, type Unit } from '../quantities';
import { convertIngredientToUnit, scaleIngredient } from './conversion';
import { compareByExpiry } from './expiry';
import { getAvailabilityGetter, type Availability } from './ranking';
import type { RecipeContent, RecipeIngredient } from './types';

export interface StockItem {
  name: string;
  quantity: number;
  unit: Unit;
  expiresOn: CalendarDate | null;
}

export interface IngredientStatus {
  /** Scaled to the requested servings. */
  ingredient: RecipeIngredient;
  status: Availability;
  /** The part of a stocked ingredient that the stock does not cover, in the recipe's measure. */
  shortfall: RecipeIngredient | null;
}

export interface Deduction<Item> {
  item: Item;
  /** In the item's unit and at most its quantity; null if any use of the item cannot be converted. */
  quantity: number | null;
  /** What is left of the item; null whenever `quantity` is. */
  remainingQuantity: number | null;
  /** The scaled ingredients that draw on the item. */
  ingredients: RecipeIngredient[];
}

interface Usage {
  quantity: number;
  isKnown: boolean;
  ingredients: RecipeIngredient[];
}

type PortionedRecipe = Pick<RecipeContent, 'ingredients' | 'servings'>;

/** A smaller uncovered share of an ingredient is within the error of the densities and piece weights. */
export const NEGLIGIBLE_SHARE = 0.01;

/** Takes `ingredient` from `items` in order, records that in `usages`, and returns the uncovered share. */
function drawIngredient<Item extends StockItem>(
  ingredient: RecipeIngredient,
  items: readonly Item[],
  usages: Map<Item, Usage>,
): number {
  function recordUsage(item: Item, quantity: number | null) {
    const usage = usages.get(item);
    usages.set(item, {
      quantity: (usage?.quantity ?? 0) + (quantity ?? 0),
      isKnown: (usage?.isKnown ?? true) && quantity !== null,
      ingredients: [...(usage?.ingredients ?? []), ingredient],
    });
  }

  let uncoveredShare = 1;
  let unconvertibleItem: Item | undefined;
  for (const item of items) {
    const required = convertIngredientToUnit(ingredient, item.unit);
    if (required === null) {
      unconvertibleItem ??= item;
      continue;
    }
    const taken = Math.min(required * uncoveredShare, item.quantity - (usages.get(item)?.quantity ?? 0));
    if (taken <= 0) continue;
    recordUsage(item, taken);
    uncoveredShare -= taken / required;
    if (uncoveredShare < NEGLIGIBLE_SHARE) return 0;
  }
  if (!unconvertibleItem) return uncoveredShare;
  recordUsage(unconvertibleItem, null);
  return 0;
}

function allocateStock<Item extends StockItem>(
  recipe: PortionedRecipe,
  servings: number,
  pantryIndex: PantryIndex<Item>,
): { statuses: IngredientStatus[]; usages: Map<Item, Usage> } {
  const getAvailability = getAvailabilityGetter(pantryIndex);
  const usages = new Map<Item, Usage>();
  const statuses = recipe.ingredients.map((unscaled): IngredientStatus => {
    const ingredient = scaleIngredient(unscaled, recipe.servings, servings);
    const status = getAvailability(ingredient.name);
    if (status !== 'have') return { ingredient, status, shortfall: null };
    const items = [...pantryIndex.findMatches(ingredient.name)].sort(compareByExpiry);
    const shortQuantity = drawIngredient(ingredient, items, usages) * (ingredient.quantity ?? 0);
    return {
      ingredient,
      status,
      shortfall: shortQuantity > 0 ? { ...ingredient, quantity: shortQuantity } : null,
    };
  });
  return { statuses, usages };
}

/** Returns the status of each ingredient at `servings`. Stock in an unconvertible unit counts as enough. */
export function getIngredientStatuses(
  recipe: PortionedRecipe,
  servings: number,
  pantryIndex: PantryIndex<StockItem>,
): IngredientStatus[] {
  return allocateStock(recipe, servings, pantryIndex).statuses;
}

/** Returns one deduction per pantry item that cooking uses, earliest-expiring stock first. Skips staples. */
export function planDeductions<Item extends StockItem>(
  recipe: PortionedRecipe,
  servings: number,
  pantryItems: readonly Item[],
): Deduction<Item>[] {
  const { usages } = allocateStock(recipe, servings, createPantryIndex(pantryItems));
  return [...usages].map(([item, { quantity: usedQuantity, isKnown, ingredients }]) => {
    if (!isKnown) return { item, quantity: null, remainingQuantity: null, ingredients };
    const quantity = roundQuantity(usedQuantity);
    return { item, quantity, remainingQuantity: roundQuantity(item.quantity - quantity), ingredients };
  });
}
