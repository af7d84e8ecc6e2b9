import { applyContribution, getFoodKey, selectFoodKeys } from './contributions';
import { omitUndefined, toMemberId, type KitchenDraft } from './draft';
import { getItemCategory, recordAddition, recordCategoryCorrection } from './itemHistory';
import { findMergeTarget, NO_AMOUNT, sumQuantitiesIn, toOptionalAmount } from './listAmounts';
import type {
  CreateOperation,
  ListFields,
  ListOperation,
  MoveToPantryOperation,
  NewListFields,
  OperationResult,
  PatchOperation,
  RowChange,
  StoredFields,
  UpdateOperation,
} from './operations';
import { addPantryItem } from './pantryOperations';
import { detachAdditions, findPatchedRow, patchListFields, toStoredFields } from './patches';
import { getListRemoval } from './retractions';
import { toNameFields } from './validation';
import { selectNormalizedName } from './rowIndex';
import type { ListItem } from './rows';
import { requiresSplit } from './splits';

export function applyListOperation(draft: KitchenDraft, operation: ListOperation): OperationResult {
  if (draft.list.wouldDiscardMerge(operation)) return { id: operation.id };
  switch (operation.type) {
    case 'create':
      return addListItem(draft, operation);
    case 'update':
      return updateListItem(draft, operation);
    case 'delete':
      return draft.list.delete(operation.id);
    case 'restore':
      if (operation.onlyIfAbsent && draft.list.rows.has(operation.id)) return { id: operation.id };
      if (operation.canMerge) return mergeListItem(draft, operation.id, operation.fields);
      return putListItem(draft, operation.id, operation.fields);
    case 'patch': {
      const item = findPatchedRow(draft.list, operation);
      if (item && requiresSplit(item, operation)) return splitListItem(draft, item, operation);
      return patchListItem(draft, item, operation);
    }
    case 'retract':
      return patchListItem(draft, detachAdditions(draft.list, operation), operation);
    case 'moveToPantry':
      return moveToPantry(draft, operation);
    case 'contribute':
      return applyContribution(draft, operation);
  }
}

/** Adds to the unchecked item with the same name and a compatible unit, or else creates the row `id`. */
function addListItem(draft: KitchenDraft, { id, fields }: CreateOperation<NewListFields>): OperationResult {
  const duplicate = draft.list.findRow(id);
  if (duplicate) return { id: duplicate.id };

  const nameFields = toNameFields(fields.name);
  const amount = toOptionalAmount(fields);
  const checked = fields.checked ?? false;
  recordAddition(draft, nameFields);

  const candidates = draft.list
    .listByKey(selectNormalizedName, nameFields.normalizedName)
    .filter((item) => !item.checked);
  const existing = checked ? undefined : findMergeTarget(candidates, amount);
  if (existing) {
    const unit = existing.unit ?? amount.unit;
    const total = unit
      ? toOptionalAmount({ quantity: sumQuantitiesIn(unit, [existing, amount]), unit })
      : NO_AMOUNT;
    draft.list.merge(existing, id, { ...total, isTyped: true });
    return { id: existing.id };
  }

  draft.list.put(id, {
    ...nameFields,
    ...amount,
    category: fields.category ?? getItemCategory(draft.itemHistory.rows, nameFields.name),
    checked,
    source: fields.source ?? 'app',
    addedBy: draft.context.userId,
    isTyped: true,
    contributions: [],
  });
  return { id };
}

function updateListItem(draft: KitchenDraft, operation: UpdateOperation<ListFields>): OperationResult {
  const item = draft.list.requireRow(operation.id);
  const { name, category } = operation.fields;
  const updated = draft.list.update(item, {
    ...operation.fields,
    ...(name !== undefined && toNameFields(name)),
    ...toOptionalAmount({ ...item, ...omitUndefined(operation.fields) }),
  });
  if (category !== undefined && category !== item.category)
    recordCategoryCorrection(draft, updated, category);
  return draft.list.describeOverwrite(item, operation.baseVersion);
}

function putListItem(draft: KitchenDraft, id: string, fields: StoredFields<ListItem>): OperationResult {
  draft.list.put(id, {
    ...fields,
    ...toNameFields(fields.name),
    ...toOptionalAmount(fields),
    addedBy: toMemberId(draft, fields.addedBy),
  });
  return { id };
}

/** Adds `fields` to an item of the same food and checked state with a compatible unit, or else puts the row `id`. */
function mergeListItem(draft: KitchenDraft, id: string, fields: StoredFields<ListItem>): OperationResult {
  const candidates = draft.list
    .listByKey(selectFoodKeys, getFoodKey(fields.name))
    .filter(({ checked }) => checked === fields.checked);
  const existing = findMergeTarget(candidates, fields);
  if (!existing) return putListItem(draft, id, fields);

  const removal = getListRemoval(fields);
  const merged = draft.list.merge(existing, id, { isTyped: existing.isTyped || fields.isTyped });
  return putListItem(draft, merged.id, patchListFields(merged, { from: removal.to, to: removal.from }));
}

/** Subtracts the amount `from` from `item`, and puts the amount `to` on the list separately. */
function splitListItem(
  draft: KitchenDraft,
  item: ListItem,
  { id, from, to }: PatchOperation<ListItem>,
): OperationResult {
  const removal = getListRemoval({ ...item, ...from });
  patchListItem(draft, draft.list.unmerge(item, [id]), { id, ...removal });
  return mergeListItem(draft, draft.list.getUnusedId(id), { ...toStoredFields(item), ...to });
}

function patchListItem(
  draft: KitchenDraft,
  item: ListItem | undefined,
  change: RowChange<ListItem> & { id: string },
): OperationResult {
  if (!item) return { id: change.id };
  const fields = patchListFields(item, change);
  const isEmpty = !fields.isTyped && fields.quantity === null && fields.contributions.length === 0;
  return isEmpty ? draft.list.delete(item.id) : putListItem(draft, item.id, fields);
}

function moveToPantry(draft: KitchenDraft, { id, purchasedOn }: MoveToPantryOperation): OperationResult {
  const item = draft.list.findRow(id);
  // Another member moved, deleted or unchecked the item first.
  if (!item?.checked) return { id };

  draft.list.delete(item.id);
  // After an undone move, a pantry row can still answer to the item's id.
  return addPantryItem(draft, draft.pantry.getUnusedId(item.id), {
    name: item.name,
    quantity: item.quantity ?? undefined,
    unit: item.unit ?? undefined,
    category: item.category,
    purchasedOn,
  });
}
