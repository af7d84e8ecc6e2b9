import { tokenize } from '../../../../domain';
import { ABBREVIATIONS } from './abbreviations';
import { BRAND_KEYS, FILLER_WORDS, FOOD_WORDS, isKnownWord, singularize } from './lexicon';
import { normalizeDescription } from './normalizeDescription';
import { parseTable } from './parseTable';
import { SCORES } from './scoreReading';
import { createToken, getBestScore, isInClass, isWholeWord, type Token } from './tokens';
import { createTokenSet } from './wordClasses';

const MIN_JOINED_LENGTH = 5;
const MAX_JOINED_LENGTH = 30;
const MAX_BRAND_WORD_COUNT = 4;
const MIN_ABBREVIATED_BRAND_LENGTH = 6;
/** The length from which a food or a brand is trusted beside unknown letters. */
const MIN_EMBEDDED_LENGTH = 6;
const MAX_PART_LENGTH = 12;
/** The costs of one more part in a division, in letters. */
const PART_COST = 1.2;
const UNKNOWN_PART_COST = 1.5;
/** The share of its letters that known words must cover in a division with an unknown part. */
const MIN_CERTAIN_SHARE = 0.55;

const MIN_REPAIRED_LENGTH = 4;
/** The letters that the engine returns on till fonts, each with the letters that were printed. */
const MISREAD_LETTERS = parseTable(
  'h: m; n: m, h; u: v, w, o; i: t, l; t: i; l: i; o: d, c; d: o; f: p, e; c q: o, g',
);

/** Short foods that, unlike "port" or "sage", rarely end another word. */
const SHORT_FOOD_WORDS = createTokenSet(
  'beef beer cake corn eggs fish kale milk pork rice soup tofu tuna wine',
);

interface Part {
  word: string;
  score: number;
}

const getWordScore = (printed: string): number => getBestScore(createToken(printed));

/** Short words occur inside longer ones by chance, so they must be exact or listed, or have no vowel. */
function getPartScore(part: string): number {
  if (part.length > 2 ? isWholeWord(part) : FILLER_WORDS.has(part) || part === 'on') return SCORES.exact;
  if (ABBREVIATIONS.has(part) && (part.length > 2 || !/[aeiou]/.test(part))) return SCORES.listed;
  const isDistinctive = (part.length > 4 && part.length <= MAX_PART_LENGTH) || /^[^aeiou]{4}$/.test(part);
  return isDistinctive && getWordScore(part) >= SCORES.strong ? SCORES.strong : SCORES.none;
}

/** Returns the division of `printed` that explains the most letters with the fewest parts. */
function findDivision(printed: string): Part[] {
  const divisions = new Map([[0, { parts: [] as Part[], score: 0 }]]);
  for (let start = 0; start < printed.length; start++) {
    const head = divisions.get(start);
    if (!head) continue;
    for (let end = start + 1; end <= printed.length; end++) {
      const word = printed.slice(start, end);
      const part = { word, score: word.length > 1 ? getPartScore(word) : SCORES.none };
      const score = head.score + part.score * word.length - (part.score > 0 ? PART_COST : UNKNOWN_PART_COST);
      if (score > (divisions.get(end)?.score ?? -Infinity))
        divisions.set(end, { parts: [...head.parts, part], score });
    }
  }
  return divisions.get(printed.length)?.parts ?? [];
}

const isLongName = (word: string): boolean =>
  word.length >= MIN_EMBEDDED_LENGTH &&
  (BRAND_KEYS.has(singularize(word)) || FOOD_WORDS.has(singularize(word)));

/** Short words and skeletons can be cut out of almost any name, so a division needs firmer evidence. */
function isPlausibleDivision(parts: readonly Part[], length: number): boolean {
  const certainWords = parts.filter(({ score }) => score >= SCORES.listed).map(({ word }) => word);
  const longWords = certainWords.filter((word) => word.length > 2);
  if (longWords.some(isLongName)) return true;
  // An unknown brand may precede a food: "ACMETUNA".
  const lastWord = parts.at(-1)?.word ?? '';
  const isDistinctive = lastWord.length > 4 || SHORT_FOOD_WORDS.has(singularize(lastWord));
  if (isDistinctive && length - lastWord.length > 2 && FOOD_WORDS.has(singularize(lastWord))) return true;
  if (parts.every(({ score }) => score > SCORES.none)) {
    const isAbbreviated = certainWords.length > 1 && longWords.length > 0 && !certainWords.every(isWholeWord);
    const isPair = longWords.length === 2 && longWords.every((word) => FOOD_WORDS.has(singularize(word)));
    return longWords.some((word) => word.length > 3) || isAbbreviated || isPair;
  }
  return longWords.length > 1 && longWords.join('').length >= length * MIN_CERTAIN_SHARE;
}

/** Restores the spaces that recognition lost: "CHICKENWINGS". */
function splitJoinedWords(printed: string): string[] {
  if (printed.length < MIN_JOINED_LENGTH || printed.length > MAX_JOINED_LENGTH) return [printed];
  const score = getWordScore(printed);
  if (score >= SCORES.listed) return [printed];
  const parts = findDivision(printed);
  const words = parts.map(({ word }) => word);
  if (words.every((word) => word.length > 2 && isWholeWord(word)) && words.some((word) => word.length > 3))
    return words;
  return score < SCORES.strong && isPlausibleDivision(parts, printed.length) ? words : [printed];
}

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
  if (words.length > 2 || joined.length < MIN_JOINED_LENGTH || words.every(isWholeWord)) return false;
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
