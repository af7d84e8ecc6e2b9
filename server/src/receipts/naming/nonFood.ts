import { findExactFood } from '../../../../domain';
import { NAME_INDEX } from './lexicon';
import { listMatches } from './listMatches';
import { splitDescription } from './splitDescription';
import { isVague, listLikelyWords } from './tokens';
import { NON_FOOD_WORDS } from './vocabulary/wordClasses';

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

/** US receipts mark taxed products with T or X, and food with F. */
export const isTaxedNonFood = (taxFlags: string): boolean => /[TX]/.test(taxFlags) && !taxFlags.includes('F');
