import { createPantryIndex } from '../catalog';
import { isReadyToCook, matchRecipe, passesRecipeFilters, rankRecipes } from './ranking';

const createRecipe = (names, totalMinutes = 30) => ({
  ingredients: names.map((name) => ({ name })),
  totalMinutes,
});
const pantryItems = ['eggs', 'flour', 'whole milk'].map((name) => ({ name, quantity: 1 }));
const match = (names) => matchRecipe(createRecipe(names), createPantryIndex(pantryItems));

test('staples are in neither count', () => {
  expect(match(['eggs', 'flour', 'milk', 'sugar', 'salt'])).toEqual({
    percent: 75,
    haveCount: 3,
    missingCount: 1,
  });
});

test('a recipe of only staples matches 100%', () => {
  expect(match(['water', 'salt']).percent).toBe(100);
});

test('a recipe without ingredients matches 0%', () => {
  expect(match([]).percent).toBe(0);
});

test('a recipe is ready to cook from 60%', () => {
  expect([59, 60].map((percent) => isReadyToCook({ percent }))).toEqual([false, true]);
});

test('recipes rank by match, then by time, with an unknown time last', () => {
  const expected = [
    createRecipe(['eggs'], 10),
    createRecipe(['eggs'], 20),
    createRecipe(['eggs'], 0),
    createRecipe(['eggs', 'bacon'], 5),
  ];
  expect(rankRecipes([...expected].reverse(), pantryItems).map(({ recipe }) => recipe)).toEqual(expected);
});

describe('passesRecipeFilters', () => {
  const salad = { mealTypes: ['lunch'], totalMinutes: 30, diets: ['vegan'] };
  const stew = { mealTypes: ['dinner'], totalMinutes: 90, diets: [] };
  const untimed = { mealTypes: ['dinner'], totalMinutes: 0, diets: [] };

  test.each([
    [{}, [salad, stew, untimed]],
    [{ mealType: 'dinner' }, [stew, untimed]],
    [{ maxMinutes: 30 }, [salad]],
    [{ diet: 'vegan' }, [salad]],
  ])('applies %j', (filters, expected) => {
    expect([salad, stew, untimed].filter((recipe) => passesRecipeFilters(recipe, filters))).toEqual(expected);
  });
});
