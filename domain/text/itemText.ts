import { categorizeItem, findExactFood } from '../catalog';
import type { Category } from '../categories';
import { LIMITS } from '../limits';
import { cleanName } from '../names';
import { roundQuantity, type Unit } from '../quantities';
import {
  readLeadingAmount,
  readTrailingAmount,
  startsWithNumberedName,
  type ItemAmountMatch,
} from './itemAmount';
import { removeListMarker, splitLines } from './lines';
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
const MAX_TEXT_LENGTH = 2 * LIMITS.nameLength;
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
  if (cleanText.length > MAX_TEXT_LENGTH) {
    return { name: cleanText, quantity: null, unit: null, category: 'other' };
  }
  const itemText = cleanText.replace(/[ .,;!?]+$/, '').replace(VAGUE_QUANTIFIER, '');
  const match = readAmount(itemText);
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

/** Parses pasted text into one item per line. Blank lines and headings ("Dairy:") are skipped. */
export function parseItemLines(text: string): ParsedItem[] {
  return splitLines(text)
    .map(removeListMarker)
    .filter((line) => /[\p{L}\p{N}\p{So}]/u.test(line) && !line.endsWith(':'))
    .map(parseItemText);
}

/** Phrases in which "and" does not separate two items, in addition to the catalog's names. */
const INSEPARABLE_PHRASE = new RegExp(
  `\\b(?:${[
    'mac(?:aroni)? and cheese',
    'half and half',
    'sweet and sour',
    'salt and vinegar \\w+',
    '(?:cheese|cream|sage) and (?:onion|chive) (?:crisps|chips|dip|stuffing|pasty)',
    'cookies and cream',
    'fruit and (?:nut|fibre|fiber)',
    'pork and beans',
    'ben and jerry',
    'head and shoulders',
    'arm and hammer',
    'm and m',
    'hundred and \\w+',
    '(?:\\d|one|two|three|four|five|kilo|pound|litre|liter|pint)s? and a (?:half|quarter) ',
  ].join('|')})`,
  'i',
);

function isOneItem(first: string, second: string): boolean {
  if (first.length + second.length > MAX_TEXT_LENGTH) return false;
  const afterLastConjunction = first.split(' and ').at(-1);
  if (INSEPARABLE_PHRASE.test(`${afterLastConjunction} and ${second}`)) return true;
  // The catalog may list two foods that recipes name together, such as "salt and pepper".
  const areBothFoods = findExactFood(parseItemText(first).name) && findExactFood(second);
  return !areBothFoods && Boolean(findExactFood(parseItemText(`${first} and ${second}`).name));
}

function splitOnConjunctions(phrase: string): string[] {
  const itemTexts: string[] = [];
  for (const part of phrase.replace(/^(?:and|plus) /i, '').split(/ (?:and|plus) /i)) {
    const previous = itemTexts.at(-1);
    if (previous !== undefined && isOneItem(previous, part))
      itemTexts.splice(-1, 1, `${previous} and ${part}`);
    else itemTexts.push(part);
  }
  return itemTexts;
}

/** Parses a spoken enumeration: "eggs, two litres of milk and bread" is three items. */
export function parseSpokenItems(text: string): ParsedItem[] {
  return cleanName(text)
    .split(/[,;](?!\d)/)
    .flatMap((phrase) => splitOnConjunctions(phrase.trim()))
    .filter((itemText) => itemText !== '')
    .map(parseItemText);
}
