export { categorizeItem } from './categorize';
export { FOODS } from './data';
export { EVERYDAY_FOOD_NAMES } from './data/everydayFoods';
export { deriveDiets } from './diets';
export { findExactFood, listLineage } from './foodIndex';
export { createPantryIndex, isIngredientMatch, isStaple, type PantryIndex } from './matching';
export { memoize } from './memoize';
export { findFood } from './parseName';
export { getDefaultLocation, proposeExpiryDate } from './storage';
export { suggestFoods, type FoodSuggestion } from './suggestFoods';
export * from './types';
export { createKey, tokenize } from './tokenize';
export {
  CLAUSE_WORDS,
  DESCRIPTORS,
  IMITATION_WORDS,
  PART_WORDS,
  PORTION_WORDS,
  PROCESSING_WORDS,
} from './vocabulary';
