import { describe, expect, test } from 'vitest';
import { LIMITS } from '../../domain';
import { RELINK_TEXT } from '../src/voice/commands';
import {
  addMember,
  createClient,
  createOwner,
  expectError,
  readBody,
  signUp,
  useTestServer,
} from './helpers';
import { createOperation, createRow, readItems, sendOperations } from './helpers/kitchen';
import { listSampleRequests, OPERATIONS } from './helpers/sampleRequests';
import {
  createVoiceToken,
  listItemNames,
  sendCommand,
  submitLinkCode,
  VOICE_SETTINGS,
} from './helpers/voice';

const server = useTestServer();

async function createSpeaker(rows = []) {
  const owner = await createOwner(server);
  const token = await createVoiceToken(owner);
  for (const row of rows) await createRow(owner, '/list', typeof row === 'string' ? { name: row } : row);
  const addItem = (item) => sendCommand(server, token, 'add', item);
  const removeItem = (item) => sendCommand(server, token, 'remove', item);
  return { owner, token, addItem, removeItem };
}

describe('add', () => {
  test.each(['alexa', 'google', 'siri'])('%s adds an item with the source voice', async (platform) => {
    const owner = await createOwner(server);

    await sendCommand(server, await createVoiceToken(owner, platform), 'add', 'milk', platform);

    expect(await readItems(owner, '/list')).toMatchObject([
      { name: 'milk', category: 'dairy', source: 'voice', addedBy: owner.id },
    ]);
  });

  test.each([
    ['two litres of milk', '2 liters of milk', ['milk']],
    ['eggs and bread', 'eggs and bread', ['bread', 'eggs']],
    ['the milk', 'milk', ['milk']],
    ['mac and cheese', 'mac and cheese', ['mac and cheese']],
    ['a dozen eggs, two pounds of beef', '12 eggs and 907 grams of beef', ['beef', 'eggs']],
    ['Milk to my shopping list, please.', 'Milk', ['Milk']],
    ['flux capacitor', 'flux capacitor', ['flux capacitor']],
  ])('understands "%s"', async (text, description, names) => {
    const { owner, addItem } = await createSpeaker();

    expect(await addItem(text)).toBe(`I added ${description} to your list.`);
    expect(await listItemNames(owner)).toEqual(names);
  });

  test('merges with an existing item', async () => {
    const { owner, addItem } = await createSpeaker([{ name: 'Lemons', quantity: 2, unit: 'pcs' }]);

    await addItem('a lemon');

    expect(await readItems(owner, '/list')).toMatchObject([{ name: 'Lemons', quantity: 3 }]);
  });

  test.each([
    ['no item', ' ', "didn't catch"],
    ['a long name', `eggs and ${'x'.repeat(LIMITS.nameLength + 1)}`, 'too long'],
    ['a large amount', '2000000 kg rice', 'too large'],
    ['a large total', '900000 kg rice and 900000 kg rice', 'too large'],
  ])('names the cause and adds nothing for %s', async (_fault, text, cause) => {
    const { owner, addItem } = await createSpeaker();

    expect(await addItem(text)).toContain(cause);
    expect(await listItemNames(owner)).toEqual([]);
  });

  test('says that the list is full', async () => {
    const { owner, addItem } = await createSpeaker();
    const operations = Array.from({ length: LIMITS.listItems }, (_, index) =>
      createOperation({ name: `item ${index}` }),
    );
    while (operations.length > 0) {
      readBody(await sendOperations(owner, '/list', operations.splice(0, LIMITS.operationsPerMutation)));
    }

    expect(await addItem('milk')).toBe('Your list is full. Remove some items first.');
  });
});

describe('remove', () => {
  test.each([
    ['the milk', 'Milk'],
    ['tomato', 'Tomatoes'],
    ['courgettes', 'Zucchini'],
    ['milk', 'Whole milk'],
    ['birthday', 'Birthday candles'],
    ['wipes and nappies', 'Wipes and nappies'],
    ['bread from my list', 'Bread'],
  ])('"%s" removes %s', async (text, name) => {
    const { owner, removeItem } = await createSpeaker([name, 'Rice']);

    expect(await removeItem(text)).toBe(`I removed ${name} from your list.`);
    expect(await listItemNames(owner)).toEqual(['Rice']);
  });

  test.each([
    ['milk', 'Bread'],
    ['butter', 'Peanut butter'],
    ['egg', 'Eggplant'],
    ['milk', 'Coconut milk'],
    ['tomatoes', 'Tomato paste'],
    ['whole milk', 'Skimmed milk'],
  ])('"%s" does not remove %s', async (text, name) => {
    const { owner, removeItem } = await createSpeaker([name]);

    expect(await removeItem(text)).toBe("That isn't on your list");
    expect(await listItemNames(owner)).toEqual([name]);
  });

  test('prefers the exact name to a partial one', async () => {
    const { owner, removeItem } = await createSpeaker(['Whole milk', 'Milk']);

    await removeItem('milk');

    expect(await listItemNames(owner)).toEqual(['Whole milk']);
  });

  test('removes one item if its name is said twice', async () => {
    const { owner, removeItem } = await createSpeaker(['Whole milk', 'Milk']);

    expect(await removeItem('milk and milk')).toBe('I removed Milk from your list.');
    expect(await listItemNames(owner)).toEqual(['Whole milk']);
  });

  test('asks which item an ambiguous name means', async () => {
    const { owner, removeItem } = await createSpeaker(['Whole milk', 'Skimmed milk']);

    expect(await removeItem('milk')).toMatch(/^Did you mean Skimmed milk or Whole milk\?/);
    expect(await listItemNames(owner)).toHaveLength(2);
  });

  test('keeps the checked row of an item that is also unchecked', async () => {
    const { owner, removeItem } = await createSpeaker([{ name: 'Milk', checked: true }, 'Milk']);

    await removeItem('milk');

    expect(await readItems(owner, '/list')).toMatchObject([{ checked: true }]);
  });

  test('subtracts a smaller amount', async () => {
    const { owner, removeItem } = await createSpeaker([{ name: 'Rice', quantity: 2, unit: 'kg' }]);

    expect(await removeItem('500 grams of rice')).toBe('That leaves 1.5 kilograms of Rice on your list.');
    expect(await readItems(owner, '/list')).toMatchObject([{ quantity: 1.5 }]);
  });

  test('names the absent items among several', async () => {
    const { removeItem } = await createSpeaker(['Eggs']);

    expect(await removeItem('eggs and bread')).toBe(
      "I removed Eggs from your list. I couldn't find bread on your list.",
    );
  });
});

