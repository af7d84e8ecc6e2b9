import { Type, type Static } from 'typebox';
import { LIMITS, UNIT_SYSTEMS } from '../../../domain';
import { Nullable, StringEnum, TimestampSchema, UuidSchema } from '../http/schemas';

export const DisplayNameSchema = Type.String({ minLength: 1, maxLength: LIMITS.displayNameLength });

const UnitSystemSchema = Nullable(StringEnum(UNIT_SYSTEMS));

export const UserSchema = Type.Object({
  id: UuidSchema,
  displayName: Type.String(),
  email: Nullable(Type.String()),
  phone: Nullable(Type.String()),
  householdId: Nullable(UuidSchema),
  unitSystem: UnitSystemSchema,
  createdAt: TimestampSchema,
});

export type User = Static<typeof UserSchema>;

export const ProfileChangesSchema = Type.Object({
  displayName: Type.Optional(DisplayNameSchema),
  unitSystem: Type.Optional(UnitSystemSchema),
});
export type ProfileChanges = Static<typeof ProfileChangesSchema>;
