import { Type, type Static } from 'typebox';
import { RECIPE_PROBLEM_CODES } from '../../../../domain';
import { Nullable, StringEnum, UuidSchema } from '../../http/schemas';

const ImportFailureSchema = Type.Object({
  code: StringEnum(['unreadable', 'recipe_empty', 'household_full', ...RECIPE_PROBLEM_CODES]),
  index: Type.Optional(Type.Integer({ description: 'The ingredient or step that the code refers to.' })),
});

const ImportResultSchema = Type.Object({
  kind: StringEnum(['recipe', 'libraryPhoto']),
  title: Type.String({ description: 'The name of the file if the title is unknown.' }),
  status: StringEnum(['imported', 'duplicate', 'failed']),
  recipeId: Type.Optional(Type.String({ description: 'Absent if the status is failed.' })),
  failure: Type.Optional(ImportFailureSchema),
  isPhotoUnreadable: Type.Optional(
    Type.Boolean({ description: 'The recipe was imported without its photo.' }),
  ),
});

export const RecipeImportSchema = Type.Object({
  id: UuidSchema,
  status: StringEnum(['running', 'finished', 'interrupted']),
  totalCount: Type.Integer(),
  processedCount: Type.Integer(),
  results: Type.Array(ImportResultSchema, { description: 'Empty while the status is running.' }),
});

export const LatestImportSchema = Type.Object({ recipeImport: Nullable(RecipeImportSchema) });

export type ImportFailure = Static<typeof ImportFailureSchema>;
export type ImportResult = Static<typeof ImportResultSchema>;
export type RecipeImport = Static<typeof RecipeImportSchema>;
