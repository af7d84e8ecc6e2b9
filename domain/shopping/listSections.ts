import { CATEGORY_LABELS, type Category } from '../categories';
import type { ListItem } from '../kitchen';
import { formatAmount, formatQuantity } from '../quantities';

export interface ListSection {
  category: Category;
  items: ListItem[];
}

/** Groups by category and sorts by name. Neither checking an item nor syncing it changes its position. */
export function groupListItems(items: Iterable<ListItem>, categoryOrder: readonly Category[]): ListSection[] {
  const getSortKey = (item: ListItem) => `${item.normalizedName}\n${item.id}`;
  const sortedItems = [...items].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
  return categoryOrder
    .map((category) => ({ category, items: sortedItems.filter((item) => item.category === category) }))
    .filter((section) => section.items.length > 0);
}

/** Returns "6" for pieces, "500 g" for another unit, and an empty string without a quantity. */
export function formatListAmount({ quantity, unit }: Pick<ListItem, 'quantity' | 'unit'>): string {
  if (quantity === null) return '';
  return unit === null || unit === 'pcs' ? formatQuantity(quantity) : formatAmount({ quantity, unit });
}

/** Returns the unchecked items as text that `parseTypedItems` reads back. */
export function formatListAsText(items: Iterable<ListItem>, categoryOrder: readonly Category[]): string {
  const formatItem = (item: ListItem) => ['•', formatListAmount(item), item.name].filter(Boolean).join(' ');
  const uncheckedItems = [...items].filter((item) => !item.checked);
  return groupListItems(uncheckedItems, categoryOrder)
    .map((section) => [`${CATEGORY_LABELS[section.category]}:`, ...section.items.map(formatItem)].join('\n'))
    .join('\n\n');
}
