import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { EntityManager } from 'typeorm';
import { hashContent } from './hashContent';
import { listLibraryRecipes, readLibraryVersion } from './library';

const MAX_CACHED_RESPONSE_COUNT = 16;

interface LibraryResponse {
  body: Buffer;
  gzippedBody: Buffer;
  hash: string;
}

async function buildLibraryResponse(manager: EntityManager, retainedIds: string[]): Promise<LibraryResponse> {
  const body = Buffer.from(JSON.stringify({ items: await listLibraryRecipes(manager, retainedIds) }));
  return { body, gzippedBody: await promisify(gzip)(body), hash: hashContent(body) };
}

/** Returns a loader that serializes and compresses the library once per version, not once per request. */
export function createLibraryResponseLoader(manager: EntityManager) {
  const responsesByVersion = new Map<string, Promise<LibraryResponse>>();

  return async function loadLibraryResponse(householdId: string | null): Promise<LibraryResponse> {
    const version = await readLibraryVersion(manager, householdId);
    const key = JSON.stringify(version);
    const cachedResponse = responsesByVersion.get(key);
    if (cachedResponse) return cachedResponse;

    // Concurrent requests share the promise. A failure removes it, so the next request retries.
    const response = buildLibraryResponse(manager, version.retainedIds).catch((error: unknown) => {
      responsesByVersion.delete(key);
      throw error;
    });
    if (responsesByVersion.size >= MAX_CACHED_RESPONSE_COUNT) responsesByVersion.clear();
    responsesByVersion.set(key, response);
    return response;
  };
}
