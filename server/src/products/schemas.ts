import { Type, type Static } from 'typebox';
import { CATEGORIES, STORAGE_LOCATIONS, UNITS } from '../../../domain';
import { StringEnum } from '../http/schemas';

export const BarcodeParamsSchema = Type.Object({
  barcode: Type.String({ description: 'EAN-13, EAN-8, UPC-A or UPC-E', examples: ['0030000010402'] }),
});

export const ProductSchema = Type.Object({
  name: Type.String(),
  quantity: Type.Number({ description: 'The package size; 1 (pack) if it is unknown' }),
  unit: StringEnum(UNITS),
  category: StringEnum(CATEGORIES),
  location: StringEnum(STORAGE_LOCATIONS),
});
export type Product = Static<typeof ProductSchema>;
