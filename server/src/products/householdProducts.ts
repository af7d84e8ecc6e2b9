import type { EntityManager } from 'typeorm';
import { cleanName, normalizeBarcode, type Mutation } from '../../../domain';
import { deleteOldestRows } from '../database/pruning';
import { HouseholdProductEntity, type HouseholdProductRow } from './entities';

/** Beyond this number, a household's least recently saved products are deleted. */
export const MAX_HOUSEHOLD_PRODUCTS = 5000;

/** Stores the fields of each pantry item that `mutation` creates with a valid barcode. */
export async function recordHouseholdProducts(
  manager: EntityManager,
  householdId: string,
  mutation: Mutation,
): Promise<void> {
  if (mutation.collection !== 'pantry') return;

  // One statement cannot update a row twice, so the last item of each barcode is kept.
  const rowsByBarcode = new Map<string, HouseholdProductRow>();
  for (const operation of mutation.operations) {
    if (operation.type !== 'create') continue;
    const { name, quantity = null, unit = null, category = null, location = null } = operation.fields;
    const barcode = normalizeBarcode(operation.fields.barcode ?? '');
    if (barcode === null) continue;
    rowsByBarcode.set(barcode, {
      householdId,
      barcode,
      name: cleanName(name),
      quantity,
      unit,
      category,
      location,
      updatedAt: new Date(),
    });
  }
  if (rowsByBarcode.size === 0) return;

  await manager.upsert(HouseholdProductEntity, [...rowsByBarcode.values()], ['householdId', 'barcode']);
  await deleteOldestRows(manager, HouseholdProductEntity, householdId, MAX_HOUSEHOLD_PRODUCTS);
}
