import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestRecipe } from '../../test/createTestRecipe';
import { throwNetworkError } from '../../test/fakeApi';
import { pressButton, pressControl } from '../../test/interactions';
import { renderScreen, TEST_HOUSEHOLD } from '../../test/renderScreen';
import { PlanScreen } from './PlanScreen';

const FRIDAY = '2027-06-11';
const SATURDAY = '2027-06-12';
const SUNDAY = '2027-06-13';

const PIE = createTestRecipe({
  title: 'Spinach pie',
  ingredients: [
    ['spinach', 200, 'gram'],
    ['butter', 200, 'gram'],
  ],
});
const RISOTTO = createTestRecipe({ title: 'Risotto', ingredients: [['butter', 300, 'gram']] });
const SOUP = createTestRecipe({ title: 'Soup', ingredients: ['leeks', 'potatoes'] });
const STEW = createTestRecipe({ title: 'Stew', ingredients: ['beef', 'carrots', 'celery'] });
const RECIPES = [PIE, RISOTTO, SOUP, STEW];
const FRIDAY_PIE = { id: 'entry', date: FRIDAY, slot: 'dinner', recipeId: PIE.id, servings: 2 };
const SATURDAY_RISOTTO = { date: SATURDAY, slot: 'dinner', recipeId: RISOTTO.id, servings: 2 };

const renderPlan = (rows = {}, options = {}) =>
  renderScreen(PlanScreen, { recipes: RECIPES, rows, ...options });

/** Renders the `plan` rows and advances the clock to the following week. */
async function renderFollowingWeek(plan) {
  const view = renderPlan({ plan });
  jest.setSystemTime(new Date('2027-06-14T12:00:00Z'));
  await screen.findByText('14 – 20 June', {}, { timeout: 60_000, interval: 30_000 });
  return view;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(`${FRIDAY}T12:00:00Z`) }));
afterEach(() => jest.useRealTimers());

