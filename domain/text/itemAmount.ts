import { findExactFood } from '../catalog';
import { roundQuantity, type Amount } from '../quantities';
import { hasFixedSize, MEASURES, readMeasure, type Measure } from './measures';
import { NUMBER_SOURCE, readRange } from './numbers';

export interface ItemAmountMatch {
  amount: Amount;
  /** The container that the text named, such as a can. */
  container: Measure | null;
  /** The text without the amount. */
  rest: string;
}

const DOZEN = 12;
/** From this count on, "6 pack" is one pack of six rather than six packs. */
const MIN_MULTIPACK_SIZE = 4;

/** Product names that begin with a number. */
const NUMBERED_NAME = new RegExp(
  `^(?:${[
    String.raw`0\d+(?: |$)`,
    '0 flour',
    '(?:5|7|five|seven)[ -]spice',
    '(?:7|seven)[ -]?up\\b',
    '(?:1000|thousand) island',
    '(?:3|three) musketeers',
    '(?:5|five)[ -](?:hour|alive)',
    '(?:\\d|three|four|five)[ -](?:cheese|bean) (?:pizza|blend|mix|sauce|ravioli|tortellini|salad|chill?i|soup)',
    '(?:\\d+|seven|nine|twelve)[ -](?:grain|seed|ply|inch|volt|watt|minute|percent|per cent)\\b',
    '(?:one|two) (?:percent|per cent)\\b',
    '\\d[ -]in[ -]1\\b',
    '\\d+(?:\\.\\d+)? ?%',
    '[789]\\d/[123]?\\d ',
    "half (?:and|&|n|'n') half",
  ].join('|')})`,
  'i',
);

/** Words after which a number is part of the name: "nappies size 4". */
const NUMBER_LABEL = /\b(?:size|stage|step|type|tipo|no\.?|number|omega|spf|factor|formula|heinz|wd|[bd])$/i;
const TRAILING_AMOUNT = new RegExp(
  String.raw`(?: ?[,:(] ?| [-–] | )((?:[x×*] ?)?${NUMBER_SOURCE}(?: ?[x×] ?${NUMBER_SOURCE})?(?: ?[a-z.]+)?(?: [a-z.]+)?)\)?$`,
  'i',
);

export function startsWithNumberedName(text: string): boolean {
  return NUMBERED_NAME.test(text);
}

function toStoredAmount(quantity: number, measure: Measure): Amount {
  if (!hasFixedSize(measure)) {
    return { quantity: roundQuantity(quantity), unit: measure.kind === 'package' ? 'pack' : 'pcs' };
  }
  const [smallUnit, largeUnit] = measure.kind === 'mass' ? (['g', 'kg'] as const) : (['ml', 'l'] as const);
  const baseQuantity = quantity * measure.factor;
  if (measure.factor === 1) return { quantity: roundQuantity(quantity), unit: smallUnit };
  if (measure.factor === 1000) return { quantity: roundQuantity(quantity), unit: largeUnit };
  if (baseQuantity >= 1000)
    return { quantity: roundQuantity(Math.round(baseQuantity) / 1000), unit: largeUnit };
  return {
    quantity: baseQuantity < 10 ? roundQuantity(baseQuantity) : Math.round(baseQuantity),
    unit: smallUnit,
  };
}

function removeLeadingOf(text: string): string {
  return text.trim().replace(/^of /i, '');
}

/** Reads a measure unless it is part of the name, as in "pound cake" or "cloves of garlic". */
function readItemMeasure(text: string): ReturnType<typeof readMeasure> {
  const match = readMeasure(text);
  if (!match || match.measure.kind === 'portion' || match.measure.kind === 'approximate') return null;
  // "T" and "c" abbreviate measures in recipes only: "2 T shirts", "4 C batteries".
  if (/^ ?[tc] /i.test(text)) return null;
  const isPartOfName = match.rest !== '' && !/^of /i.test(match.rest) && findExactFood(text.trim());
  return isPartOfName ? null : match;
}

/** Reads "400 g", "1 lb 2 oz" or "400g tins of", and multiplies it by `count`. */
function readSize(text: string, count: number): ItemAmountMatch | null {
  const range = readRange(text);
  const size = range && readItemMeasure(range.rest);
  if (!range || !size || !hasFixedSize(size.measure)) return null;

  const ounceRange = size.measure === MEASURES.pound ? readRange(size.rest) : null;
  const ounces = ounceRange && readMeasure(ounceRange.rest);
  const hasOunces = ounceRange && ounces?.measure === MEASURES.ounce;
  const quantity = range.upper + (hasOunces ? ounceRange.upper / 16 : 0);
  const rest = (hasOunces ? ounces.rest : size.rest).replace(/^\) ?/, '');

  const container = readItemMeasure(rest);
  const isContainer = container?.measure.kind === 'package';
  return {
    amount: toStoredAmount(count * quantity, size.measure),
    container: isContainer ? container.measure : null,
    rest: removeLeadingOf(isContainer ? container.rest : rest),
  };
}

/** Reads an amount in digits at the start of `text`. A range gives its upper bound. */
export function readLeadingAmount(text: string): ItemAmountMatch | null {
  if (startsWithNumberedName(text)) return null;
  const size = readSize(text, 1);
  if (size) return size;

  const range = readRange(text.replace(/^[x×*] ?(?=\d)/i, ''));
  if (!range) return null;
  const afterCount = range.rest.replace(/^ ?(?:[×*] ?|x(?: |$|(?=\d)))/i, ' ');
  const multipliedSize = readSize(afterCount.replace(/^ \(?/, ''), range.upper);
  if (multipliedSize) return multipliedSize;

  const dozen = /^ ?(?:dozen|doz\.?)(?: |$)/i.exec(afterCount);
  if (dozen) return countPieces(range.upper * DOZEN, afterCount.slice(dozen[0].length));

  const measured = readItemMeasure(afterCount.replace(/^ (?:large|small|big) /i, ''));
  if (!measured) {
    // A number attached to a word is a count in "2lemons", but not in "9Lives".
    const isCount =
      /^(?: |$)/.test(afterCount) || (/^[a-z]/i.test(afterCount) && findExactFood(afterCount) !== null);
    return isCount ? countPieces(range.upper, afterCount) : null;
  }
  const isMultipack = range.upper >= MIN_MULTIPACK_SIZE && /^[ -]?(?:pack|pk)\b/i.test(afterCount);
  if (isMultipack) return countPieces(range.upper, measured.rest);
  return {
    amount: toStoredAmount(range.upper, measured.measure),
    container: measured.measure.kind === 'package' ? measured.measure : null,
    rest: removeLeadingOf(measured.rest),
  };
}

function countPieces(count: number, rest: string): ItemAmountMatch {
  return { amount: toStoredAmount(count, MEASURES.piece), container: null, rest: removeLeadingOf(rest) };
}

/** Reads an amount at the end of `text`: "potatoes 2kg", "lemons x5", "milk (2 l)". */
export function readTrailingAmount(text: string): ItemAmountMatch | null {
  const match = TRAILING_AMOUNT.exec(text);
  const name = text.slice(0, match?.index);
  if (!match?.[1] || NUMBER_LABEL.test(name)) return null;
  const trailing = readLeadingAmount(match[1]);
  return trailing?.rest === '' ? { ...trailing, rest: name } : null;
}
