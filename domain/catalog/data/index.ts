import type { Food } from '../types';
import { BAKERY } from './bakery';
import { BAKING } from './baking';
import { BEVERAGES } from './beverages';
import { CANNED } from './canned';
import { CONDIMENTS } from './condiments';
import { DAIRY } from './dairy';
import { FROZEN } from './frozen';
import { FRUIT } from './fruit';
import { GRAINS } from './grains';
import { HOUSEHOLD } from './household';
import { MEAT } from './meat';
import { PREPARED_FOODS } from './preparedFoods';
import { SEAFOOD } from './seafood';
import { SNACKS } from './snacks';
import { SPICES } from './spices';
import { VEGETABLES } from './vegetables';

export const FOODS: readonly Food[] = [
  ...BAKERY,
  ...BAKING,
  ...BEVERAGES,
  ...CANNED,
  ...CONDIMENTS,
  ...DAIRY,
  ...FROZEN,
  ...FRUIT,
  ...GRAINS,
  ...HOUSEHOLD,
  ...MEAT,
  ...PREPARED_FOODS,
  ...SEAFOOD,
  ...SNACKS,
  ...SPICES,
  ...VEGETABLES,
];
