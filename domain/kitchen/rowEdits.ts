import type { OptionalAmount } from './listAmounts';
import type { Row } from './rows';

/** Returns the row with `id`, or the row that it has since merged into. */
export function findCurrentRow<FoundRow extends Row>(
  rows: ReadonlyMap<string, FoundRow>,
  id: string,
): FoundRow | undefined {
  return rows.get(id) ?? [...rows.values()].find(({ mergedIds }) => mergedIds.includes(id));
}

/**
 * Returns the `fields` that differ from `item`. The quantity and the unit change together: one member's
 * quantity with another's unit would be wrong.
 */
export function pickChangedFields<Fields extends OptionalAmount>(
  item: NoInfer<Fields>,
  fields: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => value !== item[name as keyof Fields],
  );
  const { quantity, unit } = fields;
  const isAmountChanged = quantity !== item.quantity || unit !== item.unit;
  return {
    ...Object.fromEntries(changedEntries),
    ...(isAmountChanged && { quantity, unit }),
  } as Partial<Fields>;
}
