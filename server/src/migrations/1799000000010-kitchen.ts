import type { MigrationInterface, QueryRunner } from 'typeorm';

const UNIT_CHECK = `CHECK (unit IN ('pcs', 'g', 'kg', 'ml', 'l', 'pack'))`;

const COLUMNS_BY_TABLE = {
  pantry_items: `
    name text NOT NULL,
    "normalizedName" text NOT NULL,
    quantity numeric(10, 3) NOT NULL CHECK (quantity >= 0),
    unit text NOT NULL ${UNIT_CHECK},
    location text NOT NULL CHECK (location IN ('fridge', 'freezer', 'pantry')),
    category text NOT NULL,
    "expiresOn" date,
    barcode text,
    source text NOT NULL,`,
  list_items: `
    name text NOT NULL,
    "normalizedName" text NOT NULL,
    quantity numeric(10, 3) CHECK (quantity > 0),
    unit text ${UNIT_CHECK},
    category text NOT NULL,
    checked boolean NOT NULL,
    source text NOT NULL,
    "addedBy" uuid REFERENCES users ON DELETE SET NULL,
    "isTyped" boolean NOT NULL,
    contributions jsonb NOT NULL,
    CHECK ((quantity IS NULL) = (unit IS NULL)),`,
  // The unique constraint is deferred because swapping two meals passes through a duplicate slot.
  plan_entries: `
    date date NOT NULL,
    slot text NOT NULL CHECK (slot IN ('breakfast', 'lunch', 'dinner')),
    "recipeId" text NOT NULL,
    servings integer NOT NULL CHECK (servings > 0),
    cooked boolean NOT NULL,
    "createdBy" uuid REFERENCES users ON DELETE SET NULL,
    UNIQUE ("householdId", date, slot) DEFERRABLE INITIALLY DEFERRED,`,
  saved_recipes: '',
  own_recipes: 'content jsonb NOT NULL,',
  recipe_photos: '"photoId" uuid NOT NULL,',
  item_history: 'name text NOT NULL, "addCount" integer NOT NULL, category text,',
  household_settings: '"categoryOrder" text[] NOT NULL,',
};

export class Kitchen1799000000010 implements MigrationInterface {
  readonly name = 'Kitchen1799000000010';

  async up(queryRunner: QueryRunner): Promise<void> {
    for (const [table, columns] of Object.entries(COLUMNS_BY_TABLE)) {
      await queryRunner.query(`
        CREATE TABLE ${table} (
          "householdId" uuid NOT NULL REFERENCES households ON DELETE CASCADE,
          id text NOT NULL,
          revision bigint NOT NULL,
          version integer NOT NULL,
          "updatedAt" timestamptz NOT NULL,
          "updatedBy" uuid REFERENCES users ON DELETE SET NULL,
          "mergedIds" text[] NOT NULL,
          ${columns}
          PRIMARY KEY ("householdId", id)
        );
        CREATE INDEX ON ${table} ("householdId", revision);
        CREATE INDEX ON ${table} ("updatedBy");
      `);
    }
    await queryRunner.query(`
      CREATE INDEX ON list_items ("addedBy");
      CREATE INDEX ON plan_entries ("createdBy");

      ALTER TABLE households ADD "oldestCursor" bigint NOT NULL DEFAULT 1;

      CREATE TABLE tombstones (
        "householdId" uuid NOT NULL REFERENCES households ON DELETE CASCADE,
        collection text NOT NULL,
        id text NOT NULL,
        revision bigint NOT NULL,
        "deletedAt" timestamptz NOT NULL,
        PRIMARY KEY ("householdId", collection, id)
      );
      CREATE INDEX ON tombstones ("householdId", revision);

      CREATE TABLE mutation_records (
        "householdId" uuid NOT NULL REFERENCES households ON DELETE CASCADE,
        "mutationId" uuid NOT NULL,
        revision bigint NOT NULL,
        results jsonb NOT NULL,
        "createdAt" timestamptz NOT NULL,
        PRIMARY KEY ("householdId", "mutationId")
      );
      CREATE INDEX ON mutation_records ("householdId", revision);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE mutation_records, tombstones, ${Object.keys(COLUMNS_BY_TABLE).join(', ')};
      ALTER TABLE households DROP "oldestCursor";
    `);
  }
}
