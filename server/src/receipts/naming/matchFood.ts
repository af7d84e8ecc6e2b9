import {
  categorizeItem,
  CLAUSE_WORDS,
  createKey,
  findExactFood,
  IMITATION_WORDS,
  PORTION_WORDS,
  PROCESSING_WORDS,
} from '../../../../domain';
import { ABBREVIATIONS } from './abbreviations';
import { BRAND_FOODS, IMPLIED_FOODS } from './brands';
import { CONNECTIVES, FILLER_WORDS } from './lexicon';
import { listMatches, type Match } from './listMatches';
import { SCORES } from './scoreReading';
import { createTokens, isFoodWord, isInClass, listLikelyWords, type Token } from './tokens';
import { FLAVOR_WORDS, NON_FOOD_WORDS, PRODUCT_FORMS } from './wordClasses';

/** In these categories only short names ("milk", "butter") also describe other products. */
const STAPLE_CATEGORIES = new Set(['dairy', 'bakery']);
const FLAVORED_CATEGORIES = new Set(['bakery', 'beverages', 'dairy', 'snacks']);
const MAX_FLAVOR_LENGTH = 6;

const isProductForm = (name: string): boolean => PRODUCT_FORMS.has(createKey(name));

const isPlural = ({ printed, readings }: Token): boolean =>
  printed.endsWith('s') && !readings.has(printed) && [...readings.values()].includes(SCORES.exact);

const isSignificant = (token: Token): boolean =>
  !isInClass(token, FILLER_WORDS) && (token.printed.length > 3 || listLikelyWords(token).length > 0);

/**
 * Returns the tokens that may say what the product is: a product form, the last significant word,
 * then a plural at the start, since "CARROTS JUICING" are carrots but "CARROT ZINGERS" are not.
 */
function listHeadTokens(tokens: readonly Token[]): Token[] {
  const clauseIndex = tokens.findIndex(
    ({ printed }, index) =>
      index > 0 &&
      (printed === 'no' || CLAUSE_WORDS.has(printed)) &&
      !CONNECTIVES.has(printed) &&
      tokens.slice(0, index).some(isFoodWord),
  );
  const mainClause = clauseIndex < 0 ? tokens : tokens.slice(0, clauseIndex);
  const firstToken = mainClause.find(isSignificant);
  return [
    mainClause.findLast((token) => isInClass(token, PRODUCT_FORMS)),
    mainClause.findLast(isSignificant) ?? mainClause.at(-1),
    firstToken && isPlural(firstToken) ? firstToken : undefined,
  ].filter((token) => token !== undefined);
}

/**
 * A lone short abbreviation among unknown words is a guess: "XYZ QQ CHS" may be a cheese pizza.
 * One unknown word at the start is taken for a brand.
 */
function isGuess(match: Match, tokens: readonly Token[]): boolean {
  const [token, ...otherTokens] = match.tokens;
  if (!token || otherTokens.length > 0 || token.printed.length > 4) return false;
  const isUnexplained = (other: Token) => other !== token && !isInClass(other, FILLER_WORDS);
  const isPlain =
    match.score >= SCORES.exact ||
    ((token.printed.length === 4 || isInClass(token, PRODUCT_FORMS)) && !isAmbiguousToken(token));
  const isListed = match.score >= SCORES.listed && token.printed.length > 2 && !isAmbiguousToken(token);
  const mayFollowBrand = isListed && !isInClass(token, FLAVOR_WORDS);
  return !isPlain && tokens.slice(mayFollowBrand ? 1 : 0).some(isUnexplained);
}

const isAmbiguousToken = ({ readings }: Token): boolean =>
  [...readings.values()].filter((score) => score >= SCORES.strong).length > 1;

/** Returns whether `match` is the product even if an unknown word follows it, as in "APPLE BAG JAZZ". */
function isNoFlavor({ term, tokens: matchedTokens, score }: Match, tokens: readonly Token[]): boolean {
  if (score < term.words.length * SCORES.listed) return false;
  const nextToken = tokens[tokens.findLastIndex((token) => matchedTokens.includes(token)) + 1];
  const isLongStaple =
    term.name.length > MAX_FLAVOR_LENGTH && STAPLE_CATEGORIES.has(categorizeItem(term.name));
  // An unknown plural is likely the product ("CARROT ZINGERS"), and a singular its variety ("POTATO SEBAGO").
  const hasVariety =
    !term.words.some((word) => FLAVOR_WORDS.has(word)) && !tokens.at(-1)?.printed.endsWith('s');
  const hasPortion = nextToken !== undefined && isInClass(nextToken, PORTION_WORDS);
  return term.words.length > 1 || isLongStaple || hasVariety || hasPortion;
}

