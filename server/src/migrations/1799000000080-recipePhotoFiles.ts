import type { MigrationInterface, QueryRunner } from 'typeorm';

export class RecipePhotoFiles1799000000080 implements MigrationInterface {
  readonly name = 'RecipePhotoFiles1799000000080';

  // One row per recipe, which cascades from its synced row, so that no bytes can be orphaned.
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE recipe_photo_files (
        "householdId" uuid NOT NULL,
        "recipeId" text NOT NULL,
        "photoId" uuid NOT NULL UNIQUE,
        "full" bytea NOT NULL,
        thumbnail bytea NOT NULL,
        PRIMARY KEY ("householdId", "recipeId"),
        FOREIGN KEY ("householdId", "recipeId") REFERENCES recipe_photos ("householdId", id) ON DELETE CASCADE
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE recipe_photo_files');
  }
}
