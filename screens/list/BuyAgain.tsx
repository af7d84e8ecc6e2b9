import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Chip, FoodIcon, SectionHeader } from '../../components';
import { listFrequentItemNames } from '../../domain';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { useListActions } from '../../hooks/useListActions';

const MAX_ITEM_COUNT = 12;

export function BuyAgain() {
  const names = useKitchenStore(useShallow((state) => listFrequentItemNames(state.kitchen, MAX_ITEM_COUNT)));
  const { addItems } = useListActions();
  if (names.length === 0) return null;

  return (
    <View className="gap-1 pt-6">
      <SectionHeader variant="overline" title="Buy again" />
      <View className="flex-row flex-wrap gap-x-2">
        {names.map((name) => (
          <Chip
            key={name}
            label={name}
            aria-label={`Add ${name}`}
            leading={<FoodIcon name={name} size={18} />}
            trailingIcon={Plus}
            onPress={() => addItems([{ name }])}
          />
        ))}
      </View>
    </View>
  );
}
