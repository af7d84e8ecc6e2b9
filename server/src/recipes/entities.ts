import { EntitySchema } from 'typeorm';
import type { Diet, RecipeContent } from '../../../domain';

export interface LibraryRecipeRow {
  id: string;
  content: RecipeContent;
  diets: Diet[];
  /** True if the seed no longer contains the recipe. */
  isRetired: boolean;
  updatedAt: Date;
}

export const LibraryRecipeEntity = new EntitySchema<LibraryRecipeRow>({
  name: 'LibraryRecipe',
  tableName: 'recipes',
  columns: {
    id: { type: 'text', primary: true },
    content: { type: 'jsonb' },
    diets: { type: 'text', array: true },
    isRetired: { type: 'boolean' },
    updatedAt: { type: 'timestamptz', updateDate: true },
  },
});
