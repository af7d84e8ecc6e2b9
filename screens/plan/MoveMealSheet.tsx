import { useState } from 'react';
import { Button, describeSlot, Sheet, SheetBody } from '../../components';
import { addWeeks, getWeekStart, isSameSlot, type PlanEntry, type PlanSlot } from '../../domain';
import { usePlanMutations } from '../../hooks/usePlanMutations';
import { useRecipes } from '../../hooks/useRecipes';
import { useHouseholdToday } from '../../hooks/useToday';
import { getMealTitle } from './labels';
import { SlotPicker } from './SlotPicker';

function MoveMealForm({ entry, onClose }: { entry: PlanEntry; onClose: () => void }) {
  const today = useHouseholdToday();
  const { recipesById } = useRecipes();
  const { updateMeal } = usePlanMutations();
  const [target, setTarget] = useState<PlanSlot>({ date: entry.date, slot: entry.slot });
  const isUnchanged = isSameSlot(entry, target);
  const entryWeekStart = getWeekStart(entry.date);
  const isNextWeek = entryWeekStart === addWeeks(getWeekStart(today), 1);

  function describeOccupant(occupant: PlanEntry, isSelected: boolean): string {
    if (occupant.id === entry.id) return 'Planned here now';
    return `${isSelected ? 'Swaps with ' : ''}${getMealTitle(recipesById.get(occupant.recipeId))}`;
  }

  function moveMeal() {
    onClose();
    updateMeal(entry, target, `Moved to ${describeSlot(target)}`);
  }

  return (
    <SheetBody
      actions={
        <Button
          label={isUnchanged ? 'Choose a day or meal' : `Move to ${describeSlot(target)}`}
          isDisabled={isUnchanged}
          onPress={moveMeal}
          className="flex-1"
        />
      }
    >
      <SlotPicker
        firstWeekStart={isNextWeek ? getWeekStart(today) : entryWeekStart}
        value={target}
        onChange={setTarget}
        describeOccupant={describeOccupant}
      />
    </SheetBody>
  );
}

interface MoveMealSheetProps {
  /** null closes the sheet. */
  entry: PlanEntry | null;
  onClose: () => void;
}

export function MoveMealSheet({ entry, onClose }: MoveMealSheetProps) {
  const { recipesById } = useRecipes();
  const subtitle = entry ? getMealTitle(recipesById.get(entry.recipeId)) : undefined;

  return (
    <Sheet isOpen={entry !== null} onClose={onClose} title="Move meal" subtitle={subtitle} hasOwnBody>
      {entry && <MoveMealForm entry={entry} onClose={onClose} />}
    </Sheet>
  );
}
