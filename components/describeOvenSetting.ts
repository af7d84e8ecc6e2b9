import {
  formatMinutes,
  formatTemperature,
  type OvenProgram,
  type OvenSetting,
  type UnitSystem,
} from '../domain';
import { joinFacts } from './lineBreaks';

const PROGRAM_LABELS: Record<OvenProgram, string> = {
  fan: 'Fan',
  conventional: 'Conventional',
  fan_grill: 'Fan grill',
  grill: 'Grill',
  bottom_heat: 'Bottom heat',
};

/** Returns "Fan · 250 °C · 10 min". A duration of 0 is left out. */
export function describeOvenSetting(
  { program, tempC, minutes }: OvenSetting,
  unitSystem: UnitSystem,
  temperatureText = formatTemperature(tempC, unitSystem),
): string {
  const facts = [PROGRAM_LABELS[program], temperatureText];
  return joinFacts(minutes > 0 ? [...facts, formatMinutes(minutes)] : facts);
}
