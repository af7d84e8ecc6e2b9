import { useNavigation } from '@react-navigation/native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Heart from 'lucide-react-native/icons/heart';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { IconButton, SearchField, SyncBanner, TabScreen, useIsLargeText } from '../../components';
import { listExpiringItems } from '../../domain';
import { useKitchenRows } from '../../hooks/useKitchenRows';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { useToday } from '../../hooks/useToday';
import type { TabParamList } from '../../navigation/types';
import { AddRecipeButton } from './AddRecipeButton';
import { RecipeFilterBar } from './RecipeFilterBar';
import { RecipeResults } from './RecipeResults';
import { NO_FILTERS, type BrowseFilters } from './useRecipeSections';

const SEARCH_LABEL = 'Search recipes or ingredients';
const USE_IT_UP_FILTERS: BrowseFilters = { ...NO_FILTERS, isUseItUp: true };

export function RecipesScreen({ navigation, route }: BottomTabScreenProps<TabParamList, 'Recipes'>) {
  const rootNavigation = useNavigation();
  const isLargeText = useIsLargeText();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const clearQuery = useCallback(() => setQuery(''), []);
  const changeFilters = useCallback(
    (changes: Partial<BrowseFilters>) => setFilters((current) => ({ ...current, ...changes })),
    [],
  );
  const clearFilters = useCallback(() => setFilters(NO_FILTERS), []);

  const hasOwnRecipes = useKitchenStore((state) => state.kitchen.ownRecipes.size > 0);
  const pantryItems = useKitchenRows('pantry');
  const today = useToday();
  const hasExpiringItems = useMemo(
    () => listExpiringItems(pantryItems, today).length > 0,
    [pantryItems, today],
  );

  const isUseItUpRequested = route.params?.useItUp;
  if (isUseItUpRequested && (filters !== USE_IT_UP_FILTERS || query !== '')) {
    setQuery('');
    setFilters(USE_IT_UP_FILTERS);
  }
  // Clearing the parameter lets the next reminder apply the filter again.
  useEffect(() => {
    if (isUseItUpRequested) navigation.setParams({ useItUp: undefined });
  }, [isUseItUpRequested, navigation]);

  return (
    <TabScreen
      title="Recipes"
      subtitle="Matched to your pantry"
      banner={<SyncBanner />}
      actions={
        <>
          <IconButton
            icon={Heart}
            label="Saved recipes"
            onPress={() => rootNavigation.navigate('SavedRecipes')}
          />
          <AddRecipeButton />
        </>
      }
    >
      <View className="gap-2.5 pb-1">
        <SearchField
          value={query}
          onChangeText={setQuery}
          aria-label={SEARCH_LABEL}
          placeholder={isLargeText ? 'Search recipes' : SEARCH_LABEL}
          className="mx-5"
        />
        <RecipeFilterBar
          filters={filters}
          onChange={changeFilters}
          hasOwnRecipes={hasOwnRecipes}
          hasExpiringItems={hasExpiringItems}
        />
      </View>
      <RecipeResults
        query={query}
        filters={filters}
        onClearQuery={clearQuery}
        onClearFilters={clearFilters}
      />
    </TabScreen>
  );
}
