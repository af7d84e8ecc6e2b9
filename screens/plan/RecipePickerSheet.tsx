import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import {
  Badge,
  describeRankedRecipe,
  describeSlot,
  EmptyState,
  ErrorState,
  getMatchTone,
  RecipePicture,
  ResultList,
  SearchField,
  SectionHeader,
  Sheet,
  SkeletonRows,
  Text,
  useBottomInset,
  useIsLargeText,
} from '../../components';
import type { MealSlot, PlanSlot, RankedRecipe, Recipe } from '../../domain';
import { cleanName } from '../../domain';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { useRankedRecipes } from '../../hooks/useRankedRecipes';
import { useRecipeSearch } from '../../hooks/useRecipeSearch';

const SCREEN_PADDING = 20;

/** A section's title, or a recipe. */
type PickerRow = string | RankedRecipe;

const listSectionRows = (title: string, recipes: readonly RankedRecipe[]): PickerRow[] =>
  recipes.length > 0 ? [title, ...recipes] : [];

interface RecipePickerProps {
  slot: MealSlot;
  onPick: (recipe: Recipe) => void;
}

const RecipeOption = memo(function RecipeOption({
  recipe,
  match,
  onPick,
}: RankedRecipe & Pick<RecipePickerProps, 'onPick'>) {
  const isLargeText = useIsLargeText();
  const matchBadge = <Badge label={`${match.percent}%`} tone={getMatchTone(match)} />;

  function handlePress() {
    Keyboard.dismiss();
    onPick(recipe);
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      className="flex-row items-center gap-3 py-1.5 active:opacity-70"
    >
      <RecipePicture recipe={recipe} size="thumbnail" className="h-14 w-16 rounded-input" />
      <View className="flex-1">
        <Text variant="card" numberOfLines={3}>
          {recipe.title}
        </Text>
        <Text variant="caption">{describeRankedRecipe({ recipe, match })}</Text>
        {isLargeText && <View className="flex-row pb-2 pt-1">{matchBadge}</View>}
      </View>
      {!isLargeText && matchBadge}
    </Pressable>
  );
});

function RecipePicker({ slot, onPick }: RecipePickerProps) {
  const { rankedRecipes, status, retry } = useRankedRecipes();
  const savedRecipes = useKitchenStore((state) => state.kitchen.savedRecipes);
  const bottomInset = useBottomInset();
  const [searchText, setSearchText] = useState('');
  const query = cleanName(searchText);
  const results = useRecipeSearch(rankedRecipes, query);

  const isSaved = ({ recipe }: RankedRecipe) => savedRecipes.has(recipe.id);
  const suitsSlot = ({ recipe }: RankedRecipe) =>
    recipe.mealTypes.length === 0 || recipe.mealTypes.includes(slot);
  const rows =
    query === ''
      ? [
          ...listSectionRows('Saved', results.filter(isSaved)),
          ...listSectionRows(
            `Best matches for ${slot}`,
            results.filter((ranked) => !isSaved(ranked) && suitsSlot(ranked)),
          ),
        ]
      : listSectionRows('Results', results);

  function renderRow({ item: row }: { item: PickerRow }) {
    if (typeof row === 'string')
      return <SectionHeader variant="overline" title={row} className="pb-1 pt-4" />;
    return <RecipeOption {...row} onPick={onPick} />;
  }

  function renderEmptyState() {
    if (status === 'loading') return <SkeletonRows label="Loading recipes" className="pt-3" />;
    if (status === 'error') return <ErrorState title="Couldn't load recipes" onRetry={retry} />;
    return <EmptyState icon={SearchX} title="No recipes found" message="Try a dish or an ingredient." />;
  }

  return (
    <>
      <View className="px-5 pb-1">
        <SearchField placeholder="Search recipes" value={searchText} onChangeText={setSearchText} />
      </View>
      <ResultList
        resultsKey={query}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.recipe.id)}
        getItemType={(row) => typeof row}
        ListEmptyComponent={renderEmptyState()}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: bottomInset }}
      />
    </>
  );
}

interface RecipePickerSheetProps extends Pick<RecipePickerProps, 'onPick'> {
  /** The slot to pick for; null closes the sheet. */
  target: PlanSlot | null;
  onClose: () => void;
}

export function RecipePickerSheet({ target, onPick, onClose }: RecipePickerSheetProps) {
  return (
    <Sheet
      isOpen={target !== null}
      onClose={onClose}
      title={target ? describeSlot(target) : 'Pick a recipe'}
      height="full"
    >
      {target && <RecipePicker slot={target.slot} onPick={onPick} />}
    </Sheet>
  );
}
