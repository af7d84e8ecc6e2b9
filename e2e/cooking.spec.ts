import type { Page } from '@playwright/test';
import { createRows, expect, openTab, readFakeDevice, test } from './support';
import { CREPE_PANTRY, finishSteps, openRecipe } from './support/recipes';

async function startCooking(page: Page, title: string) {
  await openRecipe(page, title);
  await page.getByRole('button', { name: 'Start cooking' }).click();
}

test('cooking a recipe shrinks the pantry', async ({ page, owner, openApp }) => {
  await createRows(owner, '/pantry', CREPE_PANTRY);
  await openApp(owner);
  await startCooking(page, 'Sweet crêpes');

  await finishSteps(page);
  await page.getByRole('button', { name: 'Update pantry' }).click();

  await openTab(page, 'Pantry');
  await expect(page.getByRole('button', { name: /Eggs.*3 pcs/ })).toBeVisible();
  await expect
    .poll(async () => (await owner.api.get('/pantry')).items)
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ name: 'Eggs', quantity: 3 }),
        expect.objectContaining({ name: 'Flour', quantity: 0.85 }),
        expect.objectContaining({ name: 'Milk', quantity: 0.625 }),
      ]),
    );
});

test('a timer survives a restart and notifies at its end', async ({ page, owner, openApp }) => {
  await page.clock.install();
  await openApp(owner, { notificationPermission: 'granted' });
  await startCooking(page, 'Margherita pizza');
  await page.getByRole('button', { name: 'Start timer' }).click();

  await page.clock.fastForward('04:00');
  await page.reload();
  await page.getByRole('button', { name: /^Continue cooking/ }).click();
  await expect(page.getByRole('timer')).toContainText(/3:[345]\d/);

  await page.clock.fastForward('04:00');
  await expect(page.getByRole('dialog', { name: "Time's up" })).toBeVisible();
  await expect
    .poll(async () => (await readFakeDevice(page)).deliveredNotifications)
    .toMatchObject([{ body: 'Margherita pizza, step 1' }]);

  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Start timer' })).toBeVisible();
});

test('a swipe changes the step', async ({ page, owner, openApp }) => {
  await openApp(owner);
  await startCooking(page, 'Margherita pizza');
  await page.getByText('Step 1 of 6').hover();

  await page.mouse.down();
  await page.mouse.move(20, 160, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText('Step 2 of 6').filter({ visible: true })).toBeVisible();
});
