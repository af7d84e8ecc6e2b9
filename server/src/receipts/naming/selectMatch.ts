import { EVERYDAY_FOOD_NAMES, findExactFood, PORTION_WORDS } from '../../../../domain';
import { isDictionaryWord } from './dictionary';
import { listHeadTokens } from './headNoun';
import { isDescendant } from './isDescendant';
import { FILLER_WORDS, NAME_INDEX } from './lexicon';
import { isFlavor, isSpelledOut, isSpice, listMatches, type Match } from './listMatches';
import { getMainClause, hasNounInClause } from './mainClause';
import { SCORES } from './scoreReading';
import { isAmbiguous, isFoodWord, isInClass, isPlural, isSignificant, isUnknown, type Token } from './tokens';
import {
  createTokenSet,
  FINAL_PRODUCT_FORMS,
  GENERIC_NOUNS,
  PRODUCT_FORMS,
  SEASONING_WORDS,
} from './vocabulary/wordClasses';

/** The length up to which an abbreviation fits many words. */
const MAX_SHORT_LENGTH = 4;

/** Nouns that add nothing to a spice: "PAPRIKA SEASONING". */
const SPICE_NOUNS = createTokenSet('seasoning powder');

/** Flavor words that are more often the product itself. */
const STAPLES = createTokenSet('beef butter cheese chicken cream garlic honey salt');

const CONDIMENT_NOUNS = createTokenSet('dip dressing sauce spread');
const CONDIMENTS = createTokenSet(
  'aioli chutney gravy guacamole hummus ketchup mayo mayonnaise pesto relish salsa tzatziki vinaigrette',
);

const PREPARATION_NOUNS = createTokenSet('mix kit');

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

/** Returns whether `token` ends the name and abbreviates one product form only: "ZRBLO CHP". */
const isFinalProductForm = (match: Match, token: Token, tokens: readonly Token[]): boolean =>
  token === tokens.findLast(isSignificant) &&
  (token.printed.length > 2 || tokens.slice(-2, -1).some(isFoodWord)) &&
  isSpelledOut(match) &&
  isInClass(token, PRODUCT_FORMS) &&
  [...token.readings].filter(([word, score]) => score >= SCORES.strong && PRODUCT_FORMS.has(word)).length ===
    1;

/**
 * A lone short abbreviation among unknown words is a guess: "XYZ QQ CHS" may be a cheese pizza.
 * A listed one is trusted if it is a final product form, or neither ambiguous nor a flavor.
 */
function isGuess(match: Match, tokens: readonly Token[]): boolean {
  const [token, ...otherTokens] = match.tokens;
  if (
    !token ||
    otherTokens.length > 0 ||
    token.printed.length > MAX_SHORT_LENGTH ||
    match.score >= SCORES.exact
  )
    return false;
  if (isFinalProductForm(match, token, tokens)) return false;
  if (token.printed.length <= 2 || isAmbiguous(token))
    return tokens.some((other) => other !== token && !isInClass(other, FILLER_WORDS));
  const unknownCount = tokens.filter(isUnknown).length;
  // One unknown word before a flavor is taken for a brand.
  return isFlavor(match) && unknownCount > (token === tokens.at(-1) ? 1 : 0);
}

/** A staple in full before an unknown word that is no English noun precedes its variety: "CHEESE OKA". */
function isLeadingStaple(match: Match, tokens: readonly Token[]): boolean {
  const [firstToken, ...otherTokens] = tokens.filter(isSignificant);
  return (
    firstToken === match.tokens[0] &&
    (match.score >= SCORES.exact || (firstToken?.printed.length ?? 0) > MAX_SHORT_LENGTH) &&
    STAPLES.has(match.term.name) &&
    !otherTokens.some(({ printed }) => isDictionaryWord(printed))
  );
}

/** Returns whether `match` is the product although other words follow it, as in "APPLE BAG JAZZ". */
function isProductBeforeUnknownWords(match: Match, tokens: readonly Token[]): boolean {
  const laterTokens = tokens.slice(tokens.findLastIndex((token) => match.tokens.includes(token)) + 1);
  const [nextToken] = laterTokens;
  if (isSpice(match) && laterTokens.every((token) => isInClass(token, SPICE_NOUNS))) return true;
  if (laterTokens.some((token) => isFoodWord(token) || isInClass(token, GENERIC_NOUNS))) return false;
  if (match.term.words.length > 1 || (nextToken && isInClass(nextToken, PORTION_WORDS))) return true;
  if (match.tokens.some(isPlural)) return true;
  // An unknown plural is likely the product ("CARROT ZINGERS"), and a singular its variety ("POTATO SEBAGO").
  const isPluralNext = nextToken !== undefined && isUnknown(nextToken) && nextToken.printed.endsWith('s');
  return !isPluralNext && (!isFlavor(match) || isLeadingStaple(match, tokens));
}

