import type { Page } from '@playwright/test';
import { FAKE_DEVICE_KEYS } from '../../dev/fakes/fakeDevice';
import { addDays, addWeeks, buildRecipeContent, getCalendarDate, getWeekStart } from '../../domain';
import {
  captureScreen,
  createRows,
  expect,
  failRequests,
  openTab,
  stallRequests,
  test,
  type TestMember,
} from '../support';

// The device's clock is set to a Tuesday, so that the pictures do not depend on the day of the run.
const MONDAY = addWeeks(getWeekStart(getCalendarDate(Date.now(), 'UTC')), 2);
const TUESDAY = addDays(MONDAY, 1);

const MEALS = [
  [-6, 'dinner', 'shakshuka'],
  [-4, 'lunch', 'squash-soup'],
  [0, 'lunch', 'squash-soup'],
  [0, 'dinner', 'spaghetti-pomodoro'],
  [1, 'dinner', 'shakshuka'],
  [2, 'breakfast', 'fluffy-pancakes'],
  [2, 'dinner', 'salmon-rice-bowl'],
  [4, 'dinner', 'margherita-pizza'],
  [5, 'breakfast', 'sweet-crepes'],
] as const;

async function createKitchen(owner: TestMember) {
  await createRows(owner, '/pantry', [
    { name: 'Spinach', quantity: 200, unit: 'g', expiresOn: addDays(TUESDAY, 2) },
    { name: 'Mushrooms', quantity: 250, unit: 'g', expiresOn: addDays(TUESDAY, 4) },
    ...['Eggs', 'Onions', 'Garlic', 'Lemons'].map((name) => ({ name, quantity: 6, unit: 'pcs' })),
    ...['Spaghetti', 'Rice', 'Butter', 'Parmesan', 'Flour'].map((name) => ({
      name,
      quantity: 500,
      unit: 'g',
    })),
  ]);
  await createRows(
    owner,
    '/plan',
    MEALS.map(([dayOffset, slot, recipeId]) => ({
      date: addDays(MONDAY, dayOffset),
      slot,
      recipeId,
      servings: 2,
      cooked: dayOffset <= 0,
    })),
  );
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

function storeToken(page: Page, { token }: TestMember) {
  return page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    FAKE_DEVICE_KEYS.token,
    token,
  ] as const);
}

