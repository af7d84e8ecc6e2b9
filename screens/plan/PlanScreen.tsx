import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import {
  Banner,
  Card,
  EmptyState,
  ErrorState,
  FloatingButton,
  FoodIcon,
  IconButton,
  SyncBanner,
  TabScreen,
  Text,
  useIsLargeText,
  useTabBarInset,
} from '../../components';
import {
  addWeeks,
  copyPreviousWeek,
  getWeekStart,
  isInPastWeek,
  listWeekMeals,
  type CalendarDate,
} from '../../domain';
import { useKitchenRows } from '../../hooks/useKitchenRows';
import { useKitchenStatus } from '../../hooks/useKitchenStatus';
import { usePlanMutations } from '../../hooks/usePlanMutations';
import { useRecipes } from '../../hooks/useRecipes';
import { useHouseholdToday } from '../../hooks/useToday';
import { describeWeek, formatMealCount, formatWeekRange } from './labels';
import { WeekActions } from './WeekActions';
import { WeekButton } from './WeekButton';
import { WeekGridSkeleton } from './WeekGrid';
import { WeekMeals } from './WeekMeals';

/** Lets the last row scroll clear of the floating button. */
const FLOATING_BUTTON_CLEARANCE = 56;

interface WeekProps {
  weekStart: CalendarDate;
  today: CalendarDate;
}

function EmptyWeekCard() {
  const isLargeText = useIsLargeText();
  return (
    <Card tone="primary" className="flex-row items-center gap-3 p-4">
      {!isLargeText && <FoodIcon name="spaghetti" size={48} />}
      <View className="flex-1">
        <Text role="heading" aria-level={2} variant="section">
          Plan your week
        </Text>
        <Text variant="caption">Tap + to pick a meal, or fill the week from what's in your pantry.</Text>
      </View>
    </Card>
  );
}

function PastWeek({ weekStart, today }: WeekProps) {
  const weekMeals = listWeekMeals(useKitchenRows('plan'), weekStart);
  if (weekMeals.length === 0) {
    return (
      <EmptyState
        icon={CalendarOff}
        tone="neutral"
        title="Nothing was planned"
        message="Past weeks can't be changed."
      />
    );
  }
  return (
    <>
      <Banner icon={Lock} message="Past weeks can't be changed." className="min-h-11" />
      <WeekMeals weekStart={weekStart} today={today} weekMeals={weekMeals} />
    </>
  );
}

function EditableWeek({ weekStart, today, onShowNextWeek }: WeekProps & { onShowNextWeek: () => void }) {
  const entries = useKitchenRows('plan');
  const { addMeals } = usePlanMutations();
  const weekMeals = listWeekMeals(entries, weekStart);
  const copies = copyPreviousWeek(entries, weekStart, today).map((meal) => ({ ...meal, onlyIfEmpty: true }));
  const copyButton = copies.length > 0 && (
    <WeekButton
      variant="secondary"
      icon={Copy}
      label="Copy last week"
      onPress={() => addMeals(copies, `Copied ${formatMealCount(copies.length)}`)}
    />
  );

  return (
    <>
      {weekMeals.length === 0 && <EmptyWeekCard />}
      <WeekActions weekStart={weekStart} weekMeals={weekMeals} onShowNextWeek={onShowNextWeek}>
        {weekMeals.length === 0 && copyButton}
      </WeekActions>
      <WeekMeals weekStart={weekStart} today={today} weekMeals={weekMeals} />
      {weekMeals.length > 0 && <View className="flex-row">{copyButton}</View>}
    </>
  );
}

export function PlanScreen() {
  const today = useHouseholdToday();
  const kitchen = useKitchenStatus();
  const library = useRecipes();
  const tabBarInset = useTabBarInset();
  // null follows the current week when the date changes.
  const [selectedWeekStart, setSelectedWeekStart] = useState<CalendarDate | null>(null);
  const weekStart = selectedWeekStart ?? getWeekStart(today);
  const isCurrentWeek = weekStart === getWeekStart(today);

  function shiftWeek(weekCount: number) {
    const shiftedWeekStart = addWeeks(weekStart, weekCount);
    setSelectedWeekStart(shiftedWeekStart === getWeekStart(today) ? null : shiftedWeekStart);
  }

  function renderWeek() {
    if (kitchen.status === 'error')
      return <ErrorState title="Couldn't load your plan" onRetry={kitchen.retry} />;
    if (kitchen.status === 'loading' || library.isFirstLoad)
      return <WeekGridSkeleton weekStart={weekStart} />;
    return (
      <>
        {library.status === 'error' && (
          <Banner
            tone="warning"
            message="Couldn't load recipes."
            action={{ label: 'Try again', onPress: library.retry }}
          />
        )}
        {isInPastWeek(weekStart, today) ? (
          <PastWeek weekStart={weekStart} today={today} />
        ) : (
          <EditableWeek weekStart={weekStart} today={today} onShowNextWeek={() => shiftWeek(1)} />
        )}
      </>
    );
  }

  return (
    <TabScreen
      title={describeWeek(weekStart, today)}
      subtitle={formatWeekRange(weekStart)}
      banner={<SyncBanner />}
      actions={
        <>
          <IconButton icon={ChevronLeft} label="Previous week" onPress={() => shiftWeek(-1)} />
          <IconButton icon={ChevronRight} label="Next week" onPress={() => shiftWeek(1)} />
        </>
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
        <View
          className="grow gap-3 px-5"
          style={{ paddingBottom: tabBarInset + (isCurrentWeek ? 0 : FLOATING_BUTTON_CLEARANCE) }}
        >
          {renderWeek()}
        </View>
      </ScrollView>
      {!isCurrentWeek && (
        <FloatingButton label="Back to this week" onPress={() => setSelectedWeekStart(null)} />
      )}
    </TabScreen>
  );
}
