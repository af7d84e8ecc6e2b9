import {
  DESCRIPTORS,
  EVERYDAY_FOOD_NAMES,
  FOODS,
  PART_WORDS,
  PORTION_WORDS,
  tokenize,
} from '../../../../domain';
import { BRAND_FOODS } from './vocabulary/brandFoods';
import { MAKER_BRANDS, STORE_BRANDS } from './vocabulary/brands';
import { IMPLIED_FOODS } from './vocabulary/impliedFoods';
import { REGIONAL_BRAND_FOODS } from './vocabulary/regionalBrandFoods';
import { REGIONAL_BRANDS, REGIONAL_DESCRIPTORS } from './vocabulary/regionalFillers';
import { REGIONAL_IMPLIED_FOODS } from './vocabulary/regionalImpliedFoods';
import { REGIONAL_NAMES } from './vocabulary/regionalNames';
import { SHOP_DESCRIPTORS } from './vocabulary/shopDescriptors';
import { SHOP_NAMES } from './vocabulary/shopNames';
import {
  createTokenSet,
  GENERIC_NOUNS,
  NON_FOOD_WORDS,
  PRODUCT_FORMS,
  SHAPE_NOUNS,
} from './vocabulary/wordClasses';

/** A phrase that denotes a food. */
export interface Term {
  /** The name to show for the phrase. */
  name: string;
  /** The name that the phrases for one food share. */
  foodName: string;
  words: string[];
  isRegional?: boolean;
}

export type TermIndex = ReadonlyMap<string, readonly Term[]>;

/** Words that a receipt omits from a food's name: "MAC CHEESE", "EYE RND STK". */
export const CONNECTIVES = createTokenSet('and of for the au');

export const singularize = (printed: string): string => tokenize(printed).at(-1) ?? printed;

/** A brand is one word without spaces, since tills drop and move them: "CHEEZIT", "CHEEZ IT". */
const createBrandKey = (brand: string): string => singularize(brand.replaceAll(' ', ''));

const GENERAL_BRANDS = `${STORE_BRANDS}${MAKER_BRANDS}${REGIONAL_BRANDS}`.trim().split(/\s*[,\n]\s*/);
const GENERAL_BRAND_KEYS = GENERAL_BRANDS.map(createBrandKey);

export const FOODS_BY_BRAND: ReadonlyMap<string, string> = new Map([...REGIONAL_BRAND_FOODS, ...BRAND_FOODS]);

/** The words of each brand that has several. */
export const BRAND_PHRASES: readonly string[][] = [...FOODS_BY_BRAND.keys(), ...GENERAL_BRANDS]
  .map((brand) => brand.split(' '))
  .filter((words) => words.length > 1);

export const FOODS_BY_BRAND_KEY: ReadonlyMap<string, string> = new Map(
  [...FOODS_BY_BRAND].map(([brand, food]) => [createBrandKey(brand), food]),
);

export const BRAND_KEYS: ReadonlySet<string> = new Set([...GENERAL_BRAND_KEYS, ...FOODS_BY_BRAND_KEY.keys()]);

/** Words that do not change which food a description names. */
export const FILLER_WORDS: ReadonlySet<string> = new Set([
  ...DESCRIPTORS,
  ...PART_WORDS,
  ...PORTION_WORDS,
  ...CONNECTIVES,
  ...tokenize(SHOP_DESCRIPTORS),
  ...tokenize(REGIONAL_DESCRIPTORS),
  ...GENERAL_BRAND_KEYS,
]);

export function groupBy<Value>(
  values: Iterable<Value>,
  getKey: (value: Value) => string,
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const value of values) {
    const group = groups.get(getKey(value)) ?? [];
    group.push(value);
    groups.set(getKey(value), group);
  }
  return groups;
}

const createTerm = (phrase: string, name: string, foodName: string): Term => ({
  name,
  foodName,
  words: tokenize(phrase).filter((word) => !CONNECTIVES.has(word)),
});

const listTerms = (foodsByPhrase: ReadonlyMap<string, string>): Term[] =>
  [...foodsByPhrase].map(([phrase, food]) => createTerm(phrase, food, food));

const listRegionalTerms = (foodsByPhrase: ReadonlyMap<string, string>): Term[] =>
  listTerms(foodsByPhrase).map((term) => ({ ...term, isRegional: true }));

const indexByFirstWord = (terms: readonly Term[]): TermIndex => groupBy(terms, ({ words }) => words[0] ?? '');

const GENERAL_NAME_TERMS = [
  ...FOODS.flatMap((food) => [food.name, ...food.synonyms].map((name) => createTerm(name, name, food.name))),
  ...listTerms(SHOP_NAMES),
];
const GENERAL_IMPLYING_TERMS = listTerms(IMPLIED_FOODS);
const NAME_TERMS = [...GENERAL_NAME_TERMS, ...listRegionalTerms(REGIONAL_NAMES)];
const IMPLYING_TERMS = [...GENERAL_IMPLYING_TERMS, ...listRegionalTerms(REGIONAL_IMPLIED_FOODS)];

