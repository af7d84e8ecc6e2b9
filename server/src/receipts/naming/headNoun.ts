import { findExactFood } from '../../../../domain';
import { isDescendant } from './isDescendant';
import { isProductPhrase, isSpelledOut, isSpice, type Match } from './listMatches';
import { SCORES } from './scoreReading';
import {
  getBestScore,
  isAmbiguous,
  isFoodWord,
  isInClass,
  isPlural,
  isSignificant,
  listLikelyWords,
  type Token,
} from './tokens';
import {
  ANIMALS,
  FINAL_PRODUCT_FORMS,
  FLAVOR_WORDS,
  GROUP_NOUNS,
  PRODUCT_FORMS,
  SEASONING_WORDS,
  TRAILING_FLAVOR_WORDS,
} from './vocabulary/wordClasses';

const MEAT_PRODUCT_CATEGORIES = new Set(['frozen', 'grains', 'meat']);
const FLAVOR_CATEGORIES = new Set(['beverages', 'produce', 'spices']);

const isProduceWord = (token: Token): boolean =>
  listLikelyWords(token).some((word) => findExactFood(word)?.category === 'produce');

/** Returns whether `token` can describe a product before it, unlike another product: "RUM", but not "DANISH". */
const mayBeFlavor = (token: Token): boolean =>
  isInClass(token, FLAVOR_WORDS) ||
  isInClass(token, TRAILING_FLAVOR_WORDS) ||
  (!isPlural(token) &&
    !isInClass(token, PRODUCT_FORMS) &&
    listLikelyWords(token).some((word) => FLAVOR_CATEGORIES.has(findExactFood(word)?.category ?? '')));

/** Returns the last token of a product form of several words, unless another noun follows it. */
function findProductPhrase(tokens: readonly Token[], matches: readonly Match[]): Token | undefined {
  const lastToken = matches.find(isProductPhrase)?.tokens.at(-1);
  if (!lastToken || !tokens.includes(lastToken)) return undefined;
  const laterTokens = tokens.slice(tokens.indexOf(lastToken) + 1);
  return laterTokens.some((token) => token.printed.length > 2 && isSignificant(token) && !mayBeFlavor(token))
    ? undefined
    : lastToken;
}

/** Returns whether `form` is the milk that a cheese is made from: "MOZZARELLA WHOLE MILK". */
const isMilkOfCheese = (form: Token, matches: readonly Match[]): boolean =>
  listLikelyWords(form).includes('milk') &&
  matches.some((match) => isSpelledOut(match) && isDescendant(findExactFood(match.term.name), 'cheese'));

/** Returns whether `form` only resembles a product form and a food in full follows: "CROWDER PEAS". */
const isMisreadBeforeFood = (form: Token, tokens: readonly Token[]): boolean =>
  getBestScore(form) < SCORES.listed &&
  tokens
    .slice(tokens.indexOf(form) + 1)
    .some(
      (token) =>
        getBestScore(token) === SCORES.exact &&
        isFoodWord(token) &&
        (isPlural(token) || !mayBeFlavor(token)) &&
        !isInClass(token, ANIMALS),
    );

/**
 * Returns the last product form, unless it describes a later food: an abbreviation may be part of a
 * brand, and milk an ingredient ("WHOLE MILK RICOTTA").
 */
function findProductForm(tokens: readonly Token[], matches: readonly Match[]): Token | undefined {
  const forms = tokens.filter((token) => isInClass(token, PRODUCT_FORMS));
  const form = forms.findLast((token) => !listLikelyWords(token).includes('milk')) ?? forms.at(-1);
  if (!form || isMilkOfCheese(form, matches) || isMisreadBeforeFood(form, tokens)) return undefined;
  if (form === tokens[0]) return form;
  const index = tokens.indexOf(form);
  const hasLaterFood = tokens
    .slice(index + 1)
    .some((token) => isFoodWord(token) && !isInClass(token, FLAVOR_WORDS));
  const isUnclear = form.printed.length <= 2 || isAmbiguous(form);
  if (hasLaterFood && (isUnclear || listLikelyWords(form).includes('milk'))) return undefined;
  if (form.readings.has(form.printed)) return form;
  const hasLaterName = matches.some(
    (match) =>
      match.tokens.length > 1 &&
      isSpelledOut(match) &&
      match.tokens.every((token) => tokens.indexOf(token) > index),
  );
  return hasLaterName ? undefined : form;
}

