import { buildApp } from './app';
import { loadConfig } from './config';
import { connectDatabase } from './database/dataSource';
import { assertMigrated } from './database/migrateDatabase';
import { createGateways } from './gateways';
import { serveApp } from './serve';
import { runProgram } from './startup';

await runProgram(async () => {
  const config = loadConfig(process.env);
  const gateways = createGateways(config);
  const dataSource = await connectDatabase(config);
  await assertMigrated(dataSource);

  const context = { config, dataSource, gateways };
  await serveApp(await buildApp(context), context);
});
