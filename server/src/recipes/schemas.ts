import { Type } from 'typebox';
import { DIETS, LIMITS, MEAL_TYPES, OVEN_PROGRAMS } from '../../../domain';
import { ClosedObject, NameSchema, Nullable, StringEnum } from '../http/schemas';

const LineSchema = Type.String({ maxLength: LIMITS.recipeLineLength });
const StepIndexSchema = Type.Integer({ minimum: 0, maximum: LIMITS.recipeSteps - 1 });

const RecipeIngredientSchema = ClosedObject({
  name: NameSchema,
  normalizedName: LineSchema,
  quantity: Nullable(Type.Number({ exclusiveMinimum: 0, maximum: LIMITS.quantity })),
  unit: Nullable(NameSchema),
  note: Nullable(LineSchema),
  originalText: Nullable(LineSchema),
  stepIndexes: Type.Array(StepIndexSchema, { maxItems: LIMITS.recipeSteps }),
});

const StepTimerSchema = ClosedObject({
  stepIndex: StepIndexSchema,
  seconds: Type.Integer({ minimum: 1, maximum: LIMITS.recipeMinutes * 60 }),
});

const ApplianceStepSchema = ClosedObject({
  stepIndex: StepIndexSchema,
  program: StringEnum(OVEN_PROGRAMS),
  tempC: Type.Integer({ minimum: 1, maximum: LIMITS.ovenTempC }),
  minutes: Type.Integer({ minimum: 1, maximum: LIMITS.recipeMinutes }),
});

export const RecipeContentSchema = ClosedObject({
  title: NameSchema,
  description: Type.String({ maxLength: LIMITS.recipeTextLength }),
  cuisine: Nullable(NameSchema),
  mealTypes: Type.Array(StringEnum(MEAL_TYPES), { uniqueItems: true, maxItems: MEAL_TYPES.length }),
  totalMinutes: Type.Integer({ minimum: 0, maximum: LIMITS.recipeMinutes }),
  servings: Type.Integer({ minimum: 1, maximum: LIMITS.recipeYield }),
  ingredients: Type.Array(RecipeIngredientSchema, { maxItems: LIMITS.recipeIngredients }),
  steps: Type.Array(Type.String({ minLength: 1, maxLength: LIMITS.recipeTextLength }), {
    maxItems: LIMITS.recipeSteps,
  }),
  timers: Type.Array(StepTimerSchema, { maxItems: LIMITS.recipeTimers }),
  applianceSteps: Type.Array(ApplianceStepSchema, { maxItems: LIMITS.recipeSteps }),
  source: Nullable(Type.String({ maxLength: LIMITS.recipeSourceLength })),
});

export const RecipeSchema = Type.Object({
  id: Type.String(),
  origin: StringEnum(['library', 'household']),
  ...RecipeContentSchema.properties,
  diets: Type.Array(StringEnum(DIETS)),
  imageUrl: Nullable(Type.String()),
  thumbnailUrl: Nullable(Type.String()),
});
