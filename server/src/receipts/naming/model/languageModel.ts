import { getRootFood } from '../../../../../domain';
import { Counter } from '../counter';
import { getOrCreate } from '../maps';
import { BOUNDARY, UNKNOWN, type Word } from '../words';
import { PRODUCT_TYPES, UNKNOWN_TYPE, type ProductType } from './corpus';
import { ALL_FOLLOWERS, ALL_WORDS, FILLER_WORDS, getWordProbability } from './wordFrequencies';

/** How many of a type's own words the words of related types count for. */
const RELATED_WEIGHT = 160;
/** The shares of a line's words that are fillers, and that are any word, whatever its type. */
const FILLER_SHARE = 0.24;
const UNRELATED_SHARE = 0.06;
/** The weight of word pairs reaches half of `maxWeight` once their first word occurs `halfCount` times. */
const OWN_PAIRS = { maxWeight: 0.6, halfCount: 1.5 };
const ALL_PAIRS = { maxWeight: 0.24, halfCount: 10 };
/** The probability that a title ends after a word. */
const END_PROBABILITY = 0.25;
/** The spelling model prices unknown text, so this only discounts it against a word that follows its context. */
const UNKNOWN_PROBABILITY = 0.5;

const wordsByGroup = new Map<string, Counter<Word>>();
const getGroup = (key: string): Counter<Word> => getOrCreate(wordsByGroup, key, () => new Counter());

/** A family is the types with the same most general food. */
const getFamily = ({ food }: ProductType): Counter<Word> =>
  getGroup(`family ${food && getRootFood(food).name}`);

/** A type's words are like those of its family, and of the types with its icon or its category. */
const listGroups = (type: ProductType): Counter<Word>[] => [
  getFamily(type),
  getGroup(`icon ${type.category} ${type.food?.icon}`),
  getGroup(`category ${type.category}`),
];

for (const type of PRODUCT_TYPES)
  for (const group of listGroups(type))
    for (const { words, weight } of type.titles) for (const word of words) group.add(word, weight);

function mixWithPairs(
  probability: number,
  word: Word,
  followers: Counter<Word> | undefined,
  pairs: typeof OWN_PAIRS,
) {
  if (!followers) return probability;
  const weight = (pairs.maxWeight * followers.total) / (followers.total + pairs.halfCount);
  return (1 - weight) * probability + weight * followers.getShare(word);
}

/** An interpolated bigram model of the titles of one product type. */
export class LanguageModel {
  readonly words = new Counter<Word>();
  readonly familyWords: Counter<Word>;
  private readonly followers = new Map<Word, Counter<Word>>();
  private readonly relatedWords: Counter<Word>[];

  constructor(private readonly type: ProductType) {
    this.familyWords = getFamily(type);
    this.relatedWords = [...listGroups(type), ALL_WORDS];
    for (const { words, weight } of type.titles) {
      for (const word of words) this.words.add(word, weight);
      [...words, BOUNDARY].forEach((word, index) =>
        getOrCreate(this.followers, words[index - 1] ?? BOUNDARY, () => new Counter()).add(word, weight),
      );
    }
  }

  /** Returns the probability of `word` regardless of its neighbors. */
  getProbability(word: Word): number {
    if (word === UNKNOWN) return UNKNOWN_PROBABILITY;
    if (word === BOUNDARY) return END_PROBABILITY;
    if (this.type === UNKNOWN_TYPE) return getWordProbability(word);
    const relatedShare =
      this.relatedWords.reduce((sum, words) => sum + words.getShare(word), 0) / this.relatedWords.length;
    return (
      (1 - FILLER_SHARE - UNRELATED_SHARE) * this.words.getSmoothedShare(word, relatedShare, RELATED_WEIGHT) +
      FILLER_SHARE * FILLER_WORDS.getShare(word) +
      UNRELATED_SHARE * ALL_WORDS.getShare(word)
    );
  }

  /**
   * Returns the cost of `word` after `previous`.
   * @param probability The result of `getProbability(word)`, for callers that try several previous words.
   */
  getCost(previous: Word, word: Word, probability = this.getProbability(word)): number {
    if (word === UNKNOWN) return -Math.log(probability);
    const generalProbability =
      word === BOUNDARY
        ? probability
        : mixWithPairs(probability, word, ALL_FOLLOWERS.get(previous), ALL_PAIRS);
    return -Math.log(mixWithPairs(generalProbability, word, this.followers.get(previous), OWN_PAIRS));
  }
}

const modelsByType = new Map<ProductType, LanguageModel>();

export const getLanguageModel = (type: ProductType): LanguageModel =>
  getOrCreate(modelsByType, type, () => new LanguageModel(type));
