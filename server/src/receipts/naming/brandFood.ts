import { categorizeItem, findExactFood, tokenize } from '../../../../domain';
import { isDictionaryWord } from './dictionary';
import { isDescendant } from './isDescendant';
import { FILLER_WORDS, FOODS_BY_BRAND, FOODS_BY_BRAND_KEY, NAME_INDEX } from './lexicon';
import {
  isFlavor,
  isProductPhrase,
  isSpelledOut,
  isTrailingFlavor,
  listMatches,
  type Match,
} from './listMatches';
import { SCORES } from './scoreReading';
import { createToken, getBestScore, isPlural, isVague, listCertainWord, type Token } from './tokens';
import {
  FLAVOR_WORDS,
  GENERIC_NOUNS,
  PRODUCT_FORMS,
  SAVORY_PRODUCTS,
  TRAILING_FLAVOR_WORDS,
} from './vocabulary/wordClasses';

/** The length from which an abbreviation is as clear as the word. */
const MIN_CLEAR_LENGTH = 6;
/** The length up to which a brand also occurs by chance, as a code or a cut-off word. */
const MAX_SHORT_BRAND_LENGTH = 3;
const SNACK_BRAND_CATEGORIES = new Set(['beverages', 'frozen', 'snacks']);
const PLANT_MILKS = new Set(['almondmilk', 'coconutmilk', 'oatmilk', 'soymilk']);
const MEAL_CATEGORIES = new Set(['frozen', 'meat', 'seafood']);

/** A word or two initials are a brand only with its ending: "SMITHS" and "CCS", but not "SMITH" or "CC". */
const lacksBrandEnding = (printed: string): boolean =>
  (printed.length <= 2 || isDictionaryWord(printed) || FILLER_WORDS.has(printed)) &&
  FOODS_BY_BRAND.has(`${printed}s`);

export const listBrandFoods = (token: Token): string[] =>
  lacksBrandEnding(token.printed)
    ? []
    : listCertainWord(token).flatMap((word) => FOODS_BY_BRAND_KEY.get(word) ?? []);

/** Returns whether `match` prints clearly a food that is no usual flavor. */
const isClearProduct = ({ term, tokens }: Match): boolean =>
  tokens.some(
    (token) =>
      token.readings.get(term.words.at(-1) ?? '') === SCORES.exact ||
      token.printed.length >= MIN_CLEAR_LENGTH,
  ) && !term.words.some((word) => FLAVOR_WORDS.has(word) || TRAILING_FLAVOR_WORDS.has(word));

/** Brands stand first, so a few letters after a food are not one: "ONIONS SMA" are no baby formula. */
const isShortWordAfterMatch = (token: Token, match: Match, tokens: readonly Token[]): boolean =>
  token.printed.length <= MAX_SHORT_BRAND_LENGTH &&
  match.tokens.every((matchedToken) => tokens.indexOf(matchedToken) < tokens.indexOf(token));

/**
 * Returns the food of the first brand. Beside a food's name, a brand must be no word of that name
 * ("GRANNY SMITH"), and may be abbreviated only at the start and before a possible flavor.
 */
export function findBrandFood(tokens: readonly Token[], match: Match | null): string | undefined {
  const isTrusted = (token: Token, index: number) =>
    !match ||
    (!(match.tokens.length > 1 && match.tokens.includes(token)) &&
      !isShortWordAfterMatch(token, match, tokens) &&
      (getBestScore(token) >= SCORES.listed || (index === 0 && !isVague(token) && !isClearProduct(match))));
  return tokens.filter(isTrusted).flatMap(listBrandFoods)[0];
}

/** Returns whether `match` has a word that no flavor has: "ALMONDMILK", "CHEESE PUFFS", "DRIED CRANBERRIES". */
function hasProductNoun(match: Match): boolean {
  const { words } = match.term;
  return (
    words.some((word) => PRODUCT_FORMS.has(word) || PLANT_MILKS.has(word)) ||
    (words.length > 1 &&
      isSpelledOut(match) &&
      words.some((word) => GENERIC_NOUNS.has(word) || word === 'dried'))
  );
}

/** Beside a brand, a food of another category is a flavor: "CHOBANI PEACH" is yogurt, "BARILLA PENNE" is penne. */
const isFlavorOfBrand = (match: Match, brandFood: string): boolean =>
  !isProductPhrase(match) &&
  !hasProductNoun(match) &&
  categorizeItem(match.term.name) !== categorizeItem(brandFood);

