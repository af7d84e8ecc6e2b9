import { Counter } from '../counter';
import { getOrCreate } from '../maps';
import type { Word } from '../words';
import { FILLERS, PRODUCT_TYPES, WORDS_BY_SPELLING } from './corpus';

/** The count of a word that no title has. */
const MIN_COUNT = 0.2;
/** The share of fillers among the words of a line of any type. */
const CONTEXT_FREE_FILLER_SHARE = 0.2;
/** The words of a brand follow each other more regularly than those of a title. */
const FILLER_PAIR_WEIGHT = 3;

/** The words of all titles. */
export const ALL_WORDS = new Counter<Word>();
/** The first words of the fillers. */
export const FILLER_WORDS = new Counter<Word>();
/** The words that follow each word in any title. */
export const ALL_FOLLOWERS = new Map<Word, Counter<Word>>();

function countPhrase(words: readonly Word[], weight: number, pairWeight: number): void {
  words.forEach((word, index) => {
    ALL_WORDS.add(word, weight);
    const previous = words[index - 1];
    if (previous) getOrCreate(ALL_FOLLOWERS, previous, () => new Counter()).add(word, pairWeight);
  });
}

for (const word of new Set(WORDS_BY_SPELLING.values())) ALL_WORDS.add(word, MIN_COUNT);
for (const { titles } of PRODUCT_TYPES)
  for (const { words, weight } of titles) countPhrase(words, weight, weight);
for (const { words, weight } of FILLERS) {
  countPhrase(words, weight, weight * FILLER_PAIR_WEIGHT);
  if (words[0]) FILLER_WORDS.add(words[0], weight);
}

/** Returns the probability of `word` in a line about which nothing else is known. */
export const getWordProbability = (word: Word): number =>
  (1 - CONTEXT_FREE_FILLER_SHARE) * ALL_WORDS.getShare(word) +
  CONTEXT_FREE_FILLER_SHARE * FILLER_WORDS.getShare(word);

export const getWordCost = (word: Word): number => -Math.log(getWordProbability(word));

export const startsFiller = (word: Word): boolean => FILLER_WORDS.getCount(word) > 0;
