import { getOrCreate } from '../maps';
import type { Word } from '../words';
import type { Phrase, ProductType } from './corpus';
import { ALL_WORDS } from './wordFrequencies';

/** The cost of the most frequent words, which tell nothing about a title. */
const BASE_COST = 3;

interface TitleIndex {
  occurrencesByStem: Map<string, { title: Phrase; rarity: number }[]>;
  rarityByTitle: Map<Phrase, number>;
}

const getRarity = (word: Word): number => -Math.log(ALL_WORDS.getShare(word)) - BASE_COST;

function indexTitles({ titles }: ProductType): TitleIndex {
  const index: TitleIndex = { occurrencesByStem: new Map(), rarityByTitle: new Map() };
  for (const title of titles) {
    for (const word of title.words) {
      const rarity = getRarity(word);
      getOrCreate(index.occurrencesByStem, word.stem, () => []).push({ title, rarity });
      index.rarityByTitle.set(title, (index.rarityByTitle.get(title) ?? 0) + rarity);
    }
  }
  return index;
}

const indexesByType = new Map<ProductType, TitleIndex>();

/** Returns how well `words` match the closest title of `type`: the rarity that they share, times its share of the title. */
export function getTitleOverlap(type: ProductType, words: readonly Word[]): number {
  const { occurrencesByStem, rarityByTitle } = getOrCreate(indexesByType, type, () => indexTitles(type));
  const sharedRarityByTitle = new Map<Phrase, number>();
  let maxOverlap = 0;
  for (const stem of new Set(words.map((word) => word.stem))) {
    for (const { title, rarity } of occurrencesByStem.get(stem) ?? []) {
      const sharedRarity = (sharedRarityByTitle.get(title) ?? 0) + rarity;
      sharedRarityByTitle.set(title, sharedRarity);
      maxOverlap = Math.max(maxOverlap, sharedRarity ** 2 / (rarityByTitle.get(title) ?? Infinity));
    }
  }
  return maxOverlap;
}
