import dayjs from 'dayjs';
import { MoreThan, type EntityManager } from 'typeorm';
import { normalizeInviteCode } from '../../../domain';
import { createShortCode, hashToken } from '../ids';
import { LinkCodeEntity } from './entities';
import type { OAuthPlatform } from './platforms';

const LINK_CODE_LENGTH = 8;
export const LINK_CODE_LIFETIME_SECONDS = 600;

/** Returns a code that identifies the user on the linking page. It replaces the previous one for `platform`. */
export async function issueLinkCode(
  manager: EntityManager,
  userId: string,
  platform: OAuthPlatform,
): Promise<string> {
  const code = createShortCode(LINK_CODE_LENGTH);
  const expiresAt = dayjs().add(LINK_CODE_LIFETIME_SECONDS, 'second').toDate();
  await manager.upsert(LinkCodeEntity, { userId, platform, codeHash: hashToken(code), expiresAt }, [
    'userId',
    'platform',
  ]);
  return code;
}

/** Deletes the unexpired code and returns its user's id, or returns null if there is no such code. */
export async function consumeLinkCode(
  manager: EntityManager,
  platform: OAuthPlatform,
  typedCode: string,
): Promise<string | null> {
  // A link code is typed like an invite code: case, spaces and hyphens are ignored.
  const codeHash = hashToken(normalizeInviteCode(typedCode));
  const row = await manager.findOneBy(LinkCodeEntity, {
    codeHash,
    platform,
    expiresAt: MoreThan(new Date()),
  });
  if (!row) return null;
  // Of two concurrent requests with one code, only one deletes the row.
  const { affected } = await manager.delete(LinkCodeEntity, { codeHash });
  return affected === 1 ? row.userId : null;
}
