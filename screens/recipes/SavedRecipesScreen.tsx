import Heart from 'lucide-react-native/icons/heart';
import { useMemo } from 'react';
import {
  EmptyState,
  ErrorState,
  StackScreen,
  StateScrollView,
  SyncBanner,
  useBottomInset,
} from '../../components';
import { useKitchenStatus } from '../../hooks/useKitchenStatus';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { useRankedRecipes } from '../../hooks/useRankedRecipes';
import type { RootScreenProps } from '../../navigation/types';
import { RecipeGrid, RecipeGridSkeleton } from './RecipeGrid';

function SavedRecipes({ onBrowse }: { onBrowse: () => void }) {
  const bottomInset = useBottomInset();
  const library = useRankedRecipes();
  const kitchen = useKitchenStatus();
  const savedRecipes = useKitchenStore((state) => state.kitchen.savedRecipes);
  const recipes = useMemo(
    () => library.rankedRecipes.filter(({ recipe }) => savedRecipes.has(recipe.id)),
    [library.rankedRecipes, savedRecipes],
  );

  const failedSource = [library, kitchen].find(({ status }) => status === 'error');
  if (failedSource) {
    return (
      <StateScrollView bottomInset={bottomInset}>
        <ErrorState title="Couldn't load saved recipes" onRetry={failedSource.retry} />
      </StateScrollView>
    );
  }
  if (library.status === 'loading' || kitchen.status === 'loading')
    return <RecipeGridSkeleton hasHero={false} />;
  if (recipes.length === 0) {
    return (
      <StateScrollView bottomInset={bottomInset}>
        <EmptyState
          icon={Heart}
          title="No saved recipes yet"
          message="Tap the heart on a recipe to keep it here for everyone at home."
          action={{ label: 'Browse recipes', onPress: onBrowse }}
        />
      </StateScrollView>
    );
  }
  return <RecipeGrid sections={[{ title: 'Best match first', recipes }]} bottomInset={bottomInset} />;
}

export function SavedRecipesScreen({ navigation }: RootScreenProps<'SavedRecipes'>) {
  return (
    <StackScreen title="Saved recipes">
      <SyncBanner />
      <SavedRecipes onBrowse={() => navigation.popTo('Tabs', { screen: 'Recipes' })} />
    </StackScreen>
  );
}
