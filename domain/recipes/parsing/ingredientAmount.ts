import { findExactFood, findFood } from '../../catalog';
import { startsWithNumberedName } from '../../text/itemAmount';
import { hasFixedSize, MEASURES, readMeasure, type Measure } from '../../text/measures';
import { NUMBER_SOURCE, RANGE_SOURCE, readRange } from '../../text/numbers';
import { convertLeadingNumberWords } from '../../text/numberWords';

export interface IngredientAmount {
  quantity: number | null;
  measure: Measure | null;
  /** The size of one package or piece, in the form that unit conversion reads: "14 ounce", "6 oz each". */
  size: string | null;
  /** Words that qualify the measure: "heaped", "2.5cm". */
  qualifier: string | null;
  rest: string;
}

const APPROXIMATION =
  /^(?:(?:about|approx(?:\.|imately)?|around|roughly|up to|at least|scant|generous|heaping) |~ ?)(?=\S)/i;
const VAGUE_COUNT = /^(?:(?:a )?few|several|some|a little(?: bit of)?|a bit of|plenty of) /i;
const MEASURE_QUALIFIER =
  /^(?:(?:very|extra|large|small|medium|medium-sized?|big|little|thin|thick|fat|heaped|heaping|level|rounded|scant|generous|good|packed|firmly|loosely|lightly|whole|full|fresh),? ){1,3}/i;
const LENGTH = `${RANGE_SOURCE}[ -]?(?:inch(?:es)?|in\\.?|cm|mm|["”])`;
const DIMENSION = new RegExp(
  `^(?:${NUMBER_SOURCE} ?(?:x|-by-) ?)?${LENGTH}(?: ?/ ?${LENGTH})?(?:[ -](?:thick|long|wide))? `,
  'i',
);

interface FixedAmount {
  quantity: number;
  measure: Measure;
  rest: string;
}

/** Reads a number with a mass or volume measure: "100g", "14-ounce". */
function readFixedAmount(text: string): FixedAmount | null {
  const range = readRange(text);
  const match = range && readMeasure(range.rest);
  return range && match && hasFixedSize(match.measure) ? { quantity: range.lower, ...match } : null;
}

/** Skips the same amount in other measures: "/3½oz", "/1lb 2oz", "-150g". */
function skipAlternativeAmounts(text: string): string {
  const separator = /^(?:[/|–-]|or|to) ?/.exec(text)?.[0];
  const alternative = separator === undefined ? null : readFixedAmount(text.slice(separator.length));
  return alternative ? skipAlternativeAmounts(addSmallerAmount(alternative).rest) : text;
}

/** Adds the second part of "1 lb 2 oz" or "1 cup plus 2 tbsp". */
function addSmallerAmount(amount: FixedAmount): FixedAmount {
  const addend = readFixedAmount(amount.rest.replace(/^,? ?(?:plus|and|\+) ?/i, ''));
  const isPart =
    addend?.measure.kind === amount.measure.kind && addend.measure.factor < amount.measure.factor;
  if (!addend || !isPart) return amount;
  const quantity = amount.quantity + (addend.quantity * addend.measure.factor) / amount.measure.factor;
  return { quantity, measure: amount.measure, rest: addend.rest };
}

/** Reads the size in "(14 ounce) cans", "x 400g/14oz tins" or "14-oz. can". */
function readSize(text: string): { size: string; rest: string } | null {
  const parenthesized = /^\(([^()]*)\) ?/.exec(text);
  if (parenthesized?.[1]) {
    const size = parenthesized[1].replace(APPROXIMATION, '').replace(/ each$/, '');
    return readFixedAmount(size) ? { size, rest: text.slice(parenthesized[0].length) } : null;
  }
  const amount = readFixedAmount(text);
  if (!amount) return null;
  const size = text.slice(0, text.length - amount.rest.length).trim();
  return { size, rest: skipAlternativeAmounts(amount.rest).replace(/^\([^()]*\) ?/, '') };
}

