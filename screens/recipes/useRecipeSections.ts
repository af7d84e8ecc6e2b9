import { useMemo } from 'react';
import {
  capitalizeName,
  isReadyToCook,
  listUseItUpSuggestions,
  passesRecipeFilters,
  type PantryItem,
  type RankedRecipe,
  type Recipe,
  type RecipeFilters,
  type UseItUpSuggestion,
} from '../../domain';
import { useKitchenRows } from '../../hooks/useKitchenRows';
import { useRecipeSearch } from '../../hooks/useRecipeSearch';
import { useToday } from '../../hooks/useToday';
import type { RecipeSection } from './RecipeGrid';

export interface BrowseFilters extends Required<RecipeFilters> {
  isOwnOnly: boolean;
  /** Keeps only the recipes that use food which expires soon. */
  isUseItUp: boolean;
}

export const NO_FILTERS: BrowseFilters = {
  mealType: null,
  maxMinutes: null,
  diet: null,
  isOwnOnly: false,
  isUseItUp: false,
};

export function hasActiveFilter(filters: BrowseFilters): boolean {
  return Object.values(filters).some(Boolean);
}

function splitByReadiness(recipes: readonly RankedRecipe[], isFiltered: boolean): RecipeSection[] {
  const readyRecipes = recipes.filter(({ match }) => isReadyToCook(match));
  const soleSectionTitle = isFiltered ? 'Results' : 'All recipes';
  return [
    { title: 'Ready to cook', recipes: readyRecipes, hasHero: true },
    {
      title: readyRecipes.length > 0 ? 'More recipes' : soleSectionTitle,
      recipes: recipes.filter(({ match }) => !isReadyToCook(match)),
      hasHero: readyRecipes.length === 0,
    },
  ];
}

/** Returns one section per food, in the order of `suggestions`. A recipe goes under its soonest-expiring food. */
function groupByExpiringFood(suggestions: readonly UseItUpSuggestion<Recipe, PantryItem>[]): RecipeSection[] {
  const recipesByFood = new Map<string, RankedRecipe[]>();
  for (const suggestion of suggestions) {
    const foodName = capitalizeName(suggestion.items[0]?.name ?? '');
    const recipes = recipesByFood.get(foodName) ?? [];
    recipes.push(suggestion);
    recipesByFood.set(foodName, recipes);
  }
  return [...recipesByFood].map(([foodName, recipes]) => ({ title: `Use up: ${foodName}`, recipes }));
}

/** Returns the non-empty sections of the Recipes tab for `filters` and `query`. */
export function useRecipeSections(
  rankedRecipes: readonly RankedRecipe[],
  filters: BrowseFilters,
  query: string,
): RecipeSection[] {
  const pantryItems = useKitchenRows('pantry');
  const today = useToday();
  // Null while the filter is off, so that a pantry edit then recomputes nothing.
  const useItUpItems = filters.isUseItUp ? pantryItems : null;

  const candidates = useMemo(
    () =>
      rankedRecipes.filter(
        ({ recipe }) =>
          passesRecipeFilters(recipe, filters) && (!filters.isOwnOnly || recipe.origin === 'household'),
      ),
    [rankedRecipes, filters],
  );
  const results = useRecipeSearch(candidates, query);

  const isSearching = query.trim() !== '';
  const isFiltered = hasActiveFilter(filters);
  return useMemo(() => {
    if (useItUpItems) return groupByExpiringFood(listUseItUpSuggestions(results, useItUpItems, today));
    const sections = isSearching
      ? [{ title: 'Results', recipes: results }]
      : splitByReadiness(results, isFiltered);
    return sections.filter(({ recipes }) => recipes.length > 0);
  }, [results, useItUpItems, today, isSearching, isFiltered]);
}
