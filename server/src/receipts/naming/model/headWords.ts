import { listLineage } from '../../../../../domain';
import { Counter } from '../counter';
import { getOrCreate } from '../maps';
import type { Word } from '../words';
import { PRODUCT_TYPES, type ProductType } from './corpus';
import { ALL_WORDS } from './wordFrequencies';

/** A rare word names its food in its few titles by chance, so it starts with this many other uses. */
const PRIOR_COUNT = 3;

const typesByFood = new Map(PRODUCT_TYPES.map((type) => [type.food, type]));

/** Returns the types of the foods that `type` is a kind of. */
export const listAncestorTypes = ({ food }: ProductType): ProductType[] =>
  (food ? listLineage(food).slice(1) : []).flatMap((ancestor) => typesByFood.get(ancestor) ?? []);

const nameStemsByType = new Map<ProductType, ReadonlySet<string>>();

/** Returns the stems of the catalog's names for `type` and its ancestors. */
export const getNameStems = (type: ProductType): ReadonlySet<string> =>
  getOrCreate(nameStemsByType, type, () => {
    const names = [type, ...listAncestorTypes(type)].flatMap((relative) => relative.names);
    return new Set(names.filter((name) => name.isInCatalog).flatMap((name) => name.stems));
  });

const namingUses = new Counter<Word>();
for (const type of PRODUCT_TYPES) {
  const nameStems = getNameStems(type);
  for (const { words, weight } of type.titles)
    for (const word of words) if (nameStems.has(word.stem)) namingUses.add(word, weight);
}

/** Returns the share of its uses in which `word` names the product: high for "soup", low for "honey". */
export const getHeadShare = (word: Word): number =>
  namingUses.getCount(word) / (ALL_WORDS.getCount(word) + PRIOR_COUNT);
