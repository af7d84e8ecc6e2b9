import { findExactFood } from '../catalog';
import { memoize } from '../catalog/memoize';
import { LIMITS } from '../limits';
import { normalizeName } from '../names';
import { areUnitsCompatible, roundQuantity } from '../quantities';
import type { KitchenDraft } from './draft';
import { getItemCategory } from './itemHistory';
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
import type { KeySelector } from './rowIndex';
import type { Contribution, ListItem } from './rows';

const FOOD_KEY_CACHE_SIZE = 10_000;

/** Returns a key that is equal for synonyms, such as "courgettes" and "zucchini". */
export const getFoodKey = memoize(
  (name) => findExactFood(name)?.name ?? normalizeName(name),
  FOOD_KEY_CACHE_SIZE,
);

const selectFoodKeys: KeySelector<ListItem> = (item) => [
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
    if (isCoveredByPlannedWeek(items, operation)) continue;
    const amount = subtractCheckedItems(toOptionalAmount(needed), items, operation);
    if (amount === null) continue;

    const existing = findTargetItem(items, amount, operation);
    if (existing && !existing.contributions.some((earlier) => isReplacedBy(operation, earlier))) {
      // A device that did not know the item addresses this contribution by `needed.id`.
      draft.list.merge(draft.list.requireRow(existing.id), draft.list.getUnusedId(needed.id), {});
    }
    const target = existing ?? createEmptyItem(draft, needed, operation);
    const { source, id: sourceId } = operation;
    const contribution = { source, sourceId, foodKey, recipeIds: needed.recipeIds, ...amount };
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

function isReplacedBy(operation: ContributeOperation, { source, sourceId }: Contribution): boolean {
  if (source === 'recipe' && operation.recipeIds.includes(sourceId)) return true;
  return source === operation.source && sourceId === operation.id;
}

/** True if `operation` is for one recipe, and a planned week already put this food on the list for it. */
function isCoveredByPlannedWeek(items: ListItem[], operation: ContributeOperation): boolean {
  return (
    operation.source === 'recipe' &&
    items
      .flatMap((item) => item.contributions)
      .some(({ source, recipeIds }) => source === 'plan' && recipeIds.includes(operation.id))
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
