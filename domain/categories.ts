/** Categories in the default order of the shopping list. */
export const CATEGORIES = [
  'produce',
  'dairy',
  'meat',
  'seafood',
  'bakery',
  'dry_goods',
  'canned',
  'condiments',
  'spices',
  'snacks',
  'beverages',
  'frozen',
  'household',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_LABELS: Record<Category, string> = {
  produce: 'Produce',
  dairy: 'Dairy & eggs',
  meat: 'Meat',
  seafood: 'Fish & seafood',
  bakery: 'Bakery',
  dry_goods: 'Dry goods',
  canned: 'Cans & jars',
  condiments: 'Sauces & oils',
  spices: 'Herbs & spices',
  snacks: 'Snacks',
  beverages: 'Drinks',
  frozen: 'Frozen',
  household: 'Household',
  other: 'Other',
};

export const STORAGE_LOCATIONS = ['fridge', 'freezer', 'pantry'] as const;
export type StorageLocation = (typeof STORAGE_LOCATIONS)[number];

export const STORAGE_LOCATION_LABELS: Record<StorageLocation, string> = {
  fridge: 'Fridge',
  freezer: 'Freezer',
  pantry: 'Pantry',
};
