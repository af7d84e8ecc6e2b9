import { formatDate, type Diet, type MealType, type PlanSlot } from '../domain';

export const MEAL_TYPE_LABELS: Record<MealType, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  dessert: 'Dessert',
};

export const DIET_LABELS: Record<Diet, string> = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  'gluten-free': 'Gluten-free',
  'dairy-free': 'Dairy-free',
};

/** Returns "Monday dinner". */
export function describeSlot({ date, slot }: PlanSlot): string {
  return `${formatDate(date, 'dddd')} ${slot}`;
}
