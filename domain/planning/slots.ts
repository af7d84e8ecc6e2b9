import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  listWeekDates,
  getWeekdayIndex,
  type CalendarDate,
} from '../dates';
import { MEAL_SLOTS, type MealSlot, type PlanEntry } from '../kitchen';

/** One cell of the plan. It holds at most one meal. */
export interface PlanSlot {
  date: CalendarDate;
  slot: MealSlot;
}

export type PlannedMeal = Pick<PlanEntry, 'date' | 'slot' | 'recipeId' | 'servings' | 'cooked'>;

const WEEKDAY_COUNT = 5;

export function addWeeks(date: CalendarDate, weekCount: number): CalendarDate {
  return addDays(date, weekCount * DAYS_PER_WEEK);
}

export function countWeeksBetween(start: CalendarDate, end: CalendarDate): number {
  return Math.floor(countDaysBetween(start, end) / DAYS_PER_WEEK);
}

export function isWeekend(date: CalendarDate): boolean {
  return getWeekdayIndex(date) >= WEEKDAY_COUNT;
}

export function isSameSlot(first: PlanSlot, second: PlanSlot): boolean {
  return first.date === second.date && first.slot === second.slot;
}

export function findMealInSlot<Meal extends PlanSlot>(meals: readonly Meal[], target: PlanSlot) {
  return meals.find((meal) => isSameSlot(meal, target));
}

/** Orders slots chronologically. */
export function compareSlots(first: PlanSlot, second: PlanSlot): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return MEAL_SLOTS.indexOf(first.slot) - MEAL_SLOTS.indexOf(second.slot);
}

/** Returns the `meals` of the week that begins on `weekStart`, in chronological order. */
export function listWeekMeals<Meal extends PlanSlot>(meals: readonly Meal[], weekStart: CalendarDate) {
  const nextWeekStart = addWeeks(weekStart, 1);
  return meals.filter(({ date }) => date >= weekStart && date < nextWeekStart).sort(compareSlots);
}

/** Returns the week's empty slots from `today` on, in chronological order. */
export function listOpenSlots(
  meals: readonly PlanSlot[],
  weekStart: CalendarDate,
  today: CalendarDate,
): PlanSlot[] {
  const weekMeals = listWeekMeals(meals, weekStart);
  return listWeekDates(weekStart)
    .filter((date) => date >= today)
    .flatMap((date) => MEAL_SLOTS.map((slot) => ({ date, slot })))
    .filter((target) => !findMealInSlot(weekMeals, target));
}

/** Returns uncooked copies of the previous week's meals for the open slots of the week of `weekStart`. */
export function copyPreviousWeek(
  meals: readonly PlannedMeal[],
  weekStart: CalendarDate,
  today: CalendarDate,
): PlannedMeal[] {
  const openSlots = listOpenSlots(meals, weekStart, today);
  return listWeekMeals(meals, addWeeks(weekStart, -1))
    .map(({ date, slot, recipeId, servings }) => ({
      date: addWeeks(date, 1),
      slot,
      recipeId,
      servings,
      cooked: false,
    }))
    .filter((copy) => findMealInSlot(openSlots, copy));
}
