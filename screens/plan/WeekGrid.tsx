import { clsx } from 'clsx';
import { View } from 'react-native';
import {
  MEAL_TYPE_LABELS,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  Text,
  useIsLargeText,
} from '../../components';
import {
  findMealInSlot,
  formatDate,
  isInPastWeek,
  listWeekDates,
  MEAL_SLOTS,
  type CalendarDate,
  type PlanEntry,
  type PlanSlot,
} from '../../domain';
import { useRecipes } from '../../hooks/useRecipes';
import { EmptyCell, MealCell } from './SlotCell';

interface WeekGridProps {
  weekStart: CalendarDate;
  today: CalendarDate;
  weekMeals: readonly PlanEntry[];
  onAddMeal: (target: PlanSlot) => void;
  onOpenMeal: (entry: PlanEntry) => void;
  onRemoveMeal: (entry: PlanEntry) => void;
}

function DayLabel({ date, isToday }: { date: CalendarDate; isToday: boolean }) {
  const color = isToday ? 'on-primary' : 'foreground';
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-label={`${formatDate(date, 'dddd D MMMM')}${isToday ? ', today' : ''}`}
      className={clsx('w-10 items-center self-center rounded-input py-1.5', isToday && 'bg-primary')}
    >
      <Text variant="tab" color={color}>
        {formatDate(date, 'ddd')}
      </Text>
      <Text variant="card" color={color}>
        {formatDate(date, 'D')}
      </Text>
    </View>
  );
}

export function WeekGrid({
  weekStart,
  today,
  weekMeals,
  onAddMeal,
  onOpenMeal,
  onRemoveMeal,
}: WeekGridProps) {
  const { recipesById } = useRecipes();
  // With large text, three columns are too narrow for a title, so the slots of a day are stacked.
  const isWide = useIsLargeText();
  const cellProps = { isWide, isReadOnly: isInPastWeek(weekStart, today) };

  function renderCells(date: CalendarDate) {
    return MEAL_SLOTS.map((slot) => {
      const entry = findMealInSlot(weekMeals, { date, slot });
      if (!entry) return <EmptyCell key={slot} {...cellProps} date={date} slot={slot} onPress={onAddMeal} />;
      const recipe = recipesById.get(entry.recipeId);
      return (
        <MealCell
          key={slot}
          {...cellProps}
          entry={entry}
          recipe={recipe}
          onPress={onOpenMeal}
          onRemove={onRemoveMeal}
        />
      );
    });
  }

  if (isWide) {
    const dates = listWeekDates(weekStart).filter(
      (date) => !cellProps.isReadOnly || weekMeals.some((meal) => meal.date === date),
    );
    return dates.map((date) => (
      <View key={date} className="gap-2 pt-2">
        <SectionHeader title={formatDate(date, 'dddd D')} detail={date === today ? 'Today' : undefined} />
        {renderCells(date)}
      </View>
    ));
  }

  return (
    <View className="gap-[5px]">
      <View aria-hidden className="flex-row gap-1.5 pl-[46px]">
        {MEAL_SLOTS.map((slot) => (
          <Text key={slot} variant="overline" maxFontSizeMultiplier={1} className="flex-1 text-center">
            {MEAL_TYPE_LABELS[slot]}
          </Text>
        ))}
      </View>
      {listWeekDates(weekStart).map((date, weekdayIndex) => (
        // Keyed by weekday, so that another week updates the cells instead of remounting them.
        <View key={weekdayIndex} className="flex-row gap-1.5">
          <DayLabel date={date} isToday={date === today} />
          {renderCells(date)}
        </View>
      ))}
    </View>
  );
}

export function WeekGridSkeleton({ weekStart }: { weekStart: CalendarDate }) {
  return (
    <SkeletonGroup label="Loading your plan" className="gap-[5px]">
      <Skeleton className="mb-8 h-11 rounded-full" />
      {listWeekDates(weekStart).map((date) => (
        <View key={date} className="flex-row items-center gap-1.5">
          <Skeleton className="h-11 w-10 rounded-input" />
          {MEAL_SLOTS.map((slot) => (
            <Skeleton key={slot} className="h-[74px] flex-1 rounded-input" />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}
