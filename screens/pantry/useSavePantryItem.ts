import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import {
  capitalizeName,
  formatAmount,
  pickChangedFields,
  type NewPantryFields,
  type PantryItem,
} from '../../domain';
import { useKitchenMutation } from '../../hooks/useKitchenMutation';
import type { EnqueuedMutation } from '../../stores/kitchen/kitchenStore';
import type { EditableFields } from './itemFormValues';

/** Returns the two ways in which the item form saves. Each returns false if the change was refused. */
export function useSavePantryItem() {
  const mutate = useKitchenMutation();
  // One id per form makes a repeated submission idempotent.
  const [newItemId] = useState(() => createUuid());

  function createItem(fields: NewPantryFields): boolean {
    const outcome = mutate(
      { collection: 'pantry', operations: [{ type: 'create', id: newItemId, fields }] },
      { undoMessage: (addition) => describeAddition(addition, newItemId) },
    );
    return outcome !== null;
  }

  /** `openedItem` is the row as it was when the form opened. */
  function updateItem(openedItem: PantryItem, fields: EditableFields): boolean {
    const changedFields = pickChangedFields(openedItem, fields);
    if (Object.keys(changedFields).length === 0) return true;
    const outcome = mutate({
      collection: 'pantry',
      operations: [
        { type: 'update', id: openedItem.id, baseVersion: openedItem.version, fields: changedFields },
      ],
    });
    return outcome !== null;
  }

  return { createItem, updateItem };
}

function describeAddition({ after, results }: EnqueuedMutation, newItemId: string): string {
  const item = after.pantry.get(results[0]?.id ?? newItemId);
  if (!item) return 'Added to your pantry';
  return item.id === newItemId
    ? `${capitalizeName(item.name)} added to your ${item.location}`
    : `Combined with your ${item.name.toLowerCase()}: ${formatAmount(item)} now`;
}
