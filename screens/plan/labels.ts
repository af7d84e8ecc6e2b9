import {
  addDays,
  countWeeksBetween,
  formatDate,
  getWeekStart,
  type CalendarDate,
  type MealSlot,
  type PlanSlot,
  type Recipe,
} from '../../domain';

export const SLOT_LABELS: Record<MealSlot, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
};

/** Returns "Monday dinner". */
export function describeSlot({ date, slot }: PlanSlot): string {
  return `${formatDate(date, 'dddd')} ${slot}`;
}

/** Returns "This week", "Next week", "In 3 weeks" and so on. */
export function describeWeek(weekStart: CalendarDate, today: CalendarDate): string {
  const weekOffset = countWeeksBetween(getWeekStart(today), weekStart);
  if (weekOffset === 0) return 'This week';
  if (weekOffset === 1) return 'Next week';
  if (weekOffset === -1) return 'Last week';
  return weekOffset > 0 ? `In ${weekOffset} weeks` : `${-weekOffset} weeks ago`;
}

/** Returns "11 – 17 January", or "28 Dec – 3 Jan" for a week that spans two months. */
export function formatWeekRange(weekStart: CalendarDate): string {
  const weekEnd = addDays(weekStart, 6);
  return formatDate(weekStart, 'M') === formatDate(weekEnd, 'M')
    ? `${formatDate(weekStart, 'D')} – ${formatDate(weekEnd, 'D MMMM')}`
    : `${formatDate(weekStart, 'D MMM')} – ${formatDate(weekEnd, 'D MMM')}`;
}

/** `recipe` is undefined if another member planned a library recipe that this device has not fetched yet. */
export function getMealTitle(recipe: Recipe | undefined): string {
  return recipe?.title ?? 'Planned meal';
}
