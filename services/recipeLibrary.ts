import type { StorageAdapter } from '../adapters/storage';
import type { Recipe } from '../domain';
import { createTimedFetch, type ApiClient } from './api/client';
import { readStoredValue, writeStoredValue } from './storage';

export interface RecipeLibrary {
  etag: string | null;
  recipes: Recipe[];
}

const STORAGE_KEY = 'recipe-library';
const DOWNLOAD_TIMEOUT_MS = 30_000;

export function loadRecipeLibrary(storage: StorageAdapter): RecipeLibrary | undefined {
  return readStoredValue<RecipeLibrary>(storage, STORAGE_KEY) ?? undefined;
}

/** Returns `cached` if the server's library is unchanged. Otherwise downloads the library and stores it. */
export async function refreshRecipeLibrary(
  api: ApiClient,
  storage: StorageAdapter,
  cached: RecipeLibrary | undefined,
): Promise<RecipeLibrary> {
  const { data, response } = await api.GET('/recipes', {
    headers: { 'If-None-Match': cached?.etag },
    fetch: createTimedFetch(DOWNLOAD_TIMEOUT_MS),
  });
  if (response.status === 304 && cached) return cached;
  if (!data) throw new Error(`GET /recipes returned status ${response.status} without a body`);

  const library = { etag: response.headers.get('ETag'), recipes: data.items };
  writeStoredValue(storage, STORAGE_KEY, library);
  return library;
}
