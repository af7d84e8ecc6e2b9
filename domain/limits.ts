const MEGABYTE = 1024 * 1024;

/** Input limits, enforced by the app's forms and by the API. */
export const LIMITS = {
  nameLength: 120,
  quantity: 1_000_000,
  quantityDecimals: 3,
  pantryItems: 5000,
  listItems: 2000,
  /** Beyond this, a list item keeps the quantity of its oldest contribution but no longer its source. */
  contributionsPerItem: 50,
  planEntries: 20_000,
  ownRecipes: 5000,
  operationsPerMutation: 500,
  jsonBodyBytes: MEGABYTE,
  imageBytes: 15 * MEGABYTE,
  imagePixels: 60_000_000,
  importUnpackedBytes: 200 * MEGABYTE,
  householdNameLength: 40,
  householdMembers: 12,
  displayNameLength: 40,
  passwordMinLength: 8,
  passwordMaxLength: 256,
  feedbackMinLength: 10,
  feedbackMaxLength: 1000,
  servings: 20,
  /** The servings that a recipe is written for, which can exceed those of a planned meal: 48 cookies. */
  recipeYield: 1000,
  recipeIngredients: 200,
  recipeSteps: 100,
  recipeTimers: 200,
  /** An ingredient line or its note. */
  recipeLineLength: 1000,
  /** A description or a step. */
  recipeTextLength: 5000,
  recipeSourceLength: 2000,
  recipeMinutes: 100_000,
  ovenTempC: 500,
  /** A Home Assistant address or token. */
  ovenLinkFieldLength: 2000,
} as const;
