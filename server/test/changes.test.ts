import { randomUUID } from 'node:crypto';
import { NIL as NIL_UUID } from 'uuid';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { pruneSyncRecords } from '../src/kitchen/pruning';
import { addMember, createClient, createOwner, expectError, startTestServer, useTestServer } from './helpers';
import { createOperation, createRow, readChanges, readItems, sendOperations } from './helpers/kitchen';

const server = useTestServer();
let mia;
beforeEach(async () => {
  mia = await createOwner(server);
});

const deleteListItem = (id) => sendOperations(mia, '/list', [{ type: 'delete', id }]);

test('returns a full snapshot for the cursor 0', async () => {
  await createRow(mia, '/list', { name: 'milk' });
  expect(await readChanges(mia)).toMatchObject({
    isFullSnapshot: true,
    household: { id: mia.household.id },
    list: [{ name: 'milk' }],
  });
});

test('returns only the rows after the cursor', async () => {
  await createRow(mia, '/list', { name: 'milk' });
  const { revision } = await readChanges(mia);
  await createRow(mia, '/list', { name: 'eggs' });
  expect(await readChanges(mia, revision)).toMatchObject({ isFullSnapshot: false, list: [{ name: 'eggs' }] });
});

test('returns deletions after the cursor', async () => {
  const id = await createRow(mia, '/list', { name: 'milk' });
  const { revision } = await readChanges(mia);
  await deleteListItem(id);
  expect((await readChanges(mia, revision)).deletions).toEqual([{ collection: 'list', id }]);
});

test('lists the mutations that the changes include', async () => {
  const { revision } = await readChanges(mia);
  const mutationId = randomUUID();
  await sendOperations(mia, '/list', [createOperation({ name: 'milk' })], mutationId);
  expect((await readChanges(mia, revision)).appliedMutationIds).toEqual([mutationId]);
});

test('returns a full snapshot for a cursor ahead of the server', async () => {
  expect(await readChanges(mia, 1000)).toMatchObject({ isFullSnapshot: true });
});

test('returns a full snapshot for a cursor whose last mutation is not in the database', async () => {
  const { revision } = await readChanges(mia);
  const response = await mia.get(`/changes?since=${revision}&lastMutationId=${randomUUID()}`);
  expect(response.json()).toMatchObject({ isFullSnapshot: true });
});

test('returns a full snapshot for a cursor that skipped a mutation of a restored database', async () => {
  await createRow(mia, '/list', { name: 'milk' });
  const [lastMutationId] = (await readChanges(mia)).appliedMutationIds;
  await createRow(mia, '/list', { name: 'eggs' });
  const { revision } = await readChanges(mia);
  const response = await mia.get(`/changes?since=${revision}&lastMutationId=${lastMutationId}`);
  expect(response.json()).toMatchObject({ isFullSnapshot: true });
});

test('keeps the cursor of a device in a household without mutations', async () => {
  const { revision } = await readChanges(mia);
  const response = await mia.get(`/changes?since=${revision}&lastMutationId=${NIL_UUID}`);
  expect(response.json()).toMatchObject({ isFullSnapshot: false });
});

test('formats updatedAt as a device does', async () => {
  await createRow(mia, '/list', { name: 'milk' });
  const [{ updatedAt }] = (await readChanges(mia)).list;
  expect(updatedAt).toBe(new Date(updatedAt).toISOString());
});

test.each(['pantry', 'list'])('returns the same rows as GET /%s', async (collection) => {
  await createRow(mia, `/${collection}`, { name: 'milk', quantity: 1.5 });
  const [row] = (await readChanges(mia))[collection];
  expect(await readItems(mia, `/${collection}`)).toEqual([{ ...row, householdId: mia.household.id }]);
});

test('refuses a cursor that overflows a number', async () => {
  expectError(await mia.get('/changes?since=1e999'), 400, 'invalid_request');
});

test('returns the same household as GET /household', async () => {
  expect((await readChanges(mia)).household).toEqual((await mia.get('/household')).json());
});

describe('pruning', () => {
  async function pruneAfterDays(dayCount) {
    const age = `${dayCount} days`;
    await server.dataSource.query('UPDATE tombstones SET "deletedAt" = now() - $1::interval', [age]);
    await server.dataSource.query('UPDATE mutation_records SET "createdAt" = now() - $1::interval', [age]);
    await pruneSyncRecords(server.dataSource.manager);
  }

  test.each([
    [89, false],
    [91, true],
  ])(
    'after %i days, answers a cursor before a deletion with isFullSnapshot %s',
    async (dayCount, isFullSnapshot) => {
      const id = await createRow(mia, '/list', { name: 'milk' });
      const { revision } = await readChanges(mia);
      await deleteListItem(id);
      await pruneAfterDays(dayCount);
      expect(await readChanges(mia, revision)).toMatchObject({ isFullSnapshot });
    },
  );

  test('deletes expired mutation records', async () => {
    await createRow(mia, '/list', { name: 'milk' });
    await pruneAfterDays(91);
    expect((await readChanges(mia)).appliedMutationIds).toEqual([]);
  });
});

describe('long polling', () => {
  test('returns the same revision when nothing changes', async () => {
    const { revision } = await readChanges(mia);
    expect(await readChanges(mia, revision, 20)).toMatchObject({ revision, list: [] });
  });

  test('wakes on a write through another API process', async () => {
    const otherServer = await startTestServer(server.config.DATABASE_URL);
    onTestFinished(() => otherServer.close());
    const { revision } = await readChanges(mia);
    const poll = readChanges(mia, revision, 3000);
    await createRow(createClient(otherServer, mia.token), '/list', { name: 'milk' });
    expect(await poll).toMatchObject({ list: [{ name: 'milk' }] });
  });

  test('wakes again after the listener connection was terminated', async () => {
    const { revision } = await readChanges(mia);
    const listeners = `FROM pg_stat_activity WHERE application_name = 'sorrel-listener' AND datname = current_database()`;
    await server.dataSource.query(`SELECT pg_terminate_backend(pid) ${listeners}`);
    await vi.waitFor(async () =>
      expect(await server.dataSource.query(`SELECT pid ${listeners}`)).toEqual([]),
    );
    const poll = readChanges(mia, revision, 3000);
    await createRow(mia, '/list', { name: 'milk' });
    expect(await poll).toMatchObject({ list: [{ name: 'milk' }] });
  });

  test('refuses a waiting member who is removed', async () => {
    const jon = await addMember(server, mia.household);
    const { revision } = await readChanges(jon);
    const poll = jon.get(`/changes?since=${revision}&waitMs=3000`);
    await mia.delete(`/household/members/${jon.id}`);
    expectError(await poll, 403, 'household_required');
  });
});
