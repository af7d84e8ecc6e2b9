export {
  convertIngredientToUnit,
  roundUpBuyableAmount,
  scaleIngredient,
  toBuyableAmount,
  type MeasuredIngredient,
} from './conversion';
export * from './expiry';
export * from './formatting';
export * from './parsing';
export * from './problems';
export {
  isReadyToCook,
  matchRecipe,
  passesRecipeFilters,
  rankRecipes,
  READY_TO_COOK_PERCENT,
  type Availability,
  type RankedRecipe,
  type RecipeFilters,
  type RecipeMatch,
} from './ranking';
export * from './search';
export * from './stock';
export { convertStepTemperatures, formatExactTemperature, formatTemperature } from './temperatures';
export * from './types';
