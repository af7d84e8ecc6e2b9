import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import pluralize from 'pluralize';
import { View } from 'react-native';
import { Card, describeSlot, Dialog, Icon, Text } from '../../components';
import { useHouseholdServices } from '../../contexts/HouseholdContext';
import { formatDate, MEAL_SLOTS, type PlanEntry, type Recipe } from '../../domain';
import { useKitchenMutation } from '../../hooks/useKitchenMutation';
import { useKitchenRows } from '../../hooks/useKitchenRows';
import { useHouseholdToday } from '../../hooks/useToday';
import { showToast } from '../../stores/toastStore';

const MAX_LISTED_MEALS = 4;

function compareMeals(first: PlanEntry, second: PlanEntry): number {
  return (
    first.date.localeCompare(second.date) || MEAL_SLOTS.indexOf(first.slot) - MEAL_SLOTS.indexOf(second.slot)
  );
}

function AffectedMeals({ recipeId }: { recipeId: string }) {
  const today = useHouseholdToday();
  const meals = useKitchenRows('plan').filter((meal) => meal.recipeId === recipeId);
  if (meals.length === 0) return null;

  const upcomingMeals = meals.filter(({ date }) => date >= today).sort(compareMeals);
  const unlistedCount = upcomingMeals.length - MAX_LISTED_MEALS;
  const pastCount = meals.length - upcomingMeals.length;
  const labels = [
    ...upcomingMeals
      .slice(0, MAX_LISTED_MEALS)
      .map((meal) => `${describeSlot(meal)}, ${formatDate(meal.date, 'D MMM')}`),
    ...(unlistedCount > 0 ? [pluralize('later meal', unlistedCount, true)] : []),
    ...(pastCount > 0 ? [pluralize('past meal', pastCount, true)] : []),
  ];

  return (
    <Card tone="warning" className="gap-2 p-4">
      <Text variant="captionStrong">
        This also removes {pluralize('meal', meals.length, true)} from your plan
      </Text>
      {labels.map((label) => (
        <View key={label} className="flex-row items-center gap-2">
          <Icon icon={CalendarX} color="warning" size={16} />
          <Text variant="caption" color="foreground" className="flex-1">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

interface DeleteRecipeDialogProps {
  recipe: Recipe;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteRecipeDialog({ recipe, isOpen, onClose }: DeleteRecipeDialogProps) {
  const navigation = useNavigation();
  const { recipeDraftStore } = useHouseholdServices();
  const mutate = useKitchenMutation();

  function deleteRecipe() {
    onClose();
    if (!mutate({ collection: 'ownRecipes', operations: [{ type: 'delete', id: recipe.id }] })) return;
    recipeDraftStore.getState().removeDraft(recipe.id);
    showToast({ message: `${recipe.title} deleted` });
    navigation.goBack();
  }

  return (
    <Dialog
      isOpen={isOpen}
      onClose={onClose}
      title={`Delete ${recipe.title}?`}
      message="It will be gone for everyone at home. This can't be undone."
      confirmLabel="Delete recipe"
      isDestructive
      onConfirm={deleteRecipe}
    >
      <AffectedMeals recipeId={recipe.id} />
    </Dialog>
  );
}
