import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Link2 from 'lucide-react-native/icons/link-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  Banner,
  Button,
  describeSlot,
  Icon,
  IconButton,
  RecipePicture,
  RowGroup,
  SheetBody,
  Text,
  useIsLargeText,
} from '../../components';
import {
  explainMeals,
  findMealInSlot,
  listWeekMeals,
  pickReplacement,
  type CalendarDate,
  type PickReason,
  type PlanEntry,
  type Recipe,
} from '../../domain';
import { useKitchenRows } from '../../hooks/useKitchenRows';
import { usePlanMutations } from '../../hooks/usePlanMutations';
import { usePlanningRequest } from '../../hooks/usePlanningRequest';
import { useRecipes } from '../../hooks/useRecipes';
import { showToast } from '../../stores/toastStore';
import type { ColorToken } from '../../theme';
import type { FillResult } from './FillChoicesForm';
import { describeReason, formatMealCount } from './labels';
import { useIsNarrowWindow } from './useIsNarrowWindow';

const REASON_STYLES: Record<PickReason['kind'], { icon: LucideIcon; color: ColorToken }> = {
  expiring: { icon: Hourglass, color: 'primary' },
  stocked: { icon: CircleCheck, color: 'success' },
  pantry: { icon: Refrigerator, color: 'success' },
  saved: { icon: Bookmark, color: 'foreground-muted' },
  shared: { icon: Link2, color: 'foreground-muted' },
  variety: { icon: Sparkles, color: 'foreground-muted' },
};

interface PickRowProps {
  entry: PlanEntry;
  recipe: Recipe;
  reason: PickReason | undefined;
  hasAlternative: boolean;
  onSwap: () => void;
}

function PickRow({ entry, recipe, reason, hasAlternative, onSwap }: PickRowProps) {
  const isLargeText = useIsLargeText();
  const pictureSize = useIsNarrowWindow() ? 'h-12 w-12' : 'h-16 w-16';

  return (
    <View className={clsx('flex-row items-center py-2.5 pr-1', isLargeText ? 'pl-3.5' : 'pl-2.5')}>
      {!isLargeText && (
        <RecipePicture recipe={recipe} size="thumbnail" className={clsx('mr-3 rounded-input', pictureSize)} />
      )}
      <View aria-live="polite" className="flex-1">
        <Text variant="tab" color="foreground-muted">
          {describeSlot(entry)}
        </Text>
        <Text variant="card">{recipe.title}</Text>
        {reason && (
          <View className="flex-row gap-1">
            <View className={isLargeText ? 'pt-3' : 'pt-[3px]'}>
              <Icon {...REASON_STYLES[reason.kind]} size={13} />
            </View>
            <Text variant="caption" color={REASON_STYLES[reason.kind].color} className="flex-1">
              {describeReason(reason, entry.date)}
            </Text>
          </View>
        )}
        {!hasAlternative && <Text variant="caption">No other recipe fits your choices</Text>}
      </View>
      <IconButton
        variant="ghost"
        icon={RefreshCw}
        label={`Swap ${describeSlot(entry)}`}
        isDisabled={!hasAlternative}
        onPress={onSwap}
      />
    </View>
  );
}

interface FillResultListProps {
  result: FillResult;
  weekStart: CalendarDate;
  onClose: () => void;
  onShop: () => void;
}

export function FillResultList({ result, weekStart, onClose, onShop }: FillResultListProps) {
  const request = usePlanningRequest(weekStart);
  const planEntries = useKitchenRows('plan');
  const { recipesById } = useRecipes();
  const { updateMeal, removeMeals } = usePlanMutations();
  const entries = listWeekMeals(planEntries, weekStart).filter(({ id }) => result.entryIds.includes(id));
  const explainedMeals = useMemo(() => explainMeals(request), [request]);
  const [rejectedRecipeIds, setRejectedRecipeIds] = useState<string[]>([]);
  const [unswappableEntryIds, setUnswappableEntryIds] = useState<string[]>([]);

  function swapMeal(entry: PlanEntry) {
    const rejectedIds = [...rejectedRecipeIds, entry.recipeId];
    // Once every fitting recipe has been rejected, the earlier ones are offered again.
    const recipe =
      pickReplacement(request, entry, rejectedIds, result.seed) ??
      pickReplacement(request, entry, [entry.recipeId], result.seed + rejectedIds.length);
    if (!recipe) return setUnswappableEntryIds([...unswappableEntryIds, entry.id]);
    setRejectedRecipeIds(rejectedIds);
    updateMeal(entry, { recipeId: recipe.id });
  }

  function undoFill() {
    onClose();
    if (entries.length > 0 && removeMeals(entries))
      showToast({ message: `${formatMealCount(entries.length)} removed` });
  }

  return (
    <SheetBody
      actions={
        <>
          <Button variant="secondary" label="Undo" className="grow" onPress={undoFill} />
          <Button label="Shop for this week" className="shrink grow-[6]" onPress={onShop} />
        </>
      }
    >
      {result.unfilledCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatMealCount(result.unfilledCount)} left empty`}
          message="Too few recipes fit. Allow more time or choose another diet."
        />
      )}
      <RowGroup>
        {entries.map((entry) => {
          const recipe = recipesById.get(entry.recipeId);
          return (
            recipe && (
              <PickRow
                key={entry.id}
                entry={entry}
                recipe={recipe}
                reason={findMealInSlot(explainedMeals, entry)?.reason}
                hasAlternative={!unswappableEntryIds.includes(entry.id)}
                onSwap={() => swapMeal(entry)}
              />
            )
          );
        })}
      </RowGroup>
    </SheetBody>
  );
}
