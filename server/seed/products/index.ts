import { BAKERY_PRODUCTS } from './bakery';
import { BEVERAGES_PRODUCTS } from './beverages';
import { CANNED_PRODUCTS } from './canned';
import { CONDIMENTS_PRODUCTS } from './condiments';
import { DAIRY_PRODUCTS } from './dairy';
import { DRY_GOODS_PRODUCTS } from './dryGoods';
import { FROZEN_PRODUCTS } from './frozen';
import { MEAT_AND_SEAFOOD_PRODUCTS } from './meatAndSeafood';
import { PRODUCE_PRODUCTS } from './produce';
import { SNACKS_PRODUCTS } from './snacks';
import { SPICES_PRODUCTS } from './spices';

/** The barcodes and sizes are from USDA FoodData Central (CC0). The names are model-written. */
export const BUNDLED_PRODUCTS = [
  ...BAKERY_PRODUCTS,
  ...BEVERAGES_PRODUCTS,
  ...CANNED_PRODUCTS,
  ...CONDIMENTS_PRODUCTS,
  ...DAIRY_PRODUCTS,
  ...DRY_GOODS_PRODUCTS,
  ...FROZEN_PRODUCTS,
  ...MEAT_AND_SEAFOOD_PRODUCTS,
  ...PRODUCE_PRODUCTS,
  ...SNACKS_PRODUCTS,
  ...SPICES_PRODUCTS,
];
