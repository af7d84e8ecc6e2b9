import type { Category, StorageLocation } from '../categories';
import { addDays, MAX_CALENDAR_DATE, type CalendarDate } from '../dates';
import { categorizeItem } from './categorize';
import { STORAGE_PROFILES } from './data/storageProfiles';
import { findFood } from './parseName';
import { tokenize } from './tokenize';
import type { Food } from './types';

const CATEGORY_LOCATIONS: Partial<Record<Category, StorageLocation>> = {
  produce: 'fridge',
  dairy: 'fridge',
  meat: 'fridge',
  seafood: 'fridge',
  frozen: 'freezer',
};

/** Returns where an item is usually kept. A `category` that differs from the catalog's decides instead. */
export function getDefaultLocation(name: string, category: Category = categorizeItem(name)): StorageLocation {
  const food = findFood(name);
  if (food && (food.category === category || category === 'other')) return getStorage(food, name).location;
  return CATEGORY_LOCATIONS[category] ?? 'pantry';
}

/** Returns the expiry date of an item bought `today`, or null if the catalog has no figure for `location`. */
export function proposeExpiryDate(
  name: string,
  location: StorageLocation,
  today: CalendarDate,
): CalendarDate | null {
  const food = findFood(name);
  const dayCount = food ? getStorage(food, name).shelfLifeDays[location] : undefined;
  if (dayCount === undefined) return null;
  const expiresOn = addDays(today, dayCount);
  return expiresOn < MAX_CALENDAR_DATE ? expiresOn : MAX_CALENDAR_DATE;
}

/** Returns the storage of `food`, or that of prepared food if `name` says that it is perishable: "cooked pasta". */
function getStorage(food: Food, name: string): Pick<Food, 'location' | 'shelfLifeDays'> {
  const tokens = tokenize(name);
  const isDryGood = food.category === 'dry_goods';
  const isPerishable =
    tokens.includes('leftover') || (isDryGood && (tokens.includes('cooked') || tokens.includes('fresh')));
  return isPerishable ? STORAGE_PROFILES.preparedFood : food;
}
