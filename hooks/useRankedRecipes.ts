import memoizeOne from 'memoize-one';
import { shallow } from 'zustand/shallow';
import { rankRecipes, type PantryItem, type RankedRecipe, type Recipe } from '../domain';
import { useKitchenRows } from './useKitchenRows';
import { useRecipes } from './useRecipes';

const listStockedNames = memoizeOne(
  (pantryItems: readonly PantryItem[]) =>
    new Set(pantryItems.filter(({ quantity }) => quantity > 0).map(({ name }) => name)),
);

// A match depends only on which foods are in stock, so a changed quantity or date keeps the ranking.
const rankByStockedNames = memoizeOne(
  (recipes: readonly Recipe[], stockedNames: ReadonlySet<string>): readonly RankedRecipe[] =>
    rankRecipes(
      recipes,
      [...stockedNames].map((name) => ({ name, quantity: 1 })),
    ),
  ([recipes, stockedNames], [lastRecipes, lastStockedNames]) =>
    recipes === lastRecipes && shallow(stockedNames, lastStockedNames),
);

/** Returns `useRecipes()` plus every recipe with its match, best first. All callers share one ranking. */
export function useRankedRecipes() {
  const library = useRecipes();
  const pantryItems = useKitchenRows('pantry');
  return { ...library, rankedRecipes: rankByStockedNames(library.recipes, listStockedNames(pantryItems)) };
}
