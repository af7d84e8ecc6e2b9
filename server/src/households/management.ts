import type { EntityManager } from 'typeorm';
import { cleanName } from '../../../domain';
import { ApiError } from '../http/errors';
import { parseName } from '../http/names';
import { createHouseholdRequiredError, hasMember, type Member } from './access';
import { HouseholdEntity, MemberEntity } from './entities';
import { createInvite } from './invites';
import { readHousehold } from './readHousehold';
import { advanceRevision } from './revisions';
import type { Household, HouseholdSettings } from './schemas';
import { parseTimeZone } from './timeZones';

// Every exported function must run in a transaction: a refusal rolls the revision back.

/** Advances the revision and reads the household under its lock, so the checks see concurrent changes. */
export async function beginMemberChange(manager: EntityManager, member: Member): Promise<Household> {
  await advanceRevision(manager, member.householdId);
  const household = await readHousehold(manager, member.householdId);
  if (!hasMember(household, member.id)) throw createHouseholdRequiredError();
  return household;
}

async function beginOwnerChange(manager: EntityManager, member: Member): Promise<Household> {
  const household = await beginMemberChange(manager, member);
  if (household.ownerId !== member.id)
    throw new ApiError(403, 'owner_required', 'The user is not the owner.');
  return household;
}

function assertMember(household: Household, userId: string): void {
  if (!hasMember(household, userId)) {
    throw new ApiError(404, 'member_not_found', 'userId is not a member of the household.');
  }
}

async function deleteMembership(manager: EntityManager, household: Household, userId: string): Promise<void> {
  assertMember(household, userId);
  if (household.ownerId === userId) {
    throw new ApiError(
      409,
      'owner_cannot_leave',
      'The owner must transfer ownership or delete the household.',
    );
  }
  await manager.delete(MemberEntity, { userId });
}

export async function updateSettings(
  manager: EntityManager,
  member: Member,
  { name, timeZone }: Partial<HouseholdSettings>,
): Promise<Household> {
  const household = await beginMemberChange(manager, member);
  const settings = {
    name: parseName(name ?? household.name, 'name'),
    timeZone: parseTimeZone(timeZone ?? household.timeZone),
  };
  await manager.update(HouseholdEntity, { id: household.id }, settings);
  return readHousehold(manager, household.id);
}

export async function regenerateInvite(manager: EntityManager, member: Member): Promise<Household> {
  const { id } = await beginOwnerChange(manager, member);
  await manager.update(HouseholdEntity, { id }, await createInvite(manager));
  return readHousehold(manager, id);
}

/** Also replaces the invite code, which the removed member knows. */
export async function removeMember(
  manager: EntityManager,
  member: Member,
  userId: string,
): Promise<Household> {
  const household = await beginOwnerChange(manager, member);
  await deleteMembership(manager, household, userId);
  await manager.update(HouseholdEntity, { id: household.id }, await createInvite(manager));
  return readHousehold(manager, household.id);
}

export async function transferOwnership(
  manager: EntityManager,
  member: Member,
  userId: string,
): Promise<Household> {
  const household = await beginOwnerChange(manager, member);
  assertMember(household, userId);
  await manager.update(HouseholdEntity, { id: household.id }, { ownerId: userId });
  return readHousehold(manager, household.id);
}

export async function leaveHousehold(manager: EntityManager, member: Member): Promise<void> {
  await deleteMembership(manager, await beginMemberChange(manager, member), member.id);
}

/** Deletes the household and, by cascade, its data. `confirmation` must be its name, in any letter case. */
export async function deleteHousehold(
  manager: EntityManager,
  member: Member,
  confirmation: string,
): Promise<void> {
  const { id, name } = await beginOwnerChange(manager, member);
  if (cleanName(confirmation).toLowerCase() !== name.toLowerCase()) {
    throw new ApiError(400, 'confirmation_mismatch', "confirmation must equal the household's name.");
  }
  await manager.delete(HouseholdEntity, { id });
}
