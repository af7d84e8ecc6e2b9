import { hasEnglishSpelling, isDictionaryWord } from './dictionary';
import { BRAND_KEYS, EVERYDAY_FOOD_WORDS, FOOD_WORDS, groupBy, KNOWN_WORDS, singularize } from './lexicon';
import { isUnlikelyMisreading } from './likelyWords';
import { countErrorKinds, listCorrections } from './misreadLetters';
import { isAbbreviation, SCORES } from './scoreReading';
import { createToken, getWordScore, isFoodWord, isWholeWord, listLikelyWords } from './tokens';
import { ABBREVIATIONS } from './vocabulary/abbreviations';

const MIN_REPAIRED_LENGTH = 4;
/** The length from which a word may have another initial, or be both misread and cut off. */
const MIN_LONG_WORD_LENGTH = 5;
/** The length from which a word may have two kinds of misread letter, or be a brand. */
const MIN_DISTINCTIVE_LENGTH = 6;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

const WORDS_BY_LENGTH = groupBy([...KNOWN_WORDS, ...ABBREVIATIONS.keys()], (word) => String(word.length));

const isUnreadable = (printed: string): boolean =>
  !isDictionaryWord(printed) && getWordScore(printed) < SCORES.strong;

/** Tills cut words off more often than the engine misreads them: "MUNC" is not mung. */
const isStartOfKnownWord = (printed: string): boolean =>
  [...KNOWN_WORDS].some((word) => word.startsWith(printed));

function findMisreadWord(printed: string, maxErrorKinds: number): string | undefined {
  return WORDS_BY_LENGTH.get(String(printed.length))?.find(
    (word) =>
      countErrorKinds(printed, word) <= maxErrorKinds &&
      !isUnlikelyMisreading(printed, word) &&
      (printed.length >= MIN_DISTINCTIVE_LENGTH || !BRAND_KEYS.has(word)),
  );
}

/** Returns the irregular plural that `printed` spells with one misread letter: "FPIES". */
const findMisreadPlural = (printed: string): string | undefined =>
  printed.endsWith('es') ? listCorrections(printed).find(isWholeWord) : undefined;

/** Returns the food whose start is `printed` with one kind of misread letter: "CUCUHB". */
function findCutOffFood(printed: string): string | undefined {
  if (printed.length < MIN_LONG_WORD_LENGTH) return undefined;
  const words = printed.length < MIN_DISTINCTIVE_LENGTH ? EVERYDAY_FOOD_WORDS : [...FOOD_WORDS];
  return words.find((word) => countErrorKinds(printed, word) <= 1 && !isUnlikelyMisreading(printed, word));
}

/** Returns the food that `printed` abbreviates after one misread letter is corrected: "STRAUBRY". */
function findMisreadAbbreviation(printed: string): string | undefined {
  if (printed.length <= MIN_DISTINCTIVE_LENGTH || hasEnglishSpelling(printed)) return undefined;
  return listCorrections(printed).find((correction) => {
    const token = createToken(correction);
    const stem = singularize(correction);
    return isFoodWord(token) && listLikelyWords(token).some((word) => isAbbreviation(stem, word));
  });
}

/** Restores the last letter of a plural whose singular is spelled differently: "BERRIE", "FRIE". */
export function completePlural(printed: string): string {
  const plural = `${printed}s`;
  const isCutOff = printed.endsWith('e') && !isWholeWord(printed) && !ABBREVIATIONS.has(printed);
  return isCutOff && printed.length >= MIN_REPAIRED_LENGTH && FOOD_WORDS.has(singularize(plural))
    ? plural
    : printed;
}

/** Returns the listed abbreviation that `printed` spells with one extra letter: "YGIRT". */
function findAbbreviationWithin(printed: string): string | undefined {
  if (printed.length < MIN_LONG_WORD_LENGTH || hasEnglishSpelling(printed)) return undefined;
  return [...printed]
    .map((_, index) => printed.slice(0, index) + printed.slice(index + 1))
    .find((word, index) => ABBREVIATIONS.has(word) && (index === 0 || !/[aeiou]/.test(word)));
}

/** Returns the known word or abbreviation that typical misreadings turn into `printed`, else `printed`. */
export function repairWord(printed: string): string {
  if (printed.length < MIN_REPAIRED_LENGTH || !isUnreadable(printed)) return printed;
  if (isStartOfKnownWord(printed)) return printed;
  const singular = singularize(printed);
  const stems = printed.startsWith(singular) ? [printed, singular] : [printed];
  for (const maxErrorKinds of [1, 2]) {
    for (const stem of stems.filter(
      ({ length }) => maxErrorKinds === 1 || length >= MIN_DISTINCTIVE_LENGTH,
    )) {
      const word = findMisreadWord(stem, maxErrorKinds);
      if (word) return word + printed.slice(stem.length);
    }
  }
  return (
    findMisreadPlural(printed) ??
    findCutOffFood(printed) ??
    findMisreadAbbreviation(printed) ??
    findAbbreviationWithin(printed) ??
    printed
  );
}

/** Returns the only food that `printed` spells without its first two letters: "MATOES". */
function findFoodByEnding(printed: string): string | undefined {
  if (printed.length < MIN_DISTINCTIVE_LENGTH) return undefined;
  const ending = singularize(printed);
  const words = [...FOOD_WORDS].filter((word) => word.slice(2) === ending);
  return words.length === 1 ? `${words[0]?.slice(0, 2)}${printed}` : undefined;
}

/**
 * Restores the first letter of a line, which a fold, the edge of the photo or the item code often
 * removes ("NIONS") or replaces ("RIXED"). Returns `printed` unless exactly one word fits.
 */
export function repairInitial(printed: string): string {
  if (printed.length < MIN_REPAIRED_LENGTH || !isUnreadable(printed)) return printed;
  const endings = printed.length < MIN_LONG_WORD_LENGTH ? [printed] : [printed, printed.slice(1)];
  for (const ending of endings) {
    const words = ALPHABET.map((initial) => initial + ending).filter(
      (word) => isWholeWord(word) && !isUnlikelyMisreading(printed, singularize(word)),
    );
    const foodWords = words.filter((word) => FOOD_WORDS.has(singularize(word)));
    const [word, ...others] = foodWords.length > 0 ? foodWords : words;
    if (word) return others.length === 0 ? word : printed;
  }
  return findFoodByEnding(printed) ?? printed;
}

/** Returns `printed` without the food stamp flag that follows a cut-off name with no space: "BASMATI RICF". */
export function removeJoinedFlag(printed: string): string {
  const word = printed.slice(0, -1);
  const hasFlag = printed.endsWith('f') && word.length > 2 && isUnreadable(printed);
  return hasFlag && getWordScore(word) >= SCORES.strong ? word : printed;
}
