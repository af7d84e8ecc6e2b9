import { CLAUSE_WORDS, findExactFood, PORTION_WORDS } from '../../../../domain';
import { CONNECTIVES, FILLER_WORDS, NAME_INDEX } from './lexicon';
import { listMatches, type Match } from './listMatches';
import { SCORES } from './scoreReading';
import { isFoodWord, isInClass, listLikelyWords, type Token } from './tokens';
import { createTokenSet, FLAVOR_WORDS, GENERIC_NOUNS, PRODUCT_FORMS, SEASONING_WORDS } from './wordClasses';

/** Nouns that add nothing to a spice: "PAPRIKA SEASONING". */
const SPICE_NOUNS = createTokenSet('seasoning powder');

const PREPARATION_NOUNS = createTokenSet('mix kit');
const PACKING_LIQUIDS = createTokenSet('water oil brine juice syrup puree');

export const isPlural = ({ printed, readings }: Token): boolean =>
  printed.endsWith('s') && !readings.has(printed) && [...readings.values()].includes(SCORES.exact);

const isUnknown = (token: Token): boolean => listLikelyWords(token).length === 0;

export const isSignificant = (token: Token): boolean =>
  !isInClass(token, FILLER_WORDS) && (token.printed.length > 3 || !isUnknown(token));

const isAmbiguous = ({ readings }: Token): boolean =>
  [...readings.values()].filter((score) => score >= SCORES.strong).length > 1;

const isSpelledOut = ({ score, term }: Match): boolean => score >= term.words.length * SCORES.listed;

export const isFlavor = ({ term }: Match): boolean => term.words.every((word) => FLAVOR_WORDS.has(word));

const isSpice = ({ term }: Match): boolean => findExactFood(term.name)?.category === 'spices';

/** Returns the tokens before "IN OIL", "WITH BASIL" or "NO SALT". */
function getMainClause(tokens: readonly Token[]): readonly Token[] {
  const clauseIndex = tokens.findIndex(
    ({ printed }, index) =>
      (printed === 'no' || CLAUSE_WORDS.has(printed)) &&
      !CONNECTIVES.has(printed) &&
      tokens.slice(0, index).some(isFoodWord),
  );
  return clauseIndex < 0 ? tokens : tokens.slice(0, clauseIndex);
}

/** Returns `tokens` without the liquid that follows a canned food: "KIDNEY BEANS SPRING WATER". */
function removePackingLiquid(tokens: readonly Token[], matches: readonly Match[]): readonly Token[] {
  const cannedFood = matches.find(
    (match) => isSpelledOut(match) && findExactFood(match.term.name)?.category === 'canned',
  );
  const end = tokens.findLastIndex((token) => cannedFood?.tokens.includes(token)) + 1;
  const lastNoun = tokens.findLast(isSignificant);
  return end > 0 && lastNoun && isInClass(lastNoun, PACKING_LIQUIDS) ? tokens.slice(0, end) : tokens;
}

/** Returns whether `tokens` end in a preparation that no name includes: "SAUSAGE CASSEROLE MIX". */
function isUnknownPreparation(tokens: readonly Token[], matches: readonly Match[]): boolean {
  const lastNoun = tokens.findLast(isSignificant);
  return (
    lastNoun !== undefined &&
    isInClass(lastNoun, PREPARATION_NOUNS) &&
    tokens.some((token) => isInClass(token, PRODUCT_FORMS)) &&
    !matches.some((match) => match.tokens.includes(lastNoun))
  );
}

/**
 * Returns the last product form, unless it describes a later food: an abbreviation may be part of a
 * brand, and milk an ingredient ("WHOLE MILK RICOTTA").
 */
function findProductForm(tokens: readonly Token[], matches: readonly Match[]): Token | undefined {
  const index = tokens.findLastIndex((token) => isInClass(token, PRODUCT_FORMS));
  const form = tokens[index];
  if (!form || index === 0) return form;
  const hasLaterFood = tokens
    .slice(index + 1)
    .some((token) => isFoodWord(token) && !isInClass(token, FLAVOR_WORDS));
  if (hasLaterFood && (form.printed.length <= 2 || listLikelyWords(form).includes('milk'))) return undefined;
  if (form.readings.has(form.printed)) return form;
  const hasLaterName = matches.some(
    (match) =>
      match.tokens.length > 1 &&
      isSpelledOut(match) &&
      match.tokens.every((token) => tokens.indexOf(token) > index),
  );
  return hasLaterName ? undefined : form;
}

