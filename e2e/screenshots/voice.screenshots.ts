import { captureScreen, expect, failRequests, openTab, stallRequests, test } from '../support';
import { captureWebPage } from '../support/captureScreen';
import { API_URL } from '../support/environment';

async function openVoiceAndDevices(page) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Voice & devices' }).click();
}

test('voice linking', async ({ page, owner, openApp }) => {
  await owner.api.post('/voice-links', { platform: 'google' });
  await openVoiceAndDevices(await openApp(owner));
  await expect(page.getByText('Linked', { exact: true })).toBeVisible();
  await captureScreen(page, 'voice');

  await page.getByRole('button', { name: 'Alexa' }).click();
  await expect(page.getByRole('button', { name: 'Copy code' })).toBeVisible();
  await captureScreen(page, 'voice-code');

  await owner.api.post('/voice-links', { platform: 'alexa' });
  await expect(page.getByText('Alexa is linked')).toBeVisible();
  await captureScreen(page, 'voice-linked');

  await page.getByRole('button', { name: 'Unlink Alexa' }).click();
  await captureScreen(page, 'voice-unlink');
});

test('voice Siri guide', async ({ page, owner, openApp }) => {
  await openVoiceAndDevices(await openApp(owner));
  await page.getByRole('button', { name: 'Siri' }).click();
  await captureScreen(page, 'voice-siri');

  await page.getByRole('button', { name: 'Create my key' }).click();
  await expect(page.getByText('Shortcut name')).toBeVisible();
  await captureScreen(page, 'voice-siri-guide');
});

test('voice phrases and expired code', async ({ page, owner, openApp }) => {
  await page.route('**/voice-links/codes', (route) =>
    route.fulfill({ json: { code: 'ABCD2345', expiresInSeconds: 0 } }),
  );
  await openVoiceAndDevices(await openApp(owner));
  await page.getByRole('button', { name: 'What you can say' }).click();
  await captureScreen(page, 'voice-phrases');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Alexa' }).click();
  await expect(page.getByText('Code expired')).toBeVisible();
  await captureScreen(page, 'voice-code-expired');
});

test('voice code without a response', async ({ page, owner, openApp }) => {
  await stallRequests(page, '**/voice-links/codes');
  await openVoiceAndDevices(await openApp(owner));
  await page.getByRole('button', { name: 'Google Gemini' }).click();
  await captureScreen(page, 'voice-code-loading');

  await page.getByRole('button', { name: 'Close' }).click();
  await failRequests(page, '**/voice-links/codes');
  await page.getByRole('button', { name: 'Alexa' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'voice-code-error');
});

test('voice with Siri linked', async ({ page, owner, openApp }) => {
  await owner.api.post('/voice-links', { platform: 'siri' });
  await openVoiceAndDevices(await openApp(owner));
  await page.getByRole('button', { name: 'Siri' }).click();
  await captureScreen(page, 'voice-siri-linked');
});

test('voice without a response', async ({ page, context, owner, openApp }) => {
  await stallRequests(page, '**/voice-links');
  await openVoiceAndDevices(await openApp(owner));
  await captureScreen(page, 'voice-loading');

  await page.unroute('**/voice-links');
  // A long poll that is in flight survives `setOffline`, and its response would restart the queries.
  await failRequests(page, '**/changes?*');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await context.setOffline(true);
  await openVoiceAndDevices(page);
  await expect(page.getByText("Couldn't load your voice assistants")).toBeVisible();
  await captureScreen(page, 'voice-offline');
});

test('voice on a server without Alexa or Google', async ({ page, owner, openApp }) => {
  const { items } = await owner.api.get('/voice-links');
  const json = { items: items.map((item) => ({ ...item, isConfigured: item.platform === 'siri' })) };
  await page.route('**/voice-links', (route) => route.fulfill({ json }));
  await openVoiceAndDevices(await openApp(owner));
  await expect(page.getByRole('button', { name: 'Siri' })).toBeVisible();
  await captureScreen(page, 'voice-unconfigured');
});

test('voice linking page', async ({ page }) => {
  await page.goto(`${API_URL}/dev/assistants/alexa`);
  await captureWebPage(page, 'voice-page');

  await page.getByLabel('Link code').fill('ABCD 2345');
  await page.getByRole('button', { name: 'Link Alexa' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureWebPage(page, 'voice-page-wrong-code');

  await page.goto(page.url().replace('callback', 'other'));
  await captureWebPage(page, 'voice-page-error');
});
