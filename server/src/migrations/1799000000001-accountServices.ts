import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AccountServices1799000000001 implements MigrationInterface {
  readonly name = 'AccountServices1799000000001';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE verification_codes (
        recipient text PRIMARY KEY,
        "codeHash" text NOT NULL,
        "attemptCount" integer NOT NULL DEFAULT 0,
        "createdAt" timestamptz NOT NULL DEFAULT now()
      );

      -- rate-limiter-flexible prescribes these columns and their order.
      CREATE TABLE rate_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );

      CREATE TABLE feedback_messages (
        id uuid PRIMARY KEY,
        "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        category text NOT NULL,
        text text NOT NULL,
        "createdAt" timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX ON feedback_messages ("userId");
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE feedback_messages, rate_limits, verification_codes');
  }
}
