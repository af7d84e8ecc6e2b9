import { reuseItemIds } from './contributions';
import { omitUndefined } from './draft';
import type { Kitchen } from './kitchen';
import { toOptionalAmount, type OptionalAmount } from './listAmounts';
import type { ListFields, ListOperation, Mutation, PantryFields, PantryOperation } from './operations';
import { toStoredFields } from './patches';
import { createRetraction, getListRemoval, getPantryRemoval, type RemovalGetter } from './retractions';
import type { Row } from './rows';

type ItemOperation = PantryOperation | ListOperation;
type ItemFields = Partial<ListFields & Pick<PantryFields, 'location'>>;

/**
 * Returns `mutation` with relative operations in place of those that delete an unconfirmed item or set its
 * name, location or amount. Such an item is in `predicted` only, and the server may merge it into another
 * member's item.
 * A contribution keeps a new id only for a demand that no predicted item meets.
 */
export function guardUnconfirmedItems(mutation: Mutation, predicted: Kitchen, confirmed?: Kitchen): Mutation {
  if (mutation.collection !== 'pantry' && mutation.collection !== 'list') return mutation;
  const { collection } = mutation;
  const operations = mutation.operations.flatMap((operation) => {
    if (operation.type === 'contribute') return [reuseItemIds(operation, predicted.list)];
    if (confirmed?.[collection].has(operation.id)) return [operation];
    return collection === 'pantry'
      ? guardOperation(operation, predicted.pantry.get(operation.id), getPantryRemoval)
      : guardOperation(operation, predicted.list.get(operation.id), getListRemoval);
  });
  return { collection, operations } as Mutation;
}

function guardOperation<Item extends Row & OptionalAmount>(
  operation: ItemOperation,
  item: Item | undefined,
  getRemoval: RemovalGetter<Item>,
): object[] {
  if (item && operation.type === 'delete') return [createRetraction(item, getRemoval)];
  if (!item || operation.type !== 'update') return [operation];

  const { name, location, quantity, unit, ...otherFields }: ItemFields = operation.fields;
  const amount = { ...item, ...omitUndefined({ quantity, unit }) };
  const isAmountChanged = amount.quantity !== item.quantity || amount.unit !== item.unit;
  const changes = { ...omitUndefined({ name, location }), ...(isAmountChanged && toOptionalAmount(amount)) };
  const update = { ...operation, fields: otherFields };
  if (Object.keys(changes).length === 0) return [update];

  // The patch holds every field and goes first, so that a row that it splits off is complete and gets the update.
  const from = toStoredFields(item);
  return [{ type: 'patch', id: item.id, from, to: { ...from, ...changes }, canSplit: true }, update];
}
