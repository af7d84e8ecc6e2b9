import { In, Not, type EntityManager } from 'typeorm';
import { RECIPE_DEFINITIONS } from '../../seed/recipes';
import { buildRecipe } from '../../seed/recipes/buildRecipe';
import { LibraryRecipeEntity } from './entities';

/**
 * Inserts or updates the library's recipes. One that `definitions` no longer contains is retired and not
 * deleted, because plans, saved recipes and photos may refer to it.
 */
export function seedLibrary(manager: EntityManager, definitions = RECIPE_DEFINITIONS): Promise<void> {
  const rows = definitions.map((definition) => ({ ...buildRecipe(definition), isRetired: false }));
  return manager.transaction(async (transaction) => {
    await transaction.upsert(LibraryRecipeEntity, rows, {
      conflictPaths: ['id'],
      skipUpdateIfNoValuesChanged: true,
    });
    await transaction.update(
      LibraryRecipeEntity,
      { id: Not(In(rows.map(({ id }) => id))), isRetired: false },
      { isRetired: true },
    );
  });
}
