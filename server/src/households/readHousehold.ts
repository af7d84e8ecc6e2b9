import type { EntityManager } from 'typeorm';
import { runPreparedQuery } from '../database/preparedQuery';
import { buildIsoTimestampSql } from '../database/timestamps';
import { createHouseholdRequiredError } from './access';
import type { Household } from './schemas';

/** Selects the household `$1` with its members in the order that they joined. */
export const HOUSEHOLD_SQL = `
  SELECT households.id, name, "timeZone", "ownerId", "inviteCode", revision,
    ${buildIsoTimestampSql('inviteExpiresAt')} AS "inviteExpiresAt",
    json_agg(json_build_object(
      'id', users.id,
      'displayName', users."displayName",
      'role', CASE WHEN users.id = "ownerId" THEN 'owner' ELSE 'member' END,
      'joinedAt', ${buildIsoTimestampSql('joinedAt')}
    ) ORDER BY "joinedAt") AS members
  FROM households
  JOIN members ON members."householdId" = households.id
  JOIN users ON users.id = members."userId"
  WHERE households.id = $1
  GROUP BY households.id`;

export async function readHousehold(
  manager: EntityManager,
  householdId: string,
): Promise<Household & { revision: number }> {
  const [household] = await runPreparedQuery<Household & { revision: number }>(manager, HOUSEHOLD_SQL, [
    householdId,
  ]);
  if (!household) throw createHouseholdRequiredError();
  return household;
}
