import type { MigrationInterface, QueryRunner } from 'typeorm';

export class RecipeImports1799000000081 implements MigrationInterface {
  readonly name = 'RecipeImports1799000000081';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE recipe_imports (
        "householdId" uuid PRIMARY KEY REFERENCES households ON DELETE CASCADE,
        id uuid NOT NULL UNIQUE,
        status text NOT NULL CHECK (status IN ('running', 'finished', 'interrupted')),
        "totalCount" integer NOT NULL,
        "processedCount" integer NOT NULL,
        results jsonb NOT NULL,
        "updatedAt" timestamptz NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE recipe_imports');
  }
}
