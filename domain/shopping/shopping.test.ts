import { createTestKitchen } from '../../test/createTestKitchen';
import { CATEGORIES } from '../categories';
import { parseTypedItems, parseItemText } from '../text';
import {
  formatListAsText,
  groupListItems,
  listFrequentItemNames,
  suggestItemNames,
  toNewListFields,
} from '.';

let kitchen;
beforeEach(() => {
  kitchen = createTestKitchen();
});
const addItems = (...texts) =>
  texts.map((text) => kitchen.create('list', toNewListFields(parseItemText(text))).id);
const listNames = (order = CATEGORIES) =>
  groupListItems(kitchen.listRows('list'), order).map((section) => section.items.map(({ name }) => name));

describe('groupListItems', () => {
  it("follows the household's category order", () => {
    addItems('apples', 'milk');
    expect(listNames(['dairy', 'produce'])).toEqual([['milk'], ['apples']]);
  });

  it('keeps the position of a checked item', () => {
    const [, applesId] = addItems('pears', 'apples');
    kitchen.update('list', applesId, { checked: true });
    expect(listNames()).toEqual([['apples', 'pears']]);
  });
});

describe('formatListAsText', () => {
  const formatList = () => formatListAsText(kitchen.listRows('list'), CATEGORIES);

  it('omits checked items', () => {
    const [, milkId] = addItems('6 apples', 'milk');
    kitchen.update('list', milkId, { checked: true });
    expect(formatList()).toBe('Produce:\n• 6 apples');
  });

  it('is read back by parseTypedItems', () => {
    addItems('6 apples', '1.5 l milk', '2 packs rice', 'bagels');
    const toText = ({ name, quantity, unit }) => `${quantity} ${unit} ${name}`;
    expect(parseTypedItems(formatList()).map(toText).sort()).toEqual(
      kitchen.listRows('list').map(toText).sort(),
    );
  });
});

it('keeps the category that a container implies', () => {
  addItems('2 cans of peaches');
  expect(kitchen.listRows('list')).toMatchObject([{ category: 'canned' }]);
});

describe('suggestItemNames', () => {
  const suggest = (text) => suggestItemNames(text, kitchen.getState().itemHistory, 5);

  it("puts the household's names before the catalog's", () => {
    addItems("Grandpa's mints");
    expect(suggest('mi').slice(0, 2)).toEqual(["Grandpa's mints", 'Milk']);
  });

  it('offers a name once', () => {
    addItems('milk');
    expect(suggest('milk').filter((name) => name.toLowerCase() === 'milk')).toEqual(['milk']);
  });
});

it('offers repeated items that are not on the list', () => {
  const [milkId, , , , riceId] = addItems('milk', 'milk', 'eggs', 'eggs', 'rice');
  kitchen.mutate(
    'list',
    [milkId, riceId].map((id) => ({ type: 'delete', id })),
  );
  expect(listFrequentItemNames(kitchen.getState(), 5)).toEqual(['milk']);
});
