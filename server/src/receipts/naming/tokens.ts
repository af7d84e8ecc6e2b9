import { tokenize } from '../../../../domain';
import { ABBREVIATIONS } from './abbreviations';
import { BRAND_FOODS, IMPLIED_FOODS } from './brands';
import { FILLER_WORDS, isKnownWord, listCandidateWords } from './lexicon';
import { normalizeDescription } from './normalizeDescription';
import { scoreReading, SCORES } from './scoreReading';

/** One printed word, with the score of each word that it may stand for. */
export interface Token {
  printed: string;
  readings: ReadonlyMap<string, number>;
}

const MIN_JOINED_LENGTH = 5;
const MAX_JOINED_LENGTH = 30;

const singularize = (printed: string): string => tokenize(printed).at(-1) ?? printed;

const isWholeWord = (printed: string): boolean => isKnownWord(singularize(printed));

function getBestScore({ readings }: Token): number {
  return Math.max(SCORES.none, ...readings.values());
}

/** Returns the likeliest words for `token`; none if even those are weak. */
export function listLikelyWords(token: Token): string[] {
  const minScore = Math.max(getBestScore(token), SCORES.strong);
  return [...token.readings].filter(([, score]) => score >= minScore).map(([word]) => word);
}

export const isInClass = (token: Token, wordClass: ReadonlySet<string>): boolean =>
  listLikelyWords(token).some((word) => wordClass.has(word));

export const isFoodWord = (token: Token): boolean =>
  listLikelyWords(token).length > 0 && !isInClass(token, FILLER_WORDS);

function createToken(printed: string): Token {
  const singular = singularize(printed);
  const listedWords = (ABBREVIATIONS.get(printed) ?? ABBREVIATIONS.get(singular) ?? []).map(singularize);
  const isWord = isWholeWord(printed) || BRAND_FOODS.has(printed);
  const readings = new Map<string, number>();

  // A real word or a listed abbreviation is at most a weak reading of any other word.
  const maxScore = isWord || listedWords.length > 0 ? SCORES.weak : SCORES.strong;
  for (const word of isWord && printed.length > 3 ? [] : listCandidateWords(printed)) {
    const score = Math.max(scoreReading(printed, word), scoreReading(singular, word));
    if (score > SCORES.none) readings.set(word, Math.min(score, maxScore));
  }
  listedWords.forEach((word, index) => readings.set(word, index === 0 ? SCORES.listed : SCORES.strong));
  if (isWord) readings.set(singular, SCORES.exact);
  return { printed, readings };
}

/** Short words occur inside longer ones by chance, so they must be exact, or have no vowel. */
const getMinPartScore = (part: string): number =>
  part.length > 4 || /^[^aeiou]{4}$/.test(part) ? SCORES.strong : SCORES.listed;

/** Returns the best division of `printed` into known words, or null if there is none. */
function findDivision(printed: string): string[] | null {
  const divisions = new Map([[0, { words: [] as string[], score: 0 }]]);
  for (let start = 0; start < printed.length; start++) {
    const head = divisions.get(start);
    if (!head) continue;
    for (let end = start + 2; end <= printed.length; end++) {
      const word = printed.slice(start, end);
      // Two letters are a store brand at the start, a packaging mark at the end, or a preposition.
      const isAtEdge = start === 0 || end === printed.length;
      if (word.length === 2 && !(FILLER_WORDS.has(word) && isAtEdge) && word !== 'on') continue;
      const wordScore = getBestScore(createToken(word));
      if (wordScore < getMinPartScore(word)) continue;
      const score = head.score + wordScore * word.length - 1;
      if (score > (divisions.get(end)?.score ?? 0))
        divisions.set(end, { words: [...head.words, word], score });
    }
  }
  return divisions.get(printed.length)?.words ?? null;
}

/** Skeletons alone can be cut out of almost any brand name, so a division needs firmer words. */
const isPlausibleDivision = (words: readonly string[]): boolean =>
  words.some((word) => isWholeWord(word) && word.length > (words.join('').length > 6 ? 2 : 3)) ||
  words.every((word) => ABBREVIATIONS.has(word) || (word.length === 2 && FILLER_WORDS.has(word)));

/** Restores the spaces that recognition lost: "CHICKENWINGS", or "ACMETUNA" with an unknown brand. */
function splitJoinedWords(printed: string): string[] {
  if (printed.length < MIN_JOINED_LENGTH || printed.length > MAX_JOINED_LENGTH) return [printed];
  if (getBestScore(createToken(printed)) >= SCORES.listed) return [printed];
  const division = findDivision(printed);
  if (division?.every(isWholeWord) && division.some((word) => word.length > 3)) return division;
  if (getBestScore(createToken(printed)) >= SCORES.strong) return [printed];
  if (division && isPlausibleDivision(division)) return division;

  for (let start = 3; start <= printed.length - 4; start++) {
    const words = findDivision(printed.slice(start)) ?? [];
    if (words.some(isWholeWord) && isPlausibleDivision(words) && (words[0] ?? '').length > 2)
      return [printed.slice(0, start), ...words];
  }
  return [printed];
}

function isSplitWord(first: string, second: string): boolean {
  const joined = first + second;
  if (BRAND_FOODS.has(joined) || IMPLIED_FOODS.has(joined)) return true;
  if (joined.length < MIN_JOINED_LENGTH || [first, second].every(isWholeWord)) return false;
  return ABBREVIATIONS.has(joined) || isWholeWord(joined);
}

/** Removes the spaces inside one known word: "CHEEZ IT", "SPAG HETTI". */
function joinSplitWords(words: readonly string[]): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const previous = joinedWords.at(-1) ?? '';
    if (previous !== '' && isSplitWord(previous, word)) joinedWords.splice(-1, 1, previous + word);
    else joinedWords.push(word);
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
  return hasVariety ? [printed] : [...tokenize(printed).slice(0, -1), printed];
}

export function createTokens(description: string): Token[] {
  const words = (normalizeDescription(description).match(/[a-z]+|\d+%?/g) ?? []).filter(
    (word) => !/^\d+$/.test(word) || isKnownWord(word),
  );
  const spacedWords = joinSplitWords(words).flatMap(splitJoinedWords);
  return spacedWords.flatMap((word) => expandPhrase(word, spacedWords)).map(createToken);
}
