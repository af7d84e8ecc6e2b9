import { clickButton, expect, fillField, test } from './support';
import { signUpWithHousehold } from './support/accounts';
import { openRecipe } from './support/recipes';

test('a new user stocks the pantry, finds a recipe and lists what it lacks', async ({ page, openApp }) => {
  await test.step('sign up and create a household', async () => {
    await signUpWithHousehold(await openApp());
  });

  await test.step('add eggs, flour and milk', async () => {
    for (const name of ['6 eggs', 'flour', 'milk']) {
      await clickButton(page, 'Add to pantry');
      await clickButton(page, /^Add item/);
      await fillField(page, 'Name', name);
      await clickButton(page, 'Save');
    }
    await expect(page.getByText(/^3 items/)).toBeVisible();
  });

  await test.step('see the match', async () => {
    await openRecipe(page, 'Sweet crêpes');
    await expect(page.getByText('75% match').filter({ visible: true })).toBeVisible();
    await expect(page.getByText(/^1 missing/)).toBeVisible();
  });

  await test.step('add sugar once', async () => {
    await clickButton(page, 'Add missing to list');
    await clickButton(page, 'Add missing to list');
    await clickButton(page, 'View');
    await expect(page.getByRole('checkbox')).toHaveCount(1);
    await expect(page.getByRole('checkbox')).toHaveAccessibleName(/^Sugar/);
  });
});
