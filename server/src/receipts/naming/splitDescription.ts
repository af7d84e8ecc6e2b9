import { findExactFood, tokenize } from '../../../../domain';
import { ABBREVIATIONS } from './abbreviations';
import { BRAND_KEYS, FILLER_WORDS, FOOD_WORDS, isKnownWord, singularize } from './lexicon';
import { normalizeDescription } from './normalizeDescription';
import { parseTable } from './parseTable';
import { SCORES } from './scoreReading';
import { isLongName, MIN_JOINED_LENGTH, splitJoinedWords } from './splitJoinedWords';
import { createToken, getWordScore, isInClass, isWholeWord, type Token } from './tokens';

const MAX_BRAND_WORD_COUNT = 4;
const MIN_ABBREVIATED_BRAND_LENGTH = 6;
const MIN_REPAIRED_LENGTH = 4;
/** The letters that the engine returns on till fonts, each with the letters that were printed. */
const MISREAD_LETTERS = parseTable(
  'h: m; n: m, h; u: v, w, o; i: t, l; t: i; l: i; o: d, c; d: o; f: p, e; c q: o, g',
);

/** Returns the known word or abbreviation that one typical misreading turns into `printed`, else `printed`. */
function repairLetter(printed: string): string {
  if (printed.length < MIN_REPAIRED_LENGTH || getWordScore(printed) >= SCORES.strong) return printed;
  const spellings = [...printed].flatMap((letter, index) =>
    (MISREAD_LETTERS.get(letter) ?? []).map(
      (other) => printed.slice(0, index) + other + printed.slice(index + 1),
    ),
  );
  return (
    spellings.find(
      (spelling) => (isWholeWord(spelling) && !BRAND_KEYS.has(spelling)) || ABBREVIATIONS.has(spelling),
    ) ?? printed
  );
}

/** Returns whether `words` are one brand ("CHEEZ IT", "B CRCKR") or one split word ("SPAG HETTI"). */
function isOneWord(words: readonly string[], isAtStart: boolean): boolean {
  const joined = words.join('');
  if (BRAND_KEYS.has(singularize(joined))) return joined.length > 3;
  if (words.length > 2 || joined.length < MIN_JOINED_LENGTH) return false;
  if (words.every(isWholeWord))
    return FOOD_WORDS.has(singularize(joined)) && findExactFood(words.join(' ')) === null;
  if (ABBREVIATIONS.has(joined) || isWholeWord(joined)) return true;
  const hasUnknownWord = words.some((word) => getWordScore(word) < SCORES.listed);
  const mayBeBrand = isAtStart && hasUnknownWord && joined.length >= MIN_ABBREVIATED_BRAND_LENGTH;
  return mayBeBrand && !words.some(isLongName) && isInClass(createToken(joined), BRAND_KEYS);
}

function joinSplitWords(words: readonly string[]): string[] {
  const joinedWords: string[] = [];
  for (let start = 0; start < words.length;) {
    let run = words.slice(start, start + MAX_BRAND_WORD_COUNT);
    while (run.length > 1 && !isOneWord(run, start === 0)) run = run.slice(0, -1);
    joinedWords.push(run.join(''));
    start += run.length;
  }
  return joinedWords;
}

/** Returns the words of an abbreviation for several words ("OJ"), or `printed` after any word it implies. */
function expandPhrase(printed: string, words: readonly string[]): string[] {
  const [meaning = ''] = ABBREVIATIONS.get(printed) ?? [];
  if (meaning.includes(' ')) return meaning.split(' ');
  // "PEPPERS" implies "bell" unless another word gives the variety.
  const hasVariety = words.some(
    (word) => word !== printed && isWholeWord(word) && !FILLER_WORDS.has(singularize(word)),
  );
  return hasVariety ? [printed] : [...tokenize(meaning || printed).slice(0, -1), printed];
}

/** Splits `description` into tokens, with the spaces that the till or the engine lost or added corrected. */
export function splitDescription(description: string): Token[] {
  const words = (normalizeDescription(description).match(/[a-z]+|\d+%?/g) ?? []).filter(
    (word) => !/^\d+$/.test(word) || isKnownWord(word),
  );
  const spacedWords = joinSplitWords(words).map(repairLetter).flatMap(splitJoinedWords);
  return spacedWords.flatMap((word) => expandPhrase(word, spacedWords)).map(createToken);
}
