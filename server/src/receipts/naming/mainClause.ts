import { CLAUSE_WORDS, findExactFood } from '../../../../domain';
import { CONNECTIVES } from './lexicon';
import { isProductPhrase, isSpelledOut, isSpice, isTrailingFlavor, type Match } from './listMatches';
import { isFoodWord, isInClass, isSignificant, type Token } from './tokens';
import { createTokenSet, GROUP_NOUNS, PRODUCT_FORMS } from './vocabulary/wordClasses';

const PACKING_LIQUIDS = createTokenSet('water oil brine juice syrup puree');

/** Returns the tokens before "IN OIL", "WITH BASIL" or "NO SALT". */
function removeClause(tokens: readonly Token[]): readonly Token[] {
  const clauseIndex = tokens.findIndex(
    ({ printed }, index) =>
      (printed === 'no' || CLAUSE_WORDS.has(printed)) &&
      !CONNECTIVES.has(printed) &&
      tokens.slice(0, index).some(isFoodWord),
  );
  return clauseIndex < 0 ? tokens : tokens.slice(0, clauseIndex);
}

/** Returns whether the noun of `match` stands in a clause: "TOMATOES IN JUICE" are not tomato juice. */
export function hasNounInClause({ term, tokens: matchedTokens }: Match, tokens: readonly Token[]): boolean {
  const noun = matchedTokens.at(-1);
  return (
    noun !== undefined &&
    term.name.endsWith(` ${term.words.at(-1)}`) &&
    isInClass(noun, PRODUCT_FORMS) &&
    !removeClause(tokens).includes(noun)
  );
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

/** Returns `tokens` without the flavors that follow a product: "ICE CREAM MINT CHOC CHIP". */
function removeTrailingFlavors(tokens: readonly Token[], matches: readonly Match[]): readonly Token[] {
  const names = matches.filter(isSpelledOut);
  const productPhrase = names.find(isProductPhrase);
  const productTokens = (
    productPhrase ? [productPhrase] : names.filter((match) => !isTrailingFlavor(match))
  ).flatMap((match) => match.tokens);
  const flavorTokens = names
    .filter(
      (match) => isTrailingFlavor(match) && !match.tokens.every((token) => productTokens.includes(token)),
    )
    .flatMap((match) => match.tokens);
  const lastNoun = tokens.findLast(
    (token) => (isSignificant(token) || isInClass(token, PRODUCT_FORMS)) && !flavorTokens.includes(token),
  );
  if (!lastNoun || lastNoun.printed.length <= 2 || isInClass(lastNoun, GROUP_NOUNS)) return tokens;
  const product = names.find((match) => match.tokens.includes(lastNoun));
  if (!product || isSpice(product)) return tokens;
  return tokens.slice(0, tokens.findLastIndex((token) => product.tokens.includes(token)) + 1);
}

/** Returns the tokens that name the product itself, without what it contains or is packed in. */
export function getMainClause(tokens: readonly Token[], matches: readonly Match[]): readonly Token[] {
  return removeTrailingFlavors(removePackingLiquid(removeClause(tokens), matches), matches);
}
