import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import pluralize from 'pluralize';
import { View } from 'react-native';
import { Divider, IconTile, joinFacts, RecipePicture, Row, useIsLargeText } from '../../../components';
import { formatMinutes, type Recipe } from '../../../domain';
import type { ImportResult } from '../../../hooks/useLatestImportQuery';
import { describeResult } from './resultLabels';

const PICTURE_SIZE = 48;

interface ImportResultRowProps {
  result: ImportResult;
  /** Absent if the recipe failed, has not synced yet or was deleted since. */
  recipe: Recipe | undefined;
  isFirst: boolean;
  isLast: boolean;
}

function describeRecipe({ ingredients, totalMinutes }: Recipe): string {
  const ingredientCount = pluralize('ingredient', ingredients.length, true);
  return totalMinutes > 0 ? joinFacts([ingredientCount, formatMinutes(totalMinutes)]) : ingredientCount;
}

export function ImportResultRow({ result, recipe, isFirst, isLast }: ImportResultRowProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const picture = result.recipeId ? (
    <RecipePicture
      recipe={recipe ?? { id: result.recipeId, imageUrl: null, thumbnailUrl: null }}
      size="thumbnail"
      className="rounded-input"
      style={{ width: PICTURE_SIZE, height: PICTURE_SIZE }}
    />
  ) : (
    <IconTile icon={CircleAlert} tone="danger" size={PICTURE_SIZE} />
  );

  return (
    <View
      className={clsx('overflow-hidden bg-surface', isFirst && 'rounded-t-card', isLast && 'rounded-b-card')}
    >
      {!isFirst && <Divider className="mx-3.5" />}
      <Row
        leading={isLargeText ? undefined : picture}
        title={result.title || 'Untitled recipe'}
        subtitle={describeResult(result) ?? (recipe && describeRecipe(recipe))}
        onPress={recipe && (() => navigation.navigate('RecipeDetail', { recipeId: recipe.id }))}
      />
    </View>
  );
}