/** A snack's or a dessert's flavor may be any product: "CLIF CHOC CHIP", but "HERSHEYS CHOC CHIP" are chips. */
const isFlavorOfSnackBrand = (match: Match, brandFood: string): boolean =>
  SNACK_BRAND_CATEGORIES.has(categorizeItem(brandFood)) &&
  isTrailingFlavor(match) &&
  !match.term.name.includes(brandFood);

/** Returns whether `match` says less than `brandFood`: "CADBURY BAR" is chocolate. */
const isVaguerThanBrand = ({ term }: Match, brandFood: string): boolean =>
  term.words.every((word) => word === 'bar' || tokenize(brandFood).includes(word));

/** A cereal's name lists its ingredients: "CHEERIOS OAT CRUNCH". */
const isIngredientOfCereal = (match: Match, brandFood: string): boolean =>
  brandFood === 'cereal' && !hasProductNoun(match);

/** After the brand of a snack or a drink, a short abbreviation of another is a cut-off flavor: "DORITOS COO". */
const isCutOffFlavor = ({ term, tokens }: Match, brandFood: string): boolean =>
  tokens.every(
    ({ printed, readings }) => printed.length <= 3 && !readings.has(printed) && term.name.startsWith(printed),
  ) &&
  SNACK_BRAND_CATEGORIES.has(categorizeItem(brandFood)) &&
  categorizeItem(term.name) === categorizeItem(brandFood);

/** A brand after another brand is a flavor: "BREYERS OREO" is ice cream. */
const isSecondBrand = ({ tokens }: Match, brandFood: string): boolean =>
  tokens.every((token) => listBrandFoods(token).some((food) => food !== brandFood));

/** Returns whether `match` and the brand's noun make one name: "LINDT MILK" is milk chocolate. */
const isKindOfBrandFood = (match: Match, brandFood: string): boolean =>
  findKindWithNoun(match, brandFood) !== undefined;

/** Shops and makers share names: "FOSTERS CHICKEN" is no beer, and "JACKSONS POTATOES" are no bread. */
function isImpossibleFlavor(match: Match, brandFood: string): boolean {
  if (!isSpelledOut(match) || SAVORY_PRODUCTS.has(tokenize(brandFood).at(-1) ?? '')) return false;
  const category = categorizeItem(match.term.name);
  const isBrand = match.tokens.some((token) => listBrandFoods(token).length > 0);
  if (isBrand || category === categorizeItem(brandFood)) return false;
  const isPluralProduct = category === 'produce' ? !isFlavor(match) : isClearProduct(match);
  return MEAL_CATEGORIES.has(category) || (match.tokens.some(isPlural) && isPluralProduct);
}

/** Returns whether `brandFood` names the product better than `match` does. */
export const isOverriddenByBrand = (match: Match, brandFood: string): boolean =>
  isVaguerThanBrand(match, brandFood) ||
  (!isImpossibleFlavor(match, brandFood) &&
    [
      isKindOfBrandFood,
      isFlavorOfBrand,
      isFlavorOfSnackBrand,
      isIngredientOfCereal,
      isCutOffFlavor,
      isSecondBrand,
    ].some((test) => test(match, brandFood)));

/** Returns the kind of `food` that `match` names only with the noun of `food`: flour tortillas for "FLOUR". */
export function findKindWithNoun({ term }: Match, food: string): string | undefined {
  const parentName = findExactFood(food)?.name;
  if (isDescendant(findExactFood(term.name), parentName)) return undefined;
  const kind = findExactFood([...term.words, tokenize(food).at(-1)].join(' '));
  return isDescendant(kind, parentName) ? kind?.name : undefined;
}

/** Returns the kind of `food` that `tokens` name without its noun: jasmine rice for "MAHATMA JASMINE". */
export function findKindOfFood(food: string, tokens: readonly Token[]): string | undefined {
  const nounTokens = tokenize(food).map(createToken);
  const parentName = findExactFood(food)?.name;
  return listMatches([...tokens, ...nounTokens], NAME_INDEX).find(
    ({ term, score, tokens: matchedTokens }) =>
      matchedTokens.some((token) => nounTokens.includes(token)) &&
      score >= term.words.length * SCORES.strong &&
      isDescendant(findExactFood(term.name), parentName),
  )?.term.name;
}
