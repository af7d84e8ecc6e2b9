import { categorizeItem, getDefaultLocation, proposeExpiryDate } from '../catalog';
import type { CalendarDate } from '../dates';
import { normalizeName } from '../names';
import { areUnitsCompatible, convertAmount, roundQuantity } from '../quantities';
import type { KitchenDraft } from './draft';
import type { Kitchen } from './kitchen';
import type {
  DeductOperation,
  NewPantryFields,
  OperationResult,
  PantryFields,
  PantryOperation,
  PatchOperation,
  RefundOperation,
  RowChange,
  StoredFields,
  UpdateOperation,
} from './operations';
import { detachAdditions, findPatchedRow, patchPantryFields, toStoredFields } from './patches';
import { getPantryRemoval } from './retractions';
import { toNameFields, toStoredQuantity } from './validation';
import { selectNormalizedName } from './rowIndex';
import type { PantryItem } from './rows';
import { requiresSplit } from './splits';

export function applyPantryOperation(draft: KitchenDraft, operation: PantryOperation): OperationResult {
  if (draft.pantry.wouldDiscardMerge(operation)) return { id: operation.id };
  switch (operation.type) {
    case 'create': {
      const duplicate = draft.pantry.findRow(operation.id);
      return duplicate ? { id: duplicate.id } : addPantryItem(draft, operation.id, operation.fields);
    }
    case 'update':
      return updatePantryItem(draft, operation);
    case 'delete':
      return draft.pantry.delete(operation.id);
    case 'restore':
      if (operation.onlyIfAbsent && draft.pantry.rows.has(operation.id)) return { id: operation.id };
      if (operation.canMerge) return mergePantryItem(draft, operation.id, operation.fields);
      return putPantryItem(draft, operation.id, operation.fields);
    case 'patch': {
      const item = findPatchedRow(draft.pantry, operation);
      if (item && requiresSplit(item, operation)) return splitPantryItem(draft, item, operation);
      return patchPantryItem(draft, item, operation);
    }
    case 'retract':
      return patchPantryItem(draft, detachAdditions(draft.pantry, operation), operation);
    case 'deduct':
      return deductFromPantryItem(draft, operation);
    case 'refund':
      return refundDeduction(draft, operation);
  }
}

type MergeFields = Pick<PantryFields, 'name' | 'unit' | 'category'> & Partial<Pick<PantryFields, 'location'>>;

/** Returns the row that a new item with `fields` would add to. */
export function findPantryMergeTarget(
  pantry: Kitchen['pantry'],
  fields: MergeFields,
): PantryItem | undefined {
  const normalizedName = normalizeName(fields.name);
  const sameNameItems = [...pantry.values()]
    .filter((item) => item.normalizedName === normalizedName)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  return selectMergeTarget(sameNameItems, fields);
}

/**
 * Without a `location`, a row anywhere qualifies, and one in the default location is preferred.
 * `sameNameItems` are ordered by id, so that the server and every device choose the same row.
 */
function selectMergeTarget(
  sameNameItems: PantryItem[],
  { name, unit, category, location }: MergeFields,
): PantryItem | undefined {
  const preferredLocation = location ?? getDefaultLocation(name, category);
  const candidates = sameNameItems.filter((item) => areUnitsCompatible(item.unit, unit));
  return (
    candidates.find((item) => item.location === preferredLocation) ?? (location ? undefined : candidates[0])
  );
}

