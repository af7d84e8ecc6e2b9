import type { EntityManager } from 'typeorm';

const BATCH_ROW_COUNT = 5000;

export interface ImportContext {
  /** The import's transaction, which owns the temporary tables. */
  manager: EntityManager;
  onMalformedRow(): void;
  onProgress(path: string, rowCount: number): void;
}

/** A row of a temporary table, keyed by column name. */
type StagedRow = Record<string, string | number | null | undefined>;

interface StageOptions<SourceRecord> {
  path: string;
  table: string;
  records: AsyncIterable<SourceRecord | null>;

  toRow(record: SourceRecord, recordNumber: number): StagedRow;
}

/** Inserts `records` into the temporary `table`, holding one batch in memory at a time. */
export async function stageRecords<SourceRecord>(
  { manager, onMalformedRow, onProgress }: ImportContext,
  { path, table, records, toRow }: StageOptions<SourceRecord>,
): Promise<void> {
  let batch: StagedRow[] = [];
  let recordCount = 0;

  async function flushBatch() {
    await manager.query(`INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`, [
      JSON.stringify(batch),
    ]);
    batch = [];
    onProgress(path, recordCount);
  }

  for await (const record of records) {
    recordCount++;
    if (record === null) onMalformedRow();
    else batch.push(toRow(record, recordCount));
    if (recordCount % BATCH_ROW_COUNT === 0) await flushBatch();
  }
  await flushBatch();
}
