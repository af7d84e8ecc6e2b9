import type { ApplianceStep, OvenProgram } from './recipes';

/** `waiting` is a program that is set but paused or delayed. */
export const OVEN_STATUSES = ['offline', 'idle', 'waiting', 'running', 'error'] as const;
export type OvenStatus = (typeof OVEN_STATUSES)[number];

export interface TemperatureRange {
  minC: number;
  maxC: number;
  stepC: number;
}

export interface SupportedProgram {
  program: OvenProgram;
  /** Null if the oven has not reported a range for the program. */
  range: TemperatureRange | null;
}

export interface Oven {
  status: OvenStatus;
  isRemoteStartEnabled: boolean;
  programs: SupportedProgram[];
}

/** A duration of 0 minutes sets no duration. */
export type OvenSetting = Omit<ApplianceStep, 'stepIndex'>;

export type SendBlocker =
  | 'oven_offline'
  | 'oven_error'
  | 'oven_busy'
  | 'remote_start_disabled'
  | 'program_unsupported'
  | 'duration_unsupported';

const MAX_OVEN_MINUTES = 12 * 60;

function clampTemperature(tempC: number, { minC, maxC, stepC }: TemperatureRange): number {
  return Math.min(Math.max(Math.round(tempC / stepC) * stepC, minC), maxC);
}

/** Returns the setting that `oven` would receive: the temperature is rounded to its step and within its range. */
export function fitSettingToOven({ program, tempC, minutes }: OvenSetting, oven: Oven): OvenSetting {
  const range = oven.programs.find((supported) => supported.program === program)?.range;
  return { program, tempC: Math.round(range ? clampTemperature(tempC, range) : tempC), minutes };
}

/** Returns why `oven` cannot start `setting` now, or null if it can. */
export function findSendBlocker(setting: OvenSetting, oven: Oven): SendBlocker | null {
  if (oven.status === 'offline') return 'oven_offline';
  if (oven.status === 'error') return 'oven_error';
  if (oven.status !== 'idle') return 'oven_busy';
  // Checked before the program: a Miele oven lists its programs only once remote start is enabled.
  if (!oven.isRemoteStartEnabled) return 'remote_start_disabled';
  if (!oven.programs.some(({ program }) => program === setting.program)) return 'program_unsupported';
  return setting.minutes > MAX_OVEN_MINUTES ? 'duration_unsupported' : null;
}
