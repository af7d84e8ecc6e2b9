import { expect, test } from 'vitest';
import { findFood } from '../../../../domain';
import { BRAND_FOODS } from './vocabulary/brandFoods';
import { IMPLIED_FOODS } from './vocabulary/impliedFoods';
import { REGIONAL_BRAND_FOODS } from './vocabulary/regionalBrandFoods';
import { REGIONAL_IMPLIED_FOODS } from './vocabulary/regionalImpliedFoods';
import { REGIONAL_NAMES } from './vocabulary/regionalNames';
import { SHOP_NAMES } from './vocabulary/shopNames';

test.each(
  Object.entries({
    BRAND_FOODS,
    IMPLIED_FOODS,
    REGIONAL_BRAND_FOODS,
    REGIONAL_IMPLIED_FOODS,
    REGIONAL_NAMES,
    SHOP_NAMES,
  }),
)('each food of %s is in the catalog', (_, foodsByPhrase) => {
  expect([...foodsByPhrase.values()].filter((food) => findFood(food) === null)).toEqual([]);
});
