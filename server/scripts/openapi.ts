// Writes openapi.json from the route schemas. With --check, fails if the file is out of date.
import { readFile, writeFile } from 'node:fs/promises';
import { buildApp } from '../src/app';
import { loadConfig } from '../src/config';
import { createDataSource } from '../src/database/dataSource';
import { createGateways } from '../src/gateways';
import { resolveServerPath } from '../src/paths';

// The data source is never initialized, so no database is required.
const config = loadConfig({ DATABASE_URL: 'postgres://localhost/unused', LOG_LEVEL: 'silent' });
const app = await buildApp({
  config,
  dataSource: createDataSource(config),
  gateways: createGateways(config),
});
await app.ready();
const document = `${JSON.stringify(app.swagger(), null, 2)}\n`;
await app.close();

const documentPath = resolveServerPath('openapi.json');
if (!process.argv.includes('--check')) {
  await writeFile(documentPath, document);
} else if (document !== (await readFile(documentPath, 'utf8'))) {
  console.error('server/openapi.json is out of date. Run `npm run api:generate` in the repository root.');
  process.exitCode = 1;
}
