import dayjs from 'dayjs';
import type { EntityManager } from 'typeorm';
import { INVITE_CODE_LENGTH, INVITE_LIFETIME_HOURS } from '../../../domain';
import { createShortCode } from '../ids';
import { HouseholdEntity, type HouseholdRow } from './entities';

type Invite = Pick<HouseholdRow, 'inviteCode' | 'inviteExpiresAt'>;

/** Returns an invite whose code no household has. */
export async function createInvite(manager: EntityManager): Promise<Invite> {
  let inviteCode = createShortCode(INVITE_CODE_LENGTH);
  while (await manager.existsBy(HouseholdEntity, { inviteCode }))
    inviteCode = createShortCode(INVITE_CODE_LENGTH);
  return { inviteCode, inviteExpiresAt: dayjs().add(INVITE_LIFETIME_HOURS, 'hour').toDate() };
}
