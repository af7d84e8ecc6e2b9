import type { Row } from './rows';

/** Returns the keys under which an index lists `row`. */
export type KeySelector<IndexedRow> = (row: IndexedRow) => readonly string[];

/** Row ids by key, so that the cost of an operation does not grow with its collection. */
export class RowIndex<IndexedRow extends Row> {
  private readonly idsByKey = new Map<string, Set<string>>();
  private readonly selectKeys: KeySelector<IndexedRow>;

  constructor(selectKeys: KeySelector<IndexedRow>, rows: ReadonlyMap<string, IndexedRow>) {
    this.selectKeys = selectKeys;
    rows.forEach((row) => this.add(row));
  }

  listIds(key: string): string[] {
    return [...(this.idsByKey.get(key) ?? [])];
  }

  add(row: IndexedRow): void {
    for (const key of this.selectKeys(row)) {
      this.idsByKey.set(key, (this.idsByKey.get(key) ?? new Set<string>()).add(row.id));
    }
  }

  remove(row: IndexedRow): void {
    for (const key of this.selectKeys(row)) this.idsByKey.get(key)?.delete(row.id);
  }
}

export const selectMergedIds: KeySelector<Row> = (row) => row.mergedIds;

export const selectNormalizedName: KeySelector<{ normalizedName: string }> = (row) => [row.normalizedName];
