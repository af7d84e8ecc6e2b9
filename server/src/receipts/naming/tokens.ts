import { memoize } from '../../../../domain';
import { isDictionaryWord } from './dictionary';
import {
  BRAND_KEYS,
  FILLER_WORDS,
  FOOD_WORDS,
  getWordFrequency,
  isKnownWord,
  listCandidateBrands,
  listCandidateWords,
  singularize,
} from './lexicon';
import { isUnlikelyMisreading, listCompletion, selectLikelyWords } from './likelyWords';
import { listCorrections } from './misreadLetters';
import { scoreReading, SCORES } from './scoreReading';
import { ABBREVIATIONS } from './vocabulary/abbreviations';

/** One printed word, with the score of each word that it may stand for. */
export interface Token {
  printed: string;
  readings: ReadonlyMap<string, number>;
}

/** The lengths of the words that are too short to repair without the rest of a name. */
const MIN_MISREAD_LENGTH = 3;
const MAX_MISREAD_LENGTH = 4;
const MIN_MISSPELLED_BRAND_LENGTH = 6;
const READINGS_CACHE_SIZE = 5000;

/** A word with vowels is often a word of its own: "CREATE" is not Creamette, but "KLLG" is Kellogg's. */
function listPossibleBrands(printed: string): string[] {
  const vowelCount = printed.slice(1).match(/[aeiou]/g)?.length ?? 0;
  const isSkeleton = vowelCount <= (printed.length > 4 ? 1 : 0);
  const mayBeMisspelled = printed.length >= MIN_MISSPELLED_BRAND_LENGTH;
  const singular = singularize(printed);
  return listCandidateBrands(printed).filter(
    (brand) =>
      (isSkeleton && !brand.startsWith(singular)) || (mayBeMisspelled && brand.length - printed.length <= 1),
  );
}

export const isWholeWord = (printed: string): boolean => isKnownWord(singularize(printed));

export function getBestScore({ readings }: Token): number {
  return Math.max(SCORES.none, ...readings.values());
}

/** Returns the likeliest words for `token`; none if even those are weak. */
export function listLikelyWords(token: Token): string[] {
  const minScore = Math.max(getBestScore(token), SCORES.strong);
  return [...token.readings].filter(([, score]) => score >= minScore).map(([word]) => word);
}

/** Returns the word that `token` stands for, as a list that is empty if the word is uncertain. */
export function listCertainWord(token: Token): string[] {
  const words = listLikelyWords(token);
  return words.length === 1 ? words : [];
}

export const isInClass = (token: Token, wordClass: ReadonlySet<string>): boolean =>
  listLikelyWords(token).some((word) => wordClass.has(word));

export const isFoodWord = (token: Token): boolean =>
  isInClass(token, FOOD_WORDS) && !isInClass(token, FILLER_WORDS);

export const isPlural = ({ printed, readings }: Token): boolean =>
  printed.endsWith('s') && !readings.has(printed) && [...readings.values()].includes(SCORES.exact);

export const isAmbiguous = ({ readings }: Token): boolean =>
  [...readings.values()].filter((score) => score >= SCORES.strong).length > 1;

export const isUnknown = (token: Token): boolean => listLikelyWords(token).length === 0;

export const isSignificant = (token: Token): boolean =>
  !isInClass(token, FILLER_WORDS) && (token.printed.length > 3 || !isUnknown(token));

/** Returns whether `token` is too short an abbreviation to imply a food or a non-food alone. */
export function isVague(token: Token): boolean {
  const score = getBestScore(token);
  return token.printed.length <= 2
    ? score < SCORES.exact
    : token.printed.length <= 4 && score < SCORES.listed;
}

function scoreCandidates(printed: string, candidates: readonly string[]): Map<string, number> {
  const singular = singularize(printed);
  const scores = new Map<string, number>();
  for (const word of candidates) {
    // The plural of a word in "o" has one more letter: "TOMATDES".
    const stem = word.endsWith('o') && printed.endsWith('es') ? printed.slice(0, -2) : singular;
    const stemScore = stem === printed ? SCORES.none : scoreReading(stem, word);
    const score = Math.max(scoreReading(printed, word), stemScore);
    if (score > SCORES.none) scores.set(word, score);
  }
  return scores;
}

