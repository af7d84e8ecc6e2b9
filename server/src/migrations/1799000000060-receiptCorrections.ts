import type { MigrationInterface, QueryRunner } from 'typeorm';

export class ReceiptCorrections1799000000060 implements MigrationInterface {
  readonly name = 'ReceiptCorrections1799000000060';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE receipt_corrections (
        "householdId" uuid NOT NULL REFERENCES households ON DELETE CASCADE,
        "descriptionKey" text NOT NULL,
        name text NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        PRIMARY KEY ("householdId", "descriptionKey")
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE receipt_corrections');
  }
}