export const NAME_INDEX = indexByFirstWord(NAME_TERMS);
export const IMPLIED_FOOD_INDEX = indexByFirstWord(IMPLYING_TERMS);

export const CATALOG_WORDS: ReadonlySet<string> = new Set(
  FOODS.flatMap((food) => [food.name, ...food.synonyms]).flatMap(tokenize),
);

/** How many names an everyday food's word counts for. */
const EVERYDAY_WEIGHT = 10;
const EVERYDAY_WORDS = new Set(EVERYDAY_FOOD_NAMES.flatMap(tokenize));
const OCCURRENCES_BY_WORD = groupBy(
  GENERAL_NAME_TERMS.flatMap(({ words }) => words),
  (word) => word,
);

/** Estimates how often receipts print `word` from the number of names that contain it. At least 1. */
export const getWordFrequency = (word: string): number =>
  (OCCURRENCES_BY_WORD.get(word)?.length ?? 1) + (EVERYDAY_WORDS.has(word) ? EVERYDAY_WEIGHT : 0);

/** Words that name a product on their own. */
export const FOOD_WORDS: ReadonlySet<string> = new Set([
  ...NAME_TERMS.flatMap(({ words }) => (words.length === 1 ? words : [])),
  ...PRODUCT_FORMS,
]);

export const EVERYDAY_FOOD_WORDS: readonly string[] = [...EVERYDAY_WORDS].filter((word) =>
  FOOD_WORDS.has(word),
);

const EXPANDABLE_WORDS = new Set([
  ...[...GENERAL_NAME_TERMS, ...GENERAL_IMPLYING_TERMS].flatMap(({ words }) => words),
  ...DESCRIPTORS,
  ...PART_WORDS,
  ...PORTION_WORDS,
  ...tokenize(SHOP_DESCRIPTORS),
  ...PRODUCT_FORMS,
  ...GENERIC_NOUNS,
  ...SHAPE_NOUNS,
  ...NON_FOOD_WORDS,
]);

/** Returns a function that lists the `words` that a printed word may abbreviate or misspell. */
function createCandidateLister(words: ReadonlySet<string>): (printed: string) => string[] {
  const wordsByInitial = groupBy(words, (word) => word.charAt(0));
  const wordsBySecondLetter = groupBy(words, (word) => word.charAt(1));
  const listBySecondLetter = (letter: string, length: number) =>
    (wordsBySecondLetter.get(letter) ?? []).filter((word) => word.length === length);
  // The first letter may be misread or lost.
  return (printed) => [
    ...(wordsByInitial.get(printed.charAt(0)) ?? []),
    ...listBySecondLetter(printed.charAt(1), printed.length),
    ...listBySecondLetter(printed.charAt(0), printed.length + 1),
  ];
}

/** The words that only the regional tables have. */
const REGIONAL_WORDS = new Set(
  [...NAME_TERMS, ...IMPLYING_TERMS]
    .flatMap(({ words }) => words)
    .filter((word) => !EXPANDABLE_WORDS.has(word)),
);
const MIN_REGIONAL_PREFIX_LENGTH = 5;
const MIN_REGIONAL_MISREAD_LENGTH = 6;

/** A regional word is rare, so `printed` may only be its start or its misreading: "GRANDI" is not granadilla. */
const mayBeRegionalWord = (printed: string, word: string): boolean =>
  word.startsWith(printed)
    ? printed.length >= MIN_REGIONAL_PREFIX_LENGTH
    : printed.length >= MIN_REGIONAL_MISREAD_LENGTH && Math.abs(word.length - printed.length) <= 1;

const listGeneralWords = createCandidateLister(EXPANDABLE_WORDS);
const listRegionalWords = createCandidateLister(REGIONAL_WORDS);

/** Lists the words that `printed` may stand for. The start of a general word is no regional one: "LASA" is lasagna. */
export function listCandidateWords(printed: string): string[] {
  const generalWords = listGeneralWords(printed);
  if (generalWords.some((word) => word.startsWith(printed))) return generalWords;
  return [...generalWords, ...listRegionalWords(printed).filter((word) => mayBeRegionalWord(printed, word))];
}

export const listCandidateBrands = createCandidateLister(BRAND_KEYS);

export const KNOWN_WORDS: ReadonlySet<string> = new Set([
  ...EXPANDABLE_WORDS,
  ...REGIONAL_WORDS,
  ...FILLER_WORDS,
  ...BRAND_KEYS,
]);

export const isKnownWord = (word: string): boolean => KNOWN_WORDS.has(word);
