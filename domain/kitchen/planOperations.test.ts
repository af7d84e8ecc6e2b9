import { createTestKitchen } from '../../test/createTestKitchen';

let kitchen;
beforeEach(() => {
  kitchen = createTestKitchen();
});
const planMeal = (fields = {}, context?) =>
  kitchen.create(
    'plan',
    { date: '2027-06-10', slot: 'dinner', recipeId: 'library-soup', ...fields },
    context,
  );
const listEntries = () => kitchen.listRows('plan');

it('defaults servings to the member count', () => {
  planMeal();
  expect(listEntries()).toMatchObject([{ servings: 2 }]);
});

it('caps the default servings at 8', () => {
  planMeal({}, { memberNames: new Map([...'abcdefghijkl'].map((id) => [id, id])) });
  expect(listEntries()).toMatchObject([{ servings: 8 }]);
});

it("replaces the meal of an occupied slot and identifies that meal's author", () => {
  const { id } = planMeal({}, { userId: 'jon' });
  expect(planMeal({ recipeId: 'library-pizza' })).toEqual({ id, changedBy: 'jon' });
  expect(listEntries()).toMatchObject([{ recipeId: 'library-pizza' }]);
});

it('leaves an occupied slot when onlyIfEmpty is set', () => {
  planMeal();
  planMeal({ recipeId: 'library-pizza', onlyIfEmpty: true });
  expect(listEntries()).toMatchObject([{ recipeId: 'library-soup' }]);
});

it('swaps two meals when one moves to the slot of the other', () => {
  const { id } = planMeal();
  planMeal({ date: '2027-06-11', recipeId: 'library-pizza' });
  kitchen.update('plan', id, { date: '2027-06-11' });
  expect(listEntries()).toMatchObject([
    { recipeId: 'library-soup', date: '2027-06-11' },
    { recipeId: 'library-pizza', date: '2027-06-10' },
  ]);
});

it('accepts an earlier day of the current week', () => {
  planMeal({ date: '2027-06-07' });
  expect(listEntries()).toHaveLength(1);
});

it('refuses a date in a past week', () => {
  expect(() => planMeal({ date: '2027-06-06' })).toThrow('before the week of 2027-06-09');
});

it('refuses an unknown recipe', () => {
  expect(() => planMeal({ recipeId: 'absent' })).toThrow('no recipe has the id absent');
});

it('deletes the meals of a deleted own recipe', () => {
  const { id } = kitchen.create('ownRecipes', { title: 'Stew' });
  planMeal({ recipeId: id });
  kitchen.mutate('ownRecipes', [{ type: 'delete', id }]);
  expect(listEntries()).toEqual([]);
});
