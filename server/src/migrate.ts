import { loadConfig } from './config';
import { connectDatabase } from './database/dataSource';
import { migrateDatabase } from './database/migrateDatabase';
import { runProgram } from './startup';

await runProgram(async () => {
  const dataSource = await connectDatabase(loadConfig(process.env));
  await migrateDatabase(dataSource);
  await dataSource.destroy();
  console.log('The database is up to date.');
});
