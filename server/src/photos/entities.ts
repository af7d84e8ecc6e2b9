import { EntitySchema } from 'typeorm';
import type { PhotoImages } from './resizePhoto';

export interface RecipePhotoFileRow extends PhotoImages {
  householdId: string;
  recipeId: string;
  photoId: string;
}

export const RecipePhotoFileEntity = new EntitySchema<RecipePhotoFileRow>({
  name: 'RecipePhotoFile',
  tableName: 'recipe_photo_files',
  columns: {
    householdId: { type: 'uuid', primary: true },
    recipeId: { type: 'text', primary: true },
    photoId: { type: 'uuid' },
    full: { type: 'bytea' },
    thumbnail: { type: 'bytea' },
  },
});
