import {
  categorizeItem,
  CLAUSE_WORDS,
  findExactFood,
  IMITATION_WORDS,
  PORTION_WORDS,
  PROCESSING_WORDS,
  tokenize,
} from '../../../../domain';
import { BRAND_FOODS } from './abbreviations';
import { CONNECTIVES, FILLER_WORDS } from './lexicon';
import { listMatches, type Match } from './listMatches';
import { SCORES } from './scoreReading';
import { createTokens, isFoodWord, isInClass, listLikelyWords, type Token } from './tokens';
import { NON_FOOD_WORDS, PRODUCT_FORMS } from './wordClasses';

/** In these categories only short names ("milk", "butter") also describe other products. */
const STAPLE_CATEGORIES = new Set(['dairy', 'bakery']);
const MAX_FLAVOR_LENGTH = 6;

const isProductForm = (name: string): boolean => PRODUCT_FORMS.has(tokenize(name).join(' '));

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

/** A lone short abbreviation among unknown words is a guess: "XYZ QQ CHS" may be a cheese pizza. */
function isGuess(match: Match, tokens: readonly Token[]): boolean {
  const [token, ...otherTokens] = match.tokens;
  if (!token || otherTokens.length > 0 || token.printed.length > 4) return false;
  const isUnexplained = (other: Token) => other !== token && !isInClass(other, FILLER_WORDS);
  const isPlain =
    match.score >= SCORES.exact ||
    ((token.printed.length === 4 || isInClass(token, PRODUCT_FORMS)) && !isAmbiguousToken(token));
  return !isPlain && tokens.some(isUnexplained);
}

const isAmbiguousToken = ({ readings }: Token): boolean =>
  [...readings.values()].filter((score) => score >= SCORES.strong).length > 1;

/** Returns whether `match` is the product even if an unknown word follows it, as in "APPLE BAG JAZZ". */
function isNoFlavor({ term, tokens: matchedTokens, score }: Match, tokens: readonly Token[]): boolean {
  if (score < term.words.length * SCORES.listed) return false;
  const nextToken = tokens[tokens.findLastIndex((token) => matchedTokens.includes(token)) + 1];
  const isLongStaple =
    term.name.length > MAX_FLAVOR_LENGTH && STAPLE_CATEGORIES.has(categorizeItem(term.name));
  return (
    term.words.length > 1 || isLongStaple || (nextToken !== undefined && isInClass(nextToken, PORTION_WORDS))
  );
}

/** Returns the best match that covers a head token, unless another food fits equally well. */
function findBestMatch(tokens: readonly Token[]): Match | null {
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

/** An abbreviation counts as a brand only if it is long and can stand for nothing else. */
function listBrandFoods(token: Token): string[] {
  const [word = '', ...otherWords] = listLikelyWords(token);
  const isUnique = token.printed.length > 4 && otherWords.length === 0;
  return BRAND_FOODS.get(token.printed) ?? (isUnique ? BRAND_FOODS.get(word) : undefined) ?? [];
}

/** Beside a brand, a food of another category is a flavor: "CHOBANI PEACH" is yogurt, "BARILLA PENNE" is penne. */
const isFlavor = ({ term }: Match, brandFood: string): boolean =>
  !term.words.some((word) => PRODUCT_FORMS.has(word)) &&
  categorizeItem(term.name) !== categorizeItem(brandFood);

/** Returns the full name of the catalog item that `description` abbreviates, or null when unsure. */
export function matchFood(description: string): string | null {
  const tokens = createTokens(description);
  const best = findBestMatch(tokens);
  const [brandFood] = tokens.flatMap(listBrandFoods);

  if (brandFood && (!best || isFlavor(best, brandFood))) {
    const flavorTokens = tokens.filter((token) => listBrandFoods(token).length === 0);
    return isProductForm(brandFood) ? addModifiers(brandFood, flavorTokens) : brandFood;
  }
  if (!best) return null;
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
