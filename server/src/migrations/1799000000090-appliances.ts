import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Appliances1799000000090 implements MigrationInterface {
  readonly name = 'Appliances1799000000090';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE appliance_links (
        id uuid PRIMARY KEY,
        "householdId" uuid NOT NULL UNIQUE REFERENCES households ON DELETE CASCADE,
        "linkedBy" uuid NOT NULL REFERENCES members ("userId") ON DELETE CASCADE,
        "accountRef" text NOT NULL,
        "encryptedToken" bytea NOT NULL,
        status text NOT NULL CHECK (status IN ('active', 'expired'))
      );
      CREATE INDEX ON appliance_links ("linkedBy");

      CREATE TABLE appliances (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        "linkId" uuid NOT NULL REFERENCES appliance_links ON DELETE CASCADE,
        "haId" text NOT NULL,
        brand text NOT NULL,
        type text NOT NULL,
        name text NOT NULL,
        status text NOT NULL,
        "isRemoteStartEnabled" boolean NOT NULL,
        programs jsonb NOT NULL,
        UNIQUE ("linkId", "haId")
      );

      CREATE TABLE appliance_commands (
        "linkId" uuid NOT NULL REFERENCES appliance_links ON DELETE CASCADE,
        id uuid NOT NULL,
        "applianceId" uuid NOT NULL REFERENCES appliances ON DELETE CASCADE,
        "recipeId" text NOT NULL,
        "stepIndex" integer NOT NULL,
        payload jsonb NOT NULL,
        state text NOT NULL CHECK (state IN ('pending', 'sent', 'running', 'failed')),
        error text,
        "errorDetail" text,
        "createdAt" timestamptz NOT NULL DEFAULT now(),
        "isFinished" boolean NOT NULL DEFAULT false,
        PRIMARY KEY ("linkId", id)
      );
      CREATE INDEX ON appliance_commands ("applianceId");
      CREATE UNIQUE INDEX appliance_commands_one_start_per_appliance
        ON appliance_commands ("applianceId") WHERE state IN ('pending', 'sent');
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE appliance_commands, appliances, appliance_links');
  }
}
