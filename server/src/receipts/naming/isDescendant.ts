import { findExactFood, type Food } from '../../../../domain';

/** Returns whether `food` is a kind of the catalog food named `ancestorName`, at any depth. */
export function isDescendant(food: Food | null, ancestorName: string | undefined): boolean {
  if (!food?.parent) return false;
  return food.parent === ancestorName || isDescendant(findExactFood(food.parent), ancestorName);
}
