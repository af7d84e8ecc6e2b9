import {
  clickButton,
  createRows,
  expect,
  KNOWN_BARCODE,
  readFakeDevice,
  stallRequests,
  test,
  UNKNOWN_BARCODE,
} from './support';
import { openScanner, RECEIPT_TIMEOUT_MS } from './support/scanner';

const getNameField = (page) => page.getByRole('textbox', { name: 'Name' });
const readItems = async (user, path) => (await user.api.get(path)).items;
const readNames = async (user, path) => (await readItems(user, path)).map(({ name }) => name).sort();

async function scanSampleReceipt(page) {
  await openScanner(page, 'Scan receipt');
  await clickButton(page, 'Take photo');
  await expect(page.getByRole('heading', { name: 'Review receipt' })).toBeVisible({
    timeout: RECEIPT_TIMEOUT_MS,
  });
}

test('acceptance 2: barcode hit', async ({ page, owner, openApp }) => {
  await openScanner(await openApp(owner), 'Scan barcode');
  await clickButton(page, 'Known product');
  await expect(getNameField(page)).toHaveValue('Rolled oats');

  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Rolled oats/ })).toHaveCount(1);
  await expect
    .poll(() => readItems(owner, '/pantry'))
    .toMatchObject([{ name: 'Rolled oats', quantity: 1.191, barcode: KNOWN_BARCODE, source: 'barcode' }]);
});

test('acceptance 3: barcode miss', async ({ page, owner, openApp }) => {
  await openScanner(await openApp(owner), 'Scan barcode');
  await clickButton(page, 'Unlisted product');
  await expect(page.getByText(UNKNOWN_BARCODE)).toBeVisible();
  await expect(getNameField(page)).toHaveValue('');

  await clickButton(page, 'Save');
  await expect(page.getByText('Enter a name')).toBeVisible();
});

test('a name saved offline is remembered for the household', async ({
  page,
  context,
  owner,
  member,
  openApp,
  openSecondDevice,
}) => {
  await openScanner(await openApp(owner), 'Scan barcode');
  await context.setOffline(true);
  await clickButton(page, 'Unlisted product');
  await getNameField(page).fill('Plum jam');
  await clickButton(page, 'Save');
  await context.setOffline(false);
  await expect.poll(() => readNames(owner, '/pantry')).toEqual(['Plum jam']);

  const otherPage = await openSecondDevice(member);
  await openScanner(otherPage, 'Scan barcode');
  await clickButton(otherPage, 'Unlisted product');
  await expect(getNameField(otherPage)).toHaveValue('Plum jam');
});

test('"Save and scan next" returns to the scanner for the next product', async ({ page, owner, openApp }) => {
  await openScanner(await openApp(owner), 'Scan barcode');
  await clickButton(page, 'Known product');
  await clickButton(page, 'Save and scan next');
  await clickButton(page, 'Unlisted product');
  await expect(page.getByText(UNKNOWN_BARCODE)).toBeVisible();
  await expect(getNameField(page)).toHaveValue('');
});

test('a lookup that times out falls back to manual entry', async ({ page, owner, openApp }) => {
  await stallRequests(page, '**/products/*');
  await openScanner(await openApp(owner), 'Scan barcode');
  await clickButton(page, 'Known product');
  await expect(page.getByText('Looking it up…')).toBeVisible();
  await expect(page.getByText(KNOWN_BARCODE)).toBeVisible();
  await expect(getNameField(page)).toHaveValue('');
});

test('a denied camera offers the settings and typed digits', async ({ page, owner, openApp }) => {
  await openScanner(await openApp(owner, { cameraPermission: 'denied' }), 'Scan barcode');
  await clickButton(page, 'Open settings');
  expect((await readFakeDevice(page)).settingsOpenCount).toBe(1);

  await clickButton(page, 'Type the barcode');
  await page.getByRole('textbox', { name: 'Barcode number' }).fill('0 30000 01040 2');
  await clickButton(page, 'Look up');
  await expect(getNameField(page)).toHaveValue('Rolled oats');
});

test.describe('through the real engine', () => {
  test.slow();

  test('acceptance 4: receipt', async ({ page, owner, openApp }) => {
    await scanSampleReceipt(await openApp(owner));
    await expect(page.getByRole('checkbox')).toHaveCount(3);
    expect((await readFakeDevice(page)).removedFiles).toHaveLength(1);

    await clickButton(page, 'Add selected (3)');
    await expect(page.getByRole('button', { name: /^Bananas/ })).toBeVisible();
    await expect
      .poll(() => readNames(owner, '/pantry'))
      .toEqual(['Bananas', 'Chicken breasts', 'Whole milk']);
  });

  test('a receipt clears the list items that it covers', async ({ page, owner, openApp }) => {
    await createRows(owner, '/list', [{ name: 'Milk' }, { name: 'Coffee' }]);
    await scanSampleReceipt(await openApp(owner));
    await clickButton(page, 'Add selected (3)');
    await clickButton(page, 'Clear (1)');
    await expect(page.getByRole('button', { name: /^Whole milk/ })).toBeVisible();
    await expect.poll(() => readNames(owner, '/list')).toEqual(['Coffee']);
  });

  test('leaving the review asks first', async ({ page, owner, openApp }) => {
    await scanSampleReceipt(await openApp(owner));
    await clickButton(page, 'Back');
    await expect(page.getByText('Discard this receipt?')).toBeVisible();
    await clickButton(page, 'Discard');
    await expect(page.getByText('Your pantry is empty')).toBeVisible();
  });
});
