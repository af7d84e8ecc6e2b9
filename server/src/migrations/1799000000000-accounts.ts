import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Accounts1799000000000 implements MigrationInterface {
  readonly name = 'Accounts1799000000000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY,
        "displayName" text NOT NULL,
        email text CONSTRAINT users_email_unique UNIQUE,
        phone text UNIQUE,
        "passwordHash" text,
        "unitSystem" text CHECK ("unitSystem" IN ('metric', 'us')),
        "createdAt" timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE sessions (
        "tokenHash" text PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        "expiresAt" timestamptz NOT NULL
      );
      CREATE INDEX ON sessions ("userId");

      CREATE TABLE households (
        id uuid PRIMARY KEY,
        name text NOT NULL,
        "timeZone" text NOT NULL,
        "ownerId" uuid NOT NULL UNIQUE REFERENCES users,
        "inviteCode" text NOT NULL UNIQUE,
        "inviteExpiresAt" timestamptz NOT NULL,
        revision bigint NOT NULL DEFAULT 1,
        "createdAt" timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE members (
        "userId" uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        "householdId" uuid NOT NULL REFERENCES households ON DELETE CASCADE,
        "joinedAt" timestamptz NOT NULL DEFAULT clock_timestamp()
      );
      CREATE INDEX ON members ("householdId");
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE members, households, sessions, users');
  }
}
