import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Card, FoodIcon, Icon, Text, useIsLargeText } from '../../components';
import { READY_TO_COOK_PERCENT } from '../../domain';

/** Stands in for "Ready to cook" while no recipe reaches the threshold. */
export function StockPantryCard({ isPantryEmpty }: { isPantryEmpty: boolean }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <Card
      tone="primary"
      onPress={() => navigation.navigate('Tabs', { screen: 'Pantry' })}
      className="mx-5 mb-2 mt-1 flex-row items-center gap-3 p-3"
    >
      {!isLargeText && (
        <View className="rounded-input bg-surface p-2.5">
          <FoodIcon name="carrot" size={34} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="card">{isPantryEmpty ? 'Stock your pantry' : 'Nothing is ready to cook yet'}</Text>
        <Text variant="caption">
          {isPantryEmpty
            ? 'Add what you have at home to see what you can cook right now.'
            : `Add more to your pantry. A recipe is ready when you have ${READY_TO_COOK_PERCENT}% of it.`}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="primary" />
    </Card>
  );
}
