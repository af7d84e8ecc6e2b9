import type { TestProject } from 'vitest/node';
import { createDatabase, dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../src/database/dataSource';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { createTestDatabaseUrl } from './databaseUrl';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database per run. Each test file works in a copy of it. */
export async function setup(project: TestProject) {
  const templateUrl = createTestDatabaseUrl();
  await createDatabase(templateUrl);
  const dataSource = await connectDatabase({ DATABASE_URL: templateUrl, DATABASE_POOL_SIZE: 2 });
  try {
    await migrateDatabase(dataSource);
  } catch (error) {
    await dataSource.destroy();
    await dropDatabase(templateUrl);
    throw error;
  }
  await dataSource.destroy();

  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
