import { hasEnglishSpelling, isDictionaryWord } from './dictionary';
import { BRAND_KEYS, FILLER_WORDS, FOOD_WORDS, getWordFrequency, singularize } from './lexicon';
import { SCORES } from './scoreReading';
import { splitJoinedName } from './splitJoinedName';
import { createToken, getWordScore, isFoodWord, isWholeWord, listLikelyWords } from './tokens';
import { ABBREVIATIONS } from './vocabulary/abbreviations';
import { createTokenSet } from './vocabulary/wordClasses';

export const MIN_JOINED_LENGTH = 5;
const MAX_JOINED_LENGTH = 30;
/** The length from which a food or a brand is trusted beside unknown letters. */
const MIN_EMBEDDED_LENGTH = 6;
const MAX_PART_LENGTH = 12;
/** The costs of one more part in a division, in letters. */
const PART_COST = 1.2;
const UNKNOWN_PART_COST = 1.5;
/** The share of its letters that known words must cover in a division with an unknown part. */
const MIN_CERTAIN_SHARE = 0.55;
/** The word frequency from which a misread food is trusted inside a longer word. */
const MIN_MISREAD_FREQUENCY = 3;

/** Short foods that, unlike "port" or "sage", rarely end another word. */
export const SHORT_FOOD_WORDS = createTokenSet(
  'beef beer cake corn eggs fish kale meat milk pork rice salt soda soup tofu tuna wine',
);

interface Part {
  word: string;
  score: number;
}

/** Short words occur inside longer ones by chance, so they must be exact or listed, or have no vowel. */
function getPartScore(part: string): number {
  if (part.length > 2 ? isWholeWord(part) : FILLER_WORDS.has(part) || part === 'on' || part === 'in')
    return SCORES.exact;
  if (ABBREVIATIONS.has(part) && (part.length > 2 || !/[aeiou]/.test(part))) return SCORES.listed;
  const isDistinctive = (part.length > 4 && part.length <= MAX_PART_LENGTH) || /^[^aeiou]{4}$/.test(part);
  // A part with an extra letter has taken it from its neighbor: "CHEEZITV END".
  const fitsWord = (word: string) => word.length >= singularize(part).length;
  return isDistinctive && listLikelyWords(createToken(part)).some(fitsWord) ? SCORES.strong : SCORES.none;
}

/** Brands stand first, so a short one later in a word is chance: "C HECK OUT". */
const isShortBrand = (word: string): boolean =>
  word.length < MIN_EMBEDDED_LENGTH &&
  /[aeiou]/.test(word) &&
  BRAND_KEYS.has(singularize(word)) &&
  !FOOD_WORDS.has(singularize(word)) &&
  !ABBREVIATIONS.has(word);

/** Returns the division of `printed` that explains the most letters with the fewest parts. */
function findDivision(printed: string): Part[] {
  const divisions = new Map([[0, { parts: [] as Part[], score: 0 }]]);
  for (let start = 0; start < printed.length; start++) {
    const head = divisions.get(start);
    if (!head) continue;
    for (let end = start + 1; end <= printed.length; end++) {
      const word = printed.slice(start, end);
      const isPart = word.length > 1 && (start === 0 || !isShortBrand(word));
      const part = { word, score: isPart ? getPartScore(word) : SCORES.none };
      const score = head.score + part.score * word.length - (part.score > 0 ? PART_COST : UNKNOWN_PART_COST);
      if (score > (divisions.get(end)?.score ?? -Infinity))
        divisions.set(end, { parts: [...head.parts, part], score });
    }
  }
  return divisions.get(printed.length)?.parts ?? [];
}

export const isLongName = (word: string): boolean =>
  word.length >= MIN_EMBEDDED_LENGTH &&
  (BRAND_KEYS.has(singularize(word)) || FOOD_WORDS.has(singularize(word)));

/** A misreading inside a longer word fits some rare food by chance, so it counts only for a frequent one. */
const isFrequentFood = (word: string): boolean =>
  listLikelyWords(createToken(word)).some(
    (likelyWord) => FOOD_WORDS.has(likelyWord) && getWordFrequency(likelyWord) >= MIN_MISREAD_FREQUENCY,
  );

const isMisreadLongFood = ({ word }: Part): boolean =>
  word.length > MIN_EMBEDDED_LENGTH && isFrequentFood(word);

