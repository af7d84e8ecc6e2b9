import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { View } from 'react-native';
import { FoodIcon, IconButton, RowGroup, Text } from '../../components';
import { CATEGORY_LABELS, getCategoryOrder, SETTINGS_ID, type Category } from '../../domain';
import { useKitchenMutation } from '../../hooks/useKitchenMutation';
import { useKitchenStore } from '../../hooks/useKitchenStore';

export function CategoryOrderEditor() {
  const mutate = useKitchenMutation();
  const settings = useKitchenStore((state) => state.kitchen.settings);
  const order = getCategoryOrder(settings);

  function moveCategory(category: Category, targetIndex: number) {
    const categoryOrder = order.filter((other) => other !== category);
    categoryOrder.splice(targetIndex, 0, category);
    const baseVersion = settings.get(SETTINGS_ID)?.version ?? 0;
    mutate({
      collection: 'settings',
      operations: [{ type: 'update', id: SETTINGS_ID, baseVersion, fields: { categoryOrder } }],
    });
  }

  return (
    <RowGroup>
      {order.map((category, index) => (
        <View key={category} className="flex-row items-center pl-3.5 pr-1">
          <FoodIcon name="" category={category} />
          <Text variant="bodyMedium" className="flex-1 px-3 py-2">
            {CATEGORY_LABELS[category]}
          </Text>
          <IconButton
            variant="ghost"
            icon={ChevronUp}
            label={`Move ${CATEGORY_LABELS[category]} up`}
            isDisabled={index === 0}
            onPress={() => moveCategory(category, index - 1)}
          />
          <IconButton
            variant="ghost"
            icon={ChevronDown}
            label={`Move ${CATEGORY_LABELS[category]} down`}
            isDisabled={index === order.length - 1}
            onPress={() => moveCategory(category, index + 1)}
          />
        </View>
      ))}
    </RowGroup>
  );
}
