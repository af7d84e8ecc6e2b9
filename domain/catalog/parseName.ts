import { findFoodByTokens, listLineage } from './foodIndex';
import { memoize } from './memoize';
import { tokenize } from './tokenize';
import type { Food } from './types';
import { CLAUSE_WORDS, DERIVATIVE_HEADS, IMITATION_WORDS, isKeyword, PROCESSING_WORDS } from './vocabulary';

const NAME_CACHE_SIZE = 10_000;
const MAX_PHRASE_LENGTH = 5;
const CLAUSE_SEPARATORS = /[,;:()]|\s[-–—]\s/;
const ALTERNATIVE_SEPARATOR = /\sor\s/i;
/** Matches the start of "zest and juice of 1 lime", an ingredient that is bought as the fruit. */
const CITRUS_PART_PREFIX = /^.*\b(?:juice|zest|rind) of\b/i;
/** The categories whose foods become another product when they are dried, canned or pickled. */
export const FRESH_CATEGORIES = new Set(['produce', 'meat', 'seafood']);
const FLAVORED_CATEGORIES = new Set(['snacks', 'beverages', 'frozen', 'dairy']);

export interface ParsedName {
  food: Food | null;
  /** The tokens that spell the name or a synonym of `food`. */
  foodTokens: readonly string[];
  /** The tokens of the main clause without descriptors, portions and numbers; all of them if none remains. */
  keywords: readonly string[];
  /** The keywords before the food's name, such as a brand or a flavor. */
  modifiers: readonly string[];
}

/** A catalog name found within a longer name. */
interface Phrase {
  food: Food;
  tokens: readonly string[];
  /** The tokens before the phrase. */
  prefix: readonly string[];
}

/** Returns the food that `name` denotes, or null if that is uncertain. The head noun decides. */
export function findFood(name: string): Food | null {
  return parseName(name).food;
}

export const parseName = memoize((name): ParsedName => {
  const tokens = tokenize(name);
  const exactFood = findFoodByTokens(tokens);
  if (exactFood)
    return { food: exactFood, foodTokens: tokens, keywords: listKeywords(tokens), modifiers: [] };

  const mainClause = findMainClause(name, tokens);
  const keywords = listKeywords(mainClause);
  const phrase = findHeadPhrase(mainClause);
  if (!phrase || isDifferentProduct(phrase)) return { food: null, foodTokens: [], keywords, modifiers: [] };
  return {
    food: phrase.food,
    foodTokens: phrase.tokens,
    keywords,
    modifiers: phrase.prefix.filter(isKeyword),
  };
}, NAME_CACHE_SIZE);

/** Parses each alternative of `name`. They can share the last word: "chicken or vegetable stock". */
export const parseAlternatives = memoize((name): readonly ParsedName[] => {
  if (!ALTERNATIVE_SEPARATOR.test(name)) return [parseName(name)];

  const alternatives = name.split(ALTERNATIVE_SEPARATOR);
  const last = parseName(alternatives.pop() ?? name);
  const head = last.foodTokens[last.foodTokens.length - 1] ?? '';
  const others = alternatives.map((alternative) => {
    const withHead = parseName(`${alternative} ${head}`);
    return withHead.food && withHead.modifiers.length === 0 ? withHead : parseName(alternative);
  });
  return [...others, last];
}, NAME_CACHE_SIZE);

/** Most names are one clause, whose `tokens` then need no second tokenization. */
function findMainClause(name: string, tokens: readonly string[]): readonly string[] {
  const hasOneClause = !CLAUSE_SEPARATORS.test(name) && !tokens.some((token) => CLAUSE_WORDS.has(token));
  if (hasOneClause && !CITRUS_PART_PREFIX.test(name)) return tokens;
  return splitClauses(name.replace(CITRUS_PART_PREFIX, ''))[0] ?? [];
}

/** Returns the tokens of each clause of `name`. A clause without a keyword joins the next one. */
export function splitClauses(name: string): string[][] {
  const clauses: string[][] = [];
  let clause: string[] = [];
  const endClause = () => {
    if (!clause.some(isKeyword)) return;
    clauses.push(clause);
    clause = [];
  };
  for (const text of name.split(CLAUSE_SEPARATORS)) {
    for (const token of tokenize(text)) {
      if (CLAUSE_WORDS.has(token)) endClause();
      else clause.push(token);
    }
    endClause();
  }
  return clauses.length > 0 ? clauses : [clause];
}

