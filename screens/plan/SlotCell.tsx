import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { describeSlot, Icon, MEAL_TYPE_LABELS, RecipePicture, Text } from '../../components';
import { MEAL_SLOTS, type PlanEntry, type PlanSlot, type Recipe } from '../../domain';
import { SHADOWS } from '../../theme';
import { getMealTitle } from './labels';

const REMOVE_ACTIONS = [{ name: 'remove', label: 'Remove' }];

/** The part of the window's width that holds no title: margins, the day column, gaps and cell padding. */
const GRID_SPACING_WIDTH = 134;
const AVERAGE_CHARACTER_WIDTH = 6.1;

/** Returns 1 if the title's first word is wider than a grid cell, so it is truncated instead of split. */
function useGridTitleLineCount(title: string): number {
  const { width, fontScale } = useWindowDimensions();
  const [firstWord = ''] = title.split(/[\s-]/);
  const lineWidth = (width - GRID_SPACING_WIDTH) / MEAL_SLOTS.length;
  return firstWord.length * AVERAGE_CHARACTER_WIDTH * fontScale > lineWidth ? 1 : 2;
}

interface CellProps {
  /** A wide cell spans the screen and names its meal, in place of a column heading. */
  isWide: boolean;
  isReadOnly: boolean;
}

interface EmptyCellProps extends CellProps, PlanSlot {
  onPress: (target: PlanSlot) => void;
}

export const EmptyCell = memo(function EmptyCell({
  date,
  slot,
  isWide,
  isReadOnly,
  onPress,
}: EmptyCellProps) {
  const shape = clsx('rounded-input', isWide ? 'min-h-12 px-3 py-2' : 'min-h-[74px] flex-1');
  if (isReadOnly) return isWide ? null : <View className={clsx(shape, 'bg-surface-muted/60')} />;

  return (
    <Pressable
      role="button"
      aria-label={`Add ${describeSlot({ date, slot })}`}
      onPress={() => onPress({ date, slot })}
      className={clsx(
        shape,
        'flex-row items-center justify-center gap-2 border border-dashed border-outline/40 active:bg-surface-muted',
      )}
    >
      <Icon icon={Plus} color="foreground-muted" size={18} />
      {isWide && <Text variant="caption">{MEAL_TYPE_LABELS[slot]}</Text>}
    </Pressable>
  );
});

interface MealCellProps extends CellProps {
  entry: PlanEntry;
  recipe: Recipe | undefined;
  onPress: (entry: PlanEntry) => void;
  onRemove: (entry: PlanEntry) => void;
}

export const MealCell = memo(function MealCell(props: MealCellProps) {
  const { entry, recipe, isWide, isReadOnly, onPress, onRemove } = props;
  const title = getMealTitle(recipe);
  const gridTitleLineCount = useGridTitleLineCount(title);
  const removalProps = !isReadOnly && {
    onLongPress: () => onRemove(entry),
    accessibilityActions: REMOVE_ACTIONS,
    onAccessibilityAction: () => onRemove(entry),
  };

  return (
    <Pressable
      role="button"
      aria-label={`${describeSlot(entry)}: ${title}${entry.cooked ? ', cooked' : ''}`}
      onPress={() => onPress(entry)}
      {...removalProps}
      style={SHADOWS.card}
      className={clsx(
        'rounded-input bg-surface active:opacity-70',
        isWide ? 'flex-row' : 'min-h-[74px] flex-1',
      )}
    >
      <RecipePicture
        recipe={recipe ?? { id: entry.recipeId, imageUrl: null, thumbnailUrl: null }}
        size="thumbnail"
        className={isWide ? 'w-20 rounded-l-input' : 'min-h-10 grow rounded-t-input'}
      >
        {entry.cooked && (
          <View className="flex-1 items-center justify-center bg-surface/50">
            <View className="rounded-full bg-success p-1">
              <Icon icon={Check} color="on-primary" size={14} strokeWidth={3} />
            </View>
          </View>
        )}
      </RecipePicture>
      <View className={clsx('justify-center', isWide ? 'flex-1 px-3 py-2' : 'px-1.5 py-[3px]')}>
        {isWide && <Text variant="caption">{MEAL_TYPE_LABELS[entry.slot]}</Text>}
        <Text
          variant={isWide ? 'bodyStrong' : 'tab'}
          color={entry.cooked ? 'foreground-muted' : 'foreground'}
          numberOfLines={isWide ? 3 : gridTitleLineCount}
        >
          {title}
        </Text>
      </View>
    </Pressable>
  );
});
