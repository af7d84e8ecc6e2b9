import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyMutation, createKitchen } from '../../../../domain';
import { parseReceipt } from './parseReceipt';

const CONTEXT = {
  userId: 'mia',
  now: '2027-06-09T12:00:00.000Z',
  today: '2027-06-09',
  memberNames: new Map(),
  isLibraryRecipe: () => false,
};

const fragment = fc.oneof(
  fc.constantFrom('MILK', 'BANANAS', 'CHKN BRST', 'EGGS', 'TOTAL', 'VOID', 'COUPON', 'QTY', '£', '$'),
  fc.constantFrom(
    '0',
    '2',
    '0.00',
    '0.001',
    '1.99',
    '-1.99',
    '999',
    '99999999',
    '@',
    'x',
    '0G',
    '9999KG',
    '1GAL',
  ),
  fc.constantFrom('lb', 'kg', '/lb', '/kg', 'OZ', 'CT', 'PK', 'L'),
  fc.constantFrom('\0', '🥕', '__proto__', 'constructor', 'A'.repeat(200)),
  fc.string({ unit: 'binary', maxLength: 4 }),
);
const line = fc
  .tuple(fc.array(fragment, { maxLength: 6 }), fc.constantFrom('', ' 1.99', ' 3.49 F'))
  .map(([fragments, price]) => fragments.join(' ') + price);

test('the pantry accepts every item of any text', () => {
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      for (const { name, quantity, unit, category } of parseReceipt(lines)) {
        const operations = [{ type: 'create', id: 'item', fields: { name, quantity, unit, category } }];
        const { kitchen } = applyMutation(createKitchen(), { collection: 'pantry', operations }, CONTEXT);
        expect(kitchen.pantry.size).toBe(1);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
