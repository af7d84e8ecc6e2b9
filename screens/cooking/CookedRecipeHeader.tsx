import { clsx } from 'clsx';
import pluralize from 'pluralize';
import { View } from 'react-native';
import { RecipePicture, Text, useIsLargeText } from '../../components';
import type { Recipe } from '../../domain';

interface CookedRecipeHeaderProps {
  recipe: Recipe;
  servings: number;
  /** Shows the picture across the screen, for a review that has no rows to make room for. */
  isProminent: boolean;
}

export function CookedRecipeHeader({ recipe, servings, isProminent }: CookedRecipeHeaderProps) {
  const isLargeText = useIsLargeText();
  return (
    <View className={clsx('gap-3.5 pb-1.5', !isProminent && 'flex-row items-center')}>
      {isProminent && (
        <RecipePicture recipe={recipe} size="full" className="rounded-card" style={{ aspectRatio: 4 / 3 }} />
      )}
      {!isProminent && !isLargeText && (
        <RecipePicture recipe={recipe} size="thumbnail" className="h-20 w-20 rounded-card" />
      )}
      <View className="shrink">
        <Text variant={isProminent ? 'title' : 'headline'}>Nicely done</Text>
        <Text variant="caption">
          {recipe.title} · {pluralize('serving', servings, true)}
        </Text>
      </View>
    </View>
  );
}
