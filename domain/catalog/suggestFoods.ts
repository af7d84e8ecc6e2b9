import { removeAccents } from '../names';
import { FOODS } from './data';
import { EVERYDAY_FOOD_NAMES } from './data/everydayFoods';
import { createLazyGetter } from './memoize';
import { createKey, splitWords } from './tokenize';
import type { Food } from './types';

export interface FoodSuggestion {
  food: Food;
  /** The name or synonym of `food` that matched. */
  name: string;
}

interface SearchEntry extends FoodSuggestion {
  key: string;
  searchText: string;
  /** The index in `EVERYDAY_FOOD_NAMES`, or its length for any other food. */
  popularityRank: number;
}

/** Every name and synonym: everyday foods first, then names before synonyms, then shorter before longer. */
const getSearchEntries = createLazyGetter(() =>
  FOODS.flatMap(createSearchEntries).sort(
    (first, second) =>
      first.popularityRank - second.popularityRank ||
      Number(first.name !== first.food.name) - Number(second.name !== second.food.name) ||
      first.name.length - second.name.length,
  ),
);

/**
 * Returns at most `limit` foods with a word that starts with `typedText`, each food once.
 * A complete name comes first, then names that start with the text, then those with a later word that does.
 */
export function suggestFoods(typedText: string, limit: number): FoodSuggestion[] {
  const query = createSearchText(typedText);
  if (query.trim() === '') return [];
  const key = createKey(typedText);
  const entries = getSearchEntries();
  const matches = entries.filter((entry) => entry.searchText.includes(query));
  const rankedMatches = [
    ...entries.filter((entry) => entry.key === key),
    ...matches.filter((entry) => entry.searchText.startsWith(query)),
    ...matches,
  ];

  const suggestions = new Map<Food, FoodSuggestion>();
  for (const { food, name } of rankedMatches) {
    if (suggestions.size >= limit) break;
    if (!suggestions.has(food)) suggestions.set(food, { food, name });
  }
  return [...suggestions.values()];
}

function createSearchEntries(food: Food): SearchEntry[] {
  const everydayIndex = EVERYDAY_FOOD_NAMES.indexOf(food.name);
  const popularityRank = everydayIndex === -1 ? EVERYDAY_FOOD_NAMES.length : everydayIndex;
  return [food.name, ...food.synonyms].map((name) => ({
    food,
    name,
    key: createKey(name),
    searchText: createSearchText(name),
    popularityRank,
  }));
}

/** Returns `text` unaccented, with a space before each word. Plurals stay: a partial word has no singular. */
function createSearchText(text: string): string {
  return ` ${splitWords(removeAccents(text)).join(' ')}`;
}
