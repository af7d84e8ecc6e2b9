import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx,js}', 'test/**', 'e2e/**', 'server/test/**'];

const NATIVE_ONLY_PACKAGES = [
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sayem314/*',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-file-access',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-nitro-*',
  'react-native-notify-kit',
  'react-native-share',
  'react-native-vision-camera*',
];

const forbidDirectories = (directories, message) => ({
  regex: `^(\\.\\.?/)+(${directories.join('|')})(/|$)`,
  message,
});

const developmentCode = forbidDirectories(
  ['dev', 'test', 'e2e'],
  'Release code must not import dev/, test/ or e2e/.',
);
const iconBarrel = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the root module adds 1.9 MB to the bundle.',
};
const nativeCode = [
  { group: NATIVE_ONLY_PACKAGES, message: 'Only adapters/native/ imports native-only packages.' },
  { regex: 'adapters/native', message: 'Only index.js imports the native adapters.' },
];
const otherFeatureFiles = {
  regex: `^(\\.\\./)+(${readdirSync(new URL('screens', import.meta.url)).join('|')})/`,
  message: "Import another feature's index, or move the shared part to components/.",
};
const appRestrictions = [developmentCode, iconBarrel, ...nativeCode];

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const restrictLayer = (directories, higherLayers) =>
  restrictImports(
    directories.map((directory) => `${directory}/**`),
    [
      ...appRestrictions,
      forbidDirectories(higherLayers, 'Imports run screens → hooks → stores and services → domain.'),
    ],
  );

export default typescript.config(
  { ignores: ['android', 'ios', 'output', 'vendor', 'server/dist', 'server/output', '**/*.generated.ts'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['server/**', 'e2e/**', 'bench/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { ...reactHooks.configs.flat.recommended.rules, 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.js', '**/*.cjs', ...TEST_FILES],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Tests are not type-checked, so the compiler does not report their undefined names.
  { files: TEST_FILES, rules: { 'no-undef': 'error' } },
  restrictImports(['App.tsx', 'navigation/**', 'theme/**'], appRestrictions),
  restrictImports(['screens/**'], [...appRestrictions, otherFeatureFiles]),
  restrictLayer(['components', 'hooks', 'contexts'], ['screens']),
  restrictLayer(['stores', 'services'], ['screens', 'components', 'hooks', 'contexts', 'navigation']),
  restrictImports(['index.js', 'adapters/**'], [developmentCode, iconBarrel]),
  restrictImports(['server/src/**', 'server/seed/**'], [developmentCode]),
  restrictImports(
    ['domain/**'],
    [
      { group: ['react', 'react-*', 'node:*'], message: 'domain/ is pure: no React and no I/O.' },
      forbidDirectories(
        ['adapters', 'components', 'dev', 'hooks', 'screens', 'server', 'services', 'stores', 'test'],
        'domain/ imports nothing else from the project.',
      ),
    ],
  ),
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['dev/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'Browser-specific code belongs in dev/.',
        },
      ],
    },
  },
);
