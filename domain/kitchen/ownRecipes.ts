import { deriveDiets } from '../catalog';
import type { Recipe } from '../recipes';
import type { OwnRecipe } from './rows';

// An unchanged row keeps its identity, so editing one recipe does not classify the others again.
const recipesByRow = new WeakMap<OwnRecipe, Recipe>();

/** Returns an own recipe in the form that the library's recipes have. */
export function toRecipe(row: OwnRecipe): Recipe {
  const recipe = recipesByRow.get(row) ?? {
    ...row.content,
    id: row.id,
    origin: 'household',
    diets: deriveDiets(row.content.ingredients.map(({ name }) => name)),
    imageUrl: null,
    thumbnailUrl: null,
  };
  recipesByRow.set(row, recipe);
  return recipe;
}
