import type { Category } from '../categories';
import { extractMainClause, findFood, findTrailingPhrase } from './parseName';
import { tokenize } from './tokenize';

/** Returns the shop category of an item named `name`; `other` if no word of it is known. */
export function categorizeItem(name: string): Category {
  const tokens = tokenize(name);
  if (tokens.includes('frozen')) return 'frozen';
  if (tokens.includes('canned')) return 'canned';
  return findFood(name)?.category ?? findLastCategory(extractMainClause(name)) ?? 'other';
}

function findLastCategory(tokens: readonly string[]): Category | null {
  for (let end = tokens.length; end > 0; end--) {
    const phrase = findTrailingPhrase(tokens.slice(0, end));
    if (phrase) return phrase.food.category;
  }
  return null;
}
