import { createPantryIndex } from '../catalog';
import { getFoodKey, type NeededItem } from '../kitchen';
import { capitalizeName } from '../names';
import type { Amount, Unit } from '../quantities';
import {
  getIngredientStatuses,
  roundUpBuyableAmount,
  scaleIngredient,
  toBuyableAmount,
  type Recipe,
  type RecipeIngredient,
  type StockItem,
} from '../recipes';

export interface Meal {
  recipe: Pick<Recipe, 'id' | 'servings' | 'ingredients'>;
  servings: number;
}

interface FoodDemand {
  name: string;
  recipeIds: Set<string>;
  uncoveredIngredients: RecipeIngredient[];
}

/**
 * Returns what to buy for all of `meals`: their summed demand minus the stock, in buyable amounts and without
 * staples. A food has one item per unit. The caller adds the ids for a `contribute` operation.
 */
export function listNeededItems(
  meals: readonly Meal[],
  pantryItems: readonly StockItem[],
): Omit<NeededItem, 'id'>[] {
  return groupDemandByFood(meals, pantryItems).flatMap(({ name, recipeIds, uncoveredIngredients }) => {
    if (uncoveredIngredients.length === 0) return [];
    const amounts = sumBuyableAmounts(uncoveredIngredients);
    return (amounts.length > 0 ? amounts : [{ quantity: null, unit: null }]).map((amount) => ({
      name: capitalizeName(name),
      recipeIds: [...recipeIds],
      ...amount,
    }));
  });
}

function groupDemandByFood(meals: readonly Meal[], pantryItems: readonly StockItem[]): FoodDemand[] {
  const uses = meals.flatMap(({ recipe, servings }) =>
    recipe.ingredients.map((ingredient) => ({
      recipeId: recipe.id,
      ingredient: scaleIngredient(ingredient, recipe.servings, servings),
    })),
  );
  // The meals are allocated as one recipe, so that the stock is subtracted once.
  const combinedRecipe = { servings: 1, ingredients: uses.map(({ ingredient }) => ingredient) };
  const statuses = getIngredientStatuses(combinedRecipe, 1, createPantryIndex(pantryItems));

  const demands = new Map<string, FoodDemand>();
  uses.forEach(({ recipeId, ingredient }, index) => {
    const foodKey = getFoodKey(ingredient.name);
    const demand = demands.get(foodKey) ?? {
      name: ingredient.name,
      recipeIds: new Set(),
      uncoveredIngredients: [],
    };
    const uncovered = statuses[index]?.status === 'missing' ? ingredient : statuses[index]?.shortfall;
    if (uncovered) demand.uncoveredIngredients.push(uncovered);
    demand.recipeIds.add(recipeId);
    demands.set(foodKey, demand);
  });
  return [...demands.values()];
}

function sumBuyableAmounts(ingredients: readonly RecipeIngredient[]): Amount[] {
  const quantitiesByUnit = new Map<Unit, number>();
  for (const { quantity, unit } of ingredients.flatMap((ingredient) => toBuyableAmount(ingredient) ?? [])) {
    quantitiesByUnit.set(unit, (quantitiesByUnit.get(unit) ?? 0) + quantity);
  }
  return [...quantitiesByUnit]
    .filter(([, quantity]) => quantity > 0)
    .map(([unit, quantity]) => roundUpBuyableAmount({ quantity, unit }));
}
