import type { CollectionName, KitchenRows } from '../domain';
import { useKitchenStore } from './useKitchenStore';

// Every caller gets the same array for the same collection, so results derived from it can be shared.
const arraysByCollection = new WeakMap<object, unknown[]>();

/** Returns the rows of a collection, including the changes that are still queued, in no particular order. */
export function useKitchenRows<Name extends CollectionName>(name: Name): readonly KitchenRows[Name][] {
  const collection = useKitchenStore((state) => state.kitchen[name]);
  const rows = arraysByCollection.get(collection) ?? [...collection.values()];
  arraysByCollection.set(collection, rows);
  return rows as KitchenRows[Name][];
}
