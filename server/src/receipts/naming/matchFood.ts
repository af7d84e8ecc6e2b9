import {
  categorizeItem,
  createKey,
  findExactFood,
  IMITATION_WORDS,
  PROCESSING_WORDS,
} from '../../../../domain';
import {
  findBrandFood,
  findKindOfFood,
  findKindWithNoun,
  isOverriddenByBrand,
  listBrandFoods,
} from './brandFood';
import { correctAnimal } from './correctAnimal';
import { FILLER_WORDS, IMPLIED_FOOD_INDEX, singularize } from './lexicon';
import { isFlavor, isSpelledOut, isTrailingFlavor, listMatches, type Match } from './listMatches';
import { isAbbreviation, SCORES } from './scoreReading';
import { selectMatch } from './selectMatch';
import { splitDescription } from './splitDescription';
import {
  getBestScore,
  isFoodWord,
  isInClass,
  isPlural,
  isSignificant,
  isUnknown,
  isVague,
  listCertainWord,
  listLikelyWords,
  type Token,
} from './tokens';
import { FLAVORED_SHAPES, GENERIC_NOUNS, PRODUCT_FORMS, SHAPE_NOUNS } from './vocabulary/wordClasses';

const FLAVORED_CATEGORIES = new Set(['bakery', 'beverages', 'dairy', 'snacks']);
const FLAVORLESS_FOODS = new Set(['ice', 'pasta', 'water']);

const isProductForm = (name: string): boolean => PRODUCT_FORMS.has(createKey(name));

/** Returns the certain word of `token`, unless it takes a misreading: the brand "MARLOW" is no marrow. */
const listModifier = (token: Token): string[] =>
  listCertainWord(token).filter(
    (word) => getBestScore(token) >= SCORES.listed || isAbbreviation(singularize(token.printed), word),
  );

/** Returns whether `word` is a food that can flavor a product form, unlike water or a pastry. */
function isFlavoring(word: string): boolean {
  const food = findExactFood(word);
  const isOtherProduct = PRODUCT_FORMS.has(word) || food?.category === 'bakery';
  return food !== null && !isOtherProduct && !FILLER_WORDS.has(word) && !FLAVORLESS_FOODS.has(word);
}

/** Returns `name` preceded by the words of `otherTokens` that change the food: "FROZEN peas", "PEACH yogurt". */
function addModifiers(name: string, otherTokens: readonly Token[]): string {
  const hasFlavor = isProductForm(name);
  const modifiers = otherTokens
    .flatMap(listModifier)
    .filter(
      (word) =>
        word === 'frozen' ||
        PROCESSING_WORDS.has(word) ||
        IMITATION_WORDS.has(word) ||
        (hasFlavor && isFlavoring(word)),
    )
    .filter((word) => !name.includes(word));
  return [...new Set(modifiers), name].join(' ');
}

/** Returns the food that a variety or a brand implies, unless a plural names another: "GALA", not "GALA ZINGERS". */
function findImpliedFood(tokens: readonly Token[]): string | null {
  const match = listMatches(tokens, IMPLIED_FOOD_INDEX).find((candidate) => !candidate.tokens.every(isVague));
  const lastToken = tokens.findLast(isSignificant);
  const isOtherProduct =
    lastToken !== undefined &&
    !match?.tokens.includes(lastToken) &&
    (lastToken.printed.endsWith('s') || isInClass(lastToken, GENERIC_NOUNS));
  // An inexact variety among unknown words is a guess.
  const isGuess =
    match !== undefined && !isSpelledOut(match) && tokens.filter(isSignificant).filter(isUnknown).length > 1;
  return match && !isOtherProduct && !isGuess ? match.term.name : null;
}

/** Returns a name for a product outside the catalog that is a food and a generic noun: "GRLC SCE". */
function composeName(tokens: readonly Token[]): string | null {
  const noun = tokens.findLast((token) => isInClass(token, GENERIC_NOUNS));
  const foodWords = tokens
    .filter(
      (token) => token !== noun && !isVague(token) && (isFoodWord(token) || isInClass(token, GENERIC_NOUNS)),
    )
    .flatMap(listCertainWord);
  const nounWord = noun && listLikelyWords(noun).find((word) => GENERIC_NOUNS.has(word));
  if (!nounWord || foodWords.length === 0) return null;
  return [...foodWords, isPlural(noun) ? noun.printed : nounWord].join(' ');
}

/** Returns the name of a product that is made from the food of `match`: "CASHEW CLSTR". */
function composeShapeName(match: Match, tokens: readonly Token[]): string | null {
  const [previousToken, lastToken] = tokens.slice(-2);
  if (
    !previousToken ||
    !lastToken ||
    match.tokens.at(-1) !== previousToken ||
    match.tokens.includes(lastToken)
  )
    return null;
  if (isPlural(previousToken) || isInClass(previousToken, PRODUCT_FORMS)) return null;
  const shape = listCertainWord(lastToken).find(
    (word) => SHAPE_NOUNS.has(word) || (isTrailingFlavor(match) && FLAVORED_SHAPES.has(word)),
  );
  return shape ? [...match.term.words, isPlural(lastToken) ? lastToken.printed : shape].join(' ') : null;
}

/** Returns whether `match` is a flavor and a brand or noun puts `description` in another category: "SHASTA LIME". */
function isFlavorOfOtherProduct(match: Match, description: string): boolean {
  if (!isFlavor(match) || match.tokens.some(isPlural)) return false;
  const category = categorizeItem(description);
  return FLAVORED_CATEGORIES.has(category) && category !== categorizeItem(match.term.name);
}

function findName(description: string, tokens: readonly Token[], isFresh: boolean): string | null {
  const best = selectMatch(tokens, isFresh);
  const brandFood = isFresh && best ? undefined : findBrandFood(tokens, best);

  if (brandFood && (!best || isOverriddenByBrand(best, brandFood))) {
    const flavorTokens = tokens.filter((token) => listBrandFoods(token).length === 0);
    const kind = findKindOfFood(brandFood, flavorTokens);
    return kind ?? (isProductForm(brandFood) ? addModifiers(brandFood, flavorTokens) : brandFood);
  }
  if (!best) return composeName(tokens) ?? findImpliedFood(tokens);
  const otherTokens = tokens.filter((token) => !best.tokens.includes(token));
  const impliedFood = isFresh ? null : findImpliedFood(otherTokens);
  const impliedKind = impliedFood && findKindWithNoun(best, impliedFood);
  if (impliedKind) return impliedKind;
  if (!isFresh && isFlavorOfOtherProduct(best, description)) return findImpliedFood(tokens);
  return composeShapeName(best, tokens) ?? addModifiers(best.term.name, otherTokens);
}

/**
 * Returns the full name of the product that `description` abbreviates, or null when unsure.
 * @param isFresh Whether the product is weighed or printed under Produce, so that a food word is no flavor.
 */
export function matchFood(description: string, isFresh = false): string | null {
  const tokens = splitDescription(description);
  const name = findName(description, tokens, isFresh);
  return name === null ? null : correctAnimal(name, tokens);
}
