import { API_URL } from './environment';

/** Calls the real API. Each method resolves to the JSON body, and rejects on a status outside 2xx. */
export function createApiClient(token?: string) {
  async function sendRequest(method: string, path: string, body?: object) {
    const headers = new Headers();
    if (token) headers.set('authorization', `Bearer ${token}`);
    if (body) headers.set('content-type', 'application/json');

    const response = await fetch(API_URL + path, { method, headers, body: JSON.stringify(body) });
    if (!response.ok)
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: object) => sendRequest('POST', path, body),
    put: (path: string, body: object) => sendRequest('PUT', path, body),
    patch: (path: string, body: object) => sendRequest('PATCH', path, body),
    delete: (path: string, body?: object) => sendRequest('DELETE', path, body),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
