import type { Category } from '../categories';
import {
  FLAVOR_FOOD_NAMES,
  getAmbiguousWordCategories,
  getBrandCategories,
  getDominantBrandCategories,
  getDominantNounCategories,
  getHintWordCategories,
  getProductNounCategories,
} from './categoryWords';
import { findFoodByTokens } from './foodIndex';
import type { Food } from './types';
import { isKeyword } from './vocabulary';

const MAX_TERM_LENGTH = 4;
const COMPOUND_ENDING =
  /(?:berry|bread|burger|butter|cake|chip|corn|drink|drop|fish|milk|nut|sauce|snack|water|wurst)$/;

/** Kinds of term, the most reliable first. A `head` is a product that ends its clause. */
export const TERM_KINDS = ['head', 'brand', 'product', 'ambiguous', 'flavor', 'hint'] as const;

/** A word or phrase of a name that indicates a category. */
interface Term {
  kind: (typeof TERM_KINDS)[number];
  category: Category;
  /** Whether the term decides the category regardless of the other terms. */
  isDominant?: boolean;
}

const DOMINANT_WORD_INDEXES = [
  ['product', getDominantNounCategories],
  ['brand', getDominantBrandCategories],
] as const;

const WORD_INDEXES = [
  ['product', getProductNounCategories],
  ['brand', getBrandCategories],
  ['ambiguous', getAmbiguousWordCategories],
  ['hint', getHintWordCategories],
] as const;

/** Returns the terms of a clause from the last to the first, as the head noun comes last. */
export function listTerms(tokens: readonly string[]): Term[] {
  const terms: Term[] = [];
  let end = tokens.length;
  while (end > 0) {
    const match = findTermEndingAt(tokens, end);
    if (match) terms.push(rankByContext(match.term, tokens.slice(end), terms));
    end = match ? match.start : end - 1;
  }
  return terms;
}

/** Adjusts the kind of `term` for the tokens and the terms that follow it in its clause. */
function rankByContext(term: Term, laterTokens: readonly string[], laterTerms: readonly Term[]): Term {
  if (laterTokens[0] === 'flavor') return { kind: 'flavor', category: term.category };
  if (term.kind !== 'product') return term;
  const isHead =
    laterTerms.every(({ kind }) => kind === 'flavor' || kind === 'hint') || !laterTokens.some(isKeyword);
  return isHead ? { ...term, kind: 'head' } : { kind: 'product', category: term.category };
}

/** Returns the longest term whose last token is at index `end - 1`. */
function findTermEndingAt(tokens: readonly string[], end: number): { term: Term; start: number } | null {
  for (let start = Math.max(0, end - MAX_TERM_LENGTH); start < end; start++) {
    const term = findTerm(tokens.slice(start, end));
    if (term) return { term, start };
  }
  // An unknown compound word takes the category of its ending: "coconutmilk", "cheddarwurst".
  const ending = COMPOUND_ENDING.exec(tokens[end - 1] ?? '')?.[0];
  const term = ending ? findTerm([ending]) : null;
  return term && { term, start: end - 1 };
}

function findTerm(tokens: readonly string[]): Term | null {
  const key = tokens.join(' ');
  for (const [kind, getCategories] of DOMINANT_WORD_INDEXES) {
    const category = getCategories().get(key);
    if (category) return { kind, category, isDominant: true };
  }
  const food = findFoodByTokens(tokens);
  if (food && food.category !== 'other')
    return { kind: isFlavor(food) ? 'flavor' : 'product', category: food.category };
  for (const [kind, getCategories] of WORD_INDEXES) {
    const category = getCategories().get(key);
    if (category) return { kind, category };
  }
  return null;
}

/** Returns whether `food` often names a flavor, as in "waffles blueberry" or "crackers, cheddar". */
function isFlavor(food: Food): boolean {
  return food.category === 'produce' || food.category === 'spices' || FLAVOR_FOOD_NAMES.has(food.name);
}
