import pluralize from 'pluralize';
import { useMemo } from 'react';
import { v4 as createUuid } from 'uuid';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import {
  capitalizeName,
  formatListAmount,
  getCalendarDate,
  type ListFields,
  type ListItem,
  type ListOperation,
  type NewListFields,
} from '../domain';
import type { EnqueuedMutation } from '../stores/kitchen/kitchenStore';
import { useKitchenMutation } from './useKitchenMutation';

/** Returns the shopping list's mutations as stable functions. Each returns null if it was refused. */
export function useListActions() {
  const mutate = useKitchenMutation();
  const { kitchenStore } = useHouseholdServices();

  return useMemo(() => {
    function mutateCheckedItems(toOperation: (item: ListItem) => ListOperation, outcome: string) {
      const items = [...kitchenStore.getState().kitchen.list.values()].filter((item) => item.checked);
      const undoMessage = `${pluralize('item', items.length, true)} ${outcome}`;
      return mutate({ collection: 'list', operations: items.map(toOperation) }, { undoMessage });
    }

    return {
      addItems: (items: NewListFields[]) =>
        mutate(
          {
            collection: 'list',
            operations: items.map((fields) => ({ type: 'create', id: createUuid(), fields })),
          },
          { undoMessage: describeAddition },
        ),
      updateItem: ({ id, version }: ListItem, fields: Partial<ListFields>) =>
        mutate({ collection: 'list', operations: [{ type: 'update', id, baseVersion: version, fields }] }),
      deleteItem: ({ id, name }: ListItem) =>
        mutate(
          { collection: 'list', operations: [{ type: 'delete', id }] },
          { undoMessage: `${capitalizeName(name)} deleted` },
        ),
      clearCheckedItems: () => mutateCheckedItems(({ id }) => ({ type: 'delete', id }), 'cleared'),
      moveCheckedItemsToPantry: () =>
        mutateCheckedItems(
          ({ id }) => ({ type: 'moveToPantry', id, purchasedOn: getCalendarDate(Date.now()) }),
          'moved to your pantry',
        ),
    };
  }, [kitchenStore, mutate]);
}

function describeAddition({ before, after, results }: EnqueuedMutation): string {
  const [firstId = '', ...otherIds] = results.map(({ id }) => id);
  const item = after.list.get(firstId);
  if (!item || otherIds.length > 0) return `${results.length} items added`;

  const name = capitalizeName(item.name);
  const earlier = before.list.get(firstId);
  if (!earlier) return `${name} added`;
  if (earlier.quantity === item.quantity) return `${name} already on your list`;
  return `${name} updated to ${formatListAmount(item)}`;
}
