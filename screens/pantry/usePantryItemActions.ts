import { useMemo } from 'react';
import { v4 as createUuid } from 'uuid';
import { capitalizeName, type PantryItem } from '../../domain';
import { useKitchenMutation } from '../../hooks/useKitchenMutation';

/** Returns the actions that a pantry row and the item form share. Each shows a toast with Undo. */
export function usePantryItemActions() {
  const mutate = useKitchenMutation();

  return useMemo(
    () => ({
      deleteItem: ({ id, name }: PantryItem) =>
        mutate(
          { collection: 'pantry', operations: [{ type: 'delete', id }] },
          { undoMessage: `${capitalizeName(name)} deleted` },
        ),
      addItemToList: ({ name }: PantryItem) =>
        mutate(
          { collection: 'list', operations: [{ type: 'create', id: createUuid(), fields: { name } }] },
          { undoMessage: `${capitalizeName(name)} added to your list` },
        ),
    }),
    [mutate],
  );
}