describe('tokens', () => {
  test.each([undefined, 'unknown'])('the token %s gets the re-link prompt', async (token) => {
    expect(await sendCommand(server, token, 'add', 'milk')).toBe(RELINK_TEXT);
  });

  test('a session token gets the re-link prompt', async () => {
    expect(await sendCommand(server, (await createOwner(server)).token, 'add', 'milk')).toBe(RELINK_TEXT);
  });

  test("another platform's token gets the re-link prompt", async () => {
    const { token } = await createSpeaker();

    expect(await sendCommand(server, token, 'add', 'milk', 'google')).toBe(RELINK_TEXT);
  });

  test('a revoked token gets the re-link prompt', async () => {
    const { owner, addItem } = await createSpeaker();

    await owner.delete('/voice-links/siri');

    expect(await addItem('milk')).toBe(RELINK_TEXT);
  });

  test('no session route accepts a voice token', async () => {
    const client = createClient(server, (await createSpeaker()).token);

    for (const operation of OPERATIONS.filter(({ isPublic }) => !isPublic)) {
      expectError(await client.inject(listSampleRequests(operation, 'Home')[0]), 401, 'unauthorized');
    }
  });

  test('a token follows its user to another household', async () => {
    const [formerOwner, newOwner] = [await createOwner(server), await createOwner(server)];
    const member = await addMember(server, formerOwner.household);
    const token = await createVoiceToken(member);
    await member.post('/household/leave');
    await member.post('/households/join', { code: newOwner.household.inviteCode });

    await sendCommand(server, token, 'add', 'milk');

    expect([await listItemNames(formerOwner), await listItemNames(newOwner)]).toEqual([[], ['milk']]);
  });

  test('a user without a household is told to join one', async () => {
    const token = await createVoiceToken(await signUp(server));

    expect(await sendCommand(server, token, 'add', 'milk')).toContain('not in a household');
  });
});

describe('without Alexa or Google configured', () => {
  test('lists the state of each platform', async () => {
    const { owner, addItem } = await createSpeaker();
    await addItem('milk');

    expect(readBody(await owner.get('/voice-links')).items).toEqual([
      { platform: 'alexa', isConfigured: false, linkedAt: null, lastUsedAt: null },
      { platform: 'google', isConfigured: false, linkedAt: null, lastUsedAt: null },
      { platform: 'siri', isConfigured: true, linkedAt: expect.any(String), lastUsedAt: expect.any(String) },
    ]);
  });

  test('issues no link code', async () => {
    const owner = await createOwner(server);

    expectError(
      await owner.post('/voice-links/codes', { platform: 'alexa' }),
      409,
      'platform_not_configured',
    );
  });

  test.each(['/voice/alexa/skill', '/voice/google/mcp'])('%s is off', async (url) => {
    expectError(await createClient(server).post(url, {}), 404, 'platform_not_configured');
  });
});

describe('rate limits', () => {
  const limitedServer = useTestServer({ config: { ...VOICE_SETTINGS, RATE_LIMIT_MULTIPLIER: 0.025 } });

  test("limits a user's commands", async () => {
    const client = createClient(limitedServer, await createVoiceToken(await signUp(limitedServer)));
    const addMilk = () => client.post('/voice/siri', { intent: 'add', item: 'milk' });
    for (let count = 0; count < 3; count++) readBody(await addMilk());

    expectError(await addMilk(), 429, 'rate_limited');
  });

  test('limits the link codes that an address tries', async () => {
    await submitLinkCode(limitedServer, 'AAAAAAAA');

    const response = await submitLinkCode(limitedServer, 'BBBBBBBB');

    expect(response.statusCode).toBe(429);
    expect(response.body).toContain('Too many tries');
  });
});
