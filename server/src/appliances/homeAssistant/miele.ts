import { Type, type Static } from 'typebox';
import { OVEN_PROGRAMS, type OvenProgram, type OvenStatus, type TemperatureRange } from '../../../../domain';
import { GatewayError } from '../gateway';
import type { HomeAssistantConnection } from './connection';
import { getEntityState, type Device, type OvenIntegration } from './devices';

const OVEN_MODELS = [
  'Oven',
  'Oven microwave',
  'Steam oven',
  'Steam oven combi',
  'Steam oven micro',
  'Dialog oven',
];

const PROGRAM_IDS: Record<OvenProgram, number[]> = {
  fan: [13],
  conventional: [24],
  fan_grill: [29],
  grill: [10, 9],
  bottom_heat: [31],
};

const STATUSES_BY_STATE = new Map<string, OvenStatus>([
  ['off', 'idle'],
  ['on', 'idle'],
  ['idle', 'idle'],
  ['program_ended', 'idle'],
  ['programmed', 'waiting'],
  ['waiting_to_start', 'waiting'],
  ['pause', 'waiting'],
  ['in_use', 'running'],
  ['failure', 'error'],
  ['program_interrupted', 'error'],
]);

const ProgramSchema = Type.Object({
  program_id: Type.Integer(),
  parameters: Type.Object({
    temperature: Type.Optional(
      Type.Partial(Type.Object({ min: Type.Number(), max: Type.Number(), step: Type.Number() })),
    ),
  }),
});
type MieleProgram = Static<typeof ProgramSchema>;

/** Calls Miele's cloud, and is refused unless the oven is ready for remote control. */
async function fetchPrograms(device: Device, connection: HomeAssistantConnection): Promise<MieleProgram[]> {
  const { response } = await connection.request(
    {
      type: 'call_service',
      domain: 'miele',
      service: 'get_programs',
      service_data: { device_id: device.id },
      return_response: true,
    },
    Type.Object({ response: Type.Object({ programs: Type.Array(ProgramSchema) }) }),
  );
  return response.programs;
}

function findProgram(offeredPrograms: MieleProgram[], program: OvenProgram): MieleProgram | undefined {
  return PROGRAM_IDS[program].flatMap((id) =>
    offeredPrograms.filter((offered) => offered.program_id === id),
  )[0];
}

function getRange({ parameters }: MieleProgram): TemperatureRange | null {
  const { min, max, step } = parameters.temperature ?? {};
  return min && max ? { minC: min, maxC: max, stepC: step || 1 } : null;
}

export const miele: OvenIntegration = {
  domain: 'miele',

  isOven: (device) => OVEN_MODELS.includes(String(device.model)),

  getStatus: (device) => STATUSES_BY_STATE.get(getEntityState(device, 'status')) ?? 'offline',

  // Which of the two sensors a start requires varies by model.
  isRemoteStartEnabled(device) {
    const states = [getEntityState(device, 'remote_control'), getEntityState(device, 'mobile_start')];
    return states.includes('on') || !states.includes('off');
  },

  async listPrograms(device, knownPrograms, connection) {
    const isReady = miele.getStatus(device) === 'idle' && miele.isRemoteStartEnabled(device);
    if (knownPrograms.length > 0 || !isReady) return knownPrograms;

    const offeredPrograms = await fetchPrograms(device, connection).catch((error: unknown) => {
      if (error instanceof GatewayError && error.code === 'command_refused') return [];
      throw error;
    });
    return OVEN_PROGRAMS.flatMap((program) => {
      const offered = findProgram(offeredPrograms, program);
      return offered ? [{ program, range: getRange(offered) }] : [];
    });
  },

  async createStartCall(device, { program, tempC, minutes }, connection) {
    const offered = findProgram(await fetchPrograms(device, connection), program);
    if (!offered)
      throw new GatewayError('command_refused', `The oven does not offer the program ${program}.`);
    return {
      domain: 'miele',
      service: 'set_program_oven',
      service_data: {
        device_id: device.id,
        program_id: offered.program_id,
        temperature: tempC,
        ...(minutes > 0 && { duration: { minutes } }),
      },
    };
  },
};
