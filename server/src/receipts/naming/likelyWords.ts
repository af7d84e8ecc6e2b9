import { isDictionaryWord } from './dictionary';
import { BRAND_KEYS, CATALOG_WORDS, FOOD_WORDS, getWordFrequency, singularize } from './lexicon';
import { isAbbreviation } from './scoreReading';

const MIN_PREFIX_LENGTH = 4;
const MIN_DISTINCTIVE_LENGTH = 7;
/** How many times as frequent as its rivals a word must be to exclude them. */
const MIN_FREQUENCY_RATIO = 2;

/** Returns whether `word` is too rare for a short `printed` to be its misreading: "HANDAR" is not haldar. */
export const isUnlikelyMisreading = (printed: string, word: string): boolean =>
  printed.length < MIN_DISTINCTIVE_LENGTH &&
  (FOOD_WORDS.has(word) || BRAND_KEYS.has(word)) &&
  !CATALOG_WORDS.has(word) &&
  getWordFrequency(word) === 1 &&
  !isDictionaryWord(word) &&
  !isAbbreviation(singularize(printed), word);

/** Returns the `words` that no far more frequent one excludes. */
function listFrequentWords(words: readonly string[]): string[] {
  const maxFrequency = Math.max(...words.map(getWordFrequency));
  return words.filter((word) => getWordFrequency(word) * MIN_FREQUENCY_RATIO > maxFrequency);
}

/**
 * Returns the likeliest of the `words` that `printed` fits. A long start decides ("NECTARI"). Else a frequent
 * word is likelier than a rare one ("BROCCL" is broccoli, not broccolini), and then an abbreviation likelier
 * than a misreading.
 */
export function selectLikelyWords(printed: string, words: readonly string[]): string[] {
  const completions = words.filter(
    (word) => printed.length >= MIN_DISTINCTIVE_LENGTH && word.startsWith(printed),
  );
  const frequentWords = listFrequentWords(completions.length > 0 ? completions : words);
  const abbreviatedWords = frequentWords.filter((word) => isAbbreviation(singularize(printed), word));
  return abbreviatedWords.length > 0 ? abbreviatedWords : frequentWords;
}

/** Returns whether `printed` is consonants of `word` that include its last letter: "MSTD". */
const isContraction = (printed: string, word: string): boolean =>
  !/[aeiou]/.test(printed) && printed.at(-1) === word.at(-1) && isAbbreviation(printed, word);

/** Returns the one likely word that `printed` starts or contracts, as a list that is empty if there are several. */
export function listCompletion(printed: string, words: readonly string[]): string[] {
  if (printed.length < MIN_PREFIX_LENGTH) return [];
  const completions = listFrequentWords(
    words.filter((word) => word.startsWith(printed) || isContraction(printed, word)),
  );
  return completions.length === 1 ? completions : [];
}
