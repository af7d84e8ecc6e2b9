import { categorizeItem, findExactFood, tokenize, type Food } from '../../../../domain';
import { FOODS_BY_BRAND_KEY, NAME_INDEX } from './lexicon';
import { isTrailingFlavor, listMatches, type Match } from './listMatches';
import { SCORES } from './scoreReading';
import { createToken, getBestScore, isVague, listCertainWord, type Token } from './tokens';
import { PRODUCT_FORMS } from './wordClasses';

const SNACK_BRAND_CATEGORIES = new Set(['beverages', 'frozen', 'snacks']);

export const listBrandFoods = (token: Token): string[] =>
  listCertainWord(token).flatMap((word) => FOODS_BY_BRAND_KEY.get(word) ?? []);

/**
 * Returns the food of the first brand. Beside a food's name, a brand must be no word of that name
 * ("GRANNY SMITH"), and may be abbreviated only at the start.
 */
export function findBrandFood(tokens: readonly Token[], match: Match | null): string | undefined {
  const isTrusted = (token: Token, index: number) =>
    !match ||
    (!(match.tokens.length > 1 && match.tokens.includes(token)) &&
      (getBestScore(token) === SCORES.exact || (index === 0 && !isVague(token))));
  return tokens.filter(isTrusted).flatMap(listBrandFoods)[0];
}

/** Beside a brand, a food of another category is a flavor: "CHOBANI PEACH" is yogurt, "BARILLA PENNE" is penne. */
const isFlavorOfBrand = ({ term }: Match, brandFood: string): boolean =>
  !term.words.some((word) => PRODUCT_FORMS.has(word)) &&
  categorizeItem(term.name) !== categorizeItem(brandFood);

/** A snack's or a dessert's flavor may be any product: "CLIF CHOC CHIP", but "HERSHEYS CHOC CHIP" are chips. */
const isFlavorOfSnackBrand = (match: Match, brandFood: string): boolean =>
  SNACK_BRAND_CATEGORIES.has(categorizeItem(brandFood)) &&
  isTrailingFlavor(match) &&
  !match.term.name.includes(brandFood);

/** Returns whether `match` says less than `brandFood`: "CADBURY BAR" is chocolate. */
const isVaguerThanBrand = ({ term }: Match, brandFood: string): boolean =>
  term.words.every((word) => word === 'bar' || tokenize(brandFood).includes(word));

/** A cereal's name lists its ingredients: "CHEERIOS OAT CRUNCH". */
const isIngredientOfCereal = ({ term }: Match, brandFood: string): boolean =>
  brandFood === 'cereal' && !term.words.some((word) => PRODUCT_FORMS.has(word));

/** After a snack brand, a short abbreviation of another snack is a cut-off flavor: "DORITOS COO". */
const isCutOffFlavor = ({ term, tokens }: Match, brandFood: string): boolean =>
  tokens.every(
    ({ printed, readings }) => printed.length <= 3 && !readings.has(printed) && term.name.startsWith(printed),
  ) && [brandFood, term.name].every((name) => categorizeItem(name) === 'snacks');

/** A brand after another brand is a flavor: "BREYERS OREO" is ice cream. */
const isSecondBrand = ({ tokens }: Match, brandFood: string): boolean =>
  tokens.every((token) => listBrandFoods(token).some((food) => food !== brandFood));

/** Returns whether `brandFood` names the product better than `match` does. */
export const isOverriddenByBrand = (match: Match, brandFood: string): boolean =>
  [
    isFlavorOfBrand,
    isFlavorOfSnackBrand,
    isIngredientOfCereal,
    isCutOffFlavor,
    isSecondBrand,
    isVaguerThanBrand,
  ].some((test) => test(match, brandFood));

function isDescendant(food: Food | null, ancestorName: string | undefined): boolean {
  if (!food?.parent) return false;
  return food.parent === ancestorName || isDescendant(findExactFood(food.parent), ancestorName);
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
