import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo } from 'react';
import { EmptyState, ErrorState, StateScrollView, useTabBarInset } from '../../components';
import { isReadyToCook } from '../../domain';
import { useKitchenStatus } from '../../hooks/useKitchenStatus';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { useRankedRecipes } from '../../hooks/useRankedRecipes';
import { ContinueCookingCards } from './ContinueCookingCards';
import { RecipeGrid, RecipeGridSkeleton } from './RecipeGrid';
import { StockPantryCard } from './StockPantryCard';
import { hasActiveFilter, useRecipeSections, type BrowseFilters } from './useRecipeSections';

interface RecipeResultsProps {
  query: string;
  filters: BrowseFilters;
  onClearFilters: () => void;
  onClearQuery: () => void;
}

function NoResults({ query, filters, onClearFilters, onClearQuery }: RecipeResultsProps) {
  const isFiltered = hasActiveFilter(filters);

  return (
    <EmptyState
      icon={SearchX}
      title="No recipes found"
      message={
        isFiltered
          ? 'Nothing matches these filters.'
          : `Nothing matches “${query.trim()}”. Try a dish or an ingredient.`
      }
      action={
        isFiltered
          ? { label: 'Clear filters', onPress: onClearFilters }
          : { label: 'Show all recipes', onPress: onClearQuery }
      }
    />
  );
}

export const RecipeResults = memo(function RecipeResults(props: RecipeResultsProps) {
  const { query, filters } = props;
  const bottomInset = useTabBarInset();
  const { rankedRecipes, status, retry } = useRankedRecipes();
  const isPantryLoading = useKitchenStatus().status === 'loading';
  const isPantryEmpty = useKitchenStore((state) => state.kitchen.pantry.size === 0);
  const sections = useRecipeSections(rankedRecipes, filters, query);
  const isAnyReady = rankedRecipes.some(({ match }) => isReadyToCook(match));
  // A new element would render the grid again on every focus change and pantry edit.
  const header = useMemo(
    () => (
      <>
        <ContinueCookingCards />
        {!isAnyReady && <StockPantryCard isPantryEmpty={isPantryEmpty} />}
      </>
    ),
    [isAnyReady, isPantryEmpty],
  );

  if (status === 'loading' || isPantryLoading) return <RecipeGridSkeleton hasHero />;
  if (status === 'error' || sections.length === 0) {
    return (
      <StateScrollView bottomInset={bottomInset}>
        {status === 'error' ? (
          <ErrorState title="Couldn't load recipes" onRetry={retry} />
        ) : (
          <NoResults {...props} />
        )}
      </StateScrollView>
    );
  }

  return (
    <RecipeGrid
      sections={sections}
      header={query.trim() === '' ? header : undefined}
      bottomInset={bottomInset}
      resultsKey={JSON.stringify([query, filters])}
    />
  );
});
