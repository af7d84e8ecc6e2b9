import memoizeOne from 'memoize-one';
import { toRecipe, type OwnRecipe, type Recipe } from '../domain';
import { useKitchenRows } from './useKitchenRows';
import { useRecipeLibraryQuery } from './useRecipeLibraryQuery';

// Memoized outside React so that every screen shares one result.
const combineRecipes = memoizeOne(
  (libraryRecipes: Recipe[] | undefined, ownRecipes: readonly OwnRecipe[]) => {
    const recipes: readonly Recipe[] = [...ownRecipes.map(toRecipe), ...(libraryRecipes ?? [])];
    const recipesById: ReadonlyMap<string, Recipe> = new Map(recipes.map((recipe) => [recipe.id, recipe]));
    return { recipes, recipesById };
  },
);

/** Returns the household's own recipes and the library. `loading` and `error` occur only without a cached library. */
export function useRecipes() {
  const { data, isError, isFetched, refetch } = useRecipeLibraryQuery();
  const ownRecipes = useKitchenRows('ownRecipes');
  const status = data ? 'ready' : isError ? 'error' : 'loading';
  // A retry after a failure is `loading` too.
  const isFirstLoad = status === 'loading' && !isFetched;
  return {
    ...combineRecipes(data?.recipes, ownRecipes),
    status,
    isFirstLoad,
    retry: () => void refetch(),
  } as const;
}
