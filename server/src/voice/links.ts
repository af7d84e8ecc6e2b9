import type { EntityManager } from 'typeorm';
import { createId, hashToken } from '../ids';
import { AuthorizationCodeEntity } from '../oauth/entities';
import { lockUser } from '../users/readUser';
import {
  LinkCodeEntity,
  VoiceLinkEntity,
  VoiceTokenEntity,
  type VoiceLinkRow,
  type VoiceTokenRow,
} from './entities';
import type { VoicePlatform } from './platforms';

export type VoiceLink = Pick<VoiceLinkRow, 'id' | 'userId' | 'platform'>;

type NewToken = Pick<VoiceTokenRow, 'kind' | 'expiresAt'> & { token: string };

/** Revokes the user's link to `platform`, which invalidates its tokens, and any linking in progress. */
export function revokeLink(manager: EntityManager, userId: string, platform: VoicePlatform): Promise<void> {
  return manager.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await transaction.update(VoiceLinkEntity, { userId, platform }, { status: 'revoked' });
    await transaction.delete(LinkCodeEntity, { userId, platform });
    await transaction.delete(AuthorizationCodeEntity, { userId, platform });
  });
}

/** Creates a link that has `tokens`. It replaces the user's previous link to `platform`. */
export function createLink(
  manager: EntityManager,
  userId: string,
  platform: VoicePlatform,
  tokens: NewToken[],
): Promise<void> {
  return manager.transaction(async (transaction) => {
    await revokeLink(transaction, userId, platform);
    const id = createId();
    await transaction.insert(VoiceLinkEntity, { id, userId, platform });
    for (const token of tokens) await addLinkToken(transaction, id, token);
  });
}

export async function addLinkToken(
  manager: EntityManager,
  linkId: string,
  { token, kind, expiresAt }: NewToken,
): Promise<void> {
  await manager.insert(VoiceTokenEntity, { tokenHash: hashToken(token), linkId, kind, expiresAt });
}

export function listActiveLinks(manager: EntityManager, userId: string): Promise<VoiceLinkRow[]> {
  return manager.findBy(VoiceLinkEntity, { userId, status: 'active' });
}

/** Returns the active link that has the unexpired `token` of `kind`, or null. */
export async function findLinkByToken(
  manager: EntityManager,
  kind: VoiceTokenRow['kind'],
  token: string,
): Promise<VoiceLink | null> {
  const [link] = await manager.query<VoiceLink[]>(
    `SELECT id, "userId", platform
     FROM voice_tokens JOIN voice_links ON voice_links.id = "linkId"
     WHERE "tokenHash" = $1 AND kind = $2 AND status = 'active'
       AND ("expiresAt" IS NULL OR "expiresAt" > now())`,
    [hashToken(token), kind],
  );
  return link ?? null;
}

/** Returns the link of `accessToken`, or null if the token is absent, invalid or for another platform. */
export async function authenticateLink(
  manager: EntityManager,
  platform: VoicePlatform,
  accessToken: string | null,
): Promise<VoiceLink | null> {
  const link = accessToken === null ? null : await findLinkByToken(manager, 'access', accessToken);
  return link?.platform === platform ? link : null;
}
