import { randomBytes } from 'node:crypto';
import { DEVELOPMENT_DATABASE_URL, replaceDatabaseName } from '../../dev/databases';

/** Returns a URL on the server of DATABASE_URL with a unique database name. */
export function createTestDatabaseUrl(): string {
  return replaceDatabaseName(DEVELOPMENT_DATABASE_URL, `sorrel_test_${randomBytes(6).toString('hex')}`);
}
