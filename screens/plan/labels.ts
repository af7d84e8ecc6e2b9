import pluralize from 'pluralize';
import {
  addDays,
  countWeeksBetween,
  formatDate,
  getWeekStart,
  type CalendarDate,
  type PickReason,
  type ShoppingSummary,
  type Recipe,
} from '../../domain';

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

export function formatMealCount(mealCount: number): string {
  return pluralize('meal', mealCount, true);
}

/** Returns "spinach", "spinach and feta" or "spinach, feta and more". */
function formatFoodNames(names: readonly string[]): string {
  const [first, second, third] = names.map((name) => name.toLowerCase());
  if (third) return `${first}, ${second} and more`;
  return second ? `${first} and ${second}` : `${first}`;
}

export function describeReason(reason: PickReason, mealDate: CalendarDate): string {
  switch (reason.kind) {
    case 'expiring':
    case 'pantry':
      return `Uses your ${formatFoodNames(reason.itemNames)}`;
    case 'stocked':
      return 'You have everything';
    case 'saved':
      return 'One of your saved recipes';
    case 'shared': {
      const { date, slot } = reason.otherMeal;
      return `Shares ${reason.ingredientName.toLowerCase()} with ${date === mealDate ? slot : formatDate(date, 'dddd')}`;
    }
    case 'variety':
      return 'Adds variety to the week';
  }
}

/** Returns "3 added to your list" or "Your list: 3 added, 1 removed", or null if the list did not change. */
export function describeListChanges({
  addedCount,
  updatedCount,
  removedCount,
}: ShoppingSummary): string | null {
  const changes = [
    { count: addedCount, verb: 'added', preposition: 'to' },
    { count: updatedCount, verb: 'updated', preposition: 'on' },
    { count: removedCount, verb: 'removed', preposition: 'from' },
  ].filter(({ count }) => count > 0);
  const [change] = changes;
  if (!change) return null;
  if (changes.length === 1) return `${change.count} ${change.verb} ${change.preposition} your list`;
  return `Your list: ${changes.map(({ count, verb }) => `${count} ${verb}`).join(', ')}`;
}