/** Adds to the row with the same name, location and a compatible unit, or else creates the row `id`. */
export function addPantryItem(draft: KitchenDraft, id: string, fields: NewPantryFields): OperationResult {
  const { name, normalizedName } = toNameFields(fields.name);
  const amount = { quantity: toStoredQuantity(fields.quantity ?? 1), unit: fields.unit ?? 'pcs' };
  const category = fields.category ?? categorizeItem(name);
  const existing = selectMergeTarget(draft.pantry.listByKey(selectNormalizedName, normalizedName), {
    name,
    unit: amount.unit,
    category,
    location: fields.location,
  });
  const location = existing?.location ?? fields.location ?? getDefaultLocation(name, category);
  const proposedExpiry = fields.purchasedOn ? proposeExpiryDate(name, location, fields.purchasedOn) : null;
  const expiresOn = fields.expiresOn === undefined ? proposedExpiry : fields.expiresOn;
  const barcode = fields.barcode ?? null;

  if (!existing) {
    const source = fields.source ?? 'manual';
    draft.pantry.put(id, { name, normalizedName, ...amount, location, category, expiresOn, barcode, source });
    return { id };
  }
  draft.pantry.merge(existing, id, {
    quantity: toStoredQuantity(existing.quantity + (convertAmount(amount, existing.unit) ?? 0)),
    // The date of a used-up row describes food that is gone.
    expiresOn: existing.quantity === 0 ? expiresOn : getEarlierDate(existing.expiresOn, expiresOn),
    barcode: barcode ?? existing.barcode,
  });
  return { id: existing.id };
}

function getEarlierDate(first: CalendarDate | null, second: CalendarDate | null): CalendarDate | null {
  if (first === null || second === null) return first ?? second;
  return first < second ? first : second;
}

function updatePantryItem(draft: KitchenDraft, operation: UpdateOperation<PantryFields>): OperationResult {
  const item = draft.pantry.requireRow(operation.id);
  const { name, quantity } = operation.fields;
  draft.pantry.update(item, {
    ...operation.fields,
    ...(name !== undefined && toNameFields(name)),
    ...(quantity !== undefined && { quantity: toStoredQuantity(quantity) }),
  });
  return draft.pantry.describeOverwrite(item, operation.baseVersion);
}

function putPantryItem(draft: KitchenDraft, id: string, fields: StoredFields<PantryItem>): OperationResult {
  draft.pantry.put(id, { ...fields, ...toNameFields(fields.name) });
  return { id };
}

function mergePantryItem(draft: KitchenDraft, id: string, fields: StoredFields<PantryItem>): OperationResult {
  // `addPantryItem` refuses the quantity 0 of a used-up item.
  return fields.quantity > 0 ? addPantryItem(draft, id, fields) : putPantryItem(draft, id, fields);
}

/** Subtracts the amount `from` from `item`, and adds the amount `to` to the pantry separately. */
function splitPantryItem(
  draft: KitchenDraft,
  item: PantryItem,
  { id, from, to }: PatchOperation<PantryItem>,
): OperationResult {
  const removal = getPantryRemoval({ ...item, ...from });
  patchPantryItem(draft, draft.pantry.unmerge(item, [id]), { id, ...removal });
  return mergePantryItem(draft, draft.pantry.getUnusedId(id), { ...toStoredFields(item), ...to });
}

function patchPantryItem(
  draft: KitchenDraft,
  item: PantryItem | undefined,
  change: RowChange<PantryItem> & { id: string },
): OperationResult {
  return item ? putPantryItem(draft, item.id, patchPantryFields(item, change)) : { id: change.id };
}

function deductFromPantryItem(draft: KitchenDraft, operation: DeductOperation): OperationResult {
  const item = draft.pantry.findRow(operation.id);
  const deduction = item ? convertAmount(operation, item.unit) : null;
  // Another member deleted the item or restocked it in an incompatible unit.
  if (!item || deduction === null) return { id: operation.id };

  const quantity = Math.max(0, roundQuantity(item.quantity - deduction));
  if (quantity === 0 && operation.deleteIfEmpty) draft.pantry.delete(item.id);
  else draft.pantry.update(item, { quantity });
  return { id: item.id, deducted: { quantity: roundQuantity(item.quantity - quantity), unit: item.unit } };
}

function refundDeduction(
  draft: KitchenDraft,
  { id, amount, deletedFields }: RefundOperation,
): OperationResult {
  if (!amount) return { id };
  const item = draft.pantry.findRow(id);
  if (!item && deletedFields) return mergePantryItem(draft, id, { ...deletedFields, ...amount });
  return patchPantryItem(draft, item, { id, from: { ...amount, quantity: 0 }, to: amount });
}
