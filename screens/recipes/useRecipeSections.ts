import { useMemo } from 'react';
import {
  isReadyToCook,
  listUseItUpSuggestions,
  passesRecipeFilters,
  type RankedRecipe,
  type RecipeFilters,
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

function splitByReadiness(recipes: readonly RankedRecipe[]): RecipeSection[] {
  const readyRecipes = recipes.filter(({ match }) => isReadyToCook(match));
  return [
    { title: 'Ready to cook', recipes: readyRecipes, hasHero: true },
    {
      title: readyRecipes.length > 0 ? 'More recipes' : 'All recipes',
      recipes: recipes.filter(({ match }) => !isReadyToCook(match)),
      hasHero: readyRecipes.length === 0,
    },
  ];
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

  const candidates = useMemo(() => {
    const recipes = useItUpItems ? listUseItUpSuggestions(rankedRecipes, useItUpItems, today) : rankedRecipes;
    return recipes.filter(
      ({ recipe }) =>
        passesRecipeFilters(recipe, filters) && (!filters.isOwnOnly || recipe.origin === 'household'),
    );
  }, [rankedRecipes, useItUpItems, today, filters]);
  const results = useRecipeSearch(candidates, query);

  const isSearching = query.trim() !== '';
  return useMemo(() => {
    if (results.length === 0) return [];
    if (isSearching) return [{ title: 'Results', recipes: results }];
    if (filters.isUseItUp) return [{ title: 'Uses what expires soon', recipes: results, hasHero: true }];
    return splitByReadiness(results).filter(({ recipes }) => recipes.length > 0);
  }, [results, isSearching, filters.isUseItUp]);
}
