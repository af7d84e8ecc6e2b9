import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { findLibraryRecipe } from '../src/recipes/library';
import { createBoschOven } from './fakes/homeAssistant';
import { createClient, createOwner, expectError, readBody, useTestServer } from './helpers';
import { createLinkedHousehold, startOvenApi } from './helpers/ovens';

const server = useTestServer();

// The recipe's step is 250 °C, and the oven's maximum is 240 °C.
const RECIPE_ID = 'margherita-pizza';
const CLAMPED_SETTING = { program: 'conventional', tempC: 240, minutes: 8 };

async function prepareHousehold() {
  const { hub, api, owner, oven } = await createLinkedHousehold(server);
  const [{ stepIndex }] = (await findLibraryRecipe(server.dataSource.manager, RECIPE_ID)).applianceSteps;
  const request = {
    id: randomUUID(),
    applianceId: oven.id,
    recipeId: RECIPE_ID,
    stepIndex,
    expectedSetting: CLAMPED_SETTING,
  };
  return {
    hub,
    api,
    owner,
    request,
    sendCommand: (fields = {}, client = owner) =>
      client.post('/appliance-commands', { ...request, ...fields }),
    listCommands: async () => readBody(await owner.get(`/appliance-commands?recipeId=${RECIPE_ID}`)).items,
    setOperationState: (state) => (hub.devices = [createBoschOven({ operation_state: [state] })]),
  };
}

function backdateCommand(id, state) {
  return server.dataSource.query(
    `UPDATE appliance_commands SET state = $2, "createdAt" = now() - interval '2 minutes' WHERE id = $1`,
    [id, state],
  );
}

test("sends the recipe's step with the clamped temperature", async () => {
  const { hub, sendCommand } = await prepareHousehold();

  expect(readBody(await sendCommand())).toMatchObject({ state: 'sent', payload: CLAMPED_SETTING });
  expect(hub.listStartCalls()).toMatchObject([
    { service_data: { cooking_oven_option_setpoint_temperature: 240, b_s_h_common_option_duration: 480 } },
  ]);
});

describe('refusals', () => {
  test.each([{ tempC: 250 }, { program: 'fan' }, { minutes: 80 }])(
    'an expected setting with %j',
    async (change) => {
      const { hub, sendCommand } = await prepareHousehold();

      expectError(
        await sendCommand({ expectedSetting: { ...CLAMPED_SETTING, ...change } }),
        409,
        'setting_changed',
      );
      expect(hub.serviceCalls).toEqual([]);
    },
  );

  test.each([
    ['oven_offline', { operation_state: ['unavailable'] }],
    ['oven_busy', { operation_state: ['run'] }],
    ['remote_start_disabled', { remote_start: ['off'] }],
  ])('an oven that has become %s', async (expectedCode, entities) => {
    const { hub, sendCommand } = await prepareHousehold();
    hub.devices = [createBoschOven(entities)];

    expectError(await sendCommand(), 409, expectedCode);
    expect(hub.serviceCalls).toEqual([]);
  });

  test('a revoked token', async () => {
    const { hub, sendCommand } = await prepareHousehold();
    hub.token = 'replaced';

    expectError(await sendCommand(), 409, 'link_expired');
  });

  test("another household's oven", async () => {
    const { hub, api, sendCommand } = await prepareHousehold();
    const outsider = await createOwner(api);
    readBody(await outsider.put('/appliance-link', { address: hub.origin, token: hub.token }));

    expectError(await sendCommand({}, outsider), 404, 'appliance_not_found');
  });
});

describe('at most one start', () => {
  test('for one id sent to two API processes at once', async () => {
    const { hub, owner, request, sendCommand } = await prepareHousehold();
    const secondClient = createClient(await startOvenApi(server, hub.origin), owner.token);

    const responses = await Promise.all(
      [owner, secondClient, owner].map((client) => sendCommand({}, client)),
    );

    expect(responses.map((response) => readBody(response).id)).toEqual([request.id, request.id, request.id]);
    expect(hub.listStartCalls()).toHaveLength(1);
  });

  test('for two ids sent to one oven at once', async () => {
    const { hub, sendCommand } = await prepareHousehold();

    const responses = await Promise.all([sendCommand(), sendCommand({ id: randomUUID() })]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
    expect(hub.listStartCalls()).toHaveLength(1);
  });

  test('for a request repeated after an unknown outcome', async () => {
    const { hub, sendCommand } = await prepareHousehold();
    hub.mode = 'disconnectOnStart';
    await sendCommand();
    hub.mode = 'normal';

    expect(readBody(await sendCommand())).toMatchObject({ state: 'failed', error: 'outcome_unknown' });
    expect(hub.listStartCalls()).toHaveLength(1);
  });
});

describe('the state of a command', () => {
  test("is failed with Home Assistant's reason after a refusal", async () => {
    const { hub, sendCommand, listCommands } = await prepareHousehold();
    hub.mode = 'refuseStart';

    await sendCommand();

    expect(await listCommands()).toMatchObject([
      { state: 'failed', error: 'command_refused', errorDetail: 'The door is open' },
    ]);
  });

  test.each([
    ['ready', { state: 'sent' }],
    ['run', { state: 'running' }],
    ['error', { state: 'failed', error: 'oven_error' }],
  ])('follows the operation state %s', async (operationState, expectedCommand) => {
    const { sendCommand, listCommands, setOperationState } = await prepareHousehold();
    await sendCommand();

    setOperationState(operationState);

    expect(await listCommands()).toMatchObject([expectedCommand]);
  });

  test.each([
    ['sent', 'start_timeout'],
    ['pending', 'outcome_unknown'],
  ])('times out from %s as %s', async (state, expectedError) => {
    const { request, sendCommand, listCommands } = await prepareHousehold();
    await sendCommand();

    await backdateCommand(request.id, state);

    expect(await listCommands()).toMatchObject([{ state: 'failed', error: expectedError }]);
  });

  test('is no longer listed once the oven has finished', async () => {
    const { sendCommand, listCommands, setOperationState } = await prepareHousehold();
    await sendCommand();
    setOperationState('run');
    await listCommands();

    setOperationState('finished');

    expect(await listCommands()).toEqual([]);
  });

  test('does not block the next start after its timeout', async () => {
    const { request, sendCommand } = await prepareHousehold();
    await sendCommand();
    await backdateCommand(request.id, 'sent');

    expect(readBody(await sendCommand({ id: randomUUID() })).state).toBe('sent');
  });
});
