import type { Page } from '@playwright/test';
import { createRows, expect, openTab, test } from './support';
import { CREPE_PANTRY, openRecipe, searchRecipes } from './support/recipes';

const addMissingToList = (page: Page) => page.getByRole('button', { name: 'Add missing to list' }).click();

test('acceptance 5: recipe match', async ({ page, owner, openApp }) => {
  await createRows(owner, '/pantry', CREPE_PANTRY);
  await openApp(owner);

  await openRecipe(page, 'Sweet crêpes');

  await expect(page.getByText('75% match').filter({ visible: true })).toBeVisible();
  await expect(page.getByText(/^1 missing/)).toBeVisible();
});

test('acceptance 6: missing to list', async ({ page, owner, openApp }) => {
  await createRows(owner, '/pantry', CREPE_PANTRY);
  await openApp(owner);
  await openRecipe(page, 'Sweet crêpes');

  await addMissingToList(page);
  await expect(page.getByText('Sugar added to your list')).toBeVisible();
  await addMissingToList(page);
  await expect(page.getByText('Already on your list')).toBeVisible();
  await page.getByRole('button', { name: 'View', exact: true }).click();

  await expect(page.getByRole('checkbox', { name: /Sugar/ })).toHaveCount(1);
  await expect.poll(async () => (await owner.api.get('/list')).items).toMatchObject([{ name: 'Sugar' }]);
});

test('searches the cached library while offline, despite a typo', async ({
  page,
  context,
  owner,
  openApp,
}) => {
  await openApp(owner);
  await openTab(page, 'Recipes');
  await expect(page.getByRole('heading', { name: 'All recipes' })).toBeVisible();
  await context.setOffline(true);

  await searchRecipes(page, 'shakshoka');

  await expect(page.getByRole('button', { name: /^Shakshuka/ })).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
});

test('shares a saved recipe with the household', async ({
  page,
  owner,
  member,
  openApp,
  openSecondDevice,
}) => {
  await openApp(owner);
  await openRecipe(page, 'Shakshuka');

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  const memberPage = await openSecondDevice(member);
  await openTab(memberPage, 'Recipes');
  await memberPage.getByRole('button', { name: 'Saved recipes' }).click();
  await expect(memberPage.getByRole('button', { name: /^Shakshuka/ })).toBeVisible();
});

test('keeps the scroll position while a recipe is open', async ({ page, owner, openApp }) => {
  await openApp(owner);
  await openTab(page, 'Recipes');
  await page.getByRole('heading', { name: 'All recipes' }).hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByRole('heading', { name: 'All recipes' })).not.toBeInViewport();

  await page
    .getByRole('button', { name: /missing/ })
    .nth(4)
    .click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Recipes', exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'All recipes' })).not.toBeInViewport();
});

test('has the library offline although no recipe was opened before', async ({
  page,
  context,
  owner,
  openApp,
}) => {
  const libraryResponse = page.waitForResponse(
    (response) => response.url().endsWith('/recipes') && response.request().method() === 'GET',
  );
  await openApp(owner);
  await (await libraryResponse).finished();
  await context.setOffline(true);

  await openTab(page, 'Recipes');

  await expect(page.getByRole('heading', { name: 'All recipes' })).toBeVisible();
});

test('keeps the search field focused when typing returns a scrolled list to the top', async ({
  page,
  owner,
  openApp,
}) => {
  await openTab(await openApp(owner), 'Recipes');
  const heading = page.getByRole('heading', { name: 'All recipes' });
  await heading.hover();
  await page.mouse.wheel(0, 2000);
  await expect(heading).not.toBeInViewport();

  const searchField = page.getByRole('searchbox', { name: 'Search recipes or ingredients' });
  await searchField.pressSequentially('eggs', { delay: 100 });

  await expect(searchField).toHaveValue('eggs');
});
