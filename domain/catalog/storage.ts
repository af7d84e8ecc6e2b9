import type { Category, StorageLocation } from '../categories';
import { addDays, type CalendarDate } from '../dates';
import { categorizeItem } from './categorize';
import { findFood } from './parseName';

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
  if (food && (food.category === category || category === 'other')) return food.location;
  return CATEGORY_LOCATIONS[category] ?? 'pantry';
}

/** Returns the expiry date of an item bought `today`, or null if the catalog has no figure for `location`. */
export function proposeExpiryDate(
  name: string,
  location: StorageLocation,
  today: CalendarDate,
): CalendarDate | null {
  const dayCount = findFood(name)?.shelfLifeDays[location];
  return dayCount === undefined ? null : addDays(today, dayCount);
}
