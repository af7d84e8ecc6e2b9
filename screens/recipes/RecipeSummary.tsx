import Leaf from 'lucide-react-native/icons/leaf';
import { View } from 'react-native';
import { Badge, DIET_LABELS, getMatchTone, Icon, Text, useIsLargeText } from '../../components';
import { formatMinutes, type Diet, type RankedRecipe } from '../../domain';
import { SaveRecipeButton } from './SaveRecipeButton';

const MAX_LARGE_TITLE_LENGTH = 36;
const DIETS_IMPLIED_BY_VEGAN: readonly Diet[] = ['vegetarian', 'dairy-free'];

function describeDiets(diets: readonly Diet[]): string {
  return diets
    .filter((diet) => !diets.includes('vegan') || !DIETS_IMPLIED_BY_VEGAN.includes(diet))
    .map((diet) => DIET_LABELS[diet])
    .join(' · ');
}

function listFacts({ recipe: { cuisine, totalMinutes }, match }: RankedRecipe): string[] {
  return [
    ...(match.missingCount > 0 ? [`${match.missingCount} missing`] : []),
    ...(totalMinutes > 0 ? [formatMinutes(totalMinutes)] : []),
    ...(cuisine ? [cuisine] : []),
  ];
}

export function RecipeSummary({ recipe, match }: RankedRecipe) {
  // At large text, a long word needs the smaller type and the full width.
  const isLargeText = useIsLargeText();
  const saveButton = <SaveRecipeButton recipeId={recipe.id} />;

  return (
    <View className="gap-2">
      <View className="flex-row items-start gap-2.5">
        <Text
          role="heading"
          className="flex-1 self-center"
          variant={isLargeText || recipe.title.length > MAX_LARGE_TITLE_LENGTH ? 'headline' : 'title'}
        >
          {recipe.title}
        </Text>
        {!isLargeText && saveButton}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1.5">
        <Badge label={`${match.percent}% match`} tone={getMatchTone(match)} />
        {isLargeText && <View className="ml-auto">{saveButton}</View>}
        <Text variant="caption" className={isLargeText ? 'w-full' : 'max-w-full'}>
          {listFacts({ recipe, match }).join(' · ')}
        </Text>
      </View>
      {recipe.description ? (
        <Text color="foreground-muted" className="pt-1">
          {recipe.description}
        </Text>
      ) : null}
      {recipe.diets.length > 0 && (
        <View className="flex-row items-center gap-1.5">
          <Icon icon={Leaf} color="success" size={15} />
          <Text variant="captionStrong" color="success" className="flex-1">
            {describeDiets(recipe.diets)}
          </Text>
        </View>
      )}
    </View>
  );
}
