import { join } from 'node:path';
import { parsePackageSize } from '../packageSize';
import { parseDumpBarcode, parseDumpName } from './productFields';
import { readRecords } from './readRecords';
import { stageRecords, type ImportContext } from './staging';

const DIALECT = { delimiter: ',' };

/** Returns null, which joins no row, for a value that is not an id. */
const parseFdcId = (text: string): number | null => (/^\d{1,15}(?:\.0)?$/.test(text) ? Number(text) : null);

/** Fills `staged_products` from `directory`: branded_food.csv has the barcodes and food.csv the names. */
export async function stageUsda(context: ImportContext, directory: string): Promise<void> {
  const { manager } = context;
  await manager.query(`
    CREATE TEMPORARY TABLE usda_packages (id bigint, barcode text, quantity numeric, unit text) ON COMMIT DROP;
    CREATE TEMPORARY TABLE usda_names (id bigint, name text) ON COMMIT DROP;
  `);

  const packagesPath = join(directory, 'branded_food.csv');
  await stageRecords(context, {
    path: packagesPath,
    table: 'usda_packages',
    records: readRecords(packagesPath, {
      requiredColumns: ['fdc_id', 'gtin_upc'],
      optionalColumns: ['package_weight'],
      dialect: DIALECT,
    }),
    toRow: (record) => ({
      id: parseFdcId(record.fdc_id),
      barcode: parseDumpBarcode(record.gtin_upc),
      ...parsePackageSize(record.package_weight),
    }),
  });

  const namesPath = join(directory, 'food.csv');
  await stageRecords(context, {
    path: namesPath,
    table: 'usda_names',
    records: readRecords(namesPath, { requiredColumns: ['fdc_id', 'description'], dialect: DIALECT }),
    toRow: (record) => ({ id: parseFdcId(record.fdc_id), name: parseDumpName(record.description) }),
  });

  // USDA gives each revision of a product a new, higher id.
  await manager.query(`
    ANALYZE usda_packages, usda_names;
    INSERT INTO staged_products (barcode, name, quantity, unit, recency)
    SELECT barcode, coalesce(name, ''), quantity, unit, id FROM usda_packages LEFT JOIN usda_names USING (id);
  `);
}
