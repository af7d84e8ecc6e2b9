import { findExactFood, getFoodKey, isIngredientMatch, normalizeName, type ListItem } from '../../../domain';

/** Whether `spokenName` is whole words of the item's name, and is not a different food: butter is not peanut butter. */
function isPartialName(spokenName: string, item: ListItem): boolean {
  if (!` ${item.normalizedName} `.includes(` ${normalizeName(spokenName)} `)) return false;
  return findExactFood(spokenName) === null || isIngredientMatch(item.name, spokenName);
}

/**
 * Returns the items that `spokenName` can mean: those with that name, else with a synonym of it, else with a
 * name that contains it. Checked items are returned only if no unchecked item matches equally well.
 */
export function findListItems(items: ListItem[], spokenName: string): ListItem[] {
  const normalizedName = normalizeName(spokenName);
  const foodKey = getFoodKey(spokenName);
  const criteria: ((item: ListItem) => boolean)[] = [
    (item) => item.normalizedName === normalizedName,
    (item) => getFoodKey(item.name) === foodKey,
    (item) => isPartialName(spokenName, item),
  ];

  for (const isMatch of criteria) {
    const matches = items.filter(isMatch);
    const uncheckedMatches = matches.filter((item) => !item.checked);
    if (matches.length > 0) return uncheckedMatches.length > 0 ? uncheckedMatches : matches;
  }
  return [];
}
