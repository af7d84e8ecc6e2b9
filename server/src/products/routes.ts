import { normalizeBarcode } from '../../../domain';
import type { RoutePlugin } from '../context';
import { requireMember } from '../households/access';
import { ApiError } from '../http/errors';
import { findProduct } from './findProduct';
import { BarcodeParamsSchema, ProductSchema } from './schemas';

export const productRoutes: RoutePlugin = async (app, { dataSource }) => {
  app.get(
    '/products/:barcode',
    {
      schema: {
        summary: "Look a barcode up in the household's products, then in the product table",
        params: BarcodeParamsSchema,
        response: { 200: ProductSchema },
      },
    },
    async (request) => {
      const { householdId } = requireMember(request);
      const barcode = normalizeBarcode(request.params.barcode);
      if (barcode === null) {
        throw new ApiError(
          400,
          'invalid_barcode',
          'barcode must have 8, 12 or 13 digits and a valid check digit.',
        );
      }
      const product = await findProduct(dataSource.manager, householdId, barcode);
      if (!product) throw new ApiError(404, 'product_not_found', `No product has barcode ${barcode}.`);
      return product;
    },
  );
};
