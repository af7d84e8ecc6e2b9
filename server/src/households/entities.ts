import { EntitySchema } from 'typeorm';

export interface HouseholdRow {
  id: string;
  name: string;
  timeZone: string;
  ownerId: string;
  inviteCode: string;
  inviteExpiresAt: Date;
  revision: number;
  createdAt: Date;
}

export const HouseholdEntity = new EntitySchema<HouseholdRow>({
  name: 'Household',
  tableName: 'households',
  columns: {
    id: { type: 'uuid', primary: true },
    name: { type: 'text' },
    timeZone: { type: 'text' },
    ownerId: { type: 'uuid' },
    inviteCode: { type: 'text' },
    inviteExpiresAt: { type: 'timestamptz' },
    revision: { type: 'bigint' },
    createdAt: { type: 'timestamptz' },
  },
});

/** A member's role is derived from `HouseholdRow.ownerId`. */
export interface MemberRow {
  userId: string;
  householdId: string;
  joinedAt: Date;
}

export const MemberEntity = new EntitySchema<MemberRow>({
  name: 'Member',
  tableName: 'members',
  columns: {
    userId: { type: 'uuid', primary: true },
    householdId: { type: 'uuid' },
    joinedAt: { type: 'timestamptz' },
  },
});
