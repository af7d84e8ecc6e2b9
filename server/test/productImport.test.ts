import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { ProductEntity } from '../src/products/entities';
import { importProducts } from '../src/products/import/importProducts';
import { useTestServer } from './helpers';

const BARCODE = '0042100005264';
const TSV_HEADER = 'code\tproduct_name\tquantity';

const server = useTestServer();
let directory;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'sorrel-products-'));
  await server.dataSource.query(`DELETE FROM products WHERE source <> 'bundled'`);
});
afterEach(() => rm(directory, { recursive: true }));

const importPath = (path, onProgress = () => {}) =>
  importProducts(server.dataSource.manager, path, onProgress);
const findRow = (barcode = BARCODE) => server.dataSource.manager.findOneBy(ProductEntity, { barcode });

async function writeFixture(name, content) {
  await writeFile(join(directory, name), content);
  return join(directory, name);
}

async function importTsv(...rows) {
  return importPath(await writeFixture('products.csv', [TSV_HEADER, ...rows].join('\n')));
}

async function importUsda(packageRows, nameRows) {
  await writeFixture(
    'branded_food.csv',
    ['"fdc_id","gtin_upc","package_weight"', ...packageRows].join('\r\n'),
  );
  await writeFixture('food.csv', ['"fdc_id","description"', ...nameRows].join('\r\n'));
  return importPath(directory);
}

describe('Open Food Facts', () => {
  test('stores the name and size under the normalized barcode', async () => {
    await importTsv('042100005264\tCrème de marrons\t4 x 125 g');
    expect(await findRow()).toMatchObject({ name: 'Crème de marrons', quantity: 500, unit: 'g' });
  });

  test.each(['\r\n', '\r'])('reads lines that end in %j', async (lineEnding) => {
    await importPath(await writeFixture('products.csv', `${TSV_HEADER}${lineEnding}${BARCODE}\tTea\t`));
    expect((await findRow()).name).toBe('Tea');
  });

  test('reads a gzip file', async () => {
    await importPath(await writeFixture('products.csv.gz', gzipSync(`${TSV_HEADER}\n${BARCODE}\tTea\t`)));
    expect((await findRow()).name).toBe('Tea');
  });

  test('treats an unmatched quote as text', async () => {
    expect((await importTsv('96385074\t"Giant pizza\t', `${BARCODE}\tTea\t`)).importedCount).toBe(2);
  });

  test('shortens a long name at a word boundary', async () => {
    await importTsv(`${BARCODE}\t${'Herbal tea '.repeat(30)}\t`);
    expect((await findRow()).name).toBe('Herbal tea '.repeat(11).trim());
  });

  test('imports a long name whose cut falls inside an emoji', async () => {
    await importTsv(`${BARCODE}\tT${'🍵'.repeat(100)}\t`);

    expect((await findRow()).name).toBe(`T${'🍵'.repeat(59)}`);
  });

  test('counts the skipped rows by reason', async () => {
    const summary = await importTsv(
      `${BARCODE}\tTea\t`,
      `${BARCODE}\tGreen tea\t`,
      '0042100005265\tWrong check digit\t',
      '96385074\t\t',
      '0030000010402\tOatmeal\t',
      'truncated row',
    );
    expect(summary).toEqual({
      importedCount: 1,
      skippedCounts: {
        malformedRow: 1,
        invalidBarcode: 1,
        missingName: 1,
        duplicateBarcode: 1,
        bundledProduct: 1,
      },
    });
  });

  test('updates an imported product on a rerun', async () => {
    await importTsv(`${BARCODE}\tTea\t`);
    await importTsv(`${BARCODE}\tGreen tea\t`);
    expect((await findRow()).name).toBe('Green tea');
  });

  test('leaves a bundled product unchanged', async () => {
    await importTsv('0030000010402\tOatmeal\t');
    expect((await findRow('0030000010402')).name).toBe('Rolled oats');
  });

  test('reports progress after each batch', async () => {
    const onProgress = vi.fn();
    await importPath(
      await writeFixture('products.csv', TSV_HEADER + `\n${BARCODE}\tTea\t`.repeat(5001)),
      onProgress,
    );
    expect(onProgress.mock.calls.map(([, rowCount]) => rowCount)).toEqual([5000, 5001]);
  });

  test('imports nothing from a truncated gzip file', async () => {
    const archive = gzipSync(TSV_HEADER + `\n${BARCODE}\tTea\t`.repeat(20_000));
    const path = await writeFixture('products.csv.gz', archive.subarray(0, -20));
    await expect(importPath(path)).rejects.toThrow('unexpected end of file');
    expect(await findRow()).toBeNull();
  });

  test('names the missing columns', async () => {
    const path = await writeFixture('products.csv', 'code\tbrand\n');
    await expect(importPath(path)).rejects.toThrow('lacks the columns product_name');
  });
});

describe('USDA Branded Foods', () => {
  test('joins the two files and restores leading zeros', async () => {
    await importUsda(['"7","42100005264","16 oz/1 lb/454 g"'], ['"6","SALSA"', '"7","ONION DIP, ONION"']);
    expect(await findRow()).toMatchObject({ name: 'Onion dip', quantity: 454, unit: 'g', source: 'usda' });
  });

  test('reads ids and barcodes that were saved as decimal numbers', async () => {
    await importUsda(['7.0,42100005264.0,'], ['7,Salsa']);
    expect((await findRow()).name).toBe('Salsa');
  });

  test('keeps the revision with the highest id', async () => {
    await importUsda([`10,${BARCODE},`, `9,${BARCODE},`], ['9,Old recipe', '10,New recipe']);
    expect((await findRow()).name).toBe('New recipe');
  });

  test('counts a row without a description as unnamed', async () => {
    expect((await importUsda([`7,${BARCODE},`], [])).skippedCounts.missingName).toBe(1);
  });

  test('names a missing file', async () => {
    await expect(importPath(directory)).rejects.toThrow('branded_food.csv');
  });
});
