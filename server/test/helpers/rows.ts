import pg from 'pg';
import type { TestServer } from './server';

/** Returns every row of every table whose JSON contains one of `fragments`, as sorted `table json` lines. */
export async function listRowsContaining({ dataSource }: TestServer, fragments: string[]): Promise<string[]> {
  const tables = await dataSource.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const selects = tables.map(
    ({ tablename }) =>
      `SELECT ${pg.escapeLiteral(tablename)} || ' ' || row_to_json(t) AS line FROM ${pg.escapeIdentifier(tablename)} t`,
  );
  const rows = await dataSource.query(
    `SELECT line FROM (${selects.join(' UNION ALL ')}) lines WHERE line LIKE ANY ($1) ORDER BY line`,
    [fragments.map((fragment) => `%${fragment}%`)],
  );
  return rows.map(({ line }) => line);
}
