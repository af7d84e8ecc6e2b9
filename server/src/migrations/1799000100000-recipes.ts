import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Recipes1799000100000 implements MigrationInterface {
  readonly name = 'Recipes1799000100000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE recipes (
        id text PRIMARY KEY,
        content jsonb NOT NULL,
        diets text[] NOT NULL,
        "updatedAt" timestamptz NOT NULL DEFAULT now()
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE recipes');
  }
}
