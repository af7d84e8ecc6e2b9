import { useState } from 'react';
import { Button, Card, Checkbox, FoodIcon, Sheet, SheetBody, Text, useIsLargeText } from '../../components';
import { formatListAmount, type ListItem } from '../../domain';

interface ClearListSheetProps {
  /** The shopping list items that the receipt covers. */
  items: ListItem[];
  /** Receives the ids of the items to clear: none if the user declines. */
  onDone: (itemIds: string[]) => void;
}

export function ClearListSheet({ items, onDone }: ClearListSheetProps) {
  const isLargeText = useIsLargeText();
  const [selectedIds, setSelectedIds] = useState(() => items.map(({ id }) => id));

  function setSelected(id: string, isSelected: boolean) {
    setSelectedIds((ids) => (isSelected ? [...ids, id] : ids.filter((otherId) => otherId !== id)));
  }

  const keepItems = () => onDone([]);

  const actions = (
    <>
      <Button variant="secondary" label="Keep on list" className="grow" onPress={keepItems} />
      <Button
        label={`Clear (${selectedIds.length})`}
        isDisabled={selectedIds.length === 0}
        className="grow"
        onPress={() => onDone(selectedIds)}
      />
    </>
  );

  return (
    <Sheet
      isOpen
      hasOwnBody
      title="Clear from your list?"
      subtitle="These are now in your pantry"
      onClose={keepItems}
    >
      <SheetBody actions={actions}>
        <Card className="px-3.5 py-1">
          {items.map((item) => (
            <Checkbox
              key={item.id}
              label={`${item.name} ${formatListAmount(item)}`.trim()}
              isChecked={selectedIds.includes(item.id)}
              onChange={(isSelected) => setSelected(item.id, isSelected)}
            >
              {!isLargeText && <FoodIcon name={item.name} category={item.category} />}
              <Text variant="bodyMedium" numberOfLines={2} className="my-2 flex-1">
                {item.name}
              </Text>
              <Text variant="caption">{formatListAmount(item)}</Text>
            </Checkbox>
          ))}
        </Card>
      </SheetBody>
    </Sheet>
  );
}
