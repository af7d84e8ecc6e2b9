import { screen } from '@testing-library/react-native';
import { getCalendarDate } from '../../domain';
import { createTestRecipe } from '../../test/createTestRecipe';
import { fillField, pressButton, pressControl } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { FinishCookingScreen } from './FinishCookingScreen';

const RECIPE = createTestRecipe({
  title: 'Carbonara',
  ingredients: [
    ['eggs', 2],
    ['pasta', 200, 'gram'],
  ],
});
const EGGS = { id: 'eggs', name: 'eggs', quantity: 6, unit: 'pcs' };
const LAST_EGGS = { ...EGGS, quantity: 3 };
const PASTA = { name: 'pasta', quantity: 1, unit: 'pack' };
const MEAL = { id: 'meal', date: getCalendarDate(Date.now(), 'UTC'), slot: 'dinner', recipeId: RECIPE.id };

const renderReview = (rows) =>
  renderScreen(FinishCookingScreen, {
    params: { recipeId: RECIPE.id, servings: 4, planEntryId: 'meal' },
    recipes: [RECIPE],
    rows,
  });
const enterEggsLeft = (text) => fillField('Eggs left, in pcs', text);

test('deducts the amounts scaled to the servings', async () => {
  const { listRows } = renderReview({ pantry: [EGGS] });

  await pressButton('Update pantry');

  expect(listRows('pantry')).toMatchObject([{ quantity: 2 }]);
});

test('deducts once after a double tap', async () => {
  const { listRows } = renderReview({ pantry: [EGGS] });

  await pressButton('Update pantry');
  await pressButton('Update pantry');

  expect(listRows('pantry')).toMatchObject([{ quantity: 2 }]);
});

test('keeps a restock that arrived during the review', async () => {
  const { listRows, addRow } = renderReview({ pantry: [EGGS] });
  addRow('pantry', { name: 'eggs', quantity: 12 });

  await pressButton('Update pantry');

  expect(listRows('pantry')).toMatchObject([{ quantity: 14 }]);
});

test('stores an edited amount left', async () => {
  const { listRows } = renderReview({ pantry: [EGGS] });
  await enterEggsLeft('4,5');

  await pressButton('Update pantry');

  expect(listRows('pantry')).toMatchObject([{ quantity: 4.5 }]);
});

test.each([
  ['7', 'You only had 6 pcs'],
  ['', "Enter what's left"],
  ['some', 'Enter a number, like 2 or 0.75'],
])('refuses "%s" as the amount left', async (text, expectedMessage) => {
  const { listRows } = renderReview({ pantry: [EGGS] });
  await enterEggsLeft(text);

  await pressButton('Update pantry');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listRows('pantry')).toMatchObject([{ quantity: 6 }]);
});

test('leaves an unchecked item as it is', async () => {
  const { listRows } = renderReview({ pantry: [EGGS] });
  await pressControl('checkbox', /^Eggs/);

  await pressButton('Update pantry');

  expect(listRows('pantry')).toMatchObject([{ quantity: 6 }]);
});

test('makes no guess for an item in an unconvertible unit', async () => {
  const { listRows } = renderReview({ pantry: [PASTA] });

  await pressButton('Update pantry');

  expect(listRows('pantry')).toMatchObject([{ quantity: 1 }]);
});

test('lets the user say what is left of an item in an unconvertible unit', async () => {
  const { listRows } = renderReview({ pantry: [PASTA] });
  await pressControl('radio', 'Half');

  await pressButton('Update pantry');

  expect(listRows('pantry')).toMatchObject([{ quantity: 0.5 }]);
});

test('deletes an emptied item only after confirmation', async () => {
  const { listRows } = renderReview({ pantry: [LAST_EGGS] });
  await pressButton('Update pantry');
  expect(listRows('pantry')).toMatchObject([{ quantity: 3 }]);

  await pressButton('Remove from pantry');

  expect(listRows('pantry')).toEqual([]);
});

test('keeps an emptied item at 0 on request', async () => {
  const { listRows } = renderReview({ pantry: [LAST_EGGS] });
  await pressButton('Update pantry');

  await pressButton('Keep at 0');

  expect(listRows('pantry')).toMatchObject([{ quantity: 0 }]);
});

test('puts an emptied item on the list on request', async () => {
  const { listRows } = renderReview({ pantry: [LAST_EGGS] });
  await pressButton('Update pantry');
  await pressControl('checkbox', 'Add eggs to your list');

  await pressButton('Remove from pantry');

  expect(listRows('list')).toMatchObject([{ name: 'eggs' }]);
});

test('marks the planned meal as cooked', async () => {
  const { listRows } = renderReview({ pantry: [EGGS], plan: [MEAL] });

  await pressButton('Finish without updating');

  expect(listRows('plan')).toMatchObject([{ cooked: true }]);
});

test('undoes the changes to the pantry, the list and the plan', async () => {
  const { listRows } = renderReview({ pantry: [LAST_EGGS], plan: [MEAL] });
  await pressButton('Update pantry');
  await pressControl('checkbox', 'Add eggs to your list');
  await pressButton('Remove from pantry');

  await pressButton('Undo');

  expect(['pantry', 'list', 'plan'].map(listRows)).toMatchObject([
    [{ quantity: 3 }],
    [],
    [{ cooked: false }],
  ]);
});

test('ends the session with its timers', async () => {
  const { cookingStore } = renderReview({});
  const timers = [{ id: '0/0', stepIndex: 0, durationMs: 1000, state: 'running', endsAt: Date.now() + 1000 }];
  cookingStore
    .getState()
    .saveSession({ recipeId: RECIPE.id, title: RECIPE.title, servings: 4, stepIndex: 0, timers });

  await pressButton('Done');

  expect(cookingStore.getState().sessions).toEqual([]);
});
