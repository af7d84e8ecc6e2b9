import memoizeOne from 'memoize-one';
import { useEffect, useMemo } from 'react';
import { createRecipeSearchIndex, type RankedRecipe, type Recipe } from '../domain';
import { runWhenIdle } from '../services/runWhenIdle';
import { useRecipes } from './useRecipes';

const RECIPES_PER_IDLE_TASK = 20;

const getSearchIndex = memoizeOne((recipes: readonly Recipe[]) => createRecipeSearchIndex(recipes));

/**
 * Returns the `candidates` that match `query`, most relevant first, or all of them for a blank query.
 * The index is built in idle time, or at an earlier query, and is shared by all callers.
 */
export function useRecipeSearch(candidates: readonly RankedRecipe[], query: string): readonly RankedRecipe[] {
  const { recipes } = useRecipes();

  useEffect(() => {
    const taskCount = Math.ceil(recipes.length / RECIPES_PER_IDLE_TASK);
    const indexNextRecipes = () => getSearchIndex(recipes).indexRecipes(RECIPES_PER_IDLE_TASK);
    return runWhenIdle(Array.from({ length: taskCount }, () => indexNextRecipes));
  }, [recipes]);

  return useMemo(() => {
    if (query.trim() === '') return candidates;
    const candidatesById = new Map(candidates.map((candidate) => [candidate.recipe.id, candidate]));
    return getSearchIndex(recipes)
      .search(query)
      .flatMap(({ id }) => candidatesById.get(id) ?? []);
  }, [candidates, query, recipes]);
}
