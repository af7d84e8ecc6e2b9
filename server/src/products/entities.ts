import { EntitySchema } from 'typeorm';
import type { Category, StorageLocation, Unit } from '../../../domain';

export type ProductSource = 'bundled' | 'usda' | 'open_food_facts';

interface ProductColumns {
  /** The key that `normalizeBarcode` returns. */
  barcode: string;
  name: string;
  quantity: number | null;
  unit: Unit | null;
}

export interface ProductRow extends ProductColumns {
  /** The name of the catalog food; null for an imported product. */
  food: string | null;
  source: ProductSource;
}

/** What a household last saved under a barcode. A null column was left to its default. */
export interface HouseholdProductRow extends ProductColumns {
  householdId: string;
  category: Category | null;
  location: StorageLocation | null;
  updatedAt: Date;
}

const PRODUCT_COLUMNS = {
  barcode: { type: 'text', primary: true },
  name: { type: 'text' },
  quantity: { type: 'numeric', nullable: true },
  unit: { type: 'text', nullable: true },
} as const;

export const ProductEntity = new EntitySchema<ProductRow>({
  name: 'Product',
  tableName: 'products',
  columns: { ...PRODUCT_COLUMNS, food: { type: 'text', nullable: true }, source: { type: 'text' } },
});

export const HouseholdProductEntity = new EntitySchema<HouseholdProductRow>({
  name: 'HouseholdProduct',
  tableName: 'household_products',
  columns: {
    householdId: { type: 'uuid', primary: true },
    ...PRODUCT_COLUMNS,
    category: { type: 'text', nullable: true },
    location: { type: 'text', nullable: true },
    updatedAt: { type: 'timestamptz' },
  },
});
