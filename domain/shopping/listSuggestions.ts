import { suggestFoods } from '../catalog';
import type { ItemHistoryEntry, Kitchen } from '../kitchen';
import { capitalizeName, normalizeName } from '../names';

const MIN_FREQUENT_ADD_COUNT = 2;

function compareByFrequency(first: ItemHistoryEntry, second: ItemHistoryEntry): number {
  return second.addCount - first.addCount || (first.id < second.id ? -1 : 1);
}

/** Returns names that complete `typedName`: the household's own first, then the catalog's. */
export function suggestItemNames(
  typedName: string,
  history: Kitchen['itemHistory'],
  limit: number,
): string[] {
  const prefix = normalizeName(typedName);
  if (prefix === '') return [];

  const ownEntries = [...history.values()].filter((entry) => ` ${entry.id}`.includes(` ${prefix}`));
  const catalogNames = suggestFoods(typedName, limit)
    .map(({ name }) => capitalizeName(name))
    .filter((name) => !ownEntries.some((entry) => entry.id === normalizeName(name)));
  return [...ownEntries.sort(compareByFrequency).map(({ name }) => name), ...catalogNames].slice(0, limit);
}

/** Returns the names that the household adds most often and that are not on the list. */
export function listFrequentItemNames({ itemHistory, list }: Kitchen, limit: number): string[] {
  const listedNames = new Set([...list.values()].map((item) => item.normalizedName));
  return [...itemHistory.values()]
    .filter((entry) => entry.addCount >= MIN_FREQUENT_ADD_COUNT && !listedNames.has(entry.id))
    .sort(compareByFrequency)
    .slice(0, limit)
    .map(({ name }) => name);
}
