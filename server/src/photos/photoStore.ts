import type { EntityManager } from 'typeorm';
import { createId } from '../ids';
import { commitMutation, type Author } from '../kitchen/commitMutation';
import { RecipePhotoFileEntity } from './entities';
import type { PhotoImages, PhotoSize } from './resizePhoto';

/** Sets or replaces the photo of a library or own recipe. A new `photoId` invalidates every device's cache. */
export function savePhoto(
  manager: EntityManager,
  author: Author,
  recipeId: string,
  images: PhotoImages,
): Promise<{ photoId: string; revision: number }> {
  const photoId = createId();
  return manager.transaction(async (transaction) => {
    const { revision } = await commitMutation(transaction, author, createId(), {
      collection: 'recipePhotos',
      operations: [{ type: 'create', id: recipeId, fields: { photoId } }],
    });
    await transaction.upsert(
      RecipePhotoFileEntity,
      { householdId: author.householdId, recipeId, photoId, ...images },
      ['householdId', 'recipeId'],
    );
    return { photoId, revision };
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
