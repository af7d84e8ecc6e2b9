import memoizeOne from 'memoize-one';
import { getCategoryOrder, groupListItems, type Category, type Kitchen } from '../../domain';
import type { KitchenState } from '../../stores/kitchen/kitchenStore';

const HEADER_PREFIX = 'header:';

/** An item's id, or a category's header. Strings compare by value, so checking an item changes no entry. */
export type ListEntry = string;

export function getHeaderCategory(entry: ListEntry): Category | null {
  return entry.startsWith(HEADER_PREFIX) ? (entry.slice(HEADER_PREFIX.length) as Category) : null;
}

export function isItemEntry(entry: ListEntry | undefined): boolean {
  return entry !== undefined && getHeaderCategory(entry) === null;
}

const createListEntries = memoizeOne((list: Kitchen['list'], settings: Kitchen['settings']) =>
  groupListItems(list.values(), getCategoryOrder(settings)).flatMap(({ category, items }) => [
    HEADER_PREFIX + category,
    ...items.map(({ id }) => id),
  ]),
);

export function selectListEntries({ kitchen }: KitchenState): ListEntry[] {
  return createListEntries(kitchen.list, kitchen.settings);
}

const countCheckedItems = memoizeOne(
  (list: Kitchen['list']) => [...list.values()].filter((item) => item.checked).length,
);

export function selectCheckedCount({ kitchen }: KitchenState): number {
  return countCheckedItems(kitchen.list);
}

export function selectUncheckedCount(state: KitchenState): number {
  return state.kitchen.list.size - selectCheckedCount(state);
}
