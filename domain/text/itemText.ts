import { categorizeItem } from '../catalog';
import type { Category } from '../categories';
import { LIMITS } from '../limits';
import { cleanName, removeSymbols } from '../names';
import { roundQuantity, type Unit } from '../quantities';
import {
  readLeadingAmount,
  readTrailingAmount,
  startsWithNumberedName,
  type ItemAmountMatch,
} from './itemAmount';
import { MEASURES, readMeasure } from './measures';
import { convertLeadingNumberWords } from './numberWords';

export interface ParsedItem {
  name: string;
  quantity: number | null;
  unit: Unit | null;
  category: Category;
}

export type ItemProblem = 'name_missing' | 'name_too_long' | 'quantity_too_small' | 'quantity_too_large';

/** Longer text cannot hold a name within the limit, so it is not parsed. */
export const MAX_ITEM_TEXT_LENGTH = 2 * LIMITS.nameLength;
const VAGUE_QUANTIFIER = /^(?:(?:the|some|more|a few|a little|a bit of|a lot of|lots of) ){1,2}/i;
const UNCANNED_CATEGORIES: readonly Category[] = ['produce', 'meat', 'seafood', 'dry_goods'];

/** Rewrites a spoken amount as digits: "a dozen eggs" → "1 dozen eggs". */
function convertSpokenAmount(text: string): string {
  if (startsWithNumberedName(text)) return text;
  const hasImpliedCount = /^dozen /i.test(text) || /^of /i.test(readMeasure(text)?.rest ?? '');
  const converted = hasImpliedCount ? `1 ${text}` : convertLeadingNumberWords(text);
  const afterArticle = /^(?:an?|another) (.+)/i.exec(converted)?.[1];
  if (afterArticle === undefined) return converted;
  const withDigits = convertLeadingNumberWords(afterArticle);
  return readLeadingAmount(withDigits) ? withDigits : `1 x ${afterArticle}`;
}

function readAmount(text: string): ItemAmountMatch | null {
  const leading = readLeadingAmount(convertSpokenAmount(text));
  if (!leading) return readTrailingAmount(text);

  // "2 cola 330ml" is a count and a size.
  const size = readTrailingAmount(leading.rest);
  const isCount = (match: ItemAmountMatch) => match.amount.unit === 'pcs' || match.amount.unit === 'pack';
  if (!size || isCount(leading) === isCount(size)) return leading;
  const quantity = roundQuantity(leading.amount.quantity * size.amount.quantity);
  const { unit } = isCount(leading) ? size.amount : leading.amount;
  return { amount: { quantity, unit }, container: leading.container ?? size.container, rest: size.rest };
}

/**
 * Parses one typed or spoken item. Values beyond `LIMITS` are returned as written; `findItemProblem`
 * reports them.
 */
export function parseItemText(text: string): ParsedItem {
  const cleanText = cleanName(text);
  if (cleanText.length > MAX_ITEM_TEXT_LENGTH) {
    return { name: cleanText, quantity: null, unit: null, category: 'other' };
  }
  const itemText = cleanText.replace(/[ .,;!?]+$/, '').replace(VAGUE_QUANTIFIER, '');
  const match = readAmount(itemText) ?? readAmount(removeSymbols(itemText));
  const name = match?.rest ?? itemText;
  const category = categorizeItem(name);
  const isCanned = match?.container === MEASURES.can && UNCANNED_CATEGORIES.includes(category);
  return {
    name,
    quantity: match?.amount.quantity ?? null,
    unit: match?.amount.unit ?? null,
    category: isCanned ? 'canned' : category,
  };
}

/** Returns the reason why `item` cannot be stored, or null if it can. */
export function findItemProblem({
  name,
  quantity,
}: Pick<ParsedItem, 'name' | 'quantity'>): ItemProblem | null {
  if (name === '') return 'name_missing';
  if (name.length > LIMITS.nameLength) return 'name_too_long';
  if (quantity !== null && roundQuantity(quantity) <= 0) return 'quantity_too_small';
  if (quantity !== null && quantity > LIMITS.quantity) return 'quantity_too_large';
  return null;
}
