import type { DataSource, EntityManager } from 'typeorm';
import { LIMITS, normalizeInviteCode } from '../../../domain';
import { ApiError } from '../http/errors';
import { parseName } from '../http/names';
import { createId } from '../ids';
import { lockUser } from '../users/readUser';
import { HouseholdEntity, MemberEntity } from './entities';
import { createInvite } from './invites';
import { readHousehold } from './readHousehold';
import { advanceRevision } from './revisions';
import type { Household, HouseholdSettings } from './schemas';
import { parseTimeZone } from './timeZones';

async function lockUserWithoutHousehold(manager: EntityManager, userId: string): Promise<void> {
  const user = await lockUser(manager, userId);
  if (user.householdId !== null) {
    throw new ApiError(409, 'already_in_household', 'The user is already a member of a household.');
  }
}

export async function createHousehold(
  dataSource: DataSource,
  ownerId: string,
  settings: HouseholdSettings,
): Promise<Household> {
  const id = createId();
  const name = parseName(settings.name, 'name');
  const timeZone = parseTimeZone(settings.timeZone ?? 'UTC');

  return dataSource.transaction(async (manager) => {
    await lockUserWithoutHousehold(manager, ownerId);
    await manager.insert(HouseholdEntity, { id, name, timeZone, ownerId, ...(await createInvite(manager)) });
    await manager.insert(MemberEntity, { userId: ownerId, householdId: id });
    return readHousehold(manager, id);
  });
}

export function joinHousehold(dataSource: DataSource, userId: string, code: string): Promise<Household> {
  return dataSource.transaction(async (manager) => {
    await lockUserWithoutHousehold(manager, userId);
    // The lock serializes concurrent joins, so the member count below is current.
    const household = await manager.findOne(HouseholdEntity, {
      where: { inviteCode: normalizeInviteCode(code) },
      lock: { mode: 'for_no_key_update' },
    });
    if (!household) throw new ApiError(404, 'invite_not_found', 'No household has this invite code.');
    if (household.inviteExpiresAt <= new Date()) throw new ApiError(410, 'invite_expired', 'Code expired');
    if ((await manager.countBy(MemberEntity, { householdId: household.id })) >= LIMITS.householdMembers) {
      throw new ApiError(
        409,
        'household_full',
        `A household has at most ${LIMITS.householdMembers} members.`,
      );
    }

    await manager.insert(MemberEntity, { userId, householdId: household.id });
    await advanceRevision(manager, household.id);
    return readHousehold(manager, household.id);
  });
}
