import { buildRecipeContent } from '../../domain';
import { captureScreen, createRows, openTab, test } from '../support';
import { finishSteps, openRecipe } from '../support/recipes';

const PIZZA_PANTRY = [
  { name: 'Flour', quantity: 1.5, unit: 'kg' },
  { name: 'Yeast', quantity: 1, unit: 'pack' },
  { name: 'Canned tomatoes', quantity: 800, unit: 'g' },
  { name: 'Mozzarella', quantity: 250, unit: 'g' },
];

test('cooking steps', async ({ page, owner, openApp }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  await page.clock.install();
  await openApp(owner, { notificationPermission: 'granted' });
  await openRecipe(page, 'Margherita pizza');
  await pressButton('Start cooking');
  await captureScreen(page, 'cooking-step');

  await pressButton('Next step');
  await pressButton('Start timer');
  await pressButton('All ingredients and steps');
  await captureScreen(page, 'cooking-overview');
  await captureScreen(page, 'cooking-overview-steps', page.getByText("You're here"));
  await captureScreen(page, 'cooking-overview-end', page.getByText('Stop cooking'));

  await pressButton(/^Step 5/);
  await pressButton('Start timer');
  await captureScreen(page, 'cooking-timers');
  await pressButton('Pause timer');
  await captureScreen(page, 'cooking-paused');
  await pressButton('Resume timer');

  await pressButton('Add a timer');
  await captureScreen(page, 'cooking-add-timer');
  await pressButton('Start 5 min timer');
  await page.clock.fastForward('05:00');
  await page.getByRole('dialog', { name: "Time's up" }).waitFor();
  await captureScreen(page, 'cooking-timer-ended');

  await pressButton('Done');
  await page.reload();
  await openTab(page, 'Recipes');
  await captureScreen(page, 'cooking-continue');
});

test('cooking review', async ({ page, owner, openApp }) => {
  await createRows(owner, '/pantry', PIZZA_PANTRY);
  await openApp(owner, { notificationPermission: 'denied' });
  await openRecipe(page, 'Margherita pizza');
  await page.getByRole('button', { name: 'Start cooking' }).click();
  await page.getByRole('button', { name: 'Next step' }).click();
  await page.getByRole('button', { name: 'Start timer' }).click();
  await captureScreen(page, 'cooking-notifications-off');

  await finishSteps(page);
  await captureScreen(page, 'cooking-review');

  await page.getByRole('textbox', { name: 'Flour left' }).fill('2');
  await page.getByRole('button', { name: 'Update pantry' }).click();
  await captureScreen(page, 'cooking-review-invalid');

  await page.getByRole('textbox', { name: 'Flour left' }).fill('1');
  await page.getByRole('button', { name: 'Update pantry' }).click();
  await captureScreen(page, 'cooking-emptied');
});

test('a long step and nothing to deduct, offline', async ({ page, context, owner, openApp }) => {
  const title = "Grandmother's slow roasted Sunday shoulder of lamb with herbs";
  const content = buildRecipeContent({
    title,
    ingredientLines: ['2 kg bone-in shoulder of lamb from the butcher on the corner, trimmed'],
    steps: [`${'Rub the lamb all over with salt and plenty of herbs. '.repeat(6)}Roast for 4 hours.`],
  });
  await createRows(owner, '/own-recipes', [content]);
  await openApp(owner);
  await openRecipe(page, title);
  await page.getByRole('button', { name: 'Start cooking' }).click();
  await captureScreen(page, 'cooking-long');

  // The preview fetches the food icons that a phone has in its bundle, so they load first.
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Start timer' }).click();
  await captureScreen(page, 'cooking-long-timer', page.getByRole('timer'));
  await page.getByRole('button', { name: 'All ingredients and steps' }).click();
  await captureScreen(page, 'cooking-long-overview');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await finishSteps(page);
  await captureScreen(page, 'cooking-review-empty');
});
