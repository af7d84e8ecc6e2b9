import { createTestKitchen } from '../../test/createTestKitchen';
import { LIMITS } from '../limits';
import { reuseItemIds } from './contributions';

let kitchen;
beforeEach(() => {
  kitchen = createTestKitchen();
});

function contribute(source, id, recipeIds, amounts) {
  const items = amounts.map(([name, quantity, unit]) => ({
    id: kitchen.createId(),
    name,
    quantity,
    unit,
    recipeIds,
  }));
  const operation = { type: 'contribute', source, id, recipeIds, items };
  kitchen.mutate('list', [reuseItemIds(operation, kitchen.getState().list)]);
}
const addMissing = (recipeId, ...amounts) => contribute('recipe', recipeId, [recipeId], amounts);
const shopWeek = (recipeIds, ...amounts) => contribute('plan', '2027-06-07', recipeIds, amounts);
const listItems = () => kitchen.listRows('list');
const updateFirstItem = (fields) => kitchen.update('list', listItems()[0].id, fields);

it('sums different recipes and replaces a repeated one', () => {
  addMissing('a', ['carrots', 2, 'pcs']);
  addMissing('b', ['carrots', 3, 'pcs']);
  addMissing('a', ['carrots', 2, 'pcs']);
  expect(listItems()).toMatchObject([{ quantity: 5 }]);
});

it('changes no row when a week is repeated', () => {
  shopWeek(['a', 'b'], ['butter', 500, 'g']);
  const list = kitchen.getState().list;
  shopWeek(['a', 'b'], ['butter', 500, 'g']);
  expect(kitchen.getState().list).toBe(list);
});

it('changes no row when a week is repeated after its items were checked', () => {
  shopWeek(['a'], ['butter', 500, 'g']);
  updateFirstItem({ checked: true });
  const list = kitchen.getState().list;
  shopWeek(['a'], ['butter', 500, 'g']);
  expect(kitchen.getState().list).toBe(list);
});

it('counts a recipe once when it is added and then planned', () => {
  addMissing('a', ['carrots', 2, 'pcs']);
  shopWeek(['a'], ['carrots', 2, 'pcs']);
  expect(listItems()).toMatchObject([{ quantity: 2 }]);
});

it('counts a recipe once when it is planned and then added', () => {
  shopWeek(['a'], ['carrots', 2, 'pcs']);
  addMissing('a', ['carrots', 2, 'pcs']);
  expect(listItems()).toMatchObject([{ quantity: 2 }]);
});

it('shrinks a row when the demand falls', () => {
  shopWeek(['a', 'b'], ['butter', 500, 'g']);
  shopWeek(['a'], ['butter', 200, 'g']);
  expect(listItems()).toMatchObject([{ quantity: 200 }]);
});

it('deletes a row when the demand ends', () => {
  shopWeek(['a'], ['butter', 200, 'g']);
  shopWeek([]);
  expect(listItems()).toEqual([]);
});

it('keeps a typed quantity when the demand ends', () => {
  kitchen.create('list', { name: 'butter', quantity: 1, unit: 'kg' });
  shopWeek(['a'], ['butter', 200, 'g']);
  shopWeek([]);
  expect(listItems()).toMatchObject([{ quantity: 1, unit: 'kg' }]);
});

it('keeps a typed item without a quantity when the demand ends', () => {
  kitchen.create('list', { name: 'butter' });
  shopWeek(['a'], ['butter', 200, 'g']);
  shopWeek([]);
  expect(listItems()).toMatchObject([{ name: 'butter', quantity: null }]);
});

it('keeps an edited name and unit when the week is repeated', () => {
  shopWeek(['a'], ['butter', 200, 'g']);
  updateFirstItem({ name: 'Irish butter', quantity: 1, unit: 'pack' });
  shopWeek(['a'], ['butter', 200, 'g']);
  expect(listItems()).toMatchObject([{ name: 'Irish butter', quantity: 1, unit: 'pack' }]);
});

it('merges into a typed synonym', () => {
  kitchen.create('list', { name: 'courgettes', quantity: 1 });
  addMissing('a', ['zucchini', 2, 'pcs']);
  expect(listItems()).toMatchObject([{ name: 'courgettes', quantity: 3 }]);
});

it('counts a checked row as bought', () => {
  shopWeek(['a'], ['butter', 200, 'g']);
  updateFirstItem({ checked: true });
  shopWeek(['a', 'b'], ['butter', 500, 'g']);
  expect(listItems()).toMatchObject([
    { checked: true, quantity: 200 },
    { checked: false, quantity: 300 },
  ]);
});

it('does not count what was bought for another recipe', () => {
  addMissing('a', ['carrots', 2, 'pcs']);
  updateFirstItem({ checked: true });
  addMissing('b', ['carrots', 3, 'pcs']);
  expect(listItems()[1]).toMatchObject({ checked: false, quantity: 3 });
});

it('gives incompatible amounts of one food a row each', () => {
  addMissing('a', ['yogurt', 2, 'pcs'], ['yogurt', 500, 'g']);
  expect(listItems()).toMatchObject([{ unit: 'pcs' }, { unit: 'g' }]);
});

it('keeps the row whose id a needed item reuses', () => {
  const { id } = kitchen.create('list', { name: 'milk' });
  const items = [{ id, name: 'carrots', quantity: 2, unit: 'pcs', recipeIds: ['a'] }];
  kitchen.mutate('list', [{ type: 'contribute', source: 'recipe', id: 'a', recipeIds: ['a'], items }]);
  expect(listItems()).toMatchObject([{ name: 'milk' }, { name: 'carrots' }]);
});

it('keeps the quantity of the contributions beyond the limit', () => {
  const recipeCount = LIMITS.contributionsPerItem + 1;
  for (let index = 0; index < recipeCount; index++) addMissing(`recipe-${index}`, ['carrots', 1, 'pcs']);
  expect(listItems()).toMatchObject([{ quantity: recipeCount, contributions: { length: recipeCount - 1 } }]);
});
