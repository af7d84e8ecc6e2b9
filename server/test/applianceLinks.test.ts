import { describe, expect, test } from 'vitest';
import { createBoschOven, startHomeAssistant } from './fakes/homeAssistant';
import { addMember, createClient, createOwner, expectError, readBody, useTestServer } from './helpers';
import { createLinkedHousehold, createUnlinkedHousehold, startOvenApi } from './helpers/ovens';

const server = useTestServer();

const readAppliances = async (client) => readBody(await client.get('/appliances'));

describe('the allowlist', () => {
  test('is empty by default, which disables linking', async () => {
    const hub = await startHomeAssistant();
    const owner = await createOwner(await startOvenApi(server));

    const response = await owner.put('/appliance-link', { address: hub.origin, token: hub.token });

    expectError(response, 409, 'ovens_not_enabled');
    expect(await readAppliances(owner)).toEqual({ isEnabled: false, link: null, items: [] });
    expect(hub.connectionCount).toBe(0);
  });

  test.each([
    ['another port', (_allowed, other) => other],
    ['the allowed host as credentials', (allowed, other) => `${allowed}@${new URL(other).host}`],
    ['the allowed origin as a path', (allowed, other) => `${other}/${allowed}`],
    ['another scheme', (allowed) => allowed.replace('http:', 'https:')],
  ])('refuses %s without connecting', async (_name, createAddress) => {
    const { hub, owner } = await createUnlinkedHousehold(server);
    const otherHub = await startHomeAssistant();
    const address = createAddress(hub.origin, otherHub.origin);

    expectError(
      await owner.put('/appliance-link', { address, token: hub.token }),
      400,
      'address_not_allowed',
    );
    expect([hub.connectionCount, otherHub.connectionCount]).toEqual([0, 0]);
  });

  test('accepts a pasted address with a path and no scheme', async () => {
    const { hub, owner } = await createUnlinkedHousehold(server);
    const address = ` ${new URL(hub.origin).host}/lovelace/0 `;

    const { link } = readBody(await owner.put('/appliance-link', { address, token: `${hub.token}\n` }));

    expect(link).toEqual({ accountRef: hub.origin, status: 'active' });
  });

  test('also applies to an existing link', async () => {
    const { hub, owner } = await createLinkedHousehold(server);
    const api = await startOvenApi(server, (await startHomeAssistant()).origin);

    const { link } = await readAppliances(createClient(api, owner.token));

    expect([link.status, hub.connectionCount]).toEqual(['expired', 1]);
  });

  test('prevents startup without an encryption key', async () => {
    const { origin } = await startHomeAssistant();

    await expect(startOvenApi(server, origin, '')).rejects.toThrow('requires APPLIANCE_TOKEN_KEY');
  });
});

describe('the token', () => {
  test('is neither stored in plain text nor returned', async () => {
    const { hub, owner } = await createLinkedHousehold(server);

    const [row] = await server.dataSource.query('SELECT * FROM appliance_links WHERE "linkedBy" = $1', [
      owner.id,
    ]);

    expect(row.encryptedToken.includes(hub.token)).toBe(false);
    expect((await owner.get('/appliances')).body).not.toContain(hub.token);
  });

  test('does not replace a working link if it is rejected', async () => {
    const { hub, owner } = await createLinkedHousehold(server);

    expectError(
      await owner.put('/appliance-link', { address: hub.origin, token: 'wrong' }),
      409,
      'token_rejected',
    );
    expect((await readAppliances(owner)).link.status).toBe('active');
  });

  test('is not sent again after auth_invalid', async () => {
    const { hub, owner } = await createLinkedHousehold(server);
    hub.token = 'replaced';

    await readAppliances(owner);
    const { link } = await readAppliances(owner);

    expect([link.status, hub.connectionCount]).toEqual(['expired', 2]);
  });

  test('counts as expired after the encryption key is replaced', async () => {
    const { hub, owner } = await createLinkedHousehold(server);
    const api = await startOvenApi(server, hub.origin, 'cd'.repeat(32));

    expect((await readAppliances(createClient(api, owner.token))).link.status).toBe('expired');
  });

  test('is deleted when the member who entered it leaves', async () => {
    const { hub, api, owner } = await createUnlinkedHousehold(server);
    const member = await addMember(api, owner.household);
    readBody(await member.put('/appliance-link', { address: hub.origin, token: hub.token }));

    await member.post('/household/leave');

    expect((await readAppliances(owner)).link).toBeNull();
  });
});

test('keeps a known oven that was offline when Home Assistant loaded it', async () => {
  const { hub, owner, oven } = await createLinkedHousehold(server);
  hub.devices = [
    createBoschOven({ operation_state: ['unavailable'], active_program: ['unavailable', { options: [] }] }),
  ];

  expect((await readAppliances(owner)).items).toEqual([{ ...oven, online: false, status: 'offline' }]);
});

test('lists the known ovens as offline while Home Assistant is unreachable', async () => {
  const { hub, owner, oven } = await createLinkedHousehold(server);
  hub.mode = 'invalidJson';

  expect(await readAppliances(owner)).toMatchObject({
    link: { status: 'unreachable' },
    items: [{ id: oven.id, online: false }],
  });
});

test('drops an oven that was removed from Home Assistant', async () => {
  const { hub, owner } = await createLinkedHousehold(server);
  hub.devices = [];

  expect((await readAppliances(owner)).items).toEqual([]);
});

test('unlinking removes the link and its ovens', async () => {
  const { owner } = await createLinkedHousehold(server);

  await owner.delete('/appliance-link');

  expect(await readAppliances(owner)).toEqual({ isEnabled: true, link: null, items: [] });
});
