import type { ReactNode } from 'react';
import { View } from 'react-native';
import { capitalizeName, formatIngredientAmount, type RecipeIngredient } from '../domain';
import { useUnitSystem } from '../hooks/useUnitSystem';
import { FoodIcon } from './FoodIcon';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface IngredientAmountRowProps {
  /** Already scaled to the servings. */
  ingredient: RecipeIngredient;
  /** The part that the stock does not cover. */
  shortfall?: RecipeIngredient | null;
  trailing?: ReactNode;
}

export function IngredientAmountRow({ ingredient, shortfall, trailing }: IngredientAmountRowProps) {
  const unitSystem = useUnitSystem();
  const isLargeText = useIsLargeText();

  return (
    <View
      accessible
      className="min-h-12 flex-row flex-wrap content-center items-center gap-x-2.5 px-3.5 py-2"
    >
      {!isLargeText && <FoodIcon name={ingredient.name} size={24} />}
      <View className={isLargeText ? 'w-full' : 'flex-1'}>
        <Text variant="bodyMedium">{capitalizeName(ingredient.name)}</Text>
        {ingredient.note ? <Text variant="caption">{ingredient.note}</Text> : null}
        {shortfall && (
          <Text variant="captionStrong" color="warning">
            Short by {formatIngredientAmount(shortfall, unitSystem)}
          </Text>
        )}
      </View>
      <Text variant="captionStrong" className={isLargeText ? 'flex-1' : 'max-w-[32%] text-right'}>
        {formatIngredientAmount(ingredient, unitSystem)}
      </Text>
      {trailing}
    </View>
  );
}
