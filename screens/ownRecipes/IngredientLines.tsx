import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge, FoodIcon, Icon, Text } from '../../components';
import {
  capitalizeName,
  findExactFood,
  findFood,
  formatIngredientAmount,
  reviseIngredient,
  type RecipeContent,
  type RecipeIngredient,
} from '../../domain';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import { LineList, type LineListProps } from './LineList';
import { LineRow, type LineRowProps } from './LineRow';

function findWarning({ name }: RecipeIngredient): string | null {
  // A misread or mistyped fraction ends up in the name: "1%2 tsp thyme".
  if (/^[\d/]/.test(name) && findExactFood(name) === null) return 'Check the amount';
  return findFood(name) === null ? 'Unknown food' : null;
}

function IngredientIcon({ ingredient }: { ingredient: RecipeIngredient | null }) {
  if (!ingredient) return <Icon icon={CircleDashed} color="outline" />;
  if (!findFood(ingredient.name)) return <Icon icon={CircleQuestionMark} color="warning" size={22} />;
  return <FoodIcon name={ingredient.name} size={26} />;
}

function IngredientPreview({ ingredient }: { ingredient: RecipeIngredient }) {
  const amount = formatIngredientAmount(ingredient, useUnitSystem());
  const warning = findWarning(ingredient);

  return (
    <>
      <Text variant="caption" numberOfLines={2} className="shrink">
        {[amount, capitalizeName(ingredient.name)].filter(Boolean).join(' · ')}
      </Text>
      {warning ? <Badge tone="warning" label={warning} /> : null}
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
      leading={<IngredientIcon ingredient={ingredient} />}
    >
      {rowProps.line.text.trim() !== '' && (
        <View className="-mt-2 flex-row flex-wrap items-center gap-x-2 gap-y-1 pb-1.5">
          {ingredient ? (
            <IngredientPreview ingredient={ingredient} />
          ) : (
            <Text variant="caption">Not an ingredient, so it won't be saved</Text>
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
