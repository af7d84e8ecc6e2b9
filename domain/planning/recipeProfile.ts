import { findFood, isStaple, type PantryIndex } from '../catalog';
import { getRootFood } from '../catalog/foodIndex';
import { getFoodKey } from '../kitchen';
import { isVolumeUnit } from '../quantities';
import {
  compareByExpiry,
  convertIngredientToUnit,
  type Recipe,
  type RecipeIngredient,
  type StockItem,
} from '../recipes';

const MAIN_FOOD_COUNT = 2;

export interface StockSource {
  item: StockItem;
  /** The share of the item that one serving takes; null if the units cannot be converted. */
  sharePerServing: number | null;
}

export interface ProfiledIngredient {
  name: string;
  foodKey: string;
  /** The pantry items that supply the ingredient, earliest-expiring first. */
  sources: StockSource[];
}

/** What the planner needs of a recipe, with all name matching and unit conversion done once. */
export interface RecipeProfile {
  recipe: Recipe;
  /** Without staples. */
  ingredients: ProfiledIngredient[];
  /** The families of the heaviest ingredients, such as "chicken" and "pasta". */
  mainFoods: string[];
}

// Main foods do not depend on the pantry, so they outlive a planning request.
const mainFoodsByRecipe = new WeakMap<Recipe, string[]>();

export function profileRecipe(recipe: Recipe, pantryIndex: PantryIndex<StockItem>): RecipeProfile {
  const ingredients = recipe.ingredients.filter(({ name }) => !isStaple(name));
  const mainFoods = mainFoodsByRecipe.get(recipe) ?? listMainFoods(ingredients);
  mainFoodsByRecipe.set(recipe, mainFoods);

  function listSources(ingredient: RecipeIngredient): StockSource[] {
    return [...pantryIndex.findMatches(ingredient.name)].sort(compareByExpiry).map((item) => {
      const quantity = convertIngredientToUnit(ingredient, item.unit);
      return { item, sharePerServing: quantity === null ? null : quantity / item.quantity / recipe.servings };
    });
  }

  return {
    recipe,
    ingredients: ingredients.map((ingredient) => ({
      name: ingredient.name,
      foodKey: getFoodKey(ingredient.name),
      sources: listSources(ingredient),
    })),
    mainFoods,
  };
}

function listMainFoods(ingredients: readonly RecipeIngredient[]): string[] {
  const weighedFoods = ingredients.flatMap((ingredient) => {
    const food = findFood(ingredient.name);
    // Stock and milk outweigh everything else without defining the dish.
    if (!food || isVolumeUnit(food.unit)) return [];
    return { name: getRootFood(food).name, grams: convertIngredientToUnit(ingredient, 'g') ?? 0 };
  });
  const names = weighedFoods.sort((first, second) => second.grams - first.grams).map(({ name }) => name);
  return [...new Set(names)].slice(0, MAIN_FOOD_COUNT);
}
