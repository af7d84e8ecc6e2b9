import { normalizeName } from '../../domain';
import { countItemsToUseSoon, searchPantryItems, sortPantryItems } from './pantrySections';

const TODAY = '2027-06-09';

function createItem(name, expiresOn = null, quantity = 1) {
  return { id: name, name, normalizedName: normalizeName(name), expiresOn, quantity };
}

const listNames = (items) => items.map(({ name }) => name);

test('sorts urgent items by date before the others by name', () => {
  const items = [
    createItem('Rice'),
    createItem('butter', '2027-08-01'),
    createItem('Milk', '2027-06-14'),
    createItem('Tofu', '2027-06-01'),
  ];

  expect(listNames(sortPantryItems(items, TODAY))).toEqual(['Tofu', 'Milk', 'butter', 'Rice']);
});

test('does not count a used-up or expired item as one to use soon', () => {
  const items = [createItem('Milk', TODAY), createItem('Ham', TODAY, 0), createItem('Tofu', '2027-06-01')];

  expect(countItemsToUseSoon(items, TODAY)).toBe(1);
});

test.each([
  ['creme', ['Crème fraîche']],
  ['berri', ['Blueberries']],
  ['TOMATOES', ['Tomato paste']],
  ['paste tom', ['Tomato paste']],
  ['pas', ['Tomato paste']],
  ['.*', []],
])('searching "%s" finds %j', (query, expectedNames) => {
  const items = ['Crème fraîche', 'Blueberries', 'Tomato paste', 'Paprika'].map((name) => createItem(name));

  expect(listNames(searchPantryItems(items, query))).toEqual(expectedNames);
});
