import type { EntityManager } from 'typeorm';
import { RECIPE_DEFINITIONS } from '../../seed/recipes';
import { buildRecipe } from '../../seed/recipes/buildRecipe';
import { LibraryRecipeEntity } from './entities';

/**
 * Inserts or updates the library's recipes in one statement. It deletes no row, because plans and saved
 * recipes may refer to a recipe that `definitions` no longer contains.
 */
export async function seedLibrary(manager: EntityManager, definitions = RECIPE_DEFINITIONS): Promise<void> {
  const rows = definitions.map(buildRecipe);
  await manager.upsert(LibraryRecipeEntity, rows, {
    conflictPaths: ['id'],
    skipUpdateIfNoValuesChanged: true,
  });
}
