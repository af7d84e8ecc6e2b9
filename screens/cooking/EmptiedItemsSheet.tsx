import pluralize from 'pluralize';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Checkbox, FoodIcon, RowGroup, Sheet, Text } from '../../components';
import { capitalizeName, type PantryItem } from '../../domain';

export interface EmptiedItemsChoice {
  itemsToDelete: readonly PantryItem[];
  itemsToBuy: readonly PantryItem[];
}

interface EmptiedItemsProps {
  items: readonly PantryItem[];
  onConfirm: (choice: EmptiedItemsChoice) => void;
}

function EmptiedItemsForm({ items, onConfirm }: EmptiedItemsProps) {
  const [itemsToBuy, setItemsToBuy] = useState<PantryItem[]>([]);

  return (
    <>
      <RowGroup>
        {items.map((item) => (
          <Checkbox
            key={item.id}
            label={`Add ${item.name} to your list`}
            isChecked={itemsToBuy.includes(item)}
            onChange={(isChecked) =>
              setItemsToBuy(isChecked ? [...itemsToBuy, item] : itemsToBuy.filter((other) => other !== item))
            }
            className="px-3.5 py-2.5"
          >
            <FoodIcon name={item.name} category={item.category} size={24} />
            <View className="flex-1">
              <Text variant="bodyStrong">{capitalizeName(item.name)}</Text>
              <Text variant="caption">Add to your list</Text>
            </View>
          </Checkbox>
        ))}
      </RowGroup>
      <View className="gap-1">
        <Button label="Remove from pantry" onPress={() => onConfirm({ itemsToDelete: items, itemsToBuy })} />
        <Button
          variant="ghost"
          label="Keep at 0"
          onPress={() => onConfirm({ itemsToDelete: [], itemsToBuy })}
        />
      </View>
    </>
  );
}

/** Asks before deleting the pantry items that a deduction empties. It is open while `items` is not empty. */
export function EmptiedItemsSheet({ onClose, ...formProps }: EmptiedItemsProps & { onClose: () => void }) {
  const itemCount = formProps.items.length;

  return (
    <Sheet
      isOpen={itemCount > 0}
      onClose={onClose}
      title={`You used up ${pluralize('item', itemCount, true)}`}
      subtitle={`Remove ${itemCount === 1 ? 'it' : 'them'} from your pantry?`}
    >
      <EmptiedItemsForm {...formProps} />
    </Sheet>
  );
}
