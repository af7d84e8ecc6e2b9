import { posix } from 'node:path';
import { LIMITS } from '../../../../../domain';
import { PHOTO_FILE_NAME } from '../../archiveFormat';
import type { JsonObject } from './jsonValues';
import { isPaprikaRecipe, readPaprikaPhotoBase64 } from './paprika';
import { listImageReferences } from './schemaOrg';
import type { Entry } from './uploadedFile';

const DATA_URL_PREFIX = /^data:image\/[\w.+-]+;base64,/i;

/** Returns no bytes for a photo above the image limit. */
function decodePhoto(base64: string): Buffer {
  const photo = Buffer.from(base64, 'base64');
  return photo.length > LIMITS.imageBytes ? Buffer.alloc(0) : photo;
}

/** Returns no bytes for an entry that is damaged or above the image limit. */
export async function readPhotoEntry(entry: Entry): Promise<Buffer> {
  return entry.byteCount > LIMITS.imageBytes ? Buffer.alloc(0) : entry.read().catch(() => Buffer.alloc(0));
}

/** Returns the photo that is embedded in `node` or lies beside its file in the zip. No URL is fetched. */
export async function findRecipePhoto(
  node: JsonObject,
  documentPath: string,
  entriesByPath: Map<string, Entry>,
): Promise<Buffer | null> {
  const references = listImageReferences(node);
  const dataUrl = references.find((reference) => DATA_URL_PREFIX.test(reference));
  const base64 = isPaprikaRecipe(node) ? readPaprikaPhotoBase64(node) : dataUrl?.replace(DATA_URL_PREFIX, '');
  if (base64) return decodePhoto(base64);

  // Nextcloud Cookbook keeps the web address in `image` and its copy of the photo beside recipe.json.
  const { dir, name } = posix.parse(documentPath);
  const entry = [...references, name === 'recipe' ? PHOTO_FILE_NAME : `${name}.jpg`]
    .map((reference) => entriesByPath.get(posix.join(dir, reference)))
    .find(Boolean);
  return entry ? readPhotoEntry(entry) : null;
}
