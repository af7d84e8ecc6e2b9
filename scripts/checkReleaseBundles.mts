// Builds the release bundle of each platform given as an argument (default: both), compiles it with
// hermesc, and checks its size and that it holds no development code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = 'output/bundles';
const MAX_BYTECODE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^(bench|dev|e2e|scripts|server|test)\//;
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function buildBundle(platform: string, bundlePath: string) {
  // As in Gradle and Xcode builds, the bundle is not minified: hermesc optimizes it.
  const options = ['--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'];
  const outputs = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  execFileSync('npx', ['react-native', 'bundle', ...options, ...outputs], {
    stdio: 'inherit',
    env: { SORREL_API_URL: 'https://api.sorrel.example', ...process.env },
  });
}

function listSources(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map((source) => relative('.', source));
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  const options = ['-emit-binary', '-O', '-w', '-output-source-map'];
  execFileSync(HERMESC_PATH, [...options, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
  return statSync(bytecodePath).size;
}

function checkPlatform(platform: string) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  buildBundle(platform, bundlePath);

  const sources = listSources(bundlePath);
  if (!sources.includes('index.js')) throw new Error(`The ${platform} source map does not list index.js.`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${forbiddenSources.join(', ')}.`);
  }

  const byteCount = compileBytecode(bundlePath);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`The ${platform} bytecode is ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`);
  }
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
}

const requestedPlatforms = process.argv.slice(2);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
(requestedPlatforms.length > 0 ? requestedPlatforms : ['ios', 'android']).forEach(checkPlatform);
