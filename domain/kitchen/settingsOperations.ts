import { CATEGORIES, type Category } from '../categories';
import type { KitchenDraft } from './draft';
import type { Kitchen } from './kitchen';
import type { OperationResult, SettingsOperation } from './operations';
import { SETTINGS_ID } from './rows';

export function getCategoryOrder(settings: Kitchen['settings']): readonly Category[] {
  return settings.get(SETTINGS_ID)?.categoryOrder ?? CATEGORIES;
}

export function applySettingsOperation(draft: KitchenDraft, operation: SettingsOperation): OperationResult {
  const existing = draft.settings.rows.get(SETTINGS_ID);
  const requestedOrder = operation.fields.categoryOrder ?? getCategoryOrder(draft.settings.rows);
  // Categories that the request omits follow in their default order.
  draft.settings.put(SETTINGS_ID, { categoryOrder: [...new Set([...requestedOrder, ...CATEGORIES])] });
  return existing ? draft.settings.describeOverwrite(existing, operation.baseVersion) : { id: SETTINGS_ID };
}
