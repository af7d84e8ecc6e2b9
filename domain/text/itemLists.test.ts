import fc from 'fast-check';
import { parseSpokenItems, parseTypedItems } from './itemLists';
import { parseItemText } from './itemText';

test.each([
  ['milk, eggs, bread', ['milk', 'eggs', 'bread']],
  ['milk,2 eggs;bread,', ['milk', 'eggs', 'bread']],
  ['1,5 kg rice, Gatorade, 🍌', ['rice', 'Gatorade', '🍌']],
  ['milk, eggs and bread', ['milk', 'eggs', 'bread']],
  ['milk, eggs, and bread', ['milk', 'eggs', 'bread']],
  ['mac and cheese, tea', ['mac and cheese', 'tea']],
  ['Marks and Spencer biscuits', ['Marks and Spencer biscuits']],
  ['milk, 2 l, eggs, 12', ['milk', 'eggs']],
  ['chicken thighs, boneless, skinless', ['chicken thighs, boneless, skinless']],
  ['tomatoes (red, on the vine), basil (2)', ['tomatoes (red, on the vine)', 'basil']],
  ['milk, skimmed', ['milk, skimmed']],
  ['- paint, the blue one\n- tea', ['paint, the blue one', 'tea']],
])('parseTypedItems splits %j', (text, names) => {
  expect(parseTypedItems(text).map(({ name }) => name)).toEqual(names);
});

test('an amount after a comma belongs to the item before it', () => {
  expect(parseTypedItems('milk, 2 l, eggs')).toMatchObject([{ quantity: 2, unit: 'l' }, { quantity: null }]);
});

test('parseTypedItems removes markers, headings and blank lines', () => {
  const items = parseTypedItems(
    'Dairy:\r\n- milk\n\n• 6 eggs\n1. bread\n2) 1.5 kg rice\n- [x] tea\n☐ jam\n---',
  );
  expect(items.map(({ name, quantity }) => [name, quantity])).toEqual([
    ['milk', null],
    ['eggs', 6],
    ['bread', null],
    ['rice', 1.5],
    ['tea', null],
    ['jam', null],
  ]);
});

test.each([
  ['eggs and bread', ['eggs', 'bread']],
  ['milk eggs and bread', ['milk', 'eggs', 'bread']],
  ['apples green beans orange juice', ['apples', 'green beans', 'orange juice']],
  ['banana muffins and bread flour', ['banana muffins', 'bread flour']],
  ['milk chocolate cookies', ['milk chocolate cookies']],
  ['salt and pepper', ['salt', 'pepper']],
  ['mac and cheese', ['mac and cheese']],
  ['half and half and eggs', ['half and half', 'eggs']],
  ['milk, salt and vinegar crisps, and tea', ['milk', 'salt and vinegar crisps', 'tea']],
  ['one and a half kilos of flour and a lemon', ['flour', 'lemon']],
  ['eggs and a half gallon of milk', ['eggs', 'milk']],
])('parseSpokenItems splits "%s"', (text, names) => {
  expect(parseSpokenItems(text).map(({ name }) => name)).toEqual(names);
});

test('any text gives items with a finite quantity or none', () => {
  const token = fc.oneof(
    fc.constantFrom('1', '1/0', '½', ' ', ',', 'x', 'kg', 'a ', ' and ', '('),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(token), (tokens) => {
      const text = tokens.join('');
      const items = [parseItemText(text), ...parseTypedItems(text), ...parseSpokenItems(text)];
      return items.every(({ quantity }) => quantity === null || Number.isFinite(quantity));
    }),
    { seed: 1, numRuns: 500 },
  );
});
