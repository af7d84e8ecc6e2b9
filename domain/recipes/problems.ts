import { LIMITS } from '../limits';
import type { RecipeContent, RecipeIngredient } from './types';

export const RECIPE_PROBLEM_CODES = [
  'title_missing',
  'title_too_long',
  'description_too_long',
  'cuisine_invalid',
  'source_too_long',
  'servings_out_of_range',
  'total_minutes_out_of_range',
  'too_many_ingredients',
  'ingredient_name_missing',
  'ingredient_too_long',
  'ingredient_quantity_out_of_range',
  'too_many_steps',
  'step_empty',
  'step_too_long',
  'too_many_timers',
  'step_setting_out_of_range',
  'step_index_out_of_range',
] as const;
export type RecipeProblemCode = (typeof RECIPE_PROBLEM_CODES)[number];

export interface RecipeProblem {
  code: RecipeProblemCode;
  /** The index into `ingredients` for an `ingredient_*` code, and into `steps` for a code of one step. */
  index?: number;
}

type Check = [hasProblem: boolean, code: RecipeProblemCode];

/** Counts code points, as the API's schemas do. */
function isLongerThan(text: string | null, maxLength: number): boolean {
  return text !== null && text.length > maxLength && [...text].length > maxLength;
}

function isIntegerBetween(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

function listFailedChecks(checks: Check[], index?: number): RecipeProblem[] {
  return checks
    .filter(([hasProblem]) => hasProblem)
    .map(([, code]) => (index === undefined ? { code } : { code, index }));
}

export function hasValidStepIndexes({ steps, ingredients, timers, applianceSteps }: RecipeContent): boolean {
  return [
    ...ingredients.flatMap(({ stepIndexes }) => stepIndexes),
    ...[...timers, ...applianceSteps].map(({ stepIndex }) => stepIndex),
  ].every((stepIndex) => isIntegerBetween(stepIndex, 0, steps.length - 1));
}

function listRecipeChecks(content: RecipeContent): Check[] {
  return [
    [content.title === '', 'title_missing'],
    [isLongerThan(content.title, LIMITS.nameLength), 'title_too_long'],
    [isLongerThan(content.description, LIMITS.recipeTextLength), 'description_too_long'],
    [content.cuisine === '' || isLongerThan(content.cuisine, LIMITS.nameLength), 'cuisine_invalid'],
    [isLongerThan(content.source, LIMITS.recipeSourceLength), 'source_too_long'],
    [!isIntegerBetween(content.servings, 1, LIMITS.recipeYield), 'servings_out_of_range'],
    [!isIntegerBetween(content.totalMinutes, 0, LIMITS.recipeMinutes), 'total_minutes_out_of_range'],
    [content.ingredients.length > LIMITS.recipeIngredients, 'too_many_ingredients'],
    [content.steps.length > LIMITS.recipeSteps, 'too_many_steps'],
    [
      content.timers.length > LIMITS.recipeTimers || content.applianceSteps.length > LIMITS.recipeSteps,
      'too_many_timers',
    ],
    [!hasValidStepIndexes(content), 'step_index_out_of_range'],
  ];
}

function listIngredientChecks(ingredient: RecipeIngredient): Check[] {
  const { name, unit, normalizedName, note, originalText, quantity } = ingredient;
  const isTooLong =
    [name, unit].some((text) => isLongerThan(text, LIMITS.nameLength)) ||
    [normalizedName, note, originalText].some((text) => isLongerThan(text, LIMITS.recipeLineLength));
  return [
    [name === '', 'ingredient_name_missing'],
    [isTooLong, 'ingredient_too_long'],
    [quantity !== null && !(quantity > 0 && quantity <= LIMITS.quantity), 'ingredient_quantity_out_of_range'],
  ];
}

function listStepChecks({ timers, applianceSteps }: RecipeContent, step: string, index: number): Check[] {
  const hasInvalidTimer = timers.some(
    ({ stepIndex, seconds }) =>
      stepIndex === index && !isIntegerBetween(seconds, 1, LIMITS.recipeMinutes * 60),
  );
  const hasInvalidOvenSetting = applianceSteps.some(
    ({ stepIndex, tempC, minutes }) =>
      stepIndex === index &&
      !(isIntegerBetween(tempC, 1, LIMITS.ovenTempC) && isIntegerBetween(minutes, 1, LIMITS.recipeMinutes)),
  );
  return [
    [step === '', 'step_empty'],
    [isLongerThan(step, LIMITS.recipeTextLength), 'step_too_long'],
    [hasInvalidTimer || hasInvalidOvenSetting, 'step_setting_out_of_range'],
  ];
}

/** Returns what the API would refuse in `content`; empty if it can be saved. */
export function findRecipeProblems(content: RecipeContent): RecipeProblem[] {
  return [
    ...listFailedChecks(listRecipeChecks(content)),
    ...content.ingredients.flatMap((ingredient, index) =>
      listFailedChecks(listIngredientChecks(ingredient), index),
    ),
    ...content.steps.flatMap((step, index) => listFailedChecks(listStepChecks(content, step, index), index)),
  ];
}
