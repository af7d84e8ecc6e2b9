import { LIMITS } from '../limits';
import { cleanName, normalizeName } from '../names';
import { roundQuantity } from '../quantities';
import { MutationRefusedError } from './refusal';
import type { CollectionName } from './rows';

const ROW_LIMITS: Partial<Record<CollectionName, number>> = {
  pantry: LIMITS.pantryItems,
  list: LIMITS.listItems,
  plan: LIMITS.planEntries,
  ownRecipes: LIMITS.ownRecipes,
};

const FLOAT_TOLERANCE = 1e-9;

export function assertRowCount(collection: CollectionName, rowCount: number): void {
  const limit = ROW_LIMITS[collection] ?? Infinity;
  if (rowCount > limit) {
    throw new MutationRefusedError('item_limit_reached', `${collection} holds at most ${limit} rows`);
  }
}

/** Returns the stored forms of the name `text`. Refuses a blank or overlong name. */
export function toNameFields(text: string): { name: string; normalizedName: string } {
  const name = cleanName(text);
  if (name === '' || [...name].length > LIMITS.nameLength) {
    throw new MutationRefusedError('invalid_name', `name must have 1 to ${LIMITS.nameLength} characters`);
  }
  return { name, normalizedName: normalizeName(name) };
}

/** Returns `quantity` without floating-point noise. Refuses a value outside the limits. */
export function toStoredQuantity(quantity: number): number {
  const rounded = roundQuantity(quantity);
  const isValid = rounded > 0 && rounded <= LIMITS.quantity && Math.abs(rounded - quantity) < FLOAT_TOLERANCE;
  if (!isValid) {
    throw new MutationRefusedError(
      'invalid_quantity',
      `quantity must be above 0 and at most ${LIMITS.quantity}, with at most ${LIMITS.quantityDecimals} decimals; received ${quantity}`,
    );
  }
  return rounded;
}
