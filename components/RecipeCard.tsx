import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { View } from 'react-native';
import { formatMinutes, isReadyToCook, type RankedRecipe, type RecipeMatch } from '../domain';
import type { Tone } from '../theme';
import { Badge } from './Badge';
import { Card } from './Card';
import { Icon } from './Icon';
import { joinFacts } from './lineBreaks';
import { RecipePicture } from './RecipePicture';
import { Text } from './Text';

const STRONG_MATCH_PERCENT = 75;

export function getMatchTone(match: RecipeMatch): Tone {
  if (match.percent >= STRONG_MATCH_PERCENT) return 'success';
  return isReadyToCook(match) ? 'warning' : 'neutral';
}

/** Returns "30 min · 1 missing". An unknown time is left out. */
export function describeRankedRecipe(
  { recipe, match }: RankedRecipe,
  completeLabel = 'Nothing missing',
): string {
  const availability = match.percent === 100 ? completeLabel : `${match.missingCount} missing`;
  return recipe.totalMinutes > 0
    ? joinFacts([formatMinutes(recipe.totalMinutes), availability])
    : availability;
}

interface RecipeCardProps extends RankedRecipe {
  /** `hero` spans the screen; `tile` fills one column of a row. */
  variant?: 'hero' | 'tile';
}

/** Opens the recipe when pressed. */
export const RecipeCard = memo(function RecipeCard({ recipe, match, variant = 'tile' }: RecipeCardProps) {
  const navigation = useNavigation();
  const isHero = variant === 'hero';

  return (
    <Card className="grow" onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}>
      <RecipePicture
        recipe={recipe}
        size={isHero ? 'full' : 'thumbnail'}
        className="rounded-t-card"
        style={{ aspectRatio: isHero ? 1.5 : 4 / 3 }}
      />
      <View className={isHero ? 'gap-0.5 px-4 pb-3.5 pt-3' : 'gap-0.5 px-3 pb-3 pt-2.5'}>
        <Text variant={isHero ? 'section' : 'card'} numberOfLines={3}>
          {recipe.title}
        </Text>
        <View className="flex-row items-center gap-1.5">
          {isHero && recipe.totalMinutes > 0 && <Icon icon={Clock} color="foreground-muted" size={14} />}
          <Text variant="caption" className="shrink">
            {describeRankedRecipe({ recipe, match }, isHero ? 'You have everything' : 'Have it all')}
          </Text>
        </View>
      </View>
      <Badge
        label={isHero ? `${match.percent}% match` : `${match.percent}%`}
        tone={getMatchTone(match)}
        className={isHero ? 'absolute left-3 top-3' : 'absolute left-2 top-2'}
      />
    </Card>
  );
});
