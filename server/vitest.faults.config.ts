import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.ts';

// These tests start their own PostgreSQL instance and the production build, so they need no template database.
export default defineConfig({
  ...baseConfig,
  test: { include: ['test/faults/*.faults.ts'], testTimeout: 300_000, hookTimeout: 120_000 },
});
