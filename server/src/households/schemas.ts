import { Type, type Static } from 'typebox';
import { LIMITS } from '../../../domain';
import { StringEnum, TimestampSchema, UuidSchema } from '../http/schemas';

export const HouseholdSchema = Type.Object({
  id: UuidSchema,
  name: Type.String(),
  timeZone: Type.String(),
  ownerId: UuidSchema,
  members: Type.Array(
    Type.Object({
      id: UuidSchema,
      displayName: Type.String(),
      role: StringEnum(['owner', 'member']),
      joinedAt: TimestampSchema,
    }),
  ),
  inviteCode: Type.String(),
  inviteExpiresAt: TimestampSchema,
});
export type Household = Static<typeof HouseholdSchema>;

export const HouseholdSettingsSchema = Type.Object({
  name: Type.String({ minLength: 1, maxLength: LIMITS.householdNameLength }),
  timeZone: Type.Optional(Type.String({ maxLength: 64, description: 'An IANA time zone.' })),
});
export type HouseholdSettings = Static<typeof HouseholdSettingsSchema>;

export const JoinSchema = Type.Object({
  code: Type.String({ maxLength: 64, description: 'Case, spaces and hyphens are ignored.' }),
});

export const MemberReferenceSchema = Type.Object({ userId: UuidSchema });

export const ConfirmationSchema = Type.Object({
  confirmation: Type.String({ maxLength: 200, description: "The household's name." }),
});