async function closeSheet(page: Page) {
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.beforeEach(async ({ page, owner, openApp }) => {
  await createKitchen(owner);
  await page.clock.setSystemTime(`${TUESDAY}T12:00:00Z`);
  await openApp(owner);
  await openTab(page, 'Plan');
  await expect(page.getByRole('button', { name: 'Tuesday dinner: Shakshuka' })).toBeVisible();
});

test('weeks', async ({ page, context }) => {
  await captureScreen(page, 'plan');
  await pressButton(page, 'Next week');
  await captureScreen(page, 'plan-empty');
  await pressButton(page, 'Back to this week');
  await pressButton(page, 'Previous week');
  await captureScreen(page, 'plan-past');
  await pressButton(page, 'Tuesday dinner: Shakshuka');
  await captureScreen(page, 'plan-meal-past');
  await closeSheet(page);
  await pressButton(page, 'Previous week');
  await context.setOffline(true);
  await captureScreen(page, 'plan-past-empty-offline');
});

test('one meal', async ({ page }) => {
  await pressButton(page, 'Add Thursday dinner');
  await captureScreen(page, 'plan-picker');
  await page.getByRole('searchbox', { name: 'Search recipes' }).last().fill('xylophone');
  await captureScreen(page, 'plan-picker-no-results');
  await closeSheet(page);
  await pressButton(page, 'Tuesday dinner: Shakshuka');
  await captureScreen(page, 'plan-meal');
  await pressButton(page, /^Move$/);
  await page.getByRole('radio', { name: /^Wed/ }).click();
  await captureScreen(page, 'plan-move');
});

test('fill and shop', async ({ page }) => {
  await pressButton(page, 'Next week');
  await pressButton(page, 'Fill my week');
  await page.getByRole('radio', { name: 'Vegan' }).click();
  await page.getByRole('radio', { name: '20 min' }).click();
  await pressButton(page, 'Fill 7 meals');
  await captureScreen(page, 'plan-fill-too-few');
  await closeSheet(page);
  await pressButton(page, 'Fill my week');
  await pressButton(page, 'Fill 1 meal');
  await expect(page.getByText(/^No recipe fits/)).toBeVisible();
  await captureScreen(page, 'plan-fill-none');
  await closeSheet(page);

  await pressButton(page, 'Back to this week');
  await pressButton(page, 'Fill my week');
  await page.getByRole('radio', { name: 'Anything' }).click();
  await page.getByRole('radio', { name: '45 min' }).click();
  await page.getByRole('checkbox', { name: 'Lunch' }).click();
  await captureScreen(page, 'plan-fill-choices');
  await pressButton(page, 'Fill 9 meals');
  await captureScreen(page, 'plan-fill-result');
  await pressButton(page, 'Shop for this week');
  await captureScreen(page, 'plan-shopping-summary');
});

test('fill with one day left', async ({ page }) => {
  await page.clock.setSystemTime(`${addDays(MONDAY, 6)}T12:00:00Z`);
  await page.reload();
  await openTab(page, 'Plan');
  await pressButton(page, 'Fill my week');
  await expect(page.getByText('Only today is left of this week.')).toBeVisible();
  await captureScreen(page, 'plan-fill-last-day');
});

test('short shopping summaries', async ({ page, owner }) => {
  const nextMonday = addWeeks(MONDAY, 1);
  await createRows(owner, '/plan', [{ date: nextMonday, slot: 'dinner', recipeId: 'spaghetti-pomodoro' }]);
  await pressButton(page, 'Next week');
  await expect(page.getByRole('button', { name: 'Monday dinner: Spaghetti pomodoro' })).toBeVisible();
  await pressButton(page, 'Shop for this week');
  await captureScreen(page, 'plan-shopping-short');
  await closeSheet(page);

  await pressButton(page, 'Monday dinner: Spaghetti pomodoro');
  await pressButton(page, 'Mark as cooked');
  await pressButton(page, 'Shop for this week');
  await captureScreen(page, 'plan-shopping-nothing');
});

test('add to plan', async ({ page }) => {
  await pressButton(page, 'Tuesday dinner: Shakshuka');
  await pressButton(page, 'Open recipe');
  await pressButton(page, /plan$/i);
  await page.getByRole('radio', { name: /^Wed/ }).click();
  await captureScreen(page, 'plan-add');
});

test('picker before the library loads', async ({ owner, openSecondDevice }) => {
  const page = await openSecondDevice();
  await failRequests(page, '**/recipes');
  await storeToken(page, owner);
  await page.reload();
  await openTab(page, 'Plan');
  await pressButton(page, 'Add Sunday dinner');
  const picker = page.getByRole('dialog');
  await picker.getByText("Couldn't load recipes").waitFor();
  await captureScreen(page, 'plan-picker-error');

  await stallRequests(page, '**/recipes');
  await picker.getByRole('button', { name: 'Try again' }).click();
  await expect(picker.getByLabel('Loading recipes')).toBeVisible();
  await captureScreen(page, 'plan-picker-loading');
});

test('first load', async ({ owner, openSecondDevice }) => {
  const page = await openSecondDevice();
  await stallRequests(page, '**/changes*');
  await storeToken(page, owner);
  await page.reload();
  await openTab(page, 'Plan');
  await captureScreen(page, 'plan-loading');
  await page.context().setOffline(true);
  await expect(page.getByText("Couldn't load your plan")).toBeVisible();
  await captureScreen(page, 'plan-error');
});

test('a meal with a long title, offline', async ({ page, context, owner }) => {
  const title = "Grandmother's slow roasted Sunday shoulder of lamb with herbs";
  const content = buildRecipeContent({ title, ingredientLines: ['2 kg lamb'], steps: ['Roast the lamb.'] });
  const [recipeId] = await createRows(owner, '/own-recipes', [content]);
  await createRows(owner, '/plan', [{ date: MONDAY, slot: 'breakfast', recipeId }]);
  await expect(page.getByRole('button', { name: title })).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'plan-long-offline');
  await pressButton(page, title);
  await captureScreen(page, 'plan-meal-long');
});
