import { FOODS } from '.';
import { findExactFood } from '../foodIndex';
import { EVERYDAY_FOOD_NAMES } from './everydayFoods';

const foodsByName = new Map(FOODS.map((food) => [food.name, food]));
const listNames = (foods) => foods.map((food) => food.name);

test('has at least 900 foods', () => {
  expect(FOODS.length).toBeGreaterThanOrEqual(900);
});

test('each name and synonym denotes only its own food', () => {
  const ambiguousNames = FOODS.flatMap((food) =>
    [food.name, ...food.synonyms].filter((name) => findExactFood(name) !== food),
  );
  expect(ambiguousNames).toEqual([]);
});

test('names are lowercase', () => {
  expect(listNames(FOODS).filter((name) => name !== name.toLowerCase())).toEqual([]);
});

test('each parent is the name of another food', () => {
  const orphans = FOODS.filter(
    (food) => food.parent !== null && (food.parent === food.name || !foodsByName.has(food.parent)),
  );
  expect(listNames(orphans)).toEqual([]);
});

test('no food is its own ancestor', () => {
  const isCyclic = (food, descendants = []) =>
    descendants.includes(food) ||
    (food.parent !== null && isCyclic(foodsByName.get(food.parent), [...descendants, food]));
  expect(listNames(FOODS.filter((food) => isCyclic(food)))).toEqual([]);
});

test('each meat and seafood, other than an imitation, contains meat or fish', () => {
  const unmarkedFoods = FOODS.filter(
    (food) =>
      ['meat', 'seafood'].includes(food.category) &&
      !food.contains.includes('meat') &&
      !food.contains.includes('fish'),
  );
  expect(listNames(unmarkedFoods).filter((name) => !/vegetarian|plant-based/.test(name))).toEqual([]);
});

test('each perishable food has a shelf life in its default location', () => {
  const perishables = FOODS.filter((food) => Object.keys(food.shelfLifeDays).length > 0);
  expect(listNames(perishables.filter((food) => !food.shelfLifeDays[food.location]))).toEqual([]);
});

test('each everyday food is in the catalog', () => {
  expect(EVERYDAY_FOOD_NAMES.filter((name) => !foodsByName.has(name))).toEqual([]);
});
