import type { EntityManager } from 'typeorm';
import type { Recipe } from '../../../domain';
import { LibraryRecipeEntity, type LibraryRecipeRow } from './entities';
import { getRecipeImageUrl } from './images';

async function convertToRecipe({ id, content, diets }: LibraryRecipeRow): Promise<Recipe> {
  return {
    id,
    origin: 'library',
    ...content,
    diets,
    imageUrl: await getRecipeImageUrl(`${id}.webp`),
    thumbnailUrl: await getRecipeImageUrl(`${id}-thumbnail.webp`),
  };
}

export async function findLibraryRecipe(manager: EntityManager, id: string): Promise<Recipe | null> {
  const row = await manager.findOneBy(LibraryRecipeEntity, { id });
  return row && convertToRecipe(row);
}

export async function listLibraryRecipes(manager: EntityManager): Promise<Recipe[]> {
  const rows = await manager.find(LibraryRecipeEntity, { order: { id: 'ASC' } });
  return Promise.all(rows.map(convertToRecipe));
}

/** Returns a value that changes whenever seeding inserts or updates a recipe. */
export async function getLibraryVersion(manager: EntityManager): Promise<string> {
  const [{ version }] = await manager.query<[{ version: string }]>(
    'SELECT max("updatedAt")::text AS version FROM recipes',
  );
  return version;
}
