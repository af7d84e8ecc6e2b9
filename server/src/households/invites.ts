import { randomInt } from 'node:crypto';
import dayjs from 'dayjs';
import type { EntityManager } from 'typeorm';
import { INVITE_CODE_LENGTH, INVITE_LIFETIME_HOURS } from '../../../domain';
import { HouseholdEntity, type HouseholdRow } from './entities';

// Omits 0, O, 1, I and L, which are easily confused.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

type Invite = Pick<HouseholdRow, 'inviteCode' | 'inviteExpiresAt'>;

function generateInviteCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

/** Returns an invite whose code no household has. */
export async function createInvite(manager: EntityManager): Promise<Invite> {
  let inviteCode = generateInviteCode();
  while (await manager.existsBy(HouseholdEntity, { inviteCode })) inviteCode = generateInviteCode();
  return { inviteCode, inviteExpiresAt: dayjs().add(INVITE_LIFETIME_HOURS, 'hour').toDate() };
}
