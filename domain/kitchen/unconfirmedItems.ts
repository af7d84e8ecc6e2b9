import { reuseItemIds } from './contributions';
import type { Kitchen } from './kitchen';
import { toOptionalAmount, type OptionalAmount } from './listAmounts';
import type { ListOperation, Mutation, PantryOperation } from './operations';
import { createRetraction, getListRemoval, getPantryRemoval, type RemovalGetter } from './retractions';
import type { Row } from './rows';

type ItemOperation = PantryOperation | ListOperation;

/**
 * Returns `mutation` with relative operations in place of those that delete an unconfirmed item or set its
 * quantity. Such an item is in `predicted` only, and the server may merge it into another member's item.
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

  const { quantity = item.quantity, unit = item.unit, ...fields } = operation.fields;
  if (quantity === item.quantity && unit === item.unit) return [{ ...operation, fields }];
  const { from } = getRemoval(item);
  const to = { ...from, ...toOptionalAmount({ quantity, unit }) };
  return [
    { ...operation, fields },
    { type: 'patch', id: item.id, from, to, canSplit: true },
  ];
}
