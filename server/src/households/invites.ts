import { randomInt } from 'node:crypto';
import dayjs from 'dayjs';
import type { EntityManager } from 'typeorm';
import { HouseholdEntity, type HouseholdRow } from './entities';

// Omits 0, O, 1, I and L, which are easily confused.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 6;
const INVITE_LIFETIME_HOURS = 48;

type Invite = Pick<HouseholdRow, 'inviteCode' | 'inviteExpiresAt'>;

function generateInviteCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Returns an invite whose code no household has. */
export async function createInvite(manager: EntityManager): Promise<Invite> {
  let inviteCode = generateInviteCode();
  while (await manager.existsBy(HouseholdEntity, { inviteCode })) inviteCode = generateInviteCode();
  return { inviteCode, inviteExpiresAt: dayjs().add(INVITE_LIFETIME_HOURS, 'hour').toDate() };
}

export function normalizeInviteCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}
