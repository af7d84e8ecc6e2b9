/** What each feature adds to a candidate's log-odds. `npm run receipts:fit` computes the values. */
export const WEIGHTS = {
  /** How unlike the type's titles the words are. */
  languageCost: -0.53,
  /** How far the printed text is from the words. */
  spellingCost: -0.51,
  /** The logarithm of the type's number of titles, which follows how often it is bought. */
  popularity: 0.69,
  /** How well the words match the type's closest title. */
  titleOverlap: 0.2,
  /** The highest share of a word's uses that the type has: near 1 for a brand of one food. */
  keywordShare: 2.29,
  /** The logarithm of the lowest share of a word's uses that the type's family has. */
  minLogFamilyShare: 0.14,
  /** The words include one of the type's names, in any order. */
  hasName: 1.68,
  /** That name has several words, which are adjacent and in order. */
  hasNameInOrder: 0.35,
  /** That name is not in the catalog. */
  hasShopName: -1.77,
  /** Apart from fillers and unknown text, the words are just that name. */
  hasOnlyName: 1.09,
  nameWordCount: 0.49,
  /** The highest spelling cost among the name's words. */
  nameCost: -0.22,
  /** The words include a name of a more general food only. */
  hasAncestorName: 1.4,
  /** The highest head share of a word that follows the name and is no part of the type's names. */
  laterRivalHead: -0.89,
  /** The same for the words that none of the type's titles has. */
  unseenRivalHead: -1.45,
  /** Set by hand, since labelled text shows no department or weight. */
  hasExpectedCategory: 1.5,
  isHousehold: 2.84,
  isUnknown: 7.28,
  /** For the unknown type, the spelling cost per character. Text that is far from every word is unknown. */
  unknownSpellingCost: 0.89,
};

export type Features = Record<keyof typeof WEIGHTS, number>;

export const FEATURE_NAMES = Object.keys(WEIGHTS) as (keyof Features)[];
