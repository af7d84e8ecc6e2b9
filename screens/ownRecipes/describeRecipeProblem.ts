import { LIMITS, type RecipeProblem, type RecipeProblemCode } from '../../domain';

const DESCRIPTIONS: Record<RecipeProblemCode, (position: number) => string> = {
  title_missing: () => 'The recipe needs a title',
  title_too_long: () => `The title is longer than ${LIMITS.nameLength} characters`,
  description_too_long: () => `The description is longer than ${LIMITS.recipeTextLength} characters`,
  cuisine_invalid: () => `The cuisine needs 1 to ${LIMITS.nameLength} characters`,
  source_too_long: () => `The source is longer than ${LIMITS.recipeSourceLength} characters`,
  servings_out_of_range: () => `Servings go from 1 to ${LIMITS.recipeYield}`,
  total_minutes_out_of_range: () => 'The total time is too long',
  too_many_ingredients: () => `A recipe can have up to ${LIMITS.recipeIngredients} ingredients`,
  ingredient_name_missing: (position) => `Ingredient ${position} needs a name`,
  ingredient_too_long: (position) => `Ingredient ${position} is too long`,
  ingredient_quantity_out_of_range: (position) => `Check the amount of ingredient ${position}`,
  too_many_steps: () => `A recipe can have up to ${LIMITS.recipeSteps} steps`,
  step_empty: (position) => `Step ${position} is empty`,
  step_too_long: (position) => `Step ${position} is longer than ${LIMITS.recipeTextLength} characters`,
  too_many_timers: () => `The steps can mention up to ${LIMITS.recipeTimers} times`,
  step_setting_out_of_range: (position) => `Check the time or temperature in step ${position}`,
  step_index_out_of_range: () => 'It refers to a step that is missing',
};

export function describeRecipeProblem({ code, index = 0 }: RecipeProblem): string {
  return DESCRIPTIONS[code](index + 1);
}
