// Every cost in receipt naming is a negative natural logarithm of a probability, so costs add up.
import { parseTable } from '../parseTable';

/** The characters that the engine returns on till fonts, each with the letters that were printed. */
export const MISREAD_LETTERS = parseTable(`
  h: m, n, w; n: m, h, w; m: w, n, h; u: v, w, o, d, l; v: y, u, w; i: t, l; t: i; l: i, u; o: d, c, q, g; d: o
  p: r, f; f: p, e, r; c q: o, g; g: o, c; e: f, b; r: n, m, b; b: r, e; k: m, x; j: i, t; x: k
  0: o, d; 1: i, l; 2: z; 5: s; 6: g; 8: b
`);

export const SUBSTITUTION_COSTS = { digit: 1.5, misreadLetter: 3, vowel: 6, other: 7.5 };
const INSERTION_COSTS = { doubled: 5, other: 7.5 };
const LOST_INITIAL_COST = 6;

/** How a till prints a word. Each value is the cost of keeping or dropping one letter after the initial. */
interface Style {
  baseCost: number;
  keep: { vowel: number; consonant: number };
  drop: { vowel: number; doubled: number; weakConsonant: number; consonant: number };
  /** The cost of cutting off the rest of a word: within the line, and at its end. */
  cutOff: { inner: number; last: number };
}

const SPELLED_OUT: Style = {
  baseCost: 0,
  keep: { vowel: 0, consonant: 0 },
  drop: { vowel: 5, doubled: 4, weakConsonant: 6, consonant: 6 },
  cutOff: { inner: 4.6, last: 3.2 },
};

const ABBREVIATED: Style = {
  baseCost: 2.2,
  keep: { vowel: 1.6, consonant: 0.1 },
  drop: { vowel: 0.25, doubled: 0.3, weakConsonant: 1.8, consonant: 2.2 },
  cutOff: { inner: 2, last: 1.6 },
};

const VOWELS = 'aeiouy';
const WEAK_CONSONANTS = 'chlnrw';
const ASCII_SIZE = 128;

function getSubstitutionCost(printed: string, letter: string): number {
  if (printed === letter) return 0;
  if (MISREAD_LETTERS.get(printed)?.includes(letter))
    return /\d/.test(printed) ? SUBSTITUTION_COSTS.digit : SUBSTITUTION_COSTS.misreadLetter;
  return VOWELS.includes(printed) && VOWELS.includes(letter)
    ? SUBSTITUTION_COSTS.vowel
    : SUBSTITUTION_COSTS.other;
}

/** Indexed by `letter code × ASCII_SIZE + printed code`, because the inner loop runs millions of times per receipt. */
const SUBSTITUTION_TABLE = Float64Array.from({ length: ASCII_SIZE ** 2 }, (_, index) =>
  getSubstitutionCost(String.fromCharCode(index % ASCII_SIZE), String.fromCharCode(index / ASCII_SIZE)),
);

function getKeepCost(spelling: string, index: number, { keep }: Style): number {
  if (index === 0) return 0;
  return VOWELS.includes(spelling.charAt(index)) ? keep.vowel : keep.consonant;
}

function getDropCost(spelling: string, index: number, { drop }: Style): number {
  const letter = spelling.charAt(index);
  if (index === 0) return LOST_INITIAL_COST;
  if (letter === spelling[index - 1]) return drop.doubled;
  if (VOWELS.includes(letter)) return drop.vowel;
  return WEAK_CONSONANTS.includes(letter) ? drop.weakConsonant : drop.consonant;
}

/** A weighted Levenshtein distance in which the end of `spelling` may be cut off. */
function getStyleCost(
  printed: string,
  spelling: string,
  style: Style,
  isLast: boolean,
  maxCost: number,
): number {
  const cutOffCost = isLast ? style.cutOff.last : style.cutOff.inner;
  // costs[count] is the cost of printing the letters so far as the first `count` characters of `printed`.
  const costs: number[] = [];
  for (let count = 0; count <= printed.length; count++)
    costs.push(style.baseCost + count * INSERTION_COSTS.other);

  let minCost = Infinity;
  for (let index = 0; index < spelling.length; index++) {
    const code = spelling.charCodeAt(index);
    const keepCost = getKeepCost(spelling, index, style);
    const dropCost = getDropCost(spelling, index, style);
    let diagonal = costs[0] ?? 0;
    let cost = diagonal + dropCost;
    let minRowCost = cost;
    costs[0] = cost;
    for (let count = 1; count <= printed.length; count++) {
      const printedCode = printed.charCodeAt(count - 1);
      const above = costs[count] ?? 0;
      cost = Math.min(
        diagonal + keepCost + (SUBSTITUTION_TABLE[code * ASCII_SIZE + printedCode] ?? 0),
        above + dropCost,
        cost + (printedCode === code ? INSERTION_COSTS.doubled : INSERTION_COSTS.other),
      );
      costs[count] = cost;
      diagonal = above;
      minRowCost = Math.min(minRowCost, cost);
    }
    minCost = Math.min(minCost, index === spelling.length - 1 ? cost : cost + cutOffCost);
    if (minRowCost > maxCost) break;
  }
  return minCost;
}

/**
 * Returns the cost of a till and the engine turning `spelling` into `printed`. Both are lowercase ASCII.
 * @param isLast Whether `printed` ends its line, where words are cut off more often.
 * @param maxCost Ends the search early. A result above it is inexact.
 */
export function getEditCost(printed: string, spelling: string, isLast: boolean, maxCost = Infinity): number {
  const cost = getStyleCost(printed, spelling, SPELLED_OUT, isLast, maxCost);
  const mayBeAbbreviated = printed.length < spelling.length && cost > ABBREVIATED.baseCost;
  return mayBeAbbreviated
    ? Math.min(cost, getStyleCost(printed, spelling, ABBREVIATED, isLast, maxCost))
    : cost;
}