/** Letters without a vowel are no syllable of a name, but a brand's initials or a cut-off word: "JSRED", "SHREDCH". */
function isWordBesideInitials(parts: readonly Part[]): boolean {
  const isInitials = ({ word }: Part) => !/[aeiouy]/.test(word);
  const isCertain = ({ word, score }: Part) => score >= SCORES.listed && word.length > 2;
  const hasLongWord = parts.some((part) => isCertain(part) && part.word.length > 3);
  return (
    parts.some(isInitials) &&
    parts.some(isCertain) &&
    parts.every(
      (part) => isCertain(part) || (isInitials(part) && (hasLongWord || part.score >= SCORES.listed)),
    )
  );
}

/** A till prints its own brand before most abbreviations: "GVCRCKRS". */
function isBrandBeforeFood([brand, ...parts]: readonly Part[]): boolean {
  return (
    BRAND_KEYS.has(brand?.word ?? '') &&
    parts.every(({ score }) => score >= SCORES.strong) &&
    parts.some(({ word }) => word.length > 3 && isFoodWord(createToken(word)))
  );
}

/** Short words and skeletons can be cut out of almost any name, so a division needs firmer evidence. */
function isPlausibleDivision(parts: readonly Part[], length: number): boolean {
  const certainWords = parts.filter(({ score }) => score >= SCORES.listed).map(({ word }) => word);
  const longWords = certainWords.filter((word) => word.length > 2);
  if (longWords.some(isLongName) || parts.some(isMisreadLongFood)) return true;
  // An unknown brand may precede a food: "ACMETUNA".
  const lastWord = parts.at(-1)?.word ?? '';
  const isDistinctive = lastWord.length > 4 || SHORT_FOOD_WORDS.has(singularize(lastWord));
  if (isDistinctive && length - lastWord.length > 2 && FOOD_WORDS.has(singularize(lastWord))) return true;
  if (isWordBesideInitials(parts) || isBrandBeforeFood(parts)) return true;
  if (parts.every(({ score }) => score > SCORES.none)) {
    const isAbbreviated = certainWords.length > 1 && longWords.length > 0 && !certainWords.every(isWholeWord);
    const isPair = longWords.length === 2 && longWords.every((word) => FOOD_WORDS.has(singularize(word)));
    return longWords.some((word) => word.length > 3) || isAbbreviated || isPair;
  }
  return longWords.length > 1 && longWords.join('').length >= length * MIN_CERTAIN_SHARE;
}

/** Returns whether a part is too long to occur by chance in a word that is spelled like English. */
const isDistinctivePart = ({ word, score }: Part): boolean =>
  score === SCORES.exact
    ? word.length > 4 || SHORT_FOOD_WORDS.has(singularize(word))
    : word.length >= MIN_EMBEDDED_LENGTH && (score === SCORES.listed || isFrequentFood(word));

/** Returns whether a part is an abbreviation that is also a common syllable: the "RIC" of "RICCARTON". */
const isSyllable = ({ word, score }: Part): boolean =>
  score === SCORES.listed && word.length === 3 && /[aeiou]/.test(word);

/** Returns whether `printed` is a food and the initial of a cut-off word: "APPLEJ", but not "CHEESEC". */
const isFoodWithInitial = (printed: string): boolean =>
  printed.length > MIN_JOINED_LENGTH &&
  /[^aeiousy]$/.test(printed) &&
  FOOD_WORDS.has(printed.slice(0, -1)) &&
  !listLikelyWords(createToken(printed)).some((word) => word.startsWith(printed));

/** Restores the spaces that recognition lost: "CHICKENWINGS". */
export function splitJoinedWords(printed: string): string[] {
  if (printed.length < MIN_JOINED_LENGTH || printed.length > MAX_JOINED_LENGTH) return [printed];
  const score = getWordScore(printed);
  if (score >= SCORES.listed || isDictionaryWord(printed)) return [printed];
  if (isFoodWithInitial(printed)) return [printed.slice(0, -1), printed.slice(-1)];
  const parts = findDivision(printed);
  const words = parts.map(({ word }) => word);
  // A word that is readable as a whole is split only into long words: "RASPBRY" is not "RAS PBRY".
  const minLength = score < SCORES.strong ? 3 : 4;
  const isExact = parts.every((part) => part.word.length >= minLength && part.score === SCORES.exact);
  if (isExact && (parts.some(isDistinctivePart) || words.some(isDictionaryWord))) return words;
  if (score >= SCORES.strong) return [printed];
  const mayBeChance = parts.some(isSyllable) ? !words.some(isLongName) : !parts.some(isDistinctivePart);
  const mayBeOneWord = hasEnglishSpelling(printed) && mayBeChance;
  const isPlausible = !mayBeOneWord && isPlausibleDivision(parts, printed.length);
  if (isPlausible && parts.every((part) => part.score > SCORES.none)) return words;
  return splitJoinedName(printed) ?? (isPlausible ? words : [printed]);
}
