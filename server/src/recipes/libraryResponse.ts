import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { EntityManager } from 'typeorm';
import { hashContent } from './hashContent';
import { getLibraryVersion, listLibraryRecipes } from './library';

interface LibraryResponse {
  body: Buffer;
  gzippedBody: Buffer;
  hash: string;
}

async function buildLibraryResponse(manager: EntityManager): Promise<LibraryResponse> {
  const body = Buffer.from(JSON.stringify({ items: await listLibraryRecipes(manager) }));
  return { body, gzippedBody: await promisify(gzip)(body), hash: hashContent(body) };
}

/** Returns a loader that serializes and compresses the library once per version, not once per request. */
export function createLibraryResponseLoader(manager: EntityManager): () => Promise<LibraryResponse> {
  let cached: { version: string; response: Promise<LibraryResponse> } | null = null;

  return async () => {
    const version = await getLibraryVersion(manager);
    if (cached?.version !== version) {
      // Concurrent requests share the promise. A failure clears it, so the next request retries.
      const response = buildLibraryResponse(manager).catch((error: unknown) => {
        cached = null;
        throw error;
      });
      cached = { version, response };
    }
    return cached.response;
  };
}
