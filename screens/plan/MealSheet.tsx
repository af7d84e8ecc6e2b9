import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import pluralize from 'pluralize';
import { View } from 'react-native';
import {
  Badge,
  Button,
  describeSlot,
  RecipePicture,
  Row,
  RowGroup,
  Sheet,
  useIsLargeText,
} from '../../components';
import { formatMinutes, type PlanEntry, type Recipe } from '../../domain';
import { usePlanMutations } from '../../hooks/usePlanMutations';
import { useRecipes } from '../../hooks/useRecipes';
import { getMealTitle } from './labels';
import { ServingsRow } from './ServingsRow';

interface MealSheetProps {
  /** null closes the sheet. */
  entry: PlanEntry | null;
  isReadOnly: boolean;
  onClose: () => void;
  onSwap: (entry: PlanEntry) => void;
  onMove: (entry: PlanEntry) => void;
  onRemove: (entry: PlanEntry) => void;
}

interface RecipeActionsProps extends Pick<MealSheetProps, 'isReadOnly' | 'onClose'> {
  entry: PlanEntry;
  recipe: Recipe;
}

function RecipeActions({ entry, recipe, isReadOnly, onClose }: RecipeActionsProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  // A past week is read-only, so cooking its recipe again must not mark the entry.
  const params = {
    recipeId: recipe.id,
    servings: entry.servings,
    planEntryId: isReadOnly ? undefined : entry.id,
  };

  function openScreen(name: 'RecipeDetail' | 'Cooking') {
    onClose();
    if (name === 'Cooking') navigation.navigate('Cooking', params);
    else navigation.navigate('RecipeDetail', params);
  }

  return (
    <View className={clsx('gap-3', !isLargeText && 'flex-row items-center')}>
      <RecipePicture
        recipe={recipe}
        size="full"
        className={clsx('rounded-card', !isLargeText && 'w-[44%]')}
        style={{ aspectRatio: isLargeText ? 5 / 2 : 4 / 3 }}
      >
        {entry.cooked && (
          <Badge label="Cooked" tone="success" icon={CircleCheck} className="absolute left-2 top-2" />
        )}
      </RecipePicture>
      <View className={clsx('gap-2.5', !isLargeText && 'flex-1')}>
        <Button
          variant="secondary"
          size="medium"
          label="Open recipe"
          onPress={() => openScreen('RecipeDetail')}
        />
        {!isReadOnly && recipe.steps.length > 0 && (
          <Button size="medium" label="Start cooking" onPress={() => openScreen('Cooking')} />
        )}
      </View>
    </View>
  );
}

function describeMeal(entry: PlanEntry, recipe: Recipe | undefined, isReadOnly: boolean): string {
  const time = recipe?.totalMinutes ? [formatMinutes(recipe.totalMinutes)] : [];
  // An editable meal shows its servings in the stepper.
  const servings = isReadOnly ? [pluralize('serving', entry.servings, true).replace(' ', '\u00a0')] : [];
  return [describeSlot(entry), ...time, ...servings].join(' · ');
}

export function MealSheet({ entry, isReadOnly, onClose, onSwap, onMove, onRemove }: MealSheetProps) {
  const { recipesById } = useRecipes();
  const { updateMeal } = usePlanMutations();
  const recipe = entry ? recipesById.get(entry.recipeId) : undefined;

  function toggleCooked(meal: PlanEntry) {
    onClose();
    updateMeal(meal, { cooked: !meal.cooked }, meal.cooked ? 'Marked as not cooked' : 'Marked as cooked');
  }

  return (
    <Sheet
      isOpen={entry !== null}
      onClose={onClose}
      title={getMealTitle(recipe)}
      subtitle={entry ? describeMeal(entry, recipe, isReadOnly) : undefined}
    >
      {entry && recipe && (
        <RecipeActions entry={entry} recipe={recipe} isReadOnly={isReadOnly} onClose={onClose} />
      )}
      {entry && !isReadOnly && (
        <>
          <ServingsRow value={entry.servings} onChange={(servings) => updateMeal(entry, { servings })} />
          <RowGroup>
            <Row icon={ArrowLeftRight} title="Swap recipe" onPress={() => onSwap(entry)} />
            <Row icon={CalendarDays} title="Move" onPress={() => onMove(entry)} />
            <Row
              icon={entry.cooked ? Undo2 : CircleCheck}
              title={entry.cooked ? 'Mark as not cooked' : 'Mark as cooked'}
              trailing={null}
              onPress={() => toggleCooked(entry)}
            />
            <Row icon={Trash} title="Remove" isDestructive trailing={null} onPress={() => onRemove(entry)} />
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}
