import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Voice1799000000070 implements MigrationInterface {
  readonly name = 'Voice1799000000070';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE voice_links (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        platform text NOT NULL CHECK (platform IN ('alexa', 'google', 'siri')),
        status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'revoked')),
        "linkedAt" timestamptz NOT NULL DEFAULT now(),
        "lastUsedAt" timestamptz
      );
      CREATE INDEX ON voice_links ("userId");
      CREATE UNIQUE INDEX ON voice_links ("userId", platform) WHERE status = 'active';

      CREATE TABLE voice_tokens (
        "tokenHash" text PRIMARY KEY,
        "linkId" uuid NOT NULL REFERENCES voice_links ON DELETE CASCADE,
        kind text NOT NULL CHECK (kind IN ('access', 'refresh')),
        "expiresAt" timestamptz
      );
      CREATE INDEX ON voice_tokens ("linkId");

      CREATE TABLE voice_link_codes (
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        platform text NOT NULL,
        "codeHash" text NOT NULL UNIQUE,
        "expiresAt" timestamptz NOT NULL,
        PRIMARY KEY ("userId", platform)
      );

      CREATE TABLE oauth_authorization_codes (
        "codeHash" text PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        platform text NOT NULL,
        "redirectUri" text NOT NULL,
        "codeChallenge" text NOT NULL,
        "expiresAt" timestamptz NOT NULL
      );
      CREATE INDEX ON oauth_authorization_codes ("userId");

      CREATE TABLE voice_cooking_progress (
        "userId" uuid PRIMARY KEY REFERENCES members ("userId") ON DELETE CASCADE,
        "recipeId" text NOT NULL,
        servings integer NOT NULL,
        "stepIndex" integer NOT NULL,
        "updatedAt" timestamptz NOT NULL
      );

      CREATE TABLE alexa_replies (
        "linkId" uuid NOT NULL REFERENCES voice_links ON DELETE CASCADE,
        "requestId" text NOT NULL,
        reply jsonb NOT NULL,
        "createdAt" timestamptz NOT NULL DEFAULT now(),
        PRIMARY KEY ("linkId", "requestId")
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE alexa_replies, voice_cooking_progress, oauth_authorization_codes, voice_link_codes,
        voice_tokens, voice_links
    `);
  }
}
