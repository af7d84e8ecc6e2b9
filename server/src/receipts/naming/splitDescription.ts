import { findExactFood, tokenize } from '../../../../domain';
import { completeLastWord } from './completeLastWord';
import { expandBrand } from './expandBrand';
import { BRAND_KEYS, FILLER_WORDS, FOOD_WORDS, isKnownWord, NAME_INDEX, singularize } from './lexicon';
import { listMatches } from './listMatches';
import { normalizeDescription } from './normalizeDescription';
import { completePlural, removeJoinedFlag, repairInitial, repairWord } from './repairWord';
import { SCORES } from './scoreReading';
import { isLongName, MIN_JOINED_LENGTH, SHORT_FOOD_WORDS, splitJoinedWords } from './splitJoinedWords';
import {
  createToken,
  getWordScore,
  isFoodWord,
  isInClass,
  isWholeWord,
  listCertainWord,
  type Token,
} from './tokens';
import { ABBREVIATIONS } from './vocabulary/abbreviations';

const MAX_BRAND_WORD_COUNT = 4;
const MIN_ABBREVIATED_BRAND_LENGTH = 6;

/** A letter after a food is a tax flag or an initial: "MILK A" is not Milka. */
const endsWithLoneLetter = (words: readonly string[]): boolean =>
  words.at(-1)?.length === 1 && FOOD_WORDS.has(words.slice(0, -1).join(''));

const isInitialsAndFood = ([firstWord = '', secondWord = '']: readonly string[]): boolean =>
  firstWord.length <= 2 && FOOD_WORDS.has(singularize(secondWord));

function isBrand(words: readonly string[]): boolean {
  const joined = words.join('');
  return joined.length > 3 && !endsWithLoneLetter(words) && BRAND_KEYS.has(singularize(joined));
}

/** Returns whether `words` are one brand ("CHEEZ IT", "B CRCKR") or one split word ("SPAG HETTI"). */
function isOneWord(words: readonly string[], isAtStart: boolean): boolean {
  const joined = words.join('');
  if (isBrand(words)) return true;
  if (endsWithLoneLetter(words) || words.length > 2) return false;
  if (joined.length < MIN_JOINED_LENGTH) return SHORT_FOOD_WORDS.has(singularize(joined));
  if (words.every(isWholeWord))
    return FOOD_WORDS.has(singularize(joined)) && findExactFood(words.join(' ')) === null;
  if (words.some(isLongName)) return FOOD_WORDS.has(singularize(joined));
  if (ABBREVIATIONS.has(joined) || isWholeWord(joined)) return true;
  const hasUnknownWord = words.some((word) => getWordScore(word) < SCORES.listed);
  const mayBeBrand = isAtStart && hasUnknownWord && joined.length >= MIN_ABBREVIATED_BRAND_LENGTH;
  return mayBeBrand && !isInitialsAndFood(words) && isInClass(createToken(joined), BRAND_KEYS);
}

function joinWords(words: readonly string[], isJoinable: typeof isOneWord): string[] {
  const joinedWords: string[] = [];
  for (let start = 0; start < words.length;) {
    let run = words.slice(start, start + MAX_BRAND_WORD_COUNT);
    while (run.length > 1 && !isJoinable(run, start === 0)) run = run.slice(0, -1);
    joinedWords.push(run.join(''));
    start += run.length;
  }
  return joinedWords;
}

/** Returns whether `parts` may be the syllables of a name: one is unknown, or one is a food of three letters. */
const mayBeSyllables = (parts: readonly string[]): boolean =>
  parts.some((part) =>
    getWordScore(part) < SCORES.strong
      ? /[aeiou]/.test(part)
      : part.length <= 3 && /[aeiou]/.test(part) && isFoodWord(createToken(part)),
  );

/** Splits `word`, unless it may be an unknown brand before a food: "FRANKFORD GRAPES", "SPRINGDALE LEMONS". */
function splitUnlessBrand(word: string, index: number, words: readonly string[]): string[] {
  const parts = splitJoinedWords(word);
  const isBrandName =
    index === 0 &&
    mayBeSyllables(parts) &&
    listMatches(words.slice(1).map(createToken), NAME_INDEX).length > 0;
  return isBrandName ? [word] : parts;
}

const isVariety = (word: string, noun: string): boolean =>
  isWholeWord(word) && (!FILLER_WORDS.has(singularize(word)) || findExactFood(`${word} ${noun}`) !== null);

/** Returns the words of an abbreviation for several words ("OJ"), or `printed` after any word it implies. */
function expandPhrase(printed: string, words: readonly string[]): string[] {
  const [meaning = ''] = ABBREVIATIONS.get(printed) ?? [];
  if (meaning.includes(' ')) return meaning.split(' ');
  // "PEPPERS" implies "bell" unless another word gives the variety.
  const hasVariety = words.some((word) => word !== printed && isVariety(word, printed));
  return hasVariety ? [printed] : [...tokenize(meaning || printed).slice(0, -1), printed];
}

/** Splits `text` between letters and digits, except within a brand ("V8"), and drops the numbers of no name. */
const listWords = (text: string): string[] =>
  (text.match(/[a-z\d%]+/g) ?? [])
    .flatMap((word) => (BRAND_KEYS.has(singularize(word)) ? word : (word.match(/[a-z]+|\d+%?/g) ?? [])))
    .filter((word) => !/^\d+$/.test(word) || isKnownWord(word));

/** Removes the words that repeat the flavor or the variety at the end: "BEEF SALAMI BEEF". */
function removeRepeatedEnding(words: readonly string[]): readonly string[] {
  const lastWord = words.at(-1) ?? '';
  const isRepeated = FOOD_WORDS.has(lastWord) && words.slice(0, -2).includes(lastWord);
  return isRepeated ? removeRepeatedEnding(words.slice(0, -1)) : words;
}

/** Returns whether two spellings name one food, as on a bilingual receipt: "BLUEBERRIES BLEUETS". */
const isSameFood = (first: Token, second: Token): boolean =>
  isFoodWord(first) && listCertainWord(first).some((word) => listCertainWord(second).includes(word));

/** Keeps the longer of two adjacent tokens that name one food. */
const removeRepeatedFoods = (tokens: readonly Token[]): Token[] =>
  tokens.filter(
    (token, index) =>
      ![tokens[index - 1], tokens[index + 1]].some(
        (other) => other && other.printed.length > token.printed.length && isSameFood(token, other),
      ),
  );

/** Splits `description` into tokens, with the spaces that the till or the engine lost or added corrected. */
export function splitDescription(description: string): Token[] {
  const words = listWords(normalizeDescription(description));
  const repairedWords = expandBrand(joinWords(words, isOneWord))
    .map(completePlural)
    .map(removeJoinedFlag)
    .map(repairWord)
    .map((word, index) => (index === 0 ? repairInitial(word) : word))
    .flatMap(splitUnlessBrand);
  // A repair or a division can reveal a brand of several words, so the words are joined again.
  const spacedWords = joinWords(repairedWords, isBrand);
  const tokens = completeLastWord(removeRepeatedEnding(spacedWords))
    .flatMap((word) => expandPhrase(word, spacedWords))
    .map(createToken);
  return removeRepeatedFoods(tokens);
}
