import { FOODS } from '../../domain';
import { DEMO_OWNER } from '../../server/dev/demoLogins';
import {
  captureScreen,
  clickButton,
  createRows,
  expect,
  failRequests,
  getButton,
  logIn,
  openMoreRow,
  stallRequests,
  test,
} from '../support';
import { dragByTouch } from '../support/touch';

test.use({ hasTouch: true });

test('stocked pantry', async ({ page, openApp }) => {
  await openApp(await logIn(DEMO_OWNER));
  await expect(page.getByText(/^Use it up/)).toBeVisible();
  await captureScreen(page, 'pantry-reminder-offer');

  await clickButton(page, 'Dismiss');
  await captureScreen(page, 'pantry');

  await dragByTouch(getButton(page, /^Baby spinach/), { deltaX: -150 });
  await expect(getButton(page, 'Delete')).toBeVisible();
  await captureScreen(page, 'pantry-swipe');

  await page.getByRole('searchbox').fill('quince');
  await captureScreen(page, 'pantry-no-results');

  await clickButton(page, 'Add to pantry');
  await captureScreen(page, 'pantry-add-menu');
});

test('empty pantry and the basics', async ({ page, owner, openApp }) => {
  await openApp(owner);
  await expect(getButton(page, 'Start with the basics')).toBeVisible();
  await captureScreen(page, 'pantry-empty');

  await clickButton(page, 'Start with the basics');
  for (const name of ['Eggs', 'Milk', 'Butter', 'Onions', 'Garlic', 'Flour', 'Pasta']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'pantry-basics');
});

test('item form', async ({ page, owner, openApp }) => {
  await createRows(owner, '/pantry', [{ name: 'Tomatoes', quantity: 4, location: 'fridge' }]);
  await openApp(owner);
  await clickButton(page, /^Tomatoes/);
  await captureScreen(page, 'pantry-item-edit');

  await clickButton(page, 'Back');
  await clickButton(page, 'Add to pantry');
  await clickButton(page, /^Add item/);
  await page.getByRole('textbox', { name: 'Quantity' }).fill('0');
  await clickButton(page, 'Save');
  await captureScreen(page, 'pantry-item-invalid');

  await page.getByRole('textbox', { name: 'Name' }).fill('Tomato');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('2');
  await captureScreen(page, 'pantry-item-add');

  await clickButton(page, /^Category/);
  await captureScreen(page, 'pantry-item-category');

  await page.getByRole('radio', { name: 'Produce' }).click();
  await clickButton(page, 'Back');
  await captureScreen(page, 'pantry-item-discard');
});

test('scanned items', async ({ page, owner, openApp }) => {
  await openApp(owner, { cameraPermission: 'granted' });
  await clickButton(page, 'Scan a barcode');
  await clickButton(page, 'Known product');
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'pantry-item-scanned');

  await clickButton(page, 'Save and scan next');
  await clickButton(page, 'Unlisted product');
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'pantry-item-unlisted');
});

test('item deleted by another member', async ({ page, owner, member, openApp }) => {
  const [id] = await createRows(owner, '/pantry', [{ name: 'Milk', unit: 'l' }]);
  await openApp(owner);
  await clickButton(page, /^Milk/);
  await page.getByRole('radio', { name: '3 days' }).click();
  await member.api.put('/pantry', { mutationId: crypto.randomUUID(), operations: [{ type: 'delete', id }] });
  await expect(page.getByText('Someone deleted this item')).toBeVisible();
  await captureScreen(page, 'pantry-item-deleted');
});

test('long names, offline', async ({ page, context, owner, openApp }) => {
  await createRows(owner, '/pantry', [
    { name: "Grandma's slow-roasted tomato and red pepper sauce with basil", expiresOn: '2020-01-01' },
    { name: 'Basmati rice', quantity: 1_000_000, unit: 'g' },
  ]);
  await openApp(owner);
  await clickButton(page, 'Dismiss');
  await context.setOffline(true);
  await expect(page.getByRole('status').getByText('Offline')).toBeVisible();
  await captureScreen(page, 'pantry-offline');

  await page.getByRole('radio', { name: 'Freezer' }).click();
  await captureScreen(page, 'pantry-empty-location');
});

test('first load', async ({ page, owner, openApp }) => {
  await stallRequests(page, '**/changes*');
  await openApp(owner);
  await expect(page.getByLabel('Loading your pantry')).toBeVisible();
  await captureScreen(page, 'pantry-loading');

  await failRequests(page, '**/changes*');
  await page.reload();
  await expect(page.getByText("Couldn't load your pantry")).toBeVisible();
  await captureScreen(page, 'pantry-error');
});

test('reminders', async ({ page, openApp }) => {
  await openApp(await logIn(DEMO_OWNER), { notificationPermission: 'granted' });
  await clickButton(page, 'Turn on');
  await clickButton(page, 'Change');
  await captureScreen(page, 'reminders');
});

test('reminders turned off', async ({ page, owner, openApp }) => {
  await openMoreRow(await openApp(owner), 'Expiry reminders');
  await captureScreen(page, 'reminders-off');
});

test('reminders without permission', async ({ page, openApp }) => {
  await openApp(await logIn(DEMO_OWNER), { notificationPermission: 'denied' });
  await clickButton(page, 'Turn on');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'reminders-denied');
});

test('500 pantry items', async ({ page, owner, openApp }) => {
  await createRows(
    owner,
    '/pantry',
    FOODS.slice(0, 500).map(({ name }) => ({ name })),
  );
  await openApp(owner);
  await page.getByRole('searchbox').hover();
  await page.mouse.wheel(0, 6000);
  await captureScreen(page, 'pantry-500-rows');
});
