import { clickButton, confirmDialog, expect, fillField, openMoreRow, test } from './support';
import { linkOvens, openOvenStep, OVEN_ADDRESS } from './support/ovens';
import { openRecipe } from './support/recipes';

test('acceptance 11: appliance', async ({ page, owner, openApp }) => {
  await linkOvens(owner, 'offline');
  await openApp(owner);

  await openOvenStep(page);

  await expect(page.getByText('Oven offline')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
});

test('a sent step runs, and keeps its status across steps', async ({ page, owner, openApp }) => {
  await linkOvens(owner);
  await openApp(owner);
  await openOvenStep(page);
  await expect(page.getByText('Conventional · 464 °F · 8 min')).toBeVisible();

  await clickButton(page, 'Send');
  await expect(page.getByText('Running', { exact: true })).toBeVisible();
  await clickButton(page, 'Next step');
  await clickButton(page, 'Back');

  await expect(page.getByText('Running', { exact: true })).toBeVisible();
});

test('a failure shows the error and leaves the step manual', async ({ page, owner, openApp }) => {
  await linkOvens(owner, 'failing');
  await openApp(owner);
  await openOvenStep(page);

  await clickButton(page, 'Send');

  await expect(page.getByRole('alert')).toContainText('The door is open');
  await expect(page.getByRole('button', { name: 'Start timer' })).toBeEnabled();
});

test('an expired link is renewed from Recipe Detail', async ({ page, owner, openApp }) => {
  await linkOvens(owner, 'expiring');
  await openApp(owner);
  await openRecipe(page, 'Margherita pizza');
  await clickButton(page, 'Send to oven');
  await clickButton(page, 'Send');

  await clickButton(page, 'Re-link');
  await page.getByLabel('Access token').fill('demo');
  await clickButton(page, 'Link Home Assistant');
  await clickButton(page, 'Send to oven');

  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeEnabled();
});

test('a member links and unlinks the ovens', async ({ page, member, openApp }) => {
  await openApp(member);
  await openMoreRow(page, 'Voice & devices');

  await clickButton(page, /^Link your ovens/);
  await fillField(page, 'Home Assistant address', OVEN_ADDRESS);
  await page.getByLabel('Access token').fill('demo');
  await clickButton(page, 'Link Home Assistant');
  await expect(page.getByText('Kitchen oven')).toBeVisible();

  await clickButton(page, 'Unlink ovens');
  await confirmDialog(page, 'Unlink');
  await expect(page.getByRole('button', { name: /^Link your ovens/ })).toBeVisible();
});
