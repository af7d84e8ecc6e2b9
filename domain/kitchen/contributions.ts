import { findExactFood } from '../catalog';
import { memoize } from '../catalog/memoize';
import { LIMITS } from '../limits';
import { normalizeName } from '../names';
import { areUnitsCompatible, roundQuantity } from '../quantities';
import type { KitchenDraft } from './draft';
import { getItemCategory } from './itemHistory';
import type { Kitchen } from './kitchen';
import {
  findMergeTarget,
  getQuantityIn,
  NO_AMOUNT,
  sumQuantitiesIn,
  toOptionalAmount,
  type OptionalAmount,
} from './listAmounts';
import type { ContributeOperation, NeededItem, OperationResult } from './operations';
import { toNameFields } from './validation';
import { RowIndex, type KeySelector } from './rowIndex';
import type { Contribution, ListItem } from './rows';

const FOOD_KEY_CACHE_SIZE = 10_000;

/** Returns a key that is equal for synonyms, such as "courgettes" and "zucchini". */
export const getFoodKey = memoize(
  (name) => findExactFood(name)?.name ?? normalizeName(name),
  FOOD_KEY_CACHE_SIZE,
);

export const selectFoodKeys: KeySelector<ListItem> = (item) => [
  getFoodKey(item.name),
  ...item.contributions.map(({ foodKey }) => foodKey),
];

const selectSourceIds: KeySelector<ListItem> = (item) => item.contributions.map(({ sourceId }) => sourceId);

export function applyContribution(draft: KitchenDraft, operation: ContributeOperation): OperationResult {
  // The items are looked up before any is created, so that 2 pcs and 500 g of one food get a row each.
  const demands = operation.items.map((needed) => {
    const foodKey = getFoodKey(needed.name);
    return { needed, foodKey, items: draft.list.listByKey(selectFoodKeys, foodKey) };
  });
  const additionsByItemId = new Map<string, Contribution[]>();

  for (const { needed, foodKey, items } of demands) {
    const { item, amount } = resolveDemand(items, needed, operation);
    // A device that did not know the item addresses it by `needed.id`.
    if (item && !draft.list.findRow(needed.id))
      draft.list.merge(draft.list.requireRow(item.id), needed.id, {});
    if (amount === null) continue;

    const target = item ?? createEmptyItem(draft, needed, operation);
    const { additionId } = findEarlierContribution(target, operation) ?? { additionId: needed.id };
    const { source, id: sourceId } = operation;
    const contribution = { source, sourceId, foodKey, additionId, recipeIds: needed.recipeIds, ...amount };
    additionsByItemId.set(target.id, [...(additionsByItemId.get(target.id) ?? []), contribution]);
  }

  const earlierItemIds = [operation.id, ...operation.recipeIds].flatMap((sourceId) =>
    draft.list.listByKey(selectSourceIds, sourceId).map(({ id }) => id),
  );
  for (const id of new Set([...additionsByItemId.keys(), ...earlierItemIds])) {
    const item = draft.list.requireRow(id);
    if (!item.checked) replaceContributions(draft, item, additionsByItemId.get(id) ?? [], operation);
  }
  return { id: operation.id };
}

/** Gives each needed item the id of the row of `list` that already meets it, so that a repeat changes no row. */
export function reuseItemIds(operation: ContributeOperation, list: Kitchen['list']): ContributeOperation {
  const index = new RowIndex(selectFoodKeys, list);
  const items = operation.items.map((needed) => {
    const itemIds = index.listIds(getFoodKey(needed.name)).sort();
    const { item, amount } = resolveDemand(
      itemIds.flatMap((id) => list.get(id) ?? []),
      needed,
      operation,
    );
    const isMet = item && (amount === null || findEarlierContribution(item, operation));
    return isMet ? { ...needed, id: item.id } : needed;
  });
  return { ...operation, items };
}

/** Returns the item of `items` that meets `needed`, if any, and the amount to contribute: null if it is covered. */
function resolveDemand(
  items: ListItem[],
  needed: NeededItem,
  operation: ContributeOperation,
): { item: ListItem | undefined; amount: OptionalAmount | null } {
  const plannedItem = items.find((item) => isCoveredByPlannedWeek(item, operation));
  if (plannedItem) return { item: plannedItem, amount: null };

  const amount = subtractCheckedItems(toOptionalAmount(needed), items, operation);
  const item = amount ? findTargetItem(items, amount, operation) : items.find(({ checked }) => checked);
  return { item, amount };
}

