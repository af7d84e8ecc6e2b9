import { Type } from 'typebox';
import {
  GatewayError,
  type ApplianceAccount,
  type ApplianceGateway,
  type ReportedAppliance,
} from '../gateway';
import { HomeAssistantConnection } from './connection';
import { readDevices } from './devices';
import { homeConnect } from './homeConnect';
import { miele } from './miele';

const INTEGRATIONS = [homeConnect, miele];
const DEFAULT_TIMEOUTS = { readMs: 7000, sendMs: 20_000 };

async function listDevices(connection: HomeAssistantConnection) {
  const devices = await readDevices(
    connection,
    INTEGRATIONS.map(({ domain }) => domain),
  );
  return INTEGRATIONS.flatMap((integration) =>
    devices
      .filter(({ entities }) => entities.some(({ platform }) => platform === integration.domain))
      .map((device) => ({ device, integration })),
  );
}

async function findDevice(connection: HomeAssistantConnection, haId: string) {
  return (await listDevices(connection)).find(({ device }) => device.id === haId);
}

/** Each call opens its own connection, so no API process holds state. The caller checks the allowlist. */
export function createHomeAssistantGateway(
  account: ApplianceAccount,
  timeouts = DEFAULT_TIMEOUTS,
): ApplianceGateway {
  async function runConnected<Result>(
    timeoutMs: number,
    operation: (connection: HomeAssistantConnection) => Promise<Result>,
  ): Promise<Result> {
    const connection = new HomeAssistantConnection(account.origin, timeoutMs);
    try {
      await connection.authenticate(account);
      return await operation(connection);
    } finally {
      connection.close();
    }
  }

  return {
    list: (knownAppliances = []) =>
      runConnected(timeouts.readMs, async (connection) => {
        const appliances: ReportedAppliance[] = [];
        for (const { device, integration } of await listDevices(connection)) {
          const known = knownAppliances.find(({ haId }) => haId === device.id);
          if (!known && !integration.isOven(device)) continue;
          appliances.push({
            haId: device.id,
            brand: device.manufacturer ?? '',
            name: device.name_by_user || device.name || 'Oven',
            status: integration.getStatus(device),
            isRemoteStartEnabled: integration.isRemoteStartEnabled(device),
            programs: await integration.listPrograms(device, known?.programs ?? [], connection),
          });
        }
        return appliances;
      }),

    send: ({ haId, ...setting }) =>
      runConnected(timeouts.sendMs, async (connection) => {
        const match = await findDevice(connection, haId);
        if (!match) throw new GatewayError('command_refused', 'The device is not in the device registry.');
        const call = await match.integration.createStartCall(match.device, setting, connection);
        try {
          await connection.request({ type: 'call_service', ...call }, Type.Unknown());
        } catch (error) {
          if (error instanceof GatewayError && error.code === 'command_refused') throw error;
          // Home Assistant continues an action after its caller disconnects.
          throw new GatewayError('outcome_unknown', 'call_service returned no result.');
        }
      }),

    status: (haId) =>
      runConnected(timeouts.readMs, async (connection) => {
        const match = await findDevice(connection, haId);
        return match ? match.integration.getStatus(match.device) : 'offline';
      }),
  };
}
