import type { Category, StorageLocation } from '../categories';
import type { CalendarDate } from '../dates';
import type { Unit } from '../quantities';
import type { RecipeContent } from '../recipes';

export const PANTRY_SOURCES = ['manual', 'barcode', 'receipt', 'cooking'] as const;
export type PantrySource = (typeof PANTRY_SOURCES)[number];

export const LIST_SOURCES = ['app', 'voice', 'plan', 'recipe'] as const;
export type ListSource = (typeof LIST_SOURCES)[number];

export const CONTRIBUTION_SOURCES = ['plan', 'recipe'] as const;
export type ContributionSource = (typeof CONTRIBUTION_SOURCES)[number];

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner'] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

export const SETTINGS_ID = 'household';

export interface RowMetadata {
  version: number;
  updatedAt: string;
  /** A user id; null once that account is deleted. */
  updatedBy: string | null;
}

export interface Row extends RowMetadata {
  id: string;
  /** Ids of creates that merged into this row. An operation on one of them applies to this row. */
  mergedIds: string[];
}

export interface PantryItem extends Row {
  name: string;
  normalizedName: string;
  /** 0 only after a deduction whose deletion the user declined. */
  quantity: number;
  unit: Unit;
  location: StorageLocation;
  category: Category;
  expiresOn: CalendarDate | null;
  barcode: string | null;
  source: PantrySource;
}

/** The part of a list item's quantity that one recipe or one planned week asked for. */
export interface Contribution {
  source: ContributionSource;
  /** The recipe id, or the Monday of the planned week. */
  sourceId: string;
  /** Identifies the food even after the item is renamed. */
  foodKey: string;
  /** The id of the needed item that first put it on the row. Absent from older stored rows. */
  additionId?: string;
  recipeIds: string[];
  quantity: number | null;
  unit: Unit | null;
}

export interface ListItem extends Row {
  name: string;
  normalizedName: string;
  /** `quantity` and `unit` are null together. */
  quantity: number | null;
  unit: Unit | null;
  category: Category;
  checked: boolean;
  source: ListSource;
  addedBy: string | null;
  /** True if a person asked for the item, so that it outlives its contributions. */
  isTyped: boolean;
  contributions: Contribution[];
}

export interface PlanEntry extends Row {
  date: CalendarDate;
  slot: MealSlot;
  recipeId: string;
  servings: number;
  cooked: boolean;
  createdBy: string | null;
}

/** `id` is the recipe id; `updatedBy` and `updatedAt` record who saved it and when. */
export type SavedRecipe = Row;

export interface OwnRecipe extends Row {
  content: RecipeContent;
}

/** `id` is the id of the library or own recipe that the photo depicts. */
export interface RecipePhoto extends Row {
  photoId: string;
}

/** What the household has put on its list before. `id` is the normalized name. */
export interface ItemHistoryEntry extends Row {
  name: string;
  addCount: number;
  /** The household's correction of the catalog's category. */
  category: Category | null;
}

/** The single row with the id `SETTINGS_ID`. */
export interface HouseholdSettings extends Row {
  categoryOrder: Category[];
}

export interface KitchenRows {
  pantry: PantryItem;
  list: ListItem;
  plan: PlanEntry;
  savedRecipes: SavedRecipe;
  ownRecipes: OwnRecipe;
  recipePhotos: RecipePhoto;
  itemHistory: ItemHistoryEntry;
  settings: HouseholdSettings;
}

export type CollectionName = keyof KitchenRows;

export const COLLECTION_NAMES = [
  'pantry',
  'list',
  'plan',
  'savedRecipes',
  'ownRecipes',
  'recipePhotos',
  'itemHistory',
  'settings',
] as const satisfies CollectionName[];
