import pluralize from 'pluralize';
import { FOODS } from '../../../domain';
import { isDictionaryWord } from '../receipts/naming/dictionary';

/** A shorter word is too often one letter away from an abbreviation: "RAY" and "RAV". */
const MIN_WORD_LENGTH = 4;

const FOOD_WORDS: ReadonlySet<string> = new Set(
  FOODS.flatMap(({ name, synonyms }) => [name, ...synonyms])
    .flatMap((name) => name.toLowerCase().split(/[^a-z]+/))
    .flatMap((word) => [pluralize.singular(word), pluralize.plural(word), word]),
);

/** Returns whether `text` is a common English word or part of a food's name, in any letter case. */
export function isKnownWord(text: string): boolean {
  const word = text.toLowerCase();
  return word.length >= MIN_WORD_LENGTH && (FOOD_WORDS.has(word) || isDictionaryWord(word));
}
