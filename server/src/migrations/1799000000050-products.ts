import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Products1799000000050 implements MigrationInterface {
  readonly name = 'Products1799000000050';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE products (
        barcode text COLLATE "C" PRIMARY KEY,
        name text NOT NULL,
        food text,
        quantity numeric,
        unit text,
        source text NOT NULL CHECK (source IN ('bundled', 'usda', 'open_food_facts')),
        CHECK ((quantity IS NULL) = (unit IS NULL))
      );

      CREATE TABLE household_products (
        "householdId" uuid NOT NULL REFERENCES households ON DELETE CASCADE,
        barcode text NOT NULL,
        name text NOT NULL,
        quantity numeric,
        unit text,
        category text,
        location text,
        "updatedAt" timestamptz NOT NULL,
        PRIMARY KEY ("householdId", barcode)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE household_products, products');
  }
}
