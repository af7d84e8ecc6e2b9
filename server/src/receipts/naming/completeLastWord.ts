import { isDictionaryWord } from './dictionary';
import { EVERYDAY_FOOD_WORDS, FOOD_WORDS, FOODS_BY_BRAND_KEY, KNOWN_WORDS, singularize } from './lexicon';
import { SCORES } from './scoreReading';
import { createToken, getWordScore, isFoodWord } from './tokens';

const MIN_PREFIX_LENGTH = 3;
/** The narrowest column of a till. A shorter description was not cut off. */
const MIN_COLUMN_WIDTH = 12;
const KNOWN_WORD_LIST = [...KNOWN_WORDS];

const impliesProduct = (printed: string): boolean =>
  isFoodWord(createToken(printed)) || FOODS_BY_BRAND_KEY.has(singularize(printed));

/** Returns the only everyday food that starts with `prefix`, else the only known word. */
function findCompletion(prefix: string): string | undefined {
  const [completions = []] = [EVERYDAY_FOOD_WORDS, KNOWN_WORD_LIST]
    .map((words) => [...new Set(words.filter((word) => word.startsWith(prefix)))])
    .filter((words) => words.length > 0);
  return completions.length === 1 ? completions[0] : undefined;
}

/** Completes the food that the till cut off, if no other word names one: "ACME FRESH MIL". */
export function completeLastWord(words: readonly string[]): readonly string[] {
  const otherWords = words.slice(0, -1);
  const prefix = words.at(-1) ?? '';
  if (prefix.length < MIN_PREFIX_LENGTH || words.join(' ').length < MIN_COLUMN_WIDTH) return words;
  if (isDictionaryWord(prefix) || getWordScore(prefix) >= SCORES.strong) return words;
  const completion = findCompletion(prefix);
  if (!completion || !FOOD_WORDS.has(completion) || otherWords.some(impliesProduct)) return words;
  return [...otherWords, completion];
}
