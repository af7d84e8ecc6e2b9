// The app's store and sync loop against the production build, while its process or its database fails.
// No test calls retryNow after a fault: the devices must recover by themselves.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createKitchen } from '../../../domain';
import { migrateWithBuild, startApiProcess } from '../../dev/apiProcess';
import { createDatabase } from '../../dev/databases';
import { sendHttpRequest } from '../../dev/httpClient';
import { addMember, createOwner, readBody } from '../helpers';
import { createRow, readChanges, readItems } from '../helpers/kitchen';
import { deliverRequest, failRequest, startDevice } from '../sync/testDevice';
import { createPostgresInstance } from './postgresInstance';

const API_PORT = Number(process.env.FAULTS_PORT ?? 4420);
const POSTGRES_PORT = API_PORT + 1;
const WRITER_COUNT = 4;
const FAULT_COUNT = 3;
const WRITES_PER_FAULT = 30;
const WAIT_OPTIONS = { timeout: 90_000, interval: 10 };

const server = { app: { inject: (request) => sendHttpRequest(API_PORT, request) } };
let postgres, databaseUrl, api, mia;

beforeAll(async () => {
  postgres = await createPostgresInstance(POSTGRES_PORT);
  databaseUrl = postgres.getUrl('sorrel');
  await createDatabase(databaseUrl);
  await migrateWithBuild(databaseUrl);
});
afterAll(() => postgres.remove());

beforeEach(async () => {
  api = await startApiProcess(databaseUrl, API_PORT);
  mia = await createOwner(server);
});
afterEach(() => api.stop());

async function waitForConvergence(devices) {
  await vi.waitFor(
    () => expect(devices.flatMap((device) => device.getState().queue)).toEqual([]),
    WAIT_OPTIONS,
  );
  const changes = await readChanges(mia);
  await vi.waitFor(() => {
    for (const device of devices) {
      expect(device.getState().snapshot.revision).toBe(changes.revision);
      expect(device.getState().kitchen).toEqual(createKitchen(changes));
    }
  }, WAIT_OPTIONS);
}

async function killApi() {
  await api.stop('SIGKILL');
  api = await startApiProcess(databaseUrl, API_PORT);
}

async function restartPostgres(mode) {
  await postgres.stop(mode);
  await postgres.start();
}

describe.each([
  ['the API is killed', killApi],
  ['PostgreSQL restarts', () => restartPostgres('fast')],
  ['PostgreSQL crashes', () => restartPostgres('immediate')],
])('when %s', (_description, injectFault) => {
  test('every write applies once and reaches every device', async () => {
    const reader = await startDevice(server, mia);
    const writers = [];
    while (writers.length < WRITER_COUNT)
      writers.push(await startDevice(server, await addMember(server, mia.household)));

    for (let faultIndex = 0; faultIndex < FAULT_COUNT; faultIndex++) {
      const { revision } = await readChanges(mia);
      // Additions merge, so a lost or a repeated one shows in the quantity.
      for (let index = 0; index < WRITES_PER_FAULT; index++) {
        writers.forEach((writer) => writer.create('list', { name: 'eggs', quantity: 1 }));
      }
      await vi.waitUntil(
        () => reader.getState().snapshot.revision > revision + WRITES_PER_FAULT,
        WAIT_OPTIONS,
      );
      await injectFault();
      await waitForConvergence([reader, ...writers]);
    }

    expect(await readItems(mia, '/list')).toMatchObject([
      { quantity: WRITER_COUNT * WRITES_PER_FAULT * FAULT_COUNT },
    ]);
    expect(api.isRunning()).toBe(true);
  });

  test('a later write ends a waiting poll', async () => {
    const { revision } = await readChanges(mia);
    await injectFault();

    const poll = readChanges(mia, revision, 3000);
    await sleep(300);
    await createRow(mia, '/list', { name: 'milk' });

    expect(await poll).toMatchObject({ list: [{ name: 'milk' }] });
  });
});

describe('after a dump is restored into a new database', () => {
  let device;

  beforeEach(async () => {
    device = await startDevice(server, mia);
    device.create('list', { name: 'before the backup' });
    await waitForConvergence([device]);
    await postgres.dump(databaseUrl);
  });

  async function restoreDump() {
    await api.stop();
    const restoredUrl = postgres.getUrl(`restored_${randomUUID().slice(0, 8)}`);
    await createDatabase(restoredUrl);
    await postgres.restore(restoredUrl);
    api = await startApiProcess(restoredUrl, API_PORT);
  }

  const listDeviceNames = () =>
    device
      .listRows('list')
      .map(({ name }) => name)
      .sort();

  test('a device stays signed in and sends its queue', async () => {
    device.setInterceptor(failRequest);
    device.create('list', { name: 'queued' });
    await restoreDump();
    device.interceptor = deliverRequest;

    await waitForConvergence([device]);

    expect(listDeviceNames()).toEqual(['before the backup', 'queued']);
  });

  test('a device whose cursor is ahead drops what the backup lacks', async () => {
    await createRow(mia, '/list', { name: 'after the backup' });
    await waitForConvergence([device]);
    await restoreDump();

    await waitForConvergence([device]);

    expect(listDeviceNames()).toEqual(['before the backup']);
  });

  test.each([
    ['a mutation', () => createRow(mia, '/list', { name: 'after the backup' })],
    ['a renamed household', async () => readBody(await mia.patch('/household', { name: 'Cottage' }))],
  ])(
    'a device that saw %s receives the writes that reuse its revision',
    async (_description, advanceRevision) => {
      await advanceRevision();
      await waitForConvergence([device]);
      device.syncLoop.setForeground(false);
      await restoreDump();
      await createRow(mia, '/list', { name: 'first after the restore' });
      await createRow(mia, '/list', { name: 'second after the restore' });

      device.syncLoop.setForeground(true);
      await waitForConvergence([device]);

      expect(listDeviceNames()).toEqual([
        'before the backup',
        'first after the restore',
        'second after the restore',
      ]);
    },
  );
});
