import {
  cleanName,
  findRecipeProblems,
  LIMITS,
  reviseIngredient,
  reviseRecipeMethod,
  type OwnRecipeOperation,
  type RecipeContent,
  type RecipeProblem,
  type RecipeProblemCode,
} from '../../domain';
import type { EditorDraft, RecipeFormValues } from '../../stores/recipeDraftStore';
import { describeRecipeProblem } from './describeRecipeProblem';
import { listChangedFields } from './drafts';

/** Messages by field name, or by the key that `getLineErrorKey` returns. */
export type RecipeFormErrors = Partial<Record<string, string>>;

/** NUL and unpaired surrogates, which the API refuses. */
const UNSTORABLE_CHARACTERS = /[\0\p{Cs}]/gu;
/** An edit carries the content up to twice, and a UTF-16 code unit takes up to 3 bytes. */
const MAX_CONTENT_LENGTH = LIMITS.jsonBodyBytes / 7;

const FIELDS_BY_PROBLEM_CODE: Partial<Record<RecipeProblemCode, keyof RecipeFormValues>> = {
  title_missing: 'title',
  title_too_long: 'title',
  description_too_long: 'description',
  servings_out_of_range: 'servingsText',
  total_minutes_out_of_range: 'minutesText',
};

export function getLineErrorKey(field: 'ingredients' | 'steps', lineId: string): string {
  return `${field}-${lineId}`;
}

function parseWholeNumber(text: string): number {
  return /^\d*$/.test(text.trim()) ? Number(text) : NaN;
}

function removeUnstorableCharacters(content: RecipeContent): RecipeContent {
  return JSON.parse(JSON.stringify(content), (_key, value) =>
    typeof value === 'string' ? value.replace(UNSTORABLE_CHARACTERS, '') : value,
  );
}

function toRecipeContent({ base, values }: EditorDraft): RecipeContent {
  return removeUnstorableCharacters({
    ...base,
    title: cleanName(values.title),
    description: values.description.trim(),
    servings: parseWholeNumber(values.servingsText),
    totalMinutes: parseWholeNumber(values.minutesText),
    mealTypes: values.mealTypes,
    ...reviseRecipeMethod(base, values.ingredients, values.steps),
  });
}

/** A problem's index counts only the lines that are saved, so it is mapped back to the form's lines. */
function locateProblem({ base, values }: EditorDraft, problem: RecipeProblem): [key: string, RecipeProblem] {
  if (problem.index === undefined) return [FIELDS_BY_PROBLEM_CODE[problem.code] ?? problem.code, problem];
  const field = problem.code.startsWith('ingredient') ? 'ingredients' : 'steps';
  const savedLines = values[field].filter((line) =>
    field === 'ingredients' ? reviseIngredient(base, line) : cleanName(line.text),
  );
  const line = savedLines[problem.index];
  if (!line) return [problem.code, problem];
  return [getLineErrorKey(field, line.id), { ...problem, index: values[field].indexOf(line) }];
}

export function validateDraft(draft: EditorDraft): RecipeFormErrors {
  const content = toRecipeContent(draft);
  const errors: RecipeFormErrors = {};
  for (const problem of findRecipeProblems(content)) {
    const [key, locatedProblem] = locateProblem(draft, problem);
    errors[key] ??= describeRecipeProblem(locatedProblem);
  }
  if (Number.isNaN(parseWholeNumber(draft.values.minutesText))) {
    errors.minutesText = 'Enter the time in whole minutes';
  }
  if (content.ingredients.length === 0) errors.ingredients = 'Add at least one ingredient';
  if (JSON.stringify(content).length > MAX_CONTENT_LENGTH) {
    errors.contentLength = 'This recipe is too long to save. Shorten the steps';
  }
  return errors;
}

function pickChangedContent(draft: EditorDraft, content: RecipeContent): Partial<RecipeContent> {
  const { title, description, servings, totalMinutes, mealTypes } = content;
  const { ingredients, steps, timers, applianceSteps } = content;
  // These four refer to each other by step index, so they change as one unit.
  const method = { ingredients, steps, timers, applianceSteps };
  const contentByField: Record<keyof RecipeFormValues, Partial<RecipeContent>> = {
    title: { title },
    description: { description },
    servingsText: { servings },
    minutesText: { totalMinutes },
    mealTypes: { mealTypes },
    ingredients: method,
    steps: method,
  };
  return Object.assign({}, ...listChangedFields(draft).map((name) => contentByField[name]));
}

/**
 * Returns the operations that save a valid draft. An edit updates only its changed fields. The create before
 * it has no effect unless the recipe was deleted meanwhile, which an offline device cannot know.
 */
export function toSaveOperations(draft: EditorDraft): OwnRecipeOperation[] {
  const { recipeId: id, baseVersion } = draft;
  const content = toRecipeContent(draft);
  const create: OwnRecipeOperation = { type: 'create', id, fields: content };
  if (baseVersion === null || listChangedFields(draft).length === 0) return [create];
  return [create, { type: 'update', id, baseVersion, fields: pickChangedContent(draft, content) }];
}
