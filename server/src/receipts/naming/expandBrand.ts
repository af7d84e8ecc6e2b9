import { isDictionaryWord } from './dictionary';
import { BRAND_PHRASES, FOODS_BY_BRAND, groupBy } from './lexicon';
import { isAbbreviation, SCORES } from './scoreReading';
import { createToken, getWordScore, isFoodWord, isWholeWord, listLikelyWords } from './tokens';

const MIN_PHRASE_LENGTH = 6;
const MIN_PREFIX_LENGTH = 4;

const ONE_WORD_BRANDS = [...FOODS_BY_BRAND.keys()].filter((brand) => !brand.includes(' '));
const PHRASES_BY_INITIAL = groupBy(BRAND_PHRASES, ([word = '']) => word.charAt(0));

/** A word of its own abbreviates nothing, and neither does a food: "RED BAR" and "RED BN" are not Red Baron. */
function mayAbbreviate(printed: string, word: string): boolean {
  if (printed.length < 2 || !isAbbreviation(printed, word)) return false;
  const token = createToken(printed);
  if (listLikelyWords(token).includes(word)) return true;
  return !isWholeWord(printed) && !isDictionaryWord(printed) && !isFoodWord(token);
}

/** Returns whether `words` start with `phrase`, with one of its words in full and the others abbreviated. */
function startsWithPhrase(words: readonly string[], phrase: readonly string[]): boolean {
  const printedWords = words.slice(0, phrase.length);
  return (
    printedWords.length === phrase.length &&
    printedWords.join('').length >= MIN_PHRASE_LENGTH &&
    printedWords.some((printed, index) => printed.length > 2 && printed === phrase[index]) &&
    printedWords.every(
      (printed, index) => printed === phrase[index] || mayAbbreviate(printed, phrase[index] ?? ''),
    )
  );
}

/** Returns the only brand that starts with `printed`, if `printed` has no other meaning. */
function findBrandByPrefix(printed: string): string | undefined {
  if (printed.length < MIN_PREFIX_LENGTH || isDictionaryWord(printed)) return undefined;
  const brands = ONE_WORD_BRANDS.filter((brand) => brand.startsWith(printed));
  const foods = new Set(brands.map((brand) => FOODS_BY_BRAND.get(brand)));
  return foods.size === 1 && getWordScore(printed) < SCORES.strong ? brands[0] : undefined;
}

/** Spells out the abbreviated brand at the start of `words`: "CATH CITY", "STOUF". */
export function expandBrand(words: readonly string[]): readonly string[] {
  const [firstWord = ''] = words;
  const phrase = PHRASES_BY_INITIAL.get(firstWord.charAt(0))?.find((candidate) =>
    startsWithPhrase(words, candidate),
  );
  if (phrase) return [phrase.join(''), ...words.slice(phrase.length)];
  const brand = findBrandByPrefix(firstWord);
  return brand ? [brand, ...words.slice(1)] : words;
}
