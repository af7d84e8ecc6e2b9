import { DESCRIPTORS, FOODS, PART_WORDS, PORTION_WORDS, tokenize } from '../../../../domain';
import { SHOP_DESCRIPTORS } from './abbreviations';
import { BRAND_FOODS, GENERAL_BRANDS, IMPLIED_FOODS } from './brands';
import { createTokenSet, NON_FOOD_WORDS, PRODUCT_FORMS } from './wordClasses';

/** A name or synonym of a food. */
export interface Term {
  name: string;
  /** The name of the catalog food, which the term's synonyms share. */
  foodName: string;
  words: string[];
}

/** Words that a receipt omits from a food's name: "MAC CHEESE", "EYE RND STK". */
export const CONNECTIVES = createTokenSet('and of for the au');

/** Words that do not change which food a description names. */
export const FILLER_WORDS: ReadonlySet<string> = new Set([
  ...DESCRIPTORS,
  ...PART_WORDS,
  ...PORTION_WORDS,
  ...CONNECTIVES,
  ...tokenize(SHOP_DESCRIPTORS),
  ...tokenize(GENERAL_BRANDS),
]);

function groupBy<Value>(values: Iterable<Value>, getKey: (value: Value) => string): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const value of values) {
    const group = groups.get(getKey(value)) ?? [];
    group.push(value);
    groups.set(getKey(value), group);
  }
  return groups;
}

const TERMS: Term[] = FOODS.flatMap((food) =>
  [food.name, ...food.synonyms].map((name) => ({
    name,
    foodName: food.name,
    words: tokenize(name).filter((word) => !CONNECTIVES.has(word)),
  })),
);

export const TERMS_BY_FIRST_WORD = groupBy(TERMS, ({ words }) => words[0] ?? '');

const EXPANDABLE_WORDS = new Set([
  ...TERMS.flatMap(({ words }) => words),
  ...DESCRIPTORS,
  ...PART_WORDS,
  ...PORTION_WORDS,
  ...tokenize(SHOP_DESCRIPTORS),
  ...PRODUCT_FORMS,
  ...NON_FOOD_WORDS,
  ...BRAND_FOODS.keys(),
  ...IMPLIED_FOODS.keys(),
]);

const WORDS_BY_INITIAL = groupBy(EXPANDABLE_WORDS, (word) => word.charAt(0));
const WORDS_BY_SECOND_LETTER = groupBy(EXPANDABLE_WORDS, (word) => word.charAt(1));

/** Returns the words that `printed` may abbreviate or misspell. Its first letter may be the misread one. */
export function listCandidateWords(printed: string): string[] {
  const sameLengthWords = WORDS_BY_SECOND_LETTER.get(printed.charAt(1))?.filter(
    ({ length }) => length === printed.length,
  );
  return [...(WORDS_BY_INITIAL.get(printed.charAt(0)) ?? []), ...(sameLengthWords ?? [])];
}

export function isKnownWord(word: string): boolean {
  return EXPANDABLE_WORDS.has(word) || FILLER_WORDS.has(word);
}
