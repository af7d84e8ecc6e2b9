import type { EntityManager } from 'typeorm';
import { categorizeItem, getDefaultLocation } from '../../../domain';
import { HouseholdProductEntity, ProductEntity, type HouseholdProductRow, type ProductRow } from './entities';
import type { Product } from './schemas';

type StoredProduct = Partial<HouseholdProductRow & ProductRow> & { name: string };

/** Returns what the household last saved under the normalized `barcode`, or else the table's product. */
export async function findProduct(
  manager: EntityManager,
  householdId: string,
  barcode: string,
): Promise<Product | null> {
  const row =
    (await manager.findOneBy(HouseholdProductEntity, { householdId, barcode })) ??
    (await manager.findOneBy(ProductEntity, { barcode }));
  return row && toProduct(row);
}

function toProduct(row: StoredProduct): Product {
  const foodName = row.food ?? row.name;
  const category = row.category ?? categorizeItem(foodName);
  return {
    name: row.name,
    quantity: row.quantity ?? 1,
    unit: row.unit ?? 'pack',
    category,
    location: row.location ?? getDefaultLocation(foodName, category),
  };
}
