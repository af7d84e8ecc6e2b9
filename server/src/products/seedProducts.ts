import type { EntityManager } from 'typeorm';
import { BUNDLED_PRODUCTS } from '../../seed/products';
import { ProductEntity, type ProductRow } from './entities';
import { parsePackageSize } from './packageSize';

/** Inserts or updates the bundled products. Each replaces an imported product with the same barcode. */
export async function seedProducts(manager: EntityManager): Promise<void> {
  const rows = BUNDLED_PRODUCTS.map(([barcode, name, food, sizeText = '']): ProductRow => {
    const { quantity = null, unit = null } = parsePackageSize(sizeText) ?? {};
    return { barcode, name, food, quantity, unit, source: 'bundled' };
  });
  await manager.upsert(ProductEntity, rows, {
    conflictPaths: ['barcode'],
    skipUpdateIfNoValuesChanged: true,
  });
}
