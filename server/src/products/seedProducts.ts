import { In, Not, type EntityManager } from 'typeorm';
import { BUNDLED_PRODUCTS } from '../../seed/products';
import { ProductEntity, type ProductRow } from './entities';
import { parsePackageSize } from './packageSize';

/** Makes the bundled products equal to the seed. Each replaces an imported product with the same barcode. */
export async function seedProducts(manager: EntityManager): Promise<void> {
  const rows = BUNDLED_PRODUCTS.map(([barcode, name, food, sizeText = '']): ProductRow => {
    const { quantity = null, unit = null } = parsePackageSize(sizeText) ?? {};
    return { barcode, name, food, quantity, unit, source: 'bundled' };
  });
  await manager.upsert(ProductEntity, rows, {
    conflictPaths: ['barcode'],
    skipUpdateIfNoValuesChanged: true,
  });
  await manager.delete(ProductEntity, {
    source: 'bundled',
    barcode: Not(In(rows.map(({ barcode }) => barcode))),
  });
}
