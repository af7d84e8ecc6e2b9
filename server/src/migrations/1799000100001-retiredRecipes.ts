import type { MigrationInterface, QueryRunner } from 'typeorm';

export class RetiredRecipes1799000100001 implements MigrationInterface {
  readonly name = 'RetiredRecipes1799000100001';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE recipes ADD "isRetired" boolean NOT NULL DEFAULT false');
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE recipes DROP "isRetired"');
  }
}
