import { ABBREVIATIONS } from './abbreviations';
import {
  BRAND_KEYS,
  FILLER_WORDS,
  FOOD_WORDS,
  isKnownWord,
  listCandidateBrands,
  listCandidateWords,
  singularize,
} from './lexicon';
import { scoreReading, SCORES } from './scoreReading';

/** One printed word, with the score of each word that it may stand for. */
export interface Token {
  printed: string;
  readings: ReadonlyMap<string, number>;
}

const MIN_UNIQUE_PREFIX_LENGTH = 4;
const MIN_MISSPELLED_BRAND_LENGTH = 6;

/** A word with vowels is often a word of its own: "CREATE" is not Creamette, but "KLLG" is Kellogg's. */
function mayAbbreviateBrand(printed: string, brand: string): boolean {
  const vowelCount = printed.slice(1).match(/[aeiou]/g)?.length ?? 0;
  const isSkeleton = vowelCount <= (printed.length > 4 ? 1 : 0) && !brand.startsWith(singularize(printed));
  return isSkeleton || (printed.length >= MIN_MISSPELLED_BRAND_LENGTH && brand.length - printed.length <= 1);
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
  const spellings = [...new Set([printed, singularize(printed)])];
  const scores = candidates.map(
    (word) => [word, Math.max(...spellings.map((spelling) => scoreReading(spelling, word)))] as const,
  );
  return new Map(scores.filter(([, score]) => score > SCORES.none));
}

/** Scores a word that is neither known nor listed: as a word, else as a brand, else as a unique prefix. */
function scoreUnknownWord(printed: string): Map<string, number> {
  const readings = scoreCandidates(printed, listCandidateWords(singularize(printed)));
  if ([...readings.values()].includes(SCORES.strong)) return readings;

  const brands = listCandidateBrands(printed).filter((brand) => mayAbbreviateBrand(printed, brand));
  const strongBrands = [...scoreCandidates(printed, brands)].filter(([, score]) => score >= SCORES.strong);
  if (strongBrands.length > 0) return new Map([...readings, ...strongBrands]);

  const [completion, ...otherCompletions] = [...readings.keys()].filter((word) => word.startsWith(printed));
  if (completion && otherCompletions.length === 0 && printed.length >= MIN_UNIQUE_PREFIX_LENGTH) {
    readings.set(completion, SCORES.strong);
  }
  return readings;
}

export function createToken(printed: string): Token {
  const singular = singularize(printed);
  const listedWords = (ABBREVIATIONS.get(printed) ?? ABBREVIATIONS.get(singular) ?? []).map(singularize);
  // A brand's key has no possessive ending, which a till would print: "CARR" is carrots, not Carr's.
  const isAbbreviation =
    BRAND_KEYS.has(printed) && listedWords.some((word) => FOOD_WORDS.has(word)) && !FOOD_WORDS.has(printed);
  const isWord = isKnownWord(singular) && !isAbbreviation;
  if (!isWord && listedWords.length === 0) return { printed, readings: scoreUnknownWord(printed) };

  // A short word or a listed abbreviation is also a weak reading of other words. If it names a food,
  // it can only be their start: "CKN APL" is not cooking apples.
  const namesFood = [singular, ...listedWords].some((word) => FOOD_WORDS.has(word));
  const candidates = isWord && printed.length > 3 ? [] : listCandidateWords(printed);
  const otherWords = scoreCandidates(
    printed,
    candidates.filter((word) => !namesFood || printed.length <= 2 || word.startsWith(printed)),
  );
  const readings = new Map<string, number>([...otherWords.keys()].map((word) => [word, SCORES.weak]));
  listedWords.forEach((word, index) => readings.set(word, index === 0 ? SCORES.listed : SCORES.strong));
  if (isWord) readings.set(singular, SCORES.exact);
  return { printed, readings };
}

export const getWordScore = (printed: string): number => getBestScore(createToken(printed));
