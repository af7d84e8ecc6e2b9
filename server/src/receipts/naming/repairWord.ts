import { ABBREVIATIONS } from './abbreviations';
import { BRAND_KEYS, groupBy, KNOWN_WORDS, singularize } from './lexicon';
import { parseTable } from './parseTable';
import { SCORES } from './scoreReading';
import { getWordScore } from './tokens';

const MIN_REPAIRED_LENGTH = 4;
/** The length from which a word may have two kinds of misread letter, or be a brand. */
const MIN_DISTINCTIVE_LENGTH = 6;

/** The letters that the engine returns on till fonts, each with the letters that were printed. */
const MISREAD_LETTERS = parseTable(`
  h: m, n, w; n: m, h, w; m: w, n, h; u: v, w, o; v: y, u; i: t, l; t: i; l: i; o: d, c; d: o; f: p, e
  c q: o, g; e: f, b; r: n; k: m
`);

const WORDS_BY_LENGTH = groupBy([...KNOWN_WORDS, ...ABBREVIATIONS.keys()], (word) => String(word.length));

/** A font makes the engine repeat an error, so "HUHHUS" has one kind of error. Infinity if no misreading fits. */
function countErrorKinds(printed: string, word: string): number {
  const errors: string[] = [];
  for (let index = 0; index < printed.length; index++) {
    const [letter, expected] = [printed.charAt(index), word.charAt(index)];
    if (letter === expected) continue;
    if (!MISREAD_LETTERS.get(letter)?.includes(expected)) return Infinity;
    errors.push(letter + expected);
  }
  return new Set(errors).size;
}

function findMisreadWord(printed: string, maxErrorKinds: number): string | undefined {
  return WORDS_BY_LENGTH.get(String(printed.length))?.find(
    (word) =>
      countErrorKinds(printed, word) <= maxErrorKinds &&
      (printed.length >= MIN_DISTINCTIVE_LENGTH || !BRAND_KEYS.has(word)),
  );
}

/** Returns the known word or abbreviation that typical misreadings turn into `printed`, else `printed`. */
export function repairWord(printed: string): string {
  if (printed.length < MIN_REPAIRED_LENGTH || getWordScore(printed) >= SCORES.strong) return printed;
  const singular = singularize(printed);
  const stems = printed.startsWith(singular) ? [printed, singular] : [printed];
  for (const maxErrorKinds of printed.length < MIN_DISTINCTIVE_LENGTH ? [1] : [1, 2]) {
    for (const stem of stems) {
      const word = findMisreadWord(stem, maxErrorKinds);
      if (word) return word + printed.slice(stem.length);
    }
  }
  return printed;
}

/** Returns `printed` without the food stamp flag that follows a cut-off name with no space: "BASMATI RICF". */
export function removeJoinedFlag(printed: string): string {
  const word = printed.slice(0, -1);
  const hasFlag = printed.endsWith('f') && word.length > 2 && getWordScore(printed) < SCORES.strong;
  return hasFlag && getWordScore(word) >= SCORES.strong ? word : printed;
}
