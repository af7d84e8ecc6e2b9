import type { MealType, OvenProgram } from '../../../domain';

/** null is a count: "2 eggs". */
type IngredientUnit =
  | null
  | 'gram'
  | 'kilogram'
  | 'milliliter'
  | 'liter'
  | 'teaspoon'
  | 'tablespoon'
  | 'pinch'
  | 'clove'
  | 'slice'
  | 'stalk'
  | 'sprig'
  | 'bunch'
  | 'handful';

/** `name` is a name or synonym in the food catalog; preparation belongs in `note`. */
type IngredientDefinition = [quantity: number, unit: IngredientUnit, name: string, note?: string];

export interface StepDefinition {
  /**
   * Each ingredient that the step uses is in square brackets: its name, or words that occur in the name of
   * no other ingredient of the recipe. "[oil]" refers to "olive oil" and "[onion]" to "red onions".
   */
  text: string;
  /** The duration of the step's timer. */
  minutes?: number;
  /** The oven runs with this setting for `minutes`. */
  oven?: { program: OvenProgram; tempC: number };
}

export interface RecipeDefinition {
  /** A slug that never changes: plans, saved recipes and image files refer to it. */
  id: string;
  title: string;
  description: string;
  cuisine: string | null;
  /** The main meal type comes first. */
  mealTypes: MealType[];
  /** From start to table, including resting and chilling. */
  totalMinutes: number;
  servings: number;
  ingredients: IngredientDefinition[];
  /** A string is the text of a step without a timer. */
  steps: (string | StepDefinition)[];
}