/** Returns the last significant token, or the food that it only seasons: "HAM HONEY". */
function findLastNoun(tokens: readonly Token[], matches: readonly Match[]): Token | undefined {
  const last = tokens.findLast(isSignificant) ?? tokens.at(-1);
  if (!last || !isInClass(last, SEASONING_WORDS) || isPlural(last)) return last;
  const foodMatches = matches.filter(
    (match) =>
      isSpelledOut(match) && !isSpice(match) && !match.term.words.every((word) => SEASONING_WORDS.has(word)),
  );
  const seasonedFood = tokens.findLast(
    (token) =>
      token.printed.length > 2 &&
      !isInClass(token, SEASONING_WORDS) &&
      foodMatches.some((match) => match.tokens.includes(token)),
  );
  return seasonedFood ?? last;
}

/**
 * Returns the tokens that may say what the product is: a product form, the last noun, then a plural
 * at the start, since "CARROTS JUICING" are carrots but "CARROT ZINGERS" are not.
 */
function listHeadTokens(tokens: readonly Token[], matches: readonly Match[]): Token[] {
  const firstToken = tokens.find(isSignificant);
  return [
    findProductForm(tokens, matches),
    findLastNoun(tokens, matches),
    firstToken && isPlural(firstToken) ? firstToken : undefined,
  ].filter((token) => token !== undefined);
}

/**
 * A lone short abbreviation among unknown words is a guess: "XYZ QQ CHS" may be a cheese pizza.
 * A listed one is trusted unless it is ambiguous or a flavor.
 */
function isGuess(match: Match, tokens: readonly Token[]): boolean {
  const [token, ...otherTokens] = match.tokens;
  if (!token || otherTokens.length > 0 || token.printed.length > 4 || match.score >= SCORES.exact)
    return false;
  if (token.printed.length <= 2 || isAmbiguous(token))
    return tokens.some((other) => other !== token && !isInClass(other, FILLER_WORDS));
  const unknownCount = tokens.filter(isUnknown).length;
  // One unknown word before a flavor is taken for a brand.
  return isFlavor(match) && unknownCount > (token === tokens.at(-1) ? 1 : 0);
}

/** Returns whether `match` is the product although other words follow it, as in "APPLE BAG JAZZ". */
function isProductBeforeUnknownWords(match: Match, tokens: readonly Token[]): boolean {
  const laterTokens = tokens.slice(tokens.findLastIndex((token) => match.tokens.includes(token)) + 1);
  const [nextToken] = laterTokens;
  if (isSpice(match) && laterTokens.every((token) => isInClass(token, SPICE_NOUNS))) return true;
  if (laterTokens.some((token) => isFoodWord(token) || isInClass(token, GENERIC_NOUNS))) return false;
  if (match.term.words.length > 1 || (nextToken && isInClass(nextToken, PORTION_WORDS))) return true;
  // An unknown plural is likely the product ("CARROT ZINGERS"), and a singular its variety ("POTATO SEBAGO").
  const isPluralNext = nextToken !== undefined && isUnknown(nextToken) && nextToken.printed.endsWith('s');
  return !isFlavor(match) && !isPluralNext;
}

/** Returns the best match that covers a head token, unless another food fits equally well. */
export function selectMatch(tokens: readonly Token[], isFresh: boolean): Match | null {
  const matches = listMatches(tokens, NAME_INDEX);
  const mainClause = removePackingLiquid(getMainClause(tokens), matches);
  if (isUnknownPreparation(mainClause, matches)) return null;
  const [best, ...others] =
    listHeadTokens(mainClause, matches)
      .map((headToken) => matches.filter((match) => match.tokens.includes(headToken)))
      .find((headMatches) => headMatches.length > 0) ??
    matches.filter((match) => isFresh || isProductBeforeUnknownWords(match, mainClause));
  if (!best || (!isFresh && isGuess(best, tokens))) return null;

  const hasRival = others.some(
    ({ score, term }) => score === best.score && term.foodName !== best.term.foodName,
  );
  return hasRival && !isSpelledOut(best) ? null : best;
}
