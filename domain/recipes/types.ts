import type { Diet } from '../catalog';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'dessert'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

export const OVEN_PROGRAMS = ['fan', 'conventional', 'fan_grill', 'grill', 'bottom_heat'] as const;
export type OvenProgram = (typeof OVEN_PROGRAMS)[number];

export const UNIT_SYSTEMS = ['metric', 'us'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export interface RecipeIngredient {
  name: string;
  normalizedName: string;
  quantity: number | null;
  /** The singular US name ("tablespoon", "gram", "clove"); null for a count or no quantity. */
  unit: string | null;
  /** Preparation or qualifier: "finely chopped", "to serve". */
  note: string | null;
  /** The line as it was typed or imported; null in the library. */
  originalText: string | null;
  /** Indexes into `Recipe.steps` of the steps that use this ingredient. */
  stepIndexes: number[];
}

export interface StepTimer {
  stepIndex: number;
  seconds: number;
}

export interface ApplianceStep {
  stepIndex: number;
  program: OvenProgram;
  tempC: number;
  minutes: number;
}

/** The part of a recipe that its author writes. */
export interface RecipeContent {
  title: string;
  description: string;
  cuisine: string | null;
  mealTypes: MealType[];
  /** 0 if unknown, which only a household's own recipe can be. */
  totalMinutes: number;
  servings: number;
  ingredients: RecipeIngredient[];
  /** Oven temperatures in the text are written like "200 °C" or "400 °F". */
  steps: string[];
  timers: StepTimer[];
  applianceSteps: ApplianceStep[];
  /** Where an imported recipe came from: a URL, a book or an author. */
  source: string | null;
}

export interface Recipe extends RecipeContent {
  /** A slug in the library; a UUID for a household's own recipe. */
  id: string;
  origin: 'library' | 'household';
  /** Derived from the ingredients; empty if any ingredient is not in the catalog. */
  diets: Diet[];
  /** Paths relative to the API's URL; null if the recipe has no picture. */
  imageUrl: string | null;
  thumbnailUrl: string | null;
}
