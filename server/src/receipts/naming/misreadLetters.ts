import { parseTable } from './parseTable';

/** The characters that the engine returns on till fonts, each with the letters that were printed. */
const MISREAD_LETTERS = parseTable(`
  h: m, n, w; n: m, h, w; m: w, n, h; u: v, w, o, d; v: y, u, w; i: t, l; t: i; l: i, u; o: d, c; d: o; p: r
  f: p, e, r; c q: o, g; e: f, b; r: n, m; k: m; j: i, t; x: k; 0: o, d; 1: i, l; 5: s; 6: g; 8: b
`);

const listPrintedLetters = (character: string): string[] => MISREAD_LETTERS.get(character) ?? [];

/** Returns the spellings that one misread character turns into `printed`. */
export const listCorrections = (printed: string): string[] =>
  [...printed].flatMap((character, index) =>
    listPrintedLetters(character).map(
      (letter) => printed.slice(0, index) + letter + printed.slice(index + 1),
    ),
  );

/**
 * Counts the kinds of misread letter that turn the start of `word` into `printed`. A font makes the engine
 * repeat an error, so "HUHHUS" has one kind. Returns Infinity if no misreading fits.
 */
export function countErrorKinds(printed: string, word: string): number {
  const errors: string[] = [];
  for (let index = 0; index < printed.length; index++) {
    const [letter, expected] = [printed.charAt(index), word.charAt(index)];
    if (letter === expected) continue;
    if (!listPrintedLetters(letter).includes(expected)) return Infinity;
    errors.push(letter + expected);
  }
  return new Set(errors).size;
}
