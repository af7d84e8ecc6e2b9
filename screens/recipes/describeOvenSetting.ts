import {
  formatMinutes,
  formatTemperature,
  type ApplianceStep,
  type OvenProgram,
  type UnitSystem,
} from '../../domain';

const PROGRAM_LABELS: Record<OvenProgram, string> = {
  fan: 'Fan',
  conventional: 'Conventional',
  fan_grill: 'Fan grill',
  grill: 'Grill',
  bottom_heat: 'Bottom heat',
};

/** Returns "Fan · 250 °C · 10 min". A duration of 0 is left out. */
export function describeOvenSetting(
  { program, tempC, minutes }: ApplianceStep,
  unitSystem: UnitSystem,
): string {
  const setting = `${PROGRAM_LABELS[program]} · ${formatTemperature(tempC, unitSystem)}`;
  return minutes > 0 ? `${setting} · ${formatMinutes(minutes)}` : setting;
}
