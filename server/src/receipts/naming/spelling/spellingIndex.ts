import { memoize } from '../../../../../domain';
import { groupBy } from '../maps';
import { WORDS_BY_SPELLING } from '../model/corpus';
import { getWordCost } from '../model/wordFrequencies';
import type { Word } from '../words';
import { MISREAD_LETTERS } from './editCost';

/** The length from which a word is recognizable with a wrong or a lost initial. */
const MIN_DISTINCTIVE_LENGTH = 4;
const CACHE_SIZE = 5000;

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
export const findOtherInflection = (word: Word): Word | undefined =>
  WORDS_BY_STEM.get(word.stem)?.find((other) => other !== word);

function isSubsequence(letters: string, text: string): boolean {
  let count = 0;
  for (let index = 0; index < text.length; index++) if (text[index] === letters[count]) count++;
  return count === letters.length;
}

/** Returns the spellings that have the initial of `printed`, the most frequent first. */
export const listSpellingsByInitial = (printed: string): readonly Spelling[] =>
  SPELLINGS_BY_INITIAL.get(printed.charAt(0)) ?? [];

/** Returns those of `listSpellingsByInitial` that have all letters of `printed` in order. */
export const listExpansions: (printed: string) => readonly Spelling[] = memoize(
  (printed) =>
    printed.length === 1
      ? listSpellingsByInitial(printed)
      : listExpansions(printed.slice(0, -1)).filter(({ text }) => isSubsequence(printed, text)),
  CACHE_SIZE,
);

/** Returns lists of the spellings whose initial `printed` may have misread, replaced or lost. */
export function listSpellingsByOtherInitials(printed: string): (readonly Spelling[])[] {
  const initial = printed.charAt(0);
  const misreadInitials =
    printed.length <= MIN_DISTINCTIVE_LENGTH || /\d/.test(initial)
      ? (MISREAD_LETTERS.get(initial) ?? [])
      : [];
  const nextLetters =
    printed.length >= MIN_DISTINCTIVE_LENGTH ? [printed.slice(1, 3), printed.slice(0, 2)] : [];
  return [
    ...misreadInitials.map(listSpellingsByInitial),
    ...nextLetters.map((letters) => SPELLINGS_BY_NEXT_LETTERS.get(letters) ?? []),
  ];
}
