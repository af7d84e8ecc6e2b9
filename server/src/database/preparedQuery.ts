import type pg from 'pg';
import type { EntityManager } from 'typeorm';

const statementNamesBySql = new Map<string, string>();

/**
 * Like `manager.query`, but each connection parses and plans `sql` once. For the queries of every request, poll
 * and mutation, where planning costs more than execution. `sql` must come from a fixed set: it is never evicted.
 */
export async function runPreparedQuery<Row extends object>(
  manager: EntityManager,
  sql: string,
  values: unknown[],
): Promise<Row[]> {
  const name = statementNamesBySql.get(sql) ?? `statement_${statementNamesBySql.size}`;
  statementNamesBySql.set(sql, name);

  const queryRunner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
  try {
    const client: pg.PoolClient = await queryRunner.connect();
    return (await client.query<Row>({ name, text: sql, values })).rows;
  } finally {
    if (queryRunner !== manager.queryRunner) await queryRunner.release();
  }
}
