import {
  categorizeItem,
  createKey,
  findExactFood,
  IMITATION_WORDS,
  PROCESSING_WORDS,
  tokenize,
} from '../../../../domain';
import { FILLER_WORDS, FOODS_BY_BRAND_KEY, IMPLIED_FOOD_INDEX, NAME_INDEX } from './lexicon';
import { listMatches, type Match } from './listMatches';
import { SCORES } from './scoreReading';
import { isFlavor, isPlural, isSignificant, selectMatch } from './selectMatch';
import { splitDescription } from './splitDescription';
import { getBestScore, isFoodWord, isInClass, listLikelyWords, type Token } from './tokens';
import { GENERIC_NOUNS, NON_FOOD_WORDS, PRODUCT_FORMS } from './wordClasses';

const FLAVORED_CATEGORIES = new Set(['bakery', 'beverages', 'dairy', 'snacks']);

/** Returns whether `token` is too short an abbreviation to imply a food or a non-food alone. */
function isVague(token: Token): boolean {
  const score = getBestScore(token);
  return token.printed.length <= 2
    ? score < SCORES.exact
    : token.printed.length <= 4 && score < SCORES.listed;
}

const isProductForm = (name: string): boolean => PRODUCT_FORMS.has(createKey(name));

/** Returns the word that `token` stands for, as a list that is empty if the word is uncertain. */
function listCertainWord(token: Token): string[] {
  const words = listLikelyWords(token);
  return words.length === 1 ? words : [];
}

/** Returns `name` preceded by the words of `otherTokens` that change the food: "FROZEN peas", "PEACH yogurt". */
function addModifiers(name: string, otherTokens: readonly Token[]): string {
  const hasFlavor = isProductForm(name);
  const modifiers = otherTokens
    .flatMap(listCertainWord)
    .filter(
      (word) =>
        word === 'frozen' ||
        PROCESSING_WORDS.has(word) ||
        IMITATION_WORDS.has(word) ||
        (hasFlavor && !FILLER_WORDS.has(word) && !PRODUCT_FORMS.has(word) && findExactFood(word) !== null),
    )
    .filter((word) => !name.includes(word));
  return [...new Set(modifiers), name].join(' ');
}

const listBrandFoods = (token: Token): string[] =>
  listCertainWord(token).flatMap((word) => FOODS_BY_BRAND_KEY.get(word) ?? []);

/**
 * Returns the food of the first brand. Beside a food's name, a brand must be no word of that name
 * ("GRANNY SMITH"), and may be abbreviated only at the start.
 */
function findBrandFood(tokens: readonly Token[], match: Match | null): string | undefined {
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

/** Returns whether `match` says less than `brandFood`: "CADBURY BAR" is chocolate. */
const isVaguerThanBrand = ({ term }: Match, brandFood: string): boolean =>
  term.words.every((word) => word === 'bar' || tokenize(brandFood).includes(word));

/** Returns the food that a variety or a brand implies, unless a plural names another: "GALA", not "GALA ZINGERS". */
function findImpliedFood(tokens: readonly Token[]): string | null {
  const match = listMatches(tokens, IMPLIED_FOOD_INDEX).find((candidate) => !candidate.tokens.every(isVague));
  const lastToken = tokens.findLast(isSignificant);
  const isOtherProduct =
    lastToken !== undefined &&
    !match?.tokens.includes(lastToken) &&
    (lastToken.printed.endsWith('s') || isInClass(lastToken, GENERIC_NOUNS));
  return match && !isOtherProduct ? match.term.name : null;
}

/** Returns a name for a product outside the catalog that is a food and a generic noun: "GRLC SCE". */
function composeName(tokens: readonly Token[]): string | null {
  const noun = tokens.findLast((token) => isInClass(token, GENERIC_NOUNS));
  const foodWords = tokens
    .filter((token) => token !== noun && (isFoodWord(token) || isInClass(token, GENERIC_NOUNS)))
    .flatMap(listCertainWord);
  const nounWord = noun && listLikelyWords(noun).find((word) => GENERIC_NOUNS.has(word));
  if (!nounWord || foodWords.length === 0) return null;
  return [...foodWords, isPlural(noun) ? noun.printed : nounWord].join(' ');
}

/** Returns whether `match` is a flavor and a brand or noun puts `description` in another category: "SHASTA LIME". */
function isFlavorOfOtherProduct(match: Match, description: string): boolean {
  if (!isFlavor(match) || match.tokens.some(isPlural)) return false;
  const category = categorizeItem(description);
  return FLAVORED_CATEGORIES.has(category) && category !== categorizeItem(match.term.name);
}

/**
 * Returns the full name of the product that `description` abbreviates, or null when unsure.
 * @param isFresh Whether the product is weighed or printed under Produce, so that a food word is no flavor.
 */
export function matchFood(description: string, isFresh = false): string | null {
  const tokens = splitDescription(description);
  const best = selectMatch(tokens, isFresh);
  const brandFood = isFresh && best ? undefined : findBrandFood(tokens, best);

  if (brandFood && (!best || isFlavorOfBrand(best, brandFood) || isVaguerThanBrand(best, brandFood))) {
    const flavorTokens = tokens.filter((token) => listBrandFoods(token).length === 0);
    return isProductForm(brandFood) ? addModifiers(brandFood, flavorTokens) : brandFood;
  }
  if (!best) return composeName(tokens) ?? findImpliedFood(tokens);
  if (!isFresh && isFlavorOfOtherProduct(best, description)) return findImpliedFood(tokens);
  if (isFresh && best.term.name === 'pepper') return 'bell peppers';
  const otherTokens = tokens.filter((token) => !best.tokens.includes(token));
  return addModifiers(best.term.name, otherTokens);
}

/** Returns whether `description` has a non-food word that is no part of a food's name, as in "HOT DOG". */
export function hasNonFoodWord(description: string): boolean {
  const tokens = splitDescription(description);
  const foodTokens = listMatches(tokens, NAME_INDEX)
    .filter(({ term }) => term.words.length > 1 && findExactFood(term.name)?.category !== 'household')
    .flatMap((match) => match.tokens);
  return tokens.some((token) => {
    const words = listLikelyWords(token);
    return (
      !isVague(token) &&
      !foodTokens.includes(token) &&
      words.length > 0 &&
      words.every((word) => NON_FOOD_WORDS.has(word))
    );
  });
}
