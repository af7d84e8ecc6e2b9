import {
  captureScreen,
  clickButton,
  expect,
  failRequests,
  fillField,
  openMoreRow,
  stallRequests,
  test,
} from '../support';
import { linkOvens, openOvenStep, OVEN_ADDRESS } from '../support/ovens';
import { openRecipe } from '../support/recipes';

const captureWithText = (page, text, name) => captureScreen(page, name, page.getByText(text).last());

test('ovens in Cooking Mode', async ({ page, owner, openApp }) => {
  await linkOvens(owner);
  await openOvenStep(await openApp(owner));
  await captureWithText(page, /^Send$/, 'ovens-step');

  await page.getByRole('radio', { name: 'Steam oven' }).click();
  await captureWithText(page, /^Send$/, 'ovens-step-offline');

  await page.getByRole('radio', { name: 'Kitchen oven' }).click();
  await clickButton(page, 'Send');
  await captureWithText(page, /^Running$/, 'ovens-step-running');
});

test('ovens without an answer', async ({ page, context, owner, openApp }) => {
  await linkOvens(owner);
  await openOvenStep(await openApp(owner));
  const heldRoute = new Promise((resolve) => page.route('**/appliance-commands', resolve));
  await clickButton(page, 'Send');
  await captureWithText(page, /^Sending$/, 'ovens-step-sending');

  await (await heldRoute).abort();
  await captureWithText(page, 'Send again', 'ovens-step-unknown');

  await context.setOffline(true);
  await captureWithText(page, /Nothing is sent later/, 'ovens-step-phone-offline');
});

test('ovens on Recipe Detail', async ({ page, owner, openApp }) => {
  await linkOvens(owner, 'failing');
  await openRecipe(await openApp(owner), 'Margherita pizza');
  await captureWithText(page, 'Send to oven', 'ovens-recipe');

  await clickButton(page, 'Send to oven');
  await clickButton(page, 'Send');
  await captureWithText(page, 'Send again', 'ovens-recipe-failed');

  await linkOvens(owner, 'expiring');
  await page.reload();
  await openOvenStep(page);
  await clickButton(page, 'Send');
  await captureWithText(page, 'Oven link expired', 'ovens-step-expired');
});

test('ovens linking', async ({ page, owner, openApp }) => {
  await openMoreRow(await openApp(owner), 'Voice & devices');
  await captureWithText(page, /^Works with Bosch/, 'ovens-unlinked');

  await clickButton(page, /^Link your ovens/);
  await fillField(page, 'Home Assistant address', OVEN_ADDRESS);
  await page.getByLabel('Access token').fill('invalid');
  await clickButton(page, 'Link Home Assistant');
  await captureWithText(page, /didn't accept the token/, 'ovens-link-form');

  await page.getByLabel('Access token').fill('demo');
  await clickButton(page, 'Link Home Assistant');
  await expect(page.getByText('Kitchen oven')).toBeVisible();
  await captureWithText(page, 'Kitchen oven', 'ovens-linked');

  await clickButton(page, 'Unlink ovens');
  await captureScreen(page, 'ovens-unlink');
});

for (const [name, status, items, subjectText] of [
  ['expired', 'expired', null, 'Oven link expired'],
  ['unreachable', 'unreachable', null, "Can't reach Home Assistant"],
  ['none-found', 'active', [], 'No ovens found yet'],
  ['not-enabled', null, [], /^Works with Bosch/],
]) {
  test(`ovens section: ${name}`, async ({ page, owner, openApp }) => {
    const json = {
      isEnabled: status !== null,
      link: status && { accountRef: OVEN_ADDRESS, status },
      items: items ?? (await linkOvens(owner, 'offline')).items,
    };
    await page.route('**/appliances', (route) => route.fulfill({ json }));
    await openMoreRow(await openApp(owner), 'Voice & devices');
    await captureWithText(page, subjectText, `ovens-${name}`);
  });
}

test('ovens section before it loads', async ({ page, owner, openApp }) => {
  await stallRequests(page, '**/appliances');
  await openMoreRow(await openApp(owner), 'Voice & devices');
  await captureWithText(page, /^Ovens$/, 'ovens-loading');

  await failRequests(page, '**/appliances');
  await page.reload();
  await openMoreRow(page, 'Voice & devices');
  await captureWithText(page, "Couldn't load your ovens", 'ovens-error');
});
