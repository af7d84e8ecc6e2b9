import Heart from 'lucide-react-native/icons/heart';
import { IconButton } from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useKitchenMutation } from '../../hooks/useKitchenMutation';
import { useKitchenStore } from '../../hooks/useKitchenStore';

export function SaveRecipeButton({ recipeId }: { recipeId: string }) {
  const { haptics } = useAdapters();
  const mutate = useKitchenMutation();
  const isSaved = useKitchenStore((state) => state.kitchen.savedRecipes.has(recipeId));

  function toggleSaved() {
    haptics.trigger('selection');
    mutate({
      collection: 'savedRecipes',
      operations: [{ type: isSaved ? 'delete' : 'create', id: recipeId }],
    });
  }

  return (
    <IconButton
      icon={Heart}
      label={isSaved ? 'Remove from saved' : 'Save'}
      color={isSaved ? 'primary' : 'foreground'}
      isFilled={isSaved}
      onPress={toggleSaved}
    />
  );
}
