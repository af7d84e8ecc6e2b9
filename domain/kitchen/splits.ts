// A device edits its unconfirmed item without knowing that the server merged it into another member's item.
import { normalizeName } from '../names';
import { areUnitsCompatible } from '../quantities';
import type { PatchOperation } from './operations';
import { excludeContributions } from './patches';
import type { ListItem, PantryItem } from './rows';

type Item = ListItem | PantryItem;
type ItemPatch = PatchOperation<ListItem> | PatchOperation<PantryItem>;

/** True if `patch` may split `item`, and makes its addition differ from the rest of `item` in a merge key. */
export function requiresSplit(item: Item, patch: ItemPatch): boolean {
  if (!patch.canSplit) return false;
  if (hasIncompatibleRest(item, patch)) return true;
  return isMergedAddition(item, patch) && (changesName(patch) || changesLocation(patch));
}

/** True if `item` holds a further amount, in a unit incompatible with the new one. */
function hasIncompatibleRest(item: Item, { from, to }: ItemPatch): boolean {
  if (!item.unit || !to.unit || areUnitsCompatible(item.unit, to.unit)) return false;
  return item.quantity !== from.quantity || item.unit !== from.unit;
}

/** False for a demand that another member had already contributed: it added nothing to `item`. */
function isMergedAddition(item: Item, { id, from }: ItemPatch): boolean {
  if (item.id === id) return false;
  if (!('contributions' in item && 'contributions' in from)) return true;
  return excludeContributions(from.contributions ?? [], item.contributions).length === 0;
}

function changesName({ from, to }: ItemPatch): boolean {
  return normalizeName(from.name ?? '') !== normalizeName(to.name ?? '');
}

function changesLocation({ from, to }: ItemPatch): boolean {
  return 'location' in from && 'location' in to && from.location !== to.location;
}
