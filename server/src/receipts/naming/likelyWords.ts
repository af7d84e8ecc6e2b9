import { getWordFrequency, singularize } from './lexicon';
import { isAbbreviation } from './scoreReading';

const MIN_PREFIX_LENGTH = 4;
/** How many times as frequent as its rivals a word must be to exclude them. */
const MIN_FREQUENCY_RATIO = 2;

/** Returns the `words` that no far more frequent one excludes. */
function listFrequentWords(words: readonly string[]): string[] {
  const maxFrequency = Math.max(...words.map(getWordFrequency));
  return words.filter((word) => getWordFrequency(word) * MIN_FREQUENCY_RATIO > maxFrequency);
}

/**
 * Returns the likeliest of the `words` that `printed` fits. An abbreviation is likelier than a misreading,
 * and a frequent word likelier than a rare one: "BROCCL" is broccoli, not broccolini.
 */
export function selectLikelyWords(printed: string, words: readonly string[]): string[] {
  const abbreviatedWords = words.filter((word) => isAbbreviation(singularize(printed), word));
  return listFrequentWords(abbreviatedWords.length > 0 ? abbreviatedWords : words);
}

/** Returns the one likely word that starts with `printed`, as a list that is empty if there are several. */
export function listCompletion(printed: string, words: readonly string[]): string[] {
  if (printed.length < MIN_PREFIX_LENGTH) return [];
  const completions = listFrequentWords(words.filter((word) => word.startsWith(printed)));
  return completions.length === 1 ? completions : [];
}
