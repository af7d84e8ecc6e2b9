import { Value } from 'typebox/value';
import { describe, expect, test } from 'vitest';
import { findExactFood, isReadyToCook, isStaple, LIMITS, rankRecipes } from '../../../domain';
import { RecipeContentSchema } from '../../src/recipes/schemas';
import { RECIPE_DEFINITIONS } from '.';
import { buildRecipe } from './buildRecipe';

const RECIPES = RECIPE_DEFINITIONS.map(buildRecipe).map(({ content, ...row }) => ({ ...row, ...content }));

const MAX_STEP_LENGTH = 200;
/** Chopping, shaping and repeated batches have no timer. */
const MAX_UNTIMED_MINUTES = 45;
const READY_TO_EAT_FOODS = ['anchovies', 'ham', 'smoked salmon'];
const DONENESS_CUE = /\b(63|71|74|93) °C|no pink|opaque|shells open|falls apart/;
const CRISP_CURED_MEAT = /(bacon|pancetta)\b.* until crisp/;
const WRITTEN_QUANTITY = /\d ?(g|kg|ml|l|tsp|tbsp|grams?|teaspoons?|tablespoons?|cups?)\b/;

// prettier-ignore
const TYPICAL_PANTRY = [
  'eggs', 'milk', 'butter', 'cheddar', 'yogurt', 'bread', 'flour', 'sugar', 'rice', 'pasta',
  'oats', 'onions', 'garlic', 'potatoes', 'carrots', 'tomatoes', 'bell peppers', 'spinach', 'lemons', 'apples',
  'bananas', 'chicken breasts', 'ground beef', 'bacon', 'canned tomatoes', 'canned tuna', 'frozen peas', 'soy sauce', 'honey', 'mayonnaise',
];

function listIngredientNames(recipe) {
  return recipe.ingredients.map(({ name }) => name);
}

function listRecipesWith(isIncluded) {
  return RECIPES.filter((recipe) => listIngredientNames(recipe).some(isIncluded));
}

function isRawMeatOrFish(name) {
  return ['meat', 'seafood'].includes(findExactFood(name)?.category) && !READY_TO_EAT_FOODS.includes(name);
}

/** A step that starts with "Meanwhile" runs in parallel with the step before it. */
function sumSequentialMinutes({ timers, steps }) {
  return timers
    .filter(({ stepIndex }) => !steps[stepIndex].startsWith('Meanwhile'))
    .reduce((total, { seconds }) => total + seconds / 60, 0);
}

/** Fails with the id of each of `recipes` for which `isValid` is false. */
function expectAll(recipes, isValid) {
  expect(recipes).not.toHaveLength(0);
  expect(recipes.filter((recipe) => !isValid(recipe)).map(({ id }) => id)).toEqual([]);
}

