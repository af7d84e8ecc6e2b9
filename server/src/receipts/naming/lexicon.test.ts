import { expect, test } from 'vitest';
import { findFood } from '../../../../domain';
import { BRAND_FOODS } from './brands';
import { IMPLIED_FOODS, SHOP_NAMES } from './shopNames';

test.each(Object.entries({ BRAND_FOODS, IMPLIED_FOODS, SHOP_NAMES }))(
  'each food of %s is in the catalog',
  (_, foodsByPhrase) => {
    expect([...foodsByPhrase.values()].filter((food) => findFood(food) === null)).toEqual([]);
  },
);
