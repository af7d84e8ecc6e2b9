import type { DataSource } from 'typeorm';
import { requireMember } from '../households/access';
import { beginMemberChange, deleteHousehold } from '../households/management';
import { advanceRevision } from '../households/revisions';
import { parseName } from '../http/names';
import { UserEntity } from './entities';
import { lockUser } from './readUser';
import type { ProfileChanges, User } from './schemas';

export function applyProfileChanges(
  dataSource: DataSource,
  userId: string,
  changes: ProfileChanges,
): Promise<User> {
  return dataSource.transaction(async (manager) => {
    const user = await lockUser(manager, userId);
    const profile = {
      displayName: parseName(changes.displayName ?? user.displayName, 'displayName'),
      unitSystem: changes.unitSystem === undefined ? user.unitSystem : changes.unitSystem,
    };
    if (user.householdId !== null && profile.displayName !== user.displayName) {
      await advanceRevision(manager, user.householdId);
    }
    await manager.update(UserEntity, { id: userId }, profile);
    return { ...user, ...profile };
  });
}

/**
 * Deletes the user. An owner's household is deleted too, so `confirmation` must then be its name.
 * Foreign keys delete the user's own rows and clear the user's id from the household's rows.
 */
export function deleteUser(dataSource: DataSource, userId: string, confirmation: string): Promise<void> {
  return dataSource.transaction(async (manager) => {
    const user = await lockUser(manager, userId);
    if (user.householdId !== null) {
      const member = requireMember({ user });
      const household = await beginMemberChange(manager, member);
      if (household.ownerId === userId) await deleteHousehold(manager, member, confirmation);
    }
    await manager.delete(UserEntity, { id: userId });
    await manager.query('DELETE FROM verification_codes WHERE recipient IN ($1, $2)', [
      user.email,
      user.phone,
    ]);
  });
}