/** Returns whether the measure word that starts `text` belongs to the name: "4 cloves", "strip steaks". */
function isIngredientName(text: string, afterMeasure: string): boolean {
  if (/^(?:$|,|(?:eye|for|to)\b)/i.test(afterMeasure)) return true;
  const food = findExactFood(text.split(/[,(]/)[0] ?? '');
  // The catalog lists some foods with their measure, such as "cloves garlic".
  return food !== null && !/^[(\d]/.test(afterMeasure) && food !== findFood(afterMeasure);
}

/** Reads a measure with the size and adjectives before it: "2-inch piece", "heaped tbsp". */
function readQualifiedMeasure(text: string) {
  const unparenthesized = text.replace(/^\(([^()]*)\)/, '$1');
  const dimension = DIMENSION.exec(unparenthesized);
  const afterDimension = dimension ? unparenthesized.slice(dimension[0].length) : text;
  const adjectives = MEASURE_QUALIFIER.exec(afterDimension)?.[0] ?? '';
  const measureText = afterDimension.slice(adjectives.length);
  const match = readMeasure(measureText);
  if (!match || (!hasFixedSize(match.measure) && isIngredientName(measureText, match.rest))) return null;
  return { ...match, qualifier: `${dimension?.[0] ?? ''}${adjectives}`.trim() || null };
}

function readCount(line: string): { count: number | null; rest: string } {
  const text = line.replace(APPROXIMATION, '');
  // "5cm piece of ginger" begins with a size, not with a count.
  if (DIMENSION.test(text)) return { count: readQualifiedMeasure(text) ? 1 : null, rest: text };
  if (startsWithNumberedName(text)) return { count: null, rest: text };
  if (VAGUE_COUNT.test(text)) return { count: null, rest: text.replace(VAGUE_COUNT, '') };

  const withDigits = convertLeadingNumberWords(text);
  const article = /^an? /i.exec(withDigits)?.[0];
  const afterArticle = withDigits.slice(article?.length ?? 0);
  if (article && readQualifiedMeasure(afterArticle)?.measure.kind === 'approximate') {
    return { count: null, rest: afterArticle };
  }
  const range = article ? { lower: 1, rest: afterArticle } : readRange(withDigits);
  if (!range) return { count: null, rest: line };
  const rest = range.rest.replace(/^ ?(?:× ?|x(?: |(?=\d)))/i, '').replace(/^[ -]/, '');
  const dozen = /^dozen /i.exec(rest)?.[0];
  return dozen ? { count: range.lower * 12, rest: rest.slice(dozen.length) } : { count: range.lower, rest };
}

/** Reads the amount at the start of an ingredient line. Of a range or dual units, the first value counts. */
export function readIngredientAmount(line: string): IngredientAmount {
  const { count, rest: afterCount } = readCount(line);
  const leadingSize = count === null ? null : readSize(afterCount);
  const afterSize = leadingSize?.rest ?? afterCount;
  const match = readQualifiedMeasure(afterSize);
  const amount = { quantity: count, measure: null, size: null, qualifier: null };
  if (!match) return { ...amount, size: leadingSize && `${leadingSize.size} each`, rest: afterSize };

  const { measure, qualifier } = match;
  if (!hasFixedSize(measure)) {
    const sized = leadingSize ? { ...leadingSize, rest: match.rest } : readSize(match.rest);
    return { ...amount, measure, qualifier, size: sized?.size ?? null, rest: sized?.rest ?? match.rest };
  }
  if (count === null) {
    // A bare abbreviation is more likely the start of a name: "T bone steak".
    const isWrittenOut = measure === MEASURES.cup || afterSize.toLowerCase().includes(measure.name);
    return isWrittenOut
      ? { ...amount, measure, qualifier, rest: match.rest }
      : { ...amount, rest: afterSize };
  }
  const total = addSmallerAmount({ quantity: count, measure, rest: match.rest });
  return { ...amount, ...total, qualifier, rest: skipAlternativeAmounts(total.rest) };
}

/** Reads the amount of a line that names the ingredient first: "Flour: 200 g", "eggs x2". */
export function readAmountAfterName(line: string): IngredientAmount | null {
  const match = /^(\p{L}[^\d,(]*?)(?:: ?| [-–] | x ?| )(?=[\d¼-¾⅐-⅞])/u.exec(line);
  if (!match?.[1]) return null;
  const amountText = line.slice(match[0].length);
  const amount = readIngredientAmount(amountText);
  const isDelimited = amount.measure !== null || match[0] !== `${match[1]} `;
  const isComplete = /^(?:$|[,(])/.test(amount.rest) && !/ (?:about|of|for|to|into)$/i.test(match[1]);
  return amount.quantity !== null && isDelimited && isComplete
    ? { ...amount, rest: match[1] + amount.rest }
    : null;
}
