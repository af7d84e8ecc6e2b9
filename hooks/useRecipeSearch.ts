import memoizeOne from 'memoize-one';
import { useMemo } from 'react';
import { createRecipeSearchIndex, type RankedRecipe, type Recipe } from '../domain';
import { useRecipes } from './useRecipes';

const getSearchIndex = memoizeOne((recipes: readonly Recipe[]) => createRecipeSearchIndex(recipes));

/**
 * Returns the `candidates` that match `query`, most relevant first, or all of them for a blank query.
 * The index is built at the first query and shared by all callers.
 */
export function useRecipeSearch(candidates: readonly RankedRecipe[], query: string): readonly RankedRecipe[] {
  const { recipes } = useRecipes();

  return useMemo(() => {
    if (query.trim() === '') return candidates;
    const candidatesById = new Map(candidates.map((candidate) => [candidate.recipe.id, candidate]));
    return getSearchIndex(recipes)
      .search(query)
      .flatMap(({ id }) => candidatesById.get(id) ?? []);
  }, [candidates, query, recipes]);
}
