import { readFile } from 'node:fs/promises';
import { resolveServerPath } from '../paths';
import { hashContent } from './hashContent';

/** Returns the bytes of `fileName` in seed/images, or null if the file does not exist. */
export async function readRecipeImage(fileName: string): Promise<Buffer | null> {
  try {
    return await readFile(resolveServerPath(`seed/images/${fileName}`));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** Returns a path that changes with the content of `fileName`, or null if the file does not exist. */
export async function getRecipeImageUrl(fileName: string): Promise<string | null> {
  const image = await readRecipeImage(fileName);
  return image && `/recipe-images/${hashContent(image)}/${fileName}`;
}