const listStrongWords = (printed: string, scores: ReadonlyMap<string, number>): string[] =>
  [...scores]
    .filter(([word, score]) => score >= SCORES.strong && !isUnlikelyMisreading(printed, word))
    .map(([word]) => word);

const createWeakReadings = (words: Iterable<string>): Map<string, number> =>
  new Map([...words].map((word) => [word, SCORES.weak]));

/** Returns the words that `printed` spells or abbreviates after one letter is corrected: "NLK", "FICE". */
function listMisreadWords(printed: string): string[] {
  if (printed.length < MIN_MISREAD_LENGTH || printed.length > MAX_MISREAD_LENGTH) return [];
  return listCorrections(printed)
    .flatMap((word) => ABBREVIATIONS.get(word) ?? word)
    .map(singularize)
    .filter(isKnownWord);
}

/** Scores a word that is neither known nor listed: as a word, else as a brand, else as a dominant completion. */
function scoreUnknownWord(printed: string): Map<string, number> {
  const scores = scoreCandidates(printed, listCandidateWords(singularize(printed)));
  const readings = createWeakReadings(scores.keys());
  if (isDictionaryWord(printed)) return readings;

  const strongWords = listStrongWords(printed, scores);
  if (strongWords.length > 0) {
    for (const word of selectLikelyWords(printed, strongWords)) readings.set(word, SCORES.strong);
    return readings;
  }

  const strongBrands = listStrongWords(printed, scoreCandidates(printed, listPossibleBrands(printed)));
  const words = strongBrands.length > 0 ? strongBrands : listCompletion(printed, [...scores.keys()]);
  for (const word of words) readings.set(word, SCORES.strong);
  return readings;
}

function scoreWord(printed: string): ReadonlyMap<string, number> {
  const singular = singularize(printed);
  const listedWords = (ABBREVIATIONS.get(printed) ?? ABBREVIATIONS.get(singular) ?? []).map(singularize);
  // A brand's key has no possessive ending, which a till would print: "CARR" is carrots, not Carr's.
  const isFoodAbbreviation =
    BRAND_KEYS.has(printed) && listedWords.some((word) => FOOD_WORDS.has(word)) && !FOOD_WORDS.has(printed);
  // A listed abbreviation that ends in "s" is no plural of a rare word: "RAIS".
  const isFalsePlural =
    singular !== printed && ABBREVIATIONS.has(printed) && getWordFrequency(singular) === 1;
  const isWord = isKnownWord(singular) && !isFoodAbbreviation && !isFalsePlural;
  if (!isWord && listedWords.length === 0) {
    const misreadWords = createWeakReadings(listMisreadWords(printed));
    return new Map([...misreadWords, ...scoreUnknownWord(printed)]);
  }

  // A short word or a listed abbreviation is also a weak reading of other words. If it names a food,
  // it can only be their start: "CKN APL" is not cooking apples.
  const namesFood = [singular, ...listedWords].some((word) => FOOD_WORDS.has(word));
  const isCandidate = (word: string): boolean => {
    if (isWord && printed.length > 3) return namesFood ? word === `${printed}ed` : word.startsWith(printed);
    return (!namesFood && !isWord) || printed.length <= 2 || word.startsWith(printed);
  };
  const otherWords = scoreCandidates(printed, listCandidateWords(printed).filter(isCandidate));
  const readings = createWeakReadings(otherWords.keys());
  listedWords.forEach((word, index) => readings.set(word, index === 0 ? SCORES.listed : SCORES.strong));
  if (isWord) readings.set(singular, SCORES.exact);
  return readings;
}

const getReadings = memoize(scoreWord, READINGS_CACHE_SIZE);

export const createToken = (printed: string): Token => ({ printed, readings: getReadings(printed) });

export const getWordScore = (printed: string): number => getBestScore(createToken(printed));
