import type { EntityManager } from 'typeorm';
import { createId } from '../ids';
import { commitMutation, type Author } from '../kitchen/commitMutation';
import { RecipePhotoFileEntity } from './entities';
import type { PhotoImages, PhotoSize } from './resizePhoto';

export interface NewPhoto extends PhotoImages {
  recipeId: string;
  /** A new id for every photo, so that a device can cache each one forever. */
  photoId: string;
}

/** Sets or replaces the photos of library or own recipes, and returns the household's new revision. */
export function savePhotos(manager: EntityManager, author: Author, photos: NewPhoto[]): Promise<number> {
  return manager.transaction(async (transaction) => {
    const { revision } = await commitMutation(transaction, author, createId(), {
      collection: 'recipePhotos',
      operations: photos.map(({ recipeId, photoId }) => ({
        type: 'create',
        id: recipeId,
        fields: { photoId },
      })),
    });
    const rows = photos.map((photo) => ({ ...photo, householdId: author.householdId }));
    await transaction.upsert(RecipePhotoFileEntity, rows, ['householdId', 'recipeId']);
    return revision;
  });
}

export async function findPhotoBytes(
  manager: EntityManager,
  { householdId, photoId, size }: { householdId: string; photoId: string; size: PhotoSize },
): Promise<Buffer | null> {
  const row = await manager.findOne(RecipePhotoFileEntity, {
    select: { [size]: true },
    where: { householdId, photoId },
  });
  return row?.[size] ?? null;
}
