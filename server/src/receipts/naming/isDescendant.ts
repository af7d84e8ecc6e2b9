import { listLineage, type Food } from '../../../../domain';

/** Returns whether `food` is a kind of the catalog food named `ancestorName`, at any depth. */
export function isDescendant(food: Food | null, ancestorName: string | undefined): boolean {
  return food !== null && listLineage(food).some(({ parent }) => parent === ancestorName);
}
