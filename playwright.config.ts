import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  DATABASE_NAME,
  findChromium,
  USES_RUNNING_SERVERS,
} from './e2e/support/environment';

// The output directory is relative to dev/preview/.
const OUTPUT_OPTION = '--outDir ../../output/e2e-preview';

const databaseUrl = new URL(process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432');
databaseUrl.pathname = DATABASE_NAME;

const apiServer = {
  name: 'API',
  command: 'npx tsx ../e2e/support/startApi.mts',
  cwd: 'server',
  env: {
    DATABASE_URL: databaseUrl.href,
    HOST: '127.0.0.1',
    PORT: API_PORT,
    PASSWORD_HASH_COST: '10',
    RATE_LIMIT_MULTIPLIER: '1000',
  },
  url: `${API_URL}/health`,
  timeout: 120_000,
};

const previewServer = {
  name: 'Preview',
  command: `npm run preview:build -- ${OUTPUT_OPTION} && npm run preview:serve -- ${OUTPUT_OPTION} --host 127.0.0.1`,
  env: { API_URL, PREVIEW_PORT: APP_PORT },
  url: APP_URL,
  timeout: 600_000,
};

export default defineConfig({
  outputDir: 'output/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: /\.(spec|test)\.ts$/ },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: USES_RUNNING_SERVERS ? [] : [apiServer, previewServer],
});
