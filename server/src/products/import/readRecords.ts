import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { parse, type Options } from 'csv-parse';
import { StartupError } from '../../startup';

/** Bounds the memory that an unclosed quote can take. */
const MAX_RECORD_BYTES = 8 * 1024 * 1024;

interface ReadOptions<Column extends string> {
  requiredColumns: readonly Column[];
  optionalColumns?: readonly Column[];
  dialect: Pick<Options, 'delimiter' | 'quote'>;
}

function streamRows(path: string, dialect: Options): AsyncIterable<string[]> {
  const parser = parse({
    ...dialect,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    max_record_size: MAX_RECORD_BYTES,
  });
  const decompressors = path.toLowerCase().endsWith('.gz') ? [createGunzip()] : [];
  // An error in any stage destroys the parser, whose iterator then throws it.
  pipeline([createReadStream(path), ...decompressors, parser], () => {});
  return parser;
}

function indexColumns<Column extends string>(
  header: string[],
  { requiredColumns, optionalColumns = [], dialect }: ReadOptions<Column>,
): [Column, number][] {
  const names = header.map((name) => name.trim().toLowerCase());
  const missingColumns = requiredColumns.filter((column) => !names.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `its first line, split at ${JSON.stringify(dialect.delimiter)}, lacks the columns ` +
        `${missingColumns.join(', ')}. Use the file as downloaded`,
    );
  }
  return [...requiredColumns, ...optionalColumns].map((column) => [column, names.indexOf(column)]);
}

/** Streams the named columns of a delimited file. Yields null for a row with the wrong number of fields. */
export async function* readRecords<Column extends string>(
  path: string,
  options: ReadOptions<Column>,
): AsyncGenerator<Record<Column, string> | null> {
  let header: string[] | undefined;
  let columnIndexes: [Column, number][] = [];
  try {
    for await (const row of streamRows(path, options.dialect)) {
      if (!header) {
        header = row;
        columnIndexes = indexColumns(header, options);
      } else if (row.length === header.length) {
        const entries = columnIndexes.map(([column, index]) => [column, row[index]?.trim() ?? '']);
        yield Object.fromEntries(entries);
      } else {
        yield null;
      }
    }
    if (!header) throw new Error('it is empty');
  } catch (error) {
    throw new StartupError(`Cannot import ${path}: ${(error as Error).message}.`, { cause: error });
  }
}
