import pluralize from 'pluralize';
import {
  compareByExpiry,
  assessExpiry,
  listExpiringItems,
  normalizeName,
  STORAGE_LOCATIONS,
  type CalendarDate,
  type PantryItem,
  type StorageLocation,
} from '../../domain';

export interface LocationHeading {
  id: string;
  location: StorageLocation;
  itemCount: number;
}

export type PantryListEntry = LocationHeading | PantryItem;

export function isLocationHeading(entry: PantryListEntry): entry is LocationHeading {
  return 'itemCount' in entry;
}

/** Returns expired and soon-expiring items first, by date, then the others by name. */
export function sortPantryItems(items: readonly PantryItem[], today: CalendarDate): PantryItem[] {
  const urgentItems: PantryItem[] = [];
  const otherItems: PantryItem[] = [];
  for (const item of [...items].sort(compareByName)) {
    (isUrgent(item, today) ? urgentItems : otherItems).push(item);
  }
  return [...urgentItems.sort(compareByExpiry), ...otherItems];
}

function isUrgent({ quantity, expiresOn }: PantryItem, today: CalendarDate): boolean {
  return quantity > 0 && expiresOn !== null && assessExpiry(expiresOn, today).level !== 'fine';
}

function compareByName(first: PantryItem, second: PantryItem): number {
  if (first.normalizedName === second.normalizedName) return first.id < second.id ? -1 : 1;
  return first.normalizedName < second.normalizedName ? -1 : 1;
}

/** Returns the items whose name contains every word of `query`, ignoring case, accents and plurals. */
export function searchPantryItems(items: readonly PantryItem[], query: string): readonly PantryItem[] {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  // A normalized word must end a word of the name, or the singular "pa" of "pas" would find paprika.
  const terms = words.map((word) => ({ word, wordEnding: `${normalizeName(word)} ` }));

  return items.filter(({ name, normalizedName }) => {
    const searchText = `${name.toLowerCase()} ${normalizedName} `;
    return terms.every(
      ({ word, wordEnding }) => searchText.includes(word) || searchText.includes(wordEnding),
    );
  });
}

/** Returns a heading followed by its items for each location that has any, or only for `onlyLocation`. */
export function groupByLocation(
  items: readonly PantryItem[],
  onlyLocation: StorageLocation | null,
): PantryListEntry[] {
  return (onlyLocation ? [onlyLocation] : STORAGE_LOCATIONS).flatMap((location) => {
    const locationItems = items.filter((item) => item.location === location);
    if (locationItems.length === 0) return [];
    return [{ id: location, location, itemCount: locationItems.length }, ...locationItems];
  });
}

export function countItemsToUseSoon(items: readonly PantryItem[], today: CalendarDate): number {
  return listExpiringItems(items, today).filter(({ quantity }) => quantity > 0).length;
}

export function describeItemCounts(itemCount: number, useSoonCount: number): string {
  const total = `${itemCount.toLocaleString('en-US')} ${pluralize('item', itemCount)}`;
  return useSoonCount > 0 ? `${total} · ${useSoonCount.toLocaleString('en-US')} to use soon` : total;
}
