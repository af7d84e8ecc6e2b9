import { basename, resolve } from 'node:path';
import { loadConfig } from './config';
import { connectDatabase } from './database/dataSource';
import { assertMigrated } from './database/migrateDatabase';
import { importProducts, type SkipReason } from './products/import/importProducts';
import { runProgram, StartupError } from './startup';

const PROGRESS_ROW_INTERVAL = 100_000;

const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  malformedRow: 'wrong number of fields',
  invalidBarcode: 'invalid barcode',
  missingName: 'no name',
  duplicateBarcode: 'superseded by a later row',
  bundledProduct: 'already in the bundled table',
};

const formatCount = (count: number) => count.toLocaleString('en-US');

function printProgress(path: string, rowCount: number): void {
  if (rowCount % PROGRESS_ROW_INTERVAL === 0)
    console.log(`${basename(path)}: ${formatCount(rowCount)} rows read`);
}

await runProgram(async () => {
  const [path, ...extraArguments] = process.argv.slice(2);
  if (!path || extraArguments.length > 0) {
    throw new StartupError(
      'Expected one argument: a USDA Branded Foods directory, or an Open Food Facts .csv or .csv.gz file.',
    );
  }
  const dataSource = await connectDatabase(loadConfig(process.env));
  await assertMigrated(dataSource);

  // npm runs a script in the package's directory; INIT_CWD is the directory of the caller.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', path);
  const { importedCount, skippedCounts } = await importProducts(
    dataSource.manager,
    absolutePath,
    printProgress,
  );
  await dataSource.destroy();

  console.log(`Imported ${formatCount(importedCount)} products.`);
  for (const [reason, rowCount] of Object.entries(skippedCounts) as [SkipReason, number][]) {
    if (rowCount > 0) console.log(`Skipped ${formatCount(rowCount)}: ${SKIP_REASON_LABELS[reason]}`);
  }
});
