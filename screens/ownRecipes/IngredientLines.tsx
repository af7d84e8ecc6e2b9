import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge, FoodIcon, Icon, Text } from '../../components';
import {
  capitalizeName,
  findFood,
  formatIngredientAmount,
  reviseIngredient,
  type RecipeContent,
  type RecipeIngredient,
} from '../../domain';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import { LineList, type LineListProps } from './LineList';
import { LineRow, type LineRowProps } from './LineRow';

function ParsedIngredient({ ingredient }: { ingredient: RecipeIngredient }) {
  const amount = formatIngredientAmount(ingredient, useUnitSystem());

  return (
    <>
      <Text variant="caption" numberOfLines={2} className="shrink">
        {[amount, capitalizeName(ingredient.name)].filter(Boolean).join(' · ')}
      </Text>
      {findFood(ingredient.name) === null && <Badge tone="warning" label="Unknown food" />}
    </>
  );
}

const IngredientLine = memo(function IngredientLine({
  base,
  ...rowProps
}: LineRowProps & { base: RecipeContent }) {
  const ingredient = reviseIngredient(base, rowProps.line);

  return (
    <LineRow
      {...rowProps}
      noun="Ingredient"
      placeholder={rowProps.index === 0 ? 'Like “2 cloves garlic, crushed”' : 'Next ingredient'}
      autoCapitalize="none"
      leading={
        ingredient ? (
          <FoodIcon name={ingredient.name} size={26} />
        ) : (
          <Icon icon={CircleDashed} color="outline" />
        )
      }
    >
      {rowProps.line.text.trim() !== '' && (
        <View className="-mt-2 flex-row flex-wrap items-center gap-x-2 gap-y-1 pb-1.5">
          {ingredient ? (
            <ParsedIngredient ingredient={ingredient} />
          ) : (
            <Text variant="caption">Not an ingredient, so it won’t be saved</Text>
          )}
        </View>
      )}
    </LineRow>
  );
});

export const IngredientLines = memo(function IngredientLines({
  base,
  ...listProps
}: LineListProps & { base: RecipeContent }) {
  return (
    <LineList
      {...listProps}
      field="ingredients"
      hint="One per line. An unknown food still matches your pantry by name, but keeps the recipe out of diet filters."
      renderRow={(rowProps) => <IngredientLine {...rowProps} base={base} />}
    />
  );
});
