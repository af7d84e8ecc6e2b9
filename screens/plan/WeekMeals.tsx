import { useCallback, useState } from 'react';
import { describeSlot } from '../../components';
import {
  findMealInSlot,
  isInPastWeek,
  type CalendarDate,
  type PlanEntry,
  type PlanSlot,
  type Recipe,
} from '../../domain';
import { usePlanMutations } from '../../hooks/usePlanMutations';
import { useRecipes } from '../../hooks/useRecipes';
import { getMealTitle } from './labels';
import { MealSheet } from './MealSheet';
import { MoveMealSheet } from './MoveMealSheet';
import { RecipePickerSheet } from './RecipePickerSheet';
import { WeekGrid } from './WeekGrid';

type OpenSheet = { name: 'picker'; target: PlanSlot } | { name: 'meal' | 'move'; entryId: string };

interface WeekMealsProps {
  weekStart: CalendarDate;
  today: CalendarDate;
  weekMeals: readonly PlanEntry[];
}

/** The grid, with the sheets that add and edit one meal. */
export function WeekMeals({ weekStart, today, weekMeals }: WeekMealsProps) {
  const { recipesById } = useRecipes();
  const { addMeals, updateMeal, removeMeals } = usePlanMutations();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);

  const openPicker = useCallback(
    ({ date, slot }: PlanSlot) => setSheet({ name: 'picker', target: { date, slot } }),
    [],
  );
  const openMeal = useCallback(({ id }: PlanEntry) => setSheet({ name: 'meal', entryId: id }), []);
  const removeMeal = useCallback(
    (entry: PlanEntry) => {
      setSheet(null);
      removeMeals([entry], `${getMealTitle(recipesById.get(entry.recipeId))} removed`);
    },
    [recipesById, removeMeals],
  );

  // The sheets show the live entry, so another member's edit appears and their removal closes the sheet.
  const entryId = sheet && sheet.name !== 'picker' ? sheet.entryId : null;
  const sheetEntry = weekMeals.find(({ id }) => id === entryId) ?? null;
  if (entryId !== null && sheetEntry === null) closeSheet();
  const pickerTarget = sheet?.name === 'picker' ? sheet.target : null;

  function planRecipe(recipe: Recipe) {
    if (!pickerTarget) return;
    closeSheet();
    const occupant = findMealInSlot(weekMeals, pickerTarget);
    const undoMessage = `${recipe.title} planned for ${describeSlot(pickerTarget)}`;
    if (occupant) updateMeal(occupant, { recipeId: recipe.id, cooked: false }, undoMessage);
    else addMeals([{ ...pickerTarget, recipeId: recipe.id }], undoMessage);
  }

  return (
    <>
      <WeekGrid
        weekStart={weekStart}
        today={today}
        weekMeals={weekMeals}
        onAddMeal={openPicker}
        onOpenMeal={openMeal}
        onRemoveMeal={removeMeal}
      />
      <RecipePickerSheet target={pickerTarget} onPick={planRecipe} onClose={closeSheet} />
      <MealSheet
        entry={sheet?.name === 'meal' ? sheetEntry : null}
        isReadOnly={isInPastWeek(weekStart, today)}
        onClose={closeSheet}
        onSwap={openPicker}
        onMove={({ id }) => setSheet({ name: 'move', entryId: id })}
        onRemove={removeMeal}
      />
      <MoveMealSheet entry={sheet?.name === 'move' ? sheetEntry : null} onClose={closeSheet} />
    </>
  );
}
