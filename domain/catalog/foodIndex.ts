import { FOODS } from './data';
import { createLazyGetter } from './memoize';
import { createKey, tokenize } from './tokenize';
import type { Food } from './types';

const getFoodsByKey = createLazyGetter(() => {
  const foodsByKey = new Map<string, Food>();
  for (const food of FOODS) {
    foodsByKey.set(createKey(food.name), food);
    for (const synonym of food.synonyms) foodsByKey.set(createKey(synonym), food);
  }
  return foodsByKey;
});

const getFoodsByName = createLazyGetter(() => new Map(FOODS.map((food) => [food.name, food])));

/** Returns the food whose name or synonym consists of exactly `tokens`. */
export function findFoodByTokens(tokens: readonly string[]): Food | null {
  return getFoodsByKey().get(tokens.join(' ')) ?? null;
}

/** Returns the food that has `name` as its name or synonym, ignoring case, accents, punctuation and plurals. */
export function findExactFood(name: string): Food | null {
  return findFoodByTokens(tokenize(name));
}

const lineagesByFood = new Map<Food, readonly Food[]>();

/** Returns `food`, its parent and so on, up to the most general food. */
export function listLineage(food: Food): readonly Food[] {
  const cachedLineage = lineagesByFood.get(food);
  if (cachedLineage) return cachedLineage;
  const parent = food.parent === null ? undefined : getFoodsByName().get(food.parent);
  const lineage = parent ? [food, ...listLineage(parent)] : [food];
  lineagesByFood.set(food, lineage);
  return lineage;
}

export function getRootFood(food: Food): Food {
  const lineage = listLineage(food);
  return lineage[lineage.length - 1] ?? food;
}