describe('every recipe', () => {
  test.each(['id', 'title', 'description'])('has a unique %s', (field) => {
    expect(new Set(RECIPES.map((recipe) => recipe[field])).size).toBe(RECIPES.length);
  });

  test('has a slug as its id', () => {
    expectAll(RECIPES, ({ id }) => /^[a-z]+(-[a-z]+)*$/.test(id));
  });

  test("conforms to the API's schema", () => {
    expectAll(RECIPE_DEFINITIONS.map(buildRecipe), ({ content }) =>
      Value.Check(RecipeContentSchema, content),
    );
  });

  test('has servings that a meal plan allows', () => {
    expectAll(RECIPES, ({ servings }) => servings <= LIMITS.servings);
  });

  test('has only ingredients that are in the catalog', () => {
    expect(RECIPES.flatMap(listIngredientNames).filter((name) => !findExactFood(name))).toEqual([]);
  });

  test('lists each food once', () => {
    expectAll(
      RECIPES,
      (recipe) => new Set(listIngredientNames(recipe).map(findExactFood)).size === recipe.ingredients.length,
    );
  });

  test('uses each ingredient in a step', () => {
    expectAll(RECIPES, ({ ingredients }) => ingredients.every(({ stepIndexes }) => stepIndexes.length > 0));
  });

  test.each([
    [null, 'gramsPerPiece'],
    ['teaspoon', 'gramsPerMilliliter'],
    ['tablespoon', 'gramsPerMilliliter'],
  ])('uses the unit %s only for foods that have %s', (unit, property) => {
    const ingredients = RECIPES.flatMap((recipe) => recipe.ingredients);
    const names = ingredients.filter((ingredient) => ingredient.unit === unit).map(({ name }) => name);

    expect(names.filter((name) => !isStaple(name) && !findExactFood(name)[property])).toEqual([]);
  });

  test('has steps that fit on one screen', () => {
    expectAll(RECIPES, ({ steps }) => steps.every((step) => step.length <= MAX_STEP_LENGTH));
  });

  test('keeps quantities, which scale with servings, out of its steps', () => {
    expectAll(RECIPES, ({ steps }) => !steps.some((step) => WRITTEN_QUANTITY.test(step)));
  });

  test("states each timer's duration in its step", () => {
    const listDurations = (seconds) => [`${seconds / 60} minute`, `${seconds / 3600} hour`];

    expectAll(RECIPES, ({ steps, timers }) =>
      timers.every(({ stepIndex, seconds }) =>
        listDurations(seconds).some((text) => steps[stepIndex].includes(text)),
      ),
    );
  });

  test('has a total time that covers its timers', () => {
    expectAll(RECIPES, (recipe) => sumSequentialMinutes(recipe) < recipe.totalMinutes);
  });

  test('has a total time that its timers account for', () => {
    expectAll(RECIPES, (recipe) => recipe.totalMinutes - sumSequentialMinutes(recipe) <= MAX_UNTIMED_MINUTES);
  });

  test('gives the oven setting no later than the step that uses it', () => {
    expectAll(RECIPES, ({ steps, applianceSteps }) =>
      applianceSteps.every(({ stepIndex, program, tempC }) => {
        const setting = program.includes('grill') ? 'the broiler' : `${tempC} °C`;
        return steps.slice(0, stepIndex + 1).some((step) => step.includes(setting));
      }),
    );
  });
});

describe('food safety', () => {
  test('gives a safe temperature or a doneness cue for raw meat and fish', () => {
    expectAll(listRecipesWith(isRawMeatOrFish), ({ steps }) =>
      steps.some((step) => DONENESS_CUE.test(step) || CRISP_CURED_MEAT.test(step)),
    );
  });

  test('cooks chicken to 74 °C', () => {
    const recipes = listRecipesWith((name) => isRawMeatOrFish(name) && name.includes('chicken'));

    expectAll(recipes, ({ steps }) => steps.some((step) => step.includes('74 °C')));
  });
});

describe('the library', () => {
  test.each([
    [160, 'recipes', () => true],
    [30, 'breakfasts', ({ mealTypes }) => mealTypes[0] === 'breakfast'],
    [40, 'lunches', ({ mealTypes }) => mealTypes[0] === 'lunch'],
    [70, 'dinners', ({ mealTypes }) => mealTypes[0] === 'dinner'],
    [20, 'bakes and desserts', ({ mealTypes }) => mealTypes[0] === 'dessert'],
    [60, 'vegetarian recipes', ({ diets }) => diets.includes('vegetarian')],
    [25, 'vegan recipes', ({ diets }) => diets.includes('vegan')],
    [50, 'recipes within 30 minutes', ({ totalMinutes }) => totalMinutes <= 30],
    [35, 'recipes with oven steps', ({ applianceSteps }) => applianceSteps.length > 0],
  ])('has at least %i %s', (minimumCount, _label, isCounted) => {
    expect(RECIPES.filter(isCounted).length).toBeGreaterThanOrEqual(minimumCount);
  });

  test('has at least 20 recipes that are ready to cook from a typical 30-item pantry', () => {
    const pantryItems = TYPICAL_PANTRY.map((name) => ({ name, quantity: 1 }));

    const readyRecipes = rankRecipes(RECIPES, pantryItems).filter(({ match }) => isReadyToCook(match));

    expect(readyRecipes.length).toBeGreaterThanOrEqual(20);
  });

  test('has a recipe of exactly eggs, flour, milk, sugar and salt', () => {
    const crepes = RECIPES.find(({ id }) => id === 'sweet-crepes');

    expect(listIngredientNames(crepes)).toEqual(['eggs', 'flour', 'milk', 'sugar', 'salt']);
  });
});
