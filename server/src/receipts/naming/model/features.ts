import type { Category } from '../../../../../domain';
import { UNKNOWN, type Word } from '../words';
import { UNKNOWN_TYPE, type Name, type ProductType } from './corpus';
import type { Path } from './decode';
import { getHeadShare, getNameStems, listAncestorTypes } from './headWords';
import { getLanguageModel } from './languageModel';
import { getTitleOverlap } from './titleOverlap';
import type { Features } from './weights';
import { ALL_WORDS, startsFiller } from './wordFrequencies';

/** The spelling cost that halves the evidence of a word. */
const HALVING_COST = 3.5;

interface DecodedWord {
  word: Word;
  cost: number;
}

/** Returns the first of `names` whose words are all among `words`. */
export const findName = (names: readonly Name[], words: readonly Word[]): Name | undefined =>
  names.find(({ stems }) => stems.every((stem) => words.some((word) => word.stem === stem)));

const containsInOrder = (words: readonly Word[], { stems }: Name): boolean =>
  words.some((_, start) => stems.every((stem, index) => words[start + index]?.stem === stem));

/** Returns the highest value of any word, or 0. The value of an uncertain word counts for less. */
const getMaxEvidence = (decodedWords: readonly DecodedWord[], getValue: (word: Word) => number): number =>
  Math.max(0, ...decodedWords.map(({ word, cost }) => getValue(word) / 2 ** (cost / HALVING_COST)));

/** Returns which share of the uses of `word` are `count`. The share of a rare word tends to one half. */
const getUseShare = (word: Word, count: number): number => (count + 0.5) / (ALL_WORDS.getCount(word) + 1);

/**
 * Describes how well `path` fits `type`. `WEIGHTS` defines each feature.
 * @param expectedCategory The category that the line's department or its weight suggests.
 */
export function getFeatures(type: ProductType, path: Path, expectedCategory: Category | null): Features {
  const model = getLanguageModel(type);
  const isUnknown = type === UNKNOWN_TYPE;
  const spellingCost = path.arcs.reduce((sum, { cost }) => sum + cost, 0);
  const knownWords = path.arcs
    .flatMap(({ words, cost }) => words.map((word) => ({ word, cost })))
    .filter(({ word }) => word !== UNKNOWN);
  const words = knownWords.map(({ word }) => word);
  const contentWords = isUnknown ? [] : knownWords.filter(({ word }) => !startsFiller(word));

  const name = findName(type.names, words);
  const isInName = ({ word }: DecodedWord) => name?.stems.includes(word.stem) ?? false;
  const isRival = (decoded: DecodedWord) =>
    !isUnknown && !isInName(decoded) && !getNameStems(type).has(decoded.word.stem);
  const laterRivals = knownWords.slice(knownWords.findLastIndex(isInName) + 1).filter(isRival);
  const unseenRivals = knownWords.filter(isRival).filter(({ word }) => model.words.getCount(word) === 0);

  return {
    languageCost: path.cost - spellingCost,
    spellingCost,
    popularity: Math.log(type.titles.length + 1),
    titleOverlap: getTitleOverlap(type, words),
    keywordShare: getMaxEvidence(
      knownWords,
      (word) => model.words.getCount(word) / (ALL_WORDS.getCount(word) + 1),
    ),
    minLogFamilyShare: -getMaxEvidence(
      contentWords,
      (word) => -Math.log(getUseShare(word, model.familyWords.getCount(word))),
    ),
    hasName: Number(name !== undefined),
    hasNameInOrder: Number(name !== undefined && name.stems.length > 1 && containsInOrder(words, name)),
    hasShopName: Number(name?.isInCatalog === false),
    hasOnlyName: Number(name !== undefined && contentWords.every(isInName)),
    nameWordCount: name?.stems.length ?? 0,
    nameCost: Math.max(0, ...knownWords.filter(isInName).map(({ cost }) => cost)),
    hasAncestorName: Number(
      !name && listAncestorTypes(type).some((ancestor) => findName(ancestor.names, words)),
    ),
    laterRivalHead: getMaxEvidence(laterRivals, getHeadShare),
    unseenRivalHead: getMaxEvidence(unseenRivals, getHeadShare),
    hasExpectedCategory: Number(type.category === expectedCategory),
    isHousehold: Number(type.category === 'household'),
    isUnknown: Number(isUnknown),
    unknownSpellingCost: isUnknown ? spellingCost / (path.arcs.at(-1)?.end ?? 1) : 0,
  };
}
