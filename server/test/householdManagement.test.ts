import pg from 'pg';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { readHousehold } from '../src/households/readHousehold';
import { HOUSEHOLD_CHANGES_CHANNEL } from '../src/households/revisions';
import {
  addMember,
  createOwner,
  expectError,
  readBody,
  signUp,
  useTestServer,
  type TestMember,
} from './helpers';

const server = useTestServer();
let owner: TestMember;
let member: TestMember;

const readStoredHousehold = () => readHousehold(server.dataSource.manager, owner.household.id);
const joinAsNewUser = async (code) => (await signUp(server)).post('/households/join', { code });

beforeEach(async () => {
  owner = await createOwner(server);
  member = await addMember(server, owner.household);
});

test('a member can rename the household', async () => {
  const household = readBody(await member.patch('/household', { name: 'Cabin' }));

  expect(household).toMatchObject({ name: 'Cabin', timeZone: 'UTC' });
});

test('regenerating the invite invalidates the previous code', async () => {
  const { inviteCode } = readBody(await owner.post('/household/invite'));

  expectError(await joinAsNewUser(owner.household.inviteCode), 404, 'invite_not_found');
  expect((await joinAsNewUser(inviteCode)).statusCode).toBe(200);
});

test.each([
  ['regenerate the invite', () => member.post('/household/invite')],
  ['remove a member', () => member.delete(`/household/members/${owner.id}`)],
  ['transfer ownership', () => member.put('/household/owner', { userId: member.id })],
  ['delete the household', () => member.delete('/household', { confirmation: 'Home' })],
])('only the owner can %s', async (_, sendRequest) => {
  const householdBefore = await readStoredHousehold();

  expectError(await sendRequest(), 403, 'owner_required');
  expect(await readStoredHousehold()).toEqual(householdBefore);
});

describe('removal', () => {
  test('revokes the access of the member', async () => {
    const household = readBody(await owner.delete(`/household/members/${member.id}`));

    expect(household.members).toMatchObject([{ id: owner.id }]);
    expectError(await member.get('/household'), 403, 'household_required');
  });

  test('prevents rejoining with the known code', async () => {
    await owner.delete(`/household/members/${member.id}`);

    expectError(
      await member.post('/households/join', { code: member.household.inviteCode }),
      404,
      'invite_not_found',
    );
  });
});

describe('ownership', () => {
  test.each([
    ['leaving', () => owner.post('/household/leave')],
    ['self-removal', () => owner.delete(`/household/members/${owner.id}`)],
  ])('prevents %s', async (_, sendRequest) => {
    expectError(await sendRequest(), 409, 'owner_cannot_leave');
  });

  test('after a transfer the previous owner can leave', async () => {
    readBody(await owner.put('/household/owner', { userId: member.id }));

    expect((await owner.post('/household/leave')).statusCode).toBe(204);
    expect((await readStoredHousehold()).members).toMatchObject([{ id: member.id, role: 'owner' }]);
  });

  test('cannot be transferred to a non-member', async () => {
    const outsider = await signUp(server);

    expectError(await owner.put('/household/owner', { userId: outsider.id }), 404, 'member_not_found');
  });

  test('stays with a member when a transfer races with the recipient leaving', async () => {
    await Promise.all([
      owner.put('/household/owner', { userId: member.id }),
      member.post('/household/leave'),
    ]);

    expect((await readStoredHousehold()).members.filter(({ role }) => role === 'owner')).toHaveLength(1);
  });
});

describe('deletion', () => {
  test('requires the name of the household', async () => {
    expectError(await owner.delete('/household', { confirmation: 'House' }), 400, 'confirmation_mismatch');
  });

  test('keeps the accounts of the members', async () => {
    expect((await owner.delete('/household', { confirmation: ' home ' })).statusCode).toBe(204);

    expect(readBody(await member.get('/me')).householdId).toBeNull();
  });
});

describe('change notification', () => {
  const changes = [
    ['a join', () => joinAsNewUser(owner.household.inviteCode)],
    ['a rename', () => owner.patch('/household', { name: 'Cabin' })],
    ['a new invite', () => owner.post('/household/invite')],
    ['a removal', () => owner.delete(`/household/members/${member.id}`)],
    ['a transfer', () => owner.put('/household/owner', { userId: member.id })],
    ['leaving', () => member.post('/household/leave')],
    ['a new display name', () => member.patch('/me', { displayName: 'Jonas' })],
    ['an account deletion', () => member.delete('/me')],
  ] as const;

  test.each(changes)('%s advances the revision by one', async (_, sendRequest) => {
    const { revision } = await readStoredHousehold();

    await sendRequest();

    expect((await readStoredHousehold()).revision).toBe(revision + 1);
  });

  test('deleting the household notifies listeners', async () => {
    const listener = new pg.Client(server.config.DATABASE_URL);
    const payloads = [];
    listener.on('notification', ({ payload }) => payloads.push(payload));
    await listener.connect();
    onTestFinished(() => listener.end());
    await listener.query(`LISTEN ${HOUSEHOLD_CHANGES_CHANNEL}`);

    await owner.delete('/household', { confirmation: 'Home' });

    await vi.waitFor(() => expect(payloads).toEqual([owner.household.id]), { timeout: 20_000 });
  });
});
