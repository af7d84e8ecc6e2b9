import { parsePackageSize } from '../packageSize';
import { parseDumpBarcode, parseDumpName } from './productFields';
import { readRecords } from './readRecords';
import { stageRecords, type ImportContext } from './staging';

/** Fills `staged_products` from the tab-separated export at `path`. */
export async function stageOpenFoodFacts(context: ImportContext, path: string): Promise<void> {
  await stageRecords(context, {
    path,
    table: 'staged_products',
    records: readRecords(path, {
      requiredColumns: ['code', 'product_name'],
      optionalColumns: ['generic_name', 'quantity'],
      // The exporter never quotes a field, and a name may contain an unmatched quote.
      dialect: { delimiter: '\t', quote: false },
    }),
    toRow: (record, recordNumber) => ({
      barcode: parseDumpBarcode(record.code),
      name: parseDumpName(record.product_name || record.generic_name),
      ...parsePackageSize(record.quantity),
      recency: recordNumber,
    }),
  });
}
