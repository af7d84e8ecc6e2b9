import Sparkles from 'lucide-react-native/icons/sparkles';
import memoizeOne from 'memoize-one';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import {
  Banner,
  Button,
  Chip,
  ChipGroup,
  Field,
  MEAL_TYPE_LABELS,
  SheetBody,
  type Option,
} from '../../components';
import {
  addWeeks,
  capitalizeName,
  countDaysBetween,
  DIETS,
  fillWeek,
  formatMinutes,
  listSlotsToFill,
  MEAL_SLOTS,
  type CalendarDate,
  type Diet,
  type MealSlot,
  type PlanningRequest,
} from '../../domain';
import { useFillChoices } from '../../hooks/useFillChoices';
import { usePlanMutations } from '../../hooks/usePlanMutations';
import { usePlanningRequest } from '../../hooks/usePlanningRequest';
import { runWhenIdle } from '../../services/runWhenIdle';
import { formatMealCount } from './labels';

const DIET_OPTIONS: Option<Diet | null>[] = [
  { value: null, label: 'Anything' },
  ...DIETS.map((diet) => ({ value: diet, label: capitalizeName(diet) })),
];
const TIME_OPTIONS: Option<number | null>[] = [
  ...[20, 30, 45, 60].map((minutes) => ({ value: minutes, label: formatMinutes(minutes) })),
  { value: null, label: 'Any' },
];

const proposeWeek = memoizeOne(fillWeek);

export interface FillResult {
  entryIds: string[];
  unfilledCount: number;
  seed: number;
}

interface FillChoicesFormProps {
  weekStart: CalendarDate;
  onShowNextWeek: () => void;
  onFilled: (result: FillResult) => void;
}

/** Returns why the following week may be the one to fill, or null. */
function findNextWeekHint({ choices, today, weekStart }: PlanningRequest, slotCount: number): string | null {
  if (choices.slots.length === 0) return null;
  if (slotCount === 0) return 'These meals are already planned.';
  return countDaysBetween(today, addWeeks(weekStart, 1)) === 1 ? 'Only today is left of this week.' : null;
}

export function FillChoicesForm({ weekStart, onShowNextWeek, onFilled }: FillChoicesFormProps) {
  const { choices, changeChoices } = useFillChoices();
  const request = usePlanningRequest(weekStart);
  const { addMeals } = usePlanMutations();
  const [unfillableRequest, setUnfillableRequest] = useState<PlanningRequest | null>(null);
  const [seed] = useState(Date.now);
  const slotCount = listSlotsToFill(request).length;
  const nextWeekHint = findNextWeekHint(request, slotCount);

  // Planning while the user reads the choices leaves the tap only the write.
  useEffect(() => runWhenIdle([() => proposeWeek(request, seed)]), [request, seed]);

  function toggleSlot(slot: MealSlot) {
    const { slots } = choices;
    changeChoices({
      slots: slots.includes(slot) ? slots.filter((other) => other !== slot) : [...slots, slot],
    });
  }

  function fillSlots() {
    const { picks, unfilledSlots } = proposeWeek(request, seed);
    if (picks.length === 0) return setUnfillableRequest(request);

    const outcome = addMeals(
      picks.map(({ date, slot, recipe }) => ({
        date,
        slot,
        recipeId: recipe.id,
        servings: request.servings,
        onlyIfEmpty: true,
      })),
    );
    if (outcome)
      onFilled({ entryIds: outcome.results.map(({ id }) => id), unfilledCount: unfilledSlots.length, seed });
  }

  return (
    <SheetBody
      actions={
        <>
          {unfillableRequest === request && (
            <Banner
              tone="warning"
              className="w-full"
              message="No recipe fits these choices. Allow more time or choose another diet."
            />
          )}
          <Button
            icon={Sparkles}
            label={slotCount > 0 ? `Fill ${formatMealCount(slotCount)}` : 'Nothing to fill'}
            isDisabled={slotCount === 0}
            onPress={fillSlots}
            className="w-full"
          />
        </>
      }
    >
      {nextWeekHint && (
        <Banner message={nextWeekHint} action={{ label: 'Go to next week', onPress: onShowNextWeek }} />
      )}
      <Field label="Meals" error={choices.slots.length === 0 ? 'Choose at least one meal.' : undefined}>
        <View className="flex-row flex-wrap gap-x-2">
          {MEAL_SLOTS.map((slot) => (
            <Chip
              key={slot}
              label={MEAL_TYPE_LABELS[slot]}
              isSelected={choices.slots.includes(slot)}
              onPress={() => toggleSlot(slot)}
            />
          ))}
        </View>
      </Field>
      <Field label="Diet">
        <ChipGroup
          label="Diet"
          options={DIET_OPTIONS}
          value={choices.diet}
          onChange={(diet) => changeChoices({ diet })}
        />
      </Field>
      <Field label="Longest cooking time on weekdays">
        <ChipGroup
          label="Longest cooking time on weekdays"
          options={TIME_OPTIONS}
          value={choices.maxWeekdayMinutes}
          onChange={(maxWeekdayMinutes) => changeChoices({ maxWeekdayMinutes })}
        />
      </Field>
    </SheetBody>
  );
}
