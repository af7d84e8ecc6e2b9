import { groupBy } from '../maps';
import { getWordCost } from '../model/wordFrequencies';
import { WORDS_BY_SPELLING, type Word } from '../words';
import { MISREAD_LETTERS } from './editCost';

/** The length from which a word is recognizable with a wrong or a lost initial. */
const MIN_DISTINCTIVE_LENGTH = 4;

export interface Spelling {
  text: string;
  word: Word;
  wordCost: number;
  letterMask: number;
}

/** Returns one bit for each letter in `text`, and one for any other character. */
export function getLetterMask(text: string): number {
  let mask = 0;
  for (const character of text) mask |= 1 << (character < 'a' ? 26 : character.charCodeAt(0) - 97);
  return mask;
}

const SPELLINGS: readonly Spelling[] = [...WORDS_BY_SPELLING]
  .map(([text, word]) => ({ text, word, wordCost: getWordCost(word), letterMask: getLetterMask(text) }))
  .sort((first, second) => first.wordCost - second.wordCost);

const SPELLINGS_BY_INITIAL = groupBy(SPELLINGS, ({ text }) => text.charAt(0));
const SPELLINGS_BY_NEXT_LETTERS = groupBy(SPELLINGS, ({ text }) => text.slice(1, 3));
const WORDS_BY_STEM = groupBy(new Set(WORDS_BY_SPELLING.values()), ({ stem }) => stem);

const SPELLINGS_BY_ENDING = groupBy(SPELLINGS, ({ text }) => text.slice(2));

/** Returns the words that are `ending` after two more letters. */
export const listWordsByEnding = (ending: string): Word[] =>
  (SPELLINGS_BY_ENDING.get(ending) ?? []).map(({ word }) => word);

/** Returns the plural of a singular `word` or the reverse, if the vocabulary has it. */
export const findOtherNumber = (word: Word): Word | undefined =>
  WORDS_BY_STEM.get(word.stem)?.find((other) => other !== word);

/**
 * Returns lists of the spellings that `printed` may stand for, each with the most frequent first.
 * @param mayHaveWrongInitial Whether to include the spellings with a misread, replaced or lost initial.
 */
export function listSpellingGroups(printed: string, mayHaveWrongInitial: boolean): (readonly Spelling[])[] {
  const initial = printed.charAt(0);
  const groups = [SPELLINGS_BY_INITIAL.get(initial)];
  if (mayHaveWrongInitial) {
    if (printed.length <= MIN_DISTINCTIVE_LENGTH || /\d/.test(initial))
      groups.push(...(MISREAD_LETTERS.get(initial) ?? []).map((letter) => SPELLINGS_BY_INITIAL.get(letter)));
    if (printed.length >= MIN_DISTINCTIVE_LENGTH)
      groups.push(
        SPELLINGS_BY_NEXT_LETTERS.get(printed.slice(1, 3)),
        SPELLINGS_BY_NEXT_LETTERS.get(printed.slice(0, 2)),
      );
  }
  return groups.filter((group) => group !== undefined);
}
