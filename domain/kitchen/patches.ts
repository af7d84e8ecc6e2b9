// A patch applies the difference between two states of a row to its current state, which keeps other changes.
import { LIMITS } from '../limits';
import { roundQuantity } from '../quantities';
import { serializeContributions } from './contributions';
import type { CollectionDraft } from './draft';
import { getQuantityIn, NO_AMOUNT, sumQuantitiesIn, type OptionalAmount } from './listAmounts';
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

/**
 * Another member may have contributed the same demand. So a contribution and its quantity are removed only if
 * `item` holds it, and added only if `item` holds none for that demand.
 */
export function patchListFields(item: ListItem, change: RowChange<ListItem>): StoredFields<ListItem> {
  const from = { ...item, ...change.from };
  const to = { ...item, ...change.to };
  const removals = excludeContributions(from.contributions, to.contributions);
  const additions = excludeContributions(to.contributions, from.contributions);
  const kept = excludeContributions(item.contributions, removals);
  const skippedRemovals = excludeContributions(removals, item.contributions);
  const skippedAdditions = additions.filter((addition) =>
    kept.some((other) => isSameDemand(addition, other)),
  );

  const { quantity, unit } = patchAmount(
    item,
    subtractContributions(from, skippedRemovals),
    subtractContributions(to, skippedAdditions),
  );
  const contributions = [...kept, ...excludeContributions(additions, skippedAdditions)];
  return {
    ...patchFields(item, change),
    quantity: quantity === 0 ? null : quantity,
    unit,
    contributions: contributions.slice(-LIMITS.contributionsPerItem),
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

function subtractContributions(amount: OptionalAmount, contributions: Contribution[]): OptionalAmount {
  const { quantity, unit } = amount;
  if (quantity === null || unit === null || contributions.length === 0) return amount;
  const remainingQuantity = roundQuantity(quantity - sumQuantitiesIn(unit, contributions));
  return remainingQuantity > 0 ? { quantity: remainingQuantity, unit } : NO_AMOUNT;
}

/** True for one food and one source, or for a recipe and a week that includes it. */
function isSameDemand(first: Contribution, second: Contribution): boolean {
  return (
    first.foodKey === second.foodKey &&
    (first.sourceId === second.sourceId ||
      first.recipeIds.includes(second.sourceId) ||
      second.recipeIds.includes(first.sourceId))
  );
}

export function excludeContributions(
  contributions: Contribution[],
  excluded: Contribution[],
): Contribution[] {
  const toKey = (contribution: Contribution) =>
    `${contribution.additionId}:${serializeContributions([contribution])}`;
  const excludedKeys = new Set(excluded.map(toKey));
  return contributions.filter((contribution) => !excludedKeys.has(toKey(contribution)));
}

export function toStoredFields<StoredRow extends Row>(
  row: StoredRow & { normalizedName?: string },
): StoredFields<StoredRow> {
  const { id, version, updatedAt, updatedBy, mergedIds, normalizedName, ...fields } = row;
  return fields as StoredFields<StoredRow>;
}
