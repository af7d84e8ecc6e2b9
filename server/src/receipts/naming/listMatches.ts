import { findExactFood, PORTION_WORDS } from '../../../../domain';
import { FOOD_WORDS, type Term, type TermIndex } from './lexicon';
import { isConsonantSkeleton, SCORES } from './scoreReading';
import { isFoodWord, isInClass, isPlural, isSignificant, isUnknown, type Token } from './tokens';
import {
  FINAL_PRODUCT_FORMS,
  FLAVOR_PHRASES,
  FLAVOR_WORDS,
  GENERIC_NOUNS,
  PRODUCT_FORMS,
  PRODUCT_PHRASES,
  TRAILING_FLAVOR_WORDS,
} from './vocabulary/wordClasses';

export interface Match {
  term: Term;
  tokens: Token[];
  score: number;
}

/** Settles a tie in favor of a name in its usual word order: "MILK CHOCOLATE", "CHOCOLATE MILK". */
const WORD_ORDER_BONUS = 0.01;
/** Settles a tie in favor of a name whose noun is printed in the plural: "POTATOES SALAD". */
const PLURAL_NOUN_BONUS = 0.015;
/** Settles a tie in favor of a name with more product forms: "CHIPS CORN TORTILLA" are tortilla chips. */
const PRODUCT_FORM_BONUS = 0.02;
/** Favors a word's start or all its consonants: "CHICKEN BRE" is no burger, and "GRND CMN" no cinnamon. */
const REGULAR_ABBREVIATION_BONUS = 0.03;
/** Settles a tie in favor of a name whose words are adjacent. */
const GAP_COST = 0.001;
/** Outweighs a product form: "CAKE ENERGY BAR" is no cake bar. */
const SIGNIFICANT_GAP_COST = 0.025;
/** Settles a tie in favor of the name that ends later: "BELGIAN WAFFLE MIX". */
const END_INDEX_BONUS = 0.00001;
const TAX_FLAG = /^[abdfnostx]$/;

export const isSpelledOut = ({ score, term }: Match): boolean => score >= term.words.length * SCORES.listed;

export const isFlavor = ({ term }: Match): boolean => term.words.every((word) => FLAVOR_WORDS.has(word));

/** Returns whether `match` can name the flavor of another product. A plural names a product: "CHOCOLATE CHIPS". */
export const isTrailingFlavor = ({ term, tokens }: Match): boolean =>
  !tokens.some(({ printed }) => printed.endsWith('s')) &&
  (FLAVOR_PHRASES.has(term.words.join(' ')) || term.words.every((word) => TRAILING_FLAVOR_WORDS.has(word)));

export const isProductPhrase = (match: Match): boolean =>
  isSpelledOut(match) && PRODUCT_PHRASES.has(match.term.words.join(' '));

export const isSpice = ({ term }: Match): boolean => findExactFood(term.name)?.category === 'spices';

/** Returns whether adjacent tokens start each word of `term`, which is distinctive together: "FRE FRIE". */
function isCutOffName({ words }: Term, matchedTokens: readonly Token[], indexes: readonly number[]): boolean {
  const [firstIndex = 0] = indexes;
  return (
    words.length > 1 &&
    indexes.every((index, position) => index === firstIndex + position) &&
    matchedTokens.every(
      ({ printed }, position) => printed.length > 2 && words[position]?.startsWith(printed),
    ) &&
    matchedTokens.some(isUnknown)
  );
}

/** Returns whether the printed order makes another product: "CHEESE PIZZA" is not pizza cheese. */
function endsInOtherProductForm({ words }: Term, indexes: readonly number[]): boolean {
  const lastPrintedWord = words[indexes.indexOf(Math.max(...indexes))] ?? '';
  const noun = words.at(-1) ?? '';
  return (
    (PRODUCT_FORMS.has(lastPrintedWord) || FINAL_PRODUCT_FORMS.has(lastPrintedWord)) &&
    !PRODUCT_FORMS.has(noun) &&
    !PORTION_WORDS.has(noun) &&
    !GENERIC_NOUNS.has(noun)
  );
}

/** Counts none in a kind of food that lacks its plural: "JUICE ORANGES" are fruit, but "JUICE ORANGE" is juice. */
function countProductForms({ name, words }: Term, hasPluralNoun: boolean): number {
  const noun = words.at(-1) ?? '';
  const lacksPlural =
    name.endsWith('s') && !hasPluralNoun && FOOD_WORDS.has(noun) && !PRODUCT_FORMS.has(noun);
  return lacksPlural ? 0 : words.filter((word) => PRODUCT_FORMS.has(word)).length;
}

