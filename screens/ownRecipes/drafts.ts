import { v4 as createUuid } from 'uuid';
import {
  buildRecipeContent,
  formatIngredientLine,
  type OwnRecipe,
  type ParsedRecipeText,
  type Recipe,
  type RecipeContent,
} from '../../domain';
import type { EditorDraft, EditorLine, RecipeFormValues } from '../../stores/recipeDraftStore';

const EMPTY_CONTENT = buildRecipeContent({ title: '', ingredientLines: [], steps: [] });
const BLANK_LINE: EditorLine = { id: 'blank', text: '', baseIndex: null };

export function createLine(text = ''): EditorLine {
  return { id: createUuid(), text, baseIndex: null };
}

function toBaseLines(texts: readonly string[]): EditorLine[] {
  if (texts.length === 0) return [BLANK_LINE];
  return texts.map((text, baseIndex) => ({ id: `base-${baseIndex}`, text, baseIndex }));
}

function toFormValues(content: RecipeContent): RecipeFormValues {
  return {
    title: content.title,
    description: content.description,
    servingsText: String(content.servings),
    minutesText: content.totalMinutes === 0 ? '' : String(content.totalMinutes),
    mealTypes: content.mealTypes,
    ingredients: toBaseLines(content.ingredients.map(formatIngredientLine)),
    steps: toBaseLines(content.steps),
  };
}

export function createEmptyDraft(base = EMPTY_CONTENT): EditorDraft {
  return { recipeId: createUuid(), base, baseVersion: null, copyFromId: null, values: toFormValues(base) };
}

export function createEditDraft({ id, content, version }: OwnRecipe): EditorDraft {
  return { ...createEmptyDraft(content), recipeId: id, baseVersion: version };
}

export function createCopyDraft(recipe: Recipe): EditorDraft {
  const { description, cuisine, mealTypes, totalMinutes, servings, source } = recipe;
  const { ingredients, steps, timers, applianceSteps } = recipe;
  const details = { description, cuisine, mealTypes, totalMinutes, servings, source };
  const base = { ...details, title: `${recipe.title} (copy)`, ingredients, steps, timers, applianceSteps };
  return { ...createEmptyDraft(base), copyFromId: recipe.id };
}

/** Returns null if `parsedText` holds neither ingredients nor steps. */
export function createDraftFromText(parsedText: ParsedRecipeText): EditorDraft | null {
  const { title, description, servings, totalMinutes, ingredientLines, steps } = parsedText;
  if (ingredientLines.length === 0 && steps.length === 0) return null;
  const draft = createEmptyDraft();
  const toLines = (texts: string[]) => (texts.length === 0 ? [BLANK_LINE] : texts.map(createLine));
  return {
    ...draft,
    values: {
      ...draft.values,
      title,
      description,
      servingsText: String(servings ?? draft.base.servings),
      minutesText: String(totalMinutes ?? ''),
      ingredients: toLines(ingredientLines),
      steps: toLines(steps),
    },
  };
}

/** Returns the names of the form fields that differ from the content that the draft started from. */
export function listChangedFields({ base, values }: EditorDraft): (keyof RecipeFormValues)[] {
  const baseValues = toFormValues(base);
  const fieldNames = Object.keys(values) as (keyof RecipeFormValues)[];
  return fieldNames.filter((name) => JSON.stringify(values[name]) !== JSON.stringify(baseValues[name]));
}
