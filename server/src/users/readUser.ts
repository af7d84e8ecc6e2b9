import type { EntityManager } from 'typeorm';
import { ApiError } from '../http/errors';
import type { User } from './schemas';

/** The columns of a `User`, for a query that joins `users` and `members`. */
export const USER_COLUMNS = `users.id, users."displayName", users.email, users.phone, users."unitSystem",
  users."createdAt", members."householdId"`;

export async function readUser(manager: EntityManager, userId: string): Promise<User> {
  const [user] = await manager.query<User[]>(
    `SELECT ${USER_COLUMNS} FROM users LEFT JOIN members ON members."userId" = users.id WHERE users.id = $1`,
    [userId],
  );
  if (!user) throw new ApiError(401, 'unauthorized', 'The account no longer exists.');
  return user;
}

/**
 * Locks the user's row until the transaction ends, which serializes changes to the account and its
 * membership, and returns the current user. Lock a user before a household to avoid deadlocks.
 */
export async function lockUser(manager: EntityManager, userId: string): Promise<User> {
  await manager.query('SELECT 1 FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
  return readUser(manager, userId);
}
