import { categorizeItem, tokenize } from '../../../../domain';
import { FOODS_BY_BRAND_KEY } from './lexicon';
import { isTrailingFlavor, type Match } from './listMatches';
import { SCORES } from './scoreReading';
import { getBestScore, isVague, listCertainWord, type Token } from './tokens';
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

/** A brand after another brand is a flavor: "BREYERS OREO" is ice cream. */
const isSecondBrand = ({ tokens }: Match, brandFood: string): boolean =>
  tokens.every((token) => listBrandFoods(token).some((food) => food !== brandFood));

/** Returns whether `brandFood` names the product better than `match` does. */
export const isOverriddenByBrand = (match: Match, brandFood: string): boolean =>
  [isFlavorOfBrand, isFlavorOfSnackBrand, isSecondBrand, isVaguerThanBrand].some((test) =>
    test(match, brandFood),
  );
