import { isKeyword, parseName } from './parseName';
import { tokenize } from './tokenize';
import { DIETS, type Diet, type DietAttribute, type Food } from './types';

const EXCLUDED_ATTRIBUTES: Record<Diet, readonly DietAttribute[]> = {
  vegetarian: ['meat', 'fish', 'animal'],
  vegan: ['meat', 'fish', 'animal', 'dairy', 'egg', 'honey'],
  'gluten-free': ['gluten'],
  'dairy-free': ['dairy'],
};

/** Returns the diets that all `ingredientNames` suit; none if the list is empty or a name is uncertain. */
export function deriveDiets(ingredientNames: readonly string[]): Diet[] {
  const foods = ingredientNames.map(findCertainFood);
  if (foods.length === 0 || !foods.every((food) => food !== null)) return [];
  const attributes = new Set(foods.flatMap((food) => food.contains));
  return DIETS.filter((diet) => !EXCLUDED_ATTRIBUTES[diet].some((attribute) => attributes.has(attribute)));
}

/** Returns the edible food that `name` denotes, provided that no other word of `name` could add an ingredient. */
function findCertainFood(name: string): Food | null {
  const { food, keywords, modifiers } = parseName(name);
  if (food === null || food.category === 'household' || food.category === 'other') return null;
  const hasOtherClause = tokenize(name).filter(isKeyword).length > keywords.length;
  return modifiers.length > 0 || hasOtherClause ? null : food;
}
