import { v5 as createNameBasedUuid } from 'uuid';
import {
  buildRecipeContent,
  cleanName,
  findRecipeProblems,
  LIMITS,
  type RecipeContent,
  type RecipeDraft,
} from '../../../../../domain';
import type { ImportFailure } from '../schemas';
import { readExportedRecipe } from './exportedRecipe';
import { removeInvalidCharacters, type JsonObject } from './jsonValues';
import { isPaprikaRecipe, readPaprikaDraft } from './paprika';
import { readSchemaOrgDraft } from './schemaOrg';
import type { FailedItem, RecipeItem } from './types';

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const RECIPE_ID_NAMESPACE = '6f1d3c0e-52b7-4a8e-9c41-0d7e8a3b5f26';

export function createFailedItem(title: string, failure: ImportFailure): FailedItem {
  const shortTitle = cleanName(title).slice(0, LIMITS.nameLength);
  return { kind: 'failed', title: removeInvalidCharacters(shortTitle), failure };
}

/** The id depends only on the imported words, so a second import finds the recipe even after it was edited. */
function deriveRecipeId({ title, ingredients, steps }: RecipeContent): string {
  const texts = [title, ...ingredients.map(({ originalText }) => originalText ?? ''), ...steps];
  const words = texts.join(' ').normalize('NFC').toLowerCase().match(WORD) ?? [];
  return createNameBasedUuid(words.join(' '), RECIPE_ID_NAMESPACE);
}

/** Checks the counts before `buildRecipeContent`, whose time grows with their product. */
function findDraftFailure({ ingredientLines, steps }: RecipeDraft): ImportFailure | null {
  if (ingredientLines.length === 0 && steps.length === 0) return { code: 'recipe_empty' };
  if (ingredientLines.length > LIMITS.recipeIngredients) return { code: 'too_many_ingredients' };
  return steps.length > LIMITS.recipeSteps ? { code: 'too_many_steps' } : null;
}

export function buildRecipeItem(
  node: JsonObject,
  photo: Buffer | null,
  fileName: string,
): RecipeItem | FailedItem {
  const exported = readExportedRecipe(node);
  const draft = isPaprikaRecipe(node) ? readPaprikaDraft(node) : readSchemaOrgDraft(node);
  const title = draft.title || fileName;
  const draftFailure = exported ? null : findDraftFailure(draft);
  if (draftFailure) return createFailedItem(title, draftFailure);

  const content = removeInvalidCharacters(exported?.content ?? buildRecipeContent(draft));
  const [problem] = findRecipeProblems(content);
  if (problem) return createFailedItem(title, problem);
  const recipeId = exported?.recipeId ?? deriveRecipeId(content);
  return { kind: 'recipe', recipeId, content, photo, isFromExport: exported !== null };
}
