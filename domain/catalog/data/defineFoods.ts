import type { Category } from '../../categories';
import type { Unit } from '../../quantities';
import type { DietAttribute, Food } from '../types';
import { STORAGE_PROFILES, type StorageProfileName } from './storageProfiles';

interface FoodProperties {
  category: Category;
  storage: StorageProfileName;
  /** The unit in which the food is bought. */
  unit: Unit;
  icon?: string | null;
  parent?: string | null;
  /** Sets `Food.hasInterchangeableChildren`. */
  interchangeable?: boolean;
  /** Grams per milliliter, as the food fills a cup or spoon. */
  density?: number;
  /** Grams per piece. */
  piece?: number;
  contains?: readonly DietAttribute[];
}

/** A comma-separated name and its synonyms, with the properties that differ from the group's defaults. */
type FoodEntry = string | [names: string, overrides: Partial<FoodProperties>];

/** Expands `entries` to foods, taking each property that an entry omits from `defaults`. */
export function defineFoods(defaults: FoodProperties, entries: readonly FoodEntry[]): Food[] {
  return entries.map((entry) =>
    typeof entry === 'string'
      ? createFood(entry, defaults)
      : createFood(entry[0], { ...defaults, ...entry[1] }),
  );
}

function createFood(names: string, properties: FoodProperties): Food {
  const [name = names, ...synonyms] = names.split(', ');
  const { location, shelfLifeDays } = STORAGE_PROFILES[properties.storage];
  return {
    name,
    synonyms,
    parent: properties.parent ?? null,
    hasInterchangeableChildren: properties.interchangeable ?? false,
    category: properties.category,
    icon: properties.icon ?? null,
    unit: properties.unit,
    location,
    shelfLifeDays,
    gramsPerMilliliter: properties.density ?? null,
    gramsPerPiece: properties.piece ?? null,
    contains: properties.contains ?? [],
  };
}
