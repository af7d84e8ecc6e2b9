import { Counter } from '../counter';
import { getOrCreate } from '../maps';
import type { Lattice } from '../spelling/lattice';
import type { Word } from '../words';
import { PRODUCT_TYPES, type ProductType } from './corpus';

const MAX_CANDIDATE_COUNT = 24;
/** A word of more types than this suggests only its most frequent ones. */
const MAX_TYPES_PER_WORD = 60;

const typesByWord = new Map<Word, Counter<ProductType>>();
for (const type of PRODUCT_TYPES) {
  // A type with many titles would otherwise outweigh the rare food that a word names.
  const scale = 1 / Math.sqrt(type.titles.length);
  for (const { words, weight } of type.titles)
    for (const word of words) getOrCreate(typesByWord, word, () => new Counter()).add(type, weight * scale);
}

const votesByWord = new Map<Word, [ProductType, number][]>();

const listVotes = (word: Word): [ProductType, number][] =>
  getOrCreate(votesByWord, word, () => {
    const types = typesByWord.get(word) ?? new Counter();
    return types.listTopValues(MAX_TYPES_PER_WORD).map((type) => [type, Math.sqrt(types.getShare(type))]);
  });

/** Returns the types that are worth decoding `lattice` for: those that its likely words point to. */
export function listCandidateTypes({ arcs }: Lattice): ProductType[] {
  const excessCostsByWord = new Map<Word, number>();
  for (const { words, excessCost } of arcs)
    for (const word of words)
      excessCostsByWord.set(word, Math.min(excessCost, excessCostsByWord.get(word) ?? Infinity));

  const scores = new Counter<ProductType>();
  for (const [word, excessCost] of excessCostsByWord)
    for (const [type, vote] of listVotes(word)) scores.add(type, vote * Math.exp(-excessCost / 2));
  return scores.listTopValues(MAX_CANDIDATE_COUNT);
}
