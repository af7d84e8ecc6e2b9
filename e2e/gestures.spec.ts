import type { Page } from '@playwright/test';
import { FOODS } from '../domain';
import { clickButton, createRows, expect, getButton, getField, openTab, test } from './support';
import { dragByTouch } from './support/touch';

test.use({ hasTouch: true });

const getSheet = (page: Page) => page.getByRole('dialog');
const getSheetTitle = (page: Page) => getSheet(page).getByRole('heading').first();

test.describe('a short sheet', () => {
  test.beforeEach(async ({ page, owner, openApp }) => {
    await openApp(owner);
    await clickButton(page, 'Add to pantry');
  });

  test('closes when its title is dragged down', async ({ page }) => {
    await dragByTouch(getSheetTitle(page), { deltaY: 200 });

    await expect(getSheet(page)).toBeHidden();
  });

  test('rises again after a short drag', async ({ page }) => {
    await dragByTouch(getSheetTitle(page), { deltaY: 70 });

    await expect(getButton(page, /^Scan receipt/)).toBeInViewport({ ratio: 1 });
  });

  test('closes on a tap on the backdrop', async ({ page }) => {
    // The backdrop ignores taps while one could be the second half of a double tap.
    await expect(async () => {
      await page.touchscreen.tap(195, 200);
      await expect(getSheet(page)).toBeHidden({ timeout: 1000 });
    }).toPass();
  });
});

test.describe('a sheet that overflows', () => {
  const getCategory = (page: Page, name: string) => getSheet(page).getByText(name, { exact: true });

  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page, owner, openApp }) => {
    await openTab(await openApp(owner), 'List');
    await clickButton(page, 'List options');
    await clickButton(page, /^Reorder categories/);
    await dragByTouch(getCategory(page, 'Cans & jars'), { deltaY: -200 });
  });

  test('scrolls under its title', async ({ page }) => {
    await expect(getCategory(page, 'Produce')).not.toBeInViewport();
    await expect(getSheetTitle(page)).toBeInViewport({ ratio: 1 });
  });

  test('stays open when its content is scrolled back', async ({ page }) => {
    await dragByTouch(getCategory(page, 'Cans & jars'), { deltaY: 250 });

    await expect(getCategory(page, 'Produce')).toBeInViewport();
  });
});

test('a form sheet keeps Save in reach in a short window', async ({ page, owner, openApp }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await createRows(owner, '/list', [{ name: 'Eggs' }]);
  await openTab(await openApp(owner), 'List');

  await clickButton(page, 'Edit Eggs');

  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test.describe('a full-height sheet', () => {
  const getRecipeRows = (page: Page) => getSheet(page).getByRole('button', { name: /\d min/ });

  test.beforeEach(async ({ page, owner, openApp }) => {
    await openTab(await openApp(owner), 'Plan');
    await clickButton(page, 'Next week');
    await clickButton(page, 'Add Monday dinner');
  });

  test('scrolls its list', async ({ page }) => {
    const firstRowName = await getRecipeRows(page).first().innerText();

    await dragByTouch(getRecipeRows(page).nth(5), { deltaY: -300 });

    await expect(getSheet(page).getByText(firstRowName.split('\n')[0]!)).not.toBeInViewport();
    await expect(getSheetTitle(page)).toBeInViewport({ ratio: 1 });
  });

  test('closes when its title is dragged down', async ({ page }) => {
    await dragByTouch(getSheetTitle(page), { deltaY: 300 });

    await expect(getSheet(page)).toBeHidden();
  });
});

test.describe('a pantry row', () => {
  test.beforeEach(async ({ page, owner, openApp }) => {
    await createRows(owner, '/pantry', [{ name: 'Eggs' }, { name: 'Rice' }]);
    await openApp(owner);
    await dragByTouch(getButton(page, /^Eggs/), { deltaX: -150 });
  });

  test('opens the item form from Edit', async ({ page }) => {
    await getButton(page, 'Edit').tap();

    await expect(getField(page, 'Name')).toHaveValue('Eggs');
  });

  test('adds its item to the list', async ({ page, owner }) => {
    await getButton(page, 'Add to list').tap();

    await expect.poll(async () => (await owner.api.get('/list')).items).toMatchObject([{ name: 'Eggs' }]);
  });

  test('closes on a tap, without opening the item form', async ({ page }) => {
    await getButton(page, /^Eggs/).tap({ position: { x: 300, y: 30 } });

    await expect(getButton(page, 'Delete')).toBeHidden();
    await expect(getButton(page, /^Eggs/)).toBeInViewport({ ratio: 1 });
  });

  test('closes when another row is swiped', async ({ page }) => {
    await dragByTouch(getButton(page, /^Rice/), { deltaX: -150 });

    await expect(getButton(page, /^Eggs/)).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Delete')).toHaveCount(1);
  });
});

test('pantry results scroll straight after a search', async ({ page, owner, openApp }) => {
  const items = FOODS.slice(0, 60).map(({ name }) => ({ name: `Aged ${name}`, location: 'fridge' }));
  await createRows(owner, '/pantry', items);
  await openApp(owner);
  const rows = getButton(page, /^Aged/);

  await page.getByRole('searchbox').fill('aged');
  const firstRowName = (await rows.first().innerText()).split('\n')[0]!;
  await dragByTouch(rows.nth(5), { deltaY: -350 });

  await expect(page.getByText(firstRowName, { exact: true })).not.toBeInViewport();
});
