import { screen } from '@testing-library/react-native';
import { createTestRecipe } from '../../test/createTestRecipe';
import { pressButton, pressControl } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { AddToPlanSheet } from './AddToPlanSheet';

const FRIDAY = '2027-06-11';
const SATURDAY = '2027-06-12';
const PIE = createTestRecipe({ title: 'Spinach pie' });
const SOUP = createTestRecipe({ title: 'Soup' });

function renderSheet(props = {}) {
  const Screen = () => <AddToPlanSheet recipe={SOUP} isOpen onClose={() => {}} {...props} />;
  const plan = [{ date: FRIDAY, slot: 'dinner', recipeId: PIE.id, servings: 2 }];
  return renderScreen(Screen, { recipes: [PIE, SOUP], rows: { plan } });
}

beforeEach(() => jest.useFakeTimers({ now: new Date(`${FRIDAY}T12:00:00Z`) }));
afterEach(() => jest.useRealTimers());

test('proposes the first free slot', async () => {
  const { listRows } = renderSheet();
  await pressButton('Add to Saturday dinner');
  expect(listRows('plan')[1]).toMatchObject({ date: SATURDAY, recipeId: SOUP.id, servings: 2 });
});

test('names the meal that it would replace', async () => {
  renderSheet();
  await pressControl('radio', /^Fri 11/);
  expect(screen.getByText('Replaces Spinach pie')).toBeOnTheScreen();
});

test('plans for next week', async () => {
  const { listRows } = renderSheet();
  await pressControl('radio', 'Next week');
  await pressButton('Add to Saturday dinner');
  expect(listRows('plan')[1].date).toBe('2027-06-19');
});

test('caps the servings at 20', async () => {
  const { listRows } = renderSheet({ servings: 48 });
  await pressButton('Add to Saturday dinner');
  expect(listRows('plan')[1].servings).toBe(20);
});
