import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { addDays, addWeeks, buildRecipeContent, getCalendarDate, getWeekStart } from '../domain';
import { createRows, expect, openTab, test, type TestMember } from './support';

const NEXT_MONDAY = addWeeks(getWeekStart(getCalendarDate(Date.now())), 1);

async function createRecipe(owner: TestMember, title: string, ingredientLines: string[]): Promise<string> {
  const id = randomUUID();
  const fields = buildRecipeContent({ title, ingredientLines, steps: ['Bake.'], servings: 4 });
  await owner.api.put('/own-recipes', {
    mutationId: randomUUID(),
    operations: [{ type: 'create', id, fields }],
  });
  return id;
}

async function planButterRecipes(owner: TestMember) {
  const shortbreadId = await createRecipe(owner, 'Shortbread', ['200 g butter']);
  const briocheId = await createRecipe(owner, 'Brioche', ['300 g butter']);
  await createRows(owner, '/plan', [
    { date: NEXT_MONDAY, slot: 'lunch', recipeId: shortbreadId, servings: 4 },
    { date: addDays(NEXT_MONDAY, 1), slot: 'breakfast', recipeId: briocheId, servings: 4 },
  ]);
}

async function openNextWeek(page: Page) {
  await openTab(page, 'Plan');
  await page.getByRole('button', { name: 'Next week' }).click();
}

async function readList(owner: TestMember) {
  return (await owner.api.get('/list')).items;
}

const BUTTER_ROWS = [{ name: 'Butter', quantity: 500, unit: 'g' }];

test('acceptance 7: weekly shopping', async ({ page, owner, openApp }) => {
  await planButterRecipes(owner);
  await openApp(owner);
  await openNextWeek(page);

  await page.getByRole('button', { name: 'Shop for this week' }).click();
  await page.getByRole('button', { name: 'View list' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('checkbox', { name: /Butter/ })).toHaveCount(1);
  await expect(page.getByText('500 g')).toBeVisible();
  await expect.poll(() => readList(owner)).toMatchObject(BUTTER_ROWS);
});

test('two members who shop for the same week, one offline, get one row', async ({
  page,
  context,
  owner,
  member,
  openApp,
  openSecondDevice,
}) => {
  await planButterRecipes(owner);
  await openApp(owner);
  const otherPage = await openSecondDevice(member);
  await openNextWeek(page);
  await openNextWeek(otherPage);
  await expect(page.getByRole('button', { name: 'Monday lunch: Shortbread' })).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Shop for this week' }).click();
  await otherPage.getByRole('button', { name: 'Shop for this week' }).click();
  await expect.poll(() => readList(owner)).toMatchObject(BUTTER_ROWS);
  const flush = page.waitForResponse((response) => response.request().method() === 'PUT' && response.ok());
  await context.setOffline(false);
  await flush;

  expect(await readList(owner)).toMatchObject(BUTTER_ROWS);
});

test('three taps plan the week and put its ingredients on the list', async ({ page, owner, openApp }) => {
  await openApp(owner);
  await openNextWeek(page);

  await page.getByRole('button', { name: 'Fill my week' }).click();
  await page.getByRole('button', { name: 'Fill 7 meals' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Shop for this week' }).click();

  const heading = await page.getByRole('heading', { name: /^\d+ items to buy$/ }).innerText();
  await expect.poll(async () => `${(await readList(owner)).length} items to buy`).toBe(heading);
  const { plan } = await owner.api.get('/changes?since=0');
  expect(new Set(plan.map(({ recipeId }: { recipeId: string }) => recipeId)).size).toBe(7);
});

test('a long press removes a meal, and Undo restores it', async ({ page, owner, openApp }) => {
  await planButterRecipes(owner);
  await openApp(owner);
  await openNextWeek(page);
  const meal = page.getByRole('button', { name: 'Monday lunch: Shortbread' });

  await meal.click({ delay: 800 });
  await expect(page.getByRole('button', { name: 'Add Monday lunch' })).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(meal).toBeVisible();
});
