import { expect, test } from 'vitest';
import { parsePackageSize } from './packageSize';

test.each([
  ['500 g', 500, 'g'],
  ['1,5 L', 1.5, 'l'],
  ['75cl', 750, 'ml'],
  ['42 oz', 1.191, 'kg'],
  ['12 fl. oz', 355, 'ml'],
  ['5 ONZ', 142, 'g'],
  ['1/2 gal', 1.893, 'l'],
  ['10½ oz', 298, 'g'],
  ['1 LB/6 OZ/624 g', 624, 'g'],
  ['4 x 125 g', 500, 'g'],
])('reads %j as %d %s', (text, quantity, unit) => {
  expect(parsePackageSize(text)).toEqual({ quantity, unit });
});

test.each(['', '2 enchiladas', '0 g', '1 lb 6 oz', '6 large', '99999999 kg'])(
  'finds no size in %j',
  (text) => {
    expect(parsePackageSize(text)).toBeNull();
  },
);
