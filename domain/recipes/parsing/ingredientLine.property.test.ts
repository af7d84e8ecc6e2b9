import fc from 'fast-check';
import { parseIngredientLine } from './ingredientLine';

const fragment = fc.oneof(
  fc.constantFrom('0', '1', '2.5', '1,5', '1/0', '0/0', '½', '1e999', '9'.repeat(400), '0.0000001', '-', '/'),
  fc.constantFrom(
    ' ',
    ' ',
    ' x ',
    ' to ',
    ' plus ',
    ' of ',
    '(',
    ')',
    ',',
    'g',
    'lb',
    'oz',
    'cup',
    'cans',
    'eggs',
  ),
  fc.constantFrom('\0', '\ud800', '🥕', '__proto__', 'constructor', 'toString'),
  fc.string({ unit: 'binary', maxLength: 4 }),
);

test('any text gives a name, and a quantity that is null or finite and positive', () => {
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const { name, quantity, unit } = parseIngredientLine(fragments.join(''));
      expect(typeof name).toBe('string');
      expect(typeof (unit ?? '')).toBe('string');
      expect(quantity ?? 1).toBeGreaterThan(0);
      expect(quantity ?? 1).toBeLessThan(Infinity);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
