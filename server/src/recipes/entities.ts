import { EntitySchema } from 'typeorm';
import type { Diet, RecipeContent } from '../../../domain';

export interface LibraryRecipeRow {
  id: string;
  content: RecipeContent;
  diets: Diet[];
  updatedAt: Date;
}

export const LibraryRecipeEntity = new EntitySchema<LibraryRecipeRow>({
  name: 'LibraryRecipe',
  tableName: 'recipes',
  columns: {
    id: { type: 'text', primary: true },
    content: { type: 'jsonb' },
    diets: { type: 'text', array: true },
    updatedAt: { type: 'timestamptz', updateDate: true },
  },
});
