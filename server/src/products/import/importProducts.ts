import { stat } from 'node:fs/promises';
import type { EntityManager } from 'typeorm';
import { StartupError } from '../../startup';
import type { ProductSource } from '../entities';
import { stageOpenFoodFacts } from './openFoodFacts';
import type { ImportContext } from './staging';
import { stageUsda } from './usda';

export type SkipReason =
  'malformedRow' | 'invalidBarcode' | 'missingName' | 'duplicateBarcode' | 'bundledProduct';

export interface ImportSummary {
  importedCount: number;
  skippedCounts: Record<SkipReason, number>;
}

const IS_USABLE = `barcode IS NOT NULL AND name <> ''`;

/**
 * Imports a USDA Branded Foods directory or an Open Food Facts file in one transaction. It updates
 * products that were imported earlier and leaves the bundled ones unchanged.
 */
export async function importProducts(
  manager: EntityManager,
  path: string,
  onProgress: ImportContext['onProgress'],
): Promise<ImportSummary> {
  const source = await detectSource(path);

  return manager.transaction(async (transaction) => {
    await transaction.query(`
      CREATE TEMPORARY TABLE staged_products
        (barcode text COLLATE "C", name text, quantity numeric, unit text, recency bigint) ON COMMIT DROP
    `);
    let malformedRowCount = 0;
    const context = { manager: transaction, onProgress, onMalformedRow: () => malformedRowCount++ };
    await (source === 'usda' ? stageUsda(context, path) : stageOpenFoodFacts(context, path));

    const { importedCount, ...skippedCounts } = await countStagedProducts(transaction);
    await storeStagedProducts(transaction, source);
    return { importedCount, skippedCounts: { malformedRow: malformedRowCount, ...skippedCounts } };
  });
}

async function detectSource(path: string): Promise<ProductSource> {
  const stats = await stat(path).catch((error: Error) => {
    throw new StartupError(`Cannot import ${path}: ${error.message}.`, { cause: error });
  });
  return stats.isDirectory() ? 'usda' : 'open_food_facts';
}

async function countStagedProducts(
  transaction: EntityManager,
): Promise<Record<'importedCount' | Exclude<SkipReason, 'malformedRow'>, number>> {
  const [counts] = await transaction.query(`
    WITH counts AS (
      SELECT
        count(*) FILTER (WHERE barcode IS NULL) AS invalid,
        count(*) FILTER (WHERE barcode IS NOT NULL AND name = '') AS unnamed,
        count(*) FILTER (WHERE ${IS_USABLE}) AS usable,
        count(DISTINCT barcode) FILTER (WHERE ${IS_USABLE}) AS distinct_usable
      FROM staged_products
    ), bundled AS (
      SELECT count(*) AS bundled FROM products
      WHERE source = 'bundled' AND barcode IN (SELECT barcode FROM staged_products WHERE ${IS_USABLE})
    )
    SELECT
      distinct_usable - bundled AS "importedCount",
      invalid AS "invalidBarcode",
      unnamed AS "missingName",
      usable - distinct_usable AS "duplicateBarcode",
      bundled AS "bundledProduct"
    FROM counts, bundled
  `);
  return counts;
}

async function storeStagedProducts(transaction: EntityManager, source: ProductSource): Promise<void> {
  await transaction.query(
    `INSERT INTO products (barcode, name, quantity, unit, source)
     SELECT DISTINCT ON (barcode) barcode, name, quantity, unit, $1
     FROM staged_products WHERE ${IS_USABLE} ORDER BY barcode, recency DESC
     ON CONFLICT (barcode) DO UPDATE
     SET name = excluded.name, quantity = excluded.quantity, unit = excluded.unit, source = excluded.source
     WHERE products.source <> 'bundled' AND products IS DISTINCT FROM excluded`,
    [source],
  );
  await transaction.query('ANALYZE products');
}