/** Returns the noun of a product that an animal after it only describes: "BOLOGNA BEEF", "FRIED RICE CHICKEN". */
function findMeatProduct(tokens: readonly Token[], matches: readonly Match[]): Token | undefined {
  return matches
    .filter(
      (match) =>
        isSpelledOut(match) &&
        match.tokens.every((token) => tokens.includes(token) && !isInClass(token, ANIMALS)),
    )
    .find(({ term }) => MEAT_PRODUCT_CATEGORIES.has(findExactFood(term.name)?.category ?? ''))
    ?.tokens.at(-1);
}

/** Returns the last significant token, or the food that it only seasons: "HAM HONEY". */
function findLastNoun(tokens: readonly Token[], matches: readonly Match[]): Token | undefined {
  const last = tokens.findLast(isSignificant) ?? tokens.at(-1);
  if (!last || isPlural(last)) return last;
  if (isMilkOfCheese(last, matches)) return findLastNoun(tokens.slice(0, tokens.indexOf(last)), matches);
  if (isInClass(last, ANIMALS)) return findMeatProduct(tokens, matches) ?? last;
  if (!isInClass(last, SEASONING_WORDS)) return last;
  const foodMatches = matches.filter(
    (match) =>
      isSpelledOut(match) && !isSpice(match) && !match.term.words.every((word) => SEASONING_WORDS.has(word)),
  );
  const seasonedFood = tokens.findLast(
    (token) =>
      token.printed.length > 2 &&
      tokens.indexOf(token) < tokens.indexOf(last) &&
      !isInClass(token, SEASONING_WORDS) &&
      foodMatches.some((match) => match.tokens.includes(token)),
  );
  return seasonedFood ?? last;
}

/**
 * Returns the noun of a name that is printed noun first: "BEANS REFRIED PINTO", "CHEESE PARM ROM".
 * A later food that is printed in full outranks it: "CREAM SOUR HERRING".
 */
function findLeadingNoun(
  tokens: readonly Token[],
  matches: readonly Match[],
  lastNoun: Token,
): Token | undefined {
  const noun = tokens.find(isFoodWord);
  const nextToken = noun && tokens[tokens.indexOf(noun) + 1];
  if (!nextToken || getBestScore(nextToken) < SCORES.listed) return undefined;
  const nameTokens = matches
    .filter((match) => match.tokens.at(-1) === noun && match.score >= match.tokens.length * SCORES.strong)
    .flatMap((match) => match.tokens);
  const isOtherFood =
    getBestScore(lastNoun) === SCORES.exact &&
    (isPlural(lastNoun) || !isInClass(lastNoun, TRAILING_FLAVOR_WORDS)) &&
    !nameTokens.includes(lastNoun);
  return nameTokens.includes(nextToken) && !isOtherFood ? noun : undefined;
}

/**
 * Returns the tokens that may say what the product is: a product form, the last noun, then a plural
 * at the start, since "CARROTS JUICING" are carrots but "CARROT ZINGERS" are not. That plural also
 * precedes a singular fruit or vegetable, which names its variety: "TOMATOES PEAR".
 */
export function listHeadTokens(tokens: readonly Token[], matches: readonly Match[]): Token[] {
  const firstToken = tokens.find(isSignificant);
  const leadingPlural = firstToken && isPlural(firstToken) ? firstToken : undefined;
  const lastNoun = findLastNoun(tokens, matches);
  const isInverted =
    leadingPlural &&
    lastNoun &&
    isFoodWord(leadingPlural) &&
    !isInClass(leadingPlural, GROUP_NOUNS) &&
    !lastNoun.printed.endsWith('s') &&
    isProduceWord(lastNoun);
  return [
    lastNoun && isInClass(lastNoun, FINAL_PRODUCT_FORMS) ? lastNoun : undefined,
    findProductPhrase(tokens, matches),
    findProductForm(tokens, matches),
    lastNoun && findLeadingNoun(tokens, matches, lastNoun),
    isInverted ? leadingPlural : lastNoun,
    leadingPlural,
  ].filter((token) => token !== undefined);
}
