import type { EntityManager } from 'typeorm';
import { normalizeName, type Kitchen } from '../../../../domain';
import { readHousehold } from '../../households/readHousehold';
import { readKitchen } from '../../kitchen/rowQueries';
import { findPhotoBytes } from '../../photos/photoStore';
import { listRecipeTitles, type RecipeTitle } from '../../recipes/library';
import {
  ARCHIVE_VERSION,
  buildSchemaOrgRecipe,
  LIBRARY_PHOTO_DIRECTORY,
  PHOTO_FILE_NAME,
} from '../archiveFormat';
import type { ArchiveFile } from './streamZip';

const RECIPES_PER_QUERY = 100;
const MAX_SLUG_LENGTH = 50;

function createJsonFile(path: string, value: unknown): ArchiveFile {
  return { path, bytes: Buffer.from(`${JSON.stringify(value, null, 2)}\n`) };
}

/** ASCII letters and digits are safe on every file system. The id makes the name unique and never reserved. */
function getRecipeDirectory(id: string, title: string): string {
  const words = normalizeName(title).match(/[a-z0-9]+/g) ?? ['recipe'];
  return `recipes/${words.join('-').slice(0, MAX_SLUG_LENGTH)}-${id}`;
}

function listKitchenFiles(kitchen: Kitchen, recipes: RecipeTitle[]): ArchiveFile[] {
  const titlesById = new Map(recipes.map(({ id, title }) => [id, title]));
  const describeRecipe = (recipeId: string) => ({ recipeId, title: titlesById.get(recipeId) });

  const pantry = [...kitchen.pantry.values()].map(
    ({ name, quantity, unit, location, category, expiresOn, barcode }) => ({
      name,
      quantity,
      unit,
      location,
      category,
      expiresOn,
      barcode,
    }),
  );
  const list = [...kitchen.list.values()].map(({ name, quantity, unit, category, checked }) => ({
    name,
    quantity,
    unit,
    category,
    checked,
  }));
  const plan = [...kitchen.plan.values()]
    .sort((first, second) => first.date.localeCompare(second.date))
    .map(({ date, slot, recipeId, servings, cooked }) => ({
      date,
      slot,
      ...describeRecipe(recipeId),
      servings,
      cooked,
    }));
  return [
    createJsonFile('pantry.json', pantry),
    createJsonFile('list.json', list),
    createJsonFile('plan.json', plan),
    createJsonFile('saved-recipes.json', [...kitchen.savedRecipes.keys()].map(describeRecipe)),
  ];
}

/** Yields the files of the household's archive. It holds one page of recipes and one photo at a time. */
export async function* generateExportFiles(
  manager: EntityManager,
  householdId: string,
): AsyncGenerator<ArchiveFile> {
  const { name, timeZone } = await readHousehold(manager, householdId);
  const kitchen = await readKitchen(manager, householdId, {
    pantry: 'all',
    list: 'all',
    plan: 'all',
    savedRecipes: 'all',
    recipePhotos: 'all',
  });
  const recipes = await listRecipeTitles(manager, householdId);

  async function findPhoto(recipeId: string): Promise<Buffer | null> {
    const photoId = kitchen.recipePhotos.get(recipeId)?.photoId;
    return photoId ? findPhotoBytes(manager, { householdId, photoId, size: 'full' }) : null;
  }

  yield createJsonFile('manifest.json', {
    format: 'sorrel-export',
    version: ARCHIVE_VERSION,
    exportedAt: new Date(),
    household: { name, timeZone },
  });
  yield* listKitchenFiles(kitchen, recipes);

  const ownIds = recipes.filter(({ isOwn }) => isOwn).map(({ id }) => id);
  for (let offset = 0; offset < ownIds.length; offset += RECIPES_PER_QUERY) {
    const page = await readKitchen(manager, householdId, {
      ownRecipes: ownIds.slice(offset, offset + RECIPES_PER_QUERY),
    });
    for (const { id, content } of page.ownRecipes.values()) {
      const directory = getRecipeDirectory(id, content.title);
      const photo = await findPhoto(id);
      yield createJsonFile(`${directory}/recipe.json`, buildSchemaOrgRecipe(id, content, photo !== null));
      if (photo) yield { path: `${directory}/${PHOTO_FILE_NAME}`, bytes: photo };
    }
  }

  for (const { id } of recipes.filter(({ isOwn }) => !isOwn)) {
    const photo = await findPhoto(id);
    if (photo) yield { path: `${LIBRARY_PHOTO_DIRECTORY}/${id}.jpg`, bytes: photo };
  }
}
