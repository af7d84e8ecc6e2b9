import type { Category } from '../categories';
import { listTerms, TERM_KINDS } from './categoryTerms';
import { findExactFood } from './foodIndex';
import { parseName, splitClauses } from './parseName';
import { applyProductForm } from './productForms';
import { tokenize } from './tokenize';

const ACCOMPANIMENT = /\s(?:with|in|for|from|w\/)\s[^,]*/i;

/** Returns the shop category of an item named `name`; `other` if no word of it is known. */
export function categorizeItem(name: string): Category {
  const exactFood = findExactFood(name);
  if (exactFood) return exactFood.category;
  if (tokenize(name).includes('frozen')) return 'frozen';

  const category =
    findDominantCategory(name) ?? findCategory(name.replace(ACCOMPANIMENT, '')) ?? findCategory(name);
  return applyProductForm(name, category ?? 'other');
}

/** Searches every clause, as labels can end in the product: "multigrain with almonds cereal". */
function findDominantCategory(name: string): Category | null {
  const terms = splitClauses(name).filter(hasNewToken).flatMap(listTerms);
  const dominantTerms = terms.filter((term) => term.isDominant);
  const brand = dominantTerms.find((term) => term.kind === 'brand');
  return (brand ?? dominantTerms[0])?.category ?? null;
}

function findCategory(name: string): Category | null {
  const { food, modifiers } = parseName(name);
  const clauses = splitClauses(name).filter(hasNewToken);
  if (food && modifiers.length === 0 && clauses.length === 1) return food.category;

  const terms = clauses.flatMap(listTerms);
  const brand = terms.find((term) => term.kind === 'brand');
  // The brand selects among several products: "Ritz crackers cheese".
  const brandProduct = terms.find(
    (term) =>
      (term.kind === 'head' || term.kind === 'product' || term.kind === 'ambiguous') &&
      term.category === brand?.category,
  );
  const [bestTerm] = TERM_KINDS.flatMap((kind) => terms.filter((term) => term.kind === kind));
  return (brandProduct ?? bestTerm)?.category ?? null;
}

/** Returns false for a clause that only repeats the flavor, as on US labels: "onion dip, onion". */
function hasNewToken(clause: string[], index: number, clauses: string[][]): boolean {
  const earlierTokens = clauses.slice(0, index).flat();
  return clause.some((token) => !earlierTokens.includes(token));
}
