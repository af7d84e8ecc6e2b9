import { findFood, isIngredientMatch } from '../../catalog';
import { parseName } from '../../catalog/parseName';
import { createKey } from '../../catalog/tokenize';

/** Returns the full names by which a step may call an ingredient, as space-delimited keys. */
function listFullNames(name: string): string[] {
  const food = findFood(name);
  const names = [name, parseName(name).keywords.join(' '), ...(food ? [food.name, ...food.synonyms] : [])];
  return [...new Set(names.map(createKey))].filter(Boolean).map((key) => ` ${key} `);
}

/** Returns the single words that stand for an ingredient: "stock" for chicken stock, but not "chicken". */
function listShortNames(name: string): string[] {
  const keywords = parseName(name).keywords;
  const parentName = findFood(name)?.parent;
  return keywords
    .filter(
      (keyword, index) =>
        index === keywords.length - 1 || (findFood(keyword) && isIngredientMatch(keyword, name)),
    )
    .concat(parentName ? [createKey(parentName)] : [])
    .map((keyword) => ` ${keyword} `);
}

/** Returns, for each of `ingredientNames`, the indexes of the steps that mention it. */
export function findIngredientStepIndexes(
  ingredientNames: readonly string[],
  steps: readonly string[],
): number[][] {
  const fullNames = ingredientNames.map(listFullNames);
  const longestFirst = [...new Set(fullNames.flat())].sort((first, second) => second.length - first.length);

  // Each full name is removed once found, so that "peanut butter" does not also count as "butter".
  const analyzedSteps = steps.map((step) => {
    let remainder = ` ${createKey(step)} `;
    const foundNames = new Set<string>();
    for (const fullName of longestFirst) {
      if (remainder.includes(fullName)) foundNames.add(fullName);
      remainder = remainder.split(fullName).join(' | ');
    }
    return { foundNames, remainder };
  });

  return ingredientNames.map((name, ingredientIndex) => {
    const shortNames = listShortNames(name);
    return analyzedSteps.flatMap(({ foundNames, remainder }, stepIndex) => {
      const isMentioned =
        fullNames[ingredientIndex]?.some((fullName) => foundNames.has(fullName)) ||
        shortNames.some((shortName) => remainder.includes(shortName));
      return isMentioned ? [stepIndex] : [];
    });
  });
}
