import type { RecipeContent } from '../../../../../domain';
import type { ImportFailure } from '../schemas';
import type { RefusalCode } from './refusals';

export interface RecipeItem {
  kind: 'recipe';
  /** The same whenever the same recipe is imported. */
  recipeId: string;
  content: RecipeContent;
  /** Empty if the file refers to a photo that is too large or cannot be unpacked. */
  photo: Buffer | null;
  isFromExport: boolean;
}

export interface LibraryPhotoItem {
  kind: 'libraryPhoto';
  recipeId: string;
  photo: Buffer;
}

export interface FailedItem {
  kind: 'failed';
  title: string;
  failure: ImportFailure;
}

export type ImportItem = RecipeItem | LibraryPhotoItem | FailedItem;

/** The reader process first sends this, and then answers each item index with an `ImportItem`. */
export type OpenResponse = { itemCount: number } | { refusalCode: RefusalCode };
