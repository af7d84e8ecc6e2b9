import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';
import { View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  Icon,
  SectionHeader,
  StackScreen,
  Text,
  useIsLargeText,
} from '../../../components';
import type { ImportResult, RecipeImport } from '../../../hooks/useLatestImportQuery';
import { useRecipes } from '../../../hooks/useRecipes';
import { MAX_PINNED_FONT_SCALE } from '../../../theme';
import { ImportResultRow } from './ImportResultRow';
import { filterResults, getResultsHeadline, summarizeSkipped, type ResultStatus } from './resultLabels';

/** Failures come first, so that thousands of imported recipes cannot hide them. */
const SECTIONS: [ResultStatus, string][] = [
  ['failed', 'Not imported'],
  ['imported', 'Imported'],
  ['duplicate', 'Already here'],
];

type ResultEntry =
  | { type: 'header'; title: string }
  | { type: 'result'; result: ImportResult; isFirst: boolean; isLast: boolean };

function listEntries(results: ImportResult[]): ResultEntry[] {
  return SECTIONS.flatMap(([status, title]): ResultEntry[] => {
    const rows = filterResults(results, status).map((result, index, { length }): ResultEntry => ({
      type: 'result',
      result,
      isFirst: index === 0,
      isLast: index === length - 1,
    }));
    return rows.length > 0 ? [{ type: 'header', title }, ...rows] : [];
  });
}

function ResultsSummary({
  recipeImport: { status, results, processedCount, totalCount },
}: {
  recipeImport: RecipeImport;
}) {
  const isLargeText = useIsLargeText();
  const hasRecipes = results.some((result) => result.status !== 'failed');
  const detail = summarizeSkipped(results) ?? (hasRecipes ? 'Ready to plan and cook' : 'Try the file again');
  const tone = hasRecipes ? 'success' : 'danger';

  return (
    <View className="gap-3 pt-1">
      {status === 'interrupted' && (
        <Banner
          tone="warning"
          title={`The import stopped after ${processedCount} of ${totalCount}`}
          message="Choose the same file again to add the rest. Nothing will be added twice."
        />
      )}
      <Card tone={tone} className="flex-row items-center gap-3.5 p-4">
        {!isLargeText && (
          <View className="rounded-full bg-surface p-3">
            <Icon icon={hasRecipes ? CircleCheck : CircleAlert} color={tone} size={26} />
          </View>
        )}
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="headline">
            {getResultsHeadline(results)}
          </Text>
          <Text variant="caption" color="foreground">
            {detail}
          </Text>
        </View>
      </Card>
    </View>
  );
}

interface ImportResultsProps {
  recipeImport: RecipeImport;
  isPicking: boolean;
  onChooseFile(): void;
}

export function ImportResults({ recipeImport, isPicking, onChooseFile }: ImportResultsProps) {
  const navigation = useNavigation();
  const { recipesById } = useRecipes();
  const entries = useMemo(() => listEntries(recipeImport.results), [recipeImport.results]);

  function renderEntry({ item: entry }: { item: ResultEntry }) {
    if (entry.type === 'header')
      return <SectionHeader variant="overline" title={entry.title} className="pb-2 pt-5" />;
    const { result, isFirst, isLast } = entry;
    return (
      <ImportResultRow
        result={result}
        recipe={recipesById.get(result.recipeId ?? '')}
        isFirst={isFirst}
        isLast={isLast}
      />
    );
  }

  const footer = (
    <View className="flex-row gap-2.5">
      <Button
        variant="secondary"
        label="Import more"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        isLoading={isPicking}
        onPress={onChooseFile}
        className="grow"
      />
      <Button
        label="Done"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        onPress={() => navigation.goBack()}
        className="grow"
      />
    </View>
  );

  return (
    <StackScreen title="Import recipes" footer={footer}>
      <FlashList
        data={entries}
        extraData={recipesById}
        renderItem={renderEntry}
        getItemType={({ type }) => type}
        ListHeaderComponent={<ResultsSummary recipeImport={recipeImport} />}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 16 }}
      />
    </StackScreen>
  );
}
