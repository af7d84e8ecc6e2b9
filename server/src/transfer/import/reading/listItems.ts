import { posix } from 'node:path';
import { LIMITS } from '../../../../../domain';
import { LIBRARY_PHOTO_DIRECTORY } from '../../archiveFormat';
import { isJsonObject, type JsonObject } from './jsonValues';
import { isPaprikaRecipe } from './paprika';
import { parseDocument } from './parseDocument';
import { buildRecipeItem, createFailedItem } from './recipeItem';
import { findRecipePhoto, readPhotoEntry } from './recipePhoto';
import { FileRefusedError } from './refusals';
import { isSchemaOrgRecipe } from './schemaOrg';
import type { ImportItem } from './types';
import { createEntryUnpacker, openUploadedFile, type Entry, type UploadedFile } from './uploadedFile';

const DOCUMENT_PATH = /\.(?:json|jsonld|paprikarecipe)$/i;
const LIBRARY_PHOTO_PATH = new RegExp(
  `(?:^|/)${LIBRARY_PHOTO_DIRECTORY}/([a-z0-9-]{1,${LIMITS.nameLength}})\\.jpg$`,
);
const MAX_RECIPE_DEPTH = 8;

/** Converts one item on demand, so that a file is counted, and refused, before any recipe is parsed. */
export type ReadItem = () => Promise<ImportItem>;

/** Finds recipes at any position: alone, in an array, in `@graph` or in a page's `mainEntity`. */
function findRecipeNodes(value: unknown, depth = 0): JsonObject[] {
  if (typeof value !== 'object' || value === null || depth > MAX_RECIPE_DEPTH) return [];
  if (isJsonObject(value) && (isSchemaOrgRecipe(value) || isPaprikaRecipe(value))) return [value];
  return Object.values(value).flatMap((child) => findRecipeNodes(child, depth + 1));
}

function createUnreadableItem(path: string): ImportItem {
  return createFailedItem(path, { code: 'unreadable' });
}

async function readRecipe(
  node: JsonObject,
  path: string,
  entriesByPath: Map<string, Entry>,
): Promise<ImportItem> {
  try {
    return buildRecipeItem(node, await findRecipePhoto(node, path, entriesByPath), posix.basename(path));
  } catch {
    return createUnreadableItem(typeof node.name === 'string' ? node.name : path);
  }
}

async function listRecipes({ isZip, entries }: UploadedFile): Promise<ReadItem[]> {
  const unpackEntry = createEntryUnpacker(entries);
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  const readers: ReadItem[] = [];

  for (const entry of entries.filter(({ path }) => !isZip || DOCUMENT_PATH.test(path))) {
    try {
      const document = parseDocument(await unpackEntry(entry));
      for (const node of findRecipeNodes(document))
        readers.push(() => readRecipe(node, entry.path, entriesByPath));
    } catch (error) {
      if (error instanceof FileRefusedError || !isZip) throw error;
      readers.push(async () => createUnreadableItem(entry.path));
    }
    if (readers.length > LIMITS.ownRecipes) throw new FileRefusedError('import_too_many_recipes');
  }
  return readers;
}

function listLibraryPhotos({ entries }: UploadedFile): ReadItem[] {
  return entries.flatMap((entry): ReadItem[] => {
    const recipeId = LIBRARY_PHOTO_PATH.exec(entry.path)?.[1];
    return recipeId
      ? [async () => ({ kind: 'libraryPhoto', recipeId, photo: await readPhotoEntry(entry) })]
      : [];
  });
}

/** Lists what the file at `path` holds. Throws `FileRefusedError` if the file as a whole is refused. */
export async function listItems(path: string): Promise<ReadItem[]> {
  try {
    const file = await openUploadedFile(path);
    const readers = [...(await listRecipes(file)), ...listLibraryPhotos(file)];
    if (readers.length === 0) throw new FileRefusedError('import_no_recipes');
    return readers;
  } catch (error) {
    throw error instanceof FileRefusedError ? error : new FileRefusedError('import_unreadable');
  }
}