/** Returns the best match that covers a head token, unless another food fits equally well. */
function selectHeadMatch(tokens: readonly Token[]): Match | null {
  const matches = listMatches(tokens);
  const lastFoodWord = tokens.findLast(isFoodWord);
  const unambiguousMatches = matches.filter(
    (match) => lastFoodWord && match.tokens.includes(lastFoodWord) && isNoFlavor(match, tokens),
  );
  const [best, ...others] =
    listHeadTokens(tokens)
      .map((headToken) => matches.filter((match) => match.tokens.includes(headToken)))
      .find((headMatches) => headMatches.length > 0) ?? unambiguousMatches;
  if (!best || isGuess(best, tokens)) return null;

  const isSpelledOut = best.score >= best.term.words.length * SCORES.listed;
  const hasRival = others.some(
    ({ score, term }) => score === best.score && term.foodName !== best.term.foodName,
  );
  return hasRival && !isSpelledOut ? null : best;
}

/** Returns `name` preceded by the words of `otherTokens` that change the food: "FROZEN peas", "PEACH yogurt". */
function addModifiers(name: string, otherTokens: readonly Token[]): string {
  const hasFlavor = isProductForm(name);
  const modifiers = otherTokens
    .map(listLikelyWords)
    .flatMap((words) => (words.length === 1 ? words : []))
    .filter(
      (word) =>
        word === 'frozen' ||
        PROCESSING_WORDS.has(word) ||
        IMITATION_WORDS.has(word) ||
        (hasFlavor && !FILLER_WORDS.has(word) && !PRODUCT_FORMS.has(word) && findExactFood(word) !== null),
    );
  return [...new Set(modifiers), name].join(' ');
}

/** An abbreviation counts as a key of `table` only if it is long and can stand for nothing else. */
function listTableFoods(token: Token, table: ReadonlyMap<string, string[]>): string[] {
  const [word = '', ...otherWords] = listLikelyWords(token);
  const isUnique =
    token.printed.length > (ABBREVIATIONS.has(token.printed) ? 3 : 4) && otherWords.length === 0;
  return table.get(token.printed) ?? (isUnique ? table.get(word) : undefined) ?? [];
}

const listBrandFoods = (token: Token): string[] => listTableFoods(token, BRAND_FOODS);

/** Beside a brand, a food of another category is a flavor: "CHOBANI PEACH" is yogurt, "BARILLA PENNE" is penne. */
const isFlavor = ({ term }: Match, brandFood: string): boolean =>
  !term.words.some((word) => PRODUCT_FORMS.has(word)) &&
  categorizeItem(term.name) !== categorizeItem(brandFood);

/** Returns the food that a variety or a brand implies, unless a word names another: "GALA", not "GALA ZINGERS". */
function findImpliedFood(tokens: readonly Token[]): string | null {
  const index = tokens.findLastIndex((token) => listTableFoods(token, IMPLIED_FOODS).length > 0);
  const token = tokens[index];
  if (!token || tokens.slice(index + 1).some(isSignificant)) return null;
  return listTableFoods(token, IMPLIED_FOODS)[0] ?? null;
}

/** Returns whether `match` is a flavor and a brand or noun puts `description` in another category: "SHASTA LIME". */
function isFlavorOfOtherProduct({ term }: Match, description: string): boolean {
  if (!term.words.every((word) => FLAVOR_WORDS.has(word))) return false;
  const category = categorizeItem(description);
  return FLAVORED_CATEGORIES.has(category) && category !== categorizeItem(term.name);
}

/** Returns the full name of the catalog item that `description` abbreviates, or null when unsure. */
export function matchFood(description: string): string | null {
  const tokens = createTokens(description);
  const best = selectHeadMatch(tokens);
  const [brandFood] = tokens.flatMap(listBrandFoods);

  if (brandFood && (!best || isFlavor(best, brandFood))) {
    const flavorTokens = tokens.filter((token) => listBrandFoods(token).length === 0);
    return isProductForm(brandFood) ? addModifiers(brandFood, flavorTokens) : brandFood;
  }
  if (!best) return findImpliedFood(tokens);
  if (isFlavorOfOtherProduct(best, description)) return null;
  const otherTokens = tokens.filter((token) => !best.tokens.includes(token));
  return addModifiers(best.term.name, otherTokens);
}

/** Returns whether `description` has a non-food word that is no part of a food's name, as in "HOT DOG". */
export function hasNonFoodWord(description: string): boolean {
  const tokens = createTokens(description);
  const foodTokens = listMatches(tokens)
    .filter(({ term }) => term.words.length > 1 && findExactFood(term.name)?.category !== 'household')
    .flatMap((match) => match.tokens);
  return tokens.some((token) => {
    const words = listLikelyWords(token);
    return !foodTokens.includes(token) && words.length > 0 && words.every((word) => NON_FOOD_WORDS.has(word));
  });
}
