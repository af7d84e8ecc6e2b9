import dayjs from 'dayjs';
import type { DataSource, EntityManager } from 'typeorm';
import { runPreparedQuery } from '../database/preparedQuery';
import { createToken, hashToken } from '../ids';
import { readUser, USER_COLUMNS } from '../users/readUser';
import type { User } from '../users/schemas';
import { SessionEntity } from './entities';
import type { Session } from './schemas';

/** A session expires after this many days without a request. */
const SESSION_LIFETIME_DAYS = 180;

function getNextExpiry(): Date {
  return dayjs().add(SESSION_LIFETIME_DAYS, 'day').toDate();
}

export async function startSession(manager: EntityManager, userId: string): Promise<Session> {
  const token = createToken();
  await manager.insert(SessionEntity, { tokenHash: hashToken(token), userId, expiresAt: getNextExpiry() });
  return { token, user: await readUser(manager, userId) };
}

/** Returns the user of an unexpired session, or null. Extends the session at most once a day. */
export async function findSessionUser(manager: EntityManager, token: string): Promise<User | null> {
  const tokenHash = hashToken(token);
  const [row] = await runPreparedQuery<User & { expiresAt: Date }>(
    manager,
    `SELECT ${USER_COLUMNS}, sessions."expiresAt"
     FROM sessions
     JOIN users ON users.id = sessions."userId"
     LEFT JOIN members ON members."userId" = users.id
     WHERE sessions."tokenHash" = $1 AND sessions."expiresAt" > now()`,
    [tokenHash],
  );
  if (!row) return null;

  const { expiresAt, ...user } = row;
  const nextExpiry = getNextExpiry();
  if (dayjs(nextExpiry).diff(expiresAt, 'day') >= 1) {
    await manager.update(SessionEntity, { tokenHash }, { expiresAt: nextExpiry });
  }
  return user;
}

export async function endSession(manager: EntityManager, token: string): Promise<void> {
  await manager.delete(SessionEntity, { tokenHash: hashToken(token) });
}

export async function pruneSessions(dataSource: DataSource): Promise<void> {
  await dataSource.query('DELETE FROM sessions WHERE "expiresAt" <= now()');
}