/** Returns whether a closer word makes another name with the noun of `match`: "LOW FAT CONDENSED MILK". */
function enclosesOtherName(match: Match, matches: readonly Match[], tokens: readonly Token[]): boolean {
  if (match.tokens.slice(0, -1).some(isSignificant)) return false;
  const indexes = match.tokens.map((token) => tokens.indexOf(token));
  const gapTokens = tokens
    .slice(Math.min(...indexes), Math.max(...indexes))
    .filter((token) => !match.tokens.includes(token) && isSignificant(token));
  return matches.some(
    (other) =>
      isSpelledOut(other) &&
      other.tokens.at(-1) === match.tokens.at(-1) &&
      gapTokens.some((token) => other.tokens.includes(token)),
  );
}

/**
 * Returns the best of `matches`. If two foods tie, returns the everyday one ("GRND B" is beef), else the name that
 * both extend: "RICE" for "RICE C".
 */
function findUnrivaledMatch([best, ...others]: readonly Match[]): Match | undefined {
  if (!best || isSpelledOut(best)) return best;
  const tiedMatches = [best, ...others].filter(({ score }) => score === best.score);
  const everydayMatches = tiedMatches.filter(({ term }) => EVERYDAY_FOOD_NAMES.includes(term.foodName));
  const likelyMatches = everydayMatches.length > 0 ? everydayMatches : tiedMatches;
  if (new Set(likelyMatches.map(({ term }) => term.foodName)).size === 1) return likelyMatches[0];
  return others.find(
    (match) => isSpelledOut(match) && match.tokens.every((token) => best.tokens.includes(token)),
  );
}

/** Returns the food that the single noun of `best` only classifies: "BREAD CIABATTA", "SALSA DIP". */
function findSpecificMatch(best: Match, matches: readonly Match[]): Match | undefined {
  const [noun = '', ...otherWords] = best.term.words;
  if (otherWords.length > 0) return undefined;
  return matches
    .filter(isSpelledOut)
    .find(({ term }) =>
      CONDIMENT_NOUNS.has(noun)
        ? term.words.some((word) => CONDIMENTS.has(word))
        : isDescendant(findExactFood(term.name), best.term.foodName),
    );
}

/** Returns a longer name with the noun of `best`: hot dog buns for "BRIOCHE HOT DOG BUNS". */
const findLongerMatch = (best: Match, matches: readonly Match[]): Match | undefined =>
  matches.find(
    (match) =>
      isSpelledOut(match) &&
      match.tokens.length > best.tokens.length &&
      match.tokens.at(-1) === best.tokens.at(-1),
  );

const findHeadMatches = (tokens: readonly Token[], matches: readonly Match[]): Match[] | undefined =>
  listHeadTokens(tokens, matches)
    .map((headToken) => matches.filter((match) => match.tokens.includes(headToken)))
    .find((headMatches) => headMatches.length > 0);

/** Returns the matches of a product that a flavor and unknown words follow: "HAM HONEY ZRBLO". */
function findEarlierHeadMatches(tokens: readonly Token[], matches: readonly Match[]): Match[] | undefined {
  const knownTokens = tokens.slice(
    0,
    tokens.findLastIndex((token) => isSignificant(token) && !isUnknown(token)) + 1,
  );
  const lastNoun = knownTokens.at(-1);
  const headMatches = findHeadMatches(getMainClause(knownTokens, matches), matches);
  return lastNoun && headMatches?.[0]?.tokens.includes(lastNoun) ? undefined : headMatches;
}

/** Returns the match of a final product form that is printed before two fillings: "SANDWICH EGG TOMATO". */
function findFormBeforeFillings(tokens: readonly Token[], matches: readonly Match[]): Match | undefined {
  const [form, ...foodTokens] = tokens.filter(isFoodWord);
  if (!form || !isInClass(form, FINAL_PRODUCT_FORMS)) return undefined;
  const nextToken = tokens[tokens.indexOf(form) + 1];
  const startsOtherName = matches.some(
    (match) => match.tokens[0] === form && match.tokens.length > 1 && match.tokens[1] === nextToken,
  );
  const fillings = foodTokens.filter((token) => !isInClass(token, SEASONING_WORDS));
  const isOneFood = matches.some((match) => fillings.every((token) => match.tokens.includes(token)));
  if (startsOtherName || isOneFood || tokens.some((token) => isInClass(token, PRODUCT_FORMS)))
    return undefined;
  return matches.find((match) => match.tokens.every((token) => token === form));
}

/** Returns the best match that covers a head token, unless another food fits equally well. */
export function selectMatch(tokens: readonly Token[], isFresh: boolean): Match | null {
  const matches = listMatches(tokens, NAME_INDEX).filter(
    (match, _, allMatches) =>
      !hasNounInClause(match, tokens) && !enclosesOtherName(match, allMatches, tokens),
  );
  const mainClause = getMainClause(tokens, matches);
  if (isUnknownPreparation(mainClause, matches)) return null;
  const filledForm = findFormBeforeFillings(tokens, matches);
  if (filledForm) return filledForm;
  const candidates =
    findHeadMatches(mainClause, matches) ??
    findEarlierHeadMatches(mainClause, matches) ??
    matches.filter((match) => isFresh || isProductBeforeUnknownWords(match, mainClause));
  const best = findUnrivaledMatch(candidates);
  if (!best || (!isFresh && isGuess(best, tokens))) return null;
  return findLongerMatch(best, matches) ?? findSpecificMatch(best, matches) ?? best;
}
