import type { Recipe } from '../recipes';
import { createCandidateLister } from './candidates';
import {
  createPlanningContext,
  type ContextMeal,
  type PlanningContext,
  type PlanningRequest,
} from './planningContext';
import { createScorer } from './scoring';
import { isSameSlot, listOpenSlots, type PlanSlot } from './slots';

/** The first pass picks in chronological order; later passes reconsider each pick given all the others. */
const PASS_COUNT = 3;

export interface MealPick extends PlanSlot {
  recipe: Recipe;
}

export interface WeekFill {
  /** In chronological order. */
  picks: MealPick[];
  /** The slots for which no recipe passes the filters without repeating one. */
  unfilledSlots: PlanSlot[];
}

/** Returns the slots that `fillWeek` tries to fill. */
export function listSlotsToFill({
  meals,
  weekStart,
  today,
  choices,
}: Pick<PlanningRequest, 'meals' | 'weekStart' | 'today' | 'choices'>): PlanSlot[] {
  return listOpenSlots(meals, weekStart, today).filter(({ slot }) => choices.slots.includes(slot));
}

/** Picks a different recipe for each of the week's chosen, empty slots from today on. `seed` decides close calls. */
export function fillWeek(request: PlanningRequest, seed: number): WeekFill {
  const context = createPlanningContext(request);
  const listCandidates = createCandidateLister(context);
  const targets = listSlotsToFill(request);
  const mealsByTarget = new Map<PlanSlot, ContextMeal>();

  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
    const earlierMeals = new Map(mealsByTarget);
    for (const target of targets) {
      mealsByTarget.delete(target);
      const otherMeals = [...context.plannedMeals, ...mealsByTarget.values()];
      const recipe = pickBestRecipe(context, target, listCandidates(target), otherMeals, seed);
      if (!recipe) continue;
      const profile = context.getRecipeProfile(recipe);
      mealsByTarget.set(target, { ...target, profile, servings: request.servings, isUpcoming: true });
    }
    // Another pass would pick the same recipes again.
    if (targets.every((target) => mealsByTarget.get(target)?.profile === earlierMeals.get(target)?.profile))
      break;
  }

  return {
    picks: [...mealsByTarget].map(([target, { profile }]) => ({ ...target, recipe: profile.recipe })),
    unfilledSlots: targets.filter((target) => !mealsByTarget.has(target)),
  };
}

/** Returns the best recipe to replace the meal in `target`, or null if only `rejectedRecipeIds` would fit. */
export function pickReplacement(
  request: PlanningRequest,
  target: PlanSlot,
  rejectedRecipeIds: readonly string[],
  seed: number,
): Recipe | null {
  const context = createPlanningContext(request);
  const candidates = createCandidateLister(context)(target).filter(
    ({ id }) => !rejectedRecipeIds.includes(id),
  );
  const otherMeals = context.plannedMeals.filter((meal) => !isSameSlot(meal, target));
  return pickBestRecipe(context, target, candidates, otherMeals, seed);
}

function pickBestRecipe(
  context: PlanningContext,
  target: PlanSlot,
  candidates: readonly Recipe[],
  otherMeals: readonly ContextMeal[],
  seed: number,
): Recipe | null {
  const weekMeals = otherMeals.filter(({ date }) => date >= context.weekStart);
  const plannedRecipes = new Set(weekMeals.map(({ profile }) => profile.recipe));
  const scoreProfile = createScorer(context, target, otherMeals, seed);

  let bestRecipe: Recipe | null = null;
  let bestScore = -Infinity;
  for (const recipe of candidates) {
    if (plannedRecipes.has(recipe)) continue;
    const score = scoreProfile(context.getRecipeProfile(recipe));
    if (score <= bestScore) continue;
    bestRecipe = recipe;
    bestScore = score;
  }
  return bestRecipe;
}
