import { cleanName, normalizeName } from '../../names';
import type { RecipeContent } from '../types';
import { parseIngredientLine } from './ingredientLine';
import { findIngredientStepIndexes } from './ingredientSteps';
import { isSubheading } from './recipeLines';
import { findApplianceSteps, findTimers } from './stepSettings';

const DEFAULT_SERVINGS = 4;

export interface RecipeDraft extends Partial<
  Pick<RecipeContent, 'description' | 'cuisine' | 'mealTypes' | 'source'>
> {
  title: string;
  servings?: number | null;
  totalMinutes?: number | null;
  ingredientLines: readonly string[];
  steps: readonly string[];
}

/** Derives ingredients, timers and oven steps from a recipe's text. Blank lines and sub-headings are dropped. */
export function buildRecipeContent(draft: RecipeDraft): RecipeContent {
  const steps = draft.steps.map(cleanName).filter(Boolean);
  const ingredients = draft.ingredientLines
    .map((line) => ({ ...parseIngredientLine(line), originalText: line.trim() }))
    .filter(({ name, originalText }) => name !== '' && !isSubheading(originalText));
  const stepIndexes = findIngredientStepIndexes(
    ingredients.map(({ name }) => name),
    steps,
  );
  return {
    title: cleanName(draft.title),
    description: draft.description?.trim() ?? '',
    cuisine: draft.cuisine ?? null,
    mealTypes: draft.mealTypes ?? [],
    totalMinutes: draft.totalMinutes ?? 0,
    servings: draft.servings ?? DEFAULT_SERVINGS,
    ingredients: ingredients.map((ingredient, index) => ({
      ...ingredient,
      normalizedName: normalizeName(ingredient.name),
      stepIndexes: stepIndexes[index] ?? [],
    })),
    steps,
    timers: findTimers(steps),
    applianceSteps: findApplianceSteps(steps),
    source: draft.source ?? null,
  };
}
