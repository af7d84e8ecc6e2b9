import { areUnitsCompatible, convertAmount, type Unit } from '../quantities';
import { toStoredQuantity } from './validation';

export interface OptionalAmount {
  quantity: number | null;
  unit: Unit | null;
}

export const NO_AMOUNT: OptionalAmount = { quantity: null, unit: null };

/** A quantity without a unit counts pieces; a unit without a quantity is dropped. */
export function toOptionalAmount({ quantity, unit }: Partial<OptionalAmount>): OptionalAmount {
  if (quantity === null || quantity === undefined) return NO_AMOUNT;
  return { quantity: toStoredQuantity(quantity), unit: unit ?? 'pcs' };
}

/** Returns the quantity of `amount` in `unit`; 0 if it has none or the units are incompatible. */
export function getQuantityIn(unit: Unit, amount: OptionalAmount): number {
  if (amount.quantity === null || amount.unit === null) return 0;
  return convertAmount({ quantity: amount.quantity, unit: amount.unit }, unit) ?? 0;
}

export function sumQuantitiesIn(unit: Unit, amounts: readonly OptionalAmount[]): number {
  return amounts.reduce((sum, amount) => sum + getQuantityIn(unit, amount), 0);
}

/** Returns the item that `amount` merges into: one with a compatible unit before one without a quantity. */
export function findMergeTarget<Item extends OptionalAmount>(items: Item[], { unit }: OptionalAmount) {
  if (unit === null) return items[0];
  return (
    items.find((item) => item.unit !== null && areUnitsCompatible(item.unit, unit)) ??
    items.find((item) => item.unit === null)
  );
}
