import { useState } from 'react';
import { Button, describeSlot, Sheet, SheetBody } from '../../components';
import {
  addWeeks,
  findMealInSlot,
  getWeekStart,
  LIMITS,
  listOpenSlots,
  MEAL_SLOTS,
  type CalendarDate,
  type PlanSlot,
  type Recipe,
} from '../../domain';
import { useDefaultServings } from '../../hooks/useDefaultServings';
import { useKitchenRows } from '../../hooks/useKitchenRows';
import { usePlanMutations } from '../../hooks/usePlanMutations';
import { useRecipes } from '../../hooks/useRecipes';
import { useHouseholdToday } from '../../hooks/useToday';
import { getMealTitle } from './labels';
import { ServingsRow } from './ServingsRow';
import { SlotPicker } from './SlotPicker';

interface AddToPlanSheetProps {
  recipe: Recipe;
  /** Defaults to the household's size. */
  servings?: number;
  isOpen: boolean;
  onClose: () => void;
}

/** Returns the first open slot, this week or next, for the recipe's latest meal of the day. */
function proposeSlot(recipe: Recipe, meals: readonly PlanSlot[], today: CalendarDate): PlanSlot {
  const slot = MEAL_SLOTS.filter((candidate) => recipe.mealTypes.includes(candidate)).pop() ?? 'dinner';
  const weekStart = getWeekStart(today);
  const openSlots = [weekStart, addWeeks(weekStart, 1)].flatMap((start) =>
    listOpenSlots(meals, start, today),
  );
  return openSlots.find((open) => open.slot === slot) ?? { date: today, slot };
}

function AddToPlanForm({ recipe, servings: initialServings, onClose }: Omit<AddToPlanSheetProps, 'isOpen'>) {
  const today = useHouseholdToday();
  const entries = useKitchenRows('plan');
  const { recipesById } = useRecipes();
  const defaultServings = useDefaultServings();
  const { addMeals } = usePlanMutations();
  const [target, setTarget] = useState(() => proposeSlot(recipe, entries, today));
  const [servings, setServings] = useState(Math.min(initialServings ?? defaultServings, LIMITS.servings));

  function addMeal() {
    onClose();
    addMeals([{ ...target, recipeId: recipe.id, servings }], `Planned for ${describeSlot(target)}`);
  }

  return (
    <SheetBody
      actions={
        <Button
          label={`${findMealInSlot(entries, target) ? 'Replace' : 'Add to'} ${describeSlot(target)}`}
          onPress={addMeal}
          className="flex-1"
        />
      }
    >
      <SlotPicker
        firstWeekStart={getWeekStart(today)}
        value={target}
        onChange={setTarget}
        describeOccupant={({ recipeId }, isSelected) =>
          `${isSelected ? 'Replaces ' : ''}${getMealTitle(recipesById.get(recipeId))}`
        }
      />
      <ServingsRow value={servings} onChange={setServings} />
    </SheetBody>
  );
}

export function AddToPlanSheet({ isOpen, ...formProps }: AddToPlanSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={formProps.onClose}
      title="Add to plan"
      subtitle={formProps.recipe.title}
      hasOwnBody
    >
      <AddToPlanForm {...formProps} />
    </Sheet>
  );
}
