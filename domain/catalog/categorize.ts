import type { Category } from '../categories';
import {
  FLAVOR_FOOD_NAMES,
  getAmbiguousWordCategories,
  getBrandCategories,
  getProductNounCategories,
} from './categoryWords';
import { findExactFood, findFoodByTokens } from './foodIndex';
import { parseName, splitClauses } from './parseName';
import { tokenize } from './tokenize';
import type { Food } from './types';

const MAX_TERM_LENGTH = 4;
const ACCOMPANIMENT = /\s(?:with|in|for|w\/)\s.*/i;
const PACKING_LIQUID = /\sin\s(?:\S+\s){0,3}(?:water|brine|syrup|juice|oil)\b/i;

/** Kinds of term, the most reliable first. */
const TERM_KINDS = ['product', 'brand', 'ambiguous', 'flavor'] as const;

const WORD_INDEXES = [
  ['product', getProductNounCategories],
  ['brand', getBrandCategories],
  ['ambiguous', getAmbiguousWordCategories],
] as const;

interface Term {
  kind: (typeof TERM_KINDS)[number];
  category: Category;
}

/** Returns the shop category of an item named `name`; `other` if no word of it is known. */
export function categorizeItem(name: string): Category {
  const tokens = tokenize(name);
  if (tokens.includes('frozen')) return 'frozen';
  const category =
    findExactFood(name)?.category ??
    findCategory(name.replace(ACCOMPANIMENT, '')) ??
    findCategory(name) ??
    'other';
  if (category === 'beverages' || category === 'household') return category;
  if (tokens.includes('canned')) return 'canned';
  if ((category === 'produce' || category === 'seafood') && PACKING_LIQUID.test(name)) return 'canned';
  if (category === 'produce' && tokens.includes('dried')) return 'dry_goods';
  return category;
}

function findCategory(name: string): Category | null {
  const { food, modifiers } = parseName(name);
  const clauses = splitClauses(name);
  if (food && modifiers.length === 0 && (clauses.length === 1 || !isFlavor(food))) return food.category;

  const terms = [...(food ? [createFoodTerm(food)] : []), ...clauses.flatMap(listTerms)];
  const rankedTerms = TERM_KINDS.flatMap((kind) => terms.filter((term) => term.kind === kind));
  const brand = terms.find((term) => term.kind === 'brand');
  // The brand selects among several products: "Pringles crisps pizza".
  const brandProduct = terms.find((term) => term.kind === 'product' && term.category === brand?.category);
  return (brandProduct ?? rankedTerms[0])?.category ?? null;
}

/** Returns the known terms among `tokens`, from the last to the first, as the head noun comes last. */
function listTerms(tokens: readonly string[]): Term[] {
  const terms: Term[] = [];
  for (let end = tokens.length; end > 0; end--) {
    for (let start = Math.max(0, end - MAX_TERM_LENGTH); start < end; start++) {
      const term = findTerm(tokens.slice(start, end));
      if (term) {
        terms.push(term);
        end = start + 1;
        break;
      }
    }
  }
  return terms;
}

function findTerm(tokens: readonly string[]): Term | null {
  const food = findFoodByTokens(tokens);
  if (food) return createFoodTerm(food);
  const key = tokens.join(' ');
  for (const [kind, getCategories] of WORD_INDEXES) {
    const category = getCategories().get(key);
    if (category) return { kind, category };
  }
  return null;
}

function createFoodTerm(food: Food): Term {
  return { kind: isFlavor(food) ? 'flavor' : 'product', category: food.category };
}

/** Returns whether `food` often names a flavor, as in "waffles blueberry" or "crackers, cheddar". */
function isFlavor(food: Food): boolean {
  return food.category === 'produce' || food.category === 'spices' || FLAVOR_FOOD_NAMES.has(food.name);
}
