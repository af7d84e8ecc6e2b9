/** How sure it is that a printed word stands for a word of the catalog. */
export const SCORES = {
  exact: 1,
  listed: 0.95,
  /** Enough to name a food alone: "AVOCDO", "BALSMC". */
  strong: 0.8,
  /** Enough only beside a stronger word of the same name: the "BUT" of "PEANUT BUT". */
  weak: 0.5,
  none: 0,
} as const;

const MIN_STRONG_LENGTH = 4;
const MIN_SHAPE_LENGTH = 5;
const MIN_MISREAD_LENGTH = 6;
const MIN_OTHER_VOWELS_LENGTH = 8;
/** The share of a word that must remain after its end is cut off. */
const MIN_STRONG_COVERAGE = 0.6;

/** Finds the letters of `printed` in `word`, in order. Returns null if one is missing. */
function alignLetters(printed: string, word: string): { coverage: number; skippedConsonants: number } | null {
  let printedIndex = 0;
  let skippedConsonants = 0;
  for (let wordIndex = 0; wordIndex < word.length; wordIndex++) {
    const letter = word.charAt(wordIndex);
    if (letter === printed[printedIndex]) printedIndex++;
    else if (!'aeiouy'.includes(letter) && letter !== word[wordIndex - 1]) skippedConsonants++;
    if (printedIndex === printed.length)
      return { coverage: (wordIndex + 1) / word.length, skippedConsonants };
  }
  return null;
}

/** Returns whether `printed` is the initial and some later letters of `word`, in order. */
export const isAbbreviation = (printed: string, word: string): boolean =>
  printed[0] === word[0] && alignLetters(printed, word) !== null;

/** Returns whether one substituted or inserted letter turns `word` into `printed`. */
function isMisread(printed: string, word: string): boolean {
  if (word.length > printed.length) return false;
  const index = [...printed].findIndex((letter, letterIndex) => letter !== word[letterIndex]);
  const rest = printed.slice(index + 1);
  return rest === word.slice(index + 1) || rest === word.slice(index);
}

const removeDoubledLetters = (word: string): string => word.replace(/(.)\1/g, '$1');
const maskVowels = (word: string): string => word.replace(/[aeiouy]+/g, '*');

/** Returns whether `printed` is `word` without its later vowels and doubled letters. */
export const isConsonantSkeleton = (printed: string, word: string): boolean =>
  printed ===
  word.charAt(0) +
    removeDoubledLetters(word)
      .slice(1)
      .replace(/[aeiou]/g, '');

/** Returns whether swapping two adjacent letters turns `word` into `printed`. */
function isTransposed(printed: string, word: string): boolean {
  const index = [...printed].findIndex((letter, letterIndex) => letter !== word[letterIndex]);
  return (
    printed === word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2)
  );
}

/** Small shops type their own names: "ZUCHINNI", "PARSELY", "CANTELOPE". */
function isMisspelled(printed: string, word: string): boolean {
  if (printed.length < MIN_MISREAD_LENGTH || printed.at(-1) !== word.at(-1)) return false;
  const [printedLetters, wordLetters] = [removeDoubledLetters(printed), removeDoubledLetters(word)];
  const hasOtherVowels =
    printed.length >= MIN_OTHER_VOWELS_LENGTH && maskVowels(printedLetters) === maskVowels(wordLetters);
  return printedLetters === wordLetters || hasOtherVowels || isTransposed(printed, word);
}

/** The edge of a photo or a fold often costs a word its first letter. */
const hasMisreadInitial = (printed: string, word: string): boolean =>
  word.length >= MIN_MISREAD_LENGTH &&
  (printed === word.slice(1) || (word.length > MIN_MISREAD_LENGTH && printed.slice(1) === word.slice(1)));

/** Groups of capitals that the engine confuses on faded print. */
const SIMILAR_LETTERS = ['ocqg', 'odu', 'fpe', 'ilt', 'lu', 'uv', 'hmn', 'rf', 'br'];

/** Returns whether `printed` is `word` with one letter, or two of a long word, replaced by a similar one. */
function hasSimilarShape(printed: string, word: string): boolean {
  if (printed.length !== word.length || printed.length < MIN_SHAPE_LENGTH) return false;
  let remainingErrors = printed.length > MIN_MISREAD_LENGTH ? 2 : 1;
  return [...printed].every((letter, index) => {
    const expected = word.charAt(index);
    if (letter === expected) return true;
    return (
      remainingErrors-- > 0 &&
      SIMILAR_LETTERS.some((group) => group.includes(letter) && group.includes(expected))
    );
  });
}

/** Returns whether `printed` has more consonants that `word` lacks than any misreading explains. A fast rejection. */
function hasManyForeignConsonants(printed: string, word: string): boolean {
  let remainingErrors = printed.length > MIN_MISREAD_LENGTH ? 2 : 1;
  for (const letter of printed) {
    if (!word.includes(letter) && !'aeiouy'.includes(letter) && remainingErrors-- === 0) return true;
  }
  return false;
}

/** Scores `printed` as a truncation, consonant skeleton or misreading of `word`. Both are lowercase. */
export function scoreReading(printed: string, word: string): number {
  if (printed === word) return SCORES.exact;
  if (printed.length > word.length + 1 || hasManyForeignConsonants(printed, word)) return SCORES.none;
  if (hasSimilarShape(printed, word)) return SCORES.strong;
  if (printed[0] !== word[0]) return hasMisreadInitial(printed, word) ? SCORES.strong : SCORES.none;

  const alignment = alignLetters(printed, word);
  if (!alignment) {
    if (isMisspelled(printed, word)) return SCORES.strong;
    if (printed.length < MIN_STRONG_LENGTH || !isMisread(printed, word)) return SCORES.none;
    return printed.length >= MIN_MISREAD_LENGTH ? SCORES.strong : SCORES.weak;
  }
  // A long abbreviation is distinctive even without one of the word's consonants, and so is a word that lost one letter.
  const hasLostOneLetter = printed.length >= MIN_SHAPE_LENGTH && word.length === printed.length + 1;
  const allowedSkips = printed.length >= MIN_MISREAD_LENGTH || hasLostOneLetter ? 1 : 0;
  if (alignment.skippedConsonants > allowedSkips + 1) return SCORES.none;
  if (alignment.skippedConsonants > allowedSkips) return printed.length > 2 ? SCORES.weak : SCORES.none;
  const isStrong = printed.length >= MIN_STRONG_LENGTH && alignment.coverage >= MIN_STRONG_COVERAGE;
  return isStrong ? SCORES.strong : SCORES.weak;
}
