import { Type, type TProperties } from 'typebox';
import {
  CATEGORIES,
  COLLECTION_NAMES,
  CONTRIBUTION_SOURCES,
  LIMITS,
  LIST_SOURCES,
  MEAL_SLOTS,
  PANTRY_SOURCES,
  STORAGE_LOCATIONS,
  UNITS,
} from '../../../domain';
import { HouseholdSchema } from '../households/schemas';
import {
  CalendarDateSchema,
  ClosedObject,
  NameSchema,
  Nullable,
  RecipeIdSchema,
  StringEnum,
  UuidSchema,
} from '../http/schemas';
import { RecipeContentSchema } from '../recipes/schemas';

export const QuantitySchema = Type.Number({ exclusiveMinimum: 0, maximum: LIMITS.quantity });
export const UnitSchema = StringEnum(UNITS);
const CategorySchema = StringEnum(CATEGORIES);
export const RecipeIdsSchema = Type.Array(RecipeIdSchema, { maxItems: 100 });
export const CategoryOrderSchema = Type.Array(CategorySchema, { maxItems: CATEGORIES.length });

export const PANTRY_FIELDS = {
  name: NameSchema,
  quantity: QuantitySchema,
  unit: UnitSchema,
  location: StringEnum(STORAGE_LOCATIONS),
  category: CategorySchema,
  expiresOn: Nullable(CalendarDateSchema),
  barcode: Nullable(Type.String({ pattern: '^[0-9]{6,14}$' })),
};
export const STORED_PANTRY_FIELDS = {
  ...PANTRY_FIELDS,
  quantity: Type.Number({ minimum: 0, maximum: LIMITS.quantity }),
  source: StringEnum(PANTRY_SOURCES),
};

export const LIST_FIELDS = {
  name: NameSchema,
  quantity: Nullable(QuantitySchema),
  unit: Nullable(UnitSchema),
  category: CategorySchema,
  checked: Type.Boolean(),
};
export const STORED_LIST_FIELDS = {
  ...LIST_FIELDS,
  source: StringEnum(LIST_SOURCES),
  addedBy: Nullable(UuidSchema),
  isTyped: Type.Boolean(),
  contributions: Type.Array(
    ClosedObject({
      source: StringEnum(CONTRIBUTION_SOURCES),
      sourceId: RecipeIdSchema,
      foodKey: Type.String({ maxLength: 4 * LIMITS.nameLength }),
      additionId: Type.Optional(UuidSchema),
      recipeIds: RecipeIdsSchema,
      quantity: LIST_FIELDS.quantity,
      unit: LIST_FIELDS.unit,
    }),
    { maxItems: LIMITS.contributionsPerItem },
  ),
};

export const PLAN_FIELDS = {
  date: CalendarDateSchema,
  slot: StringEnum(MEAL_SLOTS),
  recipeId: RecipeIdSchema,
  servings: Type.Integer({ minimum: 1, maximum: LIMITS.servings }),
  cooked: Type.Boolean(),
};
export const STORED_PLAN_FIELDS = { ...PLAN_FIELDS, createdBy: Nullable(UuidSchema) };

function RowSchema<Properties extends TProperties>(properties: Properties) {
  return Type.Object({
    id: Type.String(),
    version: Type.Integer(),
    updatedAt: Type.String({ description: 'ISO 8601' }),
    updatedBy: Nullable(UuidSchema),
    mergedIds: Type.Array(Type.String()),
    ...properties,
  });
}

export const PantryItemSchema = RowSchema({ ...STORED_PANTRY_FIELDS, normalizedName: Type.String() });
export const ListItemSchema = RowSchema({ ...STORED_LIST_FIELDS, normalizedName: Type.String() });
export const PlanEntrySchema = RowSchema(STORED_PLAN_FIELDS);

export const ChangesSchema = Type.Object({
  revision: Type.Integer({ description: 'The value of `since` for the next request.' }),
  isFullSnapshot: Type.Boolean({
    description: 'If true, the rows replace everything that the device holds.',
  }),
  household: Type.Optional(Type.With(HouseholdSchema, { description: 'Absent if nothing changed.' })),
  appliedMutationIds: Type.Array(UuidSchema, {
    description: 'The latest mutations that these changes include, newest first.',
  }),
  deletions: Type.Array(Type.Object({ collection: StringEnum(COLLECTION_NAMES), id: Type.String() }), {
    description: 'Apply these before the rows.',
  }),
  pantry: Type.Array(PantryItemSchema),
  list: Type.Array(ListItemSchema),
  plan: Type.Array(PlanEntrySchema),
  savedRecipes: Type.Array(RowSchema({})),
  ownRecipes: Type.Array(RowSchema({ content: RecipeContentSchema })),
  recipePhotos: Type.Array(RowSchema({ photoId: UuidSchema })),
  itemHistory: Type.Array(
    RowSchema({ name: Type.String(), addCount: Type.Integer(), category: Nullable(CategorySchema) }),
  ),
  settings: Type.Array(RowSchema({ categoryOrder: CategoryOrderSchema })),
});
