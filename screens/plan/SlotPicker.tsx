import { clsx } from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';
import { Icon, MEAL_TYPE_LABELS, Row, RowGroup, SegmentedControl, Text } from '../../components';
import {
  addWeeks,
  countWeeksBetween,
  findMealInSlot,
  formatDate,
  getWeekStart,
  listWeekDates,
  listWeekMeals,
  MEAL_SLOTS,
  type CalendarDate,
  type PlanEntry,
  type PlanSlot,
} from '../../domain';
import { useKitchenRows } from '../../hooks/useKitchenRows';
import { useHouseholdToday } from '../../hooks/useToday';
import { describeWeek } from './labels';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface DayOptionProps {
  date: CalendarDate;
  weekMeals: readonly PlanSlot[];
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

function DayOption({ date, weekMeals, isSelected, isToday, onPress }: DayOptionProps) {
  const takenSlots = MEAL_SLOTS.filter((slot) => findMealInSlot(weekMeals, { date, slot }));
  const color = isSelected ? 'on-primary' : isToday ? 'primary' : 'foreground';

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'ddd D')}, ${takenSlots.join(' and ') || 'nothing'} planned`}
      onPress={onPress}
      className={clsx('flex-1 items-center rounded-input py-2 active:opacity-70', isSelected && 'bg-primary')}
    >
      <Text variant="tab" color={color} maxFontSizeMultiplier={1.4}>
        {formatDate(date, 'ddd')}
      </Text>
      <Text variant="section" color={color} maxFontSizeMultiplier={1.4}>
        {formatDate(date, 'D')}
      </Text>
      <View className="mt-1 flex-row gap-[3px]">
        {MEAL_SLOTS.map((slot) => (
          <View
            key={slot}
            className={clsx(
              'h-[5px] w-[5px] rounded-full',
              isSelected ? 'bg-on-primary' : 'bg-foreground',
              !takenSlots.includes(slot) && 'opacity-20',
            )}
          />
        ))}
      </View>
    </Pressable>
  );
}

interface SlotPickerProps {
  /** The picker offers this week and the one after it. */
  firstWeekStart: CalendarDate;
  value: PlanSlot;
  onChange: (value: PlanSlot) => void;
  /** Returns the caption of a slot that holds `entry`. */
  describeOccupant: (entry: PlanEntry, isSelected: boolean) => string;
}

export function SlotPicker({ firstWeekStart, value, onChange, describeOccupant }: SlotPickerProps) {
  const today = useHouseholdToday();
  // The days extend into the padding of a narrow window, to stay 44 pt wide.
  const isNarrow = useIsNarrowWindow();
  const weekStart = getWeekStart(value.date);
  const weekMeals = listWeekMeals(useKitchenRows('plan'), weekStart);
  const weekOptions = [firstWeekStart, addWeeks(firstWeekStart, 1)].map((start) => ({
    value: start,
    label: describeWeek(start, today),
  }));

  function selectWeek(selectedWeekStart: CalendarDate) {
    const date = addWeeks(value.date, countWeeksBetween(weekStart, selectedWeekStart));
    onChange({ ...value, date: date < today ? today : date });
  }

  return (
    <View className="gap-3">
      <SegmentedControl label="Week" options={weekOptions} value={weekStart} onChange={selectWeek} />
      <View role="radiogroup" aria-label="Day" className={clsx('flex-row', isNarrow && '-mx-3.5')}>
        {listWeekDates(weekStart).map((date) => (
          <DayOption
            key={date}
            date={date}
            weekMeals={weekMeals}
            isSelected={date === value.date}
            isToday={date === today}
            onPress={() => onChange({ ...value, date })}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label="Meal">
        <RowGroup>
          {MEAL_SLOTS.map((slot) => {
            const occupant = findMealInSlot(weekMeals, { date: value.date, slot });
            const isSelected = slot === value.slot;
            return (
              <Row
                key={slot}
                role="radio"
                aria-checked={isSelected}
                title={MEAL_TYPE_LABELS[slot]}
                subtitle={occupant ? describeOccupant(occupant, isSelected) : 'Free'}
                trailing={
                  <Icon
                    icon={isSelected ? CircleCheck : Circle}
                    color={isSelected ? 'primary' : 'outline'}
                    size={24}
                  />
                }
                onPress={() => onChange({ ...value, slot })}
              />
            );
          })}
        </RowGroup>
      </View>
    </View>
  );
}
