import { defineConfig } from 'vitest/config';
import manifest from './package.json' with { type: 'json' };

export default defineConfig({
  // Both options keep ../domain independent of the app's node_modules and tsconfig.json.
  resolve: { dedupe: Object.keys(manifest.dependencies) },
  oxc: { tsconfig: false },
  test: {
    // Child processes inherit these arguments and load TypeScript.
    execArgv: ['--import', 'tsx'],
    include: ['{src,dev,seed,test}/**/*.test.ts'],
    globalSetup: 'test/helpers/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
