import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { vi } from 'vitest';
import { readBody } from './clients';
import { uploadFile } from './uploads';

export function createSchemaOrgRecipe(overrides = {}) {
  return {
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    name: 'Leek soup',
    recipeIngredient: ['2 leeks', '500 ml stock'],
    recipeInstructions: ['Slice the leeks.', 'Simmer in the stock for 20 minutes.'],
    ...overrides,
  };
}

export function createPaprikaFile(overrides = {}): Buffer {
  const recipe = {
    name: 'Oat bars',
    ingredients: '200 g oats\n3 tbsp honey',
    directions: 'Mix.\n\nBake.',
    ...overrides,
  };
  return gzipSync(JSON.stringify(recipe));
}

export function toJsonBytes(value): Buffer {
  return Buffer.from(JSON.stringify(value));
}

export function createZip(files: Record<string, Uint8Array>): Buffer {
  return Buffer.from(zipSync(files, { level: 1 }));
}

export function startImport(client, bytes: Buffer) {
  return uploadFile(client, 'POST', '/recipe-imports', 'file', bytes);
}

export async function readLatestImport(client) {
  return readBody(await client.get('/recipe-imports/latest')).recipeImport;
}

export async function waitForImport(client) {
  await vi.waitUntil(async () => (await readLatestImport(client)).status !== 'running', { timeout: 50_000 });
  return readLatestImport(client);
}

/** Imports a file and returns its results. */
export async function importFile(client, bytes: Buffer) {
  readBody(await startImport(client, bytes));
  return (await waitForImport(client)).results;
}
