import { EntitySchema } from 'typeorm';
import type { OAuthPlatform } from '../voice/platforms';

export interface AuthorizationCodeRow {
  codeHash: string;
  userId: string;
  platform: OAuthPlatform;
  redirectUri: string;
  /** The S256 PKCE challenge. */
  codeChallenge: string;
  expiresAt: Date;
}

export const AuthorizationCodeEntity = new EntitySchema<AuthorizationCodeRow>({
  name: 'AuthorizationCode',
  tableName: 'oauth_authorization_codes',
  columns: {
    codeHash: { type: 'text', primary: true },
    userId: { type: 'uuid' },
    platform: { type: 'text' },
    redirectUri: { type: 'text' },
    codeChallenge: { type: 'text' },
    expiresAt: { type: 'timestamptz' },
  },
});
