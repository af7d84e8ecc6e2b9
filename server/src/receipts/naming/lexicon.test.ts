import { expect, test } from 'vitest';
import { findFood } from '../../../../domain';
import { BRAND_FOODS } from './vocabulary/brandFoods';
import { IMPLIED_FOODS } from './vocabulary/impliedFoods';
import { SHOP_NAMES } from './vocabulary/shopNames';

test.each(Object.entries({ BRAND_FOODS, IMPLIED_FOODS, SHOP_NAMES }))(
  'each food of %s is in the catalog',
  (_, foodsByPhrase) => {
    expect([...foodsByPhrase.values()].filter((food) => findFood(food) === null)).toEqual([]);
  },
);
