import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, vi } from 'vitest';
import { createApiClient } from '../../../services/api/client';
import { SyncLoop } from '../../../services/sync/syncLoop';
import { createKitchenStore } from '../../../stores/kitchen/kitchenStore';
import type { TestMember } from '../helpers';
import { readChanges } from '../helpers/kitchen';
import type { TestServer } from '../helpers/server';

/** Decides the fate of one request. `deliver` passes it to the API and may be called any number of times. */
export type Interceptor = (method: string, deliver: () => Promise<Response>) => Promise<Response>;

export const deliverRequest: Interceptor = (_method, deliver) => deliver();
export const failRequest: Interceptor = () => Promise.reject(new TypeError('Network request failed'));
export const loseResponse: Interceptor = (method, deliver) =>
  deliver().then(() => failRequest(method, deliver));
export const hangRequest: Interceptor = () => new Promise(() => {});

export function respondWith(status: number, code: string): Interceptor {
  return async () => Response.json({ code, message: code }, { status });
}

const transportsByHost = new Map<string, (request: Request) => Promise<Response>>();

vi.stubGlobal('fetch', (request: Request, { signal }: { signal: AbortSignal }) => {
  const abortion = new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );
  return Promise.race([transportsByHost.get(new URL(request.url).host)!(request), abortion]);
});

/** Runs the app's store, API client and sync loop against `server`, with in-memory storage. */
export async function startDevice(server: TestServer, member: TestMember) {
  const host = `${randomUUID()}.test`;
  const storedValues = new Map<string, string>();
  const storage = {
    getItem: (key) => storedValues.get(key) ?? null,
    setItem: (key, value) => void storedValues.set(key, value),
    removeItem: (key) => void storedValues.delete(key),
    listKeys: () => [...storedValues.keys()],
  };
  const callbacks = { onConflict: vi.fn(), onHouseholdLost: vi.fn(), onUnauthorized: vi.fn() };
  const api = createApiClient({ baseUrl: `http://${host}`, getToken: () => member.token, ...callbacks });

  function launch() {
    const store = createKitchenStore(storage, member.id);
    const syncLoop = new SyncLoop({ api, store, householdId: member.household.id, ...callbacks });
    return { store, syncLoop };
  }

  const device = {
    ...callbacks,
    ...launch(),
    interceptor: deliverRequest,
    getState: () => device.store.getState(),
    readServerRevision: async () => (await readChanges(member)).revision,
    listRows: (collection) => [...device.getState().kitchen[collection].values()],
    enqueue: (collection, ...operations) => device.getState().enqueue({ collection, operations }),
    create: (collection, fields) => device.enqueue(collection, { type: 'create', id: randomUUID(), fields }),
    update: (collection, { id, version }, fields) =>
      device.enqueue(collection, { type: 'update', id, baseVersion: version, fields }),
    /** Applies `interceptor` to the poll in flight too, by restarting it. */
    setInterceptor(interceptor: Interceptor) {
      device.interceptor = interceptor;
      device.syncLoop.retryNow();
    },
    goOffline() {
      device.setInterceptor(failRequest);
      device.syncLoop.setConnected(false);
    },
    /** Discards everything in memory, as when the system kills the app. */
    restart() {
      device.syncLoop.stop();
      Object.assign(device, launch());
      device.syncLoop.start();
    },
  };

  transportsByHost.set(host, async (request) => {
    const { pathname, search } = new URL(request.url);
    const options = {
      method: request.method,
      url: pathname + search,
      headers: Object.fromEntries(request.headers),
    };
    const payload = await request.text();
    return device.interceptor(request.method, async () => {
      const response = await server.app.inject({ ...options, payload });
      return new Response(response.body, { status: response.statusCode });
    });
  });
  device.syncLoop.start();
  onTestFinished(() => device.syncLoop.stop());
  await waitUntil(() => expect(device.getState().snapshot).not.toBeNull());
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof startDevice>>;

export function waitUntil(assertion: () => unknown) {
  return vi.waitFor(assertion, { timeout: 10_000, interval: 5 });
}

/** Restores the network and waits until every queue is empty and every device has the server's revision. */
export async function synchronize(...devices: TestDevice[]) {
  devices.forEach((device) => device.setInterceptor(deliverRequest));
  await waitUntil(() => expect(devices.flatMap((device) => device.getState().queue)).toEqual([]));
  const revision = await devices[0].readServerRevision();
  await waitUntil(() =>
    devices.forEach((device) => expect(device.getState().snapshot.revision).toBe(revision)),
  );
}
