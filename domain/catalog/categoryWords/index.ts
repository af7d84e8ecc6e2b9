import type { Category } from '../../categories';
import { createLazyGetter } from '../memoize';
import { createKey } from '../tokenize';
import { BRANDS, DOMINANT_BRANDS } from './brands';
import { AMBIGUOUS_WORDS, DOMINANT_NOUNS, HINT_WORDS, PRODUCT_NOUNS } from './nouns';
import type { WordLists } from './types';

/** Catalog foods outside produce and spices that often name the flavor of another product. */
export const FLAVOR_FOOD_NAMES: ReadonlySet<string> = new Set([
  'almonds',
  'bacon',
  'brown sugar',
  'cheddar',
  'chocolate chips',
  'cocoa powder',
  'cream',
  'hazelnuts',
  'honey',
  'oats',
  'peanut butter',
  'sugar',
  'toffee',
  'vanilla extract',
  'vitamins',
  'water',
]);

function indexWordLists(wordLists: WordLists): ReadonlyMap<string, Category> {
  const entries = Object.entries(wordLists) as [Category, string][];
  return new Map(
    entries.flatMap(([category, words]) => words.split(',').map((word) => [createKey(word), category])),
  );
}

export const getProductNounCategories = createLazyGetter(() => indexWordLists(PRODUCT_NOUNS));
export const getAmbiguousWordCategories = createLazyGetter(() => indexWordLists(AMBIGUOUS_WORDS));
export const getBrandCategories = createLazyGetter(() => indexWordLists(BRANDS));
export const getDominantNounCategories = createLazyGetter(() => indexWordLists(DOMINANT_NOUNS));
export const getDominantBrandCategories = createLazyGetter(() => indexWordLists(DOMINANT_BRANDS));
export const getHintWordCategories = createLazyGetter(() => indexWordLists(HINT_WORDS));
