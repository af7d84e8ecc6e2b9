import { In, type EntityManager } from 'typeorm';
import type { Recipe } from '../../../domain';
import { LibraryRecipeEntity, type LibraryRecipeRow } from './entities';
import { getRecipeImageUrl } from './images';

export interface RecipeTitle {
  id: string;
  title: string;
  isOwn: boolean;
}

interface LibraryVersion {
  updatedAt: string;
  /** The retired recipes that the household still receives. */
  retainedIds: string[];
}

/** Whether the household `$1` has planned, saved or photographed the row of `recipes`. */
const IS_REFERENCED_SQL = `recipes.id IN (
  SELECT "recipeId" FROM plan_entries WHERE "householdId" = $1
  UNION ALL SELECT id FROM saved_recipes WHERE "householdId" = $1
  UNION ALL SELECT id FROM recipe_photos WHERE "householdId" = $1)`;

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

/** Lists the current recipes and those retired ones that are in `retainedIds`. */
export async function listLibraryRecipes(manager: EntityManager, retainedIds: string[]): Promise<Recipe[]> {
  const rows = await manager.find(LibraryRecipeEntity, {
    where: [{ isRetired: false }, { id: In(retainedIds) }],
    order: { id: 'ASC' },
  });
  return Promise.all(rows.map(convertToRecipe));
}

/** Returns a value that changes whenever the library that the household receives does. */
export async function readLibraryVersion(
  manager: EntityManager,
  householdId: string | null,
): Promise<LibraryVersion> {
  const [version] = await manager.query<[LibraryVersion]>(
    `SELECT (SELECT max("updatedAt")::text FROM recipes) AS "updatedAt",
       ARRAY(SELECT id FROM recipes WHERE "isRetired" AND ${IS_REFERENCED_SQL} ORDER BY id) AS "retainedIds"`,
    [householdId],
  );
  return version;
}

/** Lists the household's own recipes, then the library recipes that it receives. */
export function listRecipeTitles(manager: EntityManager, householdId: string): Promise<RecipeTitle[]> {
  return manager.query(
    `SELECT id, content->>'title' AS title, true AS "isOwn" FROM own_recipes WHERE "householdId" = $1
     UNION ALL SELECT id, content->>'title', false FROM recipes WHERE NOT "isRetired" OR ${IS_REFERENCED_SQL}
     ORDER BY "isOwn" DESC, id`,
    [householdId],
  );
}
