import { removeAccents, tokenize } from '../../../../domain';

/** A word of the vocabulary. Singular and plural are two words: "strawberry" is a flavor, "strawberries" a food. */
export interface Word {
  text: string;
  /** What the singular and the plural share. */
  stem: string;
}

/** Stands before the first and after the last word of a title. */
export const BOUNDARY: Word = { text: '', stem: '' };
/** Stands for any printed text outside the vocabulary. */
export const UNKNOWN: Word = { text: '?', stem: '?' };

const wordsByKey = new Map<string, Word>();
const wordsBySpelling = new Map<string, Word>();

/** Every spelling that `parseWords` has read. Dialects share a word: "yogurt", "yoghurt". */
export const WORDS_BY_SPELLING: ReadonlyMap<string, Word> = wordsBySpelling;

/** Splits `text` into lowercase runs of letters and digits, without accents and apostrophes. */
export const splitText = (text: string): string[] =>
  removeAccents(text.toLowerCase())
    .replace(/['’]/g, '')
    .match(/[a-z\d%]+/g) ?? [];

function addWord(spelling: string): Word {
  const stem = tokenize(spelling).at(-1) ?? spelling;
  const key = spelling.endsWith('s') && !stem.endsWith('s') ? `${stem} plural` : stem;
  const word = wordsByKey.get(key) ?? { text: spelling, stem };
  wordsByKey.set(key, word);
  wordsBySpelling.set(spelling, word);
  return word;
}

/** Returns the words of `phrase`, and adds the new ones to the vocabulary. Not for printed text. */
export const parseWords = (phrase: string): Word[] =>
  splitText(phrase.replaceAll('&', ' and ')).map(
    (spelling) => wordsBySpelling.get(spelling) ?? addWord(spelling),
  );
