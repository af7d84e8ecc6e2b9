import { captureScreen, expect, openMoreRow, test } from '../support';
import { captureWideWindow } from '../support/captureScreen';

test('error boundary', async ({ page, owner, openApp }) => {
  // A null link makes the screen throw while it renders.
  await page.route('**/voice-links', (route) => route.fulfill({ json: { items: [null] } }));
  await openMoreRow(await openApp(owner), 'Voice & devices');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'error-boundary');
});

test('phone frame', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp();
  await page
    .getByRole('button', { name: /^Sign in as/ })
    .first()
    .click();
  await expect(page.frameLocator('iframe').getByRole('tab', { name: 'More' })).toBeVisible();
  await captureWideWindow(page, 'phone-frame');
});
