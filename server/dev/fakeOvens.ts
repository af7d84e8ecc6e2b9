import { OVEN_PROGRAMS, type OvenStatus } from '../../domain';
import {
  GatewayError,
  type ApplianceGatewayFactory,
  type ReportedAppliance,
} from '../src/appliances/gateway';

/** The fake connects to nothing; this address only has to pass the allowlist. */
export const FAKE_OVEN_ADDRESS = 'https://home.example';

export const FAKE_OVEN_SETTINGS = {
  HOME_ASSISTANT_ORIGINS: FAKE_OVEN_ADDRESS,
  APPLIANCE_TOKEN_KEY: '0'.repeat(64),
};

const START_DELAY_MS = 2000;
const RUN_DURATION_MS = 120_000;
const PROGRAMS = OVEN_PROGRAMS.map((program) => ({ program, range: { minC: 30, maxC: 240, stepC: 5 } }));

function createOven(haId: string, brand: string, name: string, status: OvenStatus): ReportedAppliance {
  return { haId, brand, name, status, isRemoteStartEnabled: true, programs: PROGRAMS };
}

/**
 * Returns gateways with an online and an offline oven per link. The token selects the behavior:
 * `invalid` is rejected, `offline` has only the offline oven, `failing` refuses every command,
 * `expiring` is rejected when a command is sent, and any other token works.
 */
export function createFakeOvenFactory(): ApplianceGatewayFactory {
  const sendTimesByLinkId = new Map<string, number>();

  return ({ linkId, token }) => {
    function listOvens(): ReportedAppliance[] {
      const elapsedMs = Date.now() - (sendTimesByLinkId.get(linkId) ?? 0);
      const isRunning = elapsedMs >= START_DELAY_MS && elapsedMs < RUN_DURATION_MS;
      const onlineOven = createOven('kitchen', 'Bosch', 'Kitchen oven', isRunning ? 'running' : 'idle');
      const offlineOven = createOven('steam', 'Miele', 'Steam oven', 'offline');
      return token === 'offline' ? [offlineOven] : [onlineOven, offlineOven];
    }

    return {
      async list() {
        if (token === 'invalid') throw new GatewayError('token_rejected', 'The token is "invalid".');
        return listOvens();
      },
      async send() {
        if (token === 'expiring') throw new GatewayError('token_rejected', 'The token is "expiring".');
        if (token === 'failing') throw new GatewayError('command_refused', 'The door is open');
        sendTimesByLinkId.set(linkId, Date.now());
      },
      status: async (haId) => listOvens().find((oven) => oven.haId === haId)?.status ?? 'offline',
    };
  };
}
