import { TERMS_BY_FIRST_WORD, type Term } from './lexicon';
import { SCORES } from './scoreReading';
import { isFoodWord, type Token } from './tokens';

export interface Match {
  term: Term;
  tokens: Token[];
  score: number;
}

/** Settles a tie in favor of a name in its usual word order: "MILK CHOCOLATE", "CHOCOLATE MILK". */
const WORD_ORDER_BONUS = 0.01;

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
    // One or two letters count only as the cut-off end of a name: "GRND B", but not "B GRND".
    const isFragment = token.printed.length <= 2 && getScore(token) === SCORES.weak;
    const followsMatch = tokens[tokens.indexOf(token) - 1] === matchedTokens.at(-1);
    if (isFragment && !(token === tokens.at(-1) && followsMatch)) return null;
    matchedTokens.push(token);
    scores.push(getScore(token));
  }

  const weakCount = scores.filter((score) => score === SCORES.weak).length;
  if (weakCount > scores.length / 2) return null;
  const indexes = matchedTokens.map((token) => tokens.indexOf(token));
  // A name does not reach across another food: "SALTED PEANUT BUTTER" is not salted butter.
  const innerTokens = tokens.slice(Math.min(...indexes), Math.max(...indexes));
  if (innerTokens.some((token) => !matchedTokens.includes(token) && isFoodWord(token))) return null;

  const isInOrder = indexes.every((index, position) => index > (indexes[position - 1] ?? -1));
  const score = scores.reduce((sum, value) => sum + value, isInOrder ? WORD_ORDER_BONUS : 0);
  return { term, tokens: matchedTokens, score };
}

/** Returns every catalog name that `tokens` spell, the best first. */
export function listMatches(tokens: readonly Token[]): Match[] {
  const words = new Set(tokens.flatMap(({ readings }) => [...readings.keys()]));
  return [...words]
    .flatMap((word) => TERMS_BY_FIRST_WORD.get(word) ?? [])
    .flatMap((term) => matchTerm(term, tokens) ?? [])
    .sort((first, second) => second.score - first.score);
}
