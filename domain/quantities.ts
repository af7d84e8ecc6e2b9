import { LIMITS } from './limits';

/** The units in which pantry and list items are stored. */
export const UNITS = ['pcs', 'g', 'kg', 'ml', 'l', 'pack'] as const;
export type Unit = (typeof UNITS)[number];

export interface Amount {
  quantity: number;
  unit: Unit;
}

const UNIT_DEFINITIONS: Record<Unit, { baseUnit: Unit; factor: number }> = {
  pcs: { baseUnit: 'pcs', factor: 1 },
  g: { baseUnit: 'g', factor: 1 },
  kg: { baseUnit: 'g', factor: 1000 },
  ml: { baseUnit: 'ml', factor: 1 },
  l: { baseUnit: 'ml', factor: 1000 },
  pack: { baseUnit: 'pack', factor: 1 },
};

const QUANTITY_SCALE = 10 ** LIMITS.quantityDecimals;

/** Rounds to the stored precision, which keeps repeated sums and differences exact. */
export function roundQuantity(quantity: number): number {
  return Math.round(quantity * QUANTITY_SCALE) / QUANTITY_SCALE;
}

export function areUnitsCompatible(first: Unit, second: Unit): boolean {
  return UNIT_DEFINITIONS[first].baseUnit === UNIT_DEFINITIONS[second].baseUnit;
}

export function isVolumeUnit(unit: Unit | undefined): boolean {
  return unit === 'ml' || unit === 'l';
}

/** Returns the quantity of `amount` in `unit`, or null if the units are incompatible. */
export function convertAmount(amount: Amount, unit: Unit): number | null {
  if (!areUnitsCompatible(amount.unit, unit)) return null;
  return roundQuantity(
    (amount.quantity * UNIT_DEFINITIONS[amount.unit].factor) / UNIT_DEFINITIONS[unit].factor,
  );
}

/** Returns `amount` in whole g or ml below 1000, and in kg or l from there. */
export function roundToWholeAmount({ quantity, unit }: Amount): Amount {
  const wholeQuantity = Math.min(Math.max(Math.round(quantity), 1), LIMITS.quantity);
  if (wholeQuantity < 1000 || (unit !== 'g' && unit !== 'ml')) return { quantity: wholeQuantity, unit };
  return { quantity: roundQuantity(wholeQuantity / 1000), unit: unit === 'g' ? 'kg' : 'l' };
}

/** Rounds the fraction for display, to three significant digits: 1.139 is "1.14", and 1250 stays "1250". */
export function formatQuantity(quantity: number): string {
  return String(quantity >= 100 ? Math.round(quantity) : Number(roundQuantity(quantity).toPrecision(3)));
}

/** The liter is shown as "L", because "2 l" reads like "21". */
export function formatUnit(unit: Unit): string {
  return unit === 'l' ? 'L' : unit;
}

export function formatAmount({ quantity, unit }: Amount): string {
  return `${formatQuantity(quantity)} ${formatUnit(unit)}`;
}
