import type { EntityManager } from 'typeorm';
import { toRecipe, type Recipe } from '../../../domain';
import { readKitchen } from '../kitchen/rowQueries';
import { findLibraryRecipe } from './library';

/** Returns the household's own recipe or the library recipe with the id `recipeId`, or null. */
export async function findRecipe(
  manager: EntityManager,
  householdId: string,
  recipeId: string,
): Promise<Recipe | null> {
  const { ownRecipes } = await readKitchen(manager, householdId, { ownRecipes: [recipeId] });
  const ownRecipe = ownRecipes.get(recipeId);
  return ownRecipe ? toRecipe(ownRecipe) : findLibraryRecipe(manager, recipeId);
}
