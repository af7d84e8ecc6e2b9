/** What each feature adds to a candidate's log-odds. `npm run receipts:fit` computes the values. */
export const WEIGHTS = {
  /** How unlike the type's titles the words are. */
  languageCost: -0.54,
  /** How far the printed text is from the words. */
  spellingCost: -0.52,
  /** The logarithm of the type's number of titles, which follows how often it is bought. */
  popularity: 0.7,
  /** How well the words match the type's closest title. */
  titleOverlap: 0.19,
  /** The highest share of a word's uses that the type has: near 1 for a brand of one food. */
  keywordShare: 2.29,
  /** The logarithm of the lowest share of a word's uses that the type's family has. */
  minLogFamilyShare: 0.16,
  /** The words include one of the type's names, in any order. */
  hasName: 1.53,
  /** That name is not in the catalog. */
  hasShopName: -1.64,
  /** Apart from fillers and unknown text, the words are just that name. */
  hasOnlyName: 0.96,
  nameWordCount: 0.75,
  /** The highest spelling cost among the name's words. */
  nameCost: -0.2,
  /** The words include a name of a more general food only. */
  hasAncestorName: 1.25,
  /** The highest head share of a word that follows the name and is no part of the type's names. */
  laterRivalHead: -0.73,
  /** The same for the words that none of the type's titles has. */
  unseenRivalHead: -1.43,
  /** Set by hand, since labelled text shows no department or weight. */
  hasExpectedCategory: 1.5,
  isHousehold: 2.92,
  isUnknown: 7.32,
  /** For the unknown type, the spelling cost per character. Text that is far from every word is unknown. */
  unknownSpellingCost: 0.86,
};

export type Features = Record<keyof typeof WEIGHTS, number>;

export const FEATURE_NAMES = Object.keys(WEIGHTS) as (keyof Features)[];
