import { NO_AMOUNT } from './listAmounts';
import type { RetractOperation, RowChange, StoredFields } from './operations';
import type { ListItem, PantryItem, PlanEntry, Row } from './rows';

/** Returns the change that takes what `created` holds out of a row that it shares with other additions. */
export type RemovalGetter<CreatedRow extends Row> = (
  created: StoredFields<CreatedRow>,
) => RowChange<CreatedRow>;

export const getPantryRemoval: RemovalGetter<PantryItem> = ({ quantity, unit }) => ({
  from: { quantity, unit },
  to: { quantity: 0, unit },
});

export const getListRemoval: RemovalGetter<ListItem> = ({ quantity, unit, contributions }) => ({
  from: { quantity, unit, contributions },
  to: { ...NO_AMOUNT, contributions: [] },
});

export const getPlanRemoval: RemovalGetter<PlanEntry> = ({ recipeId }) => ({ from: { recipeId }, to: {} });

export function createRetraction<CreatedRow extends Row>(
  created: CreatedRow,
  getRemoval: RemovalGetter<CreatedRow>,
): RetractOperation<CreatedRow> {
  return { type: 'retract', id: created.id, mergedIds: created.mergedIds, ...getRemoval(created) };
}
