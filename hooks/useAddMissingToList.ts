import { useNavigation } from '@react-navigation/native';
import pluralize from 'pluralize';
import { v4 as createUuid } from 'uuid';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import { diffKitchens, listNeededItems, type Meal } from '../domain';
import type { EnqueuedMutation } from '../stores/kitchen/kitchenStore';
import { showToast } from '../stores/toastStore';
import { useKitchenMutation } from './useKitchenMutation';

function describeListChanges({ before, after }: EnqueuedMutation): string | null {
  const { list: changedItems, deletions } = diffKitchens(before, after);
  const [firstItem] = changedItems;
  if (!firstItem) return deletions.length > 0 ? 'List updated' : null;
  if (changedItems.every(({ id }) => before.list.has(id))) return 'List updated';
  const subject = changedItems.length === 1 ? firstItem.name : pluralize('item', changedItems.length, true);
  return `${subject} added to your list`;
}

/** Returns a function that puts what the pantry lacks for a meal on the list. Repeating it adds nothing. */
export function useAddMissingToList(): (meal: Meal) => void {
  const navigation = useNavigation();
  const { kitchenStore } = useHouseholdServices();
  const mutate = useKitchenMutation();

  return (meal) => {
    const { id } = meal.recipe;
    const pantryItems = [...kitchenStore.getState().kitchen.pantry.values()];
    const items = listNeededItems([meal], pantryItems).map((item) => ({ ...item, id: createUuid() }));
    const outcome = mutate({
      collection: 'list',
      operations: [{ type: 'contribute', source: 'recipe', id, recipeIds: [id], items }],
    });
    if (!outcome) return;

    const message = describeListChanges(outcome);
    const openList = () => navigation.navigate('Tabs', { screen: 'List' }, { pop: true });
    showToast(
      message
        ? { message, action: { label: 'Undo', onPress: outcome.undo } }
        : { message: 'Already on your list', action: { label: 'View', onPress: openList } },
    );
  };
}
