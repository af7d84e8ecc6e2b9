import dayjs from 'dayjs';
import type { EntityManager } from 'typeorm';
import { convertStepTemperatures, scaleIngredient, type Recipe, type UnitSystem } from '../../../domain';
import type { Member } from '../households/access';
import { findRecipe } from '../recipes/findRecipe';
import { CookingProgressEntity } from './entities';
import { listUpcomingMeals, searchRecipeTitles } from './recipeLookup';
import { describeIngredient, joinWithOr, spellOutAmounts } from './speech';

const MAX_SPOKEN_CHOICES = 3;
const ACTIVE_COOKING_HOURS = 4;
const NO_RECIPE_TEXT =
  "We haven't started a recipe. Say start cooking, or say cook and the name of a recipe.";
const NO_DINNER_TEXT = "There's no dinner planned for today. To pick a recipe, say cook and its name.";

export type Cook = Member & { unitSystem: UnitSystem };

interface Dish {
  recipe: Recipe;
  servings: number;
}

async function findDinner(manager: EntityManager, { householdId }: Member): Promise<Dish | null> {
  const meals = await listUpcomingMeals(manager, householdId);
  const dinner = meals.find(({ daysAhead, slot }) => daysAhead === 0 && slot === 'dinner');
  if (!dinner) return null;
  const recipe = await findRecipe(manager, householdId, dinner.recipeId);
  return recipe && { recipe, servings: dinner.servings };
}

/** Returns null if the member has started no recipe, or it was deleted. */
async function findCurrentDish(
  manager: EntityManager,
  member: Member,
): Promise<(Dish & { stepIndex: number; updatedAt: Date }) | null> {
  const progress = await manager.findOneBy(CookingProgressEntity, { userId: member.id });
  if (!progress) return null;
  const recipe = await findRecipe(manager, member.householdId, progress.recipeId);
  if (!recipe || recipe.steps.length === 0) return null;
  // An edit may have removed steps since the progress was stored.
  return {
    recipe,
    servings: progress.servings,
    updatedAt: progress.updatedAt,
    stepIndex: Math.min(progress.stepIndex, recipe.steps.length - 1),
  };
}

function describeDish({ recipe, servings }: Dish): string {
  return `${recipe.title} for ${servings}`;
}

/** Stores `stepIndex` as the current step and returns its text. */
async function goToStep(
  manager: EntityManager,
  cook: Cook,
  { recipe, servings }: Dish,
  stepIndex: number,
): Promise<string> {
  const progress = { userId: cook.id, recipeId: recipe.id, servings, stepIndex, updatedAt: new Date() };
  await manager.upsert(CookingProgressEntity, progress, ['userId']);
  const stepText = convertStepTemperatures(recipe.steps[stepIndex] ?? '', cook.unitSystem);
  return `Step ${stepIndex + 1} of ${recipe.steps.length}. ${spellOutAmounts(stepText)}`;
}

async function startDish(manager: EntityManager, cook: Cook, dish: Dish): Promise<string> {
  if (dish.recipe.steps.length === 0) return `${dish.recipe.title} has no steps to read yet.`;
  const firstStep = await goToStep(manager, cook, dish, 0);
  return `Let's make ${describeDish(dish)}. You can ask for the ingredients at any time. ${firstStep}`;
}

export async function describeDinner(manager: EntityManager, cook: Cook): Promise<string> {
  const dinner = await findDinner(manager, cook);
  return dinner
    ? `Dinner today is ${describeDish(dinner)}. Say start cooking when you're ready.`
    : NO_DINNER_TEXT;
}

export async function startDinner(manager: EntityManager, cook: Cook): Promise<string> {
  const dinner = await findDinner(manager, cook);
  return dinner ? startDish(manager, cook, dinner) : NO_DINNER_TEXT;
}

/** Starts the recipe with the servings of its next planned meal, or else with its own. */
export async function startRecipe(manager: EntityManager, cook: Cook, spokenTitle: string): Promise<string> {
  const meals = (await listUpcomingMeals(manager, cook.householdId)).filter(({ cooked }) => !cooked);
  const plannedRecipeIds = meals.map(({ recipeId }) => recipeId);
  const matches = await searchRecipeTitles(manager, cook.householdId, spokenTitle, plannedRecipeIds);
  if (matches.length > 1) {
    const titles = matches.slice(0, MAX_SPOKEN_CHOICES).map(({ title }) => title);
    return `Did you mean ${joinWithOr(titles)}? Say cook and the full name.`;
  }

  const recipe = matches[0] && (await findRecipe(manager, cook.householdId, matches[0].id));
  if (!recipe) return "I couldn't find that recipe. Say cook and the name of a recipe.";
  const servings = meals.find(({ recipeId }) => recipeId === recipe.id)?.servings ?? recipe.servings;
  return startDish(manager, cook, { recipe, servings });
}

/** Reads the ingredients of the recipe being cooked. Today's dinner precedes a recipe from hours ago. */
export async function describeIngredients(manager: EntityManager, cook: Cook): Promise<string> {
  const currentDish = await findCurrentDish(manager, cook);
  const isCooking = currentDish && dayjs().diff(currentDish.updatedAt, 'hour') < ACTIVE_COOKING_HOURS;
  const dish = isCooking ? currentDish : ((await findDinner(manager, cook)) ?? currentDish);
  if (!dish) return NO_RECIPE_TEXT;

  const { recipe, servings } = dish;
  if (recipe.ingredients.length === 0) return `${recipe.title} has no ingredients yet.`;
  const phrases = recipe.ingredients.map((ingredient) =>
    describeIngredient(scaleIngredient(ingredient, recipe.servings, servings), cook.unitSystem),
  );
  return `To make ${describeDish(dish)}, you need: ${phrases.join('; ')}.`;
}

/** Reads the step at `stepOffset` from the current one: 1 for next, -1 for previous, 0 for repeat. */
export async function readStep(manager: EntityManager, cook: Cook, stepOffset: number): Promise<string> {
  const dish = await findCurrentDish(manager, cook);
  if (!dish) return NO_RECIPE_TEXT;

  const stepIndex = dish.stepIndex + stepOffset;
  if (stepIndex >= dish.recipe.steps.length)
    return `That was the last step of ${dish.recipe.title}. Enjoy your meal!`;
  if (stepIndex < 0) return `We're at the first step. ${await goToStep(manager, cook, dish, 0)}`;
  return goToStep(manager, cook, dish, stepIndex);
}
