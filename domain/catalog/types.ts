import type { Category, StorageLocation } from '../categories';
import type { Unit } from '../quantities';

export const DIETS = ['vegetarian', 'vegan', 'gluten-free', 'dairy-free'] as const;
export type Diet = (typeof DIETS)[number];

/** What a food contains that excludes it from a diet. `animal` covers gelatin, lard and rennet. */
export type DietAttribute = 'meat' | 'fish' | 'animal' | 'dairy' | 'egg' | 'honey' | 'gluten';

export interface Food {
  /** The unique lowercase name, in the form written on a shopping list: "eggs", "whole milk". */
  name: string;
  synonyms: readonly string[];
  /** The name of the more general food that this one can stand for: "milk" for "whole milk". */
  parent: string | null;
  /** Whether the foods that have this one as their parent stand in for each other, as milks do. */
  hasInterchangeableChildren: boolean;
  category: Category;
  /** The emoji or the name of the drawing that depicts the food; null falls back to the category's icon. */
  icon: string | null;
  unit: Unit;
  location: StorageLocation;
  shelfLifeDays: Partial<Record<StorageLocation, number>>;
  gramsPerMilliliter: number | null;
  gramsPerPiece: number | null;
  /** Includes what only some brands contain, so a derived diet is never too permissive. */
  contains: readonly DietAttribute[];
}
