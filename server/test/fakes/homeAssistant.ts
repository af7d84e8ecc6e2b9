import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { WebSocketServer } from 'ws';

const HOME_ASSISTANT_TOKEN = 'long-lived-test-token';
const MODE_PREFIX = 'cooking_oven_program_heating_mode_';

/** `entities` maps a translation key to the entity's state and attributes. */
export function createBoschOven(entities = {}) {
  const options = ['3_d_hot_air', 'top_bottom_heating'].map((mode) => MODE_PREFIX + mode);
  return {
    entry: { id: 'bosch', name: 'Oven', name_by_user: 'Kitchen oven', manufacturer: 'Bosch', model: 'HBG7' },
    platform: 'home_connect',
    entities: {
      connectivity: ['on', { device_class: 'connectivity' }],
      operation_state: ['ready'],
      remote_start: ['on'],
      active_program: ['unknown', { options }],
      selected_program: [`${MODE_PREFIX}top_bottom_heating`, { options }],
      setpoint_temperature: ['180', { min: 30, max: 240, step: 5, unit_of_measurement: '°C' }],
      ...entities,
    },
  };
}

export function createMieleDevice(model = 'Oven', entities = {}) {
  return {
    entry: { id: `miele-${model}`, name: model, name_by_user: null, manufacturer: 'Miele', model },
    platform: 'miele',
    entities: { status: ['on'], remote_control: ['on'], mobile_start: ['off'], ...entities },
  };
}

const MIELE_PROGRAMS = [
  {
    program_id: 13,
    program: 'Fan plus',
    parameters: { temperature: { min: 30, max: 250, step: 5 }, duration: {} },
  },
  { program_id: 9, program: 'Economy grill', parameters: {} },
];

function listEntities(devices) {
  return devices.flatMap(({ entry, platform, entities }) =>
    Object.entries(entities).map(([key, [state, attributes = {}]]) => {
      const entityId = `sensor.${entry.id}_${key}_renamed`;
      const translationKey = key === 'connectivity' ? null : key;
      return {
        entry: { entity_id: entityId, platform, device_id: entry.id, translation_key: translationKey },
        state: { entity_id: entityId, state, attributes },
      };
    }),
  );
}

function getResult(devices, { type, service }) {
  if (type === 'config/device_registry/list') return devices.map(({ entry }) => entry);
  if (type === 'config/entity_registry/list') return listEntities(devices).map(({ entry }) => entry);
  if (type === 'get_states') return listEntities(devices).map(({ state }) => state);
  return { context: {}, response: service === 'get_programs' ? { programs: MIELE_PROGRAMS } : null };
}

/**
 * Serves Home Assistant's WebSocket protocol on a loopback port until the test ends.
 * A test changes the behavior by assigning to the fields of the result.
 */
export async function startHomeAssistant(devices = [createBoschOven()]) {
  const hub = {
    origin: '',
    devices,
    token: HOME_ASSISTANT_TOKEN,
    mode: 'normal' as 'normal' | 'silent' | 'invalidJson' | 'refuseStart' | 'disconnectOnStart',
    redirectUrl: null as string | null,
    connectionCount: 0,
    serviceCalls: [],
    listStartCalls: () => hub.serviceCalls.filter(({ service }) => service !== 'get_programs'),
  };
  const httpServer = createServer().on('connection', () => hub.connectionCount++);
  const webSocketServer = new WebSocketServer({
    server: httpServer,
    path: '/api/websocket',
    verifyClient: (_request, accept) =>
      hub.redirectUrl ? accept(false, 302, 'Found', { Location: hub.redirectUrl }) : accept(true),
  });

  webSocketServer.on('connection', (socket) => {
    const sendMessage = (message) => socket.send(JSON.stringify(message));
    if (hub.mode === 'silent') return;
    if (hub.mode === 'invalidJson') return socket.send('<html>');
    sendMessage({ type: 'auth_required', ha_version: '2026.9.2' });

    socket.once('message', (authData) => {
      if (JSON.parse(authData).access_token !== hub.token) {
        sendMessage({ type: 'auth_invalid', message: 'Invalid access token or password' });
        return socket.close();
      }
      sendMessage({ type: 'auth_ok', ha_version: '2026.9.2' });
      socket.on('message', (data) => {
        const { id, ...command } = JSON.parse(data);
        if (command.type === 'call_service') hub.serviceCalls.push(command);
        const isStart = command.service?.startsWith('set_program');
        if (isStart && hub.mode === 'disconnectOnStart') return socket.terminate();
        if (isStart && hub.mode === 'refuseStart') {
          const error = { code: 'home_assistant_error', message: 'The door is open' };
          return sendMessage({ id, type: 'result', success: false, error });
        }
        sendMessage({ id, type: 'result', success: true, result: getResult(hub.devices, command) });
      });
    });
  });

  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  hub.origin = `http://127.0.0.1:${httpServer.address().port}`;
  onTestFinished(() => {
    for (const client of webSocketServer.clients) client.terminate();
    httpServer.close();
  });
  return hub;
}
