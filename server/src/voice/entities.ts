import { EntitySchema } from 'typeorm';
import type { OAuthPlatform, VoicePlatform } from './platforms';

export interface VoiceLinkRow {
  id: string;
  userId: string;
  platform: VoicePlatform;
  status: 'active' | 'revoked';
  linkedAt: Date;
  lastUsedAt: Date | null;
}

export const VoiceLinkEntity = new EntitySchema<VoiceLinkRow>({
  name: 'VoiceLink',
  tableName: 'voice_links',
  columns: {
    id: { type: 'uuid', primary: true },
    userId: { type: 'uuid' },
    platform: { type: 'text' },
    status: { type: 'text' },
    linkedAt: { type: 'timestamptz' },
    lastUsedAt: { type: 'timestamptz', nullable: true },
  },
});

export interface VoiceTokenRow {
  tokenHash: string;
  linkId: string;
  kind: 'access' | 'refresh';
  /** Null if the token is valid until its link is revoked. */
  expiresAt: Date | null;
}

export const VoiceTokenEntity = new EntitySchema<VoiceTokenRow>({
  name: 'VoiceToken',
  tableName: 'voice_tokens',
  columns: {
    tokenHash: { type: 'text', primary: true },
    linkId: { type: 'uuid' },
    kind: { type: 'text' },
    expiresAt: { type: 'timestamptz', nullable: true },
  },
});

export interface LinkCodeRow {
  userId: string;
  platform: OAuthPlatform;
  codeHash: string;
  expiresAt: Date;
}

export const LinkCodeEntity = new EntitySchema<LinkCodeRow>({
  name: 'LinkCode',
  tableName: 'voice_link_codes',
  columns: {
    userId: { type: 'uuid', primary: true },
    platform: { type: 'text', primary: true },
    codeHash: { type: 'text' },
    expiresAt: { type: 'timestamptz' },
  },
});

export interface CookingProgressRow {
  userId: string;
  recipeId: string;
  servings: number;
  stepIndex: number;
  updatedAt: Date;
}

export const CookingProgressEntity = new EntitySchema<CookingProgressRow>({
  name: 'CookingProgress',
  tableName: 'voice_cooking_progress',
  columns: {
    userId: { type: 'uuid', primary: true },
    recipeId: { type: 'text' },
    servings: { type: 'integer' },
    stepIndex: { type: 'integer' },
    updatedAt: { type: 'timestamptz' },
  },
});

export const VOICE_ENTITIES = [VoiceLinkEntity, VoiceTokenEntity, LinkCodeEntity, CookingProgressEntity];
