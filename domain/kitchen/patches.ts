// A patch applies the difference between two states of a row to its current state, which keeps other changes.
import { LIMITS } from '../limits';
import { roundQuantity } from '../quantities';
import { serializeContributions } from './contributions';
import type { CollectionDraft } from './draft';
import { getQuantityIn, type OptionalAmount } from './listAmounts';
import type { PatchOperation, RetractOperation, RowChange, StoredFields } from './operations';
import type { Contribution, ListItem, PantryItem, Row } from './rows';

/** Returns the row that `operation` changes, or undefined if the row is gone or has the version `unlessVersion`. */
export function findPatchedRow<PatchedRow extends Row>(
  rows: CollectionDraft<PatchedRow>,
  { id, unlessVersion }: PatchOperation<PatchedRow>,
): PatchedRow | undefined {
  const row = rows.findRow(id);
  return row?.id === id && row.version === unlessVersion ? undefined : row;
}

/**
 * Takes the additions of `operation` out of their row, and deletes it if it holds no others.
 * Returns the remaining row, which the caller must patch.
 */
export function detachAdditions<Item extends Row>(
  rows: CollectionDraft<Item>,
  { id, mergedIds }: RetractOperation<Item>,
): Item | undefined {
  const item = rows.findRow(id);
  if (!item) return undefined;

  const retractedIds = [id, ...mergedIds];
  if ([item.id, ...item.mergedIds].some((additionId) => !retractedIds.includes(additionId))) {
    return rows.unmerge(item, retractedIds);
  }
  rows.delete(item.id);
  return undefined;
}

/** Returns the fields of `row`, with the value of `to` in each one that still has its value of `from`. */
export function patchFields<PatchedRow extends Row>(
  row: PatchedRow,
  { from, to }: RowChange<PatchedRow>,
): StoredFields<PatchedRow> {
  const fields = toStoredFields(row);
  const names = Object.keys(to) as (keyof typeof to)[];
  const patchedEntries = names.filter((name) => fields[name] === from[name]).map((name) => [name, to[name]]);
  return { ...fields, ...Object.fromEntries(patchedEntries) };
}

export function patchPantryFields(item: PantryItem, change: RowChange<PantryItem>): StoredFields<PantryItem> {
  const amount = patchAmount(item, { ...item, ...change.from }, { ...item, ...change.to });
  return { ...patchFields(item, change), ...amount };
}

export function patchListFields(item: ListItem, change: RowChange<ListItem>): StoredFields<ListItem> {
  const from = { ...item, ...change.from };
  const to = { ...item, ...change.to };
  const { quantity, unit } = patchAmount(item, from, to);
  return {
    ...patchFields(item, change),
    quantity: quantity === 0 ? null : quantity,
    unit,
    contributions: patchContributions(item.contributions, from.contributions, to.contributions),
  };
}

/** Adds the difference between `from` and `to`, unless the result would be out of range. */
function patchAmount<Item extends OptionalAmount>(
  current: Item,
  from: Item,
  to: Item,
): Pick<Item, 'quantity' | 'unit'> {
  const { quantity, unit } = current;
  if (quantity === from.quantity && unit === from.unit) return { quantity: to.quantity, unit: to.unit };
  if (quantity === null || unit === null) return { quantity, unit };

  const sum = roundQuantity(quantity + getQuantityIn(unit, to) - getQuantityIn(unit, from));
  return { quantity: sum >= 0 && sum <= LIMITS.quantity ? sum : quantity, unit };
}

function patchContributions(
  current: Contribution[],
  from: Contribution[],
  to: Contribution[],
): Contribution[] {
  const additions = excludeContributions(to, from);
  const removals = excludeContributions(from, to);
  const kept = excludeContributions(current, [...additions, ...removals]);
  return [...kept, ...additions].slice(-LIMITS.contributionsPerItem);
}

function excludeContributions(contributions: Contribution[], excluded: Contribution[]): Contribution[] {
  const excludedKeys = new Set(excluded.map((contribution) => serializeContributions([contribution])));
  return contributions.filter((contribution) => !excludedKeys.has(serializeContributions([contribution])));
}

export function toStoredFields<StoredRow extends Row>(
  row: StoredRow & { normalizedName?: string },
): StoredFields<StoredRow> {
  const { id, version, updatedAt, updatedBy, mergedIds, normalizedName, ...fields } = row;
  return fields as StoredFields<StoredRow>;
}
