import type { Category } from '../categories';
import { listTerms, TERM_KINDS } from './categoryTerms';
import { findExactFood } from './foodIndex';
import { parseName, splitClauses } from './parseName';
import { tokenize } from './tokenize';

const PACKING_LIQUID = /\sin\s(?:\S+\s){0,3}(?:water|brine|syrup|juice|oil)\b/i;
const SWEET_COATING = /\b(?:chocolate|yogh?urt|candy|fudge)[\s-](?:covered|coated|dipped)\b/i;
const ACCOMPANIMENT = /\s(?:with|in|for|from|w\/)\s[^,]*/i;

/** Returns the shop category of an item named `name`; `other` if no word of it is known. */
export function categorizeItem(name: string): Category {
  const exactFood = findExactFood(name);
  if (exactFood) return exactFood.category;
  const tokens = tokenize(name);
  if (tokens.includes('frozen')) return 'frozen';

  const category = findCategory(name.replace(ACCOMPANIMENT, '')) ?? findCategory(name) ?? 'other';
  if (category === 'beverages' || category === 'household') return category;
  if (category !== 'frozen' && category !== 'bakery' && SWEET_COATING.test(name)) return 'snacks';
  if (tokens.includes('canned')) return 'canned';
  if ((category === 'produce' || category === 'seafood') && PACKING_LIQUID.test(name)) return 'canned';
  if (category === 'produce' && tokens.includes('dried')) return 'dry_goods';
  return category;
}

function findCategory(name: string): Category | null {
  const { food, modifiers } = parseName(name);
  const clauses = splitClauses(name).filter(hasNewToken);
  if (food && modifiers.length === 0 && clauses.length === 1) return food.category;

  const terms = clauses.flatMap(listTerms);
  const brand = terms.find((term) => term.kind === 'brand');
  // The brand selects among several products: "Pringles crisps pizza".
  const brandProduct = terms.find(
    (term) => term.kind !== 'brand' && term.kind !== 'flavor' && term.category === brand?.category,
  );
  const [bestTerm] = TERM_KINDS.flatMap((kind) => terms.filter((term) => term.kind === kind));
  return (brandProduct ?? bestTerm)?.category ?? null;
}

/** Returns false for a clause that only repeats the flavor, as on US labels: "onion dip, onion". */
function hasNewToken(clause: string[], index: number, clauses: string[][]): boolean {
  const earlierTokens = clauses.slice(0, index).flat();
  return clause.some((token) => !earlierTokens.includes(token));
}
