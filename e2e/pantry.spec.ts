import type { Page } from '@playwright/test';
import {
  clickButton,
  createRows,
  expect,
  getButton,
  openTab,
  readFakeDevice,
  test,
  type TestMember,
} from './support';

const getRow = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`^${name} \\d`) });
const readPantry = async (user: TestMember) => (await user.api.get('/pantry')).items;

async function openAddForm(page: Page) {
  await clickButton(page, 'Add to pantry');
  await page.getByRole('button', { name: /^Add item/ }).click();
}

async function swipeRow(page: Page, name: string) {
  await getRow(page, name).hover({ position: { x: 360, y: 30 } });
  const rowBox = await getRow(page, name).boundingBox();
  await page.mouse.down();
  await page.mouse.move(80, rowBox!.y + 30, { steps: 12 });
  await page.mouse.up();
}

async function listReminderBodies(page: Page) {
  return (await readFakeDevice(page)).scheduledNotifications.map(({ body }) => body);
}

test('adds a suggested food with its proposed location and expiry', async ({ page, owner, openApp }) => {
  await openApp(owner);
  await expect(page.getByText('Your pantry is empty — add or scan items')).toBeVisible();

  await openAddForm(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('spin');
  await clickButton(page, 'Spinach');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('200');
  await clickButton(page, 'Save');

  await expect(getRow(page, 'Spinach')).toContainText('200 g');
  await expect
    .poll(() => readPantry(owner))
    .toMatchObject([
      { name: 'Spinach', location: 'fridge', category: 'produce', expiresOn: expect.any(String) },
    ]);
});

test('a decimal comma survives saving, reopening and saving', async ({ page, owner, openApp }) => {
  await createRows(owner, '/pantry', [{ name: 'Milk', quantity: 1, unit: 'l' }]);
  await openApp(owner);

  await getRow(page, 'Milk').click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('0,75');
  await clickButton(page, 'Save');
  await getRow(page, 'Milk').click();
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('0.75');
  await clickButton(page, 'Save');

  await expect(getRow(page, 'Milk')).toContainText('0.75 L');
  await expect.poll(() => readPantry(owner)).toMatchObject([{ quantity: 0.75 }]);
});

test('an edit keeps what another member changed meanwhile', async ({ page, owner, member, openApp }) => {
  const [id] = await createRows(owner, '/pantry', [{ name: 'Bread' }]);
  await openApp(owner);
  await getRow(page, 'Bread').click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('3');

  const operation = { type: 'update', id, baseVersion: 1, fields: { location: 'freezer' } };
  await member.api.put('/pantry', { mutationId: crypto.randomUUID(), operations: [operation] });
  await clickButton(page, 'Save');

  await expect.poll(() => readPantry(owner)).toMatchObject([{ quantity: 3, location: 'freezer' }]);
});

test('leaving the form with typed text asks first', async ({ page, owner, openApp }) => {
  await openApp(owner);
  await openAddForm(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Quince');

  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Quince');
  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');

  await expect(page.getByText('Your pantry is empty — add or scan items')).toBeVisible();
});

test('Undo restores an item deleted with a swipe', async ({ page, owner, openApp }) => {
  await createRows(owner, '/pantry', [{ name: 'Eggs', quantity: 6 }, { name: 'Rice' }]);
  await openApp(owner);

  await swipeRow(page, 'Eggs');
  await clickButton(page, 'Delete');
  await expect(getRow(page, 'Eggs')).toBeHidden();
  await clickButton(page, 'Undo');

  await expect(getRow(page, 'Eggs')).toContainText('6 pcs');
  await expect.poll(() => readPantry(owner)).toHaveLength(2);
});

test('a swiped row is closed when the list recycles it for another item', async ({
  page,
  owner,
  openApp,
}) => {
  await createRows(owner, '/pantry', [{ name: 'Eggs' }, { name: 'Rice' }]);
  await openApp(owner);
  await page.getByRole('searchbox').fill('eggs');
  await expect(getRow(page, 'Rice')).toBeHidden();
  await swipeRow(page, 'Eggs');
  await expect(getButton(page, 'Delete')).toBeVisible();

  await page.getByRole('searchbox').fill('rice');

  await expect(getRow(page, 'Rice')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Delete')).toBeHidden();
});

test('rows fill the space that the header gives up, without a scroll', async ({ page, owner, openApp }) => {
  const spices = Array.from({ length: 30 }, (_, index) => ({
    name: `Spice ${index + 10}`,
    location: 'pantry',
  }));
  await createRows(owner, '/pantry', [{ name: 'Spinach', expiresOn: '2020-01-01' }, ...spices]);
  await openApp(owner);
  await expect(getButton(page, 'Turn on')).toBeVisible();

  await page.getByRole('searchbox').fill('spice');
  await expect(getButton(page, 'Turn on')).toBeHidden();

  const readRowsBottom = () =>
    getRow(page, 'Spice').evaluateAll((rows) =>
      Math.max(...rows.map((row) => row.getBoundingClientRect().bottom)),
    );
  await expect.poll(readRowsBottom).toBeGreaterThanOrEqual(page.viewportSize()!.height);
});

test('the basics checklist stocks the pantry and leads to recipes', async ({ page, owner, openApp }) => {
  await openApp(owner);

  await clickButton(page, 'Start with the basics');
  await clickButton(page, 'Select all');
  await expect(page.getByText(/^\d{2,} recipes ready to cook$/)).toBeVisible();
  await clickButton(page, 'Add 27 items');

  await expect(page.getByRole('tab', { name: 'Recipes' })).toHaveAttribute('aria-selected', 'true');
  await expect.poll(() => readPantry(owner)).toHaveLength(27);
});

test.describe('reminders', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test.beforeEach(async ({ page, owner, openApp }) => {
    await createRows(owner, '/pantry', [{ name: 'Spinach', expiresOn: '2027-06-11' }]);
    await page.clock.install({ time: '2027-06-09T09:00:00-07:00' });
    await openApp(owner, { notificationPermission: 'granted' });
    await clickButton(page, 'Turn on');
    await expect.poll(() => listReminderBodies(page)).toHaveLength(2);
  });

  test('are scheduled at the local time', async ({ page }) => {
    const { scheduledNotifications } = await readFakeDevice(page);

    expect(scheduledNotifications.map(({ fireAt }) => fireAt)).toEqual([
      Date.parse('2027-06-09T17:00:00-07:00'),
      Date.parse('2027-06-11T17:00:00-07:00'),
    ]);
  });

  test('follow what another member adds', async ({ page, member }) => {
    await createRows(member, '/pantry', [{ name: 'Milk', expiresOn: '2027-06-11' }]);

    await expect
      .poll(() => listReminderBodies(page))
      .toContain('Expiring today: Milk, Spinach. Tap for recipes.');
  });

  test('do not repeat on one day after the time is changed', async ({ page }) => {
    await page.clock.setSystemTime('2027-06-09T18:00:00-07:00');
    await openTab(page, 'More');
    await page.getByRole('button', { name: /^Expiry reminders/ }).click();

    await page.getByRole('button', { name: /^Time/ }).click();
    await page.getByLabel('Picker time').fill('20:00');
    await clickButton(page, 'OK');

    await expect
      .poll(async () => (await readFakeDevice(page)).scheduledNotifications)
      .toMatchObject([{ fireAt: Date.parse('2027-06-11T20:00:00-07:00') }]);
  });

  test('are cancelled when the item is deleted', async ({ page }) => {
    await getRow(page, 'Spinach').click();
    await clickButton(page, 'Delete');

    await expect.poll(() => listReminderBodies(page)).toEqual([]);
  });
});
