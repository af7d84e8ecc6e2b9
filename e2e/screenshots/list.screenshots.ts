import { randomUUID } from 'node:crypto';
import { FOODS } from '../../domain';
import { DEMO_OWNER } from '../../server/dev/demoLogins';
import {
  captureScreen,
  clickButton,
  createRows,
  expect,
  failRequests,
  fillField,
  logIn,
  openTab,
  stallRequests,
  test,
} from '../support';

test('list', async ({ page, openApp }) => {
  await openTab(await openApp(await logIn(DEMO_OWNER)), 'List');
  await expect(page.getByRole('checkbox', { name: 'Apples' })).toBeVisible();
  await captureScreen(page, 'list');

  await page.getByRole('textbox', { name: 'Add an item' }).fill('2 ch');
  await captureScreen(page, 'list-suggestions');
  await page.getByRole('textbox', { name: 'Add an item' }).fill('');

  await page.getByRole('button', { name: 'List options' }).click();
  await captureScreen(page, 'list-options');
  await page.getByRole('button', { name: 'Reorder categories' }).click();
  await captureScreen(page, 'list-categories');
});

test('empty list', async ({ page, owner, openApp }) => {
  await openTab(await openApp(owner), 'List');
  await expect(page.getByText('Nothing to buy')).toBeVisible();
  await captureScreen(page, 'list-empty');
});

test('list item from recipes', async ({ page, owner, openApp }) => {
  const recipeIds = ['shakshuka', 'spaghetti-pomodoro'];
  const items = [{ id: randomUUID(), name: 'Canned tomatoes', quantity: 1.2, unit: 'kg', recipeIds }];
  const operations = [{ type: 'contribute', source: 'plan', id: '2027-01-11', recipeIds, items }];
  await owner.api.put('/list', { mutationId: randomUUID(), operations });
  await openTab(await openApp(owner), 'List');
  await page.getByRole('button', { name: 'Edit Canned tomatoes' }).click();
  await captureScreen(page, 'list-edit');

  await fillField(page, 'Name', '');
  await fillField(page, 'Quantity', 'lots');
  await clickButton(page, 'Save');
  await captureScreen(page, 'list-edit-invalid');
});

test('offline list with long names', async ({ page, context, owner, member, openApp }) => {
  const frequentItems = ['Bananas', 'Coffee', 'Bananas', 'Coffee'].map((name) => ({ name }));
  const frequentIds = await createRows(owner, '/list', frequentItems);
  await owner.api.put('/list', {
    mutationId: randomUUID(),
    operations: frequentIds.map((id) => ({ type: 'delete', id })),
  });
  await createRows(member, '/list', [
    {
      name: 'Extra mature West Country farmhouse cheddar, the crumbly one',
      quantity: 1250,
      unit: 'g',
      source: 'voice',
    },
    { name: 'Lemons', quantity: 4 },
  ]);
  await openTab(await openApp(owner), 'List');
  await expect(page.getByRole('checkbox', { name: 'Lemons' })).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('checkbox', { name: 'Lemons' }).click();
  await captureScreen(page, 'list-offline');
});

test('list before the first sync', async ({ page, owner, openApp }) => {
  await stallRequests(page, '**/changes?*');
  await openTab(await openApp(owner), 'List');
  await captureScreen(page, 'list-loading');

  await failRequests(page, '**/changes?*');
  await page.reload();
  await openTab(page, 'List');
  await expect(page.getByText("Couldn't load your list")).toBeVisible();
  await captureScreen(page, 'list-error');
});

test('500 list items', async ({ page, owner, openApp }) => {
  const items = FOODS.slice(0, 500).map(({ name }, index) => ({ name, checked: index % 4 === 0 }));
  await createRows(owner, '/list', items);
  await openTab(await openApp(owner), 'List');
  await page.getByRole('checkbox').first().hover();
  await page.mouse.wheel(0, 6000);
  await captureScreen(page, 'list-500-rows');

  await page.setViewportSize({ width: 320, height: 568 });
  const subtitle = page.getByText(/^\d{3} to buy/);
  await expect.poll(() => subtitle.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

test('list with full storage', async ({ page, owner, openApp }) => {
  await createRows(owner, '/list', [{ name: 'Apples' }, { name: 'Milk' }]);
  await openTab(await openApp(owner), 'List');
  await page.getByRole('checkbox', { name: 'Apples' }).waitFor();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('QuotaExceededError');
    };
  });
  await page.getByRole('checkbox', { name: 'Apples' }).click();
  await page.getByText("Couldn't save on this phone").filter({ visible: true }).last().waitFor();
  await captureScreen(page, 'list-storage-full');
});
