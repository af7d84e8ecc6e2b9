import { removeAccents, tokenize } from '../../../../domain';
import { getOrCreate } from './maps';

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

/** Splits `text` into lowercase runs of letters and digits, without accents and apostrophes. "3.25%" is one run. */
export const splitText = (text: string): string[] =>
  removeAccents(text.toLowerCase())
    .replace(/['’]|(?<=\d)\.(?=\d+%)/g, '')
    .match(/[a-z\d%]+/g) ?? [];

/** Gives each word one object, so that words can be compared and used as keys by identity. */
export class Vocabulary {
  /** Dialects share a word: "yogurt", "yoghurt". */
  readonly wordsBySpelling = new Map<string, Word>();
  private readonly wordsByKey = new Map<string, Word>();

  /** Returns the words of `phrase`, after adding the new ones. */
  addPhrase(phrase: string): Word[] {
    return splitText(phrase).map((spelling) =>
      getOrCreate(this.wordsBySpelling, spelling, () => this.addSpelling(spelling)),
    );
  }

  private addSpelling(spelling: string): Word {
    const stem = tokenize(spelling).at(-1) ?? spelling;
    const key = spelling.endsWith('s') && !stem.endsWith('s') ? `${stem} plural` : stem;
    return getOrCreate(this.wordsByKey, key, () => ({ text: spelling, stem }));
  }
}
