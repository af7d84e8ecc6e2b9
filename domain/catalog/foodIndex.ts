import { FOODS } from './data';
import { createLazyGetter } from './memoize';
import { createKey, splitWords } from './tokenize';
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
  return disambiguatePepper(getFoodsByKey().get(createKey(name)) ?? null, name);
}

/** Corrects the one case where the plural names another food: "pepper" is the spice, "peppers" the vegetable. */
export function disambiguatePepper(food: Food | null, name: string): Food | null {
  const isVegetable = food?.name === 'black pepper' && splitWords(name).includes('peppers');
  return isVegetable ? findFoodByTokens(['bell', 'pepper']) : food;
}

/** Returns `food`, its parent and so on, up to the most general food. */
export function listLineage(food: Food): Food[] {
  const parent = food.parent === null ? undefined : getFoodsByName().get(food.parent);
  return parent ? [food, ...listLineage(parent)] : [food];
}
