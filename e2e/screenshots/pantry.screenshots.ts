import type { Page } from '@playwright/test';
import { FOODS } from '../../domain';
import { DEMO_OWNER } from '../../server/dev/demoLogins';
import { captureScreen, createRows, expect, logIn, test } from '../support';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('stocked pantry', async ({ page, openApp }) => {
  await openApp(await logIn(DEMO_OWNER));
  await expect(page.getByText(/^Use it up/)).toBeVisible();
  await captureScreen(page, 'pantry-reminder-offer');

  await getButton(page, 'Dismiss').click();
  await captureScreen(page, 'pantry');

  await page.mouse.move(360, 480);
  await page.mouse.down();
  await page.mouse.move(80, 480, { steps: 12 });
  await page.mouse.up();
  await captureScreen(page, 'pantry-swipe');

  await page.getByRole('searchbox').fill('quince');
  await captureScreen(page, 'pantry-no-results');

  await getButton(page, 'Add to pantry').click();
  await captureScreen(page, 'pantry-add-menu');
});

test('empty pantry and the basics', async ({ page, owner, openApp }) => {
  await openApp(owner);
  await expect(getButton(page, 'Start with the basics')).toBeVisible();
  await captureScreen(page, 'pantry-empty');

  await getButton(page, 'Start with the basics').click();
  for (const name of ['Eggs', 'Milk', 'Butter', 'Onions', 'Garlic', 'Flour', 'Pasta']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'pantry-basics');
});

test('item form', async ({ page, owner, openApp }) => {
  await createRows(owner, '/pantry', [{ name: 'Tomatoes', quantity: 4, location: 'fridge' }]);
  await openApp(owner);
  await getButton(page, /^Tomatoes/).click();
  await captureScreen(page, 'pantry-item-edit');

  await getButton(page, 'Back').click();
  await getButton(page, 'Add to pantry').click();
  await getButton(page, /^Add item/).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('0');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'pantry-item-invalid');

  await page.getByRole('textbox', { name: 'Name' }).fill('Tomato');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('2');
  await captureScreen(page, 'pantry-item-add');

  await getButton(page, /^Category/).click();
  await captureScreen(page, 'pantry-item-category');

  await page.getByRole('radio', { name: 'Produce' }).click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'pantry-item-discard');
});

test('scanned items', async ({ page, owner, openApp }) => {
  await openApp(owner, { cameraPermission: 'granted' });
  await getButton(page, 'Scan a barcode').click();
  await getButton(page, 'Known product').click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'pantry-item-scanned');

  await getButton(page, 'Save and scan next').click();
  await getButton(page, 'Unlisted product').click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'pantry-item-unlisted');
});

test('item deleted by another member', async ({ page, owner, member, openApp }) => {
  const [id] = await createRows(owner, '/pantry', [{ name: 'Milk', unit: 'l' }]);
  await openApp(owner);
  await getButton(page, /^Milk/).click();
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
  await getButton(page, 'Dismiss').click();
  await context.setOffline(true);
  await expect(page.getByText('Offline')).toBeVisible();
  await captureScreen(page, 'pantry-offline');
});

test('first load', async ({ page, owner, openApp }) => {
  await page.route('**/changes*', () => {});
  await openApp(owner);
  await expect(page.getByLabel('Loading your pantry')).toBeVisible();
  await captureScreen(page, 'pantry-loading');

  await page.route('**/changes*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText("Couldn't load your pantry")).toBeVisible();
  await captureScreen(page, 'pantry-error');
});

test('reminders', async ({ page, openApp }) => {
  await openApp(await logIn(DEMO_OWNER), { notificationPermission: 'granted' });
  await getButton(page, 'Turn on').click();
  await getButton(page, 'Change').click();
  await captureScreen(page, 'reminders');
});

test('reminders without permission', async ({ page, openApp }) => {
  await openApp(await logIn(DEMO_OWNER), { notificationPermission: 'denied' });
  await getButton(page, 'Turn on').click();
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
