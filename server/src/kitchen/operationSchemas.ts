import { Type, type Static, type TProperties, type TSchema } from 'typebox';
import { CONTRIBUTION_SOURCES, LIMITS, MAX_MERGED_ID_COUNT, SETTINGS_ID } from '../../../domain';
import {
  CalendarDateSchema,
  ClosedObject,
  NameSchema,
  RecipeIdSchema,
  StringEnum,
  UuidSchema,
} from '../http/schemas';
import { RecipeContentSchema } from '../recipes/schemas';
import {
  CategoryOrderSchema,
  LIST_FIELDS,
  PANTRY_FIELDS,
  PLAN_FIELDS,
  QuantitySchema,
  RecipeIdsSchema,
  STORED_LIST_FIELDS,
  STORED_PANTRY_FIELDS,
  STORED_PLAN_FIELDS,
  UnitSchema,
} from './rowSchemas';

function Operation<const Name extends string, Properties extends TProperties>(
  type: Name,
  properties: Properties,
) {
  return ClosedObject({ type: Type.Literal(type), ...properties });
}

function toOptional<Properties extends TProperties>(properties: Properties) {
  return Type.Partial(Type.Object(properties)).properties;
}

function Create<Properties extends TProperties>(fields: Properties) {
  return Operation('create', { id: UuidSchema, fields: ClosedObject(fields) });
}

function Update<Properties extends TProperties>(fields: Properties, id: typeof UuidSchema = UuidSchema) {
  return Operation('update', { id, baseVersion: Type.Integer({ minimum: 0 }), fields: ClosedObject(fields) });
}

function Restore<Properties extends TProperties>(fields: Properties) {
  return Operation('restore', {
    id: UuidSchema,
    fields: ClosedObject(fields),
    onlyIfAbsent: Type.Optional(Type.Boolean()),
    canMerge: Type.Optional(Type.Boolean()),
  });
}

function toRowChange<Properties extends TProperties>(fields: Properties) {
  const state = ClosedObject(toOptional(fields));
  return { id: UuidSchema, from: state, to: state };
}

function Patch<Properties extends TProperties>(fields: Properties) {
  const unlessVersion = Type.Optional(Type.Integer({ minimum: 0 }));
  return Operation('patch', {
    ...toRowChange(fields),
    unlessVersion,
    canSplit: Type.Optional(Type.Boolean()),
  });
}

function Retract<Properties extends TProperties>(fields: Properties) {
  const mergedIds = Type.Array(UuidSchema, { maxItems: MAX_MERGED_ID_COUNT });
  return Operation('retract', { ...toRowChange(fields), mergedIds });
}

const DeleteSchema = Operation('delete', { id: UuidSchema });
const DeleteByRecipeIdSchema = Operation('delete', { id: RecipeIdSchema });

/** With a discriminator, a validation error names the invalid field instead of every operation type. */
function MutationBody<Operations extends TSchema[]>(...operations: Operations) {
  const operation = Type.Unsafe<Static<Operations[number]>>({
    type: 'object',
    discriminator: { propertyName: 'type' },
    oneOf: operations,
  });
  return Type.Object({
    mutationId: UuidSchema,
    householdId: Type.Optional(
      Type.With(UuidSchema, {
        description: 'If given, the mutation is refused unless the user is in this household.',
      }),
    ),
    operations: Type.Array(operation, { minItems: 1, maxItems: LIMITS.operationsPerMutation }),
  });
}

export const PantryMutationSchema = MutationBody(
  Create({
    ...toOptional({ ...PANTRY_FIELDS, source: STORED_PANTRY_FIELDS.source, purchasedOn: CalendarDateSchema }),
    name: NameSchema,
  }),
  Update(toOptional(PANTRY_FIELDS)),
  DeleteSchema,
  Restore(STORED_PANTRY_FIELDS),
  Patch(STORED_PANTRY_FIELDS),
  Retract(STORED_PANTRY_FIELDS),
  Operation('deduct', {
    id: UuidSchema,
    quantity: QuantitySchema,
    unit: UnitSchema,
    deleteIfEmpty: Type.Boolean(),
  }),
  Operation('refund', {
    id: UuidSchema,
    deduction: ClosedObject({ mutationId: UuidSchema, operationIndex: Type.Integer({ minimum: 0 }) }),
    amount: Type.Optional(
      Type.With(ClosedObject({ quantity: STORED_PANTRY_FIELDS.quantity, unit: UnitSchema }), {
        description: "The device's prediction. The server uses the amount that it deducted instead.",
      }),
    ),
    deletedFields: Type.Optional(ClosedObject(STORED_PANTRY_FIELDS)),
  }),
);

export const ListMutationSchema = MutationBody(
  Create({ ...toOptional({ ...LIST_FIELDS, source: STORED_LIST_FIELDS.source }), name: NameSchema }),
  Update(toOptional(LIST_FIELDS)),
  DeleteSchema,
  Restore(STORED_LIST_FIELDS),
  Patch(STORED_LIST_FIELDS),
  Retract(STORED_LIST_FIELDS),
  Operation('moveToPantry', { id: UuidSchema, purchasedOn: CalendarDateSchema }),
  Operation('contribute', {
    source: StringEnum(CONTRIBUTION_SOURCES),
    id: RecipeIdSchema,
    recipeIds: RecipeIdsSchema,
    items: Type.Array(
      ClosedObject({
        id: UuidSchema,
        name: NameSchema,
        quantity: LIST_FIELDS.quantity,
        unit: LIST_FIELDS.unit,
        recipeIds: RecipeIdsSchema,
      }),
      { maxItems: LIMITS.listItems },
    ),
  }),
);

const { servings, cooked, ...requiredPlanFields } = PLAN_FIELDS;

export const PlanMutationSchema = MutationBody(
  Create({ ...requiredPlanFields, ...toOptional({ servings, cooked, onlyIfEmpty: Type.Boolean() }) }),
  Update(toOptional(PLAN_FIELDS)),
  DeleteSchema,
  Restore(STORED_PLAN_FIELDS),
  Patch(STORED_PLAN_FIELDS),
  Retract(STORED_PLAN_FIELDS),
);

export const SavedRecipeMutationSchema = MutationBody(
  Operation('create', { id: RecipeIdSchema }),
  DeleteByRecipeIdSchema,
);

export const OwnRecipeMutationSchema = MutationBody(
  Create(RecipeContentSchema.properties),
  Update(toOptional(RecipeContentSchema.properties)),
  DeleteSchema,
);

export const RecipePhotoMutationSchema = MutationBody(DeleteByRecipeIdSchema);

export const SettingsMutationSchema = MutationBody(
  Update(toOptional({ categoryOrder: CategoryOrderSchema }), Type.String({ pattern: `^${SETTINGS_ID}$` })),
);

export const MutationResponseSchema = Type.Object({
  revision: Type.Integer(),
  results: Type.Array(
    Type.Object({
      id: Type.String({ description: 'The id of the row that survived a merge.' }),
      changedBy: Type.Optional(Type.String({ description: 'On a conflict, the name of the other member.' })),
    }),
  ),
});