function findEarlierContribution(item: ListItem, operation: ContributeOperation): Contribution | undefined {
  return item.contributions.find((contribution) => isReplacedBy(operation, contribution));
}

function isReplacedBy(operation: ContributeOperation, { source, sourceId }: Contribution): boolean {
  if (source === 'recipe' && operation.recipeIds.includes(sourceId)) return true;
  return source === operation.source && sourceId === operation.id;
}

/** True if `operation` is for one recipe, and a planned week already put `item` on the list for it. */
function isCoveredByPlannedWeek(item: ListItem, operation: ContributeOperation): boolean {
  return (
    operation.source === 'recipe' &&
    item.contributions.some(({ source, recipeIds }) => source === 'plan' && recipeIds.includes(operation.id))
  );
}

/** Returns what remains to buy of `needed`, or null if the checked items cover it. */
function subtractCheckedItems(
  needed: OptionalAmount,
  items: ListItem[],
  operation: ContributeOperation,
): OptionalAmount | null {
  const checkedItems = items.filter((item) => item.checked);
  if (checkedItems.length === 0) return needed;

  const { quantity, unit } = needed;
  if (quantity === null || unit === null) return null;
  if (checkedItems.some((item) => item.unit === null || !areUnitsCompatible(item.unit, unit))) return null;

  const boughtQuantity = checkedItems.reduce((sum, item) => {
    const otherContributions = item.contributions.filter(
      (contribution) => !isReplacedBy(operation, contribution),
    );
    return sum + Math.max(0, getQuantityIn(unit, item) - sumQuantitiesIn(unit, otherContributions));
  }, 0);
  const remainingQuantity = roundQuantity(quantity - boughtQuantity);
  return remainingQuantity > 0 ? { quantity: remainingQuantity, unit } : null;
}

/** Prefers the item that holds the earlier contribution, even if a person has since changed its unit. */
function findTargetItem(items: ListItem[], amount: OptionalAmount, operation: ContributeOperation) {
  const uncheckedItems = items.filter((item) => !item.checked);
  const holdsEarlierContribution = (item: ListItem) =>
    item.contributions.some(
      (earlier) => isReplacedBy(operation, earlier) && findMergeTarget([earlier], amount),
    );
  return uncheckedItems.find(holdsEarlierContribution) ?? findMergeTarget(uncheckedItems, amount);
}

function createEmptyItem(draft: KitchenDraft, needed: NeededItem, operation: ContributeOperation): ListItem {
  return draft.list.put(draft.list.getUnusedId(needed.id), {
    ...toNameFields(needed.name),
    ...NO_AMOUNT,
    category: getItemCategory(draft.itemHistory.rows, needed.name),
    checked: false,
    source: operation.source,
    addedBy: draft.context.userId,
    isTyped: false,
    contributions: [],
  });
}

/** Changes the quantity by the difference between the contributions, which keeps what a person typed. */
function replaceContributions(
  draft: KitchenDraft,
  item: ListItem,
  additions: Contribution[],
  operation: ContributeOperation,
): void {
  const removals = item.contributions.filter((contribution) => isReplacedBy(operation, contribution));
  if (serializeContributions(removals) === serializeContributions(additions)) return;

  const contributions = [
    ...item.contributions.filter((kept) => !removals.includes(kept)),
    ...additions,
  ].slice(-LIMITS.contributionsPerItem);
  const unit = item.unit ?? additions.find((addition) => addition.unit !== null)?.unit ?? null;
  const quantity = unit
    ? roundQuantity(sumQuantitiesIn(unit, [item, ...additions]) - sumQuantitiesIn(unit, removals))
    : 0;

  if (quantity > 0) draft.list.update(item, { ...toOptionalAmount({ quantity, unit }), contributions });
  else if (item.isTyped || contributions.length > 0) draft.list.update(item, { ...NO_AMOUNT, contributions });
  else draft.list.delete(item.id);
}

// PostgreSQL's jsonb reorders object keys, so the values are listed in a fixed order.
export function serializeContributions(contributions: Contribution[]): string {
  return JSON.stringify(
    contributions.map(({ source, sourceId, recipeIds, quantity, unit }) => [
      source,
      sourceId,
      recipeIds,
      quantity,
      unit,
    ]),
  );
}
