import { describe, expect, test } from 'vitest';
import { createHomeAssistantGateway } from '../src/appliances/homeAssistant/homeAssistantGateway';
import { createBoschOven, createMieleDevice, startHomeAssistant } from './fakes/homeAssistant';

const SETTING = { program: 'fan', tempC: 200, minutes: 25 };

async function createGateway(devices?, timeouts?) {
  const hub = await startHomeAssistant(devices);
  const account = { linkId: 'link', origin: hub.origin, token: hub.token };
  return { hub, gateway: createHomeAssistantGateway(account, timeouts) };
}

async function listFirstOven(device, knownAppliances?) {
  const { gateway } = await createGateway([device]);
  return (await gateway.list(knownAppliances))[0];
}

describe('Home Connect', () => {
  test('lists an oven with a range only for the selected program', async () => {
    expect(await listFirstOven(createBoschOven())).toEqual({
      haId: 'bosch',
      brand: 'Bosch',
      name: 'Kitchen oven',
      status: 'idle',
      isRemoteStartEnabled: true,
      programs: [
        { program: 'fan', range: null },
        { program: 'conventional', range: { minC: 30, maxC: 240, stepC: 5 } },
      ],
    });
  });

  test.each([
    [
      'converts a range in °F inward',
      '180',
      { min: 85, max: 550, unit_of_measurement: '°F' },
      { minC: 30, maxC: 287, stepC: 5 },
    ],
    ['ignores the default range of an entity without constraints', '20', { min: 0, max: 100 }, null],
    ['ignores the stale range of an unavailable entity', 'unavailable', { min: 30, max: 60 }, null],
  ])('%s', async (_name, state, attributes, expectedRange) => {
    const oven = await listFirstOven(
      createBoschOven({ setpoint_temperature: [state, { step: 5, ...attributes }] }),
    );

    expect(oven.programs[1].range).toEqual(expectedRange);
  });

  test('keeps a range that was reported earlier', async () => {
    const fanProgram = { program: 'fan', range: { minC: 30, maxC: 275, stepC: 5 } };

    const oven = await listFirstOven(createBoschOven(), [{ haId: 'bosch', programs: [fanProgram] }]);

    expect(oven.programs[0]).toEqual(fanProgram);
  });

  test.each([
    ['remote_start', 'off'],
    ['remote_control', 'off'],
    ['local_control', 'on'],
  ])('reports remote start as disabled if %s is %s', async (key, state) => {
    expect((await listFirstOven(createBoschOven({ [key]: [state] }))).isRemoteStartEnabled).toBe(false);
  });

  test('leaves out an appliance without heating programs', async () => {
    const options = ['dishcare_dishwasher_program_eco_50'];

    expect(
      await listFirstOven(createBoschOven({ active_program: ['unknown', { options }] })),
    ).toBeUndefined();
  });

  test("starts the oven's own program key with a duration in seconds", async () => {
    const { hub, gateway } = await createGateway();

    await gateway.send({ haId: 'bosch', ...SETTING });

    expect(hub.serviceCalls).toEqual([
      {
        type: 'call_service',
        domain: 'home_connect',
        service: 'set_program_and_options',
        service_data: {
          device_id: 'bosch',
          affects_to: 'active_program',
          program: 'cooking_oven_program_heating_mode_3_d_hot_air',
          cooking_oven_option_setpoint_temperature: 200,
          b_s_h_common_option_duration: 1500,
        },
      },
    ]);
  });
});

describe('Miele', () => {
  test('lists only ovens, with the range of each program', async () => {
    const { gateway } = await createGateway([createMieleDevice('Dishwasher'), createMieleDevice()]);

    expect(await gateway.list()).toMatchObject([
      {
        haId: 'miele-Oven',
        programs: [
          { program: 'fan', range: { minC: 30, maxC: 250, stepC: 5 } },
          { program: 'grill', range: null },
        ],
      },
    ]);
  });

  test('does not fetch known programs again', async () => {
    const { hub, gateway } = await createGateway([createMieleDevice()]);

    await gateway.list(await gateway.list());

    expect(hub.serviceCalls).toHaveLength(1);
  });

  test('starts a program by id with a duration in minutes', async () => {
    const { hub, gateway } = await createGateway([createMieleDevice()]);

    await gateway.send({ haId: 'miele-Oven', ...SETTING });

    expect(hub.listStartCalls()).toEqual([
      {
        type: 'call_service',
        domain: 'miele',
        service: 'set_program_oven',
        service_data: {
          device_id: 'miele-Oven',
          program_id: 13,
          temperature: 200,
          duration: { minutes: 25 },
        },
      },
    ]);
  });
});

test.each([
  ['running', createBoschOven({ operation_state: ['run'] })],
  ['error', createBoschOven({ operation_state: ['error'] })],
  ['offline', createBoschOven({ connectivity: ['off', { device_class: 'connectivity' }] })],
  ['running', createMieleDevice('Oven', { status: ['in_use'] })],
  ['waiting', createMieleDevice('Oven', { status: ['programmed'] })],
  ['offline', createMieleDevice('Oven', { status: ['not_connected'] })],
])('reads the status %s (case %#)', async (expectedStatus, device) => {
  const { gateway } = await createGateway([device]);

  expect(await gateway.status(device.entry.id)).toBe(expectedStatus);
});

test.each(['silent', 'invalidJson'])('reports a server in the mode %s as unreachable', async (mode) => {
  const { hub, gateway } = await createGateway([], { readMs: 300, sendMs: 300 });
  hub.mode = mode;

  await expect(gateway.list()).rejects.toMatchObject({ code: 'hub_unreachable' });
});

test('does not follow a redirect', async () => {
  const { hub, gateway } = await createGateway();
  const redirectTarget = await startHomeAssistant();
  hub.redirectUrl = `${redirectTarget.origin}/api/websocket`;

  await expect(gateway.list()).rejects.toMatchObject({ code: 'hub_unreachable' });
  expect(redirectTarget.connectionCount).toBe(0);
});
