import { categorizeItem } from '../catalog';
import type { Category } from '../categories';
import { normalizeName } from '../names';
import type { KitchenDraft } from './draft';
import type { Kitchen } from './kitchen';
import type { ItemHistoryEntry, ListItem } from './rows';

const MAX_HISTORY_ENTRY_COUNT = 2000;

type NamedItem = Pick<ListItem, 'name' | 'normalizedName'>;

/** Returns the category that the household chose for `name`, or else the catalog's. */
export function getItemCategory(history: Kitchen['itemHistory'], name: string): Category {
  return history.get(normalizeName(name))?.category ?? categorizeItem(name);
}

export function recordAddition(draft: KitchenDraft, item: NamedItem): void {
  const entry = getOrCreateEntry(draft, item);
  draft.itemHistory.update(entry, { name: item.name, addCount: entry.addCount + 1 });
}

export function recordCategoryCorrection(draft: KitchenDraft, item: NamedItem, category: Category): void {
  draft.itemHistory.update(getOrCreateEntry(draft, item), { category });
}

function getOrCreateEntry(draft: KitchenDraft, { name, normalizedName }: NamedItem): ItemHistoryEntry {
  const existing = draft.itemHistory.rows.get(normalizedName);
  if (existing) return existing;
  if (draft.itemHistory.rows.size >= MAX_HISTORY_ENTRY_COUNT) evictOldestEntry(draft);
  return draft.itemHistory.put(normalizedName, { name, addCount: 0, category: null });
}

function evictOldestEntry(draft: KitchenDraft): void {
  const oldest = [...draft.itemHistory.rows.values()].reduce((first, second) =>
    second.updatedAt < first.updatedAt ? second : first,
  );
  draft.itemHistory.delete(oldest.id);
}
