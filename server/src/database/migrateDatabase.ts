import { MigrationExecutor, type DataSource } from 'typeorm';
import { seedProducts } from '../products/seedProducts';
import { seedLibrary } from '../recipes/seedLibrary';
import { StartupError } from '../startup';

/** Brings the database up to date with this release. Idempotent. */
export async function migrateDatabase(dataSource: DataSource): Promise<void> {
  await dataSource.runMigrations({ transaction: 'all' });
  await seedLibrary(dataSource.manager);
  await seedProducts(dataSource.manager);
}

export async function assertMigrated(dataSource: DataSource): Promise<void> {
  const pendingMigrations = await new MigrationExecutor(dataSource).getPendingMigrations();
  if (pendingMigrations.length > 0) {
    throw new StartupError('The database at DATABASE_URL has pending migrations. Run `npm run migrate`.');
  }
}
