import createClient, { type Client } from 'openapi-fetch';
import { ApiError, UNREACHABLE_CODE } from './errors';
import type { paths } from './schema.generated';

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  getToken(): string | null;
  /** Called when the API rejects the current token. */
  onUnauthorized(): void;
}

const DEFAULT_TIMEOUT_MS = 10_000;

export function createApiClient({ baseUrl, getToken, onUnauthorized }: ApiClientOptions): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch: createTimedFetch(DEFAULT_TIMEOUT_MS) });
  client.use({
    onRequest({ request }) {
      const token = getToken();
      if (token && !request.headers.has('Authorization'))
        request.headers.set('Authorization', `Bearer ${token}`);
    },
    async onResponse({ request, response }) {
      if (response.status < 400) return;
      const error = await toApiError(response);
      const usedCurrentToken = request.headers.get('Authorization') === `Bearer ${getToken()}`;
      if (error.status === 401 && error.code !== UNREACHABLE_CODE && usedCurrentToken) onUnauthorized();
      throw error;
    },
  });
  return client;
}

/** Returns a `fetch` option for a request that needs a timeout other than the default. */
export function createTimedFetch(timeoutMs: number): (request: Request) => Promise<Response> {
  return async (request) => {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    request.signal.addEventListener('abort', abort);
    if (request.signal.aborted) abort();
    try {
      return await fetch(request, { signal: controller.signal });
    } catch (error) {
      throw new ApiError(0, UNREACHABLE_CODE, `${request.method} ${request.url} got no response: ${error}`);
    } finally {
      clearTimeout(timer);
      request.signal.removeEventListener('abort', abort);
    }
  };
}

/** Returns the body of a successful response. The client throws `ApiError` for every other one. */
export async function readData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  return (await request).data as Data;
}

async function toApiError(response: Response): Promise<ApiError> {
  const body: { code?: string; message?: string } | null = await response.json().catch(() => null);
  if (body?.code) return new ApiError(response.status, body.code, body.message ?? body.code);
  // A proxy refuses an oversized body before the API sees it; a retry cannot succeed.
  const code = response.status === 413 ? 'payload_too_large' : UNREACHABLE_CODE;
  return new ApiError(response.status, code, `status ${response.status} has no API error body`);
}
