import { expect, test } from 'vitest';
import { assertMigrated } from '../src/database/migrateDatabase';
import { useTestServer } from './helpers';

const server = useTestServer();

test.each([
  ['lock_timeout', '20s'],
  ['idle_in_transaction_session_timeout', '1min'],
])('a pooled connection has %s %s', async (name, value) => {
  expect(await server.dataSource.query('SELECT current_setting($1) AS value', [name])).toEqual([{ value }]);
});

test('a pending migration stops the start', async () => {
  await server.dataSource.undoLastMigration();

  await expect(assertMigrated(server.dataSource)).rejects.toThrow('npm run migrate');
});
