import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { Card, Icon, RecipePicture, Skeleton, SkeletonGroup, Text, useIsLargeText } from '../../components';
import { rankRecipes, suggestUseItUp, type CalendarDate, type PantryItem } from '../../domain';
import { useRecipes } from '../../hooks/useRecipes';

interface UseItUpCardProps {
  items: readonly PantryItem[];
  today: CalendarDate;
}

/** Suggests a recipe for what expires soonest. Matching is deferred, so it delays no first paint and no tap. */
export function UseItUpCard({ items, today }: UseItUpCardProps) {
  const deferredItems = useDeferredValue<readonly PantryItem[] | null>(items, null);
  return deferredItems ? <SuggestionCard items={deferredItems} today={today} /> : <SuggestionSkeleton />;
}

const SuggestionCard = memo(function SuggestionCard({ items, today }: UseItUpCardProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  // useRankedRecipes follows the live pantry, so it would rank again during the tap that changed it.
  const { recipes, status } = useRecipes();
  if (status === 'loading') return <SuggestionSkeleton />;
  const suggestion = suggestUseItUp(rankRecipes(recipes, items), items, today);
  if (!suggestion) return null;

  const { recipe } = suggestion;
  const soonestName = suggestion.items[0]?.name.toLowerCase();

  return (
    <Card
      tone="primary"
      onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
      className={clsx('mx-5 mt-2.5 flex-row items-center gap-3', isLargeText ? 'p-3.5' : 'p-2.5 pr-3.5')}
    >
      {!isLargeText && <RecipePicture recipe={recipe} size="thumbnail" className="h-14 w-14 rounded-input" />}
      <View className="flex-1">
        <Text variant="card">{recipe.mealTypes.includes('dinner') ? 'Use it up tonight' : 'Use it up'}</Text>
        <Text variant="caption" numberOfLines={isLargeText ? undefined : 2}>
          {recipe.title} uses your {soonestName}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="primary" size={18} />
    </Card>
  );
});

function SuggestionSkeleton() {
  return (
    <SkeletonGroup label="Finding a recipe" className="mt-2.5 px-5">
      <Skeleton className="h-[76px] rounded-card" />
    </SkeletonGroup>
  );
}
