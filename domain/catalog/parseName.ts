import { disambiguatePepper, findExactFood, findFoodByTokens } from './foodIndex';
import { memoize } from './memoize';
import { tokenize } from './tokenize';
import type { Food } from './types';
import {
  CLAUSE_WORDS,
  DERIVATIVE_HEADS,
  DESCRIPTORS,
  IMITATION_WORDS,
  PORTION_WORDS,
  PROCESSING_WORDS,
} from './vocabulary';

const NAME_CACHE_SIZE = 10_000;
const MAX_PHRASE_LENGTH = 5;
const CLAUSE_SEPARATORS = /[,;:()]|\s[-–—]\s/;

export interface ParsedName {
  food: Food | null;
  /** The tokens of the main clause, without descriptors, portions and numbers. */
  keywords: readonly string[];
  /** The keywords that are not part of the food's name, such as a brand or a flavor. */
  modifiers: readonly string[];
}

interface Phrase {
  food: Food;
  /** The tokens before the phrase. */
  prefix: readonly string[];
}

/** Returns the food that `name` denotes, or null if that is uncertain. The head noun decides. */
export function findFood(name: string): Food | null {
  return parseName(name).food;
}

export const parseName = memoize((name): ParsedName => {
  const exactFood = findExactFood(name);
  if (exactFood) return { food: exactFood, keywords: tokenize(name).filter(isKeyword), modifiers: [] };

  const tokens = extractMainClause(name);
  const keywords = tokens.filter(isKeyword);
  const phrase = findHeadPhrase(tokens);
  if (!phrase || isDifferentProduct(phrase)) return { food: null, keywords, modifiers: keywords };
  return {
    food: disambiguatePepper(phrase.food, name),
    keywords,
    modifiers: phrase.prefix.filter(isKeyword),
  };
}, NAME_CACHE_SIZE);

/** Returns whether `token` helps to identify a food, unlike a descriptor, a portion or a number. */
export function isKeyword(token: string): boolean {
  return !DESCRIPTORS.has(token) && !PORTION_WORDS.has(token) && !/^\d/.test(token);
}

/** Returns the tokens of the first clause that names something: "tuna" for "tuna in oil, drained". */
export function extractMainClause(name: string): string[] {
  const tokens: string[] = [];
  for (const clause of name.split(CLAUSE_SEPARATORS)) {
    for (const token of tokenize(clause)) {
      if (!CLAUSE_WORDS.has(token)) tokens.push(token);
      else if (tokens.some(isKeyword)) return tokens;
    }
    if (tokens.some(isKeyword)) return tokens;
  }
  return tokens;
}

/** Returns the longest catalog name that ends at the last token, or before trailing non-keywords. */
export function findHeadPhrase(tokens: readonly string[]): Phrase | null {
  const lastToken = tokens[tokens.length - 1];
  if (lastToken === undefined) return null;
  const phrase = findTrailingPhrase(tokens);
  if (isKeyword(lastToken)) return phrase && applyForm(phrase);
  // A lone portion word can be a food ("cloves"), but a food before it takes precedence ("garlic cloves").
  const isCompound = phrase !== null && phrase.prefix.length < tokens.length - 1;
  return isCompound ? applyForm(phrase) : (findHeadPhrase(tokens.slice(0, -1)) ?? phrase);
}

/** Returns the longest catalog name that ends at the last of `tokens`. */
export function findTrailingPhrase(tokens: readonly string[]): Phrase | null {
  for (let start = Math.max(0, tokens.length - MAX_PHRASE_LENGTH); start < tokens.length; start++) {
    const food = findFoodByTokens(tokens.slice(start));
    if (food) return { food, prefix: tokens.slice(0, start) };
  }
  return null;
}

/** Applies a form that is not adjacent to the food: "canned organic tomatoes", "tin of tomatoes". */
function applyForm(phrase: Phrase): Phrase {
  const nameTokens = tokenize(phrase.food.name);
  for (const token of phrase.prefix) {
    const form = token === 'can' || token === 'tin' ? 'canned' : token;
    const food = findFoodByTokens([form, ...nameTokens]);
    if (food) return { food, prefix: phrase.prefix.filter((other) => other !== token) };
  }
  return phrase;
}

/** Returns whether the words before the food make it another product, as in "hemp milk" or "dried kiwi". */
function isDifferentProduct({ food, prefix }: Phrase): boolean {
  const isFresh = food.category === 'produce' || food.category === 'meat' || food.category === 'seafood';
  if (isFresh && prefix.some((token) => PROCESSING_WORDS.has(token))) return true;

  const isAnimalProduct = food.contains.some((attribute) => attribute !== 'gluten');
  if (isAnimalProduct && prefix.some((token) => IMITATION_WORDS.has(token))) return true;

  const hasDerivativeHead = [food.name, ...food.synonyms].some((name) =>
    DERIVATIVE_HEADS.has(tokenize(name).join(' ')),
  );
  return hasDerivativeHead && findTrailingPhrase(prefix.filter(isKeyword)) !== null;
}
