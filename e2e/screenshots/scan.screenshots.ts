import { captureScreen, clickButton, createRows, expect, stallRequests, test } from '../support';
import { openScanner } from '../support/scanner';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

const RECEIPT_LINES = [
  ['ORG BANANAS', 'Bananas', 1.139, 'kg', 'produce'],
  ['WHL MLK 1GAL', 'Whole milk', 3.785, 'l', 'dairy'],
  ['BNLS CHKN THGH', 'Chicken thighs', 680, 'g', 'meat'],
  [
    'XTRA MAT FARMHSE CHED',
    'Extra mature West Country farmhouse cheddar, the crumbly one',
    2,
    'pack',
    'dairy',
  ],
  ['WHT BREAD', 'White bread', 1, 'pack', 'bakery'],
  ['BROCCOLI CRWN', 'Broccoli', 1, 'pcs', 'produce'],
  ['PPR TWL', 'Paper towels', 1, 'pack', 'household'],
].map(([raw, name, quantity, unit, category]) => {
  const isFood = category !== 'household';
  return { raw, name, quantity, unit, category, isFood, selected: isFood };
});

function stubReceiptResponse(page, status, json) {
  return page.route('**/receipts/parse', (route) => route.fulfill({ status, json, headers: CORS_HEADERS }));
}

test('barcode scanner', async ({ page, context, owner, openApp }) => {
  await openScanner(await openApp(owner), 'Scan barcode');
  await captureScreen(page, 'scan-barcode');

  await clickButton(page, 'Type the barcode');
  await page.getByRole('textbox', { name: 'Barcode number' }).fill('030000010403');
  await clickButton(page, 'Look up');
  await captureScreen(page, 'scan-barcode-typed');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();

  await context.setOffline(true);
  await clickButton(page, 'Turn light on');
  await captureScreen(page, 'scan-barcode-offline');

  await clickButton(page, 'Deny permission');
  await captureScreen(page, 'scan-barcode-denied');
});

test('barcode lookup', async ({ page, owner, openApp }) => {
  await openScanner(await openApp(owner), 'Scan barcode');
  // The lookup's timeout is shorter than a capture, so this stub ignores the abort signal.
  await page.evaluate(() => {
    const sendRequest = window.fetch;
    window.fetch = (request, options) =>
      request.url.includes('/products/') ? new Promise(() => {}) : sendRequest(request, options);
  });
  await clickButton(page, 'Known product');
  await expect(page.getByText('Looking it up…')).toBeVisible();
  await captureScreen(page, 'scan-barcode-lookup');
});

test('absent camera', async ({ page, owner, openApp }) => {
  await openScanner(await openApp(owner, { cameraPermission: 'unavailable' }), 'Scan receipt');
  await expect(page.getByRole('heading', { name: 'No camera found' })).toBeVisible();
  await captureScreen(page, 'scan-receipt-no-camera');
});

test('receipt camera', async ({ page, owner, openApp }) => {
  await openScanner(await openApp(owner), 'Scan receipt');
  await captureScreen(page, 'scan-receipt');

  await stallRequests(page, '**/receipts/parse');
  await clickButton(page, 'Take photo');
  await captureScreen(page, 'scan-receipt-reading');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Deny permission');
  await captureScreen(page, 'scan-receipt-denied');
});

test('receipt failures', async ({ page, context, owner, openApp }) => {
  await openScanner(await openApp(owner), 'Scan receipt');
  await stubReceiptResponse(page, 200, { lines: [] });
  await clickButton(page, 'Take photo');
  await captureScreen(page, 'scan-receipt-unreadable');

  await clickButton(page, 'Retake');
  await stubReceiptResponse(page, 503, { code: 'reader_busy' });
  await clickButton(page, 'Take photo');
  await captureScreen(page, 'scan-receipt-busy');

  await clickButton(page, 'Retake');
  await stubReceiptResponse(page, 413, { code: 'image_too_large' });
  await clickButton(page, 'Take photo');
  await captureScreen(page, 'scan-receipt-too-large');

  await clickButton(page, 'Retake');
  await page.unrouteAll();
  await context.setOffline(true);
  await clickButton(page, 'Take photo');
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(page, 'scan-receipt-offline');
});

test('receipt review', async ({ page, owner, openApp }) => {
  await createRows(owner, '/list', [{ name: 'Milk', quantity: 2, unit: 'l' }, { name: 'Bananas' }]);
  await openScanner(await openApp(owner), 'Scan receipt');
  await stubReceiptResponse(page, 200, { lines: RECEIPT_LINES });
  await clickButton(page, 'Take photo');
  await captureScreen(page, 'scan-review');

  await page.getByRole('button', { name: /^White bread/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Wheat bread');
  await captureScreen(page, 'scan-review-edit');
  await clickButton(page, 'Done');

  await clickButton(page, 'Add a missed item');
  await captureScreen(page, 'scan-review-add');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();

  await clickButton(page, 'Back');
  await captureScreen(page, 'scan-review-discard');
  await clickButton(page, 'Keep reviewing');

  await clickButton(page, 'Add selected (6)');
  await captureScreen(page, 'scan-review-clear-list');
  await clickButton(page, 'Clear (2)');
  await captureScreen(page, 'scan-review-added');
});

test('receipt that covers a long list', async ({ page, owner, openApp }) => {
  await createRows(
    owner,
    '/list',
    RECEIPT_LINES.map(({ name, quantity, unit }) => ({ name, quantity, unit })),
  );
  await openScanner(await openApp(owner), 'Scan receipt');
  await stubReceiptResponse(page, 200, { lines: RECEIPT_LINES });
  await clickButton(page, 'Take photo');
  await clickButton(page, 'Add selected (6)');
  await captureScreen(page, 'scan-review-clear-long');
});

test('review of a long receipt', async ({ page, owner, openApp }) => {
  await openScanner(await openApp(owner), 'Scan receipt');
  await stubReceiptResponse(page, 200, { lines: Array.from({ length: 12 }, () => RECEIPT_LINES).flat() });
  await clickButton(page, 'Take photo');
  await page.getByText('Your photo was read').scrollIntoViewIfNeeded();
  await captureScreen(page, 'scan-review-long');
});
