import { removeAccents, tokenize } from '../../../../domain';
import { listCandidateWords } from './lexicon';
import { listCorrections } from './misreadLetters';
import { isWholeWord } from './tokens';
import { ABBREVIATIONS, PUNCTUATED_ABBREVIATIONS } from './vocabulary/abbreviations';

/** Characters that recognition returns in place of a capital letter, by where they stand in a word. */
const MISREAD_CHARACTERS: [RegExp, string][] = [
  [/(?<=[A-Z])l(?=[A-Z]{2})|(?<=[A-Z]{2})l(?=[A-Z])/g, 'I'],
  [/(?<=[a-z])00(?![\d.]|g\b|ml\b)/gi, 'OO'],
  [/(?<=[a-z])0(?!\d)|(?<!\d)0(?=[a-z]{2})/gi, 'O'],
  [/(?<=[a-z])1(?=[a-z])/gi, 'I'],
  [/(?<=[a-z]{3})5(?![\d%.])|(?<=[a-z]{2})5(?=[a-z]{2})|(?<![\d.])5(?=[a-z]{4})/gi, 'S'],
  [/(?<![\d.])8(?=[a-z]{4})/gi, 'B'],
];

const WORD_WITH_DIGIT = /\b(?=\w{3})[a-z]*(?:11|\d)[a-z]*\b/gi;
const CAMEL_CASE_BOUNDARY = /(?<=[A-Z][a-z]+)(?=[A-Z][a-z])/g;
/** An ingredient that the product lacks. Eggs that are free range are still eggs. */
const ABSENT_FOOD =
  /\b(?:(?:low|less|reduced|zero|no)(?: added)? (?:salt|sugar)|(?:egg|nut|salt|sugar|wheat) ?(?:less|free(?! ?r)))\b/g;
const PUNCTUATED_WORD = /\b[a-z]+[/&][a-z]+\b/g;
const SHORTENED_COMPOUND = /\b([a-z])\/([a-z]{3,})\b/g;

/** Replaces the digit in `printed` if a similar letter gives a word: "MI1K", "Ro11s". "EGGS6" keeps its count. */
function repairDigit(printed: string): string {
  const isWord = (word: string) => isWholeWord(word) || ABBREVIATIONS.has(word);
  const lowercase = printed.toLowerCase();
  if (isWholeWord(lowercase.replace(/^\d|\d$/, ''))) return printed;
  const corrections = [lowercase.replace(/(?<=[aeiou])11/, 'll'), ...listCorrections(lowercase)];
  return corrections.find((word) => !/\d/.test(word) && isWord(word)) ?? printed;
}

/** Restores a compound whose first part is cut to its initial, if only one word fits: "P/APPLE", "W/MEAL". */
function expandCompound(printed: string, initial: string, ending: string): string {
  const singularEnding = tokenize(ending).at(-1) ?? ending;
  const words = new Set(
    listCandidateWords(initial).filter(
      (word) => word.endsWith(singularEnding) && word.length > singularEnding.length + 2,
    ),
  );
  const [word] = words;
  return word !== undefined && words.size === 1 ? word : printed;
}

/** Returns `description` with letters in place of the digits that recognition returned for them. */
export const repairCharacters = (description: string): string =>
  MISREAD_CHARACTERS.reduce(
    (text, [pattern, letter]) => text.replace(pattern, letter),
    description.replace(WORD_WITH_DIGIT, repairDigit),
  );

/**
 * Returns `description` in lowercase without accents, misread digits, absent foods and abbreviations with a slash.
 * A remark in brackets becomes a "with" clause.
 */
export function normalizeDescription(description: string): string {
  return removeAccents(repairCharacters(description).replace(CAMEL_CASE_BOUNDARY, ' ').toLowerCase())
    .replace(/['’]/g, '')
    .replaceAll('\\', '/')
    .replace(PUNCTUATED_WORD, (printed) => PUNCTUATED_ABBREVIATIONS.get(printed)?.[0] ?? printed)
    .replace(ABSENT_FOOD, ' ')
    .replace(SHORTENED_COMPOUND, expandCompound)
    .replace(/(?<= |[a-z]{3})w\/|\((?=.{4,}\))/g, ' with ');
}
