import { Type, type Static } from 'typebox';
import { LIMITS, OVEN_PROGRAMS, OVEN_STATUSES } from '../../../domain';
import {
  ClosedObject,
  Nullable,
  RecipeIdSchema,
  StringEnum,
  TimestampSchema,
  UuidSchema,
} from '../http/schemas';
import { COMMAND_STATES, LINK_STATUSES } from './entities';

const ProgramSchema = StringEnum(OVEN_PROGRAMS);

const SettingSchema = ClosedObject({ program: ProgramSchema, tempC: Type.Integer(), minutes: Type.Number() });

const ApplianceSchema = Type.Object({
  id: UuidSchema,
  haId: Type.String(),
  brand: Type.String(),
  type: Type.String(),
  name: Type.String(),
  online: Type.Boolean(),
  status: StringEnum(OVEN_STATUSES),
  isRemoteStartEnabled: Type.Boolean(),
  programs: Type.Array(
    Type.Object({
      program: ProgramSchema,
      range: Nullable(Type.Object({ minC: Type.Number(), maxC: Type.Number(), stepC: Type.Number() })),
    }),
  ),
});

export const AppliancesSchema = Type.Object({
  isEnabled: Type.Boolean({ description: 'False if the operator has allowed no Home Assistant address.' }),
  link: Nullable(
    Type.Object({ accountRef: Type.String(), status: StringEnum([...LINK_STATUSES, 'unreachable']) }),
  ),
  items: Type.Array(ApplianceSchema),
});

export const LinkRequestSchema = Type.Object({
  address: Type.String({ minLength: 1, maxLength: LIMITS.ovenLinkFieldLength }),
  token: Type.String({ minLength: 1, maxLength: LIMITS.ovenLinkFieldLength }),
});

export const CommandRequestSchema = Type.Object({
  id: UuidSchema,
  applianceId: UuidSchema,
  recipeId: RecipeIdSchema,
  stepIndex: Type.Integer({ minimum: 0, maximum: LIMITS.recipeSteps }),
  /** What the user saw. The server derives the setting itself and only compares it with this one. */
  expectedSetting: SettingSchema,
});
export type CommandRequest = Static<typeof CommandRequestSchema>;

export const CommandSchema = Type.Object({
  id: UuidSchema,
  applianceId: UuidSchema,
  recipeId: Type.String(),
  stepIndex: Type.Integer(),
  payload: SettingSchema,
  state: StringEnum(COMMAND_STATES),
  error: Nullable(Type.String()),
  errorDetail: Nullable(Type.String()),
  createdAt: TimestampSchema,
});