describe('weeks', () => {
  test('invites planning when the week is empty', () => {
    renderPlan();
    expect(screen.getByText('Plan your week')).toBeOnTheScreen();
  });

  test('shows a skeleton before the first sync', () => {
    renderPlan({}, { household: null });
    expect(screen.getByLabelText('Loading your plan')).toBeOnTheScreen();
  });

  test('offers a retry when the first sync fails', () => {
    renderPlan({}, { household: null, isOnline: false });
    expect(screen.getByText("Couldn't load your plan")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('keeps the picker open while the library loads again after a failure', async () => {
    const getRecipes = jest.fn(() => new Promise(() => {})).mockImplementationOnce(throwNetworkError);
    renderPlan({}, { recipes: null, api: { 'GET /recipes': getRecipes } });
    fireEvent.press(await screen.findByRole('button', { name: 'Add Sunday dinner' }));
    expect(await screen.findByLabelText('Loading recipes')).toBeOnTheScreen();
  });

  test('opens the next week', async () => {
    renderPlan();
    await pressButton('Next week');
    expect(screen.getByText('14 – 20 June')).toBeOnTheScreen();
  });

  test('returns to this week', async () => {
    renderPlan();
    await pressButton('Next week');
    await pressButton('Back to this week');
    expect(screen.getByText('7 – 13 June')).toBeOnTheScreen();
  });

  test("keeps the week editable on the household's Sunday evening, when it is Monday in UTC", () => {
    jest.setSystemTime(new Date('2027-06-14T02:00:00Z'));
    renderPlan({}, { household: { ...TEST_HOUSEHOLD, timeZone: 'America/Los_Angeles' } });
    expect(screen.getByRole('heading', { name: 'Sunday 13' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add Sunday dinner' })).toBeOnTheScreen();
  });

  test('offers no edits in a past week', async () => {
    await renderFollowingWeek([FRIDAY_PIE]);
    await pressButton('Previous week');
    await pressButton('Friday dinner: Spinach pie');
    await screen.findByRole('button', { name: 'Open recipe' });
    expect(screen.queryAllByRole('button', { name: /^(Add|Remove|Fill|Shop|Move|Swap|Mark)/ })).toEqual([]);
  });

  test('copies last week', async () => {
    const { listRows } = await renderFollowingWeek([FRIDAY_PIE]);
    await pressButton('Copy last week');
    expect(listRows('plan')).toMatchObject([{ date: FRIDAY }, { date: '2027-06-18', recipeId: PIE.id }]);
  });
});

describe('picker', () => {
  test("plans the picked recipe with the household's size as servings", async () => {
    const { listRows } = renderPlan();
    await pressButton('Add Saturday dinner');
    await pressButton(/Risotto/);
    expect(listRows('plan')).toMatchObject([SATURDAY_RISOTTO]);
  });

  test('lists saved recipes first', async () => {
    renderPlan({ savedRecipes: [{ id: STEW.id }] });
    await pressButton('Add Saturday dinner');
    expect((await screen.findAllByText(/^(Stew|Soup|Risotto)$/))[0]).toHaveTextContent('Stew');
  });

  test('searches by ingredient', async () => {
    renderPlan();
    await pressButton('Add Saturday dinner');
    fireEvent.changeText(await screen.findByLabelText('Search recipes'), 'leek');
    await waitFor(() => expect(screen.queryByText('Stew')).toBeNull());
    expect(screen.getByText('Soup')).toBeOnTheScreen();
  });
});

describe('a planned meal', () => {
  async function openMeal(plan = [FRIDAY_PIE]) {
    const view = renderPlan({ plan });
    await pressButton('Friday dinner: Spinach pie');
    return view;
  }

  test('is removed by a long press', () => {
    const { listRows } = renderPlan({ plan: [FRIDAY_PIE] });
    fireEvent(screen.getByRole('button', { name: 'Friday dinner: Spinach pie' }), 'longPress');
    expect(listRows('plan')).toEqual([]);
  });

  test('is restored by Undo after removal', async () => {
    const { listRows } = await openMeal();
    await pressButton('Remove');
    await pressButton('Undo');
    expect(listRows('plan')).toMatchObject([FRIDAY_PIE]);
  });

  test('starts cooking with the planned servings', async () => {
    const { navigations } = await openMeal();
    await pressButton('Increase servings');
    await pressButton('Start cooking');
    expect(navigations).toMatchObject([
      { name: 'Cooking', params: { recipeId: PIE.id, servings: 3, planEntryId: 'entry' } },
    ]);
  });

  test('keeps its servings when the recipe is swapped', async () => {
    const { listRows } = await openMeal([{ ...FRIDAY_PIE, servings: 6 }]);
    await pressButton('Swap recipe');
    await pressButton(/Soup/);
    expect(listRows('plan')).toMatchObject([{ recipeId: SOUP.id, servings: 6 }]);
  });

  test('trades slots with the meal that it is moved onto', async () => {
    await openMeal([FRIDAY_PIE, SATURDAY_RISOTTO]);
    await pressButton('Move');
    await pressControl('radio', /^Sat 12/);
    await pressButton('Move to Saturday dinner');
    expect(await screen.findByRole('button', { name: 'Friday dinner: Risotto' })).toBeOnTheScreen();
  });

  test('is marked as cooked', async () => {
    await openMeal();
    await pressButton('Mark as cooked');
    expect(
      await screen.findByRole('button', { name: 'Friday dinner: Spinach pie, cooked' }),
    ).toBeOnTheScreen();
  });
});

describe('Fill my week', () => {
  async function fillDinners(rows = {}, options = {}, label = 'Fill 3 meals') {
    const view = renderPlan(rows, options);
    await pressButton('Fill my week');
    await pressButton(label);
    return view;
  }

  test('fills the dinners from today on, offline too', async () => {
    const { listRows } = await fillDinners({}, { isOnline: false });
    expect(listRows('plan').map(({ date }) => date)).toEqual([FRIDAY, SATURDAY, SUNDAY]);
  });

  test('says why it picked a meal', async () => {
    await fillDinners({ pantry: [{ name: 'Spinach', quantity: 200, unit: 'g', expiresOn: FRIDAY }] });
    expect(await screen.findByText('Uses your spinach')).toBeOnTheScreen();
  });

  test('swaps one meal with a tap', async () => {
    const { listRows } = await fillDinners();
    await pressButton('Swap Sunday dinner');
    expect(listRows('plan').find(({ date }) => date === SUNDAY).recipeId).toBe(STEW.id);
  });

  test('undoes the fill, including a swap, and keeps the earlier meals', async () => {
    const { listRows } = await fillDinners({ plan: [FRIDAY_PIE] }, {}, 'Fill 2 meals');
    await pressButton('Swap Sunday dinner');
    await pressButton('Undo');
    expect(listRows('plan')).toMatchObject([FRIDAY_PIE]);
  });

  test('says when too few recipes fit', async () => {
    await fillDinners({}, { recipes: [PIE] });
    expect(await screen.findByText('2 meals left empty')).toBeOnTheScreen();
  });

  test('says when no recipe fits', async () => {
    await fillDinners({}, { recipes: [{ ...PIE, mealTypes: ['dessert'] }] });
    expect(await screen.findByText(/^No recipe fits these choices/)).toBeOnTheScreen();
  });

  test('remembers the choices after a restart', async () => {
    const { adapters, unmount } = renderPlan();
    await pressButton('Fill my week');
    await pressControl('radio', 'Vegan');
    unmount();

    renderPlan({}, { adapters });
    await pressButton('Fill my week');
    expect(await screen.findByRole('radio', { name: 'Vegan' })).toBeChecked();
  });
});

describe('Shop for this week', () => {
  async function shopForWeek(pantry = []) {
    const view = renderPlan({ plan: [FRIDAY_PIE, SATURDAY_RISOTTO], pantry });
    await pressButton('Shop for this week');
    return view;
  }

  test('shows the summed amounts', async () => {
    await shopForWeek();
    expect(await screen.findByText('500 g')).toBeOnTheScreen();
  });

  test('is reverted by Undo', async () => {
    const { listRows } = await shopForWeek();
    await pressButton('Undo');
    expect(listRows('list')).toEqual([]);
  });

  test('leads to the list', async () => {
    const { navigations } = await shopForWeek();
    await pressButton('View list');
    expect(navigations).toMatchObject([{ name: 'Tabs', params: { screen: 'List' } }]);
  });

  test('says when the pantry covers the week', async () => {
    await shopForWeek(['spinach', 'butter'].map((name) => ({ name, quantity: 1, unit: 'kg' })));
    expect(await screen.findByText('Nothing more to buy')).toBeOnTheScreen();
  });
});