/** Returns the longest catalog name that ends at the last of `tokens`. */
function findTrailingPhrase(tokens: readonly string[]): Phrase | null {
  for (let start = Math.max(0, tokens.length - MAX_PHRASE_LENGTH); start < tokens.length; start++) {
    const phraseTokens = tokens.slice(start);
    const food = findFoodByTokens(phraseTokens);
    if (food) return { food, tokens: phraseTokens, prefix: tokens.slice(0, start) };
  }
  return null;
}

function listKeywords(tokens: readonly string[]): readonly string[] {
  const keywords = tokens.filter(isKeyword);
  return keywords.length > 0 ? keywords : tokens;
}

/** Returns the longest catalog name that ends at the last keyword or at a token after it. */
function findHeadPhrase(tokens: readonly string[]): Phrase | null {
  let lonePart: Phrase | null = null;
  for (let end = tokens.length; end > 0; end--) {
    const phrase = findTrailingPhrase(tokens.slice(0, end));
    if (isKeyword(tokens[end - 1] ?? '')) return phrase ? applyKind(applyForm(phrase)) : lonePart;
    if (phrase && phrase.tokens.length > 1) return applyForm(phrase);
    // A part can be a food itself ("cloves"), but a food before it takes precedence ("garlic cloves").
    lonePart ??= phrase;
  }
  return lonePart;
}

/**
 * Applies a word that is not adjacent to the food: "canned organic tomatoes", "tin of tomatoes". Only a
 * way of preserving reaches across another food: "salt and pepper pork" is not salt pork.
 */
function applyForm(phrase: Phrase): Phrase {
  for (const [index, token] of phrase.prefix.entries()) {
    const form = token === 'can' || token === 'tin' ? 'canned' : token;
    const tokens = [form, ...phrase.tokens];
    const food = findFoodByTokens(tokens);
    if (!food) continue;
    const crossesFood = phrase.prefix.slice(index + 1).some((other) => findFoodByTokens([other]));
    if (!crossesFood || form === 'frozen' || PROCESSING_WORDS.has(form))
      return { food, tokens, prefix: phrase.prefix.filter((other) => other !== token) };
  }
  return phrase;
}

/** Reads a kind of food before its general name as that kind: "rigatoni pasta", "rooibos tea". */
function applyKind(phrase: Phrase): Phrase {
  const kind = findTrailingPhrase(phrase.prefix);
  if (!kind || !listLineage(kind.food).slice(1).includes(phrase.food)) return phrase;
  return { ...kind, tokens: [...kind.tokens, ...phrase.tokens] };
}

/** Returns whether the words before the food make the name denote another product. */
function isDifferentProduct({ food, tokens, prefix }: Phrase): boolean {
  const modifiers = prefix.filter(isKeyword);
  if (modifiers.length === 0) return false;
  const hasModifierIn = (words: ReadonlySet<string>) => modifiers.some((token) => words.has(token));
  const modifyingFood = findTrailingPhrase(modifiers.filter((token) => token !== 'and'))?.food;
  const head = tokens.join(' ');

  const isProcessed = FRESH_CATEGORIES.has(food.category) && hasModifierIn(PROCESSING_WORDS);
  const isImitation =
    food.contains.some((attribute) => attribute !== 'gluten') && hasModifierIn(IMITATION_WORDS);
  const isDerivative = DERIVATIVE_HEADS.has(head) && modifyingFood !== undefined;
  const isPepperVariety = head === 'pepper';
  const isTrailingFlavor =
    food.category === 'produce' && FLAVORED_CATEGORIES.has(modifyingFood?.category ?? '');
  const isPairOfFoods = prefix[prefix.length - 1] === 'and' && modifyingFood !== undefined;
  return isProcessed || isImitation || isDerivative || isPepperVariety || isTrailingFlavor || isPairOfFoods;
}
