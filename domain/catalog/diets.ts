import { findExactFood } from './foodIndex';
import { parseName } from './parseName';
import { tokenize } from './tokenize';
import { DIETS, type Diet, type DietAttribute, type Food } from './types';
import { DESCRIPTORS, PART_WORDS } from './vocabulary';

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
  const { food, foodTokens } = parseName(name);
  if (food === null || food.category === 'household' || food.category === 'other') return null;
  const otherTokens = tokenize(name).filter((token) => !foodTokens.includes(token));
  if (!otherTokens.every((token) => DESCRIPTORS.has(token) || PART_WORDS.has(token))) return null;
  // Unlike dried pasta, a fresh shape contains egg.
  return food.parent === 'pasta' && otherTokens.includes('fresh') ? findExactFood('fresh pasta') : food;
}
