import type { Category } from '../categories';
import { FLAVOR_FOOD_NAMES, getBrandCategories, getProductNounCategories } from './categoryWords';
import { findFoodByTokens } from './foodIndex';
import { parseName, splitClauses } from './parseName';
import { tokenize } from './tokenize';
import type { Food } from './types';

const MAX_TERM_LENGTH = 4;

/** Kinds of term, the most reliable first. */
const TERM_KINDS = ['product', 'brand', 'flavor'] as const;

interface Term {
  kind: (typeof TERM_KINDS)[number];
  category: Category;
}

/** Returns the shop category of an item named `name`; `other` if no word of it is known. */
export function categorizeItem(name: string): Category {
  const tokens = tokenize(name);
  if (tokens.includes('frozen')) return 'frozen';
  const category = findCategory(name);
  if (category === 'beverages' || category === 'household') return category;
  if (tokens.includes('canned')) return 'canned';
  if (category === 'produce' && tokens.includes('dried')) return 'dry_goods';
  return category;
}

function findCategory(name: string): Category {
  const { food, modifiers } = parseName(name);
  const clauses = splitClauses(name);
  if (food && modifiers.length === 0 && (clauses.length === 1 || !isFlavor(food))) return food.category;

  const terms = clauses.flatMap(listTerms);
  const [bestTerm] = TERM_KINDS.flatMap((kind) => terms.filter((term) => term.kind === kind));
  return bestTerm?.category ?? 'other';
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
  if (food) return { kind: isFlavor(food) ? 'flavor' : 'product', category: food.category };
  const key = tokens.join(' ');
  const productCategory = getProductNounCategories().get(key);
  if (productCategory) return { kind: 'product', category: productCategory };
  const brandCategory = getBrandCategories().get(key);
  return brandCategory ? { kind: 'brand', category: brandCategory } : null;
}

/** Returns whether `food` often names a flavor, as in "waffles blueberry" or "crackers, cheddar". */
function isFlavor(food: Food): boolean {
  return food.category === 'produce' || food.category === 'spices' || FLAVOR_FOOD_NAMES.has(food.name);
}
