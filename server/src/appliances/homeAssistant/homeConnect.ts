import { OVEN_PROGRAMS, type OvenProgram, type OvenStatus, type TemperatureRange } from '../../../../domain';
import { findEntity, getEntityState, type Device, type OvenIntegration } from './devices';

const PROGRAM_PREFIX = 'cooking_oven_program_heating_mode_';

const HEATING_MODES: Record<OvenProgram, string[]> = {
  fan: ['hot_air', '3_d_hot_air'],
  conventional: ['top_bottom_heating'],
  fan_grill: ['hot_air_grilling'],
  grill: ['grill_large_area'],
  bottom_heat: ['bottom_heating'],
};

const STATUSES_BY_OPERATION_STATE = new Map<string, OvenStatus>([
  ['inactive', 'idle'],
  ['ready', 'idle'],
  ['finished', 'idle'],
  ['delayedstart', 'waiting'],
  ['pause', 'waiting'],
  ['actionrequired', 'waiting'],
  ['run', 'running'],
  ['error', 'error'],
  ['aborting', 'error'],
]);

/** The list is empty if the oven was offline when Home Assistant loaded it. */
function listProgramKeys(device: Device): string[] {
  const options = findEntity(device, 'active_program')?.attributes.options;
  return Array.isArray(options) ? options.map(String).filter((key) => key.startsWith(PROGRAM_PREFIX)) : [];
}

function findProgramKey(device: Device, program: OvenProgram): string | undefined {
  const offeredKeys = listProgramKeys(device);
  return HEATING_MODES[program].map((mode) => PROGRAM_PREFIX + mode).find((key) => offeredKeys.includes(key));
}

/** Home Connect reports a range only for the active program, or else for the selected one. */
function findRange(device: Device, programKey: string): TemperatureRange | null {
  const currentKey = [
    getEntityState(device, 'active_program'),
    getEntityState(device, 'selected_program'),
  ].find((key) => key.startsWith('cooking_oven_program_'));
  const setpoint = findEntity(device, 'setpoint_temperature');
  if (currentKey !== programKey || !setpoint || setpoint.state === 'unavailable') return null;

  const { min, max, step, unit_of_measurement: unit } = setpoint.attributes;
  if (typeof min !== 'number' || typeof max !== 'number' || typeof step !== 'number') return null;
  const convertToCelsius = (value: number) => (unit === '°F' ? ((value - 32) * 5) / 9 : value);
  const minC = Math.ceil(convertToCelsius(min));
  // A minimum of 0 °C or less is the default of a number entity without constraints.
  if (minC <= 0) return null;
  return { minC, maxC: Math.floor(convertToCelsius(max)), stepC: Math.max(Math.round(step), 1) };
}

/** Bosch, Siemens and Neff. */
export const homeConnect: OvenIntegration = {
  domain: 'home_connect',

  isOven: (device) => listProgramKeys(device).length > 0,

  getStatus(device) {
    const connectivity = device.entities.find(({ attributes }) => attributes.device_class === 'connectivity');
    if (connectivity?.state === 'off') return 'offline';
    return STATUSES_BY_OPERATION_STATE.get(getEntityState(device, 'operation_state')) ?? 'offline';
  },

  isRemoteStartEnabled: (device) =>
    getEntityState(device, 'remote_start') !== 'off' &&
    getEntityState(device, 'remote_control') !== 'off' &&
    getEntityState(device, 'local_control') !== 'on',

  async listPrograms(device, knownPrograms) {
    if (listProgramKeys(device).length === 0) return knownPrograms;
    return OVEN_PROGRAMS.flatMap((program) => {
      const programKey = findProgramKey(device, program);
      const knownRange = knownPrograms.find((known) => known.program === program)?.range ?? null;
      return programKey ? [{ program, range: findRange(device, programKey) ?? knownRange }] : [];
    });
  },

  async createStartCall(device, { program, tempC, minutes }) {
    return {
      domain: 'home_connect',
      service: 'set_program_and_options',
      service_data: {
        device_id: device.id,
        affects_to: 'active_program',
        program: findProgramKey(device, program) ?? PROGRAM_PREFIX + HEATING_MODES[program][0],
        cooking_oven_option_setpoint_temperature: tempC,
        ...(minutes > 0 && { b_s_h_common_option_duration: minutes * 60 }),
      },
    };
  },
};
