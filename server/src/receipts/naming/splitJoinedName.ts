import { FILLER_WORDS, NAME_INDEX } from './lexicon';
import { listMatches } from './listMatches';
import { isAbbreviation, SCORES } from './scoreReading';
import { createToken, getWordScore } from './tokens';

const MIN_NAME_LENGTH = 6;
const MAX_NAME_LENGTH = 16;
const MIN_PART_LENGTH = 2;
const MAX_PREFIX_LENGTH = 3;

interface Division {
  words: string[];
  score: number;
}

/** Returns the score of the best name whose two words `words` abbreviate in order, or 0. */
function scoreName(words: readonly string[]): number {
  if (words.every((word) => getWordScore(word) < SCORES.strong)) return SCORES.none;
  const match = listMatches(words.map(createToken), NAME_INDEX).find(
    ({ term }) =>
      term.words.length === words.length &&
      words.every((word, index) => isAbbreviation(word.replace(/s$/, ''), term.words[index] ?? '')),
  );
  return match?.score ?? SCORES.none;
}

function listDivisions(name: string): Division[] {
  if (name.length < MIN_NAME_LENGTH || name.length > MAX_NAME_LENGTH) return [];
  return Array.from({ length: name.length - 2 * MIN_PART_LENGTH + 1 }, (_, index) => {
    const words = [name.slice(0, index + MIN_PART_LENGTH), name.slice(index + MIN_PART_LENGTH)];
    return { words, score: scoreName(words) };
  }).filter(({ score }) => score > SCORES.none);
}

/** Returns the starts of `printed` that may be a store brand or a descriptor, and the empty string. */
const listPrefixes = (printed: string): string[] =>
  Array.from({ length: MAX_PREFIX_LENGTH + 1 }, (_, length) => printed.slice(0, length)).filter(
    (prefix) => prefix === '' || FILLER_WORDS.has(prefix),
  );

/**
 * Splits `printed` into the abbreviations of a two-word name, which are too short to be recognized
 * separately: "GVPROTEBAR". Returns undefined if no name fits.
 */
export function splitJoinedName(printed: string): string[] | undefined {
  const [best] = listPrefixes(printed)
    .flatMap((prefix) =>
      listDivisions(printed.slice(prefix.length)).map(({ words, score }) => ({
        words: prefix ? [prefix, ...words] : words,
        score,
      })),
    )
    .sort((first, second) => second.score - first.score);
  return best?.words;
}
