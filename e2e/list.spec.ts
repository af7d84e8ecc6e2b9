import { createRows, expect, failRequests, openTab, test } from './support';

const getRow = (page, name) => page.getByRole('checkbox', { name });

async function addItem(page, text) {
  await page.getByRole('textbox', { name: 'Add an item' }).pressSequentially(text);
  await page.keyboard.press('Enter');
}

test('acceptance 8: sharing', async ({ page, owner, member, openApp, openSecondDevice }) => {
  const memberPage = await openSecondDevice(member);
  await openTab(memberPage, 'List');
  await openTab(await openApp(owner), 'List');
  await expect(memberPage.getByText('Nothing to buy')).toBeVisible();

  await addItem(page, 'apples');

  await expect(getRow(memberPage, 'apples').getByText('Mia')).toBeVisible({ timeout: 5000 });
});

test('acceptance 9: offline', async ({ page, context, owner, member, openApp, openSecondDevice }) => {
  await createRows(owner, '/list', [{ name: 'apples' }, { name: 'milk' }]);
  const memberPage = await openSecondDevice(member);
  await openTab(memberPage, 'List');
  await openTab(await openApp(owner), 'List');
  await expect(getRow(page, 'apples')).toBeVisible();

  await context.setOffline(true);
  await getRow(page, 'apples').click();
  await getRow(page, 'milk').click();
  await expect(page.getByText('Offline · 2 changes waiting').filter({ visible: true }).last()).toBeVisible();
  await context.setOffline(false);

  await expect(getRow(memberPage, 'apples')).toBeChecked();
  await expect(getRow(memberPage, 'milk')).toBeChecked();
});

test('opens with the queued changes after a cold start without the API', async ({ page, owner, openApp }) => {
  await createRows(owner, '/list', [{ name: 'apples' }]);
  await openTab(await openApp(owner), 'List');
  await expect(getRow(page, 'apples')).toBeVisible();
  await failRequests(page, /\/(me|list|changes|recipes)(\?|$)/);
  await getRow(page, 'apples').click();

  await page.reload();
  await openTab(page, 'List');

  await expect(getRow(page, 'apples')).toBeChecked();
});

test('names the other member after a conflict', async ({
  page,
  context,
  owner,
  member,
  openApp,
  openSecondDevice,
}) => {
  await createRows(owner, '/list', [{ name: 'milk', quantity: 1 }]);
  const memberPage = await openSecondDevice(member);
  await openTab(memberPage, 'List');
  await openTab(await openApp(owner), 'List');
  await expect(getRow(page, 'milk')).toBeVisible();

  await context.setOffline(true);
  await getRow(page, 'milk').click();
  await addItem(memberPage, '2 milk');
  await expect.poll(async () => (await member.api.get('/list')).items[0].quantity).toBe(3);
  await context.setOffline(false);

  await expect(page.getByText('milk was also changed by Sam')).toBeVisible();
});

test('moves no row while items are checked', async ({ page, owner, openApp }) => {
  await createRows(owner, '/list', [{ name: 'apples' }, { name: 'pears' }, { name: 'milk' }]);
  await openTab(await openApp(owner), 'List');
  const readPositions = () =>
    Promise.all(['apples', 'pears', 'milk'].map((name) => getRow(page, name).boundingBox()));
  await getRow(page, 'apples').hover();
  const positions = await readPositions();

  await getRow(page, 'apples').click();
  await getRow(page, 'pears').click();
  await expect
    .poll(async () => (await owner.api.get('/list')).items.filter((item) => item.checked))
    .toHaveLength(2);

  expect(await readPositions()).toEqual(positions);
});

test('keeps the focus in quick-add for the next item', async ({ page, owner, openApp }) => {
  await openTab(await openApp(owner), 'List');
  await addItem(page, '2 kg potatoes');
  await page.keyboard.type('lemons x5\n');
  await expect(getRow(page, 'lemons, 5')).toBeVisible();
});

test('shows an item that is added above the first row', async ({ page, owner, openApp }) => {
  await createRows(
    owner,
    '/list',
    Array.from({ length: 30 }, (_, index) => ({ name: `Soap ${index}`, category: 'household' })),
  );
  await openApp(owner);
  await openTab(page, 'List');

  await addItem(page, 'apples, leeks');

  await expect(getRow(page, /^apples/)).toBeInViewport();
});
