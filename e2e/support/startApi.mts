// Starts the development API on an empty database. playwright.config.ts sets DATABASE_URL to the test database.
import { DEVELOPMENT_DATABASE_URL, dropDatabase } from '../../server/dev/databases';
import { runProgram } from '../../server/src/startup';

await runProgram(() => dropDatabase(DEVELOPMENT_DATABASE_URL));
await import('../../server/dev/main');
