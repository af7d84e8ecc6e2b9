import { View } from 'react-native';
import { Badge, Text } from '../../components';
import { getMatchTone } from '../../components/RecipeCard';
import { formatMinutes, type Diet, type RankedRecipe } from '../../domain';
import { DIET_LABELS } from './labels';

const DIETS_IMPLIED_BY_VEGAN: readonly Diet[] = ['vegetarian', 'dairy-free'];

function listFacts({ recipe: { diets, totalMinutes }, match }: RankedRecipe): string[] {
  const shownDiets = diets.includes('vegan')
    ? diets.filter((diet) => !DIETS_IMPLIED_BY_VEGAN.includes(diet))
    : diets;
  return [
    ...(match.missingCount > 0 ? [`${match.missingCount} missing`] : []),
    ...(totalMinutes > 0 ? [formatMinutes(totalMinutes)] : []),
    ...shownDiets.map((diet) => DIET_LABELS[diet]),
  ];
}

export function RecipeSummary({ recipe, match }: RankedRecipe) {
  return (
    <View className="gap-2">
      <Text role="heading" variant="title">
        {recipe.title}
      </Text>
      <View className="flex-row items-center gap-2.5">
        <Badge label={`${match.percent}% match`} tone={getMatchTone(match)} />
        <Text variant="caption" className="flex-1">
          {listFacts({ recipe, match }).join(' · ')}
        </Text>
      </View>
      {recipe.description ? (
        <Text color="foreground-muted" className="pt-1">
          {recipe.description}
        </Text>
      ) : null}
    </View>
  );
}
