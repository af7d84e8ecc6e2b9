import pluralize from 'pluralize';
import { useState } from 'react';
import { Card, Checkbox, Dialog, FoodIcon, Text, useIsLargeText } from '../../components';
import { formatListAmount, type ListItem } from '../../domain';
import { useKitchenMutation } from '../../hooks/useKitchenMutation';

interface ClearListDialogProps {
  /** The shopping list items that the receipt covers. */
  items: ListItem[];
  onDone: () => void;
}

export function ClearListDialog({ items, onDone }: ClearListDialogProps) {
  const mutate = useKitchenMutation();
  const isLargeText = useIsLargeText();
  const [selectedIds, setSelectedIds] = useState(() => items.map(({ id }) => id));

  function setSelected(id: string, isSelected: boolean) {
    setSelectedIds((ids) => (isSelected ? [...ids, id] : ids.filter((otherId) => otherId !== id)));
  }

  function clearSelectedItems() {
    if (selectedIds.length > 0) {
      mutate(
        { collection: 'list', operations: selectedIds.map((id) => ({ type: 'delete', id })) },
        { undoMessage: `${pluralize('item', selectedIds.length, true)} cleared from your list` },
      );
    }
    onDone();
  }

  return (
    <Dialog
      isOpen
      title="Clear from your list?"
      message="It looks like you just bought these."
      confirmLabel={`Clear from list (${selectedIds.length})`}
      cancelLabel="Keep on list"
      onConfirm={clearSelectedItems}
      onClose={onDone}
    >
      <Card className="px-3.5 py-1">
        {items.map((item) => (
          <Checkbox
            key={item.id}
            label={`${item.name} ${formatListAmount(item)}`.trim()}
            isChecked={selectedIds.includes(item.id)}
            onChange={(isSelected) => setSelected(item.id, isSelected)}
          >
            {!isLargeText && <FoodIcon name={item.name} category={item.category} />}
            <Text variant="bodyMedium" className="flex-1 py-2">
              {item.name}
            </Text>
            <Text variant="caption">{formatListAmount(item)}</Text>
          </Checkbox>
        ))}
      </Card>
    </Dialog>
  );
}
