import { createApiClient, expect, openTab, readFakeDevice, test } from './support';
import { API_URL } from './support/environment';

async function openVoiceAndDevices(page) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Voice & devices' }).click();
}

const addMilk = (platform, token) =>
  createApiClient(token).post(`/voice/${platform}`, { intent: 'add', item: 'milk' });

test('acceptance 10: voice', async ({ page, owner, openApp }) => {
  const { token } = await owner.api.post('/voice-links', { platform: 'alexa' });
  await openApp(owner);
  await openTab(page, 'List');
  await expect(page.getByText('Nothing to buy')).toBeVisible();

  await addMilk('alexa', token);

  const row = page.getByRole('checkbox', { name: 'milk, added by Mia, by voice' });
  await expect(row.getByTestId('voice-icon')).toBeVisible();
});

test('links Alexa with the code from the app', async ({ page, context, owner, openApp }) => {
  await openVoiceAndDevices(await openApp(owner));
  await page.getByRole('button', { name: 'Alexa' }).click();
  await page.getByRole('button', { name: 'Copy code' }).click();
  const linkPage = await context.newPage();
  await linkPage.goto(`${API_URL}/dev/assistants/alexa`);

  await linkPage.getByLabel('Link code').fill((await readFakeDevice(page)).clipboardText);
  await linkPage.getByRole('button', { name: 'Link Alexa' }).click();

  await expect(page.getByText('Alexa is linked')).toBeVisible();
});

test('the copied Siri key works until Siri is unlinked', async ({ page, owner, openApp }) => {
  await openVoiceAndDevices(await openApp(owner));
  await page.getByRole('button', { name: 'Siri' }).click();
  await page.getByRole('button', { name: 'Create my key' }).click();
  await page.getByRole('button', { name: 'Copy Header value' }).click();
  const token = (await readFakeDevice(page)).clipboardText.replace('Bearer ', '');

  await addMilk('siri', token);
  await expect(page.getByText('It works.')).toBeVisible();

  await page.getByRole('button', { name: 'Unlink Siri' }).click();
  await page.getByRole('button', { name: 'Unlink', exact: true }).click();
  await expect(page.getByText('Siri unlinked')).toBeVisible();
  expect((await addMilk('siri', token)).text).toContain("isn't linked");
});
