// The captures that scripts/composeReadmeImage.ts places side by side.
import { addDays, addWeeks, getCalendarDate, getWeekStart, parseItemText } from '../../domain';
import { captureScreen, createRows, expect, test, type TestMember } from '../support';
import { openRecipe } from '../support/recipes';

// The device's clock is set to a Tuesday, so that the pictures do not depend on the day of the run.
const MONDAY = addWeeks(getWeekStart(getCalendarDate(Date.now(), 'UTC')), 2);
const TUESDAY = addDays(MONDAY, 1);

const FRIDGE_ITEMS = [
  ['6 Tomatoes', 1],
  ['200 g Baby spinach', 2],
  ['1.5 l Whole milk', 4],
  ['250 g Mushrooms', 5],
  ['500 g Greek yogurt', 8],
  ['10 Eggs', 16],
  ['3 Lemons', 12],
  ['2 Red bell peppers', 7],
  ['120 g Parmesan', 45],
  ['250 g Butter', 40],
] as const;

const CUPBOARD_ITEMS = [
  '500 g Spaghetti',
  '800 g Canned tomatoes',
  '5 Onions',
  '2 Garlic',
  '1 pack Basil',
  '1 pack Ground cumin',
  '1 pack Paprika',
  '1 pack Parsley',
  '1.5 kg Flour',
  '750 ml Olive oil',
];

/** Recipe ids for breakfast, lunch and dinner, from Monday. */
const WEEK = [
  [null, 'squash-soup', 'spaghetti-pomodoro'],
  ['avocado-toast', null, 'shakshuka'],
  ['overnight-oats', 'minestrone', 'salmon-rice-bowl'],
  [null, 'tomato-bread', 'egg-fried-rice'],
  ['french-toast', null, 'margherita-pizza'],
  ['fluffy-pancakes', 'tomato-soup', 'moussaka'],
  ['sweet-crepes', null, 'bibimbap'],
];

function toItemFields(text: string) {
  const { name, quantity, unit } = parseItemText(text);
  return { name, quantity, unit };
}

async function createKitchen(owner: TestMember, member: TestMember) {
  await createRows(owner, '/pantry', [
    ...FRIDGE_ITEMS.map(([text, daysLeft]) => ({
      ...toItemFields(text),
      location: 'fridge',
      expiresOn: addDays(TUESDAY, daysLeft),
    })),
    ...CUPBOARD_ITEMS.map((text) => ({ ...toItemFields(text), location: 'pantry' })),
  ]);
  await createRows(owner, '/list', [
    ...['2 Avocados', '250 g Blueberries', '250 g Mozzarella'].map(toItemFields),
    ...['1 Cucumber', '100 g Feta'].map((text) => ({ ...toItemFields(text), checked: true })),
  ]);
  await createRows(member, '/list', [
    ...['6 Apples', '1 Sourdough', '4 Bagels'].map(toItemFields),
    { name: 'Oat milk', source: 'voice' },
  ]);
  const meals = WEEK.flatMap((recipeIds, dayIndex) =>
    ['breakfast', 'lunch', 'dinner'].map((slot, slotIndex) => ({
      date: addDays(MONDAY, dayIndex),
      slot,
      recipeId: recipeIds[slotIndex],
    })),
  );
  await createRows(
    owner,
    '/plan',
    meals.filter(({ recipeId }) => recipeId),
  );
}

test.use({ locale: 'en-GB' });

test('README screens', async ({ page, owner, member, openApp }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  await createKitchen(owner, member);
  await page.clock.setSystemTime(`${TUESDAY}T12:00:00Z`);
  await openApp(owner, { notificationPermission: 'granted' });
  await pressButton('Dismiss');
  await expect(page.getByRole('button', { name: /^Use it up ./ })).toBeVisible();
  await captureScreen(page, 'readme-pantry');

  for (const name of ['Recipes', 'Plan', 'List']) {
    await page.getByRole('tab', { name }).click();
    await captureScreen(page, `readme-${name.toLowerCase()}`);
  }

  await openRecipe(page, 'Margherita pizza');
  await pressButton('Start cooking');
  await pressButton('All ingredients and steps');
  await pressButton(/^Step 5/);
  await pressButton('Start timer');
  await captureScreen(page, 'readme-cooking');
});