const countRegularAbbreviations = ({ words }: Term, tokens: readonly Token[]): number =>
  tokens.filter(({ printed, readings }, index) => {
    const word = words[index] ?? '';
    return (
      readings.get(word) === SCORES.weak && (word.startsWith(printed) || isConsonantSkeleton(printed, word))
    );
  }).length;

/** A name reaches across no other food but the flavor of a product form: "ALMOND VANILLA MILK". */
const interruptsName = (token: Token, { words }: Term): boolean =>
  isFoodWord(token) && !(PRODUCT_FORMS.has(words.at(-1) ?? '') && isInClass(token, TRAILING_FLAVOR_WORDS));

/** Gives each word of `term` its own token, in any order, since shops print "PEPPER BELL GREEN". */
function matchTerm(term: Term, tokens: readonly Token[]): Match | null {
  const matchedTokens: Token[] = [];
  const scores: number[] = [];
  for (const word of term.words) {
    const getScore = (token: Token) => token.readings.get(word) ?? SCORES.none;
    const [token] = tokens
      .filter((candidate) => !matchedTokens.includes(candidate) && getScore(candidate) > SCORES.none)
      .sort((first, second) => getScore(second) - getScore(first));
    if (!token) return null;
    // A regional name is rare, so a few letters do not suggest it: "RED GRA" is grapes, not red gram.
    if (term.isRegional && token.printed.length <= 3 && getScore(token) === SCORES.weak) return null;
    // One or two letters count only as the cut-off end of a name: "GRND B", but not "B GRND".
    const isFragment = token.printed.length <= 2 && getScore(token) === SCORES.weak;
    const followsMatch = tokens[tokens.indexOf(token) - 1] === matchedTokens.at(-1);
    if (isFragment && !(token === tokens.at(-1) && followsMatch)) return null;
    // One letter after a food may be a tax flag: "BISCUITS D" is not biscuit dough, but "APPLE J" is juice.
    const mayBeFlag = TAX_FLAG.test(token.printed) || matchedTokens.some(isPlural);
    if (token.printed.length === 1 && isFragment && mayBeFlag && matchedTokens.every(isFoodWord)) return null;
    matchedTokens.push(token);
    scores.push(getScore(token));
  }

  const weakCount = scores.filter((score) => score === SCORES.weak).length;
  const indexes = matchedTokens.map((token) => tokens.indexOf(token));
  if (weakCount > scores.length / 2 && !isCutOffName(term, matchedTokens, indexes)) return null;
  const gapTokens = tokens
    .slice(Math.min(...indexes), Math.max(...indexes))
    .filter((token) => !matchedTokens.includes(token));
  if (gapTokens.some((token) => interruptsName(token, term))) return null;

  const isInOrder = indexes.every((index, position) => index > (indexes[position - 1] ?? -1));
  // A noun that stands out of order must be clear: "CK RICE" is not rice cakes, nor "CHIQ BANANAS" banana chips.
  const isUnclearNoun =
    (matchedTokens.at(-1)?.printed.length ?? 0) <= 2 ||
    (scores.at(-1) === SCORES.weak && matchedTokens.some(isFoodWord));
  const hasPluralNoun = matchedTokens.length > 1 && matchedTokens.slice(-1).some(isPlural);
  const isOtherProduct = !hasPluralNoun && endsInOtherProductForm(term, indexes);
  if (!isInOrder && (isUnclearNoun || isOtherProduct)) return null;
  const bonus =
    (isInOrder ? WORD_ORDER_BONUS : 0) +
    (hasPluralNoun ? PLURAL_NOUN_BONUS : 0) +
    Math.max(...indexes) * END_INDEX_BONUS +
    countProductForms(term, hasPluralNoun) * PRODUCT_FORM_BONUS +
    countRegularAbbreviations(term, matchedTokens) * REGULAR_ABBREVIATION_BONUS -
    gapTokens.reduce((sum, token) => sum + (isSignificant(token) ? SIGNIFICANT_GAP_COST : GAP_COST), 0);
  const score = scores.reduce((sum, value) => sum + value, bonus);
  return { term, tokens: matchedTokens, score };
}

/** Returns every term of `index` that `tokens` spell, the best first. */
export function listMatches(tokens: readonly Token[], index: TermIndex): Match[] {
  const words = new Set(tokens.flatMap(({ readings }) => [...readings.keys()]));
  return [...words]
    .flatMap((word) => index.get(word) ?? [])
    .flatMap((term) => matchTerm(term, tokens) ?? [])
    .sort((first, second) => second.score - first.score);
}
