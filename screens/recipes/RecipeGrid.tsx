import pluralize from 'pluralize';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  RecipeCard,
  ResultList,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  useIsLargeText,
} from '../../components';
import type { RankedRecipe } from '../../domain';

export interface RecipeSection {
  title?: string;
  recipes: readonly RankedRecipe[];
  /** Shows the first recipe across the full width. */
  hasHero?: boolean;
}

type GridRow =
  | { type: 'header'; key: string; title: string; detail: string }
  | { type: 'hero' | 'tiles'; key: string; recipes: readonly RankedRecipe[] };

function createSectionRows({ title, recipes, hasHero }: RecipeSection, isLargeText: boolean): GridRow[] {
  const detail = isLargeText ? String(recipes.length) : pluralize('recipe', recipes.length, true);
  const rows: GridRow[] = title ? [{ type: 'header', key: title, title, detail }] : [];
  let index = 0;
  while (index < recipes.length) {
    const isHero = isLargeText || (hasHero && index === 0);
    const rowRecipes = recipes.slice(index, index + (isHero ? 1 : 2));
    rows.push({ type: isHero ? 'hero' : 'tiles', key: `${title}/${index}`, recipes: rowRecipes });
    index += rowRecipes.length;
  }
  return rows;
}

function renderRow({ item: row }: { item: GridRow }) {
  if (row.type === 'header') {
    return <SectionHeader title={row.title} detail={row.detail} className="px-5 pb-2.5 pt-2" />;
  }

  return (
    <View className="flex-row gap-3 px-5 pb-3">
      {row.recipes.map(({ recipe, match }, columnIndex) => (
        // Keyed by column, so that a recycled row updates its cards instead of remounting them.
        <View key={columnIndex} className="flex-1">
          <RecipeCard recipe={recipe} match={match} variant={row.type === 'hero' ? 'hero' : 'tile'} />
        </View>
      ))}
      {row.type === 'tiles' && row.recipes.length === 1 && <View className="flex-1" />}
    </View>
  );
}

interface RecipeGridProps {
  sections: readonly RecipeSection[];
  header?: ReactElement;
  bottomInset: number;
  /** The list returns to the top whenever this value changes. */
  resultsKey?: string;
}

export const RecipeGrid = memo(function RecipeGrid({
  sections,
  header,
  bottomInset,
  resultsKey = '',
}: RecipeGridProps) {
  const isLargeText = useIsLargeText();
  const rows = useMemo(
    () => sections.flatMap((section) => createSectionRows(section, isLargeText)),
    [sections, isLargeText],
  );

  return (
    <ResultList
      resultsKey={resultsKey}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
});

function CardPairSkeleton() {
  return (
    <View className="flex-row gap-3">
      <Skeleton className="h-44 flex-1 rounded-card" />
      <Skeleton className="h-44 flex-1 rounded-card" />
    </View>
  );
}

export function RecipeGridSkeleton({ hasHero }: { hasHero: boolean }) {
  return (
    <SkeletonGroup label="Loading recipes" className="gap-3 px-5 pt-3">
      <Skeleton className="h-5 w-2/5 rounded-full" />
      {hasHero ? <Skeleton className="h-[300px] rounded-card" /> : <CardPairSkeleton />}
      <CardPairSkeleton />
    </SkeletonGroup>
  );
}
