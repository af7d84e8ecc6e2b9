import { expect, test } from 'vitest';
import { buildRecipeContent, getCalendarDate } from '../../domain';
import { createFakeCertificateGateway } from './fakes/alexaCertificates';
import { createOwner, readBody, useTestServer } from './helpers';
import { createEnvelope, createIntentRequest, sendEnvelope } from './helpers/alexa';
import { createRow, sendOperations } from './helpers/kitchen';
import { linkAccount, VOICE_SETTINGS } from './helpers/voice';

const server = useTestServer({
  config: VOICE_SETTINGS,
  gateways: { alexaCertificates: createFakeCertificateGateway() },
});

const SCONES = buildRecipeContent({
  title: "Nana's scones",
  servings: 2,
  ingredientLines: ['200 g flour', '1 egg, beaten', '¾ tsp baking powder'],
  steps: ['Heat the oven to 200 °C.', 'Mix everything.', 'Bake for 12 min.'],
});

/** Links a new household through OAuth. Each `say` is a new Alexa session. */
async function createCook({ timeZone = 'UTC', locale = 'en-GB' } = {}) {
  const owner = await createOwner(server, { timeZone });
  const { access_token } = await linkAccount(server, owner);
  const sconesId = await createRow(owner, '/own-recipes', SCONES);

  async function say(intentName, slotValues = {}) {
    const envelope = createEnvelope(access_token, { ...createIntentRequest(intentName, slotValues), locale });
    return readBody(await sendEnvelope(server, envelope)).response.outputSpeech.text;
  }
  const planDinner = (recipeId, servings) =>
    createRow(owner, '/plan', {
      date: getCalendarDate(Date.now(), timeZone),
      slot: 'dinner',
      recipeId,
      servings,
    });
  const startRecipe = (recipe) => say('StartRecipeIntent', { recipe });
  return { owner, sconesId, say, planDinner, startRecipe };
}

test('starts a recipe at its first step', async () => {
  const { startRecipe } = await createCook();

  expect(await startRecipe("nana's scones")).toBe(
    "Let's make Nana's scones for 2. You can ask for the ingredients at any time. " +
      'Step 1 of 3. Heat the oven to 200 degrees Celsius.',
  );
});

test.each([
  ['AMAZON.NextIntent', 'Step 3 of 3. Bake for 12 minutes.'],
  ['AMAZON.PreviousIntent', 'Step 1 of 3. Heat the oven to 200 degrees Celsius.'],
  ['AMAZON.RepeatIntent', 'Step 2 of 3. Mix everything.'],
])('answers %s at the second step', async (intentName, expectedText) => {
  const { say, startRecipe } = await createCook();
  await startRecipe("nana's scones");
  await say('AMAZON.NextIntent');

  expect(await say(intentName)).toBe(expectedText);
});

test('says that the last step was the last', async () => {
  const { say, startRecipe } = await createCook();
  await startRecipe("nana's scones");
  await say('AMAZON.NextIntent');
  await say('AMAZON.NextIntent');

  expect(await say('AMAZON.NextIntent')).toBe("That was the last step of Nana's scones. Enjoy your meal!");
});

test('stays at the first step on previous', async () => {
  const { say, startRecipe } = await createCook();
  await startRecipe("nana's scones");

  expect(await say('AMAZON.PreviousIntent')).toMatch(/^We're at the first step\. Step 1 of 3\./);
});

test('scales the ingredients to the planned servings', async () => {
  const { say, sconesId, planDinner, startRecipe } = await createCook();
  await planDinner(sconesId, 4);
  await startRecipe('scones');

  expect(await say('ReadIngredientsIntent')).toMatch(
    /for 4, you need: 400 grams of flour; 2 eggs, beaten; 1 and a half teaspoons of baking powder\.$/,
  );
});

test("reads the ingredients of today's dinner, not those of yesterday's recipe", async () => {
  const { say, planDinner, startRecipe } = await createCook();
  await startRecipe("nana's scones");
  await server.dataSource.query(`UPDATE voice_cooking_progress SET "updatedAt" = now() - interval '1 day'`);
  await planDinner('shakshuka', 3);

  expect(await say('ReadIngredientsIntent')).toMatch(/^To make Shakshuka for 3/);
});

test("reads temperatures in the user's units", async () => {
  const { owner, startRecipe } = await createCook();
  readBody(await owner.patch('/me', { unitSystem: 'us' }));

  expect(await startRecipe("nana's scones")).toContain('400 degrees Fahrenheit');
});

test("uses the units of the speaker's locale if the user has chosen none", async () => {
  const { startRecipe } = await createCook({ locale: 'en-US' });

  expect(await startRecipe("nana's scones")).toContain('400 degrees Fahrenheit');
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])("names today's dinner in %s", async (timeZone) => {
  const { say, planDinner } = await createCook({ timeZone });
  await planDinner('shakshuka', 3);

  expect(await say('ReadDinnerIntent')).toMatch(/^Dinner today is Shakshuka for 3\./);
});

test("starts today's dinner from the library", async () => {
  const { say, planDinner } = await createCook();
  await planDinner('shakshuka', 3);

  expect(await say('StartDinnerIntent')).toMatch(/^Let's make Shakshuka for 3\..* Step 1 of/);
});

test('says that no dinner is planned', async () => {
  const { say } = await createCook();

  expect(await say('ReadDinnerIntent')).toContain('no dinner planned');
});

test('offers choices for an ambiguous title', async () => {
  const { startRecipe } = await createCook();

  expect(await startRecipe('chicken')).toMatch(/^Did you mean .+ or .+\?/);
});

test("does not find another household's recipe", async () => {
  await createRow(await createOwner(server), '/own-recipes', { ...SCONES, title: 'Zanzibar surprise' });
  const { startRecipe } = await createCook();

  expect(await startRecipe('zanzibar surprise')).toContain("couldn't find that recipe");
});

test('has no current recipe after it is deleted', async () => {
  const { owner, say, sconesId, startRecipe } = await createCook();
  await startRecipe("nana's scones");
  readBody(await sendOperations(owner, '/own-recipes', [{ type: 'delete', id: sconesId }]));

  expect(await say('AMAZON.NextIntent')).toContain("We haven't started a recipe");
});

test('reads the unchecked items of the list', async () => {
  const { owner, say } = await createCook();
  await say('AddItemIntent', { item: 'two litres of milk and three apples' });
  await createRow(owner, '/list', { name: 'bread', checked: true });

  expect(await say('ReadListIntent')).toBe('You have 2 items to buy: 3 apples and 2 liters of milk.');
});
